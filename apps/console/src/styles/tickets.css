.tickets {
  display: grid;
  flex: 1;
  grid-template: minmax(0, 1fr) / minmax(400px, 3fr) minmax(0, 4fr);
  gap: var(--space-lg);
  min-height: 0;
}

.pane {
  display: flex;
  flex: 1;
  flex-direction: column;
  overflow-y: auto;
  > .notice {
    margin: var(--space-md);
  }
}

.queue-heading {
  padding: var(--space-sm) var(--space-lg);
  border-bottom: 1px solid var(--border);
}

.ticket-row {
  display: grid;
  grid-template-columns: 60px minmax(0, 1fr) auto;
  align-items: center;
  gap: var(--space-md);
  min-height: 72px;
  padding: var(--space-sm) var(--space-lg);
  border-bottom: 1px solid var(--border);
  .titled > * {
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }
}
.ticket-timing {
  display: grid;
  justify-items: end;
  gap: var(--space-xs);
}

.thread {
  > header,
  > form,
  > footer {
    padding: var(--space-lg) var(--space-xl);
  }
  > header {
    border-bottom: 1px solid var(--border);
    h2 {
      font-size: 20px;
      font-weight: 700;
      line-height: 28px;
    }
  }
  > form,
  > footer {
    border-top: 1px solid var(--border);
  }
}

.facts {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(128px, 1fr));
  gap: var(--space-sm);
  padding: var(--space-md) var(--space-lg);
  border-radius: var(--radius-control);
  background: var(--raised);
  dd {
    font-weight: 600;
  }
}

.messages {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: var(--space-lg);
  min-height: 160px;
  padding: var(--space-lg) var(--space-xl);
  overflow-y: auto;
}

.message {
  display: flex;
  gap: var(--space-md);
  max-width: 85%;
  strong {
    color: var(--text);
  }
  &[data-author="staff"] {
    flex-direction: row-reverse;
    align-self: end;
    .caption {
      text-align: right;
    }
    .bubble {
      background: var(--accent-tint);
    }
  }
}
.bubble {
  margin-top: var(--space-xs);
  padding: var(--space-md) var(--space-lg);
  border-radius: var(--radius-panel);
  background: var(--raised);
  white-space: pre-wrap;
}

.deadline {
  display: flex;
  align-items: center;
  gap: var(--space-sm);
  &::before,
  &::after {
    flex: 1;
    border-top: 1px solid var(--border);
    content: "";
  }
}

.back-link {
  display: none;
}

@media (width < 1100px) {
  .tickets {
    display: flex;
    flex: none;
    flex-direction: column;
    &[data-reading="true"][data-searching="false"] .queue,
    &[data-reading="false"] .thread {
      display: none;
    }
  }
  .back-link {
    display: flex;
    align-items: center;
    min-height: 44px;
    padding: var(--space-sm) var(--space-md) 0;
    color: var(--accent);
    font-weight: 600;
  }
  .thread > :is(header, form, footer, ol) {
    padding-inline: var(--space-lg);
  }
}

@media (width < 520px) {
  .ticket-row {
    grid-template-columns: 60px minmax(0, 1fr);
    row-gap: var(--space-xs);
  }
  .ticket-timing {
    display: flex;
    grid-column: 2;
    align-items: center;
    gap: var(--space-sm);
  }
}
