import { minimise } from "../../maths/lbfgs";
import {
  attackIndex,
  defenceIndex,
  HOME,
  likelihoodOf,
  MEAN,
  RHO,
  type FitSettings,
  type GoalResult,
} from "./likelihood";

/** What a team adds to the logarithm of the goals that it scores, and of those that it concedes. */
export interface TeamFit {
  attack: number;
  defence: number;
}

export interface GoalFit {
  /** The logarithm of an average away side's goals. */
  mean: number;
  homeAdvantage: number;
  rho: number;
  teams: TeamFit[];
}

/** Maximises the penalised likelihood of `results`, which are oldest first. */
export function fitGoals(
  results: readonly GoalResult[],
  teamCount: number,
  settings: FitSettings,
): GoalFit {
  const { loss, priors, curvatures } = likelihoodOf(results, teamCount, settings);
  const best = minimise(loss, priors, curvatures);
  return {
    mean: best[MEAN]!,
    homeAdvantage: best[HOME]!,
    rho: best[RHO]!,
    teams: Array.from({ length: teamCount }, (_, team) => ({
      attack: best[attackIndex(team)]!,
      defence: best[defenceIndex(team)]!,
    })),
  };
}
