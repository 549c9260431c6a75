import { toMatch, type MatchSource } from "@brierly/importers/resolution/events/to-match";
import type { Match, PlayerRating } from "@brierly/shared/records/match";
import type { SelectQueryBuilder } from "kysely";

import type { Database, Tables } from "../database/schema";

export { toMatch };

/** The start of a query whose rows `toMatch` turns into matches. */
export function selectMatches(
  db: Database,
): SelectQueryBuilder<Tables, "events" | "competitions", MatchSource> {
  return db
    .selectFrom("events")
    .innerJoin("competitions", "competitions.id", "events.competitionId")
    .select([
      "events.id",
      "events.sportId",
      "events.competitionId",
      "competitions.kind as competitionKind",
      "competitions.tour",
      "events.season",
      "events.round",
      "events.date",
      "events.status",
      "events.homeId",
      "events.awayId",
      "events.scoreHome",
      "events.scoreAway",
      "events.details",
    ]);
}

/** A pool's results and fixtures, by date and then by id. Both days are included. */
export async function loadPoolMatches(
  db: Database,
  poolId: string,
  { from, until }: { from?: string; until?: string } = {},
): Promise<Match[]> {
  let query = selectMatches(db).where("competitions.poolId", "=", poolId);
  if (from) query = query.where("events.date", ">=", from);
  if (until) query = query.where("events.date", "<=", until);
  const rows = await query.orderBy("events.date").orderBy("events.id").execute();
  return rows.map(toMatch);
}

/** A published rating names no team, so a pool gets all those of its sport. */
export function loadPoolRatings(db: Database, poolId: string): Promise<PlayerRating[]> {
  const sportId = db
    .selectFrom("competitions")
    .select("sportId")
    .where("poolId", "=", poolId)
    .limit(1);
  return db
    .selectFrom("playerRatings")
    .innerJoin("participants", "participants.id", "playerRatings.playerId")
    .selectAll("playerRatings")
    .where("participants.sportId", "=", sportId)
    .orderBy("season")
    .orderBy("playerId")
    .execute();
}
