import { advanceTimeline } from "@brierly/analysis/live/timeline";

import type { Database } from "../../database/schema";
import { loadNames } from "../../repositories/analysis-facts";
import { toProbabilities } from "../../repositories/probability-columns";
import { findStandingForecasts } from "../../repositories/revisions";
import {
  loadReports,
  loadTimelines,
  storeTimelines,
  type TimelineEdit,
} from "../../repositories/timelines";
import type { InPlayChange } from "./listener";

/** Brings the events' timelines in line with their stored state, and says how each forecast moved. */
export async function advanceTimelines(
  db: Database,
  eventIds: readonly string[],
): Promise<Map<string, InPlayChange>> {
  const moves = new Map<string, InPlayChange>();
  const standing = eventIds.length > 0 ? await findStandingForecasts(db, eventIds) : [];
  if (standing.length === 0) return moves;

  const forecasts = new Map(standing.map((forecast) => [forecast.eventId, forecast]));
  const reports = await loadReports(db, [...forecasts.keys()]);
  const timelines = await loadTimelines(db, [...forecasts.keys()]);
  const incidents = reports.flatMap((report) => report.incidents ?? []);
  const names = await loadNames(
    db,
    incidents.flatMap(({ player }) => player ?? []),
  );

  const edits: TimelineEdit[] = [];
  for (const report of reports) {
    const forecast = forecasts.get(report.id);
    if (!forecast?.anchor) continue;
    const preMatch = toProbabilities(forecast);
    const before = timelines.get(report.id) ?? [];
    const after = advanceTimeline(before, { report, preMatch, anchor: forecast.anchor, names });
    edits.push({ eventId: report.id, before, after });

    const present = after.at(-1)?.probabilities;
    if (present) {
      moves.set(report.id, { before: before.at(-1)?.probabilities ?? preMatch, after: present });
    }
  }
  await storeTimelines(db, edits);
  return moves;
}
