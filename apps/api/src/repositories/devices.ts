import type { Insertable } from "kysely";

import { anyOf } from "../database/bulk";
import type { Database, Tables } from "../database/schema";

/** A token that is already known passes to this member and session. */
export async function upsertDevice(
  db: Database,
  device: Insertable<Tables["devices"]>,
): Promise<void> {
  await db
    .insertInto("devices")
    .values(device)
    .onConflict((conflict) => conflict.column("tokenHash").doUpdateSet(device))
    .execute();
}

export async function keepLatestDevices(
  db: Database,
  memberId: string,
  count: number,
): Promise<void> {
  const older = db
    .selectFrom("devices")
    .select("id")
    .where("memberId", "=", memberId)
    .orderBy("registeredAt", "desc")
    .offset(count);
  await db.deleteFrom("devices").where("id", "in", older).execute();
}

export async function deleteDevices(db: Database, ids: readonly string[]): Promise<void> {
  if (ids.length > 0) await db.deleteFrom("devices").where("id", "=", anyOf(ids)).execute();
}

/** Keeps a session from ending until the transaction does. False when it already has. */
export async function holdSession(db: Database, sessionId: string): Promise<boolean> {
  const session = await db
    .selectFrom("sessions")
    .select("id")
    .where("id", "=", sessionId)
    .forKeyShare()
    .executeTakeFirst();
  return session !== undefined;
}
