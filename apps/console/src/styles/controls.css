button,
input,
select,
textarea {
  color: inherit;
  font: inherit;
}
button {
  border: 0;
  background: none;
  cursor: pointer;
}

.button {
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  gap: var(--space-sm);
  min-height: 44px;
  padding: 0 var(--space-lg);
  border: 1px solid var(--border);
  border-radius: var(--radius-control);
  background: var(--raised);
  font-weight: 600;
  &[data-variant="solid"] {
    border-color: var(--ink);
    outline-color: var(--text);
    background: var(--ink);
    color: var(--background);
  }
  &[data-variant="tinted"] {
    border-color: var(--edge);
    background: var(--tint);
    color: var(--ink);
  }
  &[data-variant="plain"] {
    border-color: transparent;
    background: none;
    color: var(--text-soft);
  }
  &.square {
    width: 44px;
    padding: 0;
  }
  &:enabled:hover {
    filter: brightness(1.15);
  }
  &:enabled:active {
    filter: brightness(0.9);
  }
  &:disabled {
    opacity: 0.5;
    cursor: default;
  }
}

.actions {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: end;
  gap: var(--space-sm);
  > p {
    flex: 1 1 200px;
  }
}

input:not([type="checkbox"]),
select,
textarea {
  width: 100%;
  min-height: 44px;
  padding: 10px var(--space-md);
  border: 1px solid var(--track);
  border-radius: var(--radius-control);
  background: var(--background);
  &[aria-invalid="true"] {
    border-color: var(--danger);
  }
}
input[type="checkbox"] {
  width: 20px;
  height: 20px;
  accent-color: var(--accent);
}
textarea {
  resize: vertical;
}
::placeholder {
  color: var(--text-muted);
}

.field {
  display: flex;
  flex-direction: column;
  gap: var(--space-xs);
  min-width: 0;
  label {
    color: var(--text-soft);
    font-size: 12px;
    font-weight: 600;
  }
}

/* Fields side by side. A button among them drops by a label's height. */
.fields {
  display: flex;
  flex-wrap: wrap;
  align-items: start;
  gap: var(--space-md);
  > .field {
    flex: 1 1 136px;
  }
  > .button {
    margin-top: var(--space-xl);
  }
}

.select {
  position: relative;
  select {
    padding-right: 36px;
    text-overflow: ellipsis;
    appearance: none;
  }
  svg {
    position: absolute;
    top: 14px;
    right: var(--space-md);
    color: var(--text-muted);
    pointer-events: none;
  }
}

.search-box {
  position: relative;
  width: 320px;
  max-width: 100%;
  color: var(--text);
  font-size: 14px;
  svg {
    position: absolute;
    inset: 13px;
    color: var(--text-muted);
  }
  input[type="search"] {
    padding-left: 40px;
    background: var(--card);
  }
}

.picker {
  position: relative;
  ul {
    position: absolute;
    z-index: 1;
    inset: calc(100% + var(--space-xs)) 0 auto;
    max-height: 220px;
    overflow-y: auto;
    border: 1px solid var(--track);
    border-radius: var(--radius-control);
    background: var(--raised);
  }
  li {
    padding: var(--space-sm) var(--space-md);
  }
  [aria-selected="true"] {
    background: var(--border);
    cursor: pointer;
  }
}

.segments {
  display: flex;
  flex: none;
  padding: 3px;
  overflow-x: auto;
  border: 1px solid var(--border);
  border-radius: var(--radius-control);
  background: var(--card);
  > * {
    display: flex;
    flex: 1;
    align-items: center;
    justify-content: center;
    gap: var(--space-sm);
    min-height: 36px;
    padding: 0 var(--space-lg);
    border-radius: 9px;
    color: var(--text-muted);
    font-size: 13px;
    font-weight: 600;
    white-space: nowrap;
  }
  > :hover {
    color: var(--text);
  }
  > [aria-pressed="true"],
  > [aria-current] {
    background: var(--border);
    color: var(--text);
  }
}

progress {
  width: 100%;
  accent-color: var(--accent);
}

@media (width < 520px) {
  .segments > * {
    padding-inline: var(--space-sm);
  }
}
