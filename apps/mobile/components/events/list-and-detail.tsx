import type { EventPages } from "@brierly/api-client/events";
import { EmptyState } from "@brierly/ui/empty-state";
import { useLayout } from "@brierly/ui/layout";
import { Screen } from "@brierly/ui/screen";
import { Stack } from "@brierly/ui/stack";
import ChartColumn from "lucide-react-native/icons/chart-column";
import { memo, useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";

import { AnalysisScreen } from "../analysis/analysis-screen";

const noInsets = { top: 0, right: 0, bottom: 0, left: 0 };
const listPane = {
  width: "50%",
  maxWidth: "list",
  borderRightWidth: 1,
  borderColor: "border",
} as const;
const wholeWidth = { width: "100%" } as const;

const DetailPane = memo(function DetailPane({ eventId }: { eventId?: string }): ReactElement {
  const { t } = useTranslation("events");
  return (
    <Stack flex={1} role="region" aria-label={t("detail.label")}>
      <SafeAreaInsetsContext value={noInsets}>
        {eventId ? (
          <AnalysisScreen eventId={eventId} embedded />
        ) : (
          <EmptyState icon={ChartColumn} title={t("detail.title")} message={t("detail.message")} />
        )}
      </SafeAreaInsetsContext>
    </Stack>
  );
});

interface ListAndDetailProps {
  events: EventPages | undefined;
  /** Draws the list. On a phone it gets no selection, and a tap opens the event's own page. */
  children: (selection: { selectedId?: string; onShow?: (eventId: string) => void }) => ReactNode;
}

/** The list keeps its place in the tree at every size, so a rotation loses nothing. */
export function ListAndDetail({ events, children }: ListAndDetailProps): ReactElement {
  const { isTablet } = useLayout();
  const [selectedId, select] = useState<string>();

  const listed = events?.pages[0]?.events ?? [];
  const firstEvent =
    listed.find(({ status }) => status === "live" || status === "scheduled") ?? listed[0];
  if (isTablet && selectedId === undefined && firstEvent) select(firstEvent.id);

  return (
    <Screen scroll={false} wide={isTablet}>
      <Stack flex={1} flexDirection="row">
        <Stack {...(isTablet ? listPane : wholeWidth)}>
          {children(isTablet ? { selectedId, onShow: select } : {})}
        </Stack>
        {isTablet && <DetailPane eventId={selectedId} />}
      </Stack>
    </Screen>
  );
}
