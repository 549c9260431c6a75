import type { Names } from "@brierly/analysis/names";
import type { InjuryReport } from "@brierly/importers/resolution/injuries";
import { unique } from "@brierly/shared/collections";
import { sports } from "@brierly/shared/sports";
import type { TablePoints } from "@brierly/shared/sports/sport";
import { sql } from "kysely";

import { anyOf } from "../database/bulk";
import type { Database, Tables } from "../database/schema";

export interface LeagueRules {
  points: TablePoints | null;
  deductions: Tables["pointDeductions"][];
}

/** The ids may be those of teams, players and competitions alike. */
export async function loadNames(db: Database, ids: readonly string[]): Promise<Names> {
  if (ids.length === 0) return new Map();
  const wanted = anyOf(unique(ids));
  const competitions = db
    .selectFrom("competitions")
    .select(["id", "name", sql<string | null>`null`.as("position")])
    .where("id", "=", wanted);
  const rows = await db
    .selectFrom("participants")
    .select(["id", "name", "position"])
    .where("id", "=", wanted)
    .unionAll(competitions)
    .execute();
  return new Map(
    rows.map(({ id, name, position }) => [id, { name, position: position ?? undefined }]),
  );
}

/** The teams' reports that had not ended before the day. */
export function loadInjuryReportsSince(
  db: Database,
  teamIds: readonly string[],
  day: string,
): Promise<InjuryReport[]> {
  return db
    .selectFrom("injuries")
    .selectAll()
    .where("teamId", "=", anyOf(teamIds))
    .where(({ eb, or }) => or([eb("until", "is", null), eb("until", ">=", day)]))
    .execute();
}

export async function loadLeagueRules(db: Database, competitionId: string): Promise<LeagueRules> {
  const { sportId, tablePoints } = await db
    .selectFrom("competitions")
    .select(["sportId", "tablePoints"])
    .where("id", "=", competitionId)
    .executeTakeFirstOrThrow();
  const deductions = await db
    .selectFrom("pointDeductions")
    .selectAll()
    .where("competitionId", "=", competitionId)
    .execute();
  return { points: tablePoints ?? sports[sportId].tablePoints, deductions };
}
