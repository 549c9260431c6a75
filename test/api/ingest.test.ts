import { createFeedKey, revokeFeedKey } from "@brierly/api/services/sports-data/feed-keys";
import { ingestFeed } from "@brierly/api/services/sports-data/ingest";
import { writeBatch } from "@brierly/api/services/writer/write-records";
import { feedToBatch } from "@brierly/importers/feed-batch";
import { readAliasFile } from "@brierly/importers/resolution/alias-file";
import { ingestRoute } from "@brierly/shared/routes/ingest";
import fc from "fast-check";
import { beforeEach, describe, expect, test } from "vitest";

import { dumpDatabase } from "../support/schema";
import { serverForFile } from "../support/server-for-file";
import { listener, match, sportsDataOf } from "../support/sports-data";

const server = await serverForFile();
const { write, events, participants, clear } = sportsDataOf(server);
const { key } = await createFeedKey(server.dependencies, "Provider");
const send = (body: object, token = key) => server.guest.call(ingestRoute, { body }, { token });

const fixture = {
  providerRef: "m1",
  sportId: "football",
  competition: "Crown League",
  homeName: "Alderwick",
  awayName: "Foxes",
  startsAt: "2027-03-10T11:30:00Z",
  status: "scheduled",
};
const at = (minute: number) =>
  new Date(Date.parse(fixture.startsAt) + minute * 60_000).toISOString();
const live = (minute: number, scoreHome: number) => ({
  ...fixture,
  status: "live",
  updatedAt: at(minute),
  clock: { minute },
  scoreHome,
  scoreAway: 0,
});

beforeEach(() => clear());

describe("a batch is refused whole", () => {
  test("without an active key, which is stored only as a hash", async () => {
    const revoked = await createFeedKey(server.dependencies, "Former provider");
    await send({ events: [] }, revoked.key);
    await revokeFeedKey(server.dependencies, "Former provider");
    for (const token of ["", "unknown", revoked.key]) {
      await expect(send({ events: [fixture] }, token)).rejects.toMatchObject({
        code: "unauthenticated",
      });
    }
    expect(JSON.stringify(await dumpDatabase(server))).not.toContain(key);
  });

  test("when an item is invalid, or past a limit", async () => {
    await expect(send({ events: [fixture, live(5, -1)] })).rejects.toThrow("events[1].scoreHome");
    await expect(send({ events: [{ ...fixture, startsAt: "2027-03-10T11:30" }] })).rejects.toThrow(
      "timezone",
    );
    await expect(send({ events: Array(5001).fill(fixture) })).rejects.toThrow(/5,?000/);
    expect(await events()).toEqual([]);
  });

  test.each([
    ["same", 2],
    ["different", 3],
  ])("for a likely duplicate, until its fix is imported as %s", async (decision, teams) => {
    await write(match("2026-01-01 Alderwick 1-0 Foxes"));
    const batch = { events: [{ ...fixture, homeName: "Alderwick FC", homeRef: "t1" }] };
    const refusal = await send(batch).catch((error) => error);
    expect(refusal).toMatchObject({
      code: "conflict",
      message: expect.stringContaining('events[0]: "Alderwick FC" may be "Alderwick"'),
    });

    const fix = refusal.message
      .slice(refusal.message.indexOf("sport,kind"))
      .replace(",same,", `,${decision},`);
    await write([], { decisions: readAliasFile(Buffer.from(fix), "aliases.csv") });
    expect(await send(batch)).toMatchObject({ added: 1 });
    expect(await participants()).toHaveLength(teams);
  });
});

describe("updates", () => {
  test("continue a file's fixture, and keep it when it moves", async () => {
    await write(match("2027-03-10 Alderwick v Foxes"));
    const [{ id }] = await events();
    await send({ events: [fixture] });
    expect(
      await send({ events: [{ ...fixture, startsAt: "2028-02-01T20:00:00Z" }] }),
    ).toMatchObject({ changed: 1 });
    expect(await events()).toMatchObject([{ id, date: "2028-02-01", providerRef: "m1" }]);
  });

  test("never put one pairing's score on another that has the same id", async () => {
    await send({ events: [fixture] });
    expect(await send({ events: [{ ...live(20, 1), awayName: "Hidebury" }] })).toMatchObject({
      conflicts: 1,
    });
    expect(await events()).toMatchObject([{ awayName: "Foxes", status: "scheduled" }]);
  });

  test("that are older are ignored, and one that is repeated only shows that the feed is alive", async () => {
    await send({ events: [live(20, 1)] });
    expect(await send({ events: [live(10, 0)] })).toMatchObject({ changed: 0, skipped: 1 });

    server.clock.set(new Date("2027-03-10T12:30:00Z"));
    expect(await send({ events: [live(20, 1)] })).toMatchObject({ changed: 0, unchanged: 1 });
    const [event] = await events();
    expect(event).toMatchObject({ scoreHome: 1, clock: { minute: 20 } });
    expect(event.reportedAt >= new Date("2027-03-10T12:30:00Z")).toBe(true);
  });

  test("without a time do not restart a finished event, nor does a daily file stop a live one", async () => {
    await send({ events: [live(20, 1)] });
    expect(await write(match("2027-03-10 Alderwick v Foxes"))).toMatchObject({ conflicts: 1 });
    await send({ events: [{ ...fixture, status: "finished", scoreHome: 2, scoreAway: 0 }] });
    expect(await send({ events: [{ ...live(80, 1), updatedAt: undefined }] })).toMatchObject({
      skipped: 1,
    });
    expect(await events()).toMatchObject([{ status: "finished", scoreHome: 2, clock: null }]);
  });

  test("that are repeated and out of order end as clean ones do", async () => {
    const small = fc.nat(3);
    const update = fc.record(
      {
        status: fc.constantFrom("scheduled", "live", "live", "finished", "postponed"),
        scoreHome: small,
        startsAt: fc.constantFrom(fixture.startsAt, "2027-03-12T18:00:00Z", "2027-03-12"),
        clock: fc.record({ minute: fc.nat(90) }),
        ending: fc.constant("extra-time"),
        round: fc.constantFrom("1", "2"),
        homeStats: fc.record({ shots: small, corners: small }, { requiredKeys: [] }),
        incidents: fc.array(
          fc.record({ kind: fc.constant("goal"), side: fc.constant("home"), minute: small }),
          { maxLength: 2 },
        ),
      },
      { requiredKeys: ["status", "scoreHome", "startsAt"] },
    );
    const story = fc.array(update, { minLength: 2, maxLength: 5 }).chain((updates) => {
      const clean = updates.map((fields, minute) => ({
        ...fixture,
        ...structuredClone(fields),
        scoreAway: 0,
        updatedAt: at(minute),
      }));
      return fc.tuple(
        fc.constant(clean),
        fc.shuffledSubarray([...clean, ...clean], { minLength: clean.length * 2 }),
      );
    });

    // Each delivery has an event of its own, so that one batch carries a step of every story.
    const deliveries = fc.sample(story, 150).flat();
    for (let step = 0; step < 10; step += 1) {
      const batch = deliveries.flatMap((updates, place) =>
        updates[step] ? { ...updates[step], providerRef: String(place) } : [],
      );
      await ingestFeed(server.dependencies, { events: batch });
    }

    const rows = await server.db.selectFrom("events").selectAll().execute();
    const states = rows
      .sort((first, second) => Number(first.providerRef) - Number(second.providerRef))
      .map(({ id, providerRef, refs, stamps, reportedAt, updatedAt, ...state }) => state);
    expect(states).toHaveLength(deliveries.length);
    for (let place = 0; place < states.length; place += 2) {
      expect(states[place + 1], JSON.stringify(deliveries[place + 1])).toEqual(states[place]);
    }
  });
});

describe("an injury", () => {
  const injury = {
    sportId: "football",
    teamName: "Alderwick",
    playerName: "Sam Reed",
    status: "out",
  };
  const current = () =>
    server.db.selectFrom("injuries").selectAll().where("until", "is", null).execute();
  async function changesFrom(feed: object) {
    const { heard, reactions } = listener();
    await writeBatch(server.dependencies, feedToBatch(feed, "feed"), {
      channel: "feed",
      reactions,
    });
    return heard.injuries.map(({ kind }) => kind);
  }

  test("is one change however often it is listed, and ends when it is cleared", async () => {
    server.clock.set(new Date("2027-03-10T12:00:00Z"));
    expect(await changesFrom({ injuries: [injury] })).toEqual(["injured"]);
    server.clock.set(new Date("2027-03-11T12:00:00Z"));
    expect(await changesFrom({ injuries: [injury] })).toEqual([]);
    expect(await current()).toMatchObject([{ since: "2027-03-10" }]);

    expect(await changesFrom({ injuries: [{ ...injury, status: "cleared" }] })).toEqual([
      "cleared",
    ]);
    expect(await changesFrom({ injuries: [{ ...injury, date: "2027-03-09" }] })).toEqual([]);
    expect(await current()).toEqual([]);
  });

  test("ends when the player next plays", async () => {
    await send({ injuries: [{ ...injury, date: "2027-03-01" }] });
    const playing = (minutes: number) => ({
      ...live(minutes, 0),
      homePlayers: [{ name: "Sam Reed", stats: { minutes } }],
    });
    expect(await changesFrom({ events: [playing(0)] })).toEqual([]);
    expect(await changesFrom({ events: [playing(5)] })).toEqual(["cleared"]);
    expect(await current()).toEqual([]);
  });
});

test("a published rating is added once and then corrected", async () => {
  const rating = {
    sportId: "basketball",
    playerName: "Dee Lofton",
    season: 2026,
    minutes: 900,
    offence: 1.1,
    defence: -0.3,
  };
  const counts = async (offence: number) =>
    (await send({ playerRatings: [{ ...rating, offence }] })).playerRatings;
  expect([await counts(1.1), await counts(1.1), await counts(2)]).toMatchObject([
    { added: 1 },
    { unchanged: 1 },
    { changed: 1 },
  ]);
});
