import { ApiError, hasErrorCode } from "@brierly/shared/errors";
import type { Verification } from "@brierly/shared/routes/subscriptions";

import type { Dependencies } from "../../dependencies";
import {
  isNotificationHandled,
  markNotificationHandled,
} from "../../repositories/apple-notifications";
import { insertPendingReceipt } from "../../repositories/purchase-checks";
import { retryTime } from "./schedule";
import {
  findOwner,
  ownedByAnother,
  purchaseHash,
  requireStore,
  syncPurchase,
  type Claim,
  type PurchaseReference,
  type SyncOutcome,
} from "./sync";

/** When the store does not answer, the receipt is kept, and the worker asks again. */
async function syncOrKeep(
  dependencies: Dependencies,
  reference: PurchaseReference,
  memberId: string,
  claim?: Claim,
): Promise<SyncOutcome> {
  const { db, clock, keyring, stores } = dependencies;
  try {
    return await syncPurchase(dependencies, reference, claim);
  } catch (error) {
    if (hasErrorCode(error, "upstream_unavailable") && stores[reference.store]) {
      await insertPendingReceipt(db, {
        memberId,
        store: reference.store,
        transactionHash: purchaseHash(keyring, reference),
        transactionSealed: keyring.seal(reference.transactionId),
        createdAt: clock.now(),
        dueAt: retryTime(clock.now()),
      });
    }
    throw error;
  }
}

/** The receipt only says which purchase to ask about: what it grants is for the store to say. */
export async function verifyPurchase(
  dependencies: Dependencies,
  memberId: string,
  { store, originalTransactionId: transactionId, expiresAt, automatic }: Verification,
): Promise<void> {
  const claim = { memberId, expiresAt, automatic };
  const outcome = await syncOrKeep(dependencies, { store, transactionId }, memberId, claim);
  if (!outcome.known) throw new ApiError("not_found", "The store knows no such purchase.");
  if (outcome.ownerId && outcome.ownerId !== memberId) throw ownedByAnother();
}

/** Notifications repeat and overtake each other, so one is only ever a prompt to ask the store. */
export async function receiveAppleNotification(
  dependencies: Dependencies,
  signedPayload: string,
): Promise<void> {
  const { db, clock, stores } = dependencies;
  const { id, transaction } = await requireStore(stores.apple).readNotification(signedPayload);
  if (!transaction || (await isNotificationHandled(db, id))) return;

  const reference = { store: "apple", transactionId: transaction.originalTransactionId } as const;
  const memberId = await findOwner(dependencies, reference, {
    accountToken: transaction.appAccountToken,
  });
  if (memberId) await syncOrKeep(dependencies, reference, memberId);
  await markNotificationHandled(db, id, clock.now());
}
