import { otherSide } from "@brierly/shared/outcomes";
import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { anyFixture, anyHistory, LAST_DAY } from "../../test/any-history";
import { homePointsFrom, without } from "../../test/factors";
import { dayAt, fixture, played } from "../../test/football-league";
import { stateAfter } from "../../test/replaying";
import { forecastFixture } from "../replay";
import { marginOf } from "./margin";
import { surfaceRatingsOf } from "./surface-ratings";

const meeting = (day, home, away, rest = {}) =>
  fixture(day, home, away, { sportId: "tennis", ...rest });
const swap = (match) => ({
  ...match,
  home: match.away,
  away: match.home,
  winner: match.winner && otherSide(match.winner),
});
const homeChance = (history, next) =>
  forecastFixture(stateAfter("tennis", history), next).ml.probabilities.home;

/** Ines wins every match on clay, and Maud every match on grass. */
const rivalry = Array.from({ length: 20 }, (_, week) => [
  played(meeting(7 * week, "ines", "maud", { surface: "clay" }), 2, 0),
  played(meeting(7 * week + 3, "ines", "maud", { surface: "grass" }), 0, 2),
]).flat();

describe("the tennis model", () => {
  it("mirrors the forecast, whichever player is listed first in any match", () => {
    const swaps = fc.array(fc.boolean(), { minLength: 14 });
    const property = fc.property(
      anyHistory("tennis"),
      anyFixture("tennis", [LAST_DAY + 1]),
      swaps,
      (history, next, isSwapped) => {
        const relisted = history.map((match, index) => (isSwapped[index] ? swap(match) : match));
        const forecasts = forecastFixture(stateAfter("tennis", history), next);
        const mirrored = forecastFixture(stateAfter("tennis", relisted), swap(next));
        for (const model of ["ml", "elo"]) {
          expect(mirrored[model].probabilities.away).toBeCloseTo(
            forecasts[model].probabilities.home,
            7,
          );
        }
      },
    );
    fc.assert(property, { numRuns: 40 });
  });

  it("rests on the rankings when it knows neither player", () => {
    const [top, outsider] = [
      { id: "ines", rank: 5 },
      { id: "maud", rank: 90 },
    ];
    const inThreeSets = homeChance([], meeting(0, top, outsider));
    expect(inThreeSets).toBeGreaterThan(0.75);
    expect(inThreeSets).toBeLessThan(0.92);
    expect(homeChance([], meeting(0, top, outsider, { bestOf: 5 }))).toBeGreaterThan(inThreeSets);
    expect(homeChance([], meeting(0, "ines", "maud"))).toBe(0.5);
  });

  it("uses the last known ranking when a fixture gives none", () => {
    const ranked = { id: "ines", rank: 5 };
    const history = [played(meeting(0, ranked, "maud"), 2, 1)];
    expect(homeChance(history, meeting(9, "ines", "maud"))).toBe(
      homeChance(history, meeting(9, ranked, "maud")),
    );
  });

  it("credits each player's better surface", () => {
    const state = stateAfter("tennis", rivalry);
    const pointsOn = (surface) =>
      homePointsFrom("surface", state, meeting(150, "ines", "maud", { surface }));
    expect(pointsOn("clay")).toBeGreaterThan(10);
    expect(pointsOn("grass")).toBeLessThan(-10);
    expect(pointsOn(undefined)).toBe(0);
  });

  it("marks down the player who gave up a match, and not the one who went through", () => {
    const givenUp = played(meeting(0, "ines", "maud", { ending: "retired", winner: "away" }), 1, 0);
    const state = stateAfter("tennis", [givenUp]);
    expect(homePointsFrom("retirements", state, meeting(7, "ines", "cleo"))).toBeLessThan(-2);
    expect(homePointsFrom("retirements", state, meeting(7, "maud", "cleo"))).toBe(0);
  });

  it("favours a big server on grass alone", () => {
    const stats = { servePoints: 80, firstServePointsWon: 50, secondServePointsWon: 14 };
    const serveDuels = Array.from({ length: 8 }, (_, day) =>
      played(meeting(day, { id: "ines", stats }, { id: "maud", stats }), 2, 1),
    );
    const state = stateAfter("tennis", serveDuels);
    const pointsOn = (surface) =>
      homePointsFrom("surface", state, meeting(20, "ines", "cleo", { surface }));
    expect(pointsOn("grass")).toBeGreaterThan(3);
    expect(pointsOn("clay")).toBe(0);
  });

  it("marks down a player who is injured, or has just played a long match", () => {
    const marathon = meeting(
      0,
      { id: "ines", periodScores: [7, 6, 7] },
      { id: "runa", periodScores: [6, 7, 6] },
    );
    const state = stateAfter("tennis", [played(marathon, 2, 1)]);
    expect(
      homePointsFrom("injuries", state, meeting(9, without("ines", "ines", "doubtful"), "maud")),
    ).toBeLessThan(-5);
    expect(homePointsFrom("rest", state, meeting(1, "ines", "maud"))).toBeLessThan(-1);
    expect(homePointsFrom("rest", state, meeting(9, "ines", "maud"))).toBe(0);
  });

  it("measures a win by points, else by games, else by sets", () => {
    const serving = (won) => ({
      servePoints: 50,
      firstServePointsWon: won,
      secondServePointsWon: 0,
    });
    const marginWith = (home, away) =>
      marginOf(played(meeting(0, { id: "ines", ...home }, { id: "maud", ...away }), 2, 0));
    const [won, lost] = [{ periodScores: [6, 6] }, { periodScores: [4, 4] }];

    expect(marginWith({ ...won, stats: serving(35) }, { ...lost, stats: serving(30) })).toBeCloseTo(
      0.125,
      9,
    );
    expect(marginWith(won, lost)).toBeCloseTo(0.11, 9);
    expect(marginWith({}, {})).toBeCloseTo(0.165, 9);
  });
});

describe("surface ratings", () => {
  const state = stateAfter("tennis", rivalry);
  const ratingsOf = (id) => surfaceRatingsOf(state, { id, score: null }, dayAt(150));

  it("centre on 1500, and cover only the surfaces played", () => {
    const { overall, bySurface } = ratingsOf("ines");
    expect((overall + ratingsOf("maud").overall) / 2).toBeCloseTo(1500);
    expect(Object.keys(bySurface)).toEqual(["clay", "grass"]);
    expect(bySurface.clay).toBeGreaterThan(overall + 50);
    expect(bySurface.grass).toBeLessThan(overall - 50);
  });

  it("are absent for a player with no matches", () => {
    expect(ratingsOf("runa")).toBeNull();
  });
});
