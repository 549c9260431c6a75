import { LONGEST_SEASON_DAYS, seasonUpTo } from "@brierly/analysis/seasons";
import { buildTable, type TableRow } from "@brierly/analysis/table";
import type { PlayedMatch } from "@brierly/models/steps";
import { getOrCreate } from "@brierly/shared/collections";
import type { Match } from "@brierly/shared/records/match";
import { shiftDay } from "@brierly/shared/rules/days";

import type { Database } from "../../database/schema";
import { loadLeagueRules, type LeagueRules } from "../../repositories/analysis-facts";
import { loadResultsSince } from "../../repositories/past-results";

type Moment = Pick<Match, "date" | "season">;

export interface LeagueSeason {
  /** Its results, newest first. */
  season: PlayedMatch[];
  table: TableRow[];
}

/** A season's table, with that season's deductions. `teamIds` adds teams that are yet to play. */
export function tableOf(
  results: readonly PlayedMatch[],
  rules: LeagueRules,
  seasonName: string | undefined,
  teamIds?: readonly string[],
): TableRow[] {
  const deducted = rules.deductions.filter(({ season }) => season === seasonName);
  const deductions = new Map(deducted.map(({ teamId, points }) => [teamId, points]));
  return buildTable(results, { points: rules.points, deductions, teamIds });
}

/** Loads a league once, to give its season as it stands for any match from `firstDay` on. */
export async function loadLeague(
  db: Database,
  competitionId: string,
  firstDay: string,
): Promise<(moment: Moment) => LeagueSeason> {
  const results = await loadResultsSince(
    db,
    competitionId,
    shiftDay(firstDay, -LONGEST_SEASON_DAYS),
  );
  const rules = await loadLeagueRules(db, competitionId);

  function seasonAt(moment: Moment): LeagueSeason {
    const season = seasonUpTo(moment, results);
    const name = [moment, ...season].find((match) => match.season !== undefined)?.season;
    return { season, table: tableOf(season, rules, name) };
  }

  const seasons = new Map<string, LeagueSeason>();
  return (moment) =>
    getOrCreate(seasons, `${moment.date} ${moment.season}`, () => seasonAt(moment));
}
