import { clamp, sum } from "@brierly/shared/numbers";
import type { Probabilities, Side } from "@brierly/shared/outcomes";
import { hasDraws, type SportId } from "@brierly/shared/sports";

import { solveEdge } from "../in-play/anchoring";
import type { LiveState } from "../in-play/live-state";
import { openProbabilities } from "../probabilities";
import { scoringLeft, type ClockSettings } from "./time-left";

/** A way in which the margin moves, and how often an average side makes it in a match. */
interface Swing {
  points: number;
  perMatch: number;
}

export interface InPlaySettings {
  sportId: SportId;
  /** Where sides take turns with the ball most scores cancel out, so there are fewer swings. */
  swings: Swing[];
  /** Null in a sport of innings. */
  clock: ClockSettings | null;
  /** A player more on the field multiplies a side's scoring, and divides the other's, by this. */
  extraPlayerEffect?: number;
  /** Each point of a lead slows the leader, and speeds up the chaser, by this share. */
  easing?: number;
}

export interface MarginAnchor extends InPlaySettings {
  kind: "margin";
  probabilities: Probabilities;
}

const WHOLE_MATCH = { home: 1, away: 1 };
/** At an edge of 1 the weaker side would never score. */
const LARGEST_EDGE = 0.95;
/** Overtime and shootouts keep about this much of the stronger side's edge. */
const EDGE_KEPT_WHEN_LEVEL = 0.6;
const MOST_EXTRA_PLAYERS = 3;
const MOST_EASING = 0.15;
const NEGLIGIBLE = 1e-10;

/** The chance of each total from 0 up, when each kind of swing is Poisson (Panjer's recursion). */
function pointsToCome(swings: readonly Swing[], matches: number): number[] {
  const chances = [Math.exp(-matches * sum(swings.map(({ perMatch }) => perMatch)))];
  let covered = sum(chances);
  for (let total = 1; covered < 1 - NEGLIGIBLE; total++) {
    let chance = 0;
    for (const { points, perMatch } of swings) {
      if (points <= total) {
        chance += (points * perMatch * matches * chances[total - points]!) / total;
      }
    }
    chances.push(chance);
    covered += chance;
  }
  return chances;
}

function compareTotals(home: number[], away: number[], homeLead: number): Probabilities {
  const chances = { home: 0, draw: 0, away: 0 };
  let awayFewer = sum(away.slice(0, Math.max(0, homeLead)));
  for (const [points, chance] of home.entries()) {
    const awayLevel = away[points + homeLead] ?? 0;
    chances.home += chance * awayFewer;
    chances.draw += chance * awayLevel;
    awayFewer += awayLevel;
    chances.away += chance * Math.max(0, 1 - awayFewer);
  }
  return chances;
}

function finalChances(
  { sportId, swings }: InPlaySettings,
  edge: number,
  left: Record<Side, number>,
  homeLead: number,
): Probabilities {
  const { home, draw, away } = compareTotals(
    pointsToCome(swings, left.home * (1 + edge)),
    pointsToCome(swings, left.away * (1 - edge)),
    homeLead,
  );
  if (hasDraws(sportId)) return { home, draw, away };
  const homeShare = (1 + EDGE_KEPT_WHEN_LEVEL * edge) / 2;
  return { home: home + draw * homeShare, draw: 0, away: away + draw * (1 - homeShare) };
}

function homeBoostOf(
  { extraPlayerEffect = 1, easing = 0 }: InPlaySettings,
  { home, away }: LiveState,
): number {
  const extraPlayers = (away.redCards ?? 0) - (home.redCards ?? 0);
  const fromPlayers =
    extraPlayerEffect ** clamp(extraPlayers, -MOST_EXTRA_PLAYERS, MOST_EXTRA_PLAYERS);
  return (
    fromPlayers * Math.exp(clamp(easing * (away.score - home.score), -MOST_EASING, MOST_EASING))
  );
}

/**
 * Closes the gap to the pre-match figure, fading with the time left. A draw is far likelier at some
 * leads than at the next, so rescaling all three chances could make a bigger lead look worse.
 */
function correctedChance(
  side: Side,
  { now, atStart, preMatch }: Record<"now" | "atStart" | "preMatch", Probabilities>,
  timeLeft: number,
): number {
  const shortfall = preMatch[side] - atStart[side];
  if (shortfall > 0 && atStart.draw > 0) {
    return now[side] + (timeLeft * now.draw * shortfall) / atStart.draw;
  }
  const winning = now[side] * (preMatch[side] / atStart[side]) ** timeLeft;
  const notWinning = (1 - now[side]) * ((1 - preMatch[side]) / (1 - atStart[side])) ** timeLeft;
  return winning / (winning + notWinning);
}

/** Adds the scoring still to come to the lead, at rates that give the pre-match forecast. */
export function marginInPlay(anchor: MarginAnchor, live: LiveState): Probabilities {
  const chancesAtStart = (edge: number): Probabilities =>
    finalChances(anchor, edge, WHOLE_MATCH, 0);
  const edge = solveEdge(anchor, LARGEST_EDGE, chancesAtStart);

  const homeBoost = homeBoostOf(anchor, live);
  const left = scoringLeft(anchor.sportId, anchor.clock, live);
  const boosted = { home: left.home * homeBoost, away: left.away / homeBoost };
  const now = finalChances(anchor, edge, boosted, live.home.score - live.away.score);

  const chances = { now, atStart: chancesAtStart(edge), preMatch: anchor.probabilities };
  const home = correctedChance("home", chances, left.home);
  const away = correctedChance("away", chances, left.home);
  return openProbabilities({ home, draw: 1 - home - away, away }, hasDraws(anchor.sportId));
}
