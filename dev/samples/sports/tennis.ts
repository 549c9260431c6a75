import { otherSide, sides, type Side } from "@brierly/shared/outcomes";

import { happens, pick } from "../chance";
import type { Fixture } from "../fixture";
import { addToPeriod, blankScoresheet, isLevel, openPeriod, type Scoresheet } from "../scoresheet";

const BLANK_STATS = {
  aces: 0,
  doubleFaults: 0,
  servePoints: 0,
  firstServesIn: 0,
  firstServePointsWon: 0,
  secondServePointsWon: 0,
  serviceGames: 0,
  breakPointsSaved: 0,
  breakPointsFaced: 0,
};

const SETS_TO_WIN = 2;
const GAMES_TO_WIN = 6;
const POINTS_TO_WIN = { game: 4, tieBreak: 7 };

const SERVE = { firstIn: 0.62, firstWon: 0.7, secondWon: 0.5, perEdge: 0.034 };
const SHARE = { acesOfFirstWon: 0.15, doubleFaultsOfSecondLost: 0.19 };
const RETIREMENT_CHANCE = 0.03;

/** The timetable counts on a match lasting two hours, so a short one is played more slowly. */
const MINUTES = { aGame: 5, least: 120 };

type Count = Record<Side, number>;

interface Match extends Scoresheet<typeof BLANK_STATS> {
  server: Side;
  gamesInSet: Count;
  gamesPlayed: number;
}

export function playTennis(fixture: Fixture, elapsedMinutes: number): Scoresheet {
  const whole = playGames(fixture, Infinity);
  const share = elapsedMinutes / Math.max(MINUTES.least, whole.gamesPlayed * MINUTES.aGame);
  return share >= 1 ? whole : playGames(fixture, Math.floor(share * whole.gamesPlayed));
}

function playGames(fixture: Fixture, games: number): Match {
  const sheet = blankScoresheet(fixture, BLANK_STATS);
  const match: Match = {
    ...sheet,
    server: pick(sheet.random, sides),
    gamesInSet: { home: 0, away: 0 },
    gamesPlayed: 0,
  };
  openPeriod(match);

  while (match.gamesPlayed < games) {
    const isTieBreak = sides.every((side) => match.gamesInSet[side] === GAMES_TO_WIN);
    const winner = isTieBreak ? playTieBreak(match) : playServiceGame(match);
    addToPeriod(match[winner], 1);
    match.gamesInSet[winner] += 1;
    match.gamesPlayed += 1;
    match.server = otherSide(match.server);

    if (isTieBreak || hasWon(match.gamesInSet, winner, GAMES_TO_WIN)) {
      match[winner].score += 1;
      if (match[winner].score === SETS_TO_WIN) return match;
      if (isLevel(match) && happens(match.random, RETIREMENT_CHANCE)) {
        return { ...match, ending: "retired", winner };
      }
      match.gamesInSet = { home: 0, away: 0 };
      openPeriod(match);
    }
  }
  return { ...match, clock: { period: match.home.periodScores.length, turn: match.server } };
}

function hasWon(count: Count, side: Side, target: number): boolean {
  return count[side] >= target && count[side] - count[otherSide(side)] >= 2;
}

function playServiceGame(match: Match): Side {
  const { server } = match;
  const receiver = otherSide(server);
  const { stats } = match[server];
  const points: Count = { home: 0, away: 0 };
  stats.serviceGames += 1;

  for (;;) {
    const isBreakPoint =
      points[receiver] >= POINTS_TO_WIN.game - 1 && points[receiver] > points[server];
    const winner = playPoint(match, server);
    if (isBreakPoint) stats.breakPointsFaced += 1;
    if (isBreakPoint && winner === server) stats.breakPointsSaved += 1;
    points[winner] += 1;
    if (hasWon(points, winner, POINTS_TO_WIN.game)) return winner;
  }
}

function playTieBreak(match: Match): Side {
  const points: Count = { home: 0, away: 0 };
  let { server } = match;

  for (;;) {
    const winner = playPoint(match, server);
    points[winner] += 1;
    if (hasWon(points, winner, POINTS_TO_WIN.tieBreak)) return winner;
    if ((points.home + points.away) % 2 === 1) server = otherSide(server);
  }
}

function playPoint(match: Match, server: Side): Side {
  const { random } = match;
  const { stats, edge } = match[server];
  const isFirstIn = happens(random, SERVE.firstIn);
  const usualChance = isFirstIn ? SERVE.firstWon : SERVE.secondWon;
  const isWon = happens(random, usualChance + SERVE.perEdge * edge);
  stats.servePoints += 1;

  if (isFirstIn) {
    stats.firstServesIn += 1;
    if (isWon) stats.firstServePointsWon += 1;
    if (isWon && happens(random, SHARE.acesOfFirstWon)) stats.aces += 1;
  } else if (isWon) {
    stats.secondServePointsWon += 1;
  } else if (happens(random, SHARE.doubleFaultsOfSecondLost)) {
    stats.doubleFaults += 1;
  }
  return isWon ? server : otherSide(server);
}
