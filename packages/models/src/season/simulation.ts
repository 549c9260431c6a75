import type { Probabilities } from "@brierly/shared/outcomes";
import type { TablePoints } from "@brierly/shared/sports/sport";

import { drawNormal, type Random } from "../maths/random";

export interface SeasonTeam {
  points: number;
  scoreDifference: number;
  /** Final points are divided by this before teams are ranked. */
  divisor: number;
  /** Of the error in the team's rating, on the scale of ln(P(win) / P(loss)). */
  variance: number;
}

export interface SeasonFixture {
  /** Places in the list of teams. */
  home: number;
  away: number;
  probabilities: Probabilities;
}

interface Rules {
  points: TablePoints;
  overtimeShare: number;
}

interface Schedule {
  teams: readonly SeasonTeam[];
  fixtures: readonly SeasonFixture[];
  rules: Rules;
}

export interface TeamResults {
  expectedPoints: number;
  places: number[];
}

/** A team in the season that is being played out. */
interface Runner {
  team: SeasonTeam;
  results: TeamResults;
  /** This run's rating error, as a multiplier on the weight of a win, and its inverse. */
  lift: number;
  drag: number;
  points: number;
  tieBreak: number;
}

interface Game {
  home: Runner;
  away: Runner;
  homeWeight: number;
  drawWeight: number;
  awayWeight: number;
}

/** Only outcomes are drawn, so every win adds this typical margin to the score difference. */
const WINNING_MARGIN = 1.8;

/**
 * A forecast already allows for doubt about the ratings. Each run draws that error itself, so the
 * forecast is first sharpened by as much as the error will blur it.
 */
function gameOf({ probabilities }: SeasonFixture, home: Runner, away: Runner): Game {
  const variance = home.team.variance + away.team.variance;
  const lead = probabilities.home - probabilities.away;
  const sharpen = (result: number): number => Math.exp((-variance * (result - lead) ** 2) / 8);
  return {
    home,
    away,
    homeWeight: probabilities.home * sharpen(1),
    drawWeight: probabilities.draw * sharpen(0),
    awayWeight: probabilities.away * sharpen(-1),
  };
}

function restart(runner: Runner, random: Random): void {
  runner.lift = Math.exp((drawNormal(random) * Math.sqrt(runner.team.variance)) / 2);
  runner.drag = 1 / runner.lift;
  runner.points = runner.team.points;
  // The fraction draws lots between teams that are level on everything.
  runner.tieBreak = runner.team.scoreDifference + random();
}

/** Results are multiplied in as 0 or 1, since a processor cannot predict a branch on chance. */
function playGames(games: readonly Game[], rules: Rules, random: Random): void {
  const { win, draw, loss, overtimeLoss = loss } = rules.points;
  const overtimeBonus = overtimeLoss - loss;

  for (const game of games) {
    const { home, away } = game;
    const homeWeight = game.homeWeight * home.lift * away.drag;
    const decisiveWeight = homeWeight + game.awayWeight * away.lift * home.drag;
    const chosen = random() * (decisiveWeight + game.drawWeight);
    const homeWon = Number(chosen < homeWeight);
    const drawn = Number(chosen >= decisiveWeight);
    const awayWon = 1 - homeWon - drawn;
    const wentToOvertime = overtimeBonus === 0 ? 0 : Number(random() < rules.overtimeShare);
    const forLoser = loss + wentToOvertime * overtimeBonus;

    home.points += homeWon * win + drawn * draw + awayWon * forLoser;
    away.points += awayWon * win + drawn * draw + homeWon * forLoser;
    home.tieBreak += (homeWon - awayWon) * WINNING_MARGIN;
    away.tieBreak += (awayWon - homeWon) * WINNING_MARGIN;
  }
}

function byFinalPlace(first: Runner, second: Runner): number {
  const gap = second.points / second.team.divisor - first.points / first.team.divisor;
  return gap || second.tieBreak - first.tieBreak;
}

/** Plays the rest of the season `runs` times. The results are in the order of `teams`. */
export function playSeasons(schedule: Schedule, runs: number, random: Random): TeamResults[] {
  const { teams, fixtures, rules } = schedule;
  const runners = teams.map((team): Runner => {
    const results = { expectedPoints: 0, places: teams.map(() => 0) };
    return { team, results, lift: 1, drag: 1, points: 0, tieBreak: 0 };
  });
  const games = fixtures.map((game) => gameOf(game, runners[game.home]!, runners[game.away]!));
  const table = [...runners];

  for (let run = 0; run < runs; run++) {
    for (const runner of runners) restart(runner, random);
    playGames(games, rules, random);
    table.sort(byFinalPlace).forEach(({ results, points }, place) => {
      results.places[place]! += 1;
      results.expectedPoints += points;
    });
  }

  return runners.map(({ results }) => ({
    expectedPoints: results.expectedPoints / runs,
    places: results.places.map((count) => count / runs),
  }));
}
