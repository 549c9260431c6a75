import { randomUUID } from "node:crypto";

import type { Clock } from "@brierly/api/clock";
import type { Environment } from "@brierly/api/settings/environment";
import { Hono } from "hono";
import { bearerAuth } from "hono/bearer-auth";

import type { Ledger } from "../../purchases/ledger";
import { accessEnd, type Purchase, type StoreStatus } from "../../purchases/purchase";
import { createCallerKey } from "../caller-keys";
import { rootCertificate } from "./apple-root";
import type { AppleSigner } from "./apple-signer";

const ISSUER_ID = "stand-in-issuer";

const appleTerms: Record<StoreStatus, { status: number; notificationType: string }> = {
  active: { status: 1, notificationType: "SUBSCRIBED" },
  expired: { status: 2, notificationType: "EXPIRED" },
  pending: { status: 3, notificationType: "DID_FAIL_TO_RENEW" },
  on_hold: { status: 3, notificationType: "DID_FAIL_TO_RENEW" },
  paused: { status: 3, notificationType: "DID_FAIL_TO_RENEW" },
  grace: { status: 4, notificationType: "DID_FAIL_TO_RENEW" },
  revoked: { status: 5, notificationType: "REFUND" },
};

export interface Signatory {
  sign: AppleSigner;
  bundleId: string;
  clock: Clock;
}

export interface StandInAppStore {
  service: Hono;
  signatory: Signatory;
  environment(address: string): Environment;
}

function environmentOf({ sandbox }: Purchase): string {
  return sandbox ? "Sandbox" : "Production";
}

async function signedState(
  purchase: Purchase,
  { sign, bundleId, clock }: Signatory,
): Promise<object> {
  const common = {
    originalTransactionId: purchase.id,
    productId: purchase.productId,
    environment: environmentOf(purchase),
    signedDate: clock.now().getTime(),
  };
  const transaction = {
    ...common,
    bundleId,
    transactionId: `${purchase.id}${purchase.payments}`,
    type: "Auto-Renewable Subscription",
    originalPurchaseDate: purchase.boughtAt,
    expiresDate: purchase.paidUntil,
    appAccountToken: purchase.accountToken,
  };
  const renewal = {
    ...common,
    autoRenewProductId: purchase.nextProductId,
    autoRenewStatus: Number(purchase.willRenew),
    gracePeriodExpiresDate: purchase.status === "grace" ? accessEnd(purchase) : undefined,
  };
  return {
    status: appleTerms[purchase.status].status,
    signedTransactionInfo: await sign(transaction),
    signedRenewalInfo: await sign(renewal),
  };
}

/** The `signedPayload` of a server notification about the purchase as it stands. */
export async function signNotification(purchase: Purchase, signatory: Signatory): Promise<string> {
  const { sign, bundleId, clock } = signatory;
  const state = await signedState(purchase, signatory);
  return sign({
    notificationType: appleTerms[purchase.status].notificationType,
    notificationUUID: randomUUID(),
    version: "2.0",
    signedDate: clock.now().getTime(),
    data: { bundleId, environment: environmentOf(purchase), ...state },
  });
}

/** Most test servers never sell anything, so they never load the certificate library. */
function lazySigner(): AppleSigner {
  let signer: Promise<AppleSigner> | undefined;
  return async (payload) => {
    signer ??= import("./apple-signer").then(({ createAppleSigner }) => createAppleSigner());
    return (await signer)(payload);
  };
}

export async function createStandInAppStore(
  ledger: Ledger,
  clock: Clock,
  bundleId: string,
): Promise<StandInAppStore> {
  const key = await createCallerKey(clock);
  const signatory = { sign: lazySigner(), bundleId, clock };
  const claims = { iss: ISSUER_ID, aud: "appstoreconnect-v1", bid: bundleId };

  const service = new Hono();
  service.use(bearerAuth({ verifyToken: (token) => key.accepts(token, claims) }));
  service.get("/:environment/inApps/v1/subscriptions/:id", async (context) => {
    const { environment, id } = context.req.param();
    const purchase = ledger.soldBy("apple", id);
    if (!purchase || environmentOf(purchase) !== environment) {
      return context.json({ errorCode: 4_040_010, errorMessage: "Transaction id not found." }, 404);
    }
    const last = { originalTransactionId: id, ...(await signedState(purchase, signatory)) };
    const group = { subscriptionGroupIdentifier: "1", lastTransactions: [last] };
    return context.json({ environment, bundleId, data: [group] });
  });

  return {
    service,
    signatory,
    environment: (address) => ({
      APP_STORE_URL: `${address}/Production`,
      APP_STORE_SANDBOX_URL: `${address}/Sandbox`,
      APP_STORE_ISSUER_ID: ISSUER_ID,
      APP_STORE_KEY_ID: "STANDINKEY",
      APP_STORE_PRIVATE_KEY: key.privatePem,
      APP_STORE_ROOT_CERTIFICATE: rootCertificate.toString(),
    }),
  };
}
