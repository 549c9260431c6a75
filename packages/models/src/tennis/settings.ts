import type { Noise, PartSettings } from "../margin/filter";

/** A margin is about the share of games won, less a half. */
export const marginSettings = {
  withPoints: { points: 2.3, games: 0.1 },
  withoutPoints: { games: 1.1 },
};

export const noiseSettings: Record<"bestOfThree" | "bestOfFive", Noise> = {
  bestOfThree: { deviation: 0.13, cap: 2.3 },
  bestOfFive: { deviation: 0.1, cap: 2.3 },
};

export const partSettings: Record<"skill" | "surface" | "clutch", PartSettings> = {
  skill: { start: 0, spread: 0.1, drift: 0.0016 },
  /** Added to skill on one surface. */
  surface: { start: 0, spread: 0.03, drift: 0.0004 },
  /** Winning more matches than the share of points deserves. */
  clutch: { start: 0, spread: 0.0125, drift: 0.00017 },
};

export const careerSettings = {
  /** The skill that each step of ranking level gives a newcomer, and later adds to a known player. */
  skillPerLevel: { newcomer: 0.11, change: 0.01 },
  /** Skill gained each year for each year short of the peak, and the most that a year takes away. */
  ageing: { peak: 26, gain: 0.005, steepestDecline: 0.025 },
  /** Players improve fastest before this age. */
  youthEnds: 22,
  /** Match practice fades by a factor of e in this many days. */
  practiceDays: 25,
  /** A break longer than `days` leaves rust, of which each match keeps `kept`. */
  rust: { days: 70, kept: 0.82 },
  /** How much of a retirement is remembered after each later match. */
  retirementKept: 0.85,
  /** The opposition's level is averaged over about this many matches. */
  oppositionMatches: 50,
};

export const formSettings = {
  /** Form fades by a factor of e in this many days. */
  formDays: 15,
  recoveryDays: 2,
  usualGames: 23,
  /** Added to a player's ranking points, so that the first few are not taken for a surge. */
  priorRankPoints: 50,
};

/** What a margin of 1 adds to ln(P(win) / P(loss)) in a best of three. */
export const MARGIN_WEIGHT = 12;
