import type { SubscriptionStatus } from "@brierly/shared/schemas/user";
import { z } from "zod";

import type { StorePurchase } from "./store";

/** Cancelling only turns renewal off. Any state not listed grants nothing. */
const statuses: Record<string, SubscriptionStatus> = {
  ACTIVE: "active",
  CANCELED: "active",
  IN_GRACE_PERIOD: "grace",
};
const AWAITING_PAYMENT = ["PENDING", "ON_HOLD", "PAUSED"];
const NEVER_PAID = ["PENDING", "PENDING_PURCHASE_CANCELED"];

export const accessTokenSchema = z.object({ access_token: z.string(), expires_in: z.number() });

const lineItemSchema = z.object({
  productId: z.string(),
  expiryTime: z.coerce.date().optional(),
  latestSuccessfulOrderId: z.string().optional(),
  autoRenewingPlan: z.object({ autoRenewEnabled: z.boolean().optional() }).optional(),
});

export const subscriptionSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string().optional(),
  lineItems: z.array(lineItemSchema).min(1),
  linkedPurchaseToken: z.string().optional(),
  testPurchase: z.object({}).optional(),
  externalAccountIdentifiers: z
    .object({ obfuscatedExternalAccountId: z.string().optional() })
    .optional(),
});

const refundSchema = z.object({ purchaseToken: z.string(), orderId: z.string() });

export const refundPageSchema = z.object({
  voidedPurchases: z.array(refundSchema).default([]),
  tokenPagination: z.object({ nextPageToken: z.string().optional() }).optional(),
});

export type Refund = z.infer<typeof refundSchema>;
type LineItem = z.infer<typeof lineItemSchema>;

/** A change of plan that waits for the next renewal is a second item, with no expiry yet. */
function itemInForce(items: LineItem[]): LineItem {
  const expiryOf = (item: LineItem): number => item.expiryTime?.getTime() ?? 0;
  return items.reduce((latest, item) => (expiryOf(item) > expiryOf(latest) ? item : latest));
}

export function describePlayPurchase(
  subscription: z.infer<typeof subscriptionSchema>,
  now: Date,
): StorePurchase {
  const state = subscription.subscriptionState.replace("SUBSCRIPTION_STATE_", "");
  const item = itemInForce(subscription.lineItems);
  return {
    productId: item.productId,
    status: statuses[state] ?? "expired",
    willRenew: subscription.lineItems.some((line) => line.autoRenewingPlan?.autoRenewEnabled),
    expiresAt: item.expiryTime ?? now,
    awaitsPayment: AWAITING_PAYMENT.includes(state),
    accountToken: subscription.externalAccountIdentifiers?.obfuscatedExternalAccountId,
    environment: subscription.testPurchase ? "sandbox" : "production",
    orderId: item.latestSuccessfulOrderId,
    replaces: NEVER_PAID.includes(state) ? undefined : subscription.linkedPurchaseToken,
  };
}
