import { ApiError } from "@brierly/shared/errors";
import type { z } from "zod";

import type { Clock } from "../../clock";
import { allOrNone, type WithSettings } from "../../settings/credentials";
import type { MembershipSettings } from "../../settings/membership";
import { signAssertion } from "../assertions";
import { createUpstream, unavailable } from "../upstream";
import {
  describeApplePurchase,
  notificationSchema,
  renewalSchema,
  statusesSchema,
  transactionSchema,
  unknownTransactionSchema,
  type AppleTransaction,
  type LastTransaction,
} from "./app-store-format";
import type { SignatureCheck } from "./apple-signatures";
import type { StoreAdapter, StorePurchase } from "./store";

const NAME = "The App Store";
const CREDENTIALS = [
  "APP_STORE_ISSUER_ID",
  "APP_STORE_KEY_ID",
  "APP_STORE_PRIVATE_KEY",
  "APP_STORE_ROOT_CERTIFICATE",
] as const;

type AppStoreSettings = WithSettings<MembershipSettings, (typeof CREDENTIALS)[number]>;

export interface AppleNotification {
  id: string;
  /** Absent from tests and summaries. */
  transaction: AppleTransaction | undefined;
}

export interface AppStore extends StoreAdapter {
  readNotification(signedPayload: string): Promise<AppleNotification>;
}

interface SignedReader {
  purchase(last: LastTransaction): Promise<StorePurchase>;
  notification(signedPayload: string): Promise<AppleNotification>;
}

function createSignedReader(settings: AppStoreSettings, clock: Clock): SignedReader {
  let checkSignature: SignatureCheck | undefined;

  async function read<Payload>(signed: string, schema: z.ZodType<Payload>): Promise<Payload> {
    // The certificate parser is slow to load, and most processes never need it.
    const { createSignatureCheck } = await import("./apple-signatures");
    checkSignature ??= createSignatureCheck(settings.APP_STORE_ROOT_CERTIFICATE);
    return schema.parse(await checkSignature(signed, clock.now()));
  }

  async function readTransaction(signed: string): Promise<AppleTransaction> {
    const transaction = await read(signed, transactionSchema);
    if (transaction.bundleId !== settings.APP_BUNDLE_ID) throw new Error("It is for another app.");
    return transaction;
  }

  return {
    async purchase(last) {
      const transaction = await readTransaction(last.signedTransactionInfo);
      const renewal = await read(last.signedRenewalInfo, renewalSchema);
      return describeApplePurchase(last.status, transaction, renewal);
    },
    async notification(signedPayload) {
      const { notificationUUID: id, data } = await read(signedPayload, notificationSchema);
      const signed = data?.signedTransactionInfo;
      return { id, transaction: signed ? await readTransaction(signed) : undefined };
    },
  };
}

function connectAppStore(settings: AppStoreSettings, clock: Clock): AppStore {
  const timeoutMs = settings.STORE_TIMEOUT_MS;
  const upstream = createUpstream({ name: NAME, clock, timeoutMs, retryAfter: "instant" });
  const signed = createSignedReader(settings, clock);
  const assertion = {
    header: { alg: "ES256", kid: settings.APP_STORE_KEY_ID },
    claims: {
      iss: settings.APP_STORE_ISSUER_ID,
      aud: "appstoreconnect-v1",
      bid: settings.APP_BUNDLE_ID,
    },
    key: settings.APP_STORE_PRIVATE_KEY,
  };

  async function findLastTransaction(id: string): Promise<LastTransaction | undefined> {
    const headers = { Authorization: `Bearer ${await signAssertion(assertion, clock.now())}` };
    const path = `/inApps/v1/subscriptions/${encodeURIComponent(id)}`;

    // App Review and TestFlight buy in the sandbox, with the same app and server.
    for (const address of [settings.APP_STORE_URL, settings.APP_STORE_SANDBOX_URL]) {
      const answer = await upstream.call(address + path, { headers });
      if (unknownTransactionSchema.safeParse(answer.body).success) continue;
      return upstream
        .expect(answer, statusesSchema)
        .data.flatMap((group) => group.lastTransactions)
        .find((last) => last.originalTransactionId === id);
    }
    return undefined;
  }

  return {
    async readPurchase(transactionId) {
      const last = await findLastTransaction(transactionId);
      if (!last) return null;
      return signed.purchase(last).catch((cause: unknown) => {
        throw unavailable(NAME, "gave an answer that could not be verified", cause);
      });
    },
    readNotification: (signedPayload) =>
      signed.notification(signedPayload).catch((cause: unknown) => {
        throw new ApiError("invalid_request", "The notification could not be verified.", { cause });
      }),
  };
}

export function createAppStore(given: MembershipSettings, clock: Clock): AppStore | null {
  const settings = allOrNone(given, CREDENTIALS);
  return settings && connectAppStore(settings, clock);
}
