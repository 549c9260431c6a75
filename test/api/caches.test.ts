import { randomUUID } from "node:crypto";

import { createHttpApi } from "@brierly/api-client/http-api";
import { createDependencies } from "@brierly/api/dependencies";
import { createApp } from "@brierly/api/http/app";
import { listen } from "@brierly/api/http/listen";
import { findStandingRevision, insertRevisions } from "@brierly/api/repositories/revisions";
import { accountRoutes } from "@brierly/shared/routes/account";
import { analysisRoutes } from "@brierly/shared/routes/analyses";
import { authRoutes } from "@brierly/shared/routes/auth";
import { eventRoutes } from "@brierly/shared/routes/events";
import { sql } from "kysely";
import { afterAll, beforeEach, describe, expect, it, vi } from "vitest";

import { addEvent, addEvents, type EventOptions } from "../support/events";
import type { MemberOptions } from "../support/members";
import { serverForFile } from "../support/server-for-file";
import { TEST_NOW } from "../support/test-server";

// Writes go through one server, and reads through another on the same database.
const writer = await serverForFile();
const { db, clock } = writer;
const dependencies = createDependencies(
  writer.dependencies.settings,
  clock,
  writer.dependencies.logger,
);
const listening = await listen(createApp(dependencies), { host: "127.0.0.1", port: 0 });
const readerUrl = `http://127.0.0.1:${listening.port}`;
const reader = createHttpApi({ baseUrl: readerUrl, timeoutMs: 60_000 });

afterAll(async () => {
  await listening.close();
  await dependencies.close();
});
beforeEach(() => clock.set(new Date(TEST_NOW)));

async function listed(id: string, query = {}, token?: string) {
  const { events } = await reader.call(eventRoutes.list, { query }, { token });
  return events.find((event) => event.id === id);
}

function change(id: string, columns: object) {
  return db.updateTable("events").set(columns).where("id", "=", id).execute();
}

async function revise(eventId: string, reliability: number) {
  const { content } = await findStandingRevision(
    db,
    await addEvent(writer, { analysis: { reliability } }),
  );
  const revision = {
    generatedAt: clock.now(),
    beforeStart: true,
    fingerprint: "new",
    anchor: null,
  };
  await insertRevisions(db, [{ ...revision, eventId, content }]);
}

async function unlockedBy(id: string, options?: MemberOptions) {
  const member = await writer.signIn(options);
  await member.call(analysisRoutes.unlock, { params: { id } });
  const read = async () =>
    (await reader.call(analysisRoutes.read, { params: { id } }, { token: member.token })).analysis;
  await read();
  return { member, read };
}

/** An event that the reading server holds in both of its caches. */
async function cachedEvent(options?: EventOptions) {
  const id = await addEvent(writer, options);
  await listed(id);
  return { id, ...(await unlockedBy(id, { tier: "pro" })) };
}

async function queriesMadeBy(work: () => Promise<unknown>) {
  const onQuery = vi.fn();
  dependencies.pool.on("acquire", onQuery);
  await work();
  dependencies.pool.off("acquire", onQuery);
  return onQuery.mock.calls.length;
}

it("answers again without reading events or revisions", async () => {
  const { id, read } = await cachedEvent();

  await expect.poll(() => queriesMadeBy(() => listed(id)), { timeout: 20_000 }).toBe(0);
  const sessionAndUnlock = 2;
  await expect.poll(() => queriesMadeBy(read), { timeout: 20_000 }).toBe(sessionAndUnlock);
});

describe("the very next read on another server shows", () => {
  it("each new score", async () => {
    const { id, read } = await cachedEvent({ status: "live", scoreHome: 0, scoreAway: 0 });
    for (let scoreHome = 1; scoreHome <= 20; scoreHome++) {
      // The reads beside the write may load the old row just as it changes.
      await Promise.all([listed(id), read(), change(id, { scoreHome })]);

      expect(await listed(id)).toMatchObject({ scoreHome });
      expect((await read()).event).toMatchObject({ scoreHome });
    }
  });

  it("a new name of a team or a competition", async () => {
    const { id, read } = await cachedEvent();
    const { homeId, competitionId } = await listed(id);

    await db.updateTable("participants").set({ name: "Foxes" }).where("id", "=", homeId).execute();
    expect([(await listed(id)).homeName, (await read()).event.homeName]).toEqual([
      "Foxes",
      "Foxes",
    ]);

    await db
      .updateTable("competitions")
      .set({ name: "Vase" })
      .where("id", "=", competitionId)
      .execute();
    expect([(await listed(id)).competition, (await read()).event.competition]).toEqual([
      "Vase",
      "Vase",
    ]);
  });

  it("a first and a later revision", async () => {
    const startsAt = new Date("2027-03-16T12:00:00Z");
    const id = await addEvent(writer, { startsAt, analysis: null });
    expect(await listed(id, { date: "2027-03-16" })).toMatchObject({ analysisId: null });

    await revise(id, 41);
    expect(await listed(id, { date: "2027-03-16" })).toMatchObject({ analysisId: id });

    const { read } = await unlockedBy(id);
    await revise(id, 42);
    expect(await read()).toMatchObject({ reliability: 42 });
  });

  it("a new point of a timeline", async () => {
    const { id, read } = await cachedEvent({ status: "live", scoreHome: 1, scoreAway: 0 });
    const point = { eventId: id, progress: 0.5, clock: {}, scoreHome: 1, scoreAway: 0 };
    const chances = { pHome: 0.875, pDraw: 0.1, pAway: 0.025 };
    await db
      .insertInto("timelinePoints")
      .values([0, 1].map((position) => ({ ...point, ...chances, position })))
      .execute();

    expect((await read()).probabilities).toContainEqual({ label: "home", p: 0.875 });
  });

  it.each([
    ["Pacific/Kiritimati", "2027-04-09T10:30:00Z", "2027-04-19T10:30:00Z"],
    ["Pacific/Pago_Pago", "2027-04-11T10:30:00Z", "2027-04-21T10:30:00Z"],
  ])("an event's move to another day in %s", async (tz, before, after) => {
    const id = await addEvent(writer, { startsAt: new Date(before) });
    const isOn = async (date: string) => (await listed(id, { date, tz })) !== undefined;
    expect([await isOn("2027-04-10"), await isOn("2027-04-20")]).toEqual([true, false]);

    await change(id, { startsAt: new Date(after) });
    expect([await isOn("2027-04-10"), await isOn("2027-04-20")]).toEqual([false, true]);
  });

  it("a change to an event that is asked for by a merged id", async () => {
    const [oldId, newId] = [randomUUID(), await addEvent(writer)];
    await db.insertInto("redirects").values({ oldId, newId }).execute();
    const { read } = await unlockedBy(oldId);

    await change(newId, { status: "postponed" });
    expect((await read()).event).toMatchObject({ id: newId, status: "postponed" });
  });

  it.each([
    [450, "2026-01-01"],
    [1200, "2026-02-01"],
  ])("a change to %i events at once", async (count, date) => {
    const { competitionId } = await listed(await addEvent(writer));
    await sql`
      insert into events (
        id, sport_id, competition_id, home_id, away_id, date, starts_at, time_confirmed, status, updated_at
      )
      select gen_random_uuid(), sport_id, competition_id, home_id, away_id, ${date}, ${date}, false, status, updated_at
      from events, generate_series(1, ${count}) where competition_id = ${competitionId}
    `.execute(db);
    const { events } = await reader.call(eventRoutes.list, { query: { date } });

    await db.updateTable("events").set({ status: "cancelled" }).where("date", "=", date).execute();
    expect(await listed(events[0].id, { date })).toMatchObject({ status: "cancelled" });
  });

  it("a change of tier", async () => {
    const { member, read } = await cachedEvent();
    expect((await read()).metrics).toHaveProperty("xg");

    await member.setTier("free");
    expect((await read()).metrics).not.toHaveProperty("xg");
  });

  it.each([authRoutes.signOut, accountRoutes.delete])(
    "the end of a session by $path",
    async (route) => {
      const { id, member, read } = await cachedEvent();
      await member.call(route);

      await expect(read()).rejects.toMatchObject({ code: "unauthenticated" });
      await expect(listed(id, {}, member.token)).rejects.toMatchObject({ code: "unauthenticated" });
    },
  );
});

it("keeps one member's unlock from everyone else", async () => {
  const { id, member } = await cachedEvent();
  const { token } = await writer.signIn({ tier: "pro" });

  expect(await listed(id, {}, member.token)).toMatchObject({ unlocked: true });
  expect(await listed(id, {}, token)).toMatchObject({ unlocked: false });
  expect(await listed(id)).toMatchObject({ unlocked: false });
  await expect(
    reader.call(analysisRoutes.read, { params: { id } }, { token }),
  ).rejects.toMatchObject({ code: "locked" });
});

it("tells each member when their own unlock lapses", async () => {
  const id = await addEvent(writer, { startsAt: new Date("2027-03-17T12:00:00Z") });
  const inTokyo = await unlockedBy(id, { timezone: "Asia/Tokyo" });
  const inLondon = await unlockedBy(id, { timezone: "Europe/London" });

  expect((await inTokyo.read()).unlockEndsAt).toBe("2027-03-14T15:00:00.000Z");
  expect((await inLondon.read()).unlockEndsAt).toBe("2027-03-15T00:00:00.000Z");
});

it.each([
  ["delayed", { status: "live", scoreHome: 0, scoreAway: 0, reportedAt: new Date(TEST_NOW) }],
  ["awaitingResult", {}],
] as const)("has `%s` follow the clock both ways, with no write", async (flag, options) => {
  const { id, read } = await cachedEvent(options);
  async function flagsAt(now: string) {
    clock.set(new Date(now));
    return [(await listed(id))[flag], (await read()).event[flag]];
  }

  expect(await flagsAt("2027-03-10T23:00:00Z")).toEqual([true, true]);
  expect(await flagsAt(TEST_NOW)).toEqual([false, false]);
});

it("misses no change while its listening connection is down, and then caches again", async () => {
  const { id, read } = await cachedEvent();
  await sql`
    select pg_terminate_backend(pid, 10000) from pg_stat_activity
    where datname = current_database() and application_name = 'brierly_changes'
  `.execute(db);

  for (const round of ["Replay", "Second replay"]) {
    await change(id, { round });
    expect([(await listed(id)).round, (await read()).event.round]).toEqual([round, round]);
  }
  await expect.poll(() => queriesMadeBy(() => listed(id)), { timeout: 20_000 }).toBe(0);
  await change(id, { round: "Final" });
  expect(await listed(id)).toMatchObject({ round: "Final" });
});

describe("on the wire", () => {
  const getEvents = (headers = {}) => fetch(`${readerUrl}/events`, { headers });

  it("answers a guest with 304 until the list changes, whichever server gave the tag", async () => {
    const id = await addEvent(writer);
    const known = { "If-None-Match": (await fetch(`${writer.url}/events`)).headers.get("ETag") };

    const unchanged = await getEvents(known);
    expect([unchanged.status, await unchanged.text()]).toEqual([304, ""]);
    expect(unchanged.headers.get("Cache-Control")).toBe("no-cache");

    await change(id, { status: "cancelled" });
    expect((await getEvents(known)).status).toBe(200);
  });

  it.each([
    ["br, gzip", "gzip"],
    ["identity", null],
    ["gzip;q=0", null],
  ])("meets Accept-Encoding: %s with %s", async (accepted, encoding) => {
    const [id] = await addEvents(writer, 3);
    const response = await getEvents({ "Accept-Encoding": accepted });

    expect(response.headers.get("Content-Encoding")).toBe(encoding);
    expect((await response.json()).events).toContainEqual(expect.objectContaining({ id }));
  });

  it("compresses a member's answer, and lets no HTTP cache keep it", async () => {
    await addEvents(writer, 3);
    const { token } = await writer.signIn();
    const { headers } = await getEvents({ Authorization: `Bearer ${token}` });

    expect(headers.get("Content-Encoding")).toBe("gzip");
    expect([headers.get("Cache-Control"), headers.get("ETag")]).toEqual(["no-store", null]);
  });
});
