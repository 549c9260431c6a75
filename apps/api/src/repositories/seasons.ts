import { LONGEST_SEASON_DAYS, type Dated } from "@brierly/analysis/seasons";
import type { EventDetails } from "@brierly/importers/resolution/events/event-record";
import type { Match } from "@brierly/shared/records/match";
import { shiftDay } from "@brierly/shared/rules/days";
import { sql } from "kysely";

import type { Database } from "../database/schema";
import { selectMatches, toMatch } from "./pool-history";

/** The latest result, the first match after a day, or the last before one. */
export type Landmark = "latestResult" | { after: string } | { before: string };

/** The day and season of one of a league's regular-season matches. */
export async function findLandmark(
  db: Database,
  competitionId: string,
  landmark: Landmark,
): Promise<Dated | undefined> {
  let query = db
    .selectFrom("events")
    .select(["date", "season"])
    .where("competitionId", "=", competitionId)
    .where("stage", "is", null);
  if (landmark === "latestResult") {
    query = query.where("status", "=", "finished").orderBy("date", "desc");
  } else if ("after" in landmark) {
    query = query.where("date", ">", landmark.after).orderBy("date");
  } else {
    query = query.where("date", "<", landmark.before).orderBy("date", "desc");
  }
  const row = await query.limit(1).executeTakeFirst();
  return row && { date: row.date, season: row.season ?? undefined };
}

/** All that a table needs of the details, which are unpacked only for a match that went on. */
const howItEnded = sql<EventDetails>`case when ending is null then '{}' else
  jsonb_strip_nulls(jsonb_build_object('ending', ending, 'winner', details -> 'winner')) end`;

/** The regular-season matches, played or not, that could share a season with this one. */
export async function loadMatchesAround(
  db: Database,
  competitionId: string,
  { date, season }: Dated,
): Promise<Match[]> {
  let matches = selectMatches(db)
    .select("events.ending")
    .where("events.competitionId", "=", competitionId)
    .where("events.stage", "is", null)
    .where("events.date", ">=", shiftDay(date, -LONGEST_SEASON_DAYS))
    .where("events.date", "<=", shiftDay(date, LONGEST_SEASON_DAYS));
  if (season !== undefined) matches = matches.where(sql`coalesce(season, ${season})`, "=", season);

  const rows = await db
    .selectFrom(matches.as("matches"))
    .select(["id", "sportId", "competitionId", "competitionKind", "tour", "season", "round"])
    .select(["date", "status", "homeId", "awayId", "scoreHome", "scoreAway"])
    .select(howItEnded.as("details"))
    .execute();
  return rows.map(toMatch);
}

export async function listLeagueIds(
  db: Database,
  among: { id: string } | { poolId: string },
): Promise<string[]> {
  const rows = await db
    .selectFrom("competitions")
    .select("id")
    .where(({ and }) => and({ ...among, kind: "league" }))
    .execute();
  return rows.map(({ id }) => id);
}
