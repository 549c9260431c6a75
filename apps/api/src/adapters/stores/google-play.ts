import { MINUTE_MS } from "@brierly/shared/rules/days";
import { z } from "zod";

import type { Clock } from "../../clock";
import { allOrNone, type WithSettings } from "../../settings/credentials";
import type { MembershipSettings } from "../../settings/membership";
import { signAssertion } from "../assertions";
import { createUpstream, type Upstream } from "../upstream";
import {
  accessTokenSchema,
  describePlayPurchase,
  refundPageSchema,
  subscriptionSchema,
  type Refund,
} from "./google-play-format";
import type { StoreAdapter } from "./store";

const CREDENTIALS = ["PLAY_CLIENT_EMAIL", "PLAY_PRIVATE_KEY"] as const;
/** A token that is malformed, unknown, or that expired too long ago. */
const UNKNOWN_TOKEN_STATUSES = [400, 404, 410];

type PlaySettings = WithSettings<MembershipSettings, (typeof CREDENTIALS)[number]>;

export interface GooglePlay extends StoreAdapter {
  /** The refunds and chargebacks of the last 30 days, a page at a time. */
  listRefunds(): AsyncIterable<Refund[]>;
}

/** Calls as the service account, keeping its access token for as long as Google accepts it. */
function authorisedCall(
  upstream: Upstream,
  settings: PlaySettings,
  clock: Clock,
): Upstream["call"] {
  let access: { token: string; usableUntil: number } | undefined;
  const assertion = {
    header: { alg: "RS256" },
    claims: {
      iss: settings.PLAY_CLIENT_EMAIL,
      aud: settings.PLAY_TOKEN_URL,
      scope: "https://www.googleapis.com/auth/androidpublisher",
    },
    key: settings.PLAY_PRIVATE_KEY,
  };

  async function accessToken(): Promise<string> {
    const now = clock.now();
    if (access && now.getTime() < access.usableUntil) return access.token;

    const body = new URLSearchParams({
      grant_type: "urn:ietf:params:oauth:grant-type:jwt-bearer",
      assertion: await signAssertion(assertion, now),
    });
    const answer = await upstream.call(settings.PLAY_TOKEN_URL, { method: "POST", body });
    const { access_token: token, expires_in: seconds } = upstream.expect(answer, accessTokenSchema);
    access = { token, usableUntil: now.getTime() + seconds * 1000 - MINUTE_MS };
    return token;
  }

  return async (url, request) => {
    const token = await accessToken();
    const headers = { Authorization: `Bearer ${token}`, "Content-Type": "application/json" };
    const answer = await upstream.call(url, { ...request, headers });
    if (answer.status === 401) access = undefined;
    return answer;
  };
}

function connectGooglePlay(settings: PlaySettings, clock: Clock): GooglePlay {
  const timeoutMs = settings.STORE_TIMEOUT_MS;
  const upstream = createUpstream({ name: "Google Play", clock, timeoutMs });
  const call = authorisedCall(upstream, settings, clock);
  const purchasesUrl = `${settings.PLAY_URL}/androidpublisher/v3/applications/${settings.APP_BUNDLE_ID}/purchases`;

  async function acknowledge(productId: string, tokenPath: string): Promise<void> {
    const url = `${purchasesUrl}/subscriptions/${productId}/${tokenPath}:acknowledge`;
    upstream.expect(await call(url, { method: "POST", body: "{}" }), z.unknown());
  }

  return {
    async readPurchase(purchaseToken) {
      const tokenPath = `tokens/${encodeURIComponent(purchaseToken)}`;
      const answer = await call(`${purchasesUrl}/subscriptionsv2/${tokenPath}`, {});
      if (UNKNOWN_TOKEN_STATUSES.includes(answer.status)) return null;

      const subscription = upstream.expect(answer, subscriptionSchema);
      const purchase = describePlayPurchase(subscription, clock.now());
      const isOwed = subscription.acknowledgementState === "ACKNOWLEDGEMENT_STATE_PENDING";
      if (!isOwed || purchase.status === "expired") return purchase;
      return { ...purchase, acknowledge: () => acknowledge(purchase.productId, tokenPath) };
    },

    async *listRefunds() {
      // Without `type=1` the list leaves subscriptions out.
      const query = new URLSearchParams({ type: "1" });
      let nextPageToken: string | undefined;
      do {
        if (nextPageToken) query.set("token", nextPageToken);
        const answer = await call(`${purchasesUrl}/voidedpurchases?${query}`, {});
        const page = upstream.expect(answer, refundPageSchema);
        yield page.voidedPurchases;
        nextPageToken = page.tokenPagination?.nextPageToken;
      } while (nextPageToken);
    },
  };
}

export function createGooglePlay(given: MembershipSettings, clock: Clock): GooglePlay | null {
  const settings = allOrNone(given, CREDENTIALS);
  return settings && connectGooglePlay(settings, clock);
}
