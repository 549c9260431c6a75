import type { ReactElement, ReactNode } from "react";

interface CardProps {
  title: string;
  aside?: ReactNode;
  children: ReactNode;
}

export function Card({ title, aside, children }: CardProps): ReactElement {
  return (
    <section className="card padded stack" aria-label={title}>
      <header className="row spread wrap">
        <h2>{title}</h2>
        {aside && <div className="caption">{aside}</div>}
      </header>
      {children}
    </section>
  );
}

/** The middle of a list's row: a name over a line of detail. */
export function Titled({ title, detail }: { title: string; detail?: string | null }): ReactElement {
  return (
    <span className="titled">
      <strong>{title}</strong>
      {detail && <span className="caption">{detail}</span>}
    </span>
  );
}
