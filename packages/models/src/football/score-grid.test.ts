import { sum } from "@brierly/shared/numbers";
import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { boundedRho, lowScoreTerm, scoreGrid } from "./score-grid";

describe("scoreGrid", () => {
  it("is two Poisson chances times Dixon and Coles's τ", () => {
    const grid = scoreGrid({ home: 1.5, away: 1.2 }, -0.1);
    const goalless = Math.exp(-2.7);
    expect(grid[0][0]).toBeCloseTo(goalless * 1.18, 6);
    expect(grid[0][1]).toBeCloseTo(goalless * 1.2 * 0.85, 6);
    expect(grid[1][0]).toBeCloseTo(goalless * 1.5 * 0.88, 6);
    expect(grid[1][1]).toBeCloseTo(goalless * 1.8 * 1.1, 6);
    expect(grid[2][1]).toBeCloseTo(goalless * 1.125 * 1.2, 6);
  });

  it("sums to 1 with no negative τ once ρ is bounded", () => {
    const rate = fc.double({ min: 0.02, max: 10, noNaN: true });
    const anyRho = fc.double({ min: -3, max: 3, noNaN: true });
    fc.assert(
      fc.property(rate, rate, anyRho, fc.nat(1), fc.nat(1), (home, away, wanted, ...score) => {
        const rho = boundedRho(wanted, { home, away });
        expect(1 + rho * lowScoreTerm(...score, home, away)).toBeGreaterThan(-1e-12);
        expect(sum(scoreGrid({ home, away }, rho).flat())).toBeCloseTo(1, 12);
      }),
    );
  });
});
