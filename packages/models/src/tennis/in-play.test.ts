import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { isValid } from "../../test/replaying";
import { holdChance, tennisInPlay } from "./in-play";

function chancesAt({ home = 0.5, bestOf = 3, sets = [0, 0], games = [0, 0], turn }) {
  const side = (index: number) => ({
    score: sets[index],
    periodScores: [...Array(sets[0] + sets[1]).fill(6), games[index]],
  });
  const probabilities = { home, draw: 0, away: 1 - home };
  const anchor = { kind: "tennis", probabilities, bestOf, serveRate: 0.64 };
  return tennisInPlay(anchor, { clock: { turn }, home: side(0), away: side(1) });
}

const anyStart = {
  home: fc.integer({ min: 1, max: 999 }).map((thousandths) => thousandths / 1000),
  bestOf: fc.constantFrom(3, 5),
  turn: fc.constantFrom("home", "away", undefined),
};
const anyMoment = fc.record({
  ...anyStart,
  sets: fc.tuple(fc.nat(1), fc.nat(1)),
  games: fc.tuple(fc.nat(6), fc.nat(6)),
});

describe("tennis in play", () => {
  it("holds serve as often as the points imply", () => {
    expect(holdChance(0.5)).toBeCloseTo(0.5, 9);
    expect(holdChance(0.6)).toBeCloseTo(0.7357, 4);
  });

  it("starts at the pre-match figure, whoever serves", () => {
    const property = fc.property(fc.record(anyStart), (start) => {
      expect(chancesAt(start).home).toBeCloseTo(start.home, 8);
    });
    fc.assert(property, { numRuns: 30, examples: [[{ home: 0.999, bestOf: 1 }]] });
  });

  it("is never 0 or 1, and never worse for one more game", () => {
    const property = fc.property(anyMoment, (moment) => {
      const after = chancesAt({ ...moment, games: [moment.games[0] + 1, moment.games[1]] });
      expect(isValid("tennis", after)).toBe(true);
      expect(after.home).toBeGreaterThan(chancesAt(moment).home - 1e-9);
    });
    fc.assert(property, { numRuns: 60 });
  });

  it("mirrors when the players change places", () => {
    const property = fc.property(anyMoment, (moment) => {
      const mirrored = chancesAt({
        ...moment,
        home: 1 - moment.home,
        sets: moment.sets.toReversed(),
        games: moment.games.toReversed(),
        turn: { home: "away", away: "home" }[moment.turn],
      });
      expect(mirrored.away).toBeCloseTo(chancesAt(moment).home, 8);
    });
    fc.assert(property, { numRuns: 30 });
  });

  it("tells a break from a hold", () => {
    expect(chancesAt({ games: [3, 2], turn: "home" }).home).toBeGreaterThan(0.62);
    expect(chancesAt({ games: [3, 2], turn: "away" }).home).toBeLessThan(0.58);
  });

  it("makes a set worth less in a best of five", () => {
    expect(chancesAt({ sets: [1, 0] }).home).toBeCloseTo(0.78, 2);
    expect(chancesAt({ sets: [1, 0], bestOf: 5 }).home).toBeLessThan(0.75);
  });

  it("gives equal players half of a deciding tie-break, or of a long last set", () => {
    expect(chancesAt({ sets: [1, 1], games: [6, 6], turn: "home" }).home).toBeCloseTo(0.5, 8);
    expect(chancesAt({ sets: [1, 1], games: [30, 30] }).home).toBeCloseTo(0.5, 8);
  });
});
