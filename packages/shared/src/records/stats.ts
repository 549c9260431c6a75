import { bounds } from "./bounds";

const boxScoreKeys = [
  "fieldGoalsMade",
  "fieldGoalsAttempted",
  "threePointersMade",
  "threePointersAttempted",
  "freeThrowsMade",
  "freeThrowsAttempted",
  "offensiveRebounds",
  "defensiveRebounds",
  "assists",
  "steals",
  "blocks",
  "turnovers",
  "fouls",
] as const;

const goalSportKeys = [
  "shots",
  "shotsOnTarget",
  "corners",
  "yellowCards",
  "redCards",
  "possession",
  "xg",
  "nonShotXg",
] as const;

const tennisKeys = [
  "aces",
  "doubleFaults",
  "servePoints",
  "firstServesIn",
  "firstServePointsWon",
  "secondServePointsWon",
  "serviceGames",
  "breakPointsSaved",
  "breakPointsFaced",
] as const;

const baseballKeys = [
  "atBats",
  "hits",
  "doubles",
  "triples",
  "homeRuns",
  "walks",
  "hitByPitch",
  "strikeouts",
  "errors",
] as const;

export const teamStatKeys = [
  ...goalSportKeys,
  ...boxScoreKeys,
  ...tennisKeys,
  ...baseballKeys,
  "penaltyMinutes",
  "saves",
  "tries",
  "passingYards",
  "rushingYards",
] as const;

export const playerStatKeys = [
  "minutes",
  "goals",
  "shots",
  "xg",
  "points",
  "plusMinus",
  ...boxScoreKeys,
] as const;

export type TeamStatKey = (typeof teamStatKeys)[number];
export type PlayerStatKey = (typeof playerStatKeys)[number];

/** A statistic that the source lacks is absent, never 0. */
export type TeamStats = Partial<Record<TeamStatKey, number>>;
export type PlayerStats = Partial<Record<PlayerStatKey, number>>;

const signedStatKeys = new Set<string>(["plusMinus", "passingYards", "rushingYards"]);
const fractionalStatKeys = new Set<string>(["xg", "nonShotXg", "possession", "minutes"]);

export interface NumberRange {
  min: number;
  max: number;
  whole: boolean;
}

export function statRange(key: TeamStatKey | PlayerStatKey): NumberRange {
  return {
    min: signedStatKeys.has(key) ? -bounds.statistic : 0,
    max: key === "possession" ? 100 : bounds.statistic,
    whole: !fractionalStatKeys.has(key),
  };
}
