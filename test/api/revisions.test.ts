import { forecast } from "@brierly/api/jobs/forecast";
import { ingestFeed } from "@brierly/api/services/sports-data/ingest";
import { sql } from "kysely";
import { beforeEach, expect, it } from "vitest";

import { serverForFile } from "../support/server-for-file";
import { daysFromTestNow, smallLeague } from "../support/small-league";
import { TEST_NOW } from "../support/test-server";

const server = await serverForFile();
const { db } = server;
const { fixture, history, idOf, send, report } = smallLeague(server, "Crown League", [
  "Alderwick",
  "Marrow Vale",
  "Port Selwyn",
  "Kestrel Town",
]);
await report(...history(24));

const rowsOf = async (table, event) =>
  db
    .selectFrom(table)
    .selectAll()
    .where("eventId", "=", await idOf(event))
    .execute();
const revisionsOf = async (event) =>
  (await rowsOf("analysisRevisions", event)).sort((first, second) => first.id - second.id);
const scoredOf = (event) => rowsOf("scoredForecasts", event);
const ended = (event, scoreHome: number, scoreAway: number) => ({
  ...event,
  status: "finished",
  scoreHome,
  scoreAway,
});
const travel = (days: number) => server.travelTo(new Date(daysFromTestNow(days)));

beforeEach(() => server.clock.set(new Date(TEST_NOW)));

it("revises until the start, then scores the last revision, and again after a correction", async () => {
  const match = fixture("followed", 1);
  await report(match);
  await report(ended(fixture("rout", -2, { awayName: "Kestrel Town" }), 6, 0));
  const [opening, last, ...others] = await revisionsOf(match);
  expect(others).toEqual([]);
  expect(last.pHome).toBeGreaterThan(opening.pHome);
  expect(last.content.form[0].results).toMatch(/W$/);

  await travel(1.01);
  await report(ended(fixture("upset", -1, { awayName: "Port Selwyn" }), 0, 6));
  await report(ended(match, 2, 1));
  expect(await revisionsOf(match)).toEqual([opening, last]);
  expect(await scoredOf(match)).toMatchObject([
    { revisionId: last.id, pHome: last.pHome, backTested: false, outcome: "home" },
  ]);

  await report(ended(match, 1, 1));
  expect(await scoredOf(match)).toMatchObject([{ revisionId: last.id, outcome: "draw" }]);
  await report({ ...match, status: "cancelled" });
  expect(await scoredOf(match)).toEqual([]);
});

it.each([
  { kind: "first seen live", fields: { status: "live", homeName: "Port Selwyn" } },
  {
    kind: "today without a time",
    fields: { startsAt: TEST_NOW.slice(0, 10), homeName: "Kestrel Town" },
  },
])(
  "gives an event $kind one revision, which is not scored as published",
  async ({ kind, fields }) => {
    const match = fixture(kind, 0.01, fields);
    await report(match);
    await report(ended(fixture(`before ${kind}`, -4.5, { homeName: fields.homeName }), 3, 0));
    expect(await revisionsOf(match)).toMatchObject([{ beforeStart: false }]);

    await report(ended(match, 0, 1));
    expect(await scoredOf(match)).toMatchObject([{ backTested: true, outcome: "away" }]);
  },
);

it("does not count a revision as published when the match starts during the job", async () => {
  const match = fixture("imminent", 0.02, { homeName: "Port Selwyn", awayName: "Kestrel Town" });
  await send(match);
  const readings = [new Date(TEST_NOW)];
  const clock = { now: () => readings.pop() ?? new Date(daysFromTestNow(0.03)) };
  await forecast(
    { db, clock },
    await db.selectFrom("competitions").select("poolId").executeTakeFirstOrThrow(),
  );
  expect(await revisionsOf(match)).toMatchObject([{ beforeStart: false }]);
});

it("analyses an event when time brings it within reach, and anew when it was moved beyond", async () => {
  const match = fixture("distant", 20);
  await report(match);
  expect(await revisionsOf(match)).toHaveLength(0);
  await travel(12);
  expect(await revisionsOf(match)).toHaveLength(1);

  await report(fixture("distant", 40));
  expect(await revisionsOf(match)).toHaveLength(1);
  await travel(33);
  await travel(34);
  expect(await revisionsOf(match)).toHaveLength(2);
});

it("lists an injury until it is cleared", async () => {
  const match = fixture("with an injury", 6);
  const injury = {
    sportId: "football",
    teamName: "Marrow Vale",
    playerName: "Joren Pike",
    position: "Defender",
  };
  await ingestFeed(server.dependencies, {
    injuries: [{ ...injury, status: "out", reason: "Ankle", date: "2027-03-09" }],
  });
  await report(match);
  await ingestFeed(server.dependencies, { injuries: [{ ...injury, status: "cleared" }] });
  await server.settle();

  expect((await revisionsOf(match)).map(({ content }) => content.injuries)).toMatchObject([
    [{ name: "Joren Pike", side: "away", status: "out", position: "Defender", reason: "Ankle" }],
    [],
  ]);
});

it("places teams by the competition's own points rule and deductions", async () => {
  const league = smallLeague(server, "Harbour League", ["Dunmere", "Oxcombe"]);
  const match = league.fixture("return", 2, { season: "2027" });
  await league.send(ended(league.fixture("opener", -5, { season: "2027" }), 1, 0), match);
  const { competitionId, homeId } = await db
    .selectFrom("events")
    .selectAll()
    .where("id", "=", await idOf(match))
    .executeTakeFirstOrThrow();
  await db
    .updateTable("competitions")
    .set({ tablePoints: { win: 2, draw: 1, loss: 0 } })
    .where("id", "=", competitionId)
    .execute();
  await db
    .insertInto("pointDeductions")
    .values({ competitionId, teamId: homeId, season: "2027", points: 6 })
    .execute();
  await server.settle();

  const [{ content }] = await revisionsOf(match);
  expect(content.form).toMatchObject([{ tablePosition: 2 }, { tablePosition: 1 }]);
  expect(content.basicStats.seasonStats.rows.at(-1)).toMatchObject({
    key: "tablePoints",
    home: -4,
    away: 0,
  });
});

it("has a database that refuses every change to a revision but that of its event", async () => {
  const [table] = (await db.introspection.getTables()).filter(
    ({ name }) => name === "analysis_revisions",
  );
  const frozen = table.columns.filter(({ name }) => name !== "event_id");
  const statements = [
    ...frozen.map(({ name }) => `update analysis_revisions set ${name} = default`),
    "delete from analysis_revisions",
    "truncate analysis_revisions cascade",
  ];
  for (const statement of statements) {
    await expect(sql.raw(statement).execute(db), statement).rejects.toThrow(
      "cannot be altered or deleted",
    );
  }
  await sql`update analysis_revisions set event_id = event_id`.execute(db);
});
