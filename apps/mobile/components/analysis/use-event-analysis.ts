import { useAnalysis } from "@brierly/api-client/analyses";
import { useEvent } from "@brierly/api-client/events";
import type { Analysis } from "@brierly/shared/schemas/analysis";
import type { SportEvent } from "@brierly/shared/schemas/event";

import { useLivePolling } from "../../lib/live-polling";

interface EventAnalysisQueries {
  eventQuery: ReturnType<typeof useEvent>;
  analysisQuery: ReturnType<typeof useAnalysis>;
}

/** An analysis carries its event. The event is read only until then, and says whether it is locked. */
export function useEventAnalysis(eventId: string): EventAnalysisQueries {
  const isHeld = useAnalysis(eventId, { enabled: false }).data !== undefined;

  const eventPolling = useLivePolling<{ event: SportEvent }>((data) => [data.event]);
  const eventQuery = useEvent(eventId, { ...eventPolling, enabled: !isHeld });
  const isUnlocked = eventQuery.data?.event.unlocked === true;

  const polling = useLivePolling<{ analysis: Analysis }>((data) => [data.analysis.event]);
  const analysisQuery = useAnalysis(eventId, { ...polling, enabled: isHeld || isUnlocked });
  return { eventQuery, analysisQuery };
}
