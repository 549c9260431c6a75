import { outcomes, type Probabilities } from "@brierly/shared/outcomes";

import { openProbabilities } from "../probabilities";

const HALVINGS = 40;

/** The edge, within ±`limit`, at which a model favours the home side as much as the forecast does. */
export function solveEdge(
  preMatch: Probabilities,
  limit: number,
  chancesAtStart: (edge: number) => Probabilities,
): number {
  let low = -limit;
  let high = limit;
  for (let halving = 0; halving < HALVINGS; halving++) {
    const middle = (low + high) / 2;
    const chances = chancesAtStart(middle);
    if (chances.home * preMatch.away < chances.away * preMatch.home) low = middle;
    else high = middle;
  }
  return (low + high) / 2;
}

/** Corrects a model's chances by its gap to the forecast at the start, fading with the time left. */
export function anchorChances(
  chances: Record<"now" | "atStart" | "preMatch", Probabilities>,
  timeLeft: number,
): Probabilities {
  const { now, atStart, preMatch } = chances;
  const corrected = { ...now };
  for (const outcome of outcomes) {
    if (atStart[outcome] === 0) continue;
    corrected[outcome] *= (preMatch[outcome] / atStart[outcome]) ** timeLeft;
  }
  return openProbabilities(corrected, preMatch.draw > 0);
}
