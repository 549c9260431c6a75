import { otherSide, type Side } from "@brierly/shared/outcomes";
import { sports } from "@brierly/shared/sports";

import { happens, pickByWeight } from "../chance";
import type { Fixture } from "../fixture";
import {
  addScore,
  blankScoresheet,
  goToOvertime,
  isLevel,
  openPeriod,
  type Scoresheet,
} from "../scoresheet";

const BLANK_STATS = {
  atBats: 0,
  hits: 0,
  doubles: 0,
  triples: 0,
  homeRuns: 0,
  walks: 0,
  hitByPitch: 0,
  strikeouts: 0,
  errors: 0,
};

const INNINGS = sports.baseball.periods.count;
const BATTING_ORDER: readonly Side[] = ["away", "home"];
const OUTS = 3;
const HOME_PLATE = 4;
const MINUTES_AN_OUT = 3.6;

const PER_BATTER = { freePass: 0.095, hit: 0.25, error: 0.02 };
const SHARE = { hitByPitchOfFreePasses: 0.11, strikeoutsOfOuts: 0.33, extraBaseOnHit: 0.45 };
const HITS = [
  { bases: 1, weight: 64, counted: undefined },
  { bases: 2, weight: 20, counted: "doubles" },
  { bases: 3, weight: 2, counted: "triples" },
  { bases: 4, weight: 14, counted: "homeRuns" },
] as const;

interface Game extends Scoresheet<typeof BLANK_STATS> {
  inning: number;
  /** The base that each runner stands on, from first base up. */
  runners: number[];
}

export function playBaseball(fixture: Fixture, elapsedMinutes: number): Scoresheet {
  const game: Game = { ...blankScoresheet(fixture, BLANK_STATS), inning: 0, runners: [] };
  let minutesUsed = 0;

  while (game.inning < INNINGS || isLevel(game)) {
    game.inning += 1;
    if (game.inning > INNINGS) goToOvertime(game);
    openPeriod(game);

    for (const side of BATTING_ORDER) {
      game.runners = [];
      for (let outs = 0; outs < OUTS && !needNotBat(game, side); outs++) {
        minutesUsed += MINUTES_AN_OUT;
        if (minutesUsed > elapsedMinutes) {
          return { ...game, clock: { period: game.inning, turn: side } };
        }
        batUntilOut(game, side);
      }
    }
  }
  return game;
}

function needNotBat({ inning, home, away }: Game, side: Side): boolean {
  return side === "home" && inning >= INNINGS && home.score > away.score;
}

function batUntilOut(game: Game, side: Side): void {
  const { random } = game;
  const { stats, edge } = game[side];

  while (!needNotBat(game, side)) {
    if (happens(random, PER_BATTER.freePass)) {
      stats[happens(random, SHARE.hitByPitchOfFreePasses) ? "hitByPitch" : "walks"] += 1;
      forceRunners(game, side);
      continue;
    }

    stats.atBats += 1;
    if (happens(random, PER_BATTER.hit * Math.exp(0.11 * edge))) {
      hit(game, side);
    } else if (happens(random, PER_BATTER.error)) {
      game[otherSide(side)].stats.errors += 1;
      forceRunners(game, side);
    } else {
      if (happens(random, SHARE.strikeoutsOfOuts)) stats.strikeouts += 1;
      return;
    }
  }
}

function hit(game: Game, side: Side): void {
  const { bases, counted } = pickByWeight(game.random, HITS);
  const gained = happens(game.random, SHARE.extraBaseOnHit) ? bases + 1 : bases;
  game[side].stats.hits += 1;
  if (counted) game[side].stats[counted] += 1;
  moveRunners(game, side, [bases, ...game.runners.map((base) => base + gained)]);
}

/** The batter takes first base; only runners with no empty base behind them move up. */
function forceRunners(game: Game, side: Side): void {
  const moved = game.runners.map((base, index) => (base === index + 1 ? base + 1 : base));
  moveRunners(game, side, [1, ...moved]);
}

function moveRunners(game: Game, side: Side, bases: number[]): void {
  game.runners = bases.filter((base) => base < HOME_PLATE);
  addScore(game[side], bases.length - game.runners.length);
}
