import { compareText } from "@brierly/shared/collections";
import { sum } from "@brierly/shared/numbers";
import type { Match } from "@brierly/shared/records/match";
import { dayNumber } from "@brierly/shared/rules/days";
import { WINS_ONLY, type TablePoints } from "@brierly/shared/sports/sport";

import { seededRandom } from "../maths/random";
import { sportModels } from "../registry";
import { stateOf, type ReplayState } from "../replay";
import { playSeasons, type SeasonFixture, type SeasonTeam } from "./simulation";

export interface Standing {
  teamId: string;
  /** After any deduction. In a table ranked by share of wins, the wins. */
  points: number;
  played: number;
  scoreDifference: number;
}

export interface Season {
  table: readonly Standing[];
  /** Every match that is still to be played. */
  fixtures: readonly Match[];
  /** Null ranks teams by their share of wins. */
  tablePoints: TablePoints | null;
  runs?: number;
  seed?: number;
}

export interface TeamOutlook {
  teamId: string;
  expectedPoints: number;
  /** The chance of finishing first, second and so on. */
  places: number[];
}

export const SEASON_RUNS = 10_000;

/** The table with any team that is yet to play, in an order that the caller's does not affect. */
function everyTeam({ table, fixtures }: Season): Standing[] {
  const standings = new Map(table.map((standing) => [standing.teamId, standing]));
  for (const teamId of fixtures.flatMap(({ home, away }) => [home.id, away.id])) {
    if (!standings.has(teamId)) {
      standings.set(teamId, { teamId, points: 0, played: 0, scoreDifference: 0 });
    }
  }
  return [...standings.values()].sort((first, second) => compareText(first.teamId, second.teamId));
}

/** Each team's chance of each finishing place, best expected points first. */
export function simulateSeason(state: ReplayState, season: Season): TeamOutlook[] {
  const { tablePoints, runs = SEASON_RUNS, seed = 1 } = season;
  const { ml, overtimeShare = 0 } = sportModels(state.sportId);
  const mlState = stateOf(state, "ml");
  const remaining = season.fixtures.toSorted((first, second) => compareText(first.id, second.id));
  const standings = everyTeam(season);
  const numbers = new Map(standings.map(({ teamId }, number) => [teamId, number]));
  const middleDay = sum(remaining.map(({ date }) => dayNumber(date) / remaining.length));

  const teams = standings.map(({ teamId, points, played, scoreDifference }): SeasonTeam => {
    const toPlay = remaining.filter(({ home, away }) => home.id === teamId || away.id === teamId);
    return {
      points,
      scoreDifference,
      divisor: tablePoints ? 1 : Math.max(1, played + toPlay.length),
      variance: ml.strength(mlState, teamId, middleDay).variance,
    };
  });
  const fixtures = remaining.map((fixture): SeasonFixture => ({
    home: numbers.get(fixture.home.id)!,
    away: numbers.get(fixture.away.id)!,
    probabilities: ml.forecast(mlState, fixture).probabilities,
  }));

  const rules = { points: tablePoints ?? WINS_ONLY, overtimeShare };
  const results = playSeasons({ teams, fixtures, rules }, runs, seededRandom(seed));
  return standings
    .map(({ teamId }, number) => ({ teamId, ...results[number]! }))
    .sort((first, second) => second.expectedPoints - first.expectedPoints);
}
