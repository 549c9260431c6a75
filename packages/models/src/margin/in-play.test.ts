import { outcomes } from "@brierly/shared/outcomes";
import { sportIds, sports } from "@brierly/shared/sports";
import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { fixture } from "../../test/football-league";
import { isValid } from "../../test/replaying";
import { inPlayProbabilities } from "../in-play/in-play";
import { openProbabilities } from "../probabilities";
import { forecastFixture, startReplay } from "../replay";

/** Two unknown sides at a neutral venue, with the home side's chance multiplied by `tilt`. */
function anchorOf(sportId, tilt = 1) {
  const match = fixture(0, "ash", "elm", { sportId, neutral: true });
  const { anchor, probabilities } = forecastFixture(startReplay(sportId), match).ml;
  const tilted = { ...probabilities, home: probabilities.home * tilt };
  return { ...anchor, probabilities: openProbabilities(tilted, tilted.draw > 0) };
}

const liveAt = (clock, lead: number) => ({
  clock,
  home: { score: Math.max(0, lead) },
  away: { score: Math.max(0, -lead) },
});

const chancesAt = (sportId, clock, lead: number, tilt = 1) =>
  inPlayProbabilities(anchorOf(sportId, tilt), liveAt(clock, lead));

const anyTilt = fc.integer({ min: -14, max: 14 }).map((step) => Math.exp(step / 2));
const anyClock = fc.record(
  {
    period: fc.integer({ min: 1, max: 11 }),
    minute: fc.nat(110),
    inBreak: fc.boolean(),
    turn: fc.constantFrom("home", "away"),
  },
  { requiredKeys: [] },
);

describe.each(sportIds.filter((id) => id !== "football" && id !== "tennis"))(
  "%s in play",
  (sportId) => {
    it("starts at the pre-match figure, however lopsided", () => {
      const property = fc.property(anyTilt, (tilt) => {
        const atStart = chancesAt(sportId, { period: 1, minute: 0, turn: "away" }, 0, tilt);
        const { probabilities } = anchorOf(sportId, tilt);
        for (const outcome of outcomes) {
          expect(atStart[outcome]).toBeCloseTo(probabilities[outcome], 9);
        }
      });
      fc.assert(property, { numRuns: 15 });
    });

    it("is never 0 or 1, and never worse for one more point", () => {
      const property = fc.property(
        anyClock,
        fc.integer({ min: -25, max: 25 }),
        anyTilt,
        (clock, lead, tilt) => {
          const before = chancesAt(sportId, clock, lead, tilt);
          const after = chancesAt(sportId, clock, lead + 1, tilt);
          expect(isValid(sportId, before)).toBe(true);
          expect(after.home).toBeGreaterThan(before.home - 1e-9);
          expect(after.away).toBeLessThan(before.away + 1e-9);
        },
      );
      fc.assert(property, {
        numRuns: 80,
        examples: [
          [{}, 998, 1],
          [{}, -999, 1],
        ],
      });
    });

    it("makes a lead safer with each period", () => {
      const byPeriod = Array.from(
        { length: sports[sportId].periods.count },
        (_, index) => chancesAt(sportId, { period: index + 1, inBreak: true }, 2).home,
      );
      expect(byPeriod).toEqual(byPeriod.toSorted((first, second) => first - second));
      expect(byPeriod[0]).toBeLessThan(0.9);
      expect(byPeriod.at(-1)).toBeGreaterThan(0.99);
    });
  },
);

describe("overtime", () => {
  it("leaves the favourite a smaller edge", () => {
    const { home } = chancesAt("ice-hockey", { period: 3, inBreak: true }, 0, 2);
    expect(home).toBeGreaterThan(0.52);
    expect(home).toBeLessThan(0.6);
  });

  it("ends with the first goal in ice hockey, but runs its course in basketball", () => {
    expect(chancesAt("ice-hockey", { period: 4, minute: 61 }, 1).home).toBeCloseTo(0.999, 6);
    const early = chancesAt("basketball", { period: 6, minute: 53.5 }, 3).home;
    expect(early).toBeLessThan(0.8);
    expect(chancesAt("basketball", { period: 6, minute: 57.9 }, 3).home).toBeGreaterThan(0.85);
  });

  it("has a second half in rugby", () => {
    expect(chancesAt("rugby", { period: 3, inBreak: true }, 3).home).toBeLessThan(0.8);
    expect(chancesAt("rugby", { period: 4, inBreak: true }, 3).home).toBeGreaterThan(0.99);
  });
});

describe("the ways in which sports score", () => {
  it("favours the side that bats last in a level baseball game", () => {
    for (const period of [9, 12]) {
      expect(chancesAt("baseball", { period, turn: "away" }, 0).home).toBeCloseTo(0.5, 6);
      expect(chancesAt("baseball", { period, turn: "home" }, 0).home).toBeCloseTo(0.62, 1);
    }
  });

  it("values a late lead by the scores that would overturn it in American football", () => {
    const [four, five, six, eight] = [4, 5, 6, 8].map(
      (lead) => chancesAt("american-football", { period: 4, minute: 58 }, lead).home,
    );
    expect(eight - six).toBeGreaterThan(0.08);
    expect(five - four).toBeLessThan(0.02);
  });

  it("counts a red card in rugby", () => {
    const live = { clock: { minute: 20 }, home: { score: 0, redCards: 1 }, away: { score: 0 } };
    expect(inPlayProbabilities(anchorOf("rugby"), live).away).toBeGreaterThan(0.6);
  });
});
