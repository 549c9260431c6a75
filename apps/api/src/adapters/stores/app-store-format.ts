import type { SubscriptionStatus } from "@brierly/shared/schemas/user";
import { z } from "zod";

import type { StorePurchase } from "./store";

const BILLING_RETRY = 3;
const statuses: Record<number, SubscriptionStatus> = { 1: "active", 4: "grace", 5: "revoked" };

const INVALID_TRANSACTION_ID = 4_000_006;
const ACCOUNT_NOT_FOUND = 4_040_001;
const TRANSACTION_ID_NOT_FOUND = 4_040_010;

export const unknownTransactionSchema = z.object({
  errorCode: z.literal([INVALID_TRANSACTION_ID, ACCOUNT_NOT_FOUND, TRANSACTION_ID_NOT_FOUND]),
});

const lastTransactionSchema = z.object({
  originalTransactionId: z.string(),
  status: z.int(),
  signedTransactionInfo: z.string(),
  signedRenewalInfo: z.string(),
});

export const statusesSchema = z.object({
  data: z.array(z.object({ lastTransactions: z.array(lastTransactionSchema) })),
});

export const transactionSchema = z.object({
  originalTransactionId: z.string(),
  bundleId: z.string(),
  productId: z.string(),
  environment: z.string(),
  expiresDate: z.number(),
  appAccountToken: z.string().optional(),
});

export const renewalSchema = z.object({
  autoRenewStatus: z.int(),
  gracePeriodExpiresDate: z.number().optional(),
});

export const notificationSchema = z.object({
  notificationUUID: z.guid(),
  data: z.object({ signedTransactionInfo: z.string().optional() }).optional(),
});

export type LastTransaction = z.infer<typeof lastTransactionSchema>;
export type AppleTransaction = z.infer<typeof transactionSchema>;

export function describeApplePurchase(
  statusCode: number,
  transaction: AppleTransaction,
  renewal: z.infer<typeof renewalSchema>,
): StorePurchase {
  const status = statuses[statusCode] ?? "expired";
  const graceEnd = status === "grace" ? renewal.gracePeriodExpiresDate : undefined;
  return {
    productId: transaction.productId,
    status,
    willRenew: renewal.autoRenewStatus === 1,
    expiresAt: new Date(graceEnd ?? transaction.expiresDate),
    awaitsPayment: statusCode === BILLING_RETRY,
    accountToken: transaction.appAccountToken,
    environment: transaction.environment === "Production" ? "production" : "sandbox",
  };
}
