import { EventEmitter, once } from "node:events";

import { subscriptionRoutes } from "@brierly/shared/routes/subscriptions";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@brierly/shared/rules/days";
import { stores } from "@brierly/shared/schemas/user";
import { beforeEach, describe, expect, it } from "vitest";

import { serverForFile } from "../support/server-for-file";
import { buyer, interfere, subscriber, tierOf, verify } from "../support/stores";
import { passTime } from "../support/test-server";

const server = await serverForFile();
const impatientServer = await serverForFile({ settings: { STORE_TIMEOUT_MS: "50" } });
const credentials = Object.keys(server.standIns.environment).filter((name) =>
  /^(APP_STORE|PLAY)_/.test(name),
);
const serverWithoutStores = await serverForFile({
  settings: Object.fromEntries(credentials.map((name) => [name, undefined])),
});
const unavailable = { code: "upstream_unavailable" };

beforeEach(() => server.db.deleteFrom("members").execute());

describe.each(stores)("when %s", (store) => {
  it("is down, the member stays signed in and the purchase arrives afterwards", async () => {
    const { member, receipt } = await buyer(server, store);
    const endOutage = interfere(server);
    await expect(verify(member, receipt)).rejects.toMatchObject(unavailable);
    await passTime(server, HOUR_MS);
    expect(await tierOf(member)).toBe("free");

    endOutage();
    await passTime(server, 6 * MINUTE_MS);
    expect(await tierOf(member)).toBe("pro");
    expect(await server.db.selectFrom("pendingReceipts").select("id").execute()).toEqual([]);
  });

  it("is too slow, the call is given up and the receipt is kept", async () => {
    const { member, receipt } = await buyer(impatientServer, store);
    interfere(impatientServer, async (context) => {
      await once(context.req.raw.signal, "abort");
      return context.body(null);
    });

    await expect(verify(member, receipt)).rejects.toMatchObject(unavailable);
    const kept = await impatientServer.db
      .selectFrom("pendingReceipts")
      .select("memberId")
      .execute();
    expect(kept).toContainEqual({ memberId: member.id });
  });

  it("limits our rate, it is left alone for as long as it asks", async () => {
    const { member, receipt } = await buyer(server, store);
    const inTenMinutes = { apple: server.clock.now().getTime() + 10 * MINUTE_MS, google: 600 };
    const endLimit = interfere(server, async (context) =>
      context.json({ errorCode: 4_290_000 }, 429, { "Retry-After": String(inTenMinutes[store]) }),
    );
    await expect(verify(member, receipt)).rejects.toMatchObject(unavailable);

    endLimit();
    await passTime(server, 8 * MINUTE_MS);
    expect(await tierOf(member)).toBe("free");
    await passTime(server, 6 * MINUTE_MS);
    expect(await tierOf(member)).toBe("pro");
  });

  it("is down at renewal time, nobody is dropped for 24 hours", async () => {
    const { member, receipt } = await subscriber(server, store);
    const endOutage = interfere(server);
    await server.travelTo(new Date(Date.parse(receipt.expiresAt) + 23 * HOUR_MS));
    expect(await tierOf(member)).toBe("pro");
    await passTime(server, HOUR_MS);
    expect(await tierOf(member)).toBe("free");

    endOutage();
    await passTime(server, 6 * MINUTE_MS);
    expect(await tierOf(member)).toBe("pro");
  });

  it("stops knowing a purchase, the period that was paid for is honoured", async () => {
    const { member } = await subscriber(server, store);
    interfere(server, async (context, next) =>
      context.req.path.includes("/subscriptions")
        ? context.json({ errorCode: 4_040_010 }, 404)
        : next(),
    );
    await passTime(server, 2 * DAY_MS);
    expect(await tierOf(member)).toBe("pro");
    await passTime(server, 30 * DAY_MS);
    expect(await tierOf(member)).toBe("free");
  });

  it("answers out of order, the older answer does not replace the newer", async () => {
    const { member, receipt, id } = await subscriber(server, store);
    const delay = new EventEmitter();
    const stopDelaying = interfere(server, async (context, next) => {
      await next();
      if (!context.res.ok) return;
      delay.emit("holding");
      await once(delay, "release");
    });
    const overtaken = verify(member, receipt);
    await once(delay, "holding");

    stopDelaying();
    await server.standIns.stores.change(id, { status: "expired" });
    await verify(member, receipt);
    delay.emit("release");
    expect((await overtaken).tier).toBe("free");
  });

  it("is not set up, verifying answers 503", async () => {
    const { member, receipt } = await buyer(serverWithoutStores, store);
    await expect(verify(member, receipt)).rejects.toMatchObject(unavailable);
  });
});

it("without stores, refuses notifications and sweeps in silence", async () => {
  const { guest, db, logs, clock } = serverWithoutStores;
  await expect(
    guest.call(subscriptionRoutes.appleNotification, { body: { signedPayload: "a.b.c" } }),
  ).rejects.toMatchObject(unavailable);

  await serverWithoutStores.signIn({ tier: "pro" });
  await db.updateTable("subscriptions").set({ dueAt: clock.now() }).execute();
  logs.length = 0;
  await passTime(serverWithoutStores, DAY_MS);
  expect(logs).toEqual([]);
});
