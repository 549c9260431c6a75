import type { Insertable, Selectable } from "kysely";

import type { Database, Tables } from "../database/schema";

export type Revocation = Selectable<Tables["appleRevocations"]>;

/** The member cannot be deleted until the transaction ends. */
export async function holdMemberOfSubject(
  db: Database,
  subjectHash: Buffer,
): Promise<string | undefined> {
  const member = await db
    .selectFrom("members")
    .select("id")
    .where("subjectHash", "=", subjectHash)
    .forNoKeyUpdate()
    .executeTakeFirst();
  return member?.id;
}

export async function saveGrant(
  db: Database,
  grant: Insertable<Tables["appleGrants"]>,
): Promise<void> {
  await db
    .insertInto("appleGrants")
    .values(grant)
    .onConflict((conflict) => conflict.columns(["memberId", "clientId"]).doUpdateSet(grant))
    .execute();
}

/** Copies the member's grants to rows that outlive the member and do not name them. */
export async function scheduleRevocations(
  db: Database,
  memberId: string,
  now: Date,
): Promise<void> {
  const grants = db
    .selectFrom("appleGrants")
    .select(["clientId", "refreshTokenSealed"])
    .select(({ val }) => [val(now).as("createdAt"), val(now).as("dueAt")])
    .where("memberId", "=", memberId);
  await db
    .insertInto("appleRevocations")
    .columns(["clientId", "refreshTokenSealed", "createdAt", "dueAt"])
    .expression(grants)
    .execute();
}

export async function insertRevocation(
  db: Database,
  revocation: Insertable<Tables["appleRevocations"]>,
): Promise<void> {
  await db.insertInto("appleRevocations").values(revocation).execute();
}

export function findDueRevocation(db: Database, now: Date): Promise<Revocation | undefined> {
  return db
    .selectFrom("appleRevocations")
    .selectAll()
    .where("dueAt", "<=", now)
    .orderBy("dueAt")
    .limit(1)
    .executeTakeFirst();
}

export async function postponeRevocation(db: Database, id: string, dueAt: Date): Promise<void> {
  await db.updateTable("appleRevocations").set({ dueAt }).where("id", "=", id).execute();
}

export async function deleteRevocation(db: Database, id: string): Promise<void> {
  await db.deleteFrom("appleRevocations").where("id", "=", id).execute();
}
