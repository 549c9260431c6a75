import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { paidTiers } from "../products";
import { subscriptionStatuses } from "../schemas/user";
import { highestTier } from "../tiers";
import { HOUR_MS } from "./days";
import { grantsAccess, leadingSubscription } from "./subscriptions";

const hour = (hours: number) => new Date(hours * HOUR_MS);
const renewing = {
  tier: "pro",
  status: "active",
  willRenew: true,
  expiresAt: hour(0),
  checkedAt: hour(-1),
} as const;

describe("grantsAccess", () => {
  it.each([
    ["before expiry", {}, -1, true],
    ["while a renewal is unconfirmed", {}, 23.9, true],
    ["after a day without word", {}, 24, false],
    ["once the store has answered without a renewal", { checkedAt: hour(1) }, 2, false],
    ["at the expiry of a cancelled plan", { willRenew: false }, 0, false],
    ["in grace", { status: "grace" }, 100, true],
    ["when expired early", { status: "expired" }, -1, false],
    ["when revoked", { status: "revoked" }, -1, false],
  ] as const)("%s", (_case, change, hours, expected) => {
    expect(grantsAccess({ ...renewing, ...change }, hour(hours))).toBe(expected);
  });
});

describe("leadingSubscription", () => {
  const instant = fc.integer({ min: -50, max: 50 }).map(hour);
  const subscription = fc.record({
    tier: fc.constantFrom(...paidTiers),
    status: fc.constantFrom(...subscriptionStatuses),
    willRenew: fc.boolean(),
    expiresAt: instant,
    checkedAt: instant,
  });

  it("has the highest tier among those that grant access", () => {
    fc.assert(
      fc.property(fc.array(subscription), instant, (held, now) => {
        const granted = held.filter((each) => grantsAccess(each, now)).map((each) => each.tier);
        expect(leadingSubscription(held, now)?.tier ?? "free").toBe(highestTier(granted));
      }),
    );
  });
});
