import type { FactorKey } from "@brierly/shared/model-names";
import { sum } from "@brierly/shared/numbers";
import { outcomes, type Probabilities } from "@brierly/shared/outcomes";
import { likeliestOutcome, wholePercentages } from "@brierly/shared/rules/percentages";
import type { Why } from "@brierly/shared/schemas/analysis";

/** How much of each factor is switched on: 0 at the competition's baseline, 1 in the forecast. */
export type FactorShare = (factor: FactorKey) => number;

export const inFull: FactorShare = () => 1;

export interface Explanation {
  /** The forecast for two ordinary, equal sides of this competition. */
  baseline: Probabilities;
  /** What each factor adds to each outcome's probability. */
  factors: { key: FactorKey; shift: Probabilities }[];
  probabilities: Probabilities;
}

const PATH_STEPS = 16;

/** Integrated gradients along the straight path on which every factor goes from 0 to 1. */
export function explainByFactor(
  keys: readonly FactorKey[],
  forecastAt: (share: FactorShare) => Probabilities,
): Explanation {
  function shiftOf(key: FactorKey): Probabilities {
    const shift = { home: 0, draw: 0, away: 0 };
    for (let step = 0; step < PATH_STEPS; step++) {
      const others = (step + 0.5) / PATH_STEPS;
      const before = forecastAt((factor) => (factor === key ? step / PATH_STEPS : others));
      const after = forecastAt((factor) => (factor === key ? (step + 1) / PATH_STEPS : others));
      for (const outcome of outcomes) shift[outcome] += after[outcome] - before[outcome];
    }
    return shift;
  }

  return {
    baseline: forecastAt(() => 0),
    factors: keys.map((key) => ({ key, shift: shiftOf(key) })),
    probabilities: forecastAt(() => 1),
  };
}

/** Whole points for the likeliest outcome, largest first, that add up to the percentage shown. */
export function whyOf(explanation: Explanation): Why {
  const label = likeliestOutcome(explanation.probabilities);
  const total = wholePercentages(explanation.probabilities)[label];
  const factors = explanation.factors
    .map(({ key, shift }) => ({ key, exact: shift[label] * 100 }))
    .filter(({ exact }) => exact !== 0)
    .map((factor) => ({ ...factor, points: Math.round(factor.exact) }));
  if (factors.length === 0) return { label, baseline: total, factors: [], total };

  const baseline = wholePercentages(explanation.baseline)[label];
  const missing = total - baseline - sum(factors.map(({ points }) => points));
  const direction = Math.sign(missing);
  // A spare point goes where it distorts least for the factor's size, so no slight factor gains one.
  const distortion = ({ points, exact }: (typeof factors)[number]): number =>
    (points + direction - exact) ** 2 / Math.abs(exact);
  for (let given = 0; given < Math.abs(missing); given++) {
    const taker = factors.reduce((best, next) =>
      distortion(next) < distortion(best) ? next : best,
    );
    taker.points += direction;
  }

  const shown = factors
    .filter(({ points }) => points !== 0)
    .sort((first, second) => Math.abs(second.points) - Math.abs(first.points))
    .map(({ key, points }) => ({ key, points }));
  return { label, baseline, factors: shown, total };
}
