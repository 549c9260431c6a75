import type { LiveState } from "@brierly/models/in-play/live-state";
import { sides, type Side } from "@brierly/shared/outcomes";
import type { MatchClock } from "@brierly/shared/records/match";
import type { TimelinePoint } from "@brierly/shared/schemas/blocks";
import { sports } from "@brierly/shared/sports";

import { bySide } from "../appearances";
import type { Names } from "../names";
import type { Cause, Plotter } from "./points";
import { clockAt, compareClocks, estimatedClock, type Report } from "./report";

/** Without a cause, it only shows time passing. */
interface Moment {
  clock: MatchClock;
  cause?: Cause;
}

const MINUTES_BETWEEN_POINTS = 5;

function incidentMoments({ sportId, incidents = [] }: Report, names: Names): Moment[] {
  return incidents.flatMap((incident) => {
    const clock = clockAt(sportId, incident);
    if (!clock || incident.kind === "yellow-card") return [];
    const kind = incident.kind === "red-card" ? "red-card" : "score";
    const playerName = incident.player && names.get(incident.player)?.name;
    return [{ clock, cause: { kind, side: incident.side, playerId: incident.player, playerName } }];
  });
}

function isCausedBy({ cause }: Moment, kind: Cause["kind"], side: Side | undefined): boolean {
  return cause?.kind === kind && cause.side === side;
}

function accountFor(moments: readonly Moment[], now: LiveState): boolean {
  const count = (kind: Cause["kind"], side: Side): number =>
    moments.filter((moment) => isCausedBy(moment, kind, side)).length;
  return sides.every(
    (side) =>
      count("score", side) === now[side].score && count("red-card", side) === now[side].redCards,
  );
}

/** A report drops a disallowed goal, so the goal and its removal are known from the points alone. */
function disallowedGoals(points: readonly TimelinePoint[], standing: readonly Moment[]): Moment[] {
  const unlisted: Moment[] = [];
  const moments: Moment[] = [];
  for (const { clock, cause } of points) {
    const isSidesGoal = (moment: Moment): boolean => isCausedBy(moment, "score", cause?.side);
    const stands = standing.some((one) => isSidesGoal(one) && one.clock.minute === clock.minute);
    if (cause?.kind === "score" && !stands) unlisted.push({ clock, cause });

    const goal = cause?.kind === "score-removed" && unlisted.findLast(isSidesGoal);
    if (!goal) continue;
    unlisted.splice(unlisted.indexOf(goal), 1);
    moments.push(goal, {
      clock: compareClocks(clock, goal.clock) > 0 ? clock : goal.clock,
      cause: { ...goal.cause, kind: cause.kind },
    });
  }
  return moments;
}

function passingTime({ sportId }: Report, now: MatchClock): Moment[] {
  const { count, minutes } = sports[sportId].periods;
  const moments: Moment[] = [];
  for (let minute = MINUTES_BETWEEN_POINTS; ; minute += MINUTES_BETWEEN_POINTS) {
    const clock = minute <= count * (minutes ?? 0) ? clockAt(sportId, { minute }) : null;
    if (!clock || compareClocks(clock, now) > 0) return moments;
    moments.push({ clock });
  }
}

/**
 * Every point since the start, worked out afresh from the incidents' own minutes, so that it does
 * not matter which reports came before. Null unless the incidents account for the state of play.
 */
export function retellFromIncidents(
  points: readonly TimelinePoint[],
  { report, now, names }: { report: Report; now: LiveState; names: Names },
  plot: Plotter,
): TimelinePoint[] | null {
  const standing = incidentMoments(report, names);
  const present = estimatedClock(report) ?? now.clock;
  if (present.minute === undefined || !accountFor(standing, now)) return null;

  const tally = bySide(() => ({ score: 0, redCards: 0 }));
  return [...passingTime(report, present), ...disallowedGoals(points, standing), ...standing]
    .sort((first, second) => compareClocks(first.clock, second.clock))
    .flatMap(({ clock, cause }) => {
      const before = plot({ clock, ...tally });
      if (!cause?.side) return [before];
      if (cause.kind === "red-card") tally[cause.side].redCards += 1;
      else tally[cause.side].score += cause.kind === "score" ? 1 : -1;
      return [before, plot({ clock, ...tally }, cause)];
    });
}
