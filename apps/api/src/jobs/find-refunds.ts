import { MINUTE_MS } from "@brierly/shared/rules/days";

import type { Dependencies } from "../dependencies";
import { takeChore, type Chore } from "../repositories/chores";
import { revokeOrders } from "../repositories/subscriptions";
import { orderHash, purchaseHash } from "../services/purchases/sync";
import { queueJob } from "../worker/queue";

const refundSearch: Chore = { name: "find-refunds", everyMs: 15 * MINUTE_MS };

export async function queueRefundSearch({ db, clock, stores }: Dependencies): Promise<void> {
  if (stores.google && (await takeChore(db, refundSearch, clock.now()))) {
    await queueJob(db, "findRefunds", {}, { key: refundSearch.name, maxAttempts: 3 });
  }
}

/** Apple tells us of its refunds. Google does so only through a hosted queue, so we ask. */
export async function findRefunds({ db, clock, keyring, stores }: Dependencies): Promise<void> {
  if (!stores.google) return;
  for await (const refunds of stores.google.listRefunds()) {
    const orders = refunds.map(({ purchaseToken, orderId }) => ({
      transactionHash: purchaseHash(keyring, { store: "google", transactionId: purchaseToken }),
      orderHash: orderHash(keyring, orderId),
    }));
    await revokeOrders(db, orders, clock.now());
  }
}
