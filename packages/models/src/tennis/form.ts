import type { MatchSide } from "@brierly/shared/records/match";

import { formSettings } from "./settings";

/** What a player's latest matches leave behind. */
export interface RecentPlay {
  day: number;
  /** By how much the player has lately beaten the predicted margins. */
  form: number;
  /** The length of the last match; 0 when it is not known. */
  games: number;
  rankPoints: number | null;
  pointsTrend: number;
}

export interface Condition {
  form: number;
  /** How many games longer than usual the last match was, when that was only just played. */
  extraGames: number;
  /** The log ratio of ranking points to those at the previous tournament. */
  pointsTrend: number;
}

const UNKNOWN: Condition = { form: 0, extraGames: 0, pointsTrend: 0 };

function pointsTrendOf(last: RecentPlay, { rankPoints }: MatchSide, days: number): number {
  if (days === 0) return last.pointsTrend;
  if (rankPoints === undefined || last.rankPoints === null) return 0;
  const { priorRankPoints } = formSettings;
  return Math.log((rankPoints + priorRankPoints) / (last.rankPoints + priorRankPoints));
}

export function conditionOn(last: RecentPlay | undefined, side: MatchSide, day: number): Condition {
  if (!last) return UNKNOWN;
  const { formDays, recoveryDays, usualGames } = formSettings;
  const days = Math.max(0, day - last.day);
  const isRecovering = days <= recoveryDays && last.games > 0;
  return {
    form: last.form * Math.exp(-days / formDays),
    extraGames: isRecovering ? last.games - usualGames : 0,
    pointsTrend: pointsTrendOf(last, side, days),
  };
}
