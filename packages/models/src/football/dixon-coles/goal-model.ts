import type { Side } from "@brierly/shared/outcomes";

import type { Forecast, Model } from "../../model";
import { openProbabilities } from "../../probabilities";
import {
  boundedRho,
  goalRate,
  outcomeChances,
  scoreGrid,
  type GoalRates,
  type ScoreGrid,
} from "../score-grid";
import { fitGoals, type GoalFit, type TeamFit } from "./fit";
import { recordResult, type Group, type GroupsByTeam } from "./groups";
import type { FitSettings } from "./likelihood";

export interface GoalForecast extends Forecast {
  projectedGoals: GoalRates;
  /** Goals scored, as a multiple of an average team's. */
  attack: Record<Side, number>;
  /** Goals conceded, as a multiple of an average team's, so lower is better. */
  defence: Record<Side, number>;
  rho: number;
  grid: ScoreGrid;
}

export type GoalModel = Model<GroupsByTeam, GoalForecast>;

const AVERAGE_TEAM: TeamFit = { attack: 0, defence: 0 };
const NO_HISTORY: Group = { teamNumbers: new Map(), results: [] };

/**
 * Learning only records results. The fit is made when a forecast needs it, and always from the
 * priors, so that it is the same whichever forecasts came before.
 */
function createGoalModel(settings: FitSettings): GoalModel {
  const fits = new WeakMap<Group, GoalFit>();

  function fitOf(group: Group): GoalFit {
    const fit = fits.get(group) ?? fitGoals(group.results, group.teamNumbers.size, settings);
    fits.set(group, fit);
    return fit;
  }

  function teamFit(groups: GroupsByTeam, teamId: string): TeamFit {
    const group = groups.get(teamId) ?? NO_HISTORY;
    const number = group.teamNumbers.get(teamId);
    return number === undefined ? AVERAGE_TEAM : fitOf(group).teams[number]!;
  }

  return {
    start: () => new Map(),

    learn(groups, step) {
      for (const match of step.matches) fits.delete(recordResult(groups, match, step.day));
    },

    forecast(groups, fixture) {
      const fit = fitOf(groups.get(fixture.home.id) ?? groups.get(fixture.away.id) ?? NO_HISTORY);
      const home = teamFit(groups, fixture.home.id);
      const away = teamFit(groups, fixture.away.id);
      const homeAdvantage = fixture.neutral ? 0 : fit.homeAdvantage;
      const projectedGoals = {
        home: goalRate(fit.mean + homeAdvantage + home.attack + away.defence),
        away: goalRate(fit.mean + away.attack + home.defence),
      };
      const rho = boundedRho(fit.rho, projectedGoals);
      const grid = scoreGrid(projectedGoals, rho);

      return {
        probabilities: openProbabilities(outcomeChances(grid), true),
        projectedGoals,
        attack: { home: Math.exp(home.attack), away: Math.exp(away.attack) },
        defence: { home: Math.exp(home.defence), away: Math.exp(away.defence) },
        rho,
        grid,
      };
    },
  };
}

export const dixonColesSettings: FitSettings = { decay: 0.0018, shrinkage: 3, fitsRho: true };

export const dixonColes = createGoalModel(dixonColesSettings);
export const poisson = createGoalModel({ ...dixonColesSettings, fitsRho: false });
