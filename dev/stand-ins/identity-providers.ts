import { parseInput } from "@brierly/api/http/input";
import type { AuthProvider } from "@brierly/shared/schemas/user";
import { Hono } from "hono";
import { exportJWK, generateKeyPair, SignJWT, type JWTPayload } from "jose";

import { loginSchema, type Login } from "../test-logins";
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
}

export async function createIdentityProviders({
  clock,
}: StandInContext): Promise<IdentityProviders> {
  const { publicKey, privateKey } = await generateKeyPair(KEY_HEADER.alg);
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

  const service = new Hono();
  service.get("/apple-id/auth/keys", (context) => context.json(keySet));
  service.get("/google-id/certs", (context) => context.json(keySet));

  const controls = new Hono();
  controls.post("/dev/identity-token", async (context) => {
    const login = parseInput(loginSchema, await context.req.json());
    return context.json({ identityToken: await issueToken(login) });
  });

  return {
    service,
    controls,
    issueToken,
    environment: (serviceUrl) => ({
      APPLE_ID_URL: `${serviceUrl}/apple-id`,
      APPLE_CLIENT_IDS: providerClaims.apple.aud,
      GOOGLE_KEYS_URL: `${serviceUrl}/google-id/certs`,
      GOOGLE_CLIENT_IDS: providerClaims.google.aud,
    }),
  };
}
