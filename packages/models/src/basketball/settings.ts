import type { MarginEloSettings } from "../margin/elo";
import type { InPlaySettings } from "../margin/in-play";
import type { TeamSettings } from "../margin/teams";
import type { StackerSettings } from "../ml/stacker";
import { OVERTIME_MINUTES } from "./efficiency";

export const teamSettings: TeamSettings = {
  noise: { deviation: 12, cap: 1.5 },
  team: { start: 0, spread: 4, drift: 0.15, offSeason: { keep: 0.4, jump: 2 } },
  homeAdvantage: { start: 2.5, spread: 0.5, drift: 0.02 },
  backToBackCost: 2,
};

/** What an overtime takes off the margin of a side that plays again within `days`. */
export const overtimeFatigue = { cost: 1.5, days: 2 };

/** Easing off takes `cost` off an unbeaten or winless side at a season's very end. */
export const runInSettings = { cost: 6, steepness: 8 };

export const marginSettings = {
  /** How often each shot usually goes in, and how much of a night's difference from that is luck. */
  threePointers: { usualRate: 0.355, luck: 0.5 },
  freeThrows: { usualRate: 0.77, luck: 0.3 },
  /** Winning shows a little more than its margin does. */
  winBonus: 1,
  /** How much of the usual line-up's worth, and of the night's changes to it, is not the team's. */
  lineUp: { usual: 0.5, changes: 0.7 },
};

/**
 * A player's impact is a total for each minute played. It starts as `priorMinutes` at a newcomer's
 * rate, keeps `kept` of itself each game, and `worth` turns it into points of a line-up's margin.
 */
export const impactSettings = {
  boxScore: { kept: 0.985, priorMinutes: 400, newcomerRate: -0.15, worth: 90 },
  plusMinus: { kept: 0.993, priorMinutes: 4000, newcomerRate: -0.02, worth: 70 },
};

/** What each entry of a box score is worth, in points. */
export const boxScoreValues = {
  points: 1,
  fieldGoalsMade: 0.4,
  fieldGoalsAttempted: -1.1,
  threePointersAttempted: 0.1,
  freeThrowsMade: 0.2,
  freeThrowsAttempted: -0.6,
  offensiveRebounds: 0.7,
  defensiveRebounds: 0.15,
  assists: 1.1,
  steals: 1,
  blocks: 0.7,
  turnovers: -1.4,
  fouls: -0.4,
};

export const rosterSettings = {
  /** How much of a player's minutes is remembered after each game. */
  kept: { recent: 0.4, usual: 0.85 },
  /** Rosters change over the summer, so a season's first game counts for more. */
  keptOverOffSeason: 0.5,
  /** The part that usual minutes, as against recent ones, play in the minutes expected. */
  usualShare: 0.35,
  /** Leading players decide more than their share of the minutes, and most of all in play-offs. */
  emphasis: { regular: 1.4, playoff: 2.2 },
  /** The least that one absence takes off the margin. */
  leastAbsenceCost: 0.3,
};

const EDGE_COUNT = 7;
const edgeWeight = { prior: 1.6, ridge: 10 };
const homeInPlayoffs = { prior: 0.6, ridge: 10 };

export const stackerSettings: StackerSettings = {
  side: [...Array.from({ length: EDGE_COUNT }, () => edgeWeight), homeInPlayoffs],
  draw: [],
  window: 4000,
};

export const eloSettings: MarginEloSettings = { k: 9, homeAdvantage: 70, keptOverOffSeason: 0.65 };

export const inPlaySettings: InPlaySettings = {
  sportId: "basketball",
  swings: [
    { points: 1, perMatch: 3 },
    { points: 2, perMatch: 16 },
    { points: 3, perMatch: 7.5 },
  ],
  easing: 0.0025,
  clock: {
    closingShare: 0.02,
    overtime: { periods: 1, minutes: OVERTIME_MINUTES, isSuddenDeath: false },
  },
};
