import type { Objective } from "../../maths/lbfgs";
import { lowScoreTerm } from "../score-grid";

export interface GoalResult {
  /** Teams are numbered from 0. */
  home: number;
  away: number;
  homeGoals: number;
  awayGoals: number;
  neutral: boolean;
  day: number;
}

export interface FitSettings {
  /** A result's weight falls by this share each day. */
  decay: number;
  /** The penalty is this × the sum of each parameter's squared distance from its prior. */
  shrinkage: number;
  /** False holds ρ at 0, which leaves the plain Poisson model. */
  fitsRho: boolean;
}

/** Places in the parameter vector. All but ρ are logarithms. */
export const MEAN = 0;
export const HOME = 1;
export const RHO = 2;
export const attackIndex = (team: number): number => 3 + 2 * team;
export const defenceIndex = (team: number): number => 4 + 2 * team;

const USUAL_LOG_AWAY_GOALS = 0.14;
const USUAL_LOG_HOME_ADVANTAGE = 0.26;
/** How much firmer than a team's the priors of the mean, home advantage and ρ are. */
const SHARED_FIRMNESS = 8;
/** About how much one match says of ρ. */
const RHO_INFORMATION = 0.6;

export interface Likelihood {
  /** The weighted negative log-likelihood, less its factorials, plus the penalty. */
  loss: Objective;
  priors: Float64Array;
  curvatures: Float64Array;
}

/** Adds an amount to every parameter in the home side's log rate, and another for the away side. */
function spread(target: Float64Array, result: GoalResult, home: number, away: number): void {
  target[MEAN]! += home + away;
  if (!result.neutral) target[HOME]! += home;
  target[attackIndex(result.home)]! += home;
  target[defenceIndex(result.away)]! += home;
  target[attackIndex(result.away)]! += away;
  target[defenceIndex(result.home)]! += away;
}

/** `results` are oldest first. */
export function likelihoodOf(
  results: readonly GoalResult[],
  teamCount: number,
  { decay, shrinkage, fitsRho }: FitSettings,
): Likelihood {
  const size = attackIndex(teamCount);
  const priors = new Float64Array(size);
  priors[MEAN] = USUAL_LOG_AWAY_GOALS;
  priors[HOME] = USUAL_LOG_HOME_ADVANTAGE;
  const penalties = new Float64Array(size).fill(shrinkage);
  penalties.fill(SHARED_FIRMNESS * shrinkage, 0, attackIndex(0));

  // The term goals × ln(rate) is linear in the parameters, so its slopes are summed only once.
  const lastDay = results.at(-1)?.day ?? 0;
  const weights = new Float64Array(results.length);
  const weightedGoals = new Float64Array(size);
  let totalWeight = 0;
  results.forEach((result, i) => {
    const weight = Math.exp(-decay * (lastDay - result.day));
    weights[i] = weight;
    totalWeight += weight;
    spread(weightedGoals, result, weight * result.homeGoals, weight * result.awayGoals);
  });

  const curvatures = weightedGoals.map((goals, i) => 1 + goals + 2 * penalties[i]!);
  curvatures[RHO]! += RHO_INFORMATION * totalWeight;
  const factors = new Float64Array(size);

  const loss: Objective = (point, gradient) => {
    let value = 0;
    for (let i = 0; i < size; i++) {
      const offset = point[i]! - priors[i]!;
      factors[i] = Math.exp(point[i]!);
      value += penalties[i]! * offset * offset - weightedGoals[i]! * point[i]!;
      gradient[i] = 2 * penalties[i]! * offset - weightedGoals[i]!;
    }

    const rho = point[RHO]!;
    for (let i = 0; i < results.length; i++) {
      const result = results[i]!;
      const { home, away, homeGoals, awayGoals } = result;
      const weight = weights[i]!;
      const homeMean = factors[MEAN]! * (result.neutral ? 1 : factors[HOME]!);
      const homeRate = homeMean * factors[attackIndex(home)]! * factors[defenceIndex(away)]!;
      const awayRate = factors[MEAN]! * factors[attackIndex(away)]! * factors[defenceIndex(home)]!;
      let homeSlope = homeRate;
      let awaySlope = awayRate;
      value += weight * (homeRate + awayRate);

      const term = fitsRho ? lowScoreTerm(homeGoals, awayGoals, homeRate, awayRate) : 0;
      if (term !== 0) {
        const tau = 1 + rho * term;
        if (tau <= 0) return Infinity;
        value -= weight * Math.log(tau);
        gradient[RHO]! -= (weight * term) / tau;
        if (homeGoals === 0) homeSlope -= (rho * term) / tau;
        if (awayGoals === 0) awaySlope -= (rho * term) / tau;
      }
      spread(gradient, result, weight * homeSlope, weight * awaySlope);
    }
    return value;
  };

  return { loss, priors, curvatures };
}
