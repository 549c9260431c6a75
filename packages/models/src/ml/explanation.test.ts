import { sum } from "@brierly/shared/numbers";
import { describe, expect, it } from "vitest";

import { explainByFactor, whyOf } from "./explanation";

const keys = ["strength", "injuries", "rest"];
const twoWay = (home: number) => ({ home, draw: 0, away: 1 - home });

function additive(baseline: number, shifts: number[]) {
  return explainByFactor(keys, (share) =>
    twoWay(baseline + sum(keys.map((key, index) => share(key) * shifts[index]))),
  );
}

describe("explainByFactor", () => {
  it("shares a logistic model's move among its terms in proportion", () => {
    const { baseline, factors, probabilities } = explainByFactor(keys, (share) =>
      twoWay(1 / (1 + Math.exp(-(0.3 + 1.5 * share("strength") - 0.5 * share("injuries"))))),
    );
    const move = probabilities.home - baseline.home;
    expect(factors.map(({ shift }) => shift.home)).toEqual([
      expect.closeTo(1.5 * move, 3),
      expect.closeTo(-0.5 * move, 3),
      0,
    ]);
  });
});

describe("whyOf", () => {
  it("explains the likeliest outcome, largest factor first", () => {
    expect(whyOf(additive(0.55, [0.03, -0.2, 0]))).toEqual({
      label: "away",
      baseline: 45,
      factors: [
        { key: "injuries", points: 20 },
        { key: "strength", points: -3 },
      ],
      total: 62,
    });
  });

  it("gives a point lost in rounding to a real factor, not to a slight one", () => {
    const why = whyOf(additive(0.504, [0.102, 0.003, 0.0001]));
    expect(why).toMatchObject({
      baseline: 50,
      factors: [{ key: "strength", points: 11 }],
      total: 61,
    });
  });

  it("lists nothing when the forecast is the baseline", () => {
    expect(whyOf(additive(0.58, [0, 0, 0]))).toMatchObject({
      baseline: 58,
      factors: [],
      total: 58,
    });
  });
});
