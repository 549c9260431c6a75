import { describe, expect, it } from "vitest";

import { fixture, played } from "../../test/football-league";
import { groupIntoSteps } from "../steps";
import { createElo, expectedScore } from "./elo";

function forecastAfter(settings, matches, next) {
  const elo = createElo({ k: () => 20, homeAdvantage: 0, ...settings });
  const state = elo.start();
  for (const step of groupIntoSteps(matches)) elo.learn(state, step);
  return elo.forecast(state, next);
}

const win = played(fixture(0, "ash", "elm"), 1, 0);

describe("Elo", () => {
  it("expects ten times the score from a side rated 400 higher", () => {
    expect(expectedScore(1900, 1500)).toBeCloseTo(10 / 11, 12);
  });

  it("moves each side by k times the surprise, and forecasts the expected score", () => {
    const forecast = forecastAfter({}, [win], fixture(7, "ash", "elm"));
    expect(forecast.ratings).toEqual({ home: 1510, away: 1490 });
    expect(forecast.probabilities.home).toBeCloseTo(expectedScore(1510, 1490), 12);
  });

  it("gives home advantage except at a neutral venue", () => {
    const at = (neutral) =>
      forecastAfter({ homeAdvantage: 400 }, [], fixture(0, "ash", "elm", { neutral }));
    expect(at(false).expectedScore).toBeCloseTo(10 / 11, 12);
    expect(at(true).expectedScore).toBe(0.5);
  });

  it("pulls ratings back after an off-season", () => {
    const settings = { offSeason: { days: 90, keep: 0.5 } };
    expect(forecastAfter(settings, [win], fixture(91, "ash", "elm")).ratings.home).toBe(1505);
  });

  it("learns nothing from a retirement", () => {
    const retirement = { ...win, ending: "retired" };
    expect(forecastAfter({}, [retirement], fixture(7, "ash", "elm")).ratings.home).toBe(1500);
  });

  it("starts from the sport's draw rate, and then fits it to history", () => {
    const halfDrawn = Array.from({ length: 800 }, (_, day) =>
      played(fixture(day, "ash", "elm"), Number(day % 4 === 0), Number(day % 4 === 2)),
    );
    const drawAfter = (matches) =>
      forecastAfter({ drawRate: 0.25 }, matches, fixture(800, "fir", "yew")).probabilities.draw;
    expect(drawAfter([])).toBeCloseTo(0.25, 9);
    expect(drawAfter(halfDrawn)).toBeGreaterThan(0.42);
  });
});
