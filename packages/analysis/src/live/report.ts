import type { LiveState } from "@brierly/models/in-play/live-state";
import { clamp } from "@brierly/shared/numbers";
import type { Side } from "@brierly/shared/outcomes";
import type { Incident, Match, MatchClock } from "@brierly/shared/records/match";
import { countRedCards } from "@brierly/shared/rules/red-cards";
import { sports, type SportId } from "@brierly/shared/sports";

import { bySide } from "../appearances";

/** A match that is under way or over, as last reported. */
export interface Report extends Match {
  clock: MatchClock | null;
  /** From the start to this report, where both times are known. */
  realMinutes?: number;
}

/** No sport goes on with more players than this sent off. */
const MOST_RED_CARDS = 7;

/** A match, breaks included, usually takes this much of the time after which its result is overdue. */
const USUAL_SHARE_OF_OVERDUE = 0.75;
/** A match that is still live has some play left, however late it is. */
const MOST_ESTIMATED_SHARE = 0.97;

/** Null in a sport without a clock, and for an incident without a minute. */
export function clockAt(
  sportId: SportId,
  { minute, addedMinute = 0 }: Pick<Incident, "minute" | "addedMinute">,
): MatchClock | null {
  const { count, minutes } = sports[sportId].periods;
  if (minutes === null || minute === undefined) return null;
  return { period: clamp(Math.ceil(minute / minutes), 1, count + 1), minute: minute + addedMinute };
}

export function compareClocks(first: MatchClock, second: MatchClock): number {
  const byPeriod = first.period && second.period ? first.period - second.period : 0;
  return byPeriod || (first.minute ?? 0) - (second.minute ?? 0);
}

function latestIncidentClock({ sportId, incidents = [] }: Report): MatchClock {
  const clocks = incidents.flatMap((incident) => clockAt(sportId, incident) ?? []);
  return clocks.sort(compareClocks).at(-1) ?? {};
}

/** For a report without a clock: how far play has probably come, unless an incident is later. */
export function estimatedClock(report: Report): MatchClock | null {
  const { status, clock, realMinutes, sportId } = report;
  const { periods, overdueAfterMinutes } = sports[sportId];
  const isTold = clock?.period !== undefined || clock?.minute !== undefined;
  if (status !== "live" || isTold || realMinutes === undefined || periods.kind === "set") {
    return null;
  }

  const share = realMinutes / (USUAL_SHARE_OF_OVERDUE * overdueAfterMinutes);
  const periodsPlayed = clamp(share, 0, MOST_ESTIMATED_SHARE) * periods.count;
  const estimate = {
    period: Math.floor(periodsPlayed) + 1,
    minute: periods.minutes === null ? undefined : periodsPlayed * periods.minutes,
  };
  const latest = { period: 1, ...latestIncidentClock(report) };
  return compareClocks(estimate, latest) > 0 ? estimate : null;
}

function closingClock(report: Report): MatchClock {
  const { kind, count, minutes } = sports[report.sportId].periods;
  const { home, away } = report;
  const scheduled = kind === "set" ? (home.score ?? 0) + (away.score ?? 0) : count;
  const latest = latestIncidentClock(report);
  return {
    period: Math.max(scheduled, home.periodScores?.length ?? 0, latest.period ?? 1),
    minute: minutes === null ? undefined : Math.max(count * minutes, latest.minute ?? 0),
    inBreak: true,
  };
}

function redCardsOf(report: Report, side: Side): number {
  return Math.min(countRedCards(side, report.incidents, report[side].stats), MOST_RED_CARDS);
}

export function stateOf(report: Report): LiveState {
  const running = estimatedClock(report) ? {} : (report.clock ?? latestIncidentClock(report));
  return {
    clock: report.status === "finished" ? closingClock(report) : running,
    ...bySide((side) => ({
      score: report[side].score ?? 0,
      periodScores: report[side].periodScores,
      redCards: redCardsOf(report, side),
    })),
  };
}
