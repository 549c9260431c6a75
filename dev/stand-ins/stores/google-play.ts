import { randomUUID } from "node:crypto";

import type { Environment } from "@brierly/api/settings/environment";
import { Hono } from "hono";
import { bearerAuth } from "hono/bearer-auth";

import type { Ledger } from "../../purchases/ledger";
import { accessEnd, type Purchase, type StoreStatus } from "../../purchases/purchase";
import type { CallerKey } from "../caller-keys";

const CLIENT_EMAIL = "stand-in@brierly-dev.iam.gserviceaccount.com";
const SCOPE = "https://www.googleapis.com/auth/androidpublisher";
/** Far fewer than Google's, so that a few refunds already need paging. */
const REFUNDS_A_PAGE = 2;
const INVALID_TOKEN = { error: { code: 400, message: "Invalid Value" } };

const states: Record<StoreStatus, string> = {
  active: "ACTIVE",
  grace: "IN_GRACE_PERIOD",
  pending: "PENDING",
  on_hold: "ON_HOLD",
  paused: "PAUSED",
  expired: "EXPIRED",
  revoked: "EXPIRED",
};

export interface StandInGooglePlay {
  service: Hono;
  environment(address: string): Environment;
}

function orderId(purchase: Purchase, payment: number): string {
  return `GPA.${purchase.id.slice(-14)}..${payment}`;
}

function lineItems(purchase: Purchase): object[] {
  const { productId, nextProductId } = purchase;
  const autoRenewingPlan = purchase.willRenew ? { autoRenewEnabled: true } : {};
  if (purchase.status === "pending") return [{ productId, autoRenewingPlan }];

  const paid = {
    productId,
    expiryTime: new Date(accessEnd(purchase)).toISOString(),
    latestSuccessfulOrderId: orderId(purchase, purchase.payments),
  };
  if (nextProductId === productId) return [{ ...paid, autoRenewingPlan }];
  return [
    { productId: nextProductId, autoRenewingPlan },
    { ...paid, autoRenewingPlan: {}, deferredItemReplacement: { productId: nextProductId } },
  ];
}

function describe(purchase: Purchase): object {
  const isCancelled = purchase.status === "active" && !purchase.willRenew;
  const acknowledgement = purchase.acknowledged ? "ACKNOWLEDGED" : "PENDING";
  return {
    kind: "androidpublisher#subscriptionPurchaseV2",
    subscriptionState: `SUBSCRIPTION_STATE_${isCancelled ? "CANCELED" : states[purchase.status]}`,
    acknowledgementState: `ACKNOWLEDGEMENT_STATE_${acknowledgement}`,
    lineItems: lineItems(purchase),
    linkedPurchaseToken: purchase.replaces,
    externalAccountIdentifiers: { obfuscatedExternalAccountId: purchase.accountToken },
    testPurchase: purchase.sandbox ? {} : undefined,
  };
}

function refundsOf(purchase: Purchase): object[] {
  return purchase.refunds.map(({ payment, at }) => ({
    kind: "androidpublisher#voidedPurchase",
    purchaseToken: purchase.id,
    orderId: orderId(purchase, payment),
    voidedTimeMillis: String(at),
  }));
}

function purchasesApi(ledger: Ledger, accessToken: string): Hono {
  const api = new Hono();
  api.use(bearerAuth({ token: accessToken }));

  api.get("/subscriptionsv2/tokens/:token", (context) => {
    const purchase = ledger.soldBy("google", context.req.param("token"));
    if (!purchase) return context.json(INVALID_TOKEN, 400);
    return context.json(describe(purchase));
  });

  api.post("/subscriptions/:productId/tokens/:call", (context) => {
    const [token = "", method] = context.req.param("call").split(":");
    const purchase = ledger.find(token);
    if (method !== "acknowledge" || purchase?.productId !== context.req.param("productId")) {
      return context.json(INVALID_TOKEN, 400);
    }
    ledger.acknowledge(purchase);
    return context.body(null, 204);
  });

  api.get("/voidedpurchases", (context) => {
    const { type, token = "0" } = context.req.query();
    const sold = type === "1" ? ledger.all().filter(({ store }) => store === "google") : [];
    const refunds = sold.flatMap(refundsOf);
    const end = Number(token) + REFUNDS_A_PAGE;
    return context.json({
      voidedPurchases: refunds.length > 0 ? refunds.slice(Number(token), end) : undefined,
      tokenPagination: end < refunds.length ? { nextPageToken: String(end) } : undefined,
    });
  });
  return api;
}

export function createStandInGooglePlay(
  ledger: Ledger,
  key: CallerKey,
  packageName: string,
): StandInGooglePlay {
  const accessToken = randomUUID();
  const service = new Hono();

  service.post("/token", async (context) => {
    const form = await context.req.parseBody();
    const claims = { iss: CLIENT_EMAIL, aud: context.req.url, scope: SCOPE };
    const isGranted =
      form.grant_type === "urn:ietf:params:oauth:grant-type:jwt-bearer" &&
      (await key.accepts(form.assertion, claims));
    if (!isGranted) return context.json({ error: "invalid_grant" }, 400);
    return context.json({ access_token: accessToken, token_type: "Bearer", expires_in: 3599 });
  });
  service.route(
    `/androidpublisher/v3/applications/${packageName}/purchases`,
    purchasesApi(ledger, accessToken),
  );

  return {
    service,
    environment: (address) => ({
      PLAY_URL: address,
      PLAY_TOKEN_URL: `${address}/token`,
      PLAY_CLIENT_EMAIL: CLIENT_EMAIL,
      PLAY_PRIVATE_KEY: key.privatePem,
    }),
  };
}
