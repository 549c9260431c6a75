import { clamp } from "@brierly/shared/numbers";

import type { Belief } from "../ml/stacked-model";

export const OFF_SEASON_DAYS = 90;

/** How one kind of rated part behaves, in the units of the margin. */
export interface PartSettings {
  start: number;
  /** The standard deviation of a newcomer's rating. */
  spread: number;
  /** The standard deviation of one day's change. */
  drift: number;
  /** A long break keeps this share of the rating, and adds a change with deviation `jump`. */
  offSeason?: { keep: number; jump: number };
}

export interface Part extends Belief {
  /** The day of its last observation. */
  day: number;
}

export type Parts = Map<string, Part>;

/** A part as it stands on a day, and how many times it counts towards a margin. */
export interface Term extends Part {
  parts: Parts;
  id: string;
  weight: number;
}

export interface Noise {
  /** The standard deviation of a margin between sides whose strength is known. */
  deviation: number;
  /** A surprise counts for at most this many standard deviations. */
  cap: number;
}

export function beliefOn(part: Part | undefined, settings: PartSettings, day: number): Belief {
  if (!part) return { mean: settings.start, variance: settings.spread ** 2 };
  const days = Math.max(0, day - part.day);
  if (settings.offSeason && days > OFF_SEASON_DAYS) {
    const { keep, jump } = settings.offSeason;
    return { mean: keep * part.mean, variance: keep ** 2 * part.variance + jump ** 2 };
  }
  return { mean: part.mean, variance: part.variance + days * settings.drift ** 2 };
}

export function termOf(
  parts: Parts,
  id: string,
  settings: PartSettings,
  day: number,
  weight: number,
): Term {
  const { mean, variance } = beliefOn(parts.get(id), settings, day);
  return { parts, id, weight, mean, variance, day };
}

/** The margin that the terms predict, and how uncertain that is. */
export function predictMargin(terms: readonly Term[]): Belief {
  let mean = 0;
  let variance = 0;
  for (const term of terms) {
    mean += term.weight * term.mean;
    variance += term.weight ** 2 * term.variance;
  }
  return { mean, variance };
}

/** A Kalman update: shares out the surprise among the terms by their uncertainty, and stores them. */
export function observeMargin(terms: readonly Term[], margin: number, noise: Noise): void {
  const predicted = predictMargin(terms);
  const totalVariance = predicted.variance + noise.deviation ** 2;
  const limit = noise.cap * Math.sqrt(totalVariance);
  const surprise = clamp(margin - predicted.mean, -limit, limit);

  for (const { parts, id, weight, mean, variance, day } of terms) {
    const covariance = weight * variance;
    parts.set(id, {
      mean: mean + (covariance * surprise) / totalVariance,
      variance: variance - covariance ** 2 / totalVariance,
      day,
    });
  }
}
