import type { KeyObject } from "node:crypto";

import { addMinutes } from "date-fns/addMinutes";
import { SignJWT, type JWTHeaderParameters, type JWTPayload } from "jose";

const LIFE_MINUTES = 5;

interface Assertion {
  header: JWTHeaderParameters;
  claims: JWTPayload;
  key: KeyObject;
}

/** A short-lived token by which Apple and Google know that a call is ours. */
export function signAssertion({ header, claims, key }: Assertion, now: Date): Promise<string> {
  return new SignJWT(claims)
    .setProtectedHeader({ typ: "JWT", ...header })
    .setIssuedAt(now)
    .setExpirationTime(addMinutes(now, LIFE_MINUTES))
    .sign(key);
}
