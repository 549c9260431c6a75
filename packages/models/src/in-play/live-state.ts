import { clamp } from "@brierly/shared/numbers";
import type { MatchClock } from "@brierly/shared/records/match";
import { sports, type SportId } from "@brierly/shared/sports";

export interface LiveSide {
  /** Goals, points or runs; in tennis, sets. */
  score: number;
  /** In tennis, the games won in each set so far. */
  periodScores?: number[];
  redCards?: number;
}

export interface LiveState {
  clock: MatchClock;
  home: LiveSide;
  away: LiveSide;
}

function periodsPlayed(sportId: SportId, clock: MatchClock): number {
  const { kind, minutes } = sports[sportId].periods;
  const { period, minute } = clock;
  if (period !== undefined && clock.inBreak) return period;

  if (minutes !== null && minute !== undefined) {
    // Time added to a period takes nothing from the next one.
    return period === undefined ? minute / minutes : clamp(minute / minutes, period - 1, period);
  }
  if (period === undefined) return 0;
  const isBottomOfInning = kind === "inning" && clock.turn === "home";
  return period - (isBottomOfInning ? 0.5 : 1);
}

/** The share of regulation play that has passed, from 0 to 1. In tennis, give the match's `bestOf`. */
export function sharePlayed(
  sportId: SportId,
  clock: MatchClock,
  periodCount: number = sports[sportId].periods.count,
): number {
  return clamp(periodsPlayed(sportId, clock) / periodCount, 0, 1);
}
