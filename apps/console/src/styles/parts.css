.card {
  border: 1px solid var(--border);
  border-radius: var(--radius-panel);
  background: var(--card);
}
.padded {
  padding: var(--space-lg);
}

dialog {
  width: 480px;
  margin: auto;
  padding: 0;
  color: inherit;
  &::backdrop {
    background: var(--backdrop);
    opacity: 0.75;
  }
}

.titled {
  display: grid;
  flex: 1;
  gap: 2px;
  min-width: 0;
}

.badge {
  display: inline-flex;
  flex: none;
  align-items: center;
  gap: var(--space-xs);
  padding: 3px var(--space-sm);
  border: 1px solid var(--edge);
  border-radius: var(--radius-pill);
  background: var(--tint);
  color: var(--ink);
  font-size: 11px;
  font-weight: 600;
  line-height: 16px;
  white-space: nowrap;
  &[data-tone="neutral"] {
    background: var(--edge);
  }
  &[data-solid="true"] {
    border-color: var(--ink);
    background: var(--ink);
    color: var(--background);
  }
}

.crest {
  display: grid;
  flex: none;
  place-items: center;
  width: 32px;
  height: 32px;
  border-radius: var(--radius-pill);
  background: var(--away-border);
  font-size: 11px;
  font-weight: 700;
}

.notice {
  display: flex;
  flex-wrap: wrap;
  align-items: start;
  gap: var(--space-md);
  padding: var(--space-md);
  border: 1px solid var(--edge);
  border-radius: var(--radius-control);
  background: var(--tint);
  white-space: pre-line;
  > svg {
    margin-top: 1px;
    color: var(--ink);
  }
  > .grow {
    flex-basis: 120px;
  }
  blockquote,
  details p {
    max-height: 120px;
    margin-top: var(--space-xs);
    overflow-y: auto;
    color: var(--text-soft);
  }
  summary {
    padding-top: var(--space-xs);
    color: var(--text-soft);
    cursor: pointer;
  }
}

.empty {
  display: grid;
  flex: 1;
  place-content: center;
  justify-items: center;
  gap: var(--space-sm);
  padding: var(--space-xxl);
  text-align: center;
  svg {
    color: var(--accent);
  }
  p {
    max-width: 300px;
    color: var(--text-muted);
  }
}

.rows {
  &:empty {
    display: none;
  }
  > * {
    display: flex;
    align-items: center;
    gap: var(--space-md);
    min-height: 56px;
    padding: var(--space-sm) 0;
    border-top: 1px solid var(--border);
  }
  > .choice {
    margin-inline: calc(-1 * var(--space-lg));
    padding-inline: var(--space-lg);
  }
}

.choice {
  &:hover,
  &[aria-current="true"] {
    background: var(--raised);
  }
  &[aria-current="true"] {
    box-shadow: inset 3px 0 var(--accent);
  }
}

.table {
  overflow: auto;
  table {
    width: 100%;
    border-collapse: collapse;
    overflow-wrap: break-word;
  }
  th,
  td {
    padding: 10px var(--space-md) 10px 0;
    text-align: left;
  }
  th {
    color: var(--text-muted);
    font-size: 11px;
    font-weight: 600;
  }
  td {
    border-top: 1px solid var(--border);
  }
}
