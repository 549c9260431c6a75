import { sql, type Insertable } from "kysely";

import type { Database, Tables } from "../database/schema";

export type Unlock = Pick<Tables["unlocks"], "eventId" | "isoWeek">;

export function findUnlocks(db: Database, memberId: string, eventIds: string[]): Promise<Unlock[]> {
  return db
    .selectFrom("unlocks")
    .select(["eventId", "isoWeek"])
    .where("memberId", "=", memberId)
    .where("eventId", "=", sql<string>`any(${eventIds})`)
    .execute();
}

export async function countUnlocks(
  db: Database,
  memberId: string,
  isoWeek: string,
): Promise<number> {
  const { count } = await db
    .selectFrom("unlocks")
    .select(({ fn }) => fn.countAll<number>().as("count"))
    .where("memberId", "=", memberId)
    .where("isoWeek", "=", isoWeek)
    .executeTakeFirstOrThrow();
  return count;
}

export async function insertUnlock(
  db: Database,
  unlock: Insertable<Tables["unlocks"]>,
): Promise<void> {
  await db.insertInto("unlocks").values(unlock).execute();
}
