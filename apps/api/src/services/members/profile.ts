import type { Preferences, User } from "@brierly/shared/schemas/user";

import type { Dependencies } from "../../dependencies";
import { updatePreferences } from "../../repositories/members";
import { reviewHeldMessages } from "../../repositories/outgoing-messages";
import type { HeldSubscription } from "../../repositories/sessions";
import type { Member } from "./sessions";

function describePlan({
  store,
  productId,
  period,
  status,
  willRenew,
}: HeldSubscription): User["plan"] {
  return { store, productId, period, status, willRenew };
}

export function describeMember({ keyring }: Dependencies, member: Member): User {
  return {
    id: member.id,
    authProvider: member.authProvider,
    email: member.emailSealed === null ? null : keyring.open(member.emailSealed),
    createdAt: member.createdAt.toISOString(),
    tier: member.tier,
    tierExpiresAt: member.plan?.expiresAt.toISOString() ?? null,
    plan: member.plan ? describePlan(member.plan) : null,
    timezone: member.timezone,
    locale: member.locale,
    accountToken: member.accountToken,
  };
}

export async function changePreferences(
  dependencies: Dependencies,
  member: Member,
  preferences: Preferences,
): Promise<User> {
  const { db, clock } = dependencies;
  await updatePreferences(db, member.id, preferences);
  if (preferences.timezone) await reviewHeldMessages(db, member.id, clock.now());
  return describeMember(dependencies, { ...member, ...preferences });
}
