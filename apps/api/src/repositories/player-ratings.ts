import type { PlayerRating } from "@brierly/shared/records/match";

import { anyOf, insertRows } from "../database/bulk";
import type { Database } from "../database/schema";

export async function findRatings(db: Database, playerIds: string[]): Promise<PlayerRating[]> {
  if (playerIds.length === 0) return [];
  return db
    .selectFrom("playerRatings")
    .selectAll()
    .where("playerId", "=", anyOf(playerIds))
    .execute();
}

export function saveRatings(db: Database, ratings: PlayerRating[]): Promise<void> {
  return insertRows(db, "playerRatings", ratings, { key: ["playerId", "season"] });
}
