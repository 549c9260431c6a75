import type { Api } from "@brierly/api-client/api";
import { createFakeApi } from "@brierly/dev/fake-api/fake-api";
import { createStandInPush } from "@brierly/dev/mobile/stand-ins/push";
import { identityTokenRoute, testLoginSubject } from "@brierly/dev/test-logins";
import { authRoutes } from "@brierly/shared/routes/auth";
import type { AuthProvider } from "@brierly/shared/schemas/user";
import type { Tier } from "@brierly/shared/tiers";

import type { Services } from "../lib/services/services";

export function identityFor(api: Api, tier: Tier, provider: AuthProvider = "apple") {
  const subject = testLoginSubject(tier);
  return api.call(identityTokenRoute, {
    body: { provider, subject, email: `${subject}@example.com` },
  });
}

export interface ViewerOptions {
  /** A guest unless given. */
  tier?: Tier;
  locale?: string;
  services?: Partial<Services>;
}

export async function createTestServices({
  tier,
  locale,
  services,
}: ViewerOptions = {}): Promise<Services> {
  const api = services?.api ?? createFakeApi();
  let token: string | null = null;
  let ended: string[] = [];
  if (tier) {
    const body = { ...(await identityFor(api, tier)), locale };
    ({ token } = await api.call(authRoutes.apple, { body }));
  }

  return {
    api,
    signIn: { identify: (provider) => identityFor(api, "free", provider) },
    sessionStore: {
      read: async () => token,
      write: async (newToken) => void (token = newToken),
      clear: async () => void (token = null),
      readEnded: async () => ended,
      writeEnded: async (tokens) => void (ended = [...tokens]),
    },
    push: createStandInPush(),
    sharing: { share: jest.fn(async () => {}) },
    createBilling: null,
    ...services,
  };
}
