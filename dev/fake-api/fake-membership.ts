import { ApiError } from "@brierly/shared/errors";
import { planOf } from "@brierly/shared/products";
import { accountRoutes, type AccountExport } from "@brierly/shared/routes/account";
import { subscriptionRoutes } from "@brierly/shared/routes/subscriptions";
import type { User } from "@brierly/shared/schemas/user";

import { isInForce, receiptOf, type Purchase } from "../purchases/purchase";
import { purchaseRoutes } from "../purchases/routes";
import { fake, type FakeEndpoint } from "./fake-router";
import type { FakeMember, FakeState } from "./fake-state";

export function entitlementOf(purchase?: Purchase): Pick<User, "tier" | "tierExpiresAt" | "plan"> {
  const plan = purchase && isInForce(purchase) && planOf(purchase.productId);
  if (!plan) return { tier: "free", tierExpiresAt: null, plan: null };

  const { store, productId, willRenew } = purchase;
  const status = purchase.status === "grace" ? "grace" : "active";
  return {
    tier: plan.tier,
    tierExpiresAt: receiptOf(purchase).expiresAt,
    plan: { store, productId, period: plan.period, status, willRenew },
  };
}

function exportOf(member: FakeMember, events: FakeState["events"]): AccountExport {
  const { user, alertRules, tickets } = member;
  const unlocks = [...member.unlockedIds].map((eventId) => ({ eventId }));
  const follows = [...member.follows].map(([eventId, { predictedLabel, outcome, createdAt }]) => ({
    eventId,
    predictedLabel,
    outcome,
    createdAt,
  }));
  const namedIds = [...unlocks, ...alertRules].map(({ eventId }) => eventId);
  return {
    exportedAt: new Date().toISOString(),
    user,
    records: { unlocks, follows, alertRules, tickets },
    events: events.filter(({ id }) => namedIds.includes(id)),
  };
}

export function fakeMembership({ members, sessions, events, ledger }: FakeState): FakeEndpoint[] {
  let storesAreDown = false;

  function verify(user: User, transactionId: string): User {
    if (storesAreDown) throw new ApiError("upstream_unavailable", "The store did not answer.");
    const purchase = ledger.find(transactionId);
    if (!purchase) throw new ApiError("not_found", "The store knows no such purchase.");

    const users = [...members.values()].map((member) => member.user);
    const owner = users.find(({ accountToken }) => accountToken === purchase.accountToken) ?? user;
    if (owner !== user) throw new ApiError("purchase_owned", "It belongs to another account.");
    return Object.assign(user, entitlementOf(purchase));
  }

  return [
    fake(purchaseRoutes.buy, ({ body }) => receiptOf(ledger.buy(body))),
    fake(purchaseRoutes.change, ({ params, body }) => receiptOf(ledger.change(params.id, body))),
    fake(purchaseRoutes.outage, ({ body }) => void (storesAreDown = body.down)),
    fake(purchaseRoutes.list, ({ query }) => ({
      receipts: ledger.inForceFor(query.accountTokens.split(",")).map(receiptOf),
    })),
    fake(subscriptionRoutes.verify, ({ member, body }) => ({
      user: verify(member.user, body.originalTransactionId),
    })),
    fake(accountRoutes.export, ({ member }) => exportOf(member, events)),
    fake(accountRoutes.delete, ({ member }) => {
      for (const register of [members, sessions]) {
        for (const [key, holder] of register) if (holder === member) register.delete(key);
      }
    }),
  ];
}
