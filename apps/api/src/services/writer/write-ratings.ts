import { isDeepStrictEqual } from "node:util";

import type { Directory } from "@brierly/importers/resolution/names/directory";
import { unique } from "@brierly/shared/collections";
import type { PlayerRating } from "@brierly/shared/records/match";
import type { ImportCounts } from "@brierly/shared/schemas/import-report";

import type { Database } from "../../database/schema";
import { findRatings, saveRatings } from "../../repositories/player-ratings";
import type { Aftermath } from "./aftermath";

const keyOf = ({ playerId, season }: PlayerRating): string => playerId + season;

function byKey(ratings: PlayerRating[]): Map<string, PlayerRating> {
  return new Map(ratings.map((rating) => [keyOf(rating), rating]));
}

/** The rows that differ from what is stored. */
export async function planRatings(
  db: Database,
  ratings: PlayerRating[],
): Promise<{ rows: PlayerRating[]; counts: ImportCounts }> {
  const given = [...byKey(ratings).values()];
  const stored = byKey(await findRatings(db, unique(given.map((rating) => rating.playerId))));
  const rows = given.filter((rating) => !isDeepStrictEqual(stored.get(keyOf(rating)), rating));
  const changed = rows.filter((rating) => stored.has(keyOf(rating))).length;
  const counts = { added: rows.length - changed, changed, unchanged: given.length - rows.length };
  return { rows, counts };
}

export async function writeRatings(
  aftermath: Aftermath,
  directory: Directory,
  ratings: PlayerRating[],
): Promise<ImportCounts> {
  const { db } = aftermath.context;
  const { rows, counts } = await planRatings(db, ratings);
  await saveRatings(db, rows);

  const sportIds = unique(rows.map((rating) => directory.get(rating.playerId).sportId));
  const [fromDay = null] = rows.map((rating) => `${rating.season}-01-01`).sort();
  await aftermath.touch({ sportIds }, fromDay);
  return counts;
}
