import type { LabelledProbability, Outcome, Probabilities } from "../outcomes";
import { sports, type SportId } from "../sports";

export function labelProbabilities(
  sportId: SportId,
  probabilities: Probabilities,
): LabelledProbability[] {
  return sports[sportId].outcomes.map((label) => ({ label, p: probabilities[label] }));
}

export function probabilitiesByOutcome(labelled: readonly LabelledProbability[]): Probabilities {
  const probabilities: Probabilities = { home: 0, draw: 0, away: 0 };
  for (const { label, p } of labelled) probabilities[label] = p;
  return probabilities;
}

/** A tie goes to the home side, then to the away side. */
export function likeliestOutcome({ home, draw, away }: Probabilities): Outcome {
  if (draw > home && draw > away) return "draw";
  return home >= away ? "home" : "away";
}

/** What can still happen never reads as 0%. */
function wholePercentage(probability: number): number {
  return probability > 0 ? Math.max(1, Math.round(probability * 100)) : 0;
}

/** Whole percentages that total 100; the largest absorbs the rounding. */
export function wholePercentages(probabilities: Probabilities): Record<Outcome, number> {
  const shown = {
    home: wholePercentage(probabilities.home),
    draw: wholePercentage(probabilities.draw),
    away: wholePercentage(probabilities.away),
  };
  shown[likeliestOutcome(probabilities)] += 100 - shown.home - shown.draw - shown.away;
  return shown;
}

export function basisPoints(probability: number): number {
  return Math.round(probability * 10_000);
}
