import { hash } from "node:crypto";

import { ApiError } from "@brierly/shared/errors";
import type { AuthProvider } from "@brierly/shared/schemas/user";
import { createRemoteJWKSet, errors, jwtVerify, type JWTPayload, type JWTVerifyGetKey } from "jose";

import type { Clock } from "../clock";
import type { SignInSettings } from "../settings/sign-in";

export interface Identity {
  subject: string;
  email: string | null;
  /** Which of our apps the token was issued to. */
  clientId: string;
}

export interface IdentityVerifier {
  verify(identityToken: string, nonce: string | undefined): Promise<Identity>;
}

interface ProviderTrust {
  keysUrl: string;
  issuers: string[];
  clientIds: string[];
}

function refusal(reason: string): ApiError {
  return new ApiError("unauthenticated", `The identity token was refused: ${reason}.`);
}

/** A provider that cannot be reached must not read as a bad token, which would sign people out. */
function providerKeys(keysUrl: string): JWTVerifyGetKey {
  const remoteKeys = createRemoteJWKSet(new URL(keysUrl));
  return async (header, token) => {
    try {
      return await remoteKeys(header, token);
    } catch (cause) {
      const namesNoKey =
        cause instanceof errors.JWKSNoMatchingKey ||
        cause instanceof errors.JWKSMultipleMatchingKeys;
      if (namesNoKey) throw refusal("its key is unknown");
      throw new ApiError("upstream_unavailable", "The sign-in provider cannot be reached.", {
        cause,
      });
    }
  };
}

/** Apple's native flow carries the nonce's SHA-256; the web flows carry the nonce itself. */
function nonceMatches(claimed: unknown, nonce: string | undefined): boolean {
  if (claimed === undefined) return true;
  return nonce !== undefined && (claimed === nonce || claimed === hash("sha256", nonce));
}

function createIdentityVerifier(trust: ProviderTrust, clock: Clock): IdentityVerifier {
  const keys = providerKeys(trust.keysUrl);

  async function verifiedClaims(identityToken: string): Promise<JWTPayload> {
    try {
      const { payload } = await jwtVerify(identityToken, keys, {
        algorithms: ["RS256"],
        issuer: trust.issuers,
        audience: trust.clientIds,
        requiredClaims: ["exp"],
        currentDate: clock.now(),
      });
      return payload;
    } catch (error) {
      throw error instanceof errors.JOSEError ? refusal(error.message) : error;
    }
  }

  return {
    async verify(identityToken, nonce) {
      if (trust.clientIds.length === 0) {
        throw new ApiError("upstream_unavailable", "This way of signing in is not set up.");
      }
      const claims = await verifiedClaims(identityToken);
      const clientId = trust.clientIds.find((id) => [claims.aud].flat().includes(id));
      if (!claims.sub || !clientId) throw refusal("it names no subject");
      if (!nonceMatches(claims.nonce, nonce)) throw refusal("the nonce does not match");

      const unverified = String(claims.email_verified) === "false";
      const email = typeof claims.email === "string" && !unverified ? claims.email : null;
      return { subject: claims.sub, email, clientId };
    },
  };
}

export function createIdentityVerifiers(
  settings: SignInSettings,
  clock: Clock,
): Record<AuthProvider, IdentityVerifier> {
  const apple: ProviderTrust = {
    keysUrl: `${settings.APPLE_ID_URL}/auth/keys`,
    issuers: ["https://appleid.apple.com"],
    clientIds: settings.APPLE_CLIENT_IDS,
  };
  const google: ProviderTrust = {
    keysUrl: settings.GOOGLE_KEYS_URL,
    issuers: ["https://accounts.google.com", "accounts.google.com"],
    clientIds: settings.GOOGLE_CLIENT_IDS,
  };
  return {
    apple: createIdentityVerifier(apple, clock),
    google: createIdentityVerifier(google, clock),
  };
}
