import fc from "fast-check";
import { expect, it } from "vitest";

import { isShiftDue, mostMovedOutcome, SHIFT_INTERVAL_MS } from "./shifts";

const now = new Date("2027-03-10T12:00:00Z");
const twoWay = (home: number) => ({ home, draw: 0, away: 1 - home });

it("takes exactly 10 points for a shift, whatever floating point makes of them", () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 8999 }), (basisPoints) => {
      const baseline = { probabilities: twoWay(basisPoints / 10_000), announcedAt: null };
      expect(isShiftDue(baseline, twoWay((basisPoints + 1000) / 10_000), now)).toBe(true);
      expect(isShiftDue(baseline, twoWay((basisPoints + 999) / 10_000), now)).toBe(false);
    }),
  );
});

it("counts a fall in the draw that lifts neither side by 10 points", () => {
  const probabilities = { home: 0.4, draw: 0.3, away: 0.3 };
  const present = { home: 0.45, draw: 0.2, away: 0.35 };
  expect(isShiftDue({ probabilities, announcedAt: null }, present, now)).toBe(true);
  expect(mostMovedOutcome(probabilities, present)).toBe("draw");
});

it("tells of the side that rose", () => {
  expect(mostMovedOutcome(twoWay(0.6), twoWay(0.4))).toBe("away");
});

it("waits 30 minutes after the last one", () => {
  const isDueAfter = (waitMs: number) =>
    isShiftDue(
      { probabilities: twoWay(0.3), announcedAt: now },
      twoWay(0.9),
      new Date(now.getTime() + waitMs),
    );
  expect([isDueAfter(SHIFT_INTERVAL_MS - 1), isDueAfter(30 * 60_000)]).toEqual([false, true]);
});
