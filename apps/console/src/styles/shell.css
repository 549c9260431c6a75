.console {
  display: grid;
  grid-template-columns: 208px minmax(0, 1fr);
  height: 100dvh;
}

.brand {
  display: flex;
  align-items: center;
  gap: var(--space-sm);
  padding: var(--space-md);
  font-size: 20px;
  font-weight: 700;
}

.sidebar {
  display: flex;
  flex-direction: column;
  gap: var(--space-lg);
  padding: var(--space-md);
  border-right: 1px solid var(--border);
  background: var(--card);
  nav {
    display: flex;
    flex: 1;
    flex-direction: column;
    gap: var(--space-xs);
  }
  nav a {
    display: flex;
    align-items: center;
    gap: var(--space-md);
    min-height: 44px;
    padding: 0 var(--space-md);
    border: 1px solid transparent;
    border-radius: var(--radius-control);
    color: var(--text-soft);
    font-weight: 600;
    white-space: nowrap;
    &:hover {
      background: var(--raised);
    }
    &[aria-current] {
      border-color: var(--accent-border);
      background: var(--accent-tint);
      color: var(--accent);
    }
  }
  footer {
    padding-top: var(--space-md);
    border-top: 1px solid var(--border);
    .button {
      margin-inline: calc(-1 * var(--space-sm));
    }
  }
}

.page {
  display: flex;
  flex-direction: column;
  gap: var(--space-lg);
  padding: var(--space-lg) var(--space-xl) var(--space-xl);
  overflow-y: auto;
}
.page-header {
  flex: none;
  min-height: 44px;
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--space-md) var(--space-lg);
}
.page-beside {
  max-width: 100%;
  margin-right: auto;
  color: var(--text-muted);
}

.sign-in {
  display: grid;
  grid-template-columns: minmax(0, 400px);
  place-content: center;
  justify-items: center;
  gap: var(--space-lg);
  min-height: 100dvh;
  padding: var(--space-lg);
  form {
    gap: var(--space-lg);
    width: 100%;
    padding: var(--space-xl);
  }
  h1 {
    font-size: 20px;
  }
}

@media (width < 800px) {
  .console {
    display: block;
    height: auto;
  }
  .sidebar {
    flex-flow: row wrap;
    justify-content: space-between;
    gap: var(--space-xs);
    border-right: 0;
    border-bottom: 1px solid var(--border);
    .brand {
      padding-inline: var(--space-xs);
    }
    nav {
      flex: 1 0 100%;
      flex-direction: row;
      order: 1;
      overflow-x: auto;
    }
    nav a {
      gap: var(--space-sm);
    }
    footer {
      padding-top: 0;
      border-top: 0;
    }
  }
  .page {
    padding: var(--space-lg);
    overflow: visible;
  }
  .page-header .search-box {
    width: 100%;
  }
}
