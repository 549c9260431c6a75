import { otherSide, sides, type Side } from "@brierly/shared/outcomes";

import { cycled, happens, pick, pickByWeight } from "../chance";
import type { Entrant, Fixture, Player } from "../fixture";
import { runClock, type Pacing } from "../match-clock";
import { addScore, blankScoresheet, type Scoresheet } from "../scoresheet";

const PACING: Pacing = {
  passageMinutes: 0.25,
  stretch: 2.4,
  breakMinutes: 6,
  overtime: { minutes: 5, suddenDeath: false },
};
const BLANK_STATS = {
  fieldGoalsMade: 0,
  fieldGoalsAttempted: 0,
  threePointersMade: 0,
  threePointersAttempted: 0,
  freeThrowsMade: 0,
  freeThrowsAttempted: 0,
  offensiveRebounds: 0,
  defensiveRebounds: 0,
  assists: 0,
  steals: 0,
  blocks: 0,
  turnovers: 0,
  fouls: 0,
};
const BLANK_LINE = { ...BLANK_STATS, minutes: 0, points: 0, plusMinus: 0 };

const PLAYERS_USED = 7;
/** Who sits out each minute of a quarter, by their place in the squad. */
const BENCH_BY_MINUTE = [
  [5, 6],
  [5, 6],
  [5, 6],
  [5, 6],
  [4, 6],
  [3, 4],
  [3, 4],
  [2, 3],
  [1, 2],
  [0, 1],
  [0, 2],
  [5, 6],
];

const PER_POSSESSION = { turnover: 0.125, shootingFoul: 0.115, otherFoul: 0.08 };
const ACCURACY = { two: 0.535, three: 0.355, freeThrow: 0.78, perEdge: 0.036 };
/** Accuracy lost for each point of a lead, without which margins spread wider than real ones. */
const EASING_OFF = 0.002;
const SHARE = { threes: 0.39, assisted: 0.6, stolen: 0.55, blocked: 0.1, wonBack: 0.24 };

interface Line {
  player: Player;
  weight: number;
  stats: typeof BLANK_LINE;
}

interface Game extends Scoresheet<typeof BLANK_STATS> {
  lines: Record<Side, Line[]>;
  onCourt: Record<Side, Line[]>;
  minute: number;
}

export function playBasketball(fixture: Fixture, elapsedMinutes: number): Scoresheet {
  const game: Game = {
    ...blankScoresheet(fixture, BLANK_STATS),
    lines: { home: blankLines(fixture.home), away: blankLines(fixture.away) },
    onCourt: { home: [], away: [] },
    minute: 0,
  };
  runClock(game, PACING, elapsedMinutes, ({ time, turn }) => {
    if (time.minute > game.minute) startMinute(game);
    playPossession(game, turn);
  });

  for (const side of sides) {
    game[side].boxScore = game.lines[side].filter((line) => line.stats.minutes > 0);
  }
  return game;
}

function blankLines({ players }: Entrant): Line[] {
  return players
    .slice(0, PLAYERS_USED)
    .map((player) => ({ player, weight: player.weight, stats: { ...BLANK_LINE } }));
}

function startMinute(game: Game): void {
  const bench = cycled(BENCH_BY_MINUTE, game.minute);
  game.minute += 1;
  for (const side of sides) {
    game.onCourt[side] = game.lines[side].filter((_, place) => !bench.includes(place));
    for (const line of game.onCourt[side]) line.stats.minutes += 1;
  }
}

function playPossession(game: Game, side: Side): void {
  const { random } = game;
  const defence = otherSide(side);
  const handler = pickByWeight(random, game.onCourt[side]);

  if (happens(random, PER_POSSESSION.otherFoul)) credit(game, defence, "fouls");
  if (happens(random, PER_POSSESSION.turnover)) {
    credit(game, side, "turnovers", handler);
    if (happens(random, SHARE.stolen)) credit(game, defence, "steals");
  } else if (happens(random, PER_POSSESSION.shootingFoul)) {
    credit(game, defence, "fouls");
    takeFreeThrow(game, side, handler);
    takeFreeThrow(game, side, handler);
  } else {
    takeShot(game, side, handler);
  }
}

function takeFreeThrow(game: Game, side: Side, shooter: Line): void {
  credit(game, side, "freeThrowsAttempted", shooter);
  if (!happens(game.random, ACCURACY.freeThrow)) return;
  credit(game, side, "freeThrowsMade", shooter);
  scorePoints(game, side, shooter, 1);
}

function takeShot(game: Game, side: Side, shooter: Line): void {
  const { random } = game;
  const isThree = happens(random, SHARE.threes);
  const lead = game[side].score - game[otherSide(side)].score;
  const usualAccuracy = isThree ? ACCURACY.three : ACCURACY.two;
  const accuracy = usualAccuracy + ACCURACY.perEdge * game[side].edge - EASING_OFF * lead;
  credit(game, side, "fieldGoalsAttempted", shooter);
  if (isThree) credit(game, side, "threePointersAttempted", shooter);
  if (!happens(random, accuracy)) {
    contestRebound(game, side);
    return;
  }

  credit(game, side, "fieldGoalsMade", shooter);
  if (isThree) credit(game, side, "threePointersMade", shooter);
  scorePoints(game, side, shooter, isThree ? 3 : 2);
  if (happens(random, SHARE.assisted)) {
    const teamMates = game.onCourt[side].filter((line) => line !== shooter);
    credit(game, side, "assists", pickByWeight(random, teamMates));
  }
}

function contestRebound(game: Game, side: Side): void {
  if (happens(game.random, SHARE.blocked)) credit(game, otherSide(side), "blocks");
  if (happens(game.random, SHARE.wonBack)) {
    credit(game, side, "offensiveRebounds");
    playPossession(game, side);
  } else {
    credit(game, otherSide(side), "defensiveRebounds");
  }
}

function scorePoints(game: Game, side: Side, scorer: Line, points: number): void {
  addScore(game[side], points);
  scorer.stats.points += points;
  for (const line of game.onCourt[side]) line.stats.plusMinus += points;
  for (const line of game.onCourt[otherSide(side)]) line.stats.plusMinus -= points;
}

/** Counts one for the team and for a player: anyone on court, unless one is named. */
function credit(
  game: Game,
  side: Side,
  key: keyof typeof BLANK_STATS,
  line: Line = pick(game.random, game.onCourt[side]),
): void {
  game[side].stats[key] += 1;
  line.stats[key] += 1;
}
