import type { Outcome, Probabilities } from "@brierly/shared/outcomes";

import { minimise, type Objective } from "../maths/lbfgs";
import { clamp } from "../maths/numbers";
import { openProbabilities } from "../probabilities";

/** A weight starts at `prior`, and costs `ridge × (weight − prior)² / 2` away from it. */
export interface WeightPrior {
  prior: number;
  ridge: number;
}

/**
 * A softmax regression. The side features, weighted and summed, give ln(P(home) / P(away)); the
 * draw features give ln(P(draw) / √(P(home) × P(away))). With no draw features it is logistic.
 */
export interface StackerSettings {
  side: readonly WeightPrior[];
  draw: readonly WeightPrior[];
  /** How many of the latest matches a refit reads. */
  window: number;
}

export interface Example {
  /** The side features and then the draw features, as they stood before the match. */
  features: number[];
  outcome: Outcome;
}

export interface StackerState {
  weights: Float64Array;
  examples: Example[];
  fittedMonth: string;
}

const LARGEST_SCORE = 200;
const LOSS_TOLERANCE = 0.001;
/** About how much one match says of a score: the variance of an even outcome. */
const TYPICAL_INFORMATION = 0.2;

function priorsOf(settings: StackerSettings): WeightPrior[] {
  return [...settings.side, ...settings.draw];
}

function softmax(
  sideCount: number,
  weights: Float64Array,
  features: readonly number[],
): Probabilities {
  let sideScore = 0;
  let drawScore = 0;
  for (let i = 0; i < sideCount; i++) sideScore += weights[i]! * features[i]!;
  for (let i = sideCount; i < weights.length; i++) drawScore += weights[i]! * features[i]!;

  const hasDraws = weights.length > sideCount;
  const home = Math.exp(clamp(sideScore / 2, -LARGEST_SCORE, LARGEST_SCORE));
  const draw = hasDraws ? Math.exp(clamp(drawScore, -LARGEST_SCORE, LARGEST_SCORE)) : 0;
  const away = 1 / home;
  const total = home + draw + away;
  return { home: home / total, draw: draw / total, away: away / total };
}

/** The examples' summed log loss, plus the ridge. */
export function stackerLoss(settings: StackerSettings, examples: readonly Example[]): Objective {
  const sideCount = settings.side.length;
  const priors = priorsOf(settings);

  return (weights, gradient) => {
    let loss = 0;
    for (const [i, { prior, ridge }] of priors.entries()) {
      const offset = weights[i]! - prior;
      loss += (ridge * offset ** 2) / 2;
      gradient[i] = ridge * offset;
    }
    for (const { features, outcome } of examples) {
      const p = softmax(sideCount, weights, features);
      const lead = Number(outcome === "home") - Number(outcome === "away");
      const sideError = (p.home - p.away - lead) / 2;
      const drawError = p.draw - Number(outcome === "draw");
      loss -= Math.log(p[outcome]);
      for (let i = 0; i < weights.length; i++) {
        gradient[i]! += (i < sideCount ? sideError : drawError) * features[i]!;
      }
    }
    return loss;
  };
}

function refit(settings: StackerSettings, state: StackerState): void {
  state.examples = state.examples.slice(-settings.window);
  const curvatures = Float64Array.from(priorsOf(settings), ({ ridge }) => ridge);
  for (const { features } of state.examples) {
    for (let i = 0; i < curvatures.length; i++) {
      curvatures[i]! += TYPICAL_INFORMATION * features[i]! * features[i]!;
    }
  }
  const loss = stackerLoss(settings, state.examples);
  state.weights = minimise(loss, state.weights, curvatures, LOSS_TOLERANCE);
}

export function startStacker(settings: StackerSettings): StackerState {
  const weights = Float64Array.from(priorsOf(settings), ({ prior }) => prior);
  return { weights, examples: [], fittedMonth: "" };
}

/** Takes in one step's examples, and refits after the first step of each month. */
export function teachStacker(
  settings: StackerSettings,
  state: StackerState,
  date: string,
  examples: readonly Example[],
): void {
  for (const example of examples) state.examples.push(example);
  const month = date.slice(0, 7);
  if (month === state.fittedMonth) return;
  refit(settings, state);
  state.fittedMonth = month;
}

export function stackedProbabilities(
  settings: StackerSettings,
  state: StackerState,
  features: readonly number[],
): Probabilities {
  const probabilities = softmax(settings.side.length, state.weights, features);
  return openProbabilities(probabilities, settings.draw.length > 0);
}
