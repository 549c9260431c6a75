import type { Api } from "@brierly/api-client/api";
import { purchaseRoutes, type PurchaseChange } from "@brierly/dev/purchases/routes";
import type { Billing, Product } from "@brierly/mobile/lib/services/billing";
import { plans } from "@brierly/shared/products";
import type { Receipt } from "@brierly/shared/schemas/receipt";
import type { Store } from "@brierly/shared/schemas/user";
import AsyncStorage from "@react-native-async-storage/async-storage";

const STORE_ACCOUNT_KEY = "brierly.store-account";
const OUTCOME_KEY = "brierly.purchase-outcome";

const prices = {
  starter: { month: 4.99, year: 39.99 },
  pro: { month: 9.99, year: 79.99 },
  elite: { month: 19.99, year: 159.99 },
};

const outcomes = ["success", "cancel", "failure", "unverified"] as const;
export type PurchaseOutcome = (typeof outcomes)[number];

/** Buys from the stand-in stores, and lets the developer panel decide what happens. */
export class StandInBilling implements Billing {
  store: Store = "apple";
  private readonly listeners = new Set<(receipt: Receipt) => void>();

  constructor(
    private readonly api: Api,
    private readonly getAccountToken: () => string | null,
  ) {}

  async getProducts(): Promise<Product[]> {
    return plans.map(({ productId, tier, period }) => {
      const price = prices[tier][period];
      return { productId, price, currency: "EUR", displayPrice: `€${price}` };
    });
  }

  async purchase(productId: string): Promise<Receipt | null> {
    const outcome = await this.getOutcome();
    if (outcome === "cancel") return null;
    if (outcome === "failure") throw new Error("The payment was declined.");

    const held = (await this.membersReceipts()).find(({ store }) => store === this.store);
    return this.api.call(purchaseRoutes.buy, {
      body: {
        productId,
        store: this.store,
        accountToken: this.getAccountToken() ?? undefined,
        replaces: held?.originalTransactionId,
      },
    });
  }

  async restore(): Promise<Receipt[]> {
    return this.receiptsCarrying(await this.joinStoreAccount());
  }

  onEntitlementUpdate(listener: (receipt: Receipt) => void): () => void {
    void this.joinStoreAccount();
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  chooseStore(store: Store): void {
    this.store = store;
  }

  async getOutcome(): Promise<PurchaseOutcome> {
    const saved = await AsyncStorage.getItem(OUTCOME_KEY);
    return outcomes.find((outcome) => outcome === saved) ?? "success";
  }

  /** While purchases are to go unverified, the stores do not answer the server. */
  async chooseOutcome(outcome: PurchaseOutcome): Promise<void> {
    await this.api.call(purchaseRoutes.outage, { body: { down: outcome === "unverified" } });
    await AsyncStorage.setItem(OUTCOME_KEY, outcome);
  }

  /** Changes the member's latest purchase or, if they only restored one, the store account's. */
  async changeSubscription(change: PurchaseChange): Promise<void> {
    const latest = (await this.membersReceipts()).at(-1) ?? (await this.restore()).at(-1);
    if (!latest) throw new Error("The stand-in stores have sold this member nothing.");

    const params = { id: latest.originalTransactionId };
    const receipt = await this.api.call(purchaseRoutes.change, { params, body: change });
    for (const listener of this.listeners) listener(receipt);
  }

  /** Everyone who signs in on this device shares its store account, which outlives their own. */
  private async joinStoreAccount(): Promise<string> {
    const saved = (await AsyncStorage.getItem(STORE_ACCOUNT_KEY))?.split(",") ?? [];
    const accountTokens = [...new Set([...saved, this.getAccountToken()])].join(",");
    await AsyncStorage.setItem(STORE_ACCOUNT_KEY, accountTokens);
    return accountTokens;
  }

  private membersReceipts(): Promise<Receipt[]> {
    return this.receiptsCarrying(this.getAccountToken() ?? "");
  }

  private async receiptsCarrying(accountTokens: string): Promise<Receipt[]> {
    const { receipts } = await this.api.call(purchaseRoutes.list, { query: { accountTokens } });
    return receipts;
  }
}
