import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { judgeSelection } from "./judging";
import { chooseOffers } from "./offers";
import { likeliestSelection, type Candidate } from "./search";

function pick(home: string | number, away: string | number, p: number, number = 0) {
  const ids = { eventId: `${home}-${away}-${number}`, homeId: `${home}`, awayId: `${away}` };
  return { ...ids, p, sportId: "football" as const, label: "home" as const };
}

const productOf = (legs: Candidate[]) => legs.reduce((product, { p }) => product * p, 1);
const nobodyTwice = (legs: Candidate[]) =>
  new Set(legs.flatMap(({ homeId, awayId }) => [homeId, awayId])).size === 2 * legs.length;

function* everySelection(
  open: Candidate[],
  size: number,
  chosen: Candidate[] = [],
): Generator<Candidate[]> {
  if (!nobodyTwice(chosen)) return;
  if (chosen.length === size) return yield chosen;
  for (const [index, next] of open.entries()) {
    yield* everySelection(open.slice(index + 1), size, [...chosen, next]);
  }
}

/** Few hosts make crowded schedules, and few different chances make ties. */
const anyPicks = fc
  .record({
    hosts: fc.nat(9),
    visitors: fc.integer({ min: 1, max: 12 }),
    steps: fc.constantFrom(3, 600),
  })
  .chain(({ hosts, visitors, steps }) =>
    fc
      .array(fc.tuple(fc.nat(hosts), fc.integer({ min: 1, max: visitors }), fc.nat(steps)), {
        maxLength: 28,
        size: "max",
      })
      .map((events) =>
        events.map(([home, apart, step], number) =>
          pick(home, home + apart, 0.35 + (0.6 * step) / steps, number),
        ),
      ),
  );
const anySize = fc.integer({ min: 2, max: 5 });

describe("the likeliest selection", () => {
  it("is as likely as the best that brute force finds", () => {
    const property = fc.property(anyPicks, anySize, (picks, size) => {
      const products = Array.from(everySelection(picks, size), productOf);
      const found = likeliestSelection(picks, size);
      if (products.length === 0) return found === null;

      expect(found).toHaveLength(size);
      expect(productOf(found!)).toBeCloseTo(Math.max(...products), 10);
      return nobodyTwice(found!);
    });
    fc.assert(property, { numRuns: 300 });
  });

  it("does not depend on the order of the picks", () => {
    const property = fc.property(anyPicks, anySize, (picks, size) => {
      expect(likeliestSelection([...picks].reverse(), size)).toEqual(
        likeliestSelection(picks, size),
      );
    });
    fc.assert(property);
  });

  it("passes over the likeliest pick when it shuts out two others", () => {
    const picks = [
      pick("A", "B", 0.9),
      pick("A", "C", 0.85),
      pick("D", "B", 0.85),
      pick("E", "F", 0.5),
    ];
    expect(likeliestSelection(picks, 2)).toEqual([picks[1], picks[2]]);
  });

  it("copes with thousands of equal picks, and with thousands that share four hosts", () => {
    const numbers = [...Array(5000).keys()];
    const apart = numbers.map((number) => pick(`home ${number}`, number, 0.7));
    const crowded = numbers.map((number) => pick(`home ${number % 4}`, number, 0.7));
    expect(likeliestSelection(apart, 5)).toHaveLength(5);
    expect(likeliestSelection(crowded, 5)).toBeNull();
  });
});

it("offers each size over all sports and in each, and the same legs only once", () => {
  const tennis = [pick("A", "B", 0.9), pick("C", "D", 0.8)].map((leg) => ({
    ...leg,
    sportId: "tennis" as const,
  }));
  const offers = chooseOffers([...tennis, pick("E", "F", 0.6), pick("G", "H", 0.5)]);
  expect(offers.map(({ scopes, legs }) => [scopes, legs.map(({ p }) => p)])).toEqual([
    [
      ["all", "tennis"],
      [0.9, 0.8],
    ],
    [["all"], [0.9, 0.8, 0.6]],
    [["all"], [0.9, 0.8, 0.6, 0.5]],
    [["football"], [0.6, 0.5]],
  ]);
});

it.each([
  ["correct", "correct", "correct"],
  ["correct", "wrong", "wrong"],
  ["wrong", "pending", "pending"],
  ["void", "wrong", "wrong"],
  ["void", "correct", "void"],
] as const)("judges legs that are %s and %s as %s", (first, second, outcome) => {
  expect(judgeSelection([first, second])).toBe(outcome);
});
