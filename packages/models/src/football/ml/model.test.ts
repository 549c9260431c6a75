import { settledOutcome } from "@brierly/shared/rules/results";
import { describe, expect, it } from "vitest";

import { fixture, played, simulateLeague } from "../../../test/football-league";
import { stateAfter } from "../../../test/replaying";
import { explainFixture, forecastFixture, replay, startReplay } from "../../replay";
import { atBaseRates, scoreForecasts } from "../../scoring";

const crown = simulateLeague();
const vale = simulateLeague({ name: "vale", seed: 2 });
const cup = { competitionId: "shield", competitionKind: "cup" };

const homeChance = (matches, next) =>
  forecastFixture(stateAfter("football", matches), next).ml.probabilities.home;

/** Each factor's points, counted in the home side's favour. */
function pointsOf(matches, next) {
  const { label, factors } = explainFixture(stateAfter("football", matches), next);
  const sign = label === "home" ? 1 : -1;
  return Object.fromEntries(factors.map(({ key, points }) => [key, sign * points]));
}

const tenDraws = (home, away, details = {}) =>
  Array.from({ length: 10 }, (_, week) => played(fixture(7 * week, home, away, details), 1, 1));

describe("football's ml model", () => {
  it("beats the base rates on a simulated league", () => {
    const steps = [...replay(startReplay("football", ["ml"]), simulateLeague({ rounds: 8 }))];
    const settled = steps
      .flatMap((step) => step.matches)
      .map(({ match, forecasts }) => ({ ...forecasts.ml, outcome: settledOutcome(match) }));
    expect(scoreForecasts(settled).rps).toBeLessThan(
      scoreForecasts(atBaseRates(settled)).rps - 0.01,
    );
  });

  it.each([
    ["xG", { xg: 2.5 }, { xg: 0.5 }],
    ["shots", { shots: 20, shotsOnTarget: 8 }, { shots: 5, shotsOnTarget: 1 }],
  ])("sees through level scores to the better side's %s", (_name, better, worse) => {
    const history = tenDraws({ id: "ash", stats: better }, { id: "elm", stats: worse });
    expect(pointsOf(history, fixture(70, "ash", "elm")).chanceQuality).toBeGreaterThan(5);
  });

  it("puts nothing down to chances where only goals are known", () => {
    const points = pointsOf(crown, fixture(362, "crown-0", "crown-9"));
    expect(points.strength).toBeGreaterThan(10);
    expect(points.chanceQuality).toBeUndefined();
  });

  it("favours neither of the listed sides at a neutral venue", () => {
    const state = stateAfter("football", crown);
    const tie = fixture(362, "crown-1", "crown-7", { neutral: true });
    const { home } = forecastFixture(state, tie).ml.probabilities;
    const swapped = forecastFixture(state, { ...tie, home: tie.away, away: tie.home });
    expect(swapped.ml.probabilities.away).toBeCloseTo(home, 12);
    expect(pointsOf(crown, tie).neutralVenue).toBeLessThan(-3);
  });

  it("misses a scorer more than a doubtful one, and either more than a reserve", () => {
    const incidents = [{ kind: "goal", side: "home", player: "marlow" }];
    const history = tenDraws("ash", "elm", { incidents });
    const without = (...absences) =>
      homeChance(history, fixture(70, { id: "ash", absences }, "elm"));

    const scorerDoubtful = without({ playerId: "marlow", status: "doubtful" });
    const reserveOut = without({ playerId: "quill", status: "out" });
    expect(without({ playerId: "marlow", status: "out" })).toBeLessThan(scorerDoubtful);
    expect(scorerDoubtful).toBeLessThan(reserveOut);
    expect(reserveOut).toBeLessThan(without());
  });

  it("takes a newcomer to a running league for a promoted, weaker team", () => {
    expect(pointsOf(crown, fixture(362, "crown-4", "newcomer")).strength).toBeGreaterThan(3);
    expect(pointsOf([], fixture(0, "ash", "newcomer"))).toEqual({});
  });

  it("marks down the best team of another division when it joins", () => {
    const asGuest = homeChance([...crown, ...vale], fixture(362, "vale-0", "crown-4", cup));
    const asMember = homeChance([...crown, ...vale], fixture(362, "vale-0", "crown-4"));
    expect(asMember).toBeLessThan(asGuest - 0.08);
  });

  it("keeps every rating when a league goes on under a new name", () => {
    const next = fixture(362, "crown-0", "crown-9");
    expect(homeChance(crown, { ...next, competitionId: "renamed" })).toBeCloseTo(
      homeChance(crown, next),
      1,
    );
  });

  it("learns from cup ties which league is stronger", () => {
    const ties = Array.from({ length: 8 }, (_, team) =>
      played(fixture(360 + team, `vale-${team}`, `crown-${team}`, cup), 0, 3),
    );
    const points = pointsOf([...crown, ...vale, ...ties], fixture(370, "crown-9", "vale-9", cup));
    expect(points.leagueStrength).toBeGreaterThan(10);
  });
});
