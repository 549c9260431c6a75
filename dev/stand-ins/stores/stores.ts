import { existsSync, mkdirSync, readFileSync, writeFileSync } from "node:fs";
import { dirname } from "node:path";

import { parseInput } from "@brierly/api/http/input";
import { routerPath } from "@brierly/shared/route";
import { subscriptionRoutes } from "@brierly/shared/routes/subscriptions";
import type { Receipt } from "@brierly/shared/schemas/receipt";
import { Hono } from "hono";
import type { GenerateKeyPairResult } from "jose";

import { createLedger, type Ledger, type LedgerBook } from "../../purchases/ledger";
import { receiptOf } from "../../purchases/purchase";
import { purchaseRoutes, type Order, type PurchaseChange } from "../../purchases/routes";
import { createCallerKey } from "../caller-keys";
import { createInterference, outage, type Interference } from "../interference";
import type { StandIn, StandInContext } from "../stand-in";
import { createStandInAppStore, signNotification, type Signatory } from "./app-store";
import { createStandInGooglePlay } from "./google-play";

const BUNDLE_ID = "app.brierly";

export interface StoresContext extends StandInContext {
  /** Where purchases are kept from one run to the next; in memory unless given. */
  purchasesFile?: string;
  /** Google Play notifies nobody, so after a change by hand the server is made to ask at once. */
  onPlayChange?: (purchaseToken: string) => Promise<void>;
}

interface StoreActions {
  ledger: Ledger;
  buy(order: Order): Receipt;
  /** The App Store then notifies the server. Google Play waits to be asked. */
  change(id: string, change: PurchaseChange): Promise<Receipt>;
  interfere: Interference["set"];
}

export interface Stores extends StandIn, StoreActions {
  appleSignatory: Signatory;
}

function fileBook(file: string): LedgerBook {
  mkdirSync(dirname(file), { recursive: true });
  return {
    read: () => (existsSync(file) ? JSON.parse(readFileSync(file, "utf8")) : []),
    write: (purchases) => writeFileSync(file, JSON.stringify(purchases)),
  };
}

function createControls(actions: StoreActions, onPlayChange: StoresContext["onPlayChange"]): Hono {
  const { buy, list, change, outage: outageRoute } = purchaseRoutes;
  const controls = new Hono();

  controls.post(buy.path, async (context) =>
    context.json(actions.buy(parseInput(buy.body, await context.req.json()))),
  );
  controls.get(list.path, (context) => {
    const { accountTokens } = parseInput(list.query, context.req.query());
    const purchases = actions.ledger.inForceFor(accountTokens.split(","));
    return context.json({ receipts: purchases.map(receiptOf) });
  });
  controls.post(routerPath(change), async (context) => {
    const { id } = parseInput(change.params, context.req.param());
    const body = parseInput(change.body, await context.req.json());
    const receipt = await actions.change(id, body);
    if (receipt.store === "google") await onPlayChange?.(id);
    return context.json(receipt);
  });
  controls.post(outageRoute.path, async (context) => {
    const { down } = parseInput(outageRoute.body, await context.req.json());
    actions.interfere(down ? outage : null);
    return context.body(null, 204);
  });
  return controls;
}

/** The App Store and Google Play, over one ledger that runs on the development clock. */
export async function createStores(
  { clock, apiUrl, purchasesFile, onPlayChange }: StoresContext,
  rsaKeys: GenerateKeyPairResult,
): Promise<Stores> {
  const ledger = createLedger(clock, purchasesFile ? fileBook(purchasesFile) : undefined);
  const apple = await createStandInAppStore(ledger, clock, BUNDLE_ID);
  const google = createStandInGooglePlay(ledger, await createCallerKey(clock, rsaKeys), BUNDLE_ID);
  const interference = createInterference();

  const service = new Hono().basePath("/stores");
  service.use(interference.middleware);
  service.route("/apple", apple.service);
  service.route("/google", google.service);

  const actions: StoreActions = {
    ledger,
    interfere: interference.set,
    buy: (order) => receiptOf(ledger.buy(order)),
    async change(id, change) {
      const purchase = ledger.change(id, change);
      if (purchase.store === "apple") {
        const signedPayload = await signNotification(purchase, apple.signatory);
        await fetch(apiUrl() + subscriptionRoutes.appleNotification.path, {
          method: "POST",
          body: JSON.stringify({ signedPayload }),
        });
      }
      return receiptOf(purchase);
    },
  };

  return {
    ...actions,
    service,
    controls: createControls(actions, onPlayChange),
    appleSignatory: apple.signatory,
    environment: (serviceUrl) => ({
      APP_BUNDLE_ID: BUNDLE_ID,
      ...apple.environment(`${serviceUrl}/stores/apple`),
      ...google.environment(`${serviceUrl}/stores/google`),
    }),
  };
}
