import { createElo } from "../elo/elo";
import type { PlayedMatch } from "../steps";
import { regulationGoals } from "./goals";

const SETTLED_K = 14;
/** A new team's rating moves twice as fast, and half as much again after this many matches. */
const SETTLING_MATCHES = 15;

function k(match: PlayedMatch, played: number): number {
  const goals = regulationGoals(match);
  const margin = Math.max(1, Math.abs(goals.home - goals.away));
  const novelty = 1 + SETTLING_MATCHES / (SETTLING_MATCHES + played);
  return SETTLED_K * margin ** 0.7 * novelty;
}

export const footballElo = createElo({ k, homeAdvantage: 60, drawRate: 0.28 });
