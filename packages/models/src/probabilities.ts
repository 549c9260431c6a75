import type { Probabilities } from "@brierly/shared/outcomes";
import { likeliestOutcome } from "@brierly/shared/rules/percentages";

const LEAST_PROBABILITY = 0.001;

/** Scales weights to sum to 1, and keeps every outcome that the sport has away from 0 and 1. */
export function openProbabilities(weights: Probabilities, hasDraws: boolean): Probabilities {
  const total = weights.home + weights.away + (hasDraws ? weights.draw : 0);
  const open = {
    home: Math.max(weights.home / total, LEAST_PROBABILITY),
    draw: hasDraws ? Math.max(weights.draw / total, LEAST_PROBABILITY) : 0,
    away: Math.max(weights.away / total, LEAST_PROBABILITY),
  };
  open[likeliestOutcome(open)] += 1 - (open.home + open.away + open.draw);
  return open;
}
