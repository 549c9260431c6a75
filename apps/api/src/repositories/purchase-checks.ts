import type { Store } from "@brierly/shared/schemas/user";
import type { Insertable } from "kysely";

import type { Database, Tables } from "../database/schema";

export async function insertPendingReceipt(
  db: Database,
  receipt: Insertable<Tables["pendingReceipts"]>,
): Promise<void> {
  await db
    .insertInto("pendingReceipts")
    .values(receipt)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function deletePendingReceipt(db: Database, id: string): Promise<void> {
  await db.deleteFrom("pendingReceipts").where("id", "=", id).execute();
}

/** The tables whose rows name a purchase, and when to ask its store about it. */
export type CheckedTable = "subscriptions" | "pendingReceipts";

export interface PurchaseChecks {
  table: CheckedTable;
  store: Store;
}

interface DueChecks extends PurchaseChecks {
  now: Date;
}

export interface DueCheck {
  id: string;
  transactionSealed: string;
}

export async function hasDueChecks(db: Database, due: DueChecks): Promise<boolean> {
  const first = await db
    .selectFrom(due.table)
    .select("id")
    .where("store", "=", due.store)
    .where("dueAt", "<=", due.now)
    .limit(1)
    .executeTakeFirst();
  return first !== undefined;
}

/** Moves the rows on to `retryAt` as it takes them, so that a check which fails comes round again. */
export function takeDueChecks(
  db: Database,
  due: DueChecks & { retryAt: Date; limit: number },
): Promise<DueCheck[]> {
  const dueIds = db
    .selectFrom(due.table)
    .select("id")
    .where("store", "=", due.store)
    .where("dueAt", "<=", due.now)
    .orderBy("dueAt")
    .limit(due.limit)
    .forUpdate()
    .skipLocked();
  return db
    .updateTable(due.table)
    .set({ dueAt: due.retryAt })
    .where("id", "in", dueIds)
    .returning(["id", "transactionSealed"])
    .execute();
}
