import { ApiError } from "@brierly/shared/errors";
import { planOf, type Plan } from "@brierly/shared/products";
import type { Verification } from "@brierly/shared/routes/subscriptions";
import { idField } from "@brierly/shared/schemas/fields";
import type { Store, SubscriptionStatus } from "@brierly/shared/schemas/user";
import { secondsInDay } from "date-fns/constants";
import { getUnixTime } from "date-fns/getUnixTime";

import type { StoreAdapter, StorePurchase } from "../../adapters/stores/store";
import type { Dependencies } from "../../dependencies";
import { lockMember } from "../../repositories/members";
import {
  endSubscription,
  findSubscription,
  findTokenHolder,
  isReplaced,
  lockPurchase,
  saveSubscription,
  takeReadingNumber,
} from "../../repositories/subscriptions";
import type { Keyring } from "../../security/keyring";
import { nextCheckTime } from "./schedule";

export interface PurchaseReference {
  store: Store;
  transactionId: string;
}

/** A member and their receipt, which matter only if the purchase turns out to be released. */
export interface Claim extends Pick<Verification, "expiresAt" | "automatic"> {
  memberId: string;
}

interface StoreReading {
  reference: PurchaseReference;
  purchase: StorePurchase;
  plan: Plan;
  number: number;
  askedAt: Date;
}

/** A released purchase, whose member has been deleted, has no owner. */
export type SyncOutcome = { known: false } | { known: true; ownerId: string | undefined };

export function purchaseHash(keyring: Keyring, reference: PurchaseReference): Buffer {
  return keyring.lookupHash(`${reference.store} purchase`, reference.transactionId);
}

export function orderHash(keyring: Keyring, orderId: string): Buffer {
  return keyring.lookupHash("order", orderId);
}

export function requireStore<Adapter extends StoreAdapter>(adapter: Adapter | null): Adapter {
  if (adapter) return adapter;
  throw new ApiError("upstream_unavailable", "Purchases from this store are not set up.");
}

export function ownedByAnother(): ApiError {
  return new ApiError("purchase_owned", "This purchase belongs to another account.");
}

/**
 * The member whose token the purchase carries. Failing that, whoever restored it, or holds the
 * purchase that it replaces.
 */
export async function findOwner(
  { db, keyring }: Dependencies,
  { store, transactionId }: PurchaseReference,
  { accountToken, replaces }: Pick<StorePurchase, "accountToken" | "replaces">,
): Promise<string | undefined> {
  async function storedOwner(id: string): Promise<string | undefined> {
    const hash = purchaseHash(keyring, { store, transactionId: id });
    return (await findSubscription(db, hash))?.memberId;
  }

  const token = idField.safeParse(accountToken);
  const holderId = token.success ? await findTokenHolder(db, token.data) : undefined;
  const ownerId = holderId ?? (await storedOwner(transactionId));
  return ownerId ?? (replaces ? storedOwner(replaces) : undefined);
}

/**
 * Google's tokens cannot be guessed, but Apple's ids can, so the receipt must also know the second
 * at which the purchase expires. The day is left out, since it moves with each renewal.
 */
function provenClaimant({ reference, purchase }: StoreReading, claim: Claim): string | undefined {
  const expiryGap = getUnixTime(purchase.expiresAt) - getUnixTime(claim.expiresAt ?? NaN);
  if (reference.store === "apple" && expiryGap % secondsInDay !== 0) throw ownedByAnother();
  return claim.automatic ? undefined : claim.memberId;
}

/** Google may go on calling a purchase active after it was replaced or charged back. */
async function statusInForce(
  { db, keyring }: Dependencies,
  transactionHash: Buffer,
  { status, orderId }: StorePurchase,
): Promise<SubscriptionStatus> {
  if (!orderId) return status;
  const known = await findSubscription(db, transactionHash);
  const isRefundedOrder =
    known?.status === "revoked" && known.orderHash?.equals(orderHash(keyring, orderId));
  if (isRefundedOrder) return "revoked";
  return (await isReplaced(db, transactionHash)) ? "expired" : status;
}

async function storeReading(
  dependencies: Dependencies,
  memberId: string,
  { reference, purchase, plan, number, askedAt }: StoreReading,
): Promise<void> {
  const { db, keyring } = dependencies;
  const { store, transactionId } = reference;
  const { replaces, orderId } = purchase;
  const transactionHash = purchaseHash(keyring, reference);
  const replacesHash = replaces ? purchaseHash(keyring, { store, transactionId: replaces }) : null;
  const status = await statusInForce(dependencies, transactionHash, purchase);

  await saveSubscription(db, {
    ...plan,
    memberId,
    store,
    transactionHash,
    transactionSealed: keyring.seal(transactionId),
    status,
    willRenew: purchase.willRenew,
    expiresAt: purchase.expiresAt,
    environment: purchase.environment,
    orderHash: orderId ? orderHash(keyring, orderId) : null,
    replacesHash,
    reading: number,
    checkedAt: askedAt,
    dueAt: nextCheckTime({ ...purchase, status }, askedAt),
  });
  if (replacesHash) await endSubscription(db, replacesHash);
}

function storeForOwner(
  dependencies: Dependencies,
  reading: StoreReading,
  claim: Claim | undefined,
): Promise<string | undefined> {
  const { reference, purchase } = reading;
  return dependencies.db.transaction().execute(async (transaction) => {
    const within = { ...dependencies, db: transaction };
    await lockPurchase(transaction, purchaseHash(dependencies.keyring, reference));

    const holderId = await findOwner(within, reference, purchase);
    const ownerId = holderId ?? (claim && provenClaimant(reading, claim));
    if (!ownerId || !(await lockMember(transaction, ownerId))) return undefined;
    await storeReading(within, ownerId, reading);
    return ownerId;
  });
}

/**
 * Asks the store about a purchase and stores the answer for its owner. This is the only way in
 * which a subscription is granted. A released purchase goes to whoever claims it with its receipt.
 */
export async function syncPurchase(
  dependencies: Dependencies,
  reference: PurchaseReference,
  claim?: Claim,
): Promise<SyncOutcome> {
  const { db, clock, logger, stores } = dependencies;
  const store = requireStore(stores[reference.store]);
  const number = await takeReadingNumber(db);
  const askedAt = clock.now();
  const purchase = await store.readPurchase(reference.transactionId);
  const plan = purchase && planOf(purchase.productId);
  if (!purchase || !plan) return { known: false };

  const reading = { reference, purchase, plan, number, askedAt };
  const ownerId = await storeForOwner(dependencies, reading, claim);
  if (ownerId) {
    // Until it is acknowledged the purchase is checked every few minutes, which tries again.
    await purchase.acknowledge?.().catch((error: unknown) => {
      logger.warn({ err: error }, "a purchase could not be acknowledged yet");
    });
  }
  return { known: true, ownerId };
}
