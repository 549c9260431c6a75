import { hash, randomBytes, timingSafeEqual } from "node:crypto";

export function newToken(): string {
  return randomBytes(32).toString("base64url");
}

/** Tokens are long and random, so a plain hash is enough to store them by. */
export function hashToken(token: string): Buffer {
  return hash("sha256", token, "buffer");
}

export function tokensMatch(given: string, expected: string): boolean {
  return timingSafeEqual(hashToken(given), hashToken(expected));
}
