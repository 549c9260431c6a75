import { analysisRoutes } from "@brierly/shared/routes/analyses";
import { meRoutes } from "@brierly/shared/routes/me";
import { beforeEach, expect, it } from "vitest";

import { addEvent, addEvents } from "../support/events";
import type { TestMember } from "../support/members";
import { serverForFile } from "../support/server-for-file";
import { TEST_NOW } from "../support/test-server";

const server = await serverForFile();
const eventIds = await addEvents(server, 50);

const unlock = (member: TestMember, id: string) =>
  member.call(analysisRoutes.unlock, { params: { id } });
const open = (member: TestMember, id: string) =>
  member.call(analysisRoutes.read, { params: { id } });
const unlockFirst = (member: TestMember, count: number) =>
  Promise.allSettled(eventIds.slice(0, count).map((id) => unlock(member, id)));

beforeEach(() => server.clock.set(new Date(TEST_NOW)));

it("grants exactly 3 of fifty parallel unlocks by a Free member", async () => {
  const member = await server.signIn();
  const attempts = await unlockFirst(member, 50);

  const refusals = attempts.flatMap((attempt) =>
    attempt.status === "rejected" ? attempt.reason.code : [],
  );
  expect(refusals).toEqual(Array(47).fill("quota_exhausted"));
  expect(await member.call(meRoutes.quota)).toMatchObject({ used: 3, remaining: 0 });
});

it("charges once for parallel unlocks of one analysis", async () => {
  const member = await server.signIn();
  await Promise.all(Array.from({ length: 10 }, () => unlock(member, eventIds[0])));

  expect(await member.call(meRoutes.quota)).toMatchObject({ used: 1 });
});

it("resets at Monday 00:00 in the member's zone, and locks last week's analyses", async () => {
  const member = await server.signIn({ tier: "starter", timezone: "America/New_York" });
  await unlockFirst(member, 10);

  server.clock.set(new Date("2027-03-14T23:59:00-04:00"));
  expect(await member.call(meRoutes.quota)).toMatchObject({
    remaining: 0,
    resetsAt: "2027-03-15T04:00:00.000Z",
  });

  server.clock.set(new Date("2027-03-15T00:00:00-04:00"));
  expect(await member.call(meRoutes.quota)).toMatchObject({ remaining: 10 });
  await expect(open(member, eventIds[0])).rejects.toMatchObject({ code: "locked" });
});

it.each([
  ["east", "America/Los_Angeles", "Pacific/Auckland"],
  ["west", "Pacific/Auckland", "America/Los_Angeles"],
])("gives no second allowance for moving %s", async (_direction, from, to) => {
  const member = await server.signIn({ timezone: from });
  await unlockFirst(member, 3);
  await member.call(meRoutes.update, { body: { timezone: to } });

  // Monday in Auckland, and still Sunday in Los Angeles.
  server.clock.set(new Date("2027-03-14T18:00:00Z"));
  await expect(unlock(member, eventIds[3])).rejects.toMatchObject({ code: "quota_exhausted" });
});

it("counts unlocks after an upgrade and keeps them after a downgrade", async () => {
  const member = await server.signIn();
  await unlockFirst(member, 3);
  await member.setTier("starter");
  expect(await member.call(meRoutes.quota)).toMatchObject({ limit: 10, remaining: 7 });

  await member.setTier("pro");
  await unlockFirst(member, 12);
  expect(await member.call(meRoutes.quota)).toMatchObject({
    limit: null,
    used: 12,
    remaining: null,
  });

  await member.setTier("free");
  expect(await member.call(meRoutes.quota)).toMatchObject({ limit: 3, used: 12, remaining: 0 });
  await expect(open(member, eventIds[11])).resolves.toHaveProperty("analysis.metrics", {});
});

it("says when an unlock ends before the start, and opens the finished event free", async () => {
  const member = await server.signIn();
  const nextWeek = await addEvent(server, { startsAt: new Date("2027-03-16T19:00:00Z") });
  const { analysis } = await unlock(member, nextWeek);
  expect(analysis.unlockEndsAt).toBe("2027-03-15T00:00:00.000Z");

  server.clock.set(new Date("2027-03-17T09:00:00Z"));
  await server.db
    .updateTable("events")
    .set({ status: "finished", scoreHome: 1, scoreAway: 0 })
    .where("id", "=", nextWeek)
    .execute();
  await expect(unlock(member, nextWeek)).resolves.toHaveProperty("quota.used", 0);
});
