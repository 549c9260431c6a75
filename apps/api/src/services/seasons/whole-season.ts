import { sideIdsOf } from "@brierly/analysis/appearances";
import { withoutLeftovers } from "@brierly/analysis/fixture-list";
import { seasonAround, type Dated } from "@brierly/analysis/seasons";
import type { TableRow } from "@brierly/analysis/table";
import { isPlayed } from "@brierly/models/steps";
import type { Match } from "@brierly/shared/records/match";
import type { TablePoints } from "@brierly/shared/sports/sport";

import type { Database } from "../../database/schema";
import { loadLeagueRules } from "../../repositories/analysis-facts";
import { findLandmark, loadMatchesAround, type Landmark } from "../../repositories/seasons";
import { FIRST_DAY } from "../writer/aftermath";
import { tableOf } from "./league-seasons";

/** A league's regular season, from its first match to its last fixture. */
export interface WholeSeason {
  competitionId: string;
  /** As the source names it, if it does. */
  name: string | undefined;
  firstDay: string;
  lastDay: string;
  /** Newest first. */
  matches: Match[];
  table: TableRow[];
  tablePoints: TablePoints | null;
}

async function loadSeason(
  db: Database,
  competitionId: string,
  within: Dated,
): Promise<WholeSeason> {
  const [around, rules] = await Promise.all([
    loadMatchesAround(db, competitionId, within),
    loadLeagueRules(db, competitionId),
  ]);
  const matches = seasonAround(within, around);
  const name = matches.find((match) => match.season !== undefined)?.season;
  return {
    competitionId,
    name,
    firstDay: (matches.at(-1) ?? within).date,
    lastDay: (matches[0] ?? within).date,
    matches: withoutLeftovers(matches),
    table: tableOf(matches.filter(isPlayed), rules, name, sideIdsOf(matches)),
    tablePoints: rules.points,
  };
}

export async function findSeason(
  db: Database,
  competitionId: string,
  landmark: Landmark,
): Promise<WholeSeason | undefined> {
  const within = await findLandmark(db, competitionId, landmark);
  return within && loadSeason(db, competitionId, within);
}

/** The season of the latest result, until it is over and the next one's fixtures are out. */
export async function findCurrentSeason(
  db: Database,
  competitionId: string,
): Promise<WholeSeason | undefined> {
  const latest = await findSeason(db, competitionId, "latestResult");
  if (latest?.matches.some(({ status }) => status === "scheduled" || status === "live")) {
    return latest;
  }
  return (await findSeason(db, competitionId, { after: latest?.lastDay ?? FIRST_DAY })) ?? latest;
}
