import { stores } from "@brierly/shared/schemas/user";
import { addDays } from "date-fns/addDays";
import pLimit from "p-limit";

import type { Dependencies } from "../dependencies";
import {
  deletePendingReceipt,
  hasDueChecks,
  takeDueChecks,
  type CheckedTable,
  type DueCheck,
  type PurchaseChecks,
} from "../repositories/purchase-checks";
import { endSubscription, findSubscription, postponeCheck } from "../repositories/subscriptions";
import { retryTime } from "../services/purchases/schedule";
import { purchaseHash, syncPurchase, type PurchaseReference } from "../services/purchases/sync";
import { queueJob } from "../worker/queue";

const CHECKED_TABLES: CheckedTable[] = ["pendingReceipts", "subscriptions"];
const BATCH_SIZE = 48;
const PARALLEL_CALLS = 4;

function queueChecks({ db }: Dependencies, checks: PurchaseChecks): Promise<void> {
  const lane = `check-${checks.store}`;
  return queueJob(db, "checkPurchases", checks, { key: `${lane}-${checks.table}`, lane });
}

export async function queueDuePurchaseChecks(dependencies: Dependencies): Promise<void> {
  const { db, clock } = dependencies;
  for (const store of stores.filter((name) => dependencies.stores[name])) {
    for (const table of CHECKED_TABLES) {
      const isDue = await hasDueChecks(db, { store, table, now: clock.now() });
      if (isDue) await queueChecks(dependencies, { store, table });
    }
  }
}

/** A wrong setting can make a store deny every purchase, so the paid period is honoured. */
async function runOutUnknown(
  { db, clock, keyring, logger }: Dependencies,
  reference: PurchaseReference,
): Promise<void> {
  const transactionHash = purchaseHash(keyring, reference);
  const known = await findSubscription(db, transactionHash);
  const now = clock.now();
  logger.warn({ store: reference.store }, "the store no longer knows a subscription");
  if (known && known.expiresAt > now) await postponeCheck(db, transactionHash, addDays(now, 1));
  else await endSubscription(db, transactionHash);
}

async function check(
  dependencies: Dependencies,
  { store, table }: PurchaseChecks,
  due: DueCheck,
): Promise<void> {
  const reference = { store, transactionId: dependencies.keyring.open(due.transactionSealed) };
  const outcome = await syncPurchase(dependencies, reference);
  if (table === "pendingReceipts") await deletePendingReceipt(dependencies.db, due.id);
  else if (!outcome.known) await runOutUnknown(dependencies, reference);
}

/** Asks a store about one batch of its purchases that are due. */
export async function checkPurchases(
  dependencies: Dependencies,
  checks: PurchaseChecks,
): Promise<void> {
  const { db, clock, logger } = dependencies;
  const now = clock.now();
  const retryAt = retryTime(now);
  const batch = await takeDueChecks(db, { ...checks, now, retryAt, limit: BATCH_SIZE });

  const inTurn = pLimit(PARALLEL_CALLS);
  const results = await Promise.allSettled(
    batch.map((due) => inTurn(() => check(dependencies, checks, due))),
  );

  const failure = results.find((result) => result.status === "rejected");
  if (failure) logger.warn({ err: failure.reason }, "some purchases could not be checked");
  else if (batch.length >= BATCH_SIZE) await queueChecks(dependencies, checks);
}
