import type { Staff } from "@brierly/shared/schemas/staff";
import type { Insertable, Selectable, Updateable } from "kysely";

import type { Database, Tables } from "../database/schema";

export type StaffAccount = Selectable<Tables["staff"]>;
export type StaffChange = Pick<Updateable<Tables["staff"]>, "role" | "passwordHash" | "disabledAt">;

const identity = ["staff.id", "username", "name", "role"] as const;

/** Answers with nothing when the username is taken. */
export function insertStaff(
  db: Database,
  account: Insertable<Tables["staff"]>,
): Promise<Staff | undefined> {
  return db
    .insertInto("staff")
    .values(account)
    .onConflict((conflict) => conflict.column("username").doNothing())
    .returning(identity)
    .executeTakeFirst();
}

export function updateStaff(
  db: Database,
  username: string,
  change: StaffChange,
): Promise<Staff | undefined> {
  return db
    .updateTable("staff")
    .set(change)
    .where("username", "=", username)
    .returning(identity)
    .executeTakeFirst();
}

export function listStaff(db: Database): Promise<StaffAccount[]> {
  return db.selectFrom("staff").selectAll().orderBy("username").execute();
}

/** In a transaction, the account cannot change until that ends. */
export function findActiveAccount(
  db: Database,
  username: string,
): Promise<StaffAccount | undefined> {
  return db
    .selectFrom("staff")
    .selectAll()
    .where("username", "=", username)
    .where("disabledAt", "is", null)
    .forShare()
    .executeTakeFirst();
}

export async function insertStaffSession(
  db: Database,
  session: Tables["staffSessions"],
): Promise<void> {
  await db.insertInto("staffSessions").values(session).execute();
}

export function findSignedInStaff(
  db: Database,
  tokenHash: Buffer,
  now: Date,
): Promise<Staff | undefined> {
  return db
    .selectFrom("staffSessions")
    .innerJoin("staff", "staff.id", "staffSessions.staffId")
    .select(identity)
    .where("tokenHash", "=", tokenHash)
    .where("expiresAt", ">", now)
    .where("disabledAt", "is", null)
    .executeTakeFirst();
}

export async function deleteStaffSession(db: Database, tokenHash: Buffer): Promise<void> {
  await db.deleteFrom("staffSessions").where("tokenHash", "=", tokenHash).execute();
}

export async function deleteSessionsOfStaff(
  db: Database,
  staffId: string,
  keptTokenHash?: Buffer,
): Promise<void> {
  let query = db.deleteFrom("staffSessions").where("staffId", "=", staffId);
  if (keptTokenHash) query = query.where("tokenHash", "!=", keptTokenHash);
  await query.execute();
}
