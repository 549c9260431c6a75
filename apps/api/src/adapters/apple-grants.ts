import { decodeJwt } from "jose";
import { z } from "zod";

import type { Clock } from "../clock";
import { allOrNone } from "../settings/credentials";
import type { MembershipSettings } from "../settings/membership";
import type { SignInSettings } from "../settings/sign-in";
import { signAssertion } from "./assertions";
import { createUpstream, type UpstreamAnswer } from "./upstream";

const tokensSchema = z.object({ refresh_token: z.string(), id_token: z.string() });
/** The code or token is wrong, spent or already revoked. */
const invalidGrantSchema = z.object({ error: z.literal("invalid_grant") });

/** A member's consent to Sign in with Apple, which Apple requires us to end on deletion. */
export interface AppleGrants {
  /** Null when Apple refuses the code. */
  exchange(
    clientId: string,
    code: string,
  ): Promise<{ refreshToken: string; subject: string } | null>;
  revoke(clientId: string, refreshToken: string): Promise<void>;
}

export function createAppleGrants(
  given: MembershipSettings & SignInSettings,
  clock: Clock,
): AppleGrants | null {
  const settings = allOrNone(given, ["APPLE_TEAM_ID", "APPLE_KEY_ID", "APPLE_PRIVATE_KEY"]);
  if (!settings) return null;
  const apple = createUpstream({ name: "Apple", clock, timeoutMs: settings.STORE_TIMEOUT_MS });

  const post = async (
    path: string,
    clientId: string,
    fields: Record<string, string>,
  ): Promise<UpstreamAnswer> => {
    const assertion = {
      header: { alg: "ES256", kid: settings.APPLE_KEY_ID },
      claims: { iss: settings.APPLE_TEAM_ID, sub: clientId, aud: "https://appleid.apple.com" },
      key: settings.APPLE_PRIVATE_KEY,
    };
    const secret = await signAssertion(assertion, clock.now());
    const body = new URLSearchParams({ client_id: clientId, client_secret: secret, ...fields });
    return apple.call(`${settings.APPLE_ID_URL}${path}`, { method: "POST", body });
  };

  return {
    async exchange(clientId, code) {
      const fields: Record<string, string> = { grant_type: "authorization_code", code };
      const isWebFlow = clientId !== settings.APP_BUNDLE_ID;
      if (isWebFlow && settings.APPLE_RETURN_URL) fields.redirect_uri = settings.APPLE_RETURN_URL;

      const answer = await post("/auth/token", clientId, fields);
      if (invalidGrantSchema.safeParse(answer.body).success) return null;
      const tokens = apple.expect(answer, tokensSchema);
      const subject = z.string().parse(decodeJwt(tokens.id_token).sub);
      return { refreshToken: tokens.refresh_token, subject };
    },

    async revoke(clientId, refreshToken) {
      const fields = { token: refreshToken, token_type_hint: "refresh_token" };
      const answer = await post("/auth/revoke", clientId, fields);
      if (!invalidGrantSchema.safeParse(answer.body).success) apple.expect(answer, z.unknown());
    },
  };
}
