import { clamp, mean, sum } from "@brierly/shared/numbers";
import { otherSide, sides, type Probabilities, type Side } from "@brierly/shared/outcomes";

import { solveEdge } from "../in-play/anchoring";
import type { LiveState } from "../in-play/live-state";
import { openProbabilities } from "../probabilities";

export interface TennisAnchor {
  kind: "tennis";
  probabilities: Probabilities;
  bestOf: number;
  /** The share of points that the server wins, averaged over the two players. */
  serveRate: number;
}

type BySide = Record<Side, number>;
type SetChance = (homeGames: number, awayGames: number, server: Side) => number;

const GAMES_IN_A_SET = 6;
const POINTS_IN_A_TIE_BREAK = 7;
const LARGEST_EDGE = 0.23;
/** Within these, no edge or form takes the chance of a point past 0 or 1. */
const SERVE_RATES = { lowest: 0.4, highest: 0.71 };

/**
 * A player's level on the day is not known beforehand, and the sets played reveal it. Without this
 * the chain underrates whoever leads. Three points stand for a normal spread of the edge.
 */
const FORMS_ON_THE_DAY = [
  { shift: -0.05, weight: 1 / 6 },
  { shift: 0, weight: 2 / 3 },
  { shift: 0.05, weight: 1 / 6 },
];

/** The chance of being first to lead by two, from level, when points come in pairs. */
function winByTwo(first: number, second: number): number {
  return (first * second) / (first * second + (1 - first) * (1 - second));
}

/** The chance that a server who wins each point with chance `p` wins the game. */
export function holdChance(p: number): number {
  const q = 1 - p;
  const beforeDeuce = p ** 4 * (1 + 4 * q + 10 * q ** 2);
  return beforeDeuce + 20 * (p * q) ** 3 * winByTwo(p, p);
}

/** Each player serves six of the first twelve points, and their order does not change who wins. */
function tieBreakChance(homePoint: BySide): number {
  let pointsWon = [1];
  for (let point = 0; point < 2 * (POINTS_IN_A_TIE_BREAK - 1); point++) {
    const p = point % 2 === 0 ? homePoint.home : homePoint.away;
    const oneFewer = [0, ...pointsWon];
    pointsWon = [...pointsWon, 0].map((chance, won) => chance * (1 - p) + oneFewer[won]! * p);
  }
  const [level = 0, ...ahead] = pointsWon.slice(POINTS_IN_A_TIE_BREAK - 1);
  return sum(ahead) + level * winByTwo(homePoint.home, homePoint.away);
}

/** The home player's chance of the set, from any score in games and either server. */
function setChain(serveRate: number, edge: number): SetChance {
  const homePoint = { home: serveRate + edge, away: 1 - (serveRate - edge) };
  const homeGame = { home: holdChance(homePoint.home), away: 1 - holdChance(1 - homePoint.away) };
  const tieBreak = tieBreakChance(homePoint);
  const known: Record<Side, number[][]> = { home: [], away: [] };

  return function chanceFrom(home: number, away: number, server: Side): number {
    const isWon = Math.max(home, away) >= GAMES_IN_A_SET && Math.abs(home - away) >= 2;
    const isWonOnTieBreak = Math.min(home, away) === GAMES_IN_A_SET && home !== away;
    if (isWon || isWonOnTieBreak) return home > away ? 1 : 0;
    if (home === away && home >= GAMES_IN_A_SET) return tieBreak;

    const row = (known[server][home] ??= []);
    row[away] ??=
      homeGame[server] * chanceFrom(home + 1, away, otherSide(server)) +
      (1 - homeGame[server]) * chanceFrom(home, away + 1, otherSide(server));
    return row[away];
  };
}

/** The chance that the home player wins `own` more sets before losing `other`. */
function raceChance(own: number, other: number, setChance: number): number {
  if (own <= 0 || other <= 0) return own < other ? 1 : 0;
  const ifWon = raceChance(own - 1, other, setChance);
  return setChance * ifWon + (1 - setChance) * raceChance(own, other - 1, setChance);
}

function chancesAt(anchor: TennisAnchor, edge: number, live: LiveState): Probabilities {
  const { home, away, clock } = live;
  const setsToWin = Math.ceil(anchor.bestOf / 2);
  const needed = { home: setsToWin - home.score, away: setsToWin - away.score };
  if (needed.home <= 0 || needed.away <= 0) {
    return { home: Number(needed.home <= 0), draw: 0, away: Number(needed.away <= 0) };
  }

  const set = home.score + away.score;
  const games = { home: home.periodScores?.[set] ?? 0, away: away.periodScores?.[set] ?? 0 };
  const serveRate = clamp(anchor.serveRate, SERVE_RATES.lowest, SERVE_RATES.highest);
  const servers = clock.turn ? [clock.turn] : sides;

  const chances = { home: 0, draw: 0, away: 0 };
  for (const { shift, weight } of FORMS_ON_THE_DAY) {
    const chanceFrom = setChain(serveRate, edge + shift);
    const freshSet = chanceFrom(0, 0, "home");
    const byServer = servers.map((server) => chanceFrom(games.home, games.away, server));
    const thisSet = mean(byServer);
    const plausibility = weight * freshSet ** home.score * (1 - freshSet) ** away.score;
    const homeChance =
      thisSet * raceChance(needed.home - 1, needed.away, freshSet) +
      (1 - thisSet) * raceChance(needed.home, needed.away - 1, freshSet);
    chances.home += plausibility * homeChance;
    chances.away += plausibility * (1 - homeChance);
  }
  return chances;
}

/** A point-by-point Markov chain, with serve rates that give the pre-match forecast. */
export function tennisInPlay(anchor: TennisAnchor, live: LiveState): Probabilities {
  const start: LiveState = { clock: {}, home: { score: 0 }, away: { score: 0 } };
  const edge = solveEdge(anchor, LARGEST_EDGE, (candidate) => chancesAt(anchor, candidate, start));
  return openProbabilities(chancesAt(anchor, edge, live), false);
}
