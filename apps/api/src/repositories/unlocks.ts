import { sql } from "kysely";

import type { Database, Tables } from "../database/schema";
import { statement } from "../database/statements";

type NewUnlock = Omit<Tables["unlocks"], "id">;

export type Unlock = Pick<NewUnlock, "eventId" | "isoWeek">;

const selectAmong = statement<{ memberId: string; eventIds: string }>("unlocks_among").as(
  (db, slot) =>
    db
      .selectFrom("unlocks")
      .select(["eventId", "isoWeek"])
      .where("memberId", "=", slot("memberId"))
      .where("eventId", "=", sql<string>`any(${slot("eventIds")})`),
);

export async function findUnlocks(
  db: Database,
  memberId: string,
  eventIds: string[],
): Promise<Unlock[]> {
  // Ids need none of the quoting that the driver would give each one.
  return eventIds.length === 0
    ? []
    : selectAmong(db, { memberId, eventIds: `{${eventIds.join()}}` });
}

const selectCount = statement<Pick<NewUnlock, "memberId" | "isoWeek">>("count_unlocks").as(
  (db, slot) =>
    db
      .selectFrom("unlocks")
      .select(({ fn }) => fn.countAll<number>().as("count"))
      .where("memberId", "=", slot("memberId"))
      .where("isoWeek", "=", slot("isoWeek")),
);

export async function countUnlocks(
  db: Database,
  memberId: string,
  isoWeek: string,
): Promise<number> {
  const [counted] = await selectCount(db, { memberId, isoWeek });
  return counted?.count ?? 0;
}

export const insertUnlock = statement<NewUnlock>("insert_unlock").as((db, slot) =>
  db.insertInto("unlocks").values({
    memberId: slot("memberId"),
    eventId: slot("eventId"),
    isoWeek: slot("isoWeek"),
    unlockedAt: slot("unlockedAt"),
  }),
);
