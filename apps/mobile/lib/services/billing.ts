import type { Receipt } from "@brierly/shared/schemas/receipt";
import type { Store } from "@brierly/shared/schemas/user";

export interface Product {
  /** `brierly.<tier>.<period>` */
  productId: string;
  /** In the currency's main unit, as the member's store charges it. */
  price: number;
  /** An ISO 4217 code. */
  currency: string;
  /** The price as the store writes it. */
  displayPrice: string;
}

/** The device's store. The server, never a receipt, decides the tier. */
export interface Billing {
  readonly store: Store;
  getProducts(): Promise<Product[]>;
  /** Null when the member cancels; a failure is thrown. */
  purchase(productId: string): Promise<Receipt | null>;
  restore(): Promise<Receipt[]>;
  /**
   * Hears of renewals, expiries, refunds, and purchases that finished while the app was closed.
   * Returns the way to stop listening.
   */
  onEntitlementUpdate(listener: (receipt: Receipt) => void): () => void;
}

/** The account token ties a purchase to its member; it is null while nobody is signed in. */
export type BillingFactory = (getAccountToken: () => string | null) => Billing;
