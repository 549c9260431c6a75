import { randomUUID } from "node:crypto";

import { purchaseRoutes } from "@brierly/dev/purchases/routes";
import { alertRoutes } from "@brierly/shared/routes/alerts";
import { analysisRoutes } from "@brierly/shared/routes/analyses";
import { followRoutes } from "@brierly/shared/routes/follows";
import { inboxRoutes } from "@brierly/shared/routes/inbox";
import { subscriptionRoutes } from "@brierly/shared/routes/subscriptions";
import { describe, expect, it } from "vitest";

import { contractTargets, signIn } from "./targets";

const refusedWith = (code: string, call: Promise<unknown>) =>
  expect(call).rejects.toMatchObject({ code });

describe.each(await contractTargets())("$name", ({ api }) => {
  async function signInPro() {
    const member = await signIn(api);
    const order = { productId: "brierly.pro.month", accountToken: member.user.accountToken };
    const body = await api.call(purchaseRoutes.buy, { body: order });
    await member.call(subscriptionRoutes.verify, { body });
    return member;
  }

  it("gives Free an inbox and a device, but no follows or rules", async () => {
    const { call } = await signIn(api);
    await call(alertRoutes.registerDevice, { body: { token: randomUUID(), platform: "android" } });
    await call(inboxRoutes.markAllRead, { body: { upToId: 1 } });

    expect(await call(inboxRoutes.list, { query: {} })).toEqual({ messages: [], nextCursor: null });
    expect(await call(inboxRoutes.unread)).toEqual({ unread: 0 });
    await refusedWith("not_found", call(inboxRoutes.markRead, { params: { id: 1 } }));
    await refusedWith("tier_required", call(followRoutes.list, { query: {} }));
    await refusedWith("tier_required", call(alertRoutes.save, { body: { rules: [] } }));
  });

  it("makes, changes and removes a follow", async () => {
    const {
      call,
      analysisIds: [id],
    } = await signInPro();
    await refusedWith("locked", call(followRoutes.save, { body: { analysisId: id } }));
    await call(analysisRoutes.unlock, { params: { id } });

    const { follow } = await call(followRoutes.save, { body: { analysisId: id } });
    expect(follow).toMatchObject({
      predictedLabel: "home",
      outcome: "pending",
      event: { id, unlocked: true },
    });
    await call(followRoutes.save, { body: { analysisId: id, predictedLabel: "draw" } });
    expect(await call(followRoutes.list, { query: {} })).toMatchObject({
      follows: [{ ...follow, predictedLabel: "draw" }],
      hitRate: null,
      bySport: [{ sportId: "football", pending: 1 }],
    });
    expect((await call(followRoutes.list, { query: { stage: "finished" } })).follows).toEqual([]);

    await call(followRoutes.remove, { params: { id: follow.id } });
    expect(await call(followRoutes.ofAnalysis, { params: { id } })).toEqual({ follow: null });
  });

  it("replaces the alert rules", async () => {
    const {
      call,
      analysisIds: [eventId],
    } = await signInPro();
    const rules = [
      { eventId: null, kinds: ["score"], quietStart: "23:00", quietEnd: "07:00" },
      { eventId, kinds: ["kickoff", "shift"], quietStart: null, quietEnd: null },
    ];
    await call(alertRoutes.save, { body: { rules: [{ kinds: ["injury"] }] } });
    expect(await call(alertRoutes.save, { body: { rules } })).toEqual({ rules });
    await refusedWith(
      "not_found",
      call(alertRoutes.save, { body: { rules: [{ eventId: randomUUID(), kinds: [] }] } }),
    );

    expect(await call(alertRoutes.read, { query: {} })).toMatchObject({
      rules,
      events: [{ event: { id: eventId }, covered: false }],
    });
  });
});
