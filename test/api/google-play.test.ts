import { outage } from "@brierly/dev/stand-ins/interference";
import { DAY_MS, MINUTE_MS } from "@brierly/shared/rules/days";
import { beforeEach, describe, expect, it } from "vitest";

import { serverForFile } from "../support/server-for-file";
import { buyer, interfere, subscriber, tierOf, verify } from "../support/stores";
import { passTime } from "../support/test-server";

const server = await serverForFile();
const { ledger, buy, change } = server.standIns.stores;

/** Lists the payment as voided, while the subscription itself still reads as active. */
function chargeBack(id: string, payment: number) {
  ledger.find(id).refunds.push({ payment, at: server.clock.now().getTime() });
}

beforeEach(() => server.db.deleteFrom("members").execute());

describe("a Google Play purchase", () => {
  it("is acknowledged as soon as it is granted", async () => {
    const { id } = await subscriber(server, "google");
    expect(ledger.find(id).acknowledged).toBe(true);
  });

  it("is granted while acknowledging fails, and acknowledged before Google refunds it", async () => {
    const endOutage = interfere(server, (context, next) =>
      context.req.path.endsWith(":acknowledge") ? outage(context, next) : next(),
    );
    const { member, id } = await subscriber(server, "google");
    await passTime(server, DAY_MS);
    expect([await tierOf(member), ledger.find(id).acknowledged]).toEqual(["pro", false]);

    endOutage();
    await passTime(server, 6 * MINUTE_MS);
    await passTime(server, 4 * DAY_MS);
    expect([await tierOf(member), ledger.find(id).acknowledged]).toEqual(["pro", true]);
  });

  it("grants nothing while its payment is pending, and starts by itself once paid", async () => {
    const { member, receipt, id } = await buyer(server, "google");
    await change(id, { status: "pending" });
    await verify(member, receipt);
    expect([await tierOf(member), ledger.find(id).acknowledged]).toEqual(["free", false]);

    await change(id, { status: "active" });
    await passTime(server, DAY_MS);
    expect([await tierOf(member), ledger.find(id).acknowledged]).toEqual(["pro", true]);
  });

  it("ends for good when another is linked to it, in whichever order they arrive", async () => {
    for (const begin of [subscriber, buyer]) {
      const { member, receipt, id } = await begin(server, "google");
      const { accountToken } = member.user;
      const upgrade = buy({ productId: "brierly.elite.month", accountToken, replaces: id });
      await change(upgrade.originalTransactionId, { status: "expired" });

      expect((await verify(member, upgrade)).tier).toBe("free");
      expect((await verify(member, receipt)).tier).toBe("free");
    }
  });

  it("stays in force while the upgrade linked to it is unpaid", async () => {
    const { member, id } = await subscriber(server, "google");
    const { accountToken } = member.user;
    const upgrade = buy({ productId: "brierly.elite.month", accountToken, replaces: id });
    await change(upgrade.originalTransactionId, { status: "pending" });

    expect((await verify(member, upgrade)).tier).toBe("pro");
  });
});

describe("Google Play's list of refunds", () => {
  it("is read to its last page, and a restore does not undo it", async () => {
    const refunded = await Promise.all([1, 2, 3, 4, 5].map(() => subscriber(server, "google")));
    for (const { id } of refunded) chargeBack(id, 1);
    await passTime(server, 15 * MINUTE_MS);

    for (const { member, receipt } of refunded) {
      expect(await tierOf(member)).toBe("free");
      expect((await verify(member, receipt)).tier).toBe("free");
    }
  });

  it("takes away only the period that was refunded", async () => {
    const { member, id } = await subscriber(server, "google");
    chargeBack(id, 1);
    await passTime(server, 15 * MINUTE_MS);
    await server.settle();
    expect(await tierOf(member)).toBe("free");

    await passTime(server, 32 * DAY_MS);
    await passTime(server, 15 * MINUTE_MS);
    expect(await tierOf(member)).toBe("pro");
  });
});
