import { ApiError } from "@brierly/shared/errors";
import { DAY_MS } from "@brierly/shared/rules/days";
import { leadingSubscription } from "@brierly/shared/rules/subscriptions";
import type { Tier } from "@brierly/shared/tiers";

import type { Storage } from "../../dependencies";
import {
  deleteSession,
  extendSession,
  findSessionHolder,
  insertSession,
  type HeldSubscription,
  type SessionHolder,
} from "../../repositories/sessions";
import { hashToken, newToken } from "../../security/tokens";

const SESSION_LIFE_MS = 365 * DAY_MS;
const EXTEND_AFTER_MS = 30 * DAY_MS;

/** The member behind a request, with the tier that they hold at this instant. */
export interface Member extends SessionHolder {
  tier: Tier;
  plan: HeldSubscription | undefined;
}

export function signedOut(): ApiError {
  return new ApiError("unauthenticated", "Sign in to continue.");
}

export async function openSession({ db, clock }: Storage, memberId: string): Promise<string> {
  const token = newToken();
  const createdAt = clock.now();
  const expiresAt = new Date(createdAt.getTime() + SESSION_LIFE_MS);
  await insertSession(db, { memberId, tokenHash: hashToken(token), createdAt, expiresAt });
  return token;
}

/** Reads the database every time, so a sign-out, a deletion or a new tier takes effect at once. */
export async function memberOfSession({ db, clock }: Storage, token: string): Promise<Member> {
  const holder = await findSessionHolder(db, hashToken(token));
  const now = clock.now();
  if (!holder || holder.sessionExpiresAt <= now) throw signedOut();

  const freshExpiry = now.getTime() + SESSION_LIFE_MS;
  if (freshExpiry - holder.sessionExpiresAt.getTime() > EXTEND_AFTER_MS) {
    await extendSession(db, holder.sessionId, new Date(freshExpiry));
  }

  const plan = leadingSubscription(holder.subscriptions, now);
  return { ...holder, plan, tier: plan?.tier ?? "free" };
}

export function closeSession({ db }: Storage, member: Member): Promise<void> {
  return deleteSession(db, member.sessionId);
}
