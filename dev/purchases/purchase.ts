import { planOf } from "@brierly/shared/products";
import { DAY_MS } from "@brierly/shared/rules/days";
import type { Receipt } from "@brierly/shared/schemas/receipt";
import type { Store } from "@brierly/shared/schemas/user";
import { addMonths } from "date-fns/addMonths";

import type { storeStatuses } from "./routes";

const GRACE_MS = 16 * DAY_MS;
const ACKNOWLEDGE_WITHIN_MS = 3 * DAY_MS;

export type StoreStatus = (typeof storeStatuses)[number];

/** A subscription as a store keeps it. Times are epoch milliseconds. */
export interface Purchase {
  id: string;
  store: Store;
  /** The order named no store, so it goes to the first that is asked about it. */
  awaitsStore: boolean;
  productId: string;
  /** Differs from `productId` while a downgrade waits for the next renewal. */
  nextProductId: string;
  accountToken?: string;
  sandbox: boolean;
  status: StoreStatus;
  willRenew: boolean;
  boughtAt: number;
  paidUntil: number;
  payments: number;
  acknowledged: boolean;
  refunds: { payment: number; at: number }[];
  replaces?: string;
}

export function isInForce({ status }: Purchase): boolean {
  return status === "active" || status === "grace";
}

export function accessEnd({ status, paidUntil }: Purchase): number {
  return status === "grace" ? paidUntil + GRACE_MS : paidUntil;
}

export function payForPeriod(purchase: Purchase, from: number): void {
  const months = planOf(purchase.nextProductId)?.period === "year" ? 12 : 1;
  purchase.productId = purchase.nextProductId;
  purchase.paidUntil = addMonths(from, months).getTime();
  purchase.payments += 1;
}

export function setStatus(purchase: Purchase, status: StoreStatus, now: number): void {
  purchase.status = status;
  purchase.willRenew = status !== "expired" && status !== "revoked";
  if (status === "revoked") purchase.refunds.push({ payment: purchase.payments, at: now });
  if (status !== "active") purchase.paidUntil = Math.min(purchase.paidUntil, now);
  else if (purchase.paidUntil <= now) payForPeriod(purchase, now);
}

/** Does what the store would have done as time passed: renew, expire, or refund. */
export function catchUp(purchase: Purchase, now: number): void {
  const refundAt = purchase.boughtAt + ACKNOWLEDGE_WITHIN_MS;
  if (isInForce(purchase) && !purchase.acknowledged && refundAt <= now) {
    setStatus(purchase, "revoked", refundAt);
  }
  while (purchase.status === "active" && purchase.willRenew && purchase.paidUntil <= now) {
    payForPeriod(purchase, purchase.paidUntil);
  }
  if (isInForce(purchase) && accessEnd(purchase) <= now) setStatus(purchase, "expired", now);
}

export function receiptOf(purchase: Purchase): Receipt {
  return {
    store: purchase.store,
    productId: purchase.productId,
    originalTransactionId: purchase.id,
    expiresAt: new Date(accessEnd(purchase)).toISOString(),
  };
}
