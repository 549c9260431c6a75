import { sum } from "@brierly/shared/numbers";
import { describe, expect, it } from "vitest";

import { drawNormal, drawPoisson, seededRandom } from "./random";

const DRAWS = 50_000;

describe("seededRandom", () => {
  it("repeats for a seed, and differs between seeds", () => {
    const firstFive = (seed) => Array.from({ length: 5 }, seededRandom(seed));
    expect(firstFive(7)).toEqual(firstFive(7));
    expect(firstFive(7)).not.toEqual(firstFive(8));
  });

  it.each([
    ["uniform", (random) => random(), 1 / 2, 1 / 12],
    ["normal", drawNormal, 0, 1],
    ["Poisson", (random) => drawPoisson(random, 1.4), 1.4, 1.4],
  ])("draws %s values with the right mean and variance", (_name, draw, mean, variance) => {
    const random = seededRandom(1);
    const values = Array.from({ length: DRAWS }, () => draw(random));
    expect(sum(values) / DRAWS).toBeCloseTo(mean, 1.5);
    expect(sum(values.map((value) => (value - mean) ** 2)) / DRAWS / variance).toBeCloseTo(1, 1);
  });
});
