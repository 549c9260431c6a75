import { clamp } from "@brierly/shared/numbers";
import { otherSide } from "@brierly/shared/outcomes";
import type { Match, MatchSide, Surface } from "@brierly/shared/records/match";
import { settledOutcome } from "@brierly/shared/rules/results";

import { observeMargin, predictMargin, termOf, type Parts, type Term } from "../margin/filter";
import { showsStrength } from "../margin/teams";
import type { PlayedMatch } from "../steps";
import { addMatch, careerOn, type Career } from "./careers";
import { conditionOn, type Condition, type RecentPlay } from "./form";
import { gamesWon, marginOf, servePointsOf } from "./margin";
import { MARGIN_WEIGHT, noiseSettings, partSettings } from "./settings";

export interface Ratings {
  skill: Parts;
  clutch: Parts;
  surfaces: Record<Surface, Parts>;
  careers: Map<string, Career>;
  recentPlay: Map<string, RecentPlay>;
  /** The share of points that the server wins in each player's matches. */
  serveRates: Map<string, number>;
}

export interface PlayerReading {
  side: MatchSide;
  career: Career;
  condition: Condition;
  skill: Term;
  clutch: Term;
  /** Null when the surface is not known. */
  surface: Term | null;
  serveRate: number;
}

export interface Reading {
  home: PlayerReading;
  away: PlayerReading;
  surface?: Surface;
  bestOf: number;
}

const USUAL_BEST_OF = 3;
const USUAL_SERVE_RATE = 0.6;
const SERVE_RATE_MATCHES = 15;
const LEAST_WIN_CHANCE = 0.01;

export function startRatings(): Ratings {
  return {
    skill: new Map(),
    clutch: new Map(),
    surfaces: { hard: new Map(), clay: new Map(), grass: new Map(), carpet: new Map() },
    careers: new Map(),
    recentPlay: new Map(),
    serveRates: new Map(),
  };
}

export function readPlayer(
  ratings: Ratings,
  side: MatchSide,
  surface: Surface | undefined,
  day: number,
  weight = 1,
): PlayerReading {
  const { id } = side;
  return {
    side,
    career: careerOn(ratings.careers.get(id), side, day),
    condition: conditionOn(ratings.recentPlay.get(id), side, day),
    skill: termOf(ratings.skill, id, partSettings.skill, day, weight),
    clutch: termOf(ratings.clutch, id, partSettings.clutch, day, weight),
    surface: surface
      ? termOf(ratings.surfaces[surface], id, partSettings.surface, day, weight)
      : null,
    serveRate: ratings.serveRates.get(id) ?? USUAL_SERVE_RATE,
  };
}

export function readFixture(ratings: Ratings, fixture: Match, day: number): Reading {
  const { surface, bestOf = USUAL_BEST_OF } = fixture;
  return {
    home: readPlayer(ratings, fixture.home, surface, day, 1),
    away: readPlayer(ratings, fixture.away, surface, day, -1),
    surface,
    bestOf,
  };
}

export function skillOf({ career, skill }: PlayerReading): number {
  return career.expectedSkill + skill.mean;
}

export function isLongMatch({ bestOf }: Reading): boolean {
  return bestOf > USUAL_BEST_OF;
}

export function marginTerms({ home, away }: Reading): Term[] {
  return [home.skill, away.skill, home.surface, away.surface].filter((term) => term !== null);
}

/** A win or a loss, as the margin that would move a logistic rating by as much. */
function observeClutch({ home, away }: Reading, expectedMargin: number, homeWon: boolean): void {
  const terms = [home.clutch, away.clutch];
  const clutch = predictMargin(terms).mean;
  const logistic = 1 / (1 + Math.exp(-MARGIN_WEIGHT * (expectedMargin + clutch)));
  const p = clamp(logistic, LEAST_WIN_CHANCE, 1 - LEAST_WIN_CHANCE);
  const slope = MARGIN_WEIGHT * p * (1 - p);
  const noise = { deviation: Math.sqrt(p * (1 - p)) / slope, cap: Infinity };
  observeMargin(terms, clutch + (Number(homeWon) - p) / slope, noise);
}

function recordServeRate({ serveRates }: Ratings, { home, away }: Reading): void {
  const homeServe = servePointsOf(home.side);
  const awayServe = servePointsOf(away.side);
  if (!homeServe || !awayServe) return;
  const rate = (homeServe.won + awayServe.won) / (homeServe.played + awayServe.played);
  for (const { side, serveRate } of [home, away]) {
    serveRates.set(side.id, serveRate + (rate - serveRate) / SERVE_RATE_MATCHES);
  }
}

function recordPlay(
  ratings: Ratings,
  { side, condition }: PlayerReading,
  { day, games, surprise }: { day: number; games: number; surprise: number },
): void {
  ratings.recentPlay.set(side.id, {
    day,
    form: condition.form + surprise,
    games,
    rankPoints: side.rankPoints ?? null,
    pointsTrend: condition.pointsTrend,
  });
}

export function learnMatch(ratings: Ratings, match: PlayedMatch, day: number): void {
  const reading = readFixture(ratings, match, day);
  const { home, away, surface } = reading;
  addMatch(home.career, away.career, surface);
  addMatch(away.career, home.career, surface);
  if (match.ending === "retired" && match.winner) {
    reading[otherSide(match.winner)].career.retirements += 1;
  }
  for (const { side, career } of [home, away]) ratings.careers.set(side.id, career);

  const outcome = settledOutcome(match);
  if (outcome === null || !showsStrength(match)) return;
  const terms = marginTerms(reading);
  const careerEdge = home.career.expectedSkill - away.career.expectedSkill;
  const noise = isLongMatch(reading) ? noiseSettings.bestOfFive : noiseSettings.bestOfThree;
  const margin = marginOf(match);
  const expectedMargin = careerEdge + predictMargin(terms).mean;
  observeMargin(terms, margin - careerEdge, noise);
  observeClutch(reading, expectedMargin, outcome === "home");
  const games = gamesWon(home.side) + gamesWon(away.side);
  recordPlay(ratings, home, { day, games, surprise: margin - expectedMargin });
  recordPlay(ratings, away, { day, games, surprise: expectedMargin - margin });
  recordServeRate(ratings, reading);
}
