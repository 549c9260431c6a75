import type { StackerSettings } from "../ml/stacker";

const RIDGE = 50;

/** Turns an expected score into three probabilities. Its priors keep the expected score as it is. */
export function drawModel(drawRate: number): StackerSettings {
  return {
    side: [{ prior: 1 / (1 - drawRate), ridge: RIDGE }],
    draw: [
      { prior: Math.log((2 * drawRate) / (1 - drawRate)), ridge: RIDGE },
      { prior: 0, ridge: RIDGE },
    ],
    window: 4000,
  };
}

export function drawFeatures(expectedScore: number): number[] {
  const edge = Math.log(expectedScore / (1 - expectedScore));
  return [edge, 1, Math.abs(edge)];
}
