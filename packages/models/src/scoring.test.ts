import { describe, expect, it } from "vitest";

import { atBaseRates, calibrationBins, scoreForecasts } from "./scoring";

const probabilities = { home: 0.5, draw: 0.3, away: 0.2 };
const near = (value: number) => expect.closeTo(value, 10);

describe("scoreForecasts", () => {
  it.each([
    ["home", 0.145, 0.38, 1],
    ["draw", 0.145, 0.78, 0],
    ["away", 0.445, 0.98, 0],
  ])("scores 50/30/20 when the outcome is %s", (outcome, rps, brier, hitRate) => {
    expect(scoreForecasts([{ probabilities, outcome }])).toEqual({
      forecasts: 1,
      rps: near(rps),
      logLoss: near(-Math.log(probabilities[outcome])),
      brier: near(brier),
      hitRate,
    });
  });

  it("has no scores for no forecasts", () => {
    expect(scoreForecasts([])).toBeNull();
  });
});

describe("atBaseRates", () => {
  it("forecasts every match by the share of each outcome", () => {
    const results = ["home", "home", "home", "away"].map((outcome) => ({ outcome }));
    expect(atBaseRates(results)[3]).toEqual({
      probabilities: { home: 0.75, draw: 0, away: 0.25 },
      outcome: "away",
    });
  });
});

describe("calibrationBins", () => {
  it("bins every outcome, but not the draw of a sport without draws", () => {
    const forecasts = [
      { probabilities: { home: 0.9, draw: 0, away: 0.1 }, outcome: "home" },
      { probabilities: { home: 0.86, draw: 0, away: 0.14 }, outcome: "away" },
    ];
    expect(calibrationBins(forecasts, 5)).toEqual([
      { said: near(0.12), happened: 0.5, count: 2 },
      { said: near(0.88), happened: 0.5, count: 2 },
    ]);
  });
});
