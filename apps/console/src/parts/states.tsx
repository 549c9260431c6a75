import { LoaderCircle, type LucideIcon } from "lucide-react";
import type { ReactElement, ReactNode } from "react";

import { Button } from "./button";
import { Failure } from "./notice";

interface EmptyProps {
  icon: LucideIcon;
  title: string;
  children: ReactNode;
}

export function Empty({ icon: Icon, title, children }: EmptyProps): ReactElement {
  return (
    <div className="empty">
      <Icon size={28} />
      <h2>{title}</h2>
      <p>{children}</p>
    </div>
  );
}

export function Loading(): ReactElement {
  return (
    <div className="empty" role="progressbar" aria-label="Loading">
      <LoaderCircle className="spinning" />
    </div>
  );
}

interface LoadedProps<Data> {
  query: { data: Data | undefined; error: Error | null; refetch(): Promise<unknown> };
  children(data: Data): ReactNode;
}

/** A failed refresh is shown above what was read before, so that nothing typed into it is lost. */
export function Loaded<Data>({ query, children }: LoadedProps<Data>): ReactElement {
  const { data, error } = query;
  if (data === undefined && !error) return <Loading />;
  return (
    <>
      <Failure
        error={error}
        action={<Button onClick={() => void query.refetch()}>Try again</Button>}
      />
      {data !== undefined && children(data)}
    </>
  );
}

interface PagedQuery {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage(): Promise<unknown>;
}

export function ShowMore({ query }: { query: PagedQuery }): ReactElement | null {
  if (!query.hasNextPage) return null;
  return (
    <Button
      variant="plain"
      busy={query.isFetchingNextPage}
      onClick={() => void query.fetchNextPage()}
    >
      Show more
    </Button>
  );
}

export function Progress({ label, share }: { label: string; share: number }): ReactElement {
  return (
    <div className="field">
      <div className="row spread caption">
        <span>{label}</span>
        <span>{Math.round(share * 100)}%</span>
      </div>
      <progress aria-label={label} value={share} />
    </div>
  );
}
