import { seededRandom } from "@brierly/models/maths/random";
import { describe, expect, it } from "vitest";

import { competitionReliability, eventReliability, trackRecordOf } from "./reliability";

const RUNS = 100;

function repeated(count: number, home: number, outcome: string, backTested = false) {
  const forecast = { probabilities: { home, draw: 0, away: 1 - home }, outcome, backTested };
  return Array.from({ length: count }, () => forecast);
}

/** Favourites of 70%, at home and away, of which `hits` in every ten come true. */
function favourites(count: number, hits: number) {
  const tenth = count / 20;
  return [
    ...repeated(tenth * hits, 0.7, "home"),
    ...repeated(tenth * (10 - hits), 0.7, "away"),
    ...repeated(tenth * hits, 0.3, "away"),
    ...repeated(tenth * (10 - hits), 0.3, "home"),
  ];
}

describe.each([
  { kind: "with draws", draw: 0.26 },
  { kind: "without draws", draw: 0 },
])("760 simulated forecasts $kind", ({ draw }) => {
  const even = (1 - draw) / 2;

  function shareOfHighRuns(say: (homeChance: number) => number) {
    const random = seededRandom(7);
    function forecast() {
      const truth = even + (random() - 0.5) * 1.3 * even;
      const roll = random();
      const decided = roll < truth ? "home" : "away";
      const home = say(truth);
      return {
        probabilities: { home, draw, away: 1 - draw - home },
        outcome: roll > 1 - draw ? "draw" : decided,
      };
    }
    const indices = Array.from({ length: RUNS }, () =>
      competitionReliability(Array.from({ length: 760 }, forecast)),
    );
    return indices.filter((index) => index >= 80).length / RUNS;
  }

  it("rate a well-calibrated model 80 or more in 95% of runs", () => {
    expect(shareOfHighRuns((truth) => truth)).toBeGreaterThanOrEqual(0.95);
  });

  it("rate a model that is 10 points overconfident so in under 10%", () => {
    expect(shareOfHighRuns((truth) => truth + 0.1 * Math.sign(truth - even))).toBeLessThan(0.1);
  });

  it("never rate the base rates so", () => {
    expect(shareOfHighRuns(() => even)).toBe(0);
  });
});

it("loses four for each point of gap, down to 0", () => {
  expect(competitionReliability(favourites(400, 6))).toBe(60);
  expect(competitionReliability(favourites(400, 2))).toBe(0);
  expect(competitionReliability([])).toBe(0);
});

it("never takes less than the gap that chance would give", () => {
  // √(.7 × .3 / 400) is .0229.
  expect(competitionReliability(favourites(400, 7))).toBe(91);
});

it("reads only the latest 760 forecasts", () => {
  expect(competitionReliability([...favourites(760, 6), ...favourites(400, 0)])).toBe(60);
});

it("stays under 80 on fewer than 100 forecasts, and for a side with fewer than 5 matches", () => {
  const sure = (count: number) => [
    ...repeated(50, 0.99, "home"),
    ...repeated(count - 50, 0.01, "away"),
  ];
  expect(competitionReliability(sure(99))).toBe(79);
  expect(competitionReliability(sure(100))).toBe(96);
  expect([eventReliability(96, 4), eventReliability(96, 5), eventReliability(40, 0)]).toEqual([
    79, 96, 40,
  ]);
});

it("says how often favourites of about the same chance came true", () => {
  const record = [
    ...repeated(29, 0.58, "home"),
    ...repeated(21, 0.37, "home", true),
    ...repeated(19, 0.8, "home"),
  ];
  expect(trackRecordOf(record, { home: 0.39, draw: 0, away: 0.61 })).toEqual({
    said: 0.6,
    happened: 0.58,
    forecasts: 50,
    backTested: 21,
  });
  expect(trackRecordOf(record, { home: 0.8, draw: 0, away: 0.2 })).toBeNull();
});
