import { describe, expect, it } from "vitest";

import { beliefOn, observeMargin, termOf } from "./filter";

const settings = { start: 0, spread: 3, drift: 0.5, offSeason: { keep: 0.5, jump: 2 } };

function afterWinBy(margin: number) {
  const parts = new Map();
  const terms = [termOf(parts, "ash", settings, 7, 1), termOf(parts, "elm", settings, 7, -1)];
  observeMargin(terms, margin, { deviation: Math.sqrt(18), cap: 2 });
  return parts;
}

describe("the margin filter", () => {
  it("moves each part by its share of the variance", () => {
    const parts = afterWinBy(8);
    const variance = expect.closeTo(6.75);
    expect(parts.get("ash")).toEqual({ mean: expect.closeTo(2), variance, day: 7 });
    expect(parts.get("elm")).toEqual({ mean: expect.closeTo(-2), variance, day: 7 });
  });

  it("caps a freak result", () => {
    expect(afterWinBy(900).get("ash").mean).toBeCloseTo(3);
  });

  it("grows less sure by the day, and regresses over an off-season", () => {
    const part = { mean: 4, variance: 8, day: 0 };
    expect(beliefOn(part, settings, 8)).toEqual({ mean: 4, variance: 10 });
    expect(beliefOn(part, settings, 120)).toEqual({ mean: 2, variance: 6 });
  });

  it("leaves a rating as it is for a fixture dated before the last result", () => {
    expect(beliefOn({ mean: 4, variance: 1, day: 50 }, settings, 0)).toEqual({
      mean: 4,
      variance: 1,
    });
  });
});
