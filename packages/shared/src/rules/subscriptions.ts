import type { SubscriptionStatus } from "../schemas/user";
import { tiers, type Tier } from "../tiers";
import { DAY_MS } from "./days";

export const RENEWAL_WAIT_MS = DAY_MS;

export interface SubscriptionState {
  tier: Tier;
  status: SubscriptionStatus;
  willRenew: boolean;
  expiresAt: Date;
  /** When the store last told us about it. */
  checkedAt: Date;
}

export function grantsAccess(subscription: SubscriptionState, now: Date): boolean {
  const { status, willRenew, expiresAt, checkedAt } = subscription;
  if (status !== "active") return status === "grace";
  if (now < expiresAt) return true;

  // The renewal is due and the store has not been heard since: an outage drops nobody for a day.
  const awaitsRenewal = willRenew && checkedAt < expiresAt;
  return awaitsRenewal && now.getTime() < expiresAt.getTime() + RENEWAL_WAIT_MS;
}

/** The highest subscription in force; of equals, the one that lasts longest. */
export function leadingSubscription<S extends SubscriptionState>(
  subscriptions: readonly S[],
  now: Date,
): S | undefined {
  return subscriptions
    .filter((subscription) => grantsAccess(subscription, now))
    .sort(
      (first, second) =>
        tiers.indexOf(second.tier) - tiers.indexOf(first.tier) ||
        second.expiresAt.getTime() - first.expiresAt.getTime(),
    )[0];
}
