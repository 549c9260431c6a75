import type { InPlayAnchor } from "@brierly/models/in-play/in-play";
import type { Probabilities } from "@brierly/shared/outcomes";
import { settledOutcome } from "@brierly/shared/rules/results";
import type { TimelinePoint } from "@brierly/shared/schemas/blocks";
import { sports } from "@brierly/shared/sports";

import type { Names } from "../names";
import { markChanges } from "./changes";
import { retellFromIncidents } from "./incidents";
import { markPeriodEnds } from "./period-ends";
import { plotterFor } from "./points";
import { stateOf, type Report } from "./report";

export interface TimelineUpdate {
  report: Report;
  preMatch: Probabilities;
  anchor: InPlayAnchor;
  /** Of the players in the report's incidents. */
  names: Names;
}

export const MOST_POINTS = 120;

/** Where nothing is marked, one point is kept for each such part of a match. */
const PARTS_OF_MATCH = 24;

function openingPoint(probabilities: Probabilities): TimelinePoint {
  return { progress: 0, clock: { period: 1 }, scoreHome: 0, scoreAway: 0, probabilities };
}

function partOf({ progress }: TimelinePoint): number {
  return Math.floor(progress * PARTS_OF_MATCH);
}

/** The last point was the present. It stays only if play has gone on and it is the first of its part. */
function lastingPoints(points: readonly TimelinePoint[], present: TimelinePoint): TimelinePoint[] {
  const [previous, last] = points.slice(-2);
  if (!previous || !last) return [...points];
  const isPast = !last.clock.inBreak && last.progress < present.progress;
  return isPast && partOf(last) > partOf(previous) ? [...points] : points.slice(0, -1);
}

function withResult(point: TimelinePoint, report: Report): TimelinePoint {
  const outcome = settledOutcome(report);
  return outcome ? { ...point, probabilities: { home: 0, draw: 0, away: 0, [outcome]: 1 } } : point;
}

/** A clock that was put back must not make the line run backwards. */
function inOrderOfProgress(points: readonly TimelinePoint[]): TimelinePoint[] {
  let progress = Infinity;
  return points
    .toReversed()
    .map((point) => {
      progress = Math.min(progress, point.progress);
      return { ...point, progress };
    })
    .reverse();
}

/** Past the limit, the oldest points after the opening one go. */
function withinLimit(points: TimelinePoint[]): TimelinePoint[] {
  return points.toSpliced(1, Math.max(0, points.length - MOST_POINTS));
}

/** The timeline after a report. It opens at the pre-match forecast, and its last point is the present. */
export function advanceTimeline(
  earlier: readonly TimelinePoint[],
  { report, preMatch, anchor, names }: TimelineUpdate,
): TimelinePoint[] {
  if (report.status !== "live" && report.status !== "finished") return [];
  const now = stateOf(report);
  const plot = plotterFor(report, anchor);
  const opening = openingPoint(preMatch);
  const present = withResult(plot(now), report);
  const kept = earlier.length > 0 ? lastingPoints(earlier, present) : [opening];

  const marksEachScore = sports[report.sportId].scoreAlerts === "each-score";
  const watched = marksEachScore
    ? [...kept, ...markChanges(earlier, now, plot)]
    : markPeriodEnds(kept, report.sportId, now, plot);
  const retold = marksEachScore ? retellFromIncidents(watched, { report, now, names }, plot) : null;

  const tellsHowItWent = marksEachScore ? retold && report.incidents : report.home.periodScores;
  if (report.status === "finished" && earlier.length === 0 && !tellsHowItWent) return [];

  const past = retold ? [opening, ...retold] : watched;
  return withinLimit(inOrderOfProgress([...past, present]));
}
