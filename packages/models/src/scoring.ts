import { mean, sum } from "@brierly/shared/numbers";
import { outcomes, type Outcome, type Probabilities } from "@brierly/shared/outcomes";
import { likeliestOutcome } from "@brierly/shared/rules/percentages";

export interface SettledForecast {
  probabilities: Probabilities;
  outcome: Outcome;
}

export interface Scores {
  forecasts: number;
  rps: number;
  logLoss: number;
  brier: number;
  hitRate: number;
}

export interface CalibrationBin {
  /** The mean probability that was given. */
  said: number;
  happened: number;
  count: number;
}

/** A bin's sums in place of its means, so that those of several records can be added. */
export interface BinTotal extends CalibrationBin {
  index: number;
}

export type OutcomeCounts = Record<Outcome, number>;

function miss({ probabilities, outcome }: SettledForecast, label: Outcome): number {
  return probabilities[label] - Number(outcome === label);
}

/** Counts a draw as nearer to a home win than an away win is. */
function rankedProbabilityScore(forecast: SettledForecast): number {
  return (miss(forecast, "home") ** 2 + miss(forecast, "away") ** 2) / 2;
}

function logLoss({ probabilities, outcome }: SettledForecast): number {
  return -Math.log(probabilities[outcome]);
}

/** Summed over the outcomes, so it runs from 0 to 2. */
export function brierScore(forecast: SettledForecast): number {
  return sum(outcomes.map((label) => miss(forecast, label) ** 2));
}

export function isHit({ probabilities, outcome }: SettledForecast): boolean {
  return likeliestOutcome(probabilities) === outcome;
}

/** Mean scores, or null when there is nothing to score. */
export function scoreForecasts(forecasts: readonly SettledForecast[]): Scores | null {
  if (forecasts.length === 0) return null;
  const meanOf = (score: (forecast: SettledForecast) => number): number =>
    mean(forecasts.map(score));

  return {
    forecasts: forecasts.length,
    rps: meanOf(rankedProbabilityScore),
    logLoss: meanOf(logLoss),
    brier: meanOf(brierScore),
    hitRate: meanOf((forecast) => Number(isHit(forecast))),
  };
}

export function countOutcomes(results: readonly { outcome: Outcome }[]): OutcomeCounts {
  const counts = { home: 0, draw: 0, away: 0 };
  for (const { outcome } of results) counts[outcome] += 1;
  return counts;
}

export function baseRates({ home, draw, away }: OutcomeCounts): Probabilities {
  const results = home + draw + away;
  return { home: home / results, draw: draw / results, away: away / results };
}

/** The same matches, each forecast by how often each outcome happened among them all. */
export function atBaseRates(results: readonly { outcome: Outcome }[]): SettledForecast[] {
  const probabilities = baseRates(countOutcomes(results));
  return results.map(({ outcome }) => ({ probabilities, outcome }));
}

/** Puts every outcome's probability into bins of equal width, and leaves out the empty ones. */
export function binTotals(forecasts: readonly SettledForecast[], binCount: number): BinTotal[] {
  const totals = new Map<number, BinTotal>();
  for (const { probabilities, outcome } of forecasts) {
    for (const label of outcomes) {
      const said = probabilities[label];
      // Only the draw of a sport without draws is ever 0.
      if (said === 0) continue;
      const index = Math.min(binCount - 1, Math.floor(said * binCount));
      const total = totals.get(index) ?? { index, said: 0, happened: 0, count: 0 };
      total.said += said;
      total.happened += Number(outcome === label);
      total.count += 1;
      totals.set(index, total);
    }
  }
  return [...totals.values()];
}

export function binMeans(totals: readonly BinTotal[]): CalibrationBin[] {
  return totals
    .map(({ said, happened, count }) => ({ said: said / count, happened: happened / count, count }))
    .sort((first, second) => first.said - second.said);
}

export function calibrationBins(
  forecasts: readonly SettledForecast[],
  binCount: number,
): CalibrationBin[] {
  return binMeans(binTotals(forecasts, binCount));
}
