import { sum } from "@brierly/shared/numbers";
import { otherSide, sides, type Side } from "@brierly/shared/outcomes";
import type { Match } from "@brierly/shared/records/match";
import type { PlayerStats } from "@brierly/shared/records/stats";

import { GAME_MINUTES, gameMinutesOf } from "./efficiency";

const countedStats = [
  "points",
  "fieldGoalsAttempted",
  "threePointersMade",
  "freeThrowsAttempted",
  "offensiveRebounds",
  "defensiveRebounds",
  "assists",
  "steals",
  "blocks",
  "turnovers",
  "fouls",
] as const;

export const raptorInputKeys = [
  ...countedStats,
  "plusMinus",
  "teamMargin",
  "role",
  "base",
] as const;
export type RaptorInputKey = (typeof raptorInputKeys)[number];

export interface RaptorInputs {
  minutes: number;
  /** In the order of `raptorInputKeys`, each for 48 minutes. */
  values: number[];
}

interface Appearance {
  match: Match;
  side: Side;
  stats: PlayerStats;
  minutes: number;
}

/** Minutes at an average level, added so that a short record gives no extreme estimate. */
const PRIOR_MINUTES = 200;

function appearancesOf(playerId: string, match: Match): Appearance[] {
  return sides.flatMap((side) => {
    const stats = match[side].players?.find(({ player }) => player === playerId)?.stats;
    if (!stats?.minutes || stats.fieldGoalsAttempted === undefined) return [];
    return [{ match, side, stats, minutes: stats.minutes }];
  });
}

/** Counts are taken above the game's own rate, so that the weights outlast changes of style. */
function amountOf(key: RaptorInputKey, { match, side, stats, minutes }: Appearance): number {
  const shareOfGame = minutes / gameMinutesOf(match);
  const margin = (match[side].score ?? 0) - (match[otherSide(side)].score ?? 0);
  if (key === "base") return minutes / GAME_MINUTES;
  if (key === "role") return (shareOfGame * minutes) / GAME_MINUTES;
  if (key === "teamMargin") return margin * shareOfGame;
  if (key === "plusMinus") return stats.plusMinus ?? margin * shareOfGame;

  const lines = sides.flatMap((each) => match[each].players ?? []);
  const total = sum(lines.map((line) => line.stats[key] ?? 0));
  const totalMinutes = sum(lines.map((line) => line.stats.minutes ?? 0));
  return (stats[key] ?? 0) - (total * minutes) / totalMinutes;
}

/** Null when the matches hold no box score of the player. */
export function raptorInputsOf(playerId: string, matches: readonly Match[]): RaptorInputs | null {
  const appearances = matches.flatMap((match) => appearancesOf(playerId, match));
  if (appearances.length === 0) return null;

  const minutes = sum(appearances.map((appearance) => appearance.minutes));
  const values = raptorInputKeys.map((key) => {
    const total = sum(appearances.map((appearance) => amountOf(key, appearance)));
    return (GAME_MINUTES * total) / (minutes + PRIOR_MINUTES);
  });
  return { minutes, values };
}
