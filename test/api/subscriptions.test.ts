import { subscribe } from "@brierly/dev/backend/subscribe";
import { purchaseRoutes } from "@brierly/dev/purchases/routes";
import { accountRoutes } from "@brierly/shared/routes/account";
import { DAY_MS, MINUTE_MS } from "@brierly/shared/rules/days";
import { stores } from "@brierly/shared/schemas/user";
import { beforeEach, describe, expect, it } from "vitest";

import { serverForFile } from "../support/server-for-file";
import { buyer, PRO, subscriber, tierOf, userOf, verify } from "../support/stores";
import { passTime } from "../support/test-server";

const server = await serverForFile();
const { buy, change } = server.standIns.stores;

beforeEach(() => server.db.deleteFrom("members").execute());

describe.each(stores)("a purchase from %s", (store) => {
  it.each([true, false])("grants its tier (sandbox: %s)", async (sandbox) => {
    const member = await server.signIn();
    const receipt = await server.guest.call(purchaseRoutes.buy, {
      body: { store, sandbox, productId: PRO, accountToken: member.user.accountToken },
    });

    expect(await verify(member, receipt)).toMatchObject({
      tier: "pro",
      tierExpiresAt: receipt.expiresAt,
      plan: { store, productId: PRO, period: "month", status: "active", willRenew: true },
    });
    expect(await server.db.selectFrom("subscriptions").select("environment").execute()).toEqual([
      { environment: sandbox ? "sandbox" : "production" },
    ]);
  });

  it("grants what the store says, whatever the receipt says", async () => {
    const { member, receipt } = await buyer(server, store, "brierly.starter.month");
    const altered = { productId: "brierly.elite.year", expiresAt: "2099-01-01T00:00:00Z" };

    expect(await verify(member, { ...receipt, ...altered })).toMatchObject({
      tier: "starter",
      tierExpiresAt: receipt.expiresAt,
    });
  });

  it("is refused when the store never sold it, or it is no product of ours", async () => {
    const { member, receipt } = await buyer(server, store, "brierly.lifetime");
    const withId = (originalTransactionId: string) =>
      verify(member, { store, originalTransactionId });

    await expect(verify(member, receipt)).rejects.toMatchObject({ code: "not_found" });
    await expect(withId("2000000000000001")).rejects.toMatchObject({ code: "not_found" });
    await expect(withId("../voidedpurchases")).rejects.toMatchObject({ code: "invalid_request" });
    expect(await tierOf(member)).toBe("free");
  });

  it("belongs to the member whose token it carries, even if another sends it first", async () => {
    const { member, receipt } = await buyer(server, store);
    const other = await server.signIn();

    await expect(verify(other, receipt)).rejects.toMatchObject({ code: "purchase_owned" });
    expect((await verify(member, receipt)).tier).toBe("pro");
    await expect(verify(other, receipt)).rejects.toMatchObject({ code: "purchase_owned" });
    expect(await tierOf(other)).toBe("free");
  });

  it("can be ordered with no store named, and a change by hand arrives at once", async () => {
    const member = await server.signIn();
    const { call } = server.guest;
    const body = { productId: PRO, accountToken: member.user.accountToken };
    const receipt = await call(purchaseRoutes.buy, { body });
    expect((await verify(member, { ...receipt, store })).plan).toMatchObject({ store });

    const params = { id: receipt.originalTransactionId };
    for (const status of ["grace", "expired", "active", "revoked"] as const) {
      await call(purchaseRoutes.change, { params, body: { status } });
      const { records } = await member.call(accountRoutes.export);
      expect(records.subscriptions).toMatchObject([{ status }]);
    }
  });

  it("renews without a word from the app", async () => {
    const { member, receipt } = await subscriber(server, store);
    await passTime(server, 70 * DAY_MS);

    const { tier, tierExpiresAt } = await userOf(member);
    expect(tier).toBe("pro");
    expect(Date.parse(tierExpiresAt) - Date.parse(receipt.expiresAt)).toBeGreaterThan(56 * DAY_MS);
  });

  it("lasts to the end of its period once cancelled, and no longer", async () => {
    const { member, receipt, id } = await subscriber(server, store);
    await change(id, { willRenew: false });
    await server.travelTo(new Date(Date.parse(receipt.expiresAt) - MINUTE_MS));
    expect(await userOf(member)).toMatchObject({ tier: "pro", plan: { willRenew: false } });

    server.clock.set(new Date(receipt.expiresAt));
    expect(await userOf(member)).toMatchObject({ tier: "free", plan: null, tierExpiresAt: null });
  });

  it("keeps its tier in grace, until the grace runs out", async () => {
    const { member, id } = await subscriber(server, store);
    await change(id, { status: "grace" });
    await passTime(server, 10 * DAY_MS);
    expect(await userOf(member)).toMatchObject({ tier: "pro", plan: { status: "grace" } });

    await passTime(server, 7 * DAY_MS);
    expect(await tierOf(member)).toBe("free");
  });

  it.each(["expired", "revoked"] as const)("grants nothing once %s", async (status) => {
    const { member, id } = await subscriber(server, store);
    await change(id, { status });
    await passTime(server, 15 * MINUTE_MS);

    expect(await tierOf(member)).toBe("free");
    expect((await member.call(accountRoutes.export)).records.subscriptions).toMatchObject([
      { status },
    ]);
  });

  it.each(["on_hold", "paused"] as const)("comes back by itself after %s", async (status) => {
    const { member, receipt, id } = await subscriber(server, store);
    await change(id, { status });
    expect((await verify(member, receipt)).tier).toBe("free");

    server.standIns.stores.ledger.change(id, { status: "active" });
    await passTime(server, DAY_MS);
    expect(await tierOf(member)).toBe("pro");
  });

  it("is upgraded at once, and downgraded at the next renewal", async () => {
    const { member, id } = await subscriber(server, store);
    const { accountToken } = member.user;

    const upgrade = buy({ productId: "brierly.elite.month", accountToken, replaces: id });
    expect((await verify(member, upgrade)).tier).toBe("elite");

    const replaces = upgrade.originalTransactionId;
    const downgrade = buy({ productId: "brierly.starter.month", accountToken, replaces });
    expect((await verify(member, downgrade)).tier).toBe("elite");
    await passTime(server, 32 * DAY_MS);
    expect(await tierOf(member)).toBe("starter");
  });

  it("stays its member's when upgraded outside the app, with no token", async () => {
    const { member, id } = await subscriber(server, store);
    const upgrade = buy({ productId: "brierly.elite.month", replaces: id });
    expect((await verify(member, { ...upgrade, automatic: true })).tier).toBe("elite");
  });

  it("is released by deletion, and taken over only when the next member restores", async () => {
    const { member, receipt, id } = await subscriber(server, store);
    await member.call(accountRoutes.delete);
    const next = await server.signIn();

    await change(id, { status: "active" });
    await verify(next, { ...receipt, automatic: true });
    await passTime(server, DAY_MS);
    expect(await tierOf(next)).toBe("free");

    expect((await verify(next, receipt)).tier).toBe("pro");
    await passTime(server, 40 * DAY_MS);
    expect(await tierOf(next)).toBe("pro");
  });

  it("goes to exactly one of several members who restore it together", async () => {
    const { member, receipt } = await subscriber(server, store);
    await member.call(accountRoutes.delete);
    const rivals = await Promise.all([1, 2, 3, 4].map(() => server.signIn()));

    const outcomes = await Promise.all(
      rivals.map((rival) =>
        verify(rival, receipt).then(
          (user) => user.tier,
          (error) => error.code,
        ),
      ),
    );
    expect(outcomes.sort()).toEqual(["pro", "purchase_owned", "purchase_owned", "purchase_owned"]);
  });
});

it("gives a released App Store purchase to its receipt, however old, and not to its id", async () => {
  const { member, receipt } = await subscriber(server, "apple");
  await member.call(accountRoutes.delete);
  await passTime(server, 32 * DAY_MS);
  const [guesser, holder] = [await server.signIn(), await server.signIn()];

  const nearMiss = new Date(Date.parse(receipt.expiresAt) + 1000).toISOString();
  for (const expiresAt of [undefined, null, "soon", nearMiss]) {
    await expect(verify(guesser, { ...receipt, expiresAt })).rejects.toMatchObject({
      code: "purchase_owned",
    });
  }
  expect((await verify(holder, receipt)).tier).toBe("pro");
});

it("gives the highest tier among the subscriptions in force", async () => {
  const { member, id } = await subscriber(server, "apple", "brierly.elite.month");
  const { accountToken } = member.user;
  const lower = buy({ store: "google", productId: "brierly.starter.year", accountToken });
  expect((await verify(member, lower)).tier).toBe("elite");

  await server.guest.call(purchaseRoutes.change, { params: { id }, body: { status: "revoked" } });
  expect(await tierOf(member)).toBe("starter");
});

it("renews more subscriptions than one batch holds", async () => {
  const member = await server.signIn();
  const payer = { ...member.user, authProvider: "google" } as const;
  await Promise.all(Array.from({ length: 50 }, () => subscribe(server, payer, PRO)));
  await passTime(server, 32 * DAY_MS);

  const rows = await server.db.selectFrom("subscriptions").select("expiresAt").execute();
  expect(rows.filter(({ expiresAt }) => expiresAt > server.clock.now())).toHaveLength(50);
});
