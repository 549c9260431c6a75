import { describe, expect, it } from "vitest";

import { fixture, played, simulateLeague } from "../../../test/football-league";
import { stateAfter } from "../../../test/replaying";
import { forecastFixture } from "../../replay";

const crown = simulateLeague();
const vale = simulateLeague({ name: "vale", seed: 2 });
const bestAgainstWorst = fixture(400, "crown-0", "crown-9");

const forecastsAfter = (matches, next = bestAgainstWorst) =>
  forecastFixture(stateAfter("football", matches), next);

describe("the goal models", () => {
  it("credit the better team with more scored and fewer conceded", () => {
    const { attack, defence, projectedGoals } = forecastsAfter(crown).dixon_coles;
    expect(attack.home).toBeGreaterThan(attack.away);
    expect(defence.home).toBeLessThan(defence.away);
    expect(projectedGoals.home).toBeGreaterThan(2 * projectedGoals.away);
  });

  it("differ in ρ, which Poisson holds at 0", () => {
    const manyDraws = crown.map((match, index) => (index % 4 === 0 ? played(match, 1, 1) : match));
    const { poisson, dixon_coles } = forecastsAfter(manyDraws);
    expect(poisson.rho).toBe(0);
    expect(dixon_coles.rho).toBeLessThan(-0.05);
    expect(dixon_coles.probabilities.draw).toBeGreaterThan(poisson.probabilities.draw);
  });

  it("are untouched by a league that shares no team", () => {
    expect(forecastsAfter([...crown, ...vale]).dixon_coles).toEqual(
      forecastsAfter(crown).dixon_coles,
    );
  });

  it("keep each team's record when a cup tie links two leagues", () => {
    const tie = played(fixture(360, "crown-4", "vale-4", { competitionKind: "cup" }), 1, 1);
    const next = fixture(400, "vale-0", "vale-9");
    const homeChance = (matches) => forecastsAfter(matches, next).poisson.probabilities.home;
    expect(homeChance([...crown, ...vale, tie])).toBeCloseTo(homeChance(vale), 1);
  });

  it("forget results after five years", () => {
    const ancient = played(fixture(-1900, "crown-9", "crown-0"), 14, 0);
    const { home } = forecastsAfter([ancient, ...crown]).dixon_coles.probabilities;
    expect(home).toBeCloseTo(forecastsAfter(crown).dixon_coles.probabilities.home, 8);
  });

  it("read a match that went to extra time as a draw", () => {
    const tie = fixture(0, "crown-0", "crown-9");
    const afterExtraTime = { ...played(tie, 3, 1), ending: "extra-time" };
    expect(forecastsAfter([afterExtraTime])).toEqual(forecastsAfter([played(tie, 1, 1)]));
  });
});
