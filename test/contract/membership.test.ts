import { randomUUID } from "node:crypto";

import { purchaseRoutes } from "@brierly/dev/purchases/routes";
import { accountRoutes } from "@brierly/shared/routes/account";
import { analysisRoutes } from "@brierly/shared/routes/analyses";
import { meRoutes } from "@brierly/shared/routes/me";
import { subscriptionRoutes } from "@brierly/shared/routes/subscriptions";
import { describe, expect, it } from "vitest";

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

  it("exports a member's records, and deletes them", async () => {
    const subject = randomUUID();
    const { call, user, analysisIds } = await signIn(api, subject);
    const [id] = analysisIds;
    await call(analysisRoutes.unlock, { params: { id } });
    await call(subscriptionRoutes.verify, { body: await buyPro(user) });
    expect(await call(accountRoutes.export)).toMatchObject({
      user: { id: user.id },
      records: { unlocks: [{ eventId: id }] },
      events: [{ id }],
    });

    await call(accountRoutes.delete);
    await expect(call(meRoutes.read)).rejects.toMatchObject({ code: "unauthenticated" });
    const fresh = await signIn(api, subject);
    expect(await fresh.call(meRoutes.quota)).toMatchObject({ limit: 3, used: 0 });
  });
});
