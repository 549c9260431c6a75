import { randomUUID } from "node:crypto";

import { createHttpApi } from "@brierly/api-client/http-api";
import type { Backend } from "@brierly/dev/backend/start-backend";
import type { Route, RouteInput } from "@brierly/shared/route";
import { authRoutes } from "@brierly/shared/routes/auth";
import { meRoutes } from "@brierly/shared/routes/me";
import { DAY_MS } from "@brierly/shared/rules/days";
import type { AuthProvider } from "@brierly/shared/schemas/user";
import type { Tier } from "@brierly/shared/tiers";

export interface MemberOptions {
  tier?: Tier;
  provider?: AuthProvider;
  subject?: string;
  email?: string;
  timezone?: string;
  locale?: string;
}

export type TestMember = Awaited<ReturnType<typeof signInMember>>;

/** Gives a tier for ten years without the store, for tests that are not about buying. */
async function replaceSubscription({ dependencies }: Backend, memberId: string, tier: Tier) {
  const { db, clock, keyring } = dependencies;
  await db.deleteFrom("subscriptions").where("memberId", "=", memberId).execute();
  if (tier === "free") return;

  const transactionId = randomUUID();
  await db
    .insertInto("subscriptions")
    .values({
      memberId,
      tier,
      store: "apple",
      transactionHash: keyring.lookupHash("test", transactionId),
      transactionSealed: keyring.seal(transactionId),
      productId: `brierly.${tier}.year`,
      period: "year",
      status: "active",
      willRenew: true,
      expiresAt: new Date(clock.now().getTime() + 3650 * DAY_MS),
      checkedAt: clock.now(),
    })
    .execute();
}

export async function signInMember(backend: Backend, options: MemberOptions = {}) {
  const { tier, provider = "apple", subject = randomUUID(), email, timezone, locale } = options;
  const api = createHttpApi({ baseUrl: backend.url, timeoutMs: 60_000 });
  const identityToken = await backend.standIns.identity.issueToken({ provider, subject, email });
  const session = await api.call(authRoutes[provider], {
    body: { identityToken, timezone, locale },
  });

  const { token } = session;
  const { id } = session.user;
  const call = <R extends Route>(route: R, input = {} as RouteInput<R>) =>
    api.call(route, input, { token });
  const setTier = (newTier: Tier) => replaceSubscription(backend, id, newTier);

  if (tier) await setTier(tier);
  const { user } = await call(meRoutes.read);
  return { id, token, user, call, setTier };
}
