import { sql, type Insertable, type Selectable } from "kysely";

import type { Database, Tables } from "../database/schema";

export type KnownSubscription = Pick<
  Selectable<Tables["subscriptions"]>,
  "memberId" | "status" | "orderHash" | "expiresAt"
>;

const nextReading = sql<number>`nextval('store_readings')`;

export async function takeReadingNumber(db: Database): Promise<number> {
  const { reading } = await db.selectNoFrom(nextReading.as("reading")).executeTakeFirstOrThrow();
  return reading;
}

/** Makes other transactions about this purchase wait, even before it has a row to lock. */
export async function lockPurchase(db: Database, transactionHash: Buffer): Promise<void> {
  await sql`select pg_advisory_xact_lock(${transactionHash.readBigInt64BE()})`.execute(db);
}

export function findSubscription(
  db: Database,
  transactionHash: Buffer,
): Promise<KnownSubscription | undefined> {
  return db
    .selectFrom("subscriptions")
    .select(["memberId", "status", "orderHash", "expiresAt"])
    .where("transactionHash", "=", transactionHash)
    .executeTakeFirst();
}

export async function findTokenHolder(
  db: Database,
  accountToken: string,
): Promise<string | undefined> {
  const member = await db
    .selectFrom("members")
    .select("id")
    .where("accountToken", "=", accountToken)
    .executeTakeFirst();
  return member?.id;
}

export async function isReplaced(db: Database, transactionHash: Buffer): Promise<boolean> {
  const successor = await db
    .selectFrom("subscriptions")
    .select("id")
    .where("replacesHash", "=", transactionHash)
    .executeTakeFirst();
  return successor !== undefined;
}

/** Changes nothing when a later reading is already stored. */
export async function saveSubscription(
  db: Database,
  subscription: Insertable<Tables["subscriptions"]>,
): Promise<void> {
  await db
    .insertInto("subscriptions")
    .values(subscription)
    .onConflict((conflict) =>
      conflict
        .column("transactionHash")
        .doUpdateSet(subscription)
        .whereRef("subscriptions.reading", "<", "excluded.reading"),
    )
    .execute();
}

export async function endSubscription(db: Database, transactionHash: Buffer): Promise<void> {
  await db
    .updateTable("subscriptions")
    .set({ status: "expired", willRenew: false, dueAt: null, reading: nextReading })
    .where("transactionHash", "=", transactionHash)
    .where("status", "<>", "revoked")
    .execute();
}

/** A refund of an earlier period matches no row, since only the latest order is stored. */
export async function revokeOrders(
  db: Database,
  orders: { transactionHash: Buffer; orderHash: Buffer }[],
  dueAt: Date,
): Promise<void> {
  const transactionHashes = orders.map((order) => order.transactionHash);
  const orderHashes = orders.map((order) => order.orderHash);
  await db
    .updateTable("subscriptions")
    .set({ status: "revoked", dueAt, reading: nextReading })
    .where("transactionHash", "=", sql<Buffer>`any(${transactionHashes})`)
    .where("orderHash", "=", sql<Buffer>`any(${orderHashes})`)
    .where("status", "<>", "revoked")
    .execute();
}

export async function postponeCheck(
  db: Database,
  transactionHash: Buffer,
  dueAt: Date,
): Promise<void> {
  await db
    .updateTable("subscriptions")
    .set({ dueAt })
    .where("transactionHash", "=", transactionHash)
    .execute();
}
