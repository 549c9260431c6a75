import { createHttpApi } from "@brierly/api-client/http-api";
import type { Route, RouteAnswer, RouteInput } from "@brierly/shared/route";
import { authRoutes } from "@brierly/shared/routes/auth";
import { authProviders, type AuthProvider } from "@brierly/shared/schemas/user";
import { tiers, type Tier } from "@brierly/shared/tiers";

import type { Backend } from "../backend/start-backend";
import { subscribe } from "../backend/subscribe";
import { testLoginSubject } from "../test-logins";

/** A test login, signed in, that acts through the real API. */
export interface SeededLogin {
  tier: Tier;
  provider: AuthProvider;
  call<R extends Route>(route: R, input: RouteInput<R>): Promise<RouteAnswer<R>>;
}

async function seedLogin(
  backend: Backend,
  provider: AuthProvider,
  tier: Tier,
): Promise<SeededLogin> {
  const api = createHttpApi({ baseUrl: backend.url, timeoutMs: 60_000 });
  const subject = testLoginSubject(tier);
  const email = `${subject}@example.com`;
  const identityToken = await backend.standIns.identity.issueToken({ provider, subject, email });
  const { timeZone: timezone } = Intl.DateTimeFormat().resolvedOptions();
  const { token, user } = await api.call(authRoutes[provider], {
    body: { identityToken, timezone, locale: "en-GB" },
  });

  if (tier !== "free" && user.tier !== tier) await subscribe(backend, user, `brierly.${tier}.year`);
  return { tier, provider, call: (route, input) => api.call(route, input, { token }) };
}

/** One member for each tier, with either provider. */
export function seedLogins(backend: Backend): Promise<SeededLogin[]> {
  return Promise.all(
    authProviders.flatMap((provider) => tiers.map((tier) => seedLogin(backend, provider, tier))),
  );
}
