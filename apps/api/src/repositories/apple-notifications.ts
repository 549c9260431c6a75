import type { Database } from "../database/schema";

export async function isNotificationHandled(db: Database, id: string): Promise<boolean> {
  const handled = await db
    .selectFrom("appleNotifications")
    .select("id")
    .where("id", "=", id)
    .executeTakeFirst();
  return handled !== undefined;
}

export async function markNotificationHandled(
  db: Database,
  id: string,
  receivedAt: Date,
): Promise<void> {
  await db
    .insertInto("appleNotifications")
    .values({ id, receivedAt })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
