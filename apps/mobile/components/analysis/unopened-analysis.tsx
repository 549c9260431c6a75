import { hasErrorCode } from "@brierly/shared/errors";
import type { SportEvent } from "@brierly/shared/schemas/event";
import { Button } from "@brierly/ui/button";
import { EmptyState } from "@brierly/ui/empty-state";
import CalendarX from "lucide-react-native/icons/calendar-x";
import Hourglass from "lucide-react-native/icons/hourglass";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ErrorState } from "../shell/query-state";
import { AnalysisSkeleton } from "./analysis-skeleton";
import { LockedPreview } from "./locked-preview";

interface UnopenedProps {
  event: SportEvent;
  /** Why the analysis could not be read, if it has been asked for. */
  error: Error | null;
  onRetry: () => unknown;
}

function NotGenerated({ event, onRetry }: UnopenedProps): ReactElement {
  const { t } = useTranslation("analysis");
  if (event.status === "finished" || event.status === "cancelled") {
    return (
      <EmptyState
        tone="neutral"
        icon={CalendarX}
        title={t("never.title")}
        message={t("never.message")}
      />
    );
  }
  return (
    <EmptyState icon={Hourglass} title={t("soon.title")} message={t("soon.message")}>
      <Button variant="secondary" label={t("soon.check")} onPress={onRetry} />
    </EmptyState>
  );
}

/** What stands under an event's header while there is no analysis to show. */
export function UnopenedAnalysis(props: UnopenedProps): ReactElement {
  const { event, error, onRetry } = props;
  if (hasErrorCode(error, "locked")) return <LockedPreview event={event} />;
  if (event.analysisId === null || hasErrorCode(error, "not_generated", "not_found")) {
    return <NotGenerated {...props} />;
  }
  if (!event.unlocked) return <LockedPreview event={event} />;
  return error ? <ErrorState error={error} onRetry={onRetry} /> : <AnalysisSkeleton />;
}
