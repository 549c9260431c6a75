import type { InjuryReport } from "@brierly/importers/resolution/injuries";
import type { SportId } from "@brierly/shared/sports";
import { sql } from "kysely";

import { anyOf } from "../database/bulk";
import type { Database } from "../database/schema";

/** Those of the players who had an injury that lasted to a day or beyond it. */
export async function findInjuredSince(
  db: Database,
  playerIds: string[],
  day: string,
): Promise<string[]> {
  if (playerIds.length === 0) return [];
  const rows = await db
    .selectFrom("injuries")
    .select("playerId")
    .distinct()
    .where("playerId", "=", anyOf(playerIds))
    .where(({ eb, or }) => or([eb("until", "is", null), eb("until", ">=", day)]))
    .execute();
  return rows.map((row) => row.playerId);
}

/** Keeps other writers from these players' reports until the transaction ends. */
export function lockPlayers(
  db: Database,
  playerIds: string[],
): Promise<{ id: string; sportId: SportId }[]> {
  return db
    .selectFrom("participants")
    .select(["id", "sportId"])
    .where("id", "=", anyOf(playerIds))
    .orderBy("id")
    .forNoKeyUpdate()
    .execute();
}

export function findReports(db: Database, playerIds: string[]): Promise<InjuryReport[]> {
  return db.selectFrom("injuries").selectAll().where("playerId", "=", anyOf(playerIds)).execute();
}

/** The days on which each player has played since the earliest of their reports. */
export async function findDaysPlayed(
  db: Database,
  reports: InjuryReport[],
): Promise<{ playerId: string; day: string }[]> {
  const firstReports = new Map<string, string>();
  for (const { playerId, since } of reports) {
    if (since <= (firstReports.get(playerId) ?? since)) firstReports.set(playerId, since);
  }
  const { rows } = await sql<{ playerId: string; day: string }>`
    select player_id, played.date as day
    from unnest(${[...firstReports.keys()]}::uuid[], ${[...firstReports.values()]}::date[])
      as injured (player_id, since)
    join (
      select unnest(player_ids) as player_id, date from events
      where player_ids && ${[...firstReports.keys()]}::uuid[]
    ) played using (player_id)
    where played.date > injured.since
  `.execute(db);
  return rows;
}
