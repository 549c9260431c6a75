import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { isValid } from "../../test/replaying";
import { footballInPlay } from "./in-play";

const anchor = {
  kind: "football",
  rates: { home: 1.5, away: 1.2 },
  probabilities: { home: 0.44, draw: 0.28, away: 0.28 },
};

function at(minute: number, home: number, away: number, redCards = 0) {
  const clock = { period: minute > 45 ? 2 : 1, minute };
  return footballInPlay(anchor, { clock, home: { score: home, redCards }, away: { score: away } });
}

describe("football in play", () => {
  it("is never 0 or 1, whatever the score, clock and cards", () => {
    const property = fc.property(fc.nat(130), fc.nat(30), fc.nat(30), fc.nat(50), (...state) =>
      isValid("football", at(...state)),
    );
    expect(fc.check(property).counterexample).toBeNull();
  });

  it("makes a lead safer as time passes, through added time too", () => {
    const chances = [0, 30, 60, 89, 90, 93, 96].map((minute) => at(minute, 1, 0).home);
    expect(chances[0]).toBeGreaterThan(anchor.probabilities.home);
    expect(chances.slice(1).every((chance, index) => chance > chances[index])).toBe(true);
    expect(chances.at(-1)).toBeLessThan(0.995);
  });

  it("turns against a side that has a player sent off", () => {
    expect(at(20, 0, 0, 1).home).toBeLessThan(at(20, 0, 0).home - 0.2);
  });

  it("ignores goals in extra time", () => {
    const clock = { period: 3, minute: 100 };
    const level = footballInPlay(anchor, { clock, home: { score: 2 }, away: { score: 1 } });
    const secondLeg = footballInPlay(anchor, {
      clock,
      home: { score: 1, periodScores: [1, 0, 0] },
      away: { score: 1, periodScores: [0, 0, 1] },
    });
    expect(level.draw).toBeCloseTo(0.998, 9);
    expect(secondLeg.home).toBeCloseTo(0.998, 9);
  });
});
