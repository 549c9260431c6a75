import { clamp } from "@brierly/shared/numbers";
import type { Probabilities } from "@brierly/shared/outcomes";

import { minimise, type Memory, type Objective } from "../maths/lbfgs";
import { openProbabilities } from "../probabilities";
import {
  addExample,
  filledRows,
  startWindow,
  type Example,
  type ExampleWindow,
} from "./example-window";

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

export interface StackerState {
  weights: Float64Array;
  examples: ExampleWindow;
  fittedMonth: string;
  memories: Memory[];
}

const LARGEST_SCORE = 200;
/** A refit ends once a step would gain less log loss than this for each match. */
const LOSS_TOLERANCE = 1e-5;
/** About how much one match says of a score: the variance of an even outcome. */
const TYPICAL_INFORMATION = 0.2;

function priorsOf(settings: StackerSettings): WeightPrior[] {
  return [...settings.side, ...settings.draw];
}

function softmax(
  sideCount: number,
  weights: Float64Array,
  features: Float64Array,
  offset: number,
): Probabilities {
  let sideScore = 0;
  let drawScore = 0;
  for (let i = 0; i < sideCount; i++) sideScore += weights[i]! * features[offset + i]!;
  for (let i = sideCount; i < weights.length; i++) drawScore += weights[i]! * features[offset + i]!;

  const hasDraws = weights.length > sideCount;
  const home = Math.exp(clamp(sideScore / 2, -LARGEST_SCORE, LARGEST_SCORE));
  const draw = hasDraws ? Math.exp(clamp(drawScore, -LARGEST_SCORE, LARGEST_SCORE)) : 0;
  const away = 1 / home;
  const total = home + draw + away;
  return { home: home / total, draw: draw / total, away: away / total };
}

/** Adds its slope to `gradient`. */
function summedLogLoss(
  rows: Float64Array,
  sideCount: number,
  weights: Float64Array,
  gradient: Float64Array,
): number {
  const count = weights.length;
  let loss = 0;
  for (let row = 0; row < rows.length; row += count + 1) {
    const { home, draw, away } = softmax(sideCount, weights, rows, row);
    const lead = rows[row + count]!;
    const sideError = (home - away - lead) / 2;
    const drawError = lead === 0 ? draw - 1 : draw;
    const winners = lead > 0 ? home : away;
    loss -= Math.log(lead === 0 ? draw : winners);
    for (let i = 0; i < sideCount; i++) gradient[i]! += sideError * rows[row + i]!;
    for (let i = sideCount; i < count; i++) gradient[i]! += drawError * rows[row + i]!;
  }
  return loss;
}

/** The examples' summed log loss, plus the ridge. */
export function stackerLoss(settings: StackerSettings, examples: ExampleWindow): Objective {
  const rows = filledRows(examples);
  const sideCount = settings.side.length;
  const priors = priorsOf(settings);

  return (weights, gradient) => {
    let loss = 0;
    for (const [i, { prior, ridge }] of priors.entries()) {
      const offset = weights[i]! - prior;
      loss += (ridge * offset ** 2) / 2;
      gradient[i] = ridge * offset;
    }
    return loss + summedLogLoss(rows, sideCount, weights, gradient);
  };
}

function refit(settings: StackerSettings, state: StackerState): void {
  const rows = filledRows(state.examples);
  const curvatures = Float64Array.from(priorsOf(settings), ({ ridge }) => ridge);
  for (let row = 0; row < rows.length; row += state.examples.width) {
    for (let i = 0; i < curvatures.length; i++) {
      curvatures[i]! += TYPICAL_INFORMATION * rows[row + i]! * rows[row + i]!;
    }
  }
  const loss = stackerLoss(settings, state.examples);
  const tolerance = LOSS_TOLERANCE * Math.max(1, rows.length / state.examples.width);
  state.weights = minimise(loss, state.weights, curvatures, tolerance, state.memories);
}

export function startStacker(settings: StackerSettings): StackerState {
  const weights = Float64Array.from(priorsOf(settings), ({ prior }) => prior);
  const examples = startWindow(weights.length, settings.window);
  return { weights, examples, fittedMonth: "", memories: [] };
}

/** Takes in one step's examples, and refits after the first step of each month. */
export function teachStacker(
  settings: StackerSettings,
  state: StackerState,
  date: string,
  examples: readonly Example[],
): void {
  for (const example of examples) addExample(state.examples, example);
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
  const probabilities = softmax(settings.side.length, state.weights, new Float64Array(features), 0);
  return openProbabilities(probabilities, settings.draw.length > 0);
}
