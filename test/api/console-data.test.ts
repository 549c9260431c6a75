import { findEventRecords } from "@brierly/api/repositories/event-records";
import { ingestFeed } from "@brierly/api/services/sports-data/ingest";
import { queueJob } from "@brierly/api/worker/queue";
import { signInStaff, testStaff } from "@brierly/dev/test-staff";
import { staffRoutes } from "@brierly/shared/routes/staff";
import { staffCompetitionRoutes as competitions } from "@brierly/shared/routes/staff-competitions";
import { staffDataRoutes as data } from "@brierly/shared/routes/staff-data";
import { staffHealthRoutes as health } from "@brierly/shared/routes/staff-health";
import { sql } from "kysely";
import { beforeEach, expect, it } from "vitest";

import { serverForFile } from "../support/server-for-file";
import { smallLeague } from "../support/small-league";
import { sportsDataOf } from "../support/sports-data";

const server = await serverForFile({ settings: { PUSH_GATEWAY_URL: undefined } });
const operator = await signInStaff(server, testStaff.operator);

beforeEach(async () => void (await sportsDataOf(server).clear()));

async function call(route, input = {}) {
  const answer = await operator.call(route, input);
  expect(route.response?.parse(answer)).toEqual(answer);
  return answer;
}

const lastDeed = async () =>
  (await call(staffRoutes.audit, { query: { limit: 1 } })).entries[0].detail;

async function addFixture(changes = {}) {
  const body = {
    sportId: "football",
    competition: { name: "Vale League" },
    home: { name: "Oakhollow" },
    away: { name: "Río Brackwater" },
    season: "2027",
    date: "2027-03-12",
    time: "20:00",
    timezone: "Europe/Madrid",
    ...changes,
  };
  const params = await call(data.addFixture, { body });
  return (await call(data.event, { params })).event;
}

async function edit({ id }, body) {
  await call(data.editEvent, { params: { id }, body });
  return call(data.event, { params: { id } });
}

it("adds, postpones, moves and cancels a fixture", async () => {
  const event = await addFixture();
  expect(event.startsAt).toBe("2027-03-12T19:00:00.000Z");
  expect((await edit(event, { status: "postponed" })).event.status).toBe("postponed");
  const moved = await edit(event, {
    status: "scheduled",
    date: "2027-04-02",
    time: "20:00",
    timezone: "Europe/Madrid",
  });
  expect(moved.event).toMatchObject({ status: "scheduled", startsAt: "2027-04-02T18:00:00.000Z" });
  expect((await edit(event, { status: "cancelled" })).event.status).toBe("cancelled");
});

it("takes a live score, a red card, a shootout and a correction", async () => {
  const event = await addFixture({ date: "2027-03-10", time: "12:00" });
  expect(
    await edit(event, {
      status: "live",
      scoreHome: 1,
      scoreAway: 0,
      clock: { minute: 55 },
      away: { redCards: 1 },
    }),
  ).toMatchObject({
    event: { clock: { minute: 55 }, delayed: false },
    play: { home: { redCards: 0 }, away: { redCards: 1 } },
    lastEdit: { staffName: "Ivo Marsh" },
  });

  const atFullTime = { regulationScore: 1 };
  const shootout = await edit(event, {
    status: "finished",
    scoreHome: 2,
    scoreAway: 2,
    ending: "shootout",
    winner: "away",
    home: atFullTime,
    away: atFullTime,
  });
  expect(shootout.play).toMatchObject({
    winner: "away",
    away: { redCards: 1, regulationScore: 1 },
  });

  expect((await edit(event, { date: "2027-03-09" })).play).toEqual(shootout.play);
  const drawn = await edit(event, { status: "finished" });
  expect(drawn.event.ending).toBeNull();
  expect(drawn.play).toEqual({ home: { redCards: 0 }, away: { redCards: 1 } });

  const corrected = await edit(event, { scoreHome: 3 });
  expect(corrected.event).toMatchObject({ scoreHome: 3, scoreAway: 2, ending: null });
  expect(await lastDeed()).toBe("Oakhollow v Río Brackwater: finished 3–2 (was finished 2–2)");
});

it("withdraws a red card that the feed sent, and keeps the other incidents", async () => {
  const league = smallLeague(server, "Vale League", ["Oakhollow", "Brackwater"]);
  const incidents = [
    { kind: "goal", side: "home", minute: 10, player: "Ada Quill", assist: "Bo Renner" },
    { kind: "red-card", side: "away", minute: 20, player: "Cy Tamblin" },
    { kind: "red-card", side: "away", minute: 30, player: "Dov Ulster" },
  ];
  const match = league.fixture("sent off", -1, {
    status: "finished",
    scoreHome: 1,
    scoreAway: 0,
    incidents,
  });
  await league.send(match);
  const id = await league.idOf(match);
  const stored = async () => (await findEventRecords(server.db, [id]))[0].details.incidents;
  const [reported, people] = [await stored(), await sportsDataOf(server).participants()];

  expect((await edit({ id }, { away: { redCards: 1 } })).play.away.redCards).toBe(1);
  await league.send(match);
  expect(await stored()).toEqual(reported.slice(0, 2));
  expect(await sportsDataOf(server).participants()).toEqual(people);
});

it("refuses a result that contradicts itself", async () => {
  const event = await addFixture();
  const result = { status: "finished", scoreHome: 1, scoreAway: 3, ending: "shootout" };
  await expect(edit(event, { ...result, winner: "home" })).rejects.toThrow("lower score");
  await expect(edit(event, { ...result, home: { regulationScore: 2 } })).rejects.toThrow(
    "exceed the final score",
  );
});

it("finds names whatever their accents, and merges two", async () => {
  const first = await addFixture();
  const second = await addFixture({ date: "2027-03-19", away: { name: "The Millers" } });
  const find = async (text) =>
    (await call(data.names, { query: { sportId: "football", kind: "team", text } })).names;
  expect(await find("rio b")).toEqual([
    { id: first.awayId, name: "Río Brackwater", detail: "Vale League" },
  ]);
  expect(await find("%")).toEqual([]);

  expect(
    await call(data.merge, { body: { keptId: first.awayId, removedId: second.awayId } }),
  ).toEqual({ movedEvents: 1, joinedEvents: 0 });
  expect(await find("millers")).toMatchObject([{ id: first.awayId }]);
  expect(await lastDeed()).toBe("The Millers into Río Brackwater");
});

it("adds and clears an injury", async () => {
  const { homeId: teamId, sportId } = await addFixture();
  await call(data.reportInjury, {
    body: { sportId, teamId, player: { name: "Ada Finch" }, status: "out", reason: "Knee" },
  });
  const { injuries } = await call(data.injuries, { query: { teamId } });
  expect(injuries).toMatchObject([{ playerName: "Ada Finch", status: "out", reason: "Knee" }]);

  await call(data.reportInjury, {
    body: { sportId, teamId, player: { id: injuries[0].playerId }, status: "cleared" },
  });
  expect(await call(data.injuries, { query: { teamId } })).toEqual({ injuries: [] });
  expect(await lastDeed()).toBe("Ada Finch: cleared");
});

it("changes a competition, which then answers to both names and is forecast again", async () => {
  const { competitionId: id, homeId: teamId } = await addFixture();
  await addFixture({ competition: { name: "Harbour Shield" }, date: "2027-05-01" });
  await server.settle();

  const params = { id };
  const body = {
    name: "Top Flight",
    timezone: "Europe/Lisbon",
    tablePoints: { win: 2, draw: 1, loss: 0 },
  };
  await expect(
    call(competitions.edit, { params, body: { ...body, name: "harbour shield" } }),
  ).rejects.toMatchObject({ code: "conflict" });
  await call(competitions.edit, { params, body });
  const { rows } = await sql`select task_identifier from graphile_worker.jobs`.execute(server.db);
  expect(rows).toContainEqual({ taskIdentifier: "forecast" });

  for (const [competition, startsAt] of [
    ["Vale League", "2027-01-01"],
    ["Top Flight", "2027-02-01"],
  ]) {
    const result = {
      providerRef: competition,
      sportId: "football",
      competition,
      startsAt,
      homeName: "Río Brackwater",
      awayName: "Oakhollow",
      status: "finished",
      scoreHome: 1,
      scoreAway: 0,
    };
    expect(await ingestFeed(server.dependencies, { events: [result] })).toMatchObject({
      added: 1,
      newCompetitions: [],
    });
  }
  expect((await call(competitions.list, { query: { text: "top" } })).competitions).toMatchObject([
    body,
  ]);

  const deduction = { season: "2027", teamId, points: 6 };
  await call(competitions.deduct, { params, body: deduction });
  expect((await call(competitions.read, { params })).deductions).toEqual([deduction]);
  await expect(
    call(competitions.deduct, { params, body: { ...deduction, season: "1999" } }),
  ).rejects.toThrow('no season "1999"');
  await call(competitions.deduct, { params, body: { ...deduction, points: 0 } });
  expect((await call(competitions.read, { params })).deductions).toEqual([]);
});

it("shows an overdue result, a quiet live feed and the missing push gateway", async () => {
  const overdue = await addFixture({ date: "2027-03-05" });
  expect(await call(health.read)).toMatchObject({
    pushConfigured: false,
    overdueEvents: [{ id: overdue.id }],
    freshness: [{ competition: "Vale League", state: "stale" }],
  });

  await edit(overdue, {
    date: "2027-03-10",
    time: "11:30",
    timezone: "UTC",
    status: "live",
    scoreHome: 0,
    scoreAway: 0,
  });
  expect(await call(health.read)).toMatchObject({
    overdueEvents: [],
    freshness: [{ state: "fresh", liveEvents: 1 }],
  });
  server.clock.set(new Date("2027-03-10T12:10:00Z"));
  expect((await call(health.read)).freshness).toMatchObject([{ state: "delayed" }]);
});

it("lists a failed job, and runs it again", async () => {
  await sql`alter table uploads rename to mislaid`.execute(server.db);
  await queueJob(server.db, "processUpload", { uploadId: crypto.randomUUID() }, { maxAttempts: 1 });
  await server.settle();
  await sql`alter table mislaid rename to uploads`.execute(server.db);
  const failed = async () =>
    (await call(health.read)).failedJobs.filter(({ name }) => name === "processUpload");
  const [job] = await failed();
  expect(job).toMatchObject({
    attempts: 1,
    nextTryAt: null,
    error: expect.stringContaining("uploads"),
  });

  await call(health.retryJob, { params: { id: job.id } });
  await server.settle();
  expect(await failed()).toEqual([]);
  await expect(call(health.retryJob, { params: { id: job.id } })).rejects.toMatchObject({
    code: "not_found",
  });
});
