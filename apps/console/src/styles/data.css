.columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 380px;
  align-items: start;
  gap: var(--space-lg);
}
.column-filter {
  grid-column: 1 / -1;
  width: 240px;
}

/* Stays in view beside a long list. */
.editor {
  position: sticky;
  top: 0;
  max-height: calc(100dvh - 2 * var(--space-lg));
  overflow-y: auto;
}

.drop-zone {
  position: relative;
  display: flex;
  align-items: center;
  justify-content: center;
  gap: var(--space-md);
  min-height: 88px;
  padding: var(--space-lg);
  border: 1px dashed var(--outline);
  border-radius: var(--radius-control);
  &:hover,
  &:focus-within {
    border-color: var(--accent);
  }
  svg {
    color: var(--accent);
  }
  input {
    position: absolute;
    inset: 0;
    opacity: 0;
    cursor: pointer;
  }
}

.file {
  gap: var(--space-md);
  > svg {
    box-sizing: content-box;
    padding: 10px;
    border-radius: var(--radius-control);
    background: var(--accent-tint);
    color: var(--accent);
  }
}

.preview {
  .table {
    max-height: 312px;
  }
  mark {
    margin-left: -6px;
    padding: 2px 6px;
    border-radius: var(--radius-small);
    background: var(--warning-tint);
    color: var(--warning);
    font-weight: 600;
    box-decoration-break: clone;
    &[data-faulty] {
      background: var(--danger-tint);
      color: var(--danger);
    }
  }
  .cause td {
    padding-top: 0;
    border-top: 0;
    font-size: 12px;
  }
}

.rows > .unmatched {
  flex-wrap: wrap;
  align-items: end;
  gap: var(--space-sm);
  > .titled,
  > .field {
    flex: 1 1 180px;
  }
  > .titled {
    align-self: center;
  }
}

.stepper input[type="number"] {
  flex: none;
  width: 52px;
  padding-inline: 0;
  border-color: transparent;
  background: none;
  font-size: 20px;
  font-weight: 700;
  text-align: center;
  appearance: textfield;
  &::-webkit-inner-spin-button {
    display: none;
  }
}

@media (width < 1100px) {
  .columns {
    grid-template-columns: minmax(0, 1fr);
  }
  .editor {
    position: static;
    order: -1;
    max-height: none;
  }
}
