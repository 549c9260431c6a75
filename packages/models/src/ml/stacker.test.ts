import { describe, expect, it } from "vitest";

import { expectTrueGradient } from "../../test/gradients";
import { drawNormal, seededRandom } from "../maths/random";
import { stackedProbabilities, stackerLoss, startStacker, teachStacker } from "./stacker";

const weak = { prior: 0, ridge: 1 };
const withDraws = { side: [weak], draw: [weak], window: 5000 };
const withoutDraws = { side: [{ prior: 1, ridge: 1 }, weak], draw: [], window: 5000 };

function simulate(count: number, sideWeight: number, drawWeight: number) {
  const random = seededRandom(3);
  return Array.from({ length: count }, () => {
    const edge = drawNormal(random);
    const home = Math.exp((sideWeight * edge) / 2);
    const chosen = random() * (home + 1 / home + Math.exp(drawWeight));
    const winner = chosen < home ? "home" : "away";
    return { features: [edge, 1], outcome: chosen < home + 1 / home ? winner : "draw" };
  });
}

function lossOn(settings, examples) {
  const state = startStacker(settings);
  teachStacker(settings, state, "2021-01-01", examples);
  return stackerLoss(settings, state.examples);
}

describe("the stacker", () => {
  it("has a gradient that matches its loss, with and without draws", () => {
    const weights = Float64Array.of(0.7, -0.2);
    expectTrueGradient(lossOn(withDraws, simulate(50, 1, 0)), weights);
    expectTrueGradient(lossOn(withoutDraws, simulate(50, 1, -Infinity)), weights);
  });

  it("is a logistic regression on its priors until it has history", () => {
    const forecast = stackedProbabilities(withoutDraws, startStacker(withoutDraws), [
      Math.log(3),
      1,
    ]);
    expect(forecast).toEqual({
      home: expect.closeTo(0.75, 9),
      draw: 0,
      away: expect.closeTo(0.25, 9),
    });
  });

  it("recovers the weights behind the matches in its window", () => {
    const state = startStacker(withDraws);
    const examples = [...simulate(3000, -2, 1), ...simulate(5000, 1.5, -0.4)];
    teachStacker(withDraws, state, "2021-01-01", examples);
    expect(Math.abs(state.weights[0] - 1.5)).toBeLessThan(0.1);
    expect(Math.abs(state.weights[1] + 0.4)).toBeLessThan(0.1);
  });

  it("refits once a month", () => {
    const state = startStacker(withDraws);
    teachStacker(withDraws, state, "2021-01-01", []);
    teachStacker(withDraws, state, "2021-01-31", simulate(500, 1.5, 0));
    expect(state.weights[0]).toBe(0);
    teachStacker(withDraws, state, "2021-02-01", []);
    expect(state.weights[0]).toBeGreaterThan(1);
  });
});
