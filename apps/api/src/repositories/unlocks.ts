import { sql } from "kysely";

import { lookUps, sharingTrips } from "../database/look-ups";
import type { Database, Tables } from "../database/schema";
import { statement } from "../database/statements";

type NewUnlock = Omit<Tables["unlocks"], "id">;

export type Unlock = Pick<NewUnlock, "eventId" | "isoWeek">;

const selectEachAmong = lookUps<{ memberId: string; eventIds: string }>("unlocks_among", {
  memberId: "uuid",
  eventIds: "text",
}).as((db, slot) =>
  db
    .selectFrom("unlocks")
    .select(["eventId", "isoWeek"])
    .where("memberId", "=", slot("memberId"))
    // Written so, the ids are hashed once, and not searched for each of a member's unlocks.
    .where(sql<boolean>`(event_id in (select unnest(${slot("eventIds")}::uuid[]))) is true`),
);
const selectAmong = sharingTrips(selectEachAmong);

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

interface UsageQuestion extends Pick<NewUnlock, "memberId" | "isoWeek"> {
  eventId: string | null;
}

interface Usage {
  /** Unlocks made in the week. */
  used: number;
  /** Every week in which the event was unlocked. */
  eventWeeks: string[];
}

const selectUsage = statement<UsageQuestion>("unlock_usage").as((db, slot) => {
  const own = db.selectFrom("unlocks").where("memberId", "=", slot("memberId"));
  const ofWeek = own.where("isoWeek", "=", slot("isoWeek")).select(db.fn.countAll().as("count"));
  const ofEvent = own.where("eventId", "=", slot("eventId")).select("isoWeek");
  return db.selectNoFrom([
    sql<number>`${ofWeek}`.as("used"),
    sql<string[]>`array${ofEvent}`.as("eventWeeks"),
  ]);
});

export async function findUsage(db: Database, question: UsageQuestion): Promise<Usage> {
  const [usage] = await selectUsage(db, question);
  return usage ?? { used: 0, eventWeeks: [] };
}

export const insertUnlock = statement<NewUnlock>("insert_unlock").as((db, slot) =>
  db.insertInto("unlocks").values({
    memberId: slot("memberId"),
    eventId: slot("eventId"),
    isoWeek: slot("isoWeek"),
    unlockedAt: slot("unlockedAt"),
  }),
);
