import { describe, expect, it } from "vitest";

import { minimise } from "./lbfgs";

describe("minimise", () => {
  it("follows Rosenbrock's curved valley to its floor", () => {
    function valley([x, y], gradient) {
      gradient.set([-2 * (1 - x) - 400 * x * (y - x * x), 200 * (y - x * x)]);
      return (1 - x) ** 2 + 100 * (y - x * x) ** 2;
    }
    const best = minimise(valley, Float64Array.of(-1.2, 1), Float64Array.of(1, 1), 1e-14);
    expect([...best]).toEqual([expect.closeTo(1, 5), expect.closeTo(1, 5)]);
  });

  it("steps back from where the objective is not defined", () => {
    function positiveOnly([x], gradient) {
      gradient[0] = 10 - 1 / x;
      return x > 0 ? 10 * x - Math.log(x) : Infinity;
    }
    expect(minimise(positiveOnly, Float64Array.of(2), Float64Array.of(1))[0]).toBeCloseTo(0.1, 3);
  });
});
