* {
  box-sizing: border-box;
  margin: 0;
  scrollbar-color: var(--track) transparent;
}

body {
  background: var(--background);
  color: var(--text);
  font:
    500 14px/20px Montserrat,
    system-ui,
    sans-serif;
  font-variant-numeric: tabular-nums;
  overflow-wrap: anywhere;
}

h1 {
  font-size: 28px;
  line-height: 32px;
}
h2 {
  font-size: 16px;
  font-weight: 600;
}
strong {
  font-weight: 600;
}
a {
  color: inherit;
  text-decoration: none;
}
ul,
ol {
  padding: 0;
  list-style: none;
}
svg {
  flex: none;
}
:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: -2px;
}

.caption {
  color: var(--text-muted);
  font-size: 12px;
  line-height: 16px;
}
.overline {
  color: var(--text-muted);
  font-size: 11px;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}
.muted {
  color: var(--text-muted);
}
.accent {
  color: var(--accent);
}
.danger {
  color: var(--danger);
}
.centred {
  text-align: center;
}
.unbroken {
  white-space: nowrap;
}

.stack {
  display: flex;
  flex-direction: column;
  gap: var(--space-md);
  min-width: 0;
}
.row {
  display: flex;
  align-items: center;
  gap: var(--space-sm);
}
.spread {
  justify-content: space-between;
}
.wrap {
  flex-wrap: wrap;
}
.grow {
  flex: 1 1 auto;
  min-width: 0;
}
.halves {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: var(--space-md);
}

[data-tone="neutral"] {
  --ink: var(--text-soft);
  --tint: var(--raised);
  --edge: var(--border);
}
[data-tone="accent"] {
  --ink: var(--accent);
  --tint: var(--accent-tint);
  --edge: var(--accent-border);
}
[data-tone="warning"] {
  --ink: var(--warning);
  --tint: var(--warning-tint);
  --edge: var(--warning-border);
}
[data-tone="danger"] {
  --ink: var(--danger);
  --tint: var(--danger-tint);
  --edge: var(--danger-border);
}

@media (prefers-reduced-motion: no-preference) {
  .spinning {
    animation: spin 1s linear infinite;
  }
}
@keyframes spin {
  to {
    rotate: 1turn;
  }
}
