import { randomUUID } from "node:crypto";

import type { Clock } from "@brierly/api/clock";
import type { Environment } from "@brierly/api/settings/environment";
import { Hono } from "hono";

import { createCallerKey } from "./caller-keys";
import { createInterference, type Interference } from "./interference";

const TEAM_ID = "STANDINTEAM";

/** The part of Sign in with Apple that exchanges codes and revokes grants. */
export interface AppleGrantDesk {
  service: Hono;
  environment: Environment;
  issueCode(subject: string): string;
  /** The subject of each refresh token that has not been revoked. */
  inForce: ReadonlyMap<string, string>;
  interfere: Interference["set"];
}

export async function createAppleGrantDesk(
  clock: Clock,
  issueIdentityToken: (subject: string) => Promise<string>,
): Promise<AppleGrantDesk> {
  const key = await createCallerKey(clock);
  const interference = createInterference();
  const subjectsByCode = new Map<string, string>();
  const inForce = new Map<string, string>();

  const service = new Hono();
  service.post("*", interference.middleware, async (context, next) => {
    const form = await context.req.parseBody();
    const claims = { iss: TEAM_ID, sub: String(form.client_id), aud: "https://appleid.apple.com" };
    if (await key.accepts(form.client_secret, claims)) return next();
    return context.json({ error: "invalid_client" }, 400);
  });

  service.post("/token", async (context) => {
    const form = await context.req.parseBody();
    const subject = subjectsByCode.get(String(form.code));
    if (!subject || form.grant_type !== "authorization_code") {
      return context.json({ error: "invalid_grant" }, 400);
    }
    const refreshToken = `refresh.${randomUUID()}`;
    subjectsByCode.delete(String(form.code));
    inForce.set(refreshToken, subject);
    return context.json({
      access_token: randomUUID(),
      token_type: "Bearer",
      expires_in: 3600,
      refresh_token: refreshToken,
      id_token: await issueIdentityToken(subject),
    });
  });

  service.post("/revoke", async (context) => {
    const subject = inForce.get(String((await context.req.parseBody()).token));
    for (const [token, holder] of inForce) if (holder === subject) inForce.delete(token);
    return context.body(null, 200);
  });

  return {
    service,
    inForce,
    interfere: interference.set,
    environment: {
      APPLE_TEAM_ID: TEAM_ID,
      APPLE_KEY_ID: "STANDINKEY",
      APPLE_PRIVATE_KEY: key.privatePem,
    },
    issueCode(subject) {
      const code = `code.${randomUUID()}`;
      subjectsByCode.set(code, subject);
      return code;
    },
  };
}
