import { ApiError } from "@brierly/shared/errors";
import { planOf } from "@brierly/shared/products";
import type { Store } from "@brierly/shared/schemas/user";
import { tierReaches, type Tier } from "@brierly/shared/tiers";

import { catchUp, isInForce, payForPeriod, setStatus, type Purchase } from "./purchase";
import type { Order, PurchaseChange } from "./routes";

/** What the stand-in stores have sold. It needs no Node, so the fake API keeps one too. */
export interface Ledger {
  buy(order: Order): Purchase;
  change(id: string, change: PurchaseChange): Purchase;
  acknowledge(purchase: Purchase): void;
  find(id: string): Purchase | undefined;
  soldBy(store: Store, id: string): Purchase | undefined;
  all(): Purchase[];
  inForceFor(accountTokens: string[]): Purchase[];
}

/** Where a ledger is kept between runs. */
export interface LedgerBook {
  read(): Purchase[];
  write(purchases: Purchase[]): void;
}

function newId(store: Store): string {
  const digits = String(Math.floor(Math.random() * 1e14)).padStart(14, "0");
  return store === "apple" ? `20${digits}` : `standin.AO-J1O${digits}`;
}

function tierOf(productId: string): Tier {
  return planOf(productId)?.tier ?? "free";
}

function newPurchase(order: Order, now: number): Purchase {
  const { productId, accountToken, store = "apple", sandbox = true } = order;
  const purchase: Purchase = {
    id: newId(store),
    store,
    awaitsStore: order.store === undefined,
    productId,
    nextProductId: productId,
    accountToken,
    sandbox,
    status: "active",
    willRenew: true,
    boughtAt: now,
    paidUntil: now,
    payments: 0,
    acknowledged: store === "apple",
    refunds: [],
  };
  payForPeriod(purchase, now);
  return purchase;
}

/** Google issues a new token and, as it has been known to, leaves the old one looking valid. */
function successorOf(earlier: Purchase, now: number): Purchase {
  if (earlier.store === "apple") return earlier;
  const id = newId(earlier.store);
  return { ...earlier, id, replaces: earlier.id, boughtAt: now, acknowledged: false, refunds: [] };
}

/** An upgrade starts at once; any other change waits for the next renewal. */
function changePlan(earlier: Purchase, { productId, accountToken }: Order, now: number): Purchase {
  const purchase = { ...successorOf(earlier, now), accountToken, nextProductId: productId };
  const isUpgrade = !tierReaches(tierOf(earlier.productId), tierOf(productId));
  if (isUpgrade) payForPeriod(purchase, now);
  setStatus(purchase, "active", now);
  return purchase;
}

export function createLedger(clock: { now(): Date }, book?: LedgerBook): Ledger {
  const purchases = new Map(book?.read().map((purchase) => [purchase.id, purchase]));
  const now = (): number => clock.now().getTime();

  function current(purchase: Purchase): Purchase {
    catchUp(purchase, now());
    return purchase;
  }

  function record(purchase: Purchase): Purchase {
    purchases.set(purchase.id, purchase);
    book?.write([...purchases.values()]);
    return purchase;
  }

  function find(id: string): Purchase | undefined {
    const purchase = purchases.get(id);
    return purchase && current(purchase);
  }

  function all(): Purchase[] {
    return [...purchases.values()].map(current);
  }

  return {
    find,
    all,
    acknowledge: (purchase) => void record({ ...purchase, acknowledged: true }),

    soldBy(store, id) {
      const purchase = find(id);
      if (purchase?.awaitsStore) return record({ ...purchase, store, awaitsStore: false });
      return purchase?.store === store ? purchase : undefined;
    },

    buy(order) {
      const earlier = order.replaces ? find(order.replaces) : undefined;
      return record(earlier ? changePlan(earlier, order, now()) : newPurchase(order, now()));
    },

    change(id, { status, willRenew }) {
      const purchase = find(id);
      if (!purchase) throw new ApiError("not_found", "The store has sold no such purchase.");
      if (status) setStatus(purchase, status, now());
      return record({ ...purchase, willRenew: willRenew ?? purchase.willRenew });
    },

    inForceFor(accountTokens) {
      const replacedIds = new Set(all().map((purchase) => purchase.replaces));
      return all()
        .filter((purchase) => isInForce(purchase) && !replacedIds.has(purchase.id))
        .filter(({ accountToken }) => accountToken && accountTokens.includes(accountToken));
    },
  };
}
