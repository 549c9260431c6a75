import { clamp, sum } from "@brierly/shared/numbers";
import type { Probabilities, Side } from "@brierly/shared/outcomes";
import { outcomeOfScore } from "@brierly/shared/rules/results";

/** The probability of each score, as `grid[homeGoals][awayGoals]`. */
export type ScoreGrid = number[][];

export type GoalRates = Record<Side, number>;

const MOST_GOALS = 10;
const LEAST_RATE = 0.02;

/** A rate of goals from its logarithm, kept within what the grid can hold. */
export function goalRate(logRate: number): number {
  return clamp(Math.exp(logRate), LEAST_RATE, MOST_GOALS);
}

function poissonChances(rate: number): number[] {
  const chances: number[] = [];
  let chance = Math.exp(-rate);
  for (let goals = 0; goals <= MOST_GOALS; goals++) {
    chances.push(chance);
    chance *= rate / (goals + 1);
  }
  return chances;
}

/** Dixon and Coles's τ is 1 + ρ × this. */
export function lowScoreTerm(
  homeGoals: number,
  awayGoals: number,
  homeRate: number,
  awayRate: number,
): number {
  if (homeGoals > 1 || awayGoals > 1) return 0;
  const size = (homeGoals === 0 ? homeRate : 1) * (awayGoals === 0 ? awayRate : 1);
  return homeGoals === awayGoals ? -size : size;
}

/** The nearest ρ at which no score has a negative probability. */
export function boundedRho(rho: number, { home, away }: GoalRates): number {
  return clamp(rho, -1 / Math.max(home, away), Math.min(1, 1 / (home * away)));
}

/** Every score from 0–0 to 10–10, scaled to sum to 1. */
export function scoreGrid(rates: GoalRates, rho = 0): ScoreGrid {
  const awayChances = poissonChances(rates.away);
  const grid = poissonChances(rates.home).map((homeChance, homeGoals) =>
    awayChances.map((awayChance, awayGoals) => {
      const tau = Math.max(0, 1 + rho * lowScoreTerm(homeGoals, awayGoals, rates.home, rates.away));
      return homeChance * awayChance * tau;
    }),
  );
  const total = sum(grid.map(sum));
  return grid.map((row) => row.map((chance) => chance / total));
}

/** Sums the grid into outcomes, for a home side that starts `homeLead` goals ahead. */
export function outcomeChances(grid: ScoreGrid, homeLead = 0): Probabilities {
  const chances = { home: 0, draw: 0, away: 0 };
  for (const [homeGoals, row] of grid.entries()) {
    for (const [awayGoals, chance] of row.entries()) {
      chances[outcomeOfScore(homeLead + homeGoals, awayGoals)] += chance;
    }
  }
  return chances;
}
