import { addScaled, dot } from "./vectors";

/** Returns the value at `point`, and overwrites `gradient` with the slope there. */
export type Objective = (point: Float64Array, gradient: Float64Array) => number;

interface Position {
  point: Float64Array;
  gradient: Float64Array;
  value: number;
}

/** One earlier move, and how the gradient changed along it. */
export interface Memory {
  move: Float64Array;
  change: Float64Array;
  curvature: number;
}

const MEMORY_SIZE = 7;
const MAX_ITERATIONS = 300;
const MAX_HALVINGS = 40;
const SUFFICIENT_DECREASE = 1e-4;

function evaluate(objective: Objective, point: Float64Array): Position {
  const gradient = new Float64Array(point.length);
  return { point, gradient, value: objective(point, gradient) };
}

function difference(first: Float64Array, second: Float64Array): Float64Array {
  const result = first.slice();
  addScaled(result, -1, second);
  return result;
}

/** The two-loop recursion: an estimate of the inverse Hessian, times the gradient. */
function newtonStep(
  gradient: Float64Array,
  curvatures: Float64Array,
  newestFirst: readonly Memory[],
): Float64Array {
  const step = gradient.slice();
  const weighted = newestFirst.map((memory) => {
    const weight = dot(memory.move, step) / memory.curvature;
    addScaled(step, -weight, memory.change);
    return { memory, weight };
  });
  for (let i = 0; i < step.length; i++) step[i]! /= curvatures[i]!;
  for (const { memory, weight } of weighted.reverse()) {
    addScaled(step, weight - dot(memory.change, step) / memory.curvature, memory.move);
  }
  return step;
}

function searchLine(objective: Objective, from: Position, step: Float64Array): Position | null {
  const promised = dot(from.gradient, step);
  for (let halvings = 0; halvings < MAX_HALVINGS; halvings++) {
    const length = 0.5 ** halvings;
    const point = from.point.slice();
    addScaled(point, -length, step);
    const next = evaluate(objective, point);
    if (next.value <= from.value - SUFFICIENT_DECREASE * length * promised) return next;
  }
  return null;
}

/**
 * Finds a minimum by L-BFGS. `curvatures` is a rough, positive second derivative for each
 * coordinate; the closer it is, the fewer steps are needed. The objective may return Infinity
 * where it is not defined, except at `start`. The search ends when a step promises to gain less
 * than `tolerance`. It keeps what it learns of the objective's shape in `memories`, which shorten
 * a later search on a like objective.
 */
export function minimise(
  objective: Objective,
  start: Float64Array,
  curvatures: Float64Array,
  tolerance = 1e-6,
  memories: Memory[] = [],
): Float64Array {
  let position = evaluate(objective, start);

  for (let iteration = 0; iteration < MAX_ITERATIONS; iteration++) {
    const step = newtonStep(position.gradient, curvatures, memories);
    if (dot(position.gradient, step) < tolerance) break;
    const next = searchLine(objective, position, step);
    if (next === null) break;

    const move = difference(next.point, position.point);
    const change = difference(next.gradient, position.gradient);
    const curvature = dot(move, change);
    if (curvature > 0) memories.unshift({ move, change, curvature });
    memories.splice(MEMORY_SIZE);
    position = next;
  }
  return position.point;
}
