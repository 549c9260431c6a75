import type { Random } from "@brierly/models/maths/random";
import { otherSide, type Side } from "@brierly/shared/outcomes";
import type { Ending, Incident, MatchClock, PlayerLine } from "@brierly/shared/records/match";
import type { TeamStats } from "@brierly/shared/records/stats";

import { randomFor } from "./chance";
import type { Fixture, Player } from "./fixture";

export interface Tally<Stats extends TeamStats = TeamStats> {
  /** This side's strength less its opponent's. */
  edge: number;
  score: number;
  regulationScore?: number;
  periodScores: number[];
  stats: Stats;
  boxScore?: PlayerLine<Player>[];
}

/** A match as far as it has been played. */
export interface Scoresheet<Stats extends TeamStats = TeamStats> {
  fixture: Fixture;
  random: Random;
  home: Tally<Stats>;
  away: Tally<Stats>;
  incidents: Incident<Player>[];
  /** Where play stands. Absent once the match is over. */
  clock?: MatchClock;
  ending?: Ending;
  winner?: Side;
}

export function blankScoresheet<Stats extends TeamStats>(
  fixture: Fixture,
  blankStats: Stats,
): Scoresheet<Stats> {
  const tallyOf = (side: Side): Tally<Stats> => ({
    edge: fixture[side].strength - fixture[otherSide(side)].strength,
    score: 0,
    periodScores: [],
    stats: { ...blankStats },
  });
  return {
    fixture,
    random: randomFor(fixture.ref),
    home: tallyOf("home"),
    away: tallyOf("away"),
    incidents: [],
  };
}

export function openPeriod({ home, away }: Scoresheet): void {
  home.periodScores.push(0);
  away.periodScores.push(0);
}

export function addToPeriod({ periodScores }: Tally, points: number): void {
  periodScores.push((periodScores.pop() ?? 0) + points);
}

export function addScore(tally: Tally, points: number): void {
  tally.score += points;
  addToPeriod(tally, points);
}

export function isLevel({ home, away }: Scoresheet): boolean {
  return home.score === away.score;
}

export function goToOvertime(sheet: Scoresheet): void {
  sheet.ending = "extra-time";
  sheet.home.regulationScore ??= sheet.home.score;
  sheet.away.regulationScore ??= sheet.away.score;
}
