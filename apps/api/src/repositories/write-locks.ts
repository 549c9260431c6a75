import { unique } from "@brierly/shared/collections";
import type { SportId } from "@brierly/shared/sports";
import { sql } from "kysely";

import { anyOf } from "../database/bulk";
import type { Database } from "../database/schema";

// Writers take these in the order in which they are written here, and hold them until they commit.

type LockFunction = "pg_advisory_xact_lock" | "pg_advisory_xact_lock_shared";

async function lockEach(
  db: Database,
  lock: LockFunction,
  purpose: string,
  sportIds: SportId[],
): Promise<void> {
  await sql`
    select ${sql.raw(lock)}(hashtext(${purpose}), hashtext(sport_id))
    from unnest(${unique(sportIds).sort()}::text[]) as sport_id
  `.execute(db);
}

/** Writers share a sport with each other. A merge, which removes teams and events, has it alone. */
export function lockSports(
  db: Database,
  sportIds: SportId[],
  use: "shared" | "alone",
): Promise<void> {
  const lock = use === "alone" ? "pg_advisory_xact_lock" : "pg_advisory_xact_lock_shared";
  return lockEach(db, lock, "sports data", sportIds);
}

/** One writer at a time adds names to a sport, so that each sees the other's and none is doubled. */
export function lockNames(db: Database, sportIds: SportId[]): Promise<void> {
  return lockEach(db, "pg_advisory_xact_lock", "names", sportIds);
}

/** One writer at a time changes a competition's events, so a long import holds up only its own. */
export async function lockCompetitions(
  db: Database,
  ids: string[],
  poolIds: string[],
): Promise<void> {
  await db
    .selectFrom("competitions")
    .select("id")
    .where(({ eb, or }) => or([eb("id", "=", anyOf(ids)), eb("poolId", "=", anyOf(poolIds))]))
    .orderBy("id")
    .forNoKeyUpdate()
    .execute();
}
