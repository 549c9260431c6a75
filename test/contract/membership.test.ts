import { randomUUID } from "node:crypto";

import { purchaseRoutes } from "@brierly/dev/purchases/routes";
import { accountRoutes } from "@brierly/shared/routes/account";
import { alertRoutes } from "@brierly/shared/routes/alerts";
import { analysisRoutes } from "@brierly/shared/routes/analyses";
import { eventRoutes } from "@brierly/shared/routes/events";
import { followRoutes } from "@brierly/shared/routes/follows";
import { meRoutes } from "@brierly/shared/routes/me";
import { subscriptionRoutes } from "@brierly/shared/routes/subscriptions";
import { describe, expect, it, vi } from "vitest";

import { contractTargets, signIn } from "./targets";

describe.each(await contractTargets())("$name", ({ api }) => {
  const buyPro = ({ accountToken }) =>
    api.call(purchaseRoutes.buy, { body: { productId: "brierly.pro.month", accountToken } });

  it("grants a purchase to its buyer alone, until it expires", async () => {
    const [buyer, other] = [await signIn(api), await signIn(api)];
    const body = await buyPro(buyer.user);

    await expect(other.call(subscriptionRoutes.verify, { body })).rejects.toMatchObject({
      code: "purchase_owned",
    });
    expect((await buyer.call(subscriptionRoutes.verify, { body })).user).toMatchObject({
      tier: "pro",
      tierExpiresAt: body.expiresAt,
      plan: { period: "month", status: "active" },
    });
    expect((await buyer.call(meRoutes.quota)).limit).toBeNull();

    const params = { id: body.originalTransactionId };
    await api.call(purchaseRoutes.change, { params, body: { status: "expired" } });
    expect((await buyer.call(subscriptionRoutes.verify, { body })).user.tier).toBe("free");
  });

  it("names the member's tier on an answer and on a refusal", async () => {
    const { call, user, token } = await signIn(api);
    const onTier = vi.fn();
    await expect(api.call(followRoutes.list, { query: {} }, { token, onTier })).rejects.toThrow();
    await call(subscriptionRoutes.verify, { body: await buyPro(user) });
    await api.call(eventRoutes.list, { query: {} }, { token, onTier });
    await api.call(eventRoutes.list, { query: {} }, { onTier });
    expect(onTier.mock.calls).toEqual([["free"], ["pro"]]);
  });

  it("exports a member's records, and deletes them", async () => {
    const subject = randomUUID();
    const { call, user, analysisIds } = await signIn(api, subject);
    const [id] = analysisIds;
    await call(analysisRoutes.unlock, { params: { id } });
    await call(subscriptionRoutes.verify, { body: await buyPro(user) });
    await call(followRoutes.save, { body: { analysisId: id, predictedLabel: "away" } });
    await call(alertRoutes.save, { body: { rules: [{ kinds: ["score"] }] } });
    expect(await call(accountRoutes.export)).toMatchObject({
      user: { id: user.id },
      records: {
        unlocks: [{ eventId: id }],
        follows: [{ eventId: id, predictedLabel: "away" }],
        alertRules: [{ kinds: ["score"] }],
      },
      events: [{ id }],
    });

    await call(accountRoutes.delete);
    await expect(call(meRoutes.read)).rejects.toMatchObject({ code: "unauthenticated" });
    const fresh = await signIn(api, subject);
    expect(await fresh.call(meRoutes.quota)).toMatchObject({ limit: 3, used: 0 });
  });
});
