import type { SubscriptionStatus } from "@brierly/shared/schemas/user";

/** A subscription as its store describes it. */
export interface StorePurchase {
  productId: string;
  status: SubscriptionStatus;
  willRenew: boolean;
  /** In grace, the end of the grace period. */
  expiresAt: Date;
  /** It grants nothing now, but a payment that comes through would start it. */
  awaitsPayment: boolean;
  accountToken: string | undefined;
  environment: "production" | "sandbox";
  orderId?: string;
  /** The transaction id of the purchase that this one ended. */
  replaces?: string;
  /** Present while the store waits to hear that we have granted the purchase. */
  acknowledge?(): Promise<void>;
}

export interface StoreAdapter {
  /** Null when the store knows no such subscription. */
  readPurchase(transactionId: string): Promise<StorePurchase | null>;
}
