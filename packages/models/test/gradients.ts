import { expect } from "vitest";

import type { Objective } from "../src/maths/lbfgs";

const NUDGE = 1e-6;

/** Compares an objective's own gradient with central differences. */
export function expectTrueGradient(objective: Objective, point: Float64Array): void {
  const gradient = new Float64Array(point.length);
  objective(point, gradient);

  const valueAt = (index: number, nudge: number) =>
    objective(point.with(index, point[index] + nudge), new Float64Array(point.length));
  for (const [index, slope] of gradient.entries()) {
    expect(slope).toBeCloseTo((valueAt(index, NUDGE) - valueAt(index, -NUDGE)) / (2 * NUDGE), 4);
  }
}
