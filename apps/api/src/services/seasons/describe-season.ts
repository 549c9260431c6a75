import { lookUp } from "@brierly/analysis/names";
import { SEASON_RUNS } from "@brierly/models/season/outlook";
import type {
  SeasonOutlook,
  SeasonTable,
  TableEntry,
} from "@brierly/shared/schemas/competition-page";

import type { Database } from "../../database/schema";
import { loadNames } from "../../repositories/analysis-facts";
import { findOutlook } from "../../repositories/outlooks";
import { findLandmark } from "../../repositories/seasons";
import type { WholeSeason } from "./whole-season";

/** 2026, or 2026–27. */
function yearsOf({ firstDay, lastDay }: WholeSeason): string {
  const firstYear = firstDay.slice(0, 4);
  return lastDay.startsWith(firstYear) ? firstYear : `${firstYear}–${lastDay.slice(2, 4)}`;
}

function alphabetically(entries: readonly TableEntry[]): TableEntry[] {
  return entries
    .toSorted((first, second) => first.name.localeCompare(second.name, "en"))
    .map((entry, index) => ({ ...entry, position: index + 1 }));
}

export function rankedBy({ tablePoints }: WholeSeason): SeasonTable["rankedBy"] {
  return tablePoints ? "points" : "wins";
}

export async function describeSeason(db: Database, season: WholeSeason): Promise<SeasonTable> {
  const { competitionId, matches, table } = season;
  const teamIds = table.map(({ teamId }) => teamId);
  const [names, earlier, later] = await Promise.all([
    loadNames(db, teamIds),
    findLandmark(db, competitionId, { before: season.firstDay }),
    findLandmark(db, competitionId, { after: season.lastDay }),
  ]);
  const entries = table.map((row) => ({ ...row, name: lookUp(names, row.teamId).name }));
  const played = matches.filter(({ status }) => status === "finished").length;
  return {
    name: season.name ?? yearsOf(season),
    matches: matches.filter(({ status }) => status !== "cancelled").length,
    played,
    rankedBy: rankedBy(season),
    table: played > 0 ? entries : alphabetically(entries),
    earlier: earlier?.date ?? null,
    later: later?.date ?? null,
  };
}

/** The stored outlook, unless it was made for another season or other teams. */
export async function readOutlook(
  db: Database,
  season: WholeSeason,
): Promise<SeasonOutlook | null> {
  const stored = await findOutlook(db, season.competitionId);
  if (stored?.firstDay !== season.firstDay) return null;
  const chances = new Map(stored.teams.map((team) => [team.teamId, team]));
  const teams = season.table.flatMap(({ teamId }) => chances.get(teamId) ?? []);
  const hasSameTeams = teams.length === chances.size && teams.length === season.table.length;
  return hasSameTeams ? { simulations: SEASON_RUNS, teams } : null;
}
