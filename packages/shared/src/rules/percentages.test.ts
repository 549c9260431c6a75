import fc from "fast-check";
import { expect, it } from "vitest";

import { wholePercentages } from "./percentages";

it("adjusts the largest value when rounding misses 100", () => {
  expect(wholePercentages({ home: 0.255, draw: 0.255, away: 0.49 })).toEqual({
    home: 26,
    draw: 26,
    away: 48,
  });
});

it("shows nothing uncertain as 0 or 100", () => {
  expect(wholePercentages({ home: 0.998, draw: 0, away: 0.002 })).toEqual({
    home: 99,
    draw: 0,
    away: 1,
  });
});

it("always totals 100", () => {
  const weight = fc.integer({ min: 1, max: 10_000 });
  fc.assert(
    fc.property(weight, weight, weight, (home, draw, away) => {
      const total = home + draw + away;
      const shown = wholePercentages({
        home: home / total,
        draw: draw / total,
        away: away / total,
      });
      expect(shown.home + shown.draw + shown.away).toBe(100);
    }),
  );
});
