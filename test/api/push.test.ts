import { randomUUID } from "node:crypto";

import { fanOutAlerts, MEMBERS_PER_JOB } from "@brierly/api/jobs/fan-out-alerts";
import { sendPushes } from "@brierly/api/jobs/send-pushes";
import { sendMessages } from "@brierly/api/services/messages/send";
import { outage } from "@brierly/dev/stand-ins/interference";
import { authRoutes } from "@brierly/shared/routes/auth";
import { HOUR_MS, MINUTE_MS } from "@brierly/shared/rules/days";
import { sql } from "kysely";
import { afterEach, describe, expect, it } from "vitest";

import { addFan, addFollower, addMatch, untilBlocked } from "../support/match-day";
import { serverForFile } from "../support/server-for-file";
import { passTime } from "../support/test-server";

const server = await serverForFile();
const { gateway } = server.standIns;
const ticketId = randomUUID();

afterEach(() => gateway.interfere(null));

function queueReplies({ id }: { id: string }, length = 1) {
  const message = { memberId: id, content: { kind: "support-reply", ticketId } } as const;
  return sendMessages(
    server,
    Array.from({ length }, () => message),
  );
}

async function reply(member: { id: string }, count?: number) {
  await queueReplies(member, count);
  await server.settle();
}

describe("devices", () => {
  it("each get a push in their platform's form and the member's language", async () => {
    const fan = await addFan(server, { locale: "es" });
    const tablet = await fan.addDevice("android");
    await reply(fan);

    const [{ id: messageId }] = await fan.inbox();
    const data = { path: `/support/${ticketId}`, messageId };
    const { pushes } = await (await fetch(`${server.url}/dev/pushes`)).json();
    const [onIos, onAndroid] = [fan.device, tablet].map((token) =>
      pushes.find((push) => push.token === token),
    );

    expect(onIos).toMatchObject({
      platform: 1,
      topic: "app.brierly",
      title: "Soporte ha respondido",
      data: { body: data },
    });
    expect(onAndroid).toMatchObject({ platform: 2, data: { body: JSON.stringify(data) } });
    expect(onAndroid).not.toHaveProperty("topic");
  });

  it("belong to their latest owner, even for a push that was already waiting", async () => {
    const [seller, buyer] = [await addFan(server), await addFan(server)];
    await queueReplies(seller);
    await buyer.addDevice("ios", seller.device);
    await reply(seller);
    expect(seller.pushes()).toEqual([]);

    await reply(buyer);
    expect(buyer.pushes(seller.device)).toHaveLength(1);
  });

  it("are removed by their own sign-out alone", async () => {
    const subject = randomUUID();
    const [onPhone, onTablet] = [
      await addFan(server, { subject }),
      await addFan(server, { subject }),
    ];
    await onPhone.call(authRoutes.signOut);
    await reply(onTablet);
    expect([onPhone.pushes().length, onTablet.pushes().length]).toEqual([0, 1]);
  });

  it("are at most the latest ten, with tokens of plain characters", async () => {
    const fan = await addFan(server);
    await expect(fan.addDevice("ios", "two\nlines")).rejects.toMatchObject({
      code: "invalid_request",
    });
    const later = await Promise.all(Array.from({ length: 10 }, () => fan.addDevice()));
    await reply(fan);
    expect([fan.device, ...later].filter((token) => fan.pushes(token).length > 0)).toEqual(later);
  });

  it.each([
    ["Unregistered", "removed", 1],
    ["Requested entity was not found.", "removed", 1],
    ["BadDeviceToken", "kept", 2],
    ["ServiceUnavailable", "tried again", 3],
  ])("that fail with %s are %s", async (error, _, attempts) => {
    const fan = await addFan(server);
    const failing = await fan.addDevice();
    gateway.failingTokens.set(failing, error);
    await reply(fan);

    gateway.failingTokens.clear();
    await passTime(server, MINUTE_MS);
    await reply(fan);
    expect([fan.pushes().length, fan.pushes(failing).length]).toEqual([2, attempts]);
  });
});

describe("delivery", () => {
  it("makes a job of each 1,000 pushes, and a call of each 100", async () => {
    const fan = await addFan(server);
    const callSizes: number[] = [];
    gateway.interfere(async (context, next) => {
      callSizes.push((await context.req.json()).notifications.length);
      await next();
    });

    await queueReplies(fan, 1050);
    expect(await server.db.selectFrom("pushBatches").select("id").execute()).toHaveLength(2);
    await server.settle();
    expect(callSizes.sort()).toEqual([...Array.from({ length: 10 }, () => 100), 50]);
    expect(fan.pushes()).toHaveLength(1050);
  });

  it("keeps the message through an outage, and pushes it once within a minute of its end", async () => {
    const fan = await addFan(server);
    gateway.interfere(outage);
    await reply(fan);
    for (let attempt = 0; attempt < 5; attempt++) await passTime(server, 5 * MINUTE_MS);
    expect([(await fan.inbox()).length, fan.pushes().length]).toEqual([1, 0]);

    gateway.interfere(null);
    await passTime(server, 35_000);
    expect(fan.pushes()).toHaveLength(1);
    await passTime(server, MINUTE_MS);
    expect([(await fan.inbox()).length, fan.pushes().length]).toEqual([1, 1]);
    expect(server.logs.join()).not.toContain(fan.device);
  });

  it("leaves a message to the inbox after an hour's outage", async () => {
    const fan = await addFan(server);
    gateway.interfere(outage);
    await reply(fan);
    gateway.interfere(null);
    await passTime(server, HOUR_MS);
    expect([(await fan.inbox()).length, fan.pushes().length]).toEqual([1, 0]);
  });

  it("stores and pushes once, however often its jobs run", async () => {
    const match = await addMatch(server);
    const fan = await addFollower(server, match, { kinds: ["score"] });
    await match.send({ status: "live", scoreHome: 1, scoreAway: 0 });
    const twiceAtOnce = (job: () => Promise<void>) => Promise.all([job(), job()]);

    const alerts = await server.db.selectFrom("alerts").select("id").execute();
    await twiceAtOnce(() => fanOutAlerts(server, { alertIds: alerts.map(({ id }) => id) }));
    expect([await fan.inboxKinds(), fan.pushes()]).toEqual([["score"], []]);

    const batch = await server.db.selectFrom("pushBatches").select("id").executeTakeFirstOrThrow();
    await twiceAtOnce(() => sendPushes(server.dependencies, { batchId: batch.id }));
    await server.settle();
    expect([await fan.inboxKinds(), fan.pushes().length]).toEqual([["score"], 1]);
  });

  it("leaves nobody out of an audience that takes two jobs, whatever their id", async () => {
    const match = await addMatch(server);
    const atTheEdges = ["00", "7f", "80", "ff"].map(([first, rest]) => first.padEnd(32, rest));
    const ids = [...atTheEdges, ...Array.from({ length: MEMBERS_PER_JOB }, () => randomUUID())];
    await sql`
      with crowd as (
        insert into members (id, auth_provider, subject_hash, subject_sealed, timezone, locale, created_at)
        select id, 'apple', uuid_send(id), '', 'UTC', 'en', now() from unnest(${ids}::uuid[]) id
        returning id
      ), paid as (
        insert into subscriptions (
          member_id, store, transaction_hash, transaction_sealed, product_id, tier, period,
          status, will_renew, expires_at, checked_at
        )
        select id, 'apple', uuid_send(id), '', '', 'pro', 'month', 'grace', true, now(), now() from crowd
      )
      insert into alert_rules (member_id, event_id, kinds) select id, ${match.id}, '{score}' from crowd
    `.execute(server.db);

    await match.play(10, 1, 0);
    const told = sql`select from inbox_messages where member_id = any(${ids})`;
    expect((await told.execute(server.db)).rows.length).toBe(ids.length);
  });

  it("is not held up by a recipient who deletes their account at that moment", async () => {
    const match = await addMatch(server);
    const rule = { kinds: ["score"] };
    const [leaver, fan] = [
      await addFollower(server, match, rule),
      await addFollower(server, match, rule),
    ];
    await match.play(0, 0, 0);
    await match.send({ status: "live", scoreHome: 1, scoreAway: 0 });

    const [jobs] = await server.db.transaction().execute(async (db) => {
      await db.deleteFrom("members").where("id", "=", leaver.id).execute();
      const settling = server.settle();
      await untilBlocked(server, 1);
      return [settling];
    });
    await jobs;
    expect([fan.pushes().length, leaver.pushes().length]).toEqual([1, 0]);
  });
});
