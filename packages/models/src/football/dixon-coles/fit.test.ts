import { sum } from "@brierly/shared/numbers";
import { describe, expect, it } from "vitest";

import { HOME_EDGE, qualityOf, simulateLeague, TEAM_COUNT } from "../../../test/football-league";
import { expectTrueGradient } from "../../../test/gradients";
import { scoreGrid } from "../score-grid";
import { fitGoals } from "./fit";
import { likelihoodOf } from "./likelihood";

const plain = { decay: 0, shrinkage: 0, fitsRho: true };

function resultsOf(rounds: number) {
  return simulateLeague({ rounds }).map(({ home, away }, day) => ({
    home: Number(home.id.at(-1)),
    away: Number(away.id.at(-1)),
    homeGoals: Math.min(home.score, 10),
    awayGoals: Math.min(away.score, 10),
    neutral: false,
    day,
  }));
}

/** Worked out from the score grid, apart from the fitter's own loss. */
function logLikelihood(results, { mean, homeAdvantage, rho, teams }): number {
  const each = results.map(({ home, away, homeGoals, awayGoals }) => {
    const rates = {
      home: Math.exp(mean + homeAdvantage + teams[home].attack + teams[away].defence),
      away: Math.exp(mean + teams[away].attack + teams[home].defence),
    };
    return Math.log(scoreGrid(rates, rho)[homeGoals][awayGoals]);
  });
  return sum(each);
}

function neighboursOf(fit, nudge: number) {
  const shared = ["mean", "homeAdvantage", "rho"].map((key) => ({
    ...fit,
    [key]: fit[key] + nudge,
  }));
  const byTeam = fit.teams.flatMap((team, index) =>
    ["attack", "defence"].map((key) => ({
      ...fit,
      teams: fit.teams.with(index, { ...team, [key]: team[key] + nudge }),
    })),
  );
  return [...shared, ...byTeam];
}

describe("the Dixon-Coles fitter", () => {
  it("has a gradient that matches its loss", () => {
    const results = resultsOf(1).map((result) => ({ ...result, neutral: result.day % 7 === 0 }));
    const settings = { decay: 0.01, shrinkage: 3, fitsRho: true };
    const { loss, priors } = likelihoodOf(results, TEAM_COUNT, settings);
    expectTrueGradient(
      loss,
      priors.map((prior, index) => prior + Math.sin(index) / 10),
    );
  });

  it("stops where no nearby parameters are likelier", () => {
    const results = resultsOf(2);
    const fit = fitGoals(results, TEAM_COUNT, plain);
    const nearby = [...neighboursOf(fit, 0.005), ...neighboursOf(fit, -0.005)];
    const bestNearby = Math.max(...nearby.map((other) => logLikelihood(results, other)));
    expect(logLikelihood(results, fit)).toBeGreaterThan(bestNearby);
  });

  it("recovers the league that the results were drawn from", () => {
    const { homeAdvantage, rho, teams } = fitGoals(resultsOf(200), TEAM_COUNT, plain);
    const gap = qualityOf(0) - qualityOf(9);
    expect(homeAdvantage).toBeCloseTo(HOME_EDGE, 1);
    expect(rho).toBeCloseTo(0, 1);
    expect(teams[0].attack - teams[9].attack).toBeCloseTo(gap, 1);
    expect(teams[9].defence - teams[0].defence).toBeCloseTo(gap, 1);
  });
});
