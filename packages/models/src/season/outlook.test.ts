import { sum } from "@brierly/shared/numbers";
import { isIndividual, sportIds, sports } from "@brierly/shared/sports";
import { describe, expect, it } from "vitest";

import { fixture, simulateLeague } from "../../test/football-league";
import { stateAfter } from "../../test/replaying";
import { forecastFixture, startReplay } from "../replay";
import { simulateSeason } from "./outlook";

const tablePoints = { win: 3, draw: 1, loss: 0 };
const state = stateAfter("football", simulateLeague());
const fixtures = simulateLeague({ rounds: 1 }).map(({ home, away }, index) =>
  fixture(360 + index, home.id, away.id),
);
const wholeSeason = { table: [], fixtures, tablePoints };
const outlook = simulateSeason(state, wholeSeason);

const standing = (teamId, points, rest = {}) => ({
  teamId,
  points,
  played: 10,
  scoreDifference: 0,
  ...rest,
});
const find = (teams, teamId) => teams.find((team) => team.teamId === teamId);

/** Two unknown teams meet this many times on neutral ground. */
function series(sportId, length: number, rest = {}) {
  const games = Array.from({ length }, (_, day) =>
    fixture(day, "ash", "elm", { sportId, neutral: true }),
  );
  const season = { table: [], fixtures: games, tablePoints: sports[sportId].tablePoints, ...rest };
  return simulateSeason(startReplay(sportId), season);
}

describe("simulateSeason", () => {
  it("gives each team one place, and each place one team", () => {
    for (const [place, team] of outlook.entries()) {
      expect(sum(team.places)).toBeCloseTo(1, 9);
      expect(sum(outlook.map(({ places }) => places[place]))).toBeCloseTo(1, 9);
    }
  });

  it("repeats exactly, in whatever order the fixtures come", () => {
    expect(simulateSeason(state, { ...wholeSeason, fixtures: fixtures.toReversed() })).toEqual(
      outlook,
    );
  });

  it("expects the points that the match forecasts add up to", () => {
    const expected = new Map(outlook.map(({ teamId }) => [teamId, 0]));
    for (const match of fixtures) {
      const { probabilities } = forecastFixture(state, match).ml;
      for (const side of ["home", "away"]) {
        const { id } = match[side];
        expected.set(id, expected.get(id) + 3 * probabilities[side] + probabilities.draw);
      }
    }
    for (const team of outlook) {
      expect(team.expectedPoints).toBeCloseTo(expected.get(team.teamId), 0);
    }
  });

  it("allows for doubt about the ratings", () => {
    // Were the two known to be equal, a lead of 60 points would be lost in 1% of runs.
    const teams = series("football", 100, { table: [standing("ash", 60)] });
    expect(find(teams, "elm").places[0]).toBeGreaterThan(0.1);
  });

  it("counts a deduction", () => {
    const docked = simulateSeason(state, { ...wholeSeason, table: [standing("crown-0", -60)] });
    expect(find(docked, "crown-0").places.at(-1)).toBe(1);
  });

  it("splits teams that are level on points by score difference", () => {
    const table = [
      standing("ash", 20, { scoreDifference: 4 }),
      standing("elm", 20, { scoreDifference: 5 }),
    ];
    const final = simulateSeason(state, { table, fixtures: [], tablePoints });
    expect(find(final, "elm")).toEqual({ teamId: "elm", expectedPoints: 20, places: [1, 0] });
  });

  it("ranks by share of wins where there are no table points", () => {
    const table = [standing("ash", 6), standing("elm", 5, { played: 6 })];
    expect(find(series("basketball", 0, { table }), "elm").places).toEqual([1, 0]);
  });

  it("pays ice hockey's point for losing in overtime", () => {
    const handedOut = sum(series("ice-hockey", 10).map(({ expectedPoints }) => expectedPoints));
    expect(handedOut).toBeGreaterThan(21);
    expect(handedOut).toBeLessThan(24);
  });

  it.each(sportIds.filter((id) => !isIndividual(id)))(
    "gives equal %s teams an even chance",
    (sportId) => {
      expect(series(sportId, 6)[0].places[0]).toBeCloseTo(0.5, 1);
    },
  );
});
