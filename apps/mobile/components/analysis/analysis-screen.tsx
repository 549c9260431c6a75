import { useLayout } from "@brierly/ui/layout";
import { useMeasuredWidth } from "@brierly/ui/measured-width";
import { Screen } from "@brierly/ui/screen";
import { size, space } from "@brierly/ui/theme";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { BackHeader } from "../shell/back-header";
import { OfflineStamp } from "../shell/offline-notes";
import { ErrorState } from "../shell/query-state";
import { AnalysisCards } from "./analysis-cards";
import { AnalysisSkeleton } from "./analysis-skeleton";
import { CompetitionBar } from "./header/competition-link";
import { EventNotice } from "./header/event-notice";
import { MatchHeader } from "./header/match-header";
import { UnopenedAnalysis } from "./unopened-analysis";
import { useEventAnalysis } from "./use-event-analysis";

const TWO_COLUMNS_FROM = 660;

interface AnalysisScreenProps {
  eventId: string;
  /** Beside a tablet's list, with no bar of its own. */
  embedded?: boolean;
}

function EventAnalysis({ eventId, embedded = false }: AnalysisScreenProps): ReactElement {
  const { eventQuery, analysisQuery } = useEventAnalysis(eventId);
  const analysis = analysisQuery.data?.analysis;
  const event = analysis?.event ?? eventQuery.data?.event;

  const layout = useLayout();
  const taken = 2 * space.lg + (embedded ? size.rail + size.list : 0);
  const { width, onLayout } = useMeasuredWidth(layout.width - taken);
  const wide = width >= TWO_COLUMNS_FROM * Math.max(1, layout.fontScale);

  function refresh(): Promise<unknown> {
    const running = [analysisQuery, eventQuery].filter(({ isEnabled }) => isEnabled);
    return Promise.all(running.map((query) => query.refetch()));
  }

  function body(): ReactElement {
    if (analysis) return <AnalysisCards analysis={analysis} wide={wide} />;
    if (event) {
      return <UnopenedAnalysis event={event} error={analysisQuery.error} onRetry={refresh} />;
    }
    if (eventQuery.error) return <ErrorState error={eventQuery.error} onRetry={refresh} />;
    return <AnalysisSkeleton withHeader />;
  }

  const bar = event ? <CompetitionBar event={event} /> : <BackHeader />;
  return (
    <Screen wide embedded={embedded} header={embedded ? undefined : bar} onRefresh={refresh}>
      <View style={styles.content} onLayout={onLayout}>
        {event && (
          <MatchHeader
            event={event}
            analysis={analysis}
            wide={wide}

            withCompetition={embedded}
          />
        )}
        <OfflineStamp query={analysisQuery} />
        {event && <EventNotice event={event} />}
        {body()}
      </View>
    </Screen>
  );
}

/** Another event starts afresh: at the top, with its lists folded. */
export function AnalysisScreen(props: AnalysisScreenProps): ReactElement {
  return <EventAnalysis key={props.eventId} {...props} />;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: space.md, width: "100%", maxWidth: 960, alignSelf: "center" },
});
