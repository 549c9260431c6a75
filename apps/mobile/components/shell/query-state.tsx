import { UnreachableError } from "@brierly/api-client/api";
import { hasErrorCode } from "@brierly/shared/errors";
import { Button } from "@brierly/ui/button";
import { EmptyState } from "@brierly/ui/empty-state";
import { SkeletonCards } from "@brierly/ui/skeleton";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { describeError } from "../../lib/errors";
import { NotFound } from "./not-found";
import { OfflineStamp, type WatchedQuery } from "./offline-notes";

export function ErrorState({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => unknown;
}): ReactElement {
  const { t } = useTranslation();
  // A read is only ever invalid when a link held a malformed id.
  if (hasErrorCode(error, "not_found", "invalid_request")) return <NotFound />;

  const retry = <Button label={t("actions.retry")} onPress={onRetry} />;
  if (error instanceof UnreachableError) {
    return (
      <EmptyState
        tone="neutral"
        icon={WifiOff}
        title={t("offline.title")}
        message={t("offline.nothingSaved")}
      >
        {retry}
      </EmptyState>
    );
  }
  return (
    <EmptyState
      tone="danger"
      icon={TriangleAlert}
      title={t("errors.title")}
      message={describeError(error, t)}
    >
      {retry}
    </EmptyState>
  );
}

interface QueryStateProps<Data> {
  query: WatchedQuery<Data>;
  skeleton?: ReactElement;
  /** False when the screen places `OfflineStamp` by itself, or already shows one. */
  stamp?: boolean;
  children: (data: Data) => ReactNode;
}

/** A query's three faces: a skeleton, an error with a retry, or its data under any offline stamp. */
export function QueryState<Data>({
  query,
  skeleton,
  stamp = true,
  children,
}: QueryStateProps<Data>): ReactElement {
  if (query.data !== undefined) {
    return (
      <>
        {stamp && <OfflineStamp query={query} />}
        {children(query.data)}
      </>
    );
  }
  if (query.error) return <ErrorState error={query.error} onRetry={query.refetch} />;
  return skeleton ?? <SkeletonCards />;
}
