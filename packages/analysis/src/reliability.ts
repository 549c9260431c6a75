import {
  atBaseRates,
  brierScore,
  calibrationBins,
  isHit,
  type CalibrationBin,
  type SettledForecast,
} from "@brierly/models/scoring";
import { sum } from "@brierly/shared/numbers";
import type { Probabilities } from "@brierly/shared/outcomes";
import { likeliestOutcome } from "@brierly/shared/rules/percentages";
import { HIGH_RELIABILITY, type TrackRecord } from "@brierly/shared/schemas/analysis";

export interface ScoredForecast extends SettledForecast {
  backTested: boolean;
}

/** How many of a competition's latest forecasts its reliability rests on. */
export const RELIABILITY_FORECASTS = 760;

export const GAP_BINS = 5;

const WORST_GAP = 0.25;
const FORECASTS_TO_PROVE_SKILL = 100;
const MATCHES_TO_KNOW_A_SIDE = 5;
/** A track record speaks of the nearest twentieth, and counts forecasts within one of it. */
const TRACK_STEPS = 20;
const FEWEST_TRACKED = 20;

function rootMeanPerCase(bins: readonly CalibrationBin[], squares: number[]): number {
  return Math.sqrt(sum(squares) / sum(bins.map(({ count }) => count)));
}

/** The typical distance between forecast and observed rate. */
export function calibrationGap(bins: readonly CalibrationBin[]): number {
  const squares = bins.map(({ said, happened, count }) => count * (said - happened) ** 2);
  return rootMeanPerCase(bins, squares);
}

function gapByChance(bins: readonly CalibrationBin[]): number {
  const variances = bins.map(({ said }) => said * (1 - said));
  return rootMeanPerCase(bins, variances);
}

function beatsBaseRates(forecasts: readonly SettledForecast[]): boolean {
  if (forecasts.length < FORECASTS_TO_PROVE_SKILL) return false;
  return sum(forecasts.map(brierScore)) < sum(atBaseRates(forecasts).map(brierScore));
}

function belowHigh(index: number): number {
  return Math.min(index, HIGH_RELIABILITY - 1);
}

/** A competition's index, from its forecasts listed newest first. */
export function competitionReliability(record: readonly SettledForecast[]): number {
  const forecasts = record.slice(0, RELIABILITY_FORECASTS);
  if (forecasts.length === 0) return 0;
  const bins = calibrationBins(forecasts, GAP_BINS);
  const gap = Math.max(calibrationGap(bins), gapByChance(bins));
  const index = Math.max(0, Math.round(100 * (1 - gap / WORST_GAP)));
  return beatsBaseRates(forecasts) ? index : belowHigh(index);
}

/** An event's index, given how many earlier matches the less known of its sides has. */
export function eventReliability(competitionIndex: number, fewestMatches: number): number {
  return fewestMatches < MATCHES_TO_KNOW_A_SIDE ? belowHigh(competitionIndex) : competitionIndex;
}

function topChance(probabilities: Probabilities): number {
  return probabilities[likeliestOutcome(probabilities)];
}

/** How often earlier favourites about as strong as this one came true; null when there are few. */
export function trackRecordOf(
  record: readonly ScoredForecast[],
  probabilities: Probabilities,
): TrackRecord | null {
  const said =
    Math.min(TRACK_STEPS - 1, Math.round(topChance(probabilities) * TRACK_STEPS)) / TRACK_STEPS;
  const alike = record.filter(
    (forecast) => Math.abs(topChance(forecast.probabilities) - said) <= 1 / TRACK_STEPS,
  );
  if (alike.length < FEWEST_TRACKED) return null;
  return {
    said,
    happened: alike.filter(isHit).length / alike.length,
    forecasts: alike.length,
    backTested: alike.filter(({ backTested }) => backTested).length,
  };
}
