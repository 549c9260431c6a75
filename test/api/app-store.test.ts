import { signNotification } from "@brierly/dev/stand-ins/stores/app-store";
import { createAppleSigner } from "@brierly/dev/stand-ins/stores/apple-signer";
import { subscriptionRoutes } from "@brierly/shared/routes/subscriptions";
import { MINUTE_MS } from "@brierly/shared/rules/days";
import { decodeProtectedHeader, generateKeyPair, SignJWT, UnsecuredJWT } from "jose";
import { describe, expect, it } from "vitest";

import { serverForFile } from "../support/server-for-file";
import { buyer, interfere, subscriber, tierOf, verify } from "../support/stores";
import { passTime } from "../support/test-server";

const server = await serverForFile();
const { ledger, change, appleSignatory } = server.standIns.stores;
const { privateKey: strangersKey } = await generateKeyPair("ES256");
const genuineHeader = decodeProtectedHeader(await appleSignatory.sign({}));

const notificationOf = (id: string, forgery = {}) =>
  signNotification(ledger.find(id), { ...appleSignatory, ...forgery });
const deliver = (signedPayload: string) =>
  server.guest.call(subscriptionRoutes.appleNotification, { body: { signedPayload } });

describe("a notification from the App Store", () => {
  it("brings a purchase that the app never reported", async () => {
    const { member, id } = await buyer(server, "apple");
    await deliver(await notificationOf(id));
    expect(await tierOf(member)).toBe("pro");
  });

  it("is acted on later when the store cannot be asked at once", async () => {
    const { member, id } = await buyer(server, "apple");
    const endOutage = interfere(server);
    await expect(deliver(await notificationOf(id))).rejects.toMatchObject({
      code: "upstream_unavailable",
    });

    endOutage();
    await passTime(server, 5 * MINUTE_MS);
    expect(await tierOf(member)).toBe("pro");
  });

  it("is dropped when it repeats, without asking the store", async () => {
    const { id } = await buyer(server, "apple");
    const notification = await notificationOf(id);
    await deliver(notification);

    interfere(server);
    await expect(deliver(notification)).resolves.toBeUndefined();
  });

  it("undoes nothing when it comes late", async () => {
    const { member, id } = await subscriber(server, "apple");
    const lateStart = await notificationOf(id);
    await change(id, { status: "revoked" });
    const lateRefund = await notificationOf(id);

    await deliver(lateStart);
    expect(await tierOf(member)).toBe("free");

    await change(id, { status: "active" });
    await deliver(lateRefund);
    expect(await tierOf(member)).toBe("pro");
  });

  it("is accepted when it is only a test", async () => {
    const test = { notificationType: "TEST", notificationUUID: crypto.randomUUID(), data: {} };
    await expect(deliver(await appleSignatory.sign(test))).resolves.toBeUndefined();
  });
});

describe.each([
  ["leads to another root", { sign: await createAppleSigner({ rootKey: strangersKey }) }],
  ["has an unmarked leaf", { sign: await createAppleSigner({ leafExtension: "1.2.3" }) }],
  [
    "has an unmarked intermediate",
    { sign: await createAppleSigner({ intermediateExtension: "1.2.3" }) },
  ],
  ["is out of date", { sign: await createAppleSigner({ validUntil: new Date("2020-01-01") }) }],
  [
    "borrows the real certificates",
    {
      sign: (payload) => new SignJWT(payload).setProtectedHeader(genuineHeader).sign(strangersKey),
    },
  ],
  ["is missing", { sign: async (payload) => new UnsecuredJWT(payload).encode() }],
  ["is for another app", { bundleId: "com.example.other" }],
])("a signature that %s", (_flaw, forgery) => {
  it("is refused on a notification and on the store's answer", async ({ onTestFinished }) => {
    const { member, receipt, id } = await buyer(server, "apple");
    await expect(deliver(await notificationOf(id, forgery))).rejects.toMatchObject({
      code: "invalid_request",
    });

    const genuine = { ...appleSignatory };
    Object.assign(appleSignatory, forgery);
    onTestFinished(() => void Object.assign(appleSignatory, genuine));
    await expect(verify(member, receipt)).rejects.toMatchObject({ code: "upstream_unavailable" });
    expect(await tierOf(member)).toBe("free");
  });
});
