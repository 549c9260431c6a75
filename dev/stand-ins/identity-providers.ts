import { parseInput } from "@brierly/api/http/input";
import type { AuthProvider } from "@brierly/shared/schemas/user";
import { Hono } from "hono";
import {
  exportJWK,
  generateKeyPair,
  type GenerateKeyPairResult,
  SignJWT,
  type JWTPayload,
} from "jose";

import { loginSchema, type Login } from "../test-logins";
import { createAppleGrantDesk, type AppleGrantDesk } from "./apple-grants";
import type { StandIn, StandInContext } from "./stand-in";

const KEY_HEADER = { alg: "RS256", kid: "stand-in" };
const TOKEN_LIFE_SECONDS = 600;

const providerClaims: Record<AuthProvider, { iss: string; aud: string }> = {
  apple: { iss: "https://appleid.apple.com", aud: "app.brierly" },
  google: { iss: "https://accounts.google.com", aud: "brierly-dev.apps.googleusercontent.com" },
};

export interface IdentityProviders extends StandIn {
  /** `claims` replace the usual ones, so that tests can make faulty tokens. */
  issueToken(login: Login, claims?: JWTPayload): Promise<string>;
  appleGrants: AppleGrantDesk;
  /** An RSA key is slow to make, so other stand-ins borrow this one. */
  rsaKeys: GenerateKeyPairResult;
}

export async function createIdentityProviders({
  clock,
}: StandInContext): Promise<IdentityProviders> {
  const rsaKeys = await generateKeyPair(KEY_HEADER.alg, { extractable: true });
  const { publicKey, privateKey } = rsaKeys;
  const keySet = { keys: [{ ...(await exportJWK(publicKey)), ...KEY_HEADER, use: "sig" }] };

  function issueToken({ provider, subject, email }: Login, claims?: JWTPayload): Promise<string> {
    const issuedAt = Math.floor(clock.now().getTime() / 1000);
    const payload = {
      ...providerClaims[provider],
      ...(email ? { email, email_verified: true } : {}),
      sub: subject,
      iat: issuedAt,
      exp: issuedAt + TOKEN_LIFE_SECONDS,
      ...claims,
    };
    return new SignJWT(payload).setProtectedHeader(KEY_HEADER).sign(privateKey);
  }

  const appleGrants = await createAppleGrantDesk(clock, (subject) =>
    issueToken({ provider: "apple", subject }),
  );

  const service = new Hono();
  service.route("/apple-id/auth", appleGrants.service);
  service.get("/apple-id/auth/keys", (context) => context.json(keySet));
  service.get("/google-id/certs", (context) => context.json(keySet));

  const controls = new Hono();
  controls.post("/dev/identity-token", async (context) => {
    const login = parseInput(loginSchema, await context.req.json());
    const authorizationCode =
      login.provider === "apple" ? appleGrants.issueCode(login.subject) : undefined;
    return context.json({ identityToken: await issueToken(login), authorizationCode });
  });

  return {
    service,
    controls,
    issueToken,
    appleGrants,
    rsaKeys,
    environment: (serviceUrl) => ({
      ...appleGrants.environment,
      APPLE_ID_URL: `${serviceUrl}/apple-id`,
      APPLE_CLIENT_IDS: providerClaims.apple.aud,
      GOOGLE_KEYS_URL: `${serviceUrl}/google-id/certs`,
      GOOGLE_CLIENT_IDS: providerClaims.google.aud,
    }),
  };
}
