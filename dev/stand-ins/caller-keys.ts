import type { Clock } from "@brierly/api/clock";
import {
  exportPKCS8,
  generateKeyPair,
  jwtVerify,
  type GenerateKeyPairResult,
  type JWTPayload,
} from "jose";

/** A key that an outside service has issued to our server. */
export interface CallerKey {
  privatePem: string;
  /** Whether the token is signed with this key, is in date, and makes these claims. */
  accepts(token: unknown, claims: JWTPayload): Promise<boolean>;
}

export async function createCallerKey(
  clock: Clock,
  borrowed?: GenerateKeyPairResult,
): Promise<CallerKey> {
  const pair = borrowed ?? (await generateKeyPair("ES256", { extractable: true }));
  return {
    privatePem: await exportPKCS8(pair.privateKey),
    accepts: (token, claims) =>
      jwtVerify(String(token), pair.publicKey, {
        currentDate: clock.now(),
        requiredClaims: ["iat", "exp"],
      }).then(
        ({ payload }) => Object.entries(claims).every(([name, value]) => payload[name] === value),
        () => false,
      ),
  };
}
