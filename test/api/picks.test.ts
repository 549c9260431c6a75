import { insertRevisions } from "@brierly/api/repositories/revisions";
import { editEvent } from "@brierly/api/services/sports-data/event-edits";
import { mergeTeams } from "@brierly/api/services/sports-data/merge-teams";
import { eventRoutes } from "@brierly/shared/routes/events";
import { pickRoutes } from "@brierly/shared/routes/picks";
import { HOUR_MS } from "@brierly/shared/rules/days";
import { labelProbabilities } from "@brierly/shared/rules/percentages";
import type { MultiSelection } from "@brierly/shared/schemas/pick";
import { beforeEach, describe, expect, it } from "vitest";

import { addPick, reviewOffers } from "../support/picks";
import { serverForFile } from "../support/server-for-file";

const server = await serverForFile();
const { db, dependencies } = server;
const member = await server.signIn({ tier: "elite" });

const inHours = (hours: number) => new Date(server.clock.now().getTime() + hours * HOUR_MS);
const pick = (p: number, hours: number, options: Parameters<typeof addPick>[2] = {}) =>
  addPick(server, p, { startsAt: inHours(hours), ...options });
const list = (query = {}) => member.call(pickRoutes.list, { query });
const past = async (query = {}) => (await member.call(pickRoutes.past, { query })).selections;
const record = async () => (await member.call(pickRoutes.record)).record;
const chances = (selections: MultiSelection[]) =>
  selections.map(({ legs }) => legs.map(({ p }) => p));

async function edit(id: string, change: Parameters<typeof editEvent>[2]) {
  await editEvent(dependencies, id, change);
  await server.settle();
}

const finish = (id: string, scoreHome: number, scoreAway: number) =>
  edit(id, { status: "finished", scoreHome, scoreAway });

async function revise(eventId: string, home: number) {
  const { id, ...standing } = await db
    .selectFrom("standingRevisions")
    .selectAll()
    .where("eventId", "=", eventId)
    .executeTakeFirstOrThrow();
  const probabilities = labelProbabilities("football", { home, draw: 0.1, away: 0.9 - home });
  await insertRevisions(db, [{ ...standing, content: { ...standing.content, probabilities } }]);
  await reviewOffers(server);
}

/** A selection of 0.8 and 0.5, whose first leg has started. */
async function startedPair() {
  const ids = [await pick(0.8, 1), await pick(0.5, 3)] as const;
  await reviewOffers(server);
  await server.travelTo(inHours(2));
  return ids;
}

beforeEach(async () => {
  await db.updateTable("events").set({ status: "cancelled" }).execute();
  await db.deleteFrom("selections").execute();
});

it("needs Elite", async () => {
  const pro = await server.signIn({ tier: "pro" });
  for (const route of Object.values(pickRoutes)) {
    const refused = pro.call(route, { query: {}, params: { id: pro.id } });
    await expect(refused).rejects.toMatchObject({ code: "tier_required" });
  }
});

it("lists a pick only from its coming within reach until its start, with no write", async () => {
  const id = await pick(0.7, 240);
  async function listedAfter(hours: number) {
    server.clock.set(inHours(hours));
    return (await list()).picks.map(({ analysisId }) => analysisId);
  }

  expect(await listedAfter(1)).toEqual([]);
  expect(await listedAfter(72)).toEqual([id]);
  expect(await listedAfter(166)).toEqual([id]);
  expect(await listedAfter(1)).toEqual([]);
});

it("picks upcoming analyses with a reliability of 80, likeliest first, a page at a time", async () => {
  await pick(0.5, 1, { reliability: 80 });
  await pick(0.25, 150, { sportId: "tennis" });
  await pick(0.612, 2);
  await pick(0.9, 1, { reliability: 79 });
  await pick(0.9, -0.1);
  for (const status of ["live", "postponed", "cancelled"] as const) await pick(0.9, 1, { status });

  const first = await list({ limit: 2 });
  expect(first.picks).toMatchObject([
    { label: "away", p: 0.75, percent: 75 },
    // As on its analysis, where 62, 19 and 19 total 100.
    { label: "home", p: 0.612, percent: 62 },
  ]);
  expect(await list({ cursor: first.nextCursor })).toMatchObject({
    picks: [{ p: 0.5, reliability: 80 }],
    nextCursor: null,
  });
  expect((await list({ sport: "tennis" })).picks).toHaveLength(1);
});

describe("selections on offer", () => {
  it("are the likeliest of each size, over all sports and for each", async () => {
    await pick(0.6, 1);
    await pick(0.5, 2);
    await pick(0.8, 3, { sportId: "tennis" });
    await pick(0.9, 4, { reliability: 79 });
    await reviewOffers(server);

    const { selections } = pickRoutes.list.response.parse(await list());
    expect(chances(selections)).toEqual([
      [0.6, 0.8],
      [0.6, 0.5],
      [0.6, 0.5, 0.8],
    ]);
    expect(selections[2]).toMatchObject({
      combinedP: expect.closeTo(0.24, 12),
      tierRequired: "elite",
    });
    expect(chances((await list({ sport: "football" })).selections)).toEqual([[0.6, 0.5]]);
    expect((await list({ sport: "all" })).selections).toEqual([selections[0], selections[2]]);
  });

  it("take an event once it is within 72 hours, and nobody twice", async () => {
    const { event } = await member.call(eventRoutes.read, { params: { id: await pick(0.8, 10) } });
    await pick(0.7, 50, { awayId: event.homeId });
    await pick(0.6, 73);
    await reviewOffers(server);
    expect((await list()).selections).toEqual([]);

    await server.travelTo(inHours(1));
    expect(chances((await list()).selections)).toEqual([[0.8, 0.6]]);
  });

  it("keep their id while figures move, and leave no record when replaced", async () => {
    const first = await pick(0.6, 1);
    await pick(0.5, 2);
    await reviewOffers(server);
    const { id, createdAt } = (await list()).selections[0]!;

    await revise(first, 0.7);
    expect((await list()).selections).toMatchObject([{ id, createdAt, combinedP: 0.35 }]);

    await pick(0.8, 3);
    await reviewOffers(server);
    await expect(member.call(pickRoutes.selection, { params: { id } })).rejects.toMatchObject({
      code: "not_found",
    });
    expect(await past()).toEqual([]);
  });

  it("go the moment a leg starts, and stay on record with frozen figures", async () => {
    const startsAt = inHours(1);
    await addPick(server, 0.8, { startsAt });
    const later = await pick(0.5, 3);
    await reviewOffers(server);
    const { id } = (await list()).selections[0]!;

    server.clock.set(startsAt);
    expect((await list()).selections).toEqual([]);
    await revise(later, 0.7);
    expect(await past()).toMatchObject([
      { id, combinedP: 0.4, outcome: "pending", withdrawnAt: startsAt.toISOString() },
    ]);
  });

  it("leave no record when a leg is postponed before any has started", async () => {
    const first = await pick(0.8, 1);
    await pick(0.5, 3);
    await reviewOffers(server);
    await edit(first, { status: "postponed" });
    await server.travelTo(inHours(4));
    expect(await past()).toEqual([]);
  });
});

describe("the record", () => {
  it("settles a selection when its last leg ends, and again on a correction", async () => {
    const [first, second] = await startedPair();
    await finish(first, 2, 1);
    expect(await record()).toEqual([]);

    await server.travelTo(inHours(3));
    await finish(second, 1, 0);
    expect(await record()).toEqual([{ size: 2, settled: 1, expected: 0.4, cameTrue: 1 }]);

    await finish(second, 1, 1);
    expect(await past()).toMatchObject([
      { outcome: "wrong", legs: [{ outcome: "correct" }, { outcome: "wrong" }] },
    ]);
    expect(await record()).toEqual([{ size: 2, settled: 1, expected: 0.4, cameTrue: 0 }]);
  });

  it("leaves out a void selection, even when its postponed leg is played later", async () => {
    const [first, second] = await startedPair();
    await finish(first, 2, 1);
    await edit(second, { status: "postponed" });
    await server.travelTo(inHours(48));
    await finish(second, 1, 0);

    expect(await past()).toMatchObject([{ outcome: "void" }]);
    expect(await record()).toEqual([]);
  });

  it("counts a match once for each size, and still lists the repeats", async () => {
    const ids = [await pick(0.7, 1), await pick(0.6, 3), await pick(0.9, 5)];
    await reviewOffers(server);
    for (const id of ids) {
      await server.travelTo(inHours(2));
      await finish(id, 1, 0);
    }

    const latest = await member.call(pickRoutes.past, { query: { limit: 1 } });
    expect(chances(latest.selections)).toEqual([[0.6, 0.9]]);
    expect(latest.selections).toMatchObject([{ counted: false, outcome: "correct" }]);
    expect(await past({ cursor: latest.nextCursor })).toEqual(await past({ show: "counted" }));
    expect(await record()).toEqual([
      { size: 2, settled: 1, expected: expect.closeTo(0.63, 12), cameTrue: 1 },
      { size: 3, settled: 1, expected: expect.closeTo(0.378, 12), cameTrue: 1 },
    ]);
  });

  it("settles a leg whose event is merged into one that has its result", async () => {
    const [first, second] = await startedPair();
    await server.travelTo(inHours(3));
    await finish(first, 2, 1);
    const { event: removed } = await member.call(eventRoutes.read, { params: { id: second } });
    const id = await addPick(server, 0.5, {
      competitionId: removed.competitionId,
      startsAt: new Date(removed.startsAt),
      status: "finished",
      scoreHome: 3,
      scoreAway: 0,
    });
    const { event: kept } = await member.call(eventRoutes.read, { params: { id } });

    await mergeTeams(dependencies, { keptId: kept.homeId, removedId: removed.homeId });
    await mergeTeams(dependencies, { keptId: kept.awayId, removedId: removed.awayId });
    await server.settle();
    expect(await past()).toMatchObject([{ outcome: "correct", legs: [{}, { analysisId: id }] }]);
  });
});
