import { randomUUID } from "node:crypto";

import { sendMessage } from "@brierly/api/services/messages/send";
import { accountRoutes } from "@brierly/shared/routes/account";
import { inboxRoutes } from "@brierly/shared/routes/inbox";
import { meRoutes } from "@brierly/shared/routes/me";
import { DAY_MS } from "@brierly/shared/rules/days";
import { expect, it } from "vitest";

import { addFan, addFollower, addMatch } from "../support/match-day";
import { serverForFile } from "../support/server-for-file";
import { passTime } from "../support/test-server";

const server = await serverForFile({ settings: { PUSH_GATEWAY_URL: undefined } });

async function fanWithReplies(count: number) {
  const fan = await addFan(server, { tier: "free" });
  const ticketIds = Array.from({ length: count }, () => randomUUID());
  for (const ticketId of ticketIds) {
    await sendMessage(server, fan.id, { kind: "support-reply", ticketId });
  }
  const unread = async () => (await fan.call(inboxRoutes.unread)).unread;
  return { fan, ticketIds, unread };
}

async function fanWithGoal(locale?: string) {
  const match = await addMatch(server);
  const fan = await addFollower(server, match, { kinds: ["score"] }, { locale });
  await match.play(10, 1, 0);
  return { fan, match };
}

it("is all that a message reaches when there is no gateway", async () => {
  const { fan } = await fanWithGoal();
  expect(await fan.inboxKinds()).toEqual(["score"]);
  expect(fan.pushes()).toEqual([]);
  expect(await server.db.selectFrom("pushBatches").select("id").execute()).toEqual([]);
});

it("is written in the language that the member reads now", async () => {
  const { fan, match } = await fanWithGoal("es-MX");
  expect(await fan.inbox()).toMatchObject([{ title: `Gol de ${match.home}, 1–0` }]);
  await fan.call(meRoutes.update, { body: { locale: "en" } });
  expect(await fan.inbox()).toMatchObject([{ title: `Goal for ${match.home}, 1–0` }]);
});

it("lists the newest first, a page at a time", async () => {
  const { fan, ticketIds } = await fanWithReplies(3);
  const first = await fan.call(inboxRoutes.list, { query: { limit: 2 } });
  const second = await fan.call(inboxRoutes.list, {
    query: { limit: 2, cursor: first.nextCursor },
  });

  const paths = [...first.messages, ...second.messages].map(({ path }) => path);
  expect(paths).toEqual(ticketIds.map((id) => `/support/${id}`).reverse());
  expect(second.nextCursor).toBeNull();
});

it("counts what is unread, and marks only what its own member has seen", async () => {
  const { fan, unread } = await fanWithReplies(3);
  const { fan: other } = await fanWithReplies(0);
  const [oldest, middle, newest] = await fan.inbox();

  await expect(other.call(inboxRoutes.markRead, { params: oldest })).rejects.toMatchObject({
    code: "not_found",
  });
  await other.call(inboxRoutes.markAllRead, { body: { upToId: newest.id } });
  expect(await unread()).toBe(3);

  await fan.call(inboxRoutes.markRead, { params: middle });
  await fan.call(inboxRoutes.markRead, { params: middle });
  expect(await unread()).toBe(2);
  await fan.call(inboxRoutes.markAllRead, { body: { upToId: middle.id } });
  expect((await fan.inbox()).map(({ read }) => read)).toEqual([true, true, false]);
});

it("is exported with its values, but no probabilities", async () => {
  const { fan, match } = await fanWithGoal();
  const { inboxMessages } = (await fan.call(accountRoutes.export)).records;
  expect(inboxMessages).toMatchObject([
    { eventId: match.id, content: { score: { home: 1, away: 0 } } },
  ]);
  expect(JSON.stringify(inboxMessages)).not.toMatch(/":0\.\d/);
});

it("keeps a message for 90 days", async () => {
  const { fan } = await fanWithGoal();
  await passTime(server, 89 * DAY_MS);
  expect(await fan.inboxKinds()).toEqual(["score"]);

  await passTime(server, 2 * DAY_MS);
  expect(await fan.inbox()).toEqual([]);
  expect(await server.db.selectFrom("alerts").select("id").execute()).toEqual([]);
});
