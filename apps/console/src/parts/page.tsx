import type { ReactElement, ReactNode } from "react";

interface PageProps {
  title: string;
  /** Drawn right after the title. */
  beside?: ReactNode;
  actions?: ReactNode;
  children: ReactNode;
}

export function Page({ title, beside, actions, children }: PageProps): ReactElement {
  return (
    <main className="page">
      <title>{`${title} · Brierly staff console`}</title>
      <header className="page-header">
        <h1>{title}</h1>
        <div className="page-beside">{beside}</div>
        {actions}
      </header>
      {children}
    </main>
  );
}
