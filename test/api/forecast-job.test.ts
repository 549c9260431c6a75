import { forecast } from "@brierly/api/jobs/forecast";
import { findPool } from "@brierly/api/repositories/past-results";
import { replayPool } from "@brierly/api/services/forecasts/replay-pool";
import { ingestFeed } from "@brierly/api/services/sports-data/ingest";
import { mergeTeams } from "@brierly/api/services/sports-data/merge-teams";
import fc from "fast-check";
import { sql } from "kysely";
import { expect, it } from "vitest";

import { serverForFile } from "../support/server-for-file";
import { daysFromTestNow, smallLeague } from "../support/small-league";

const RESULTS = 70;

const server = await serverForFile();
const { db, clock } = server.dependencies;
const league = smallLeague(server, "Crown League", [
  "Alderwick",
  "Marrow Vale",
  "Port Selwyn",
  "Kestrel Town",
]);
const results = league.history(RESULTS).map((result) => {
  const goal = {
    kind: "goal",
    side: "home",
    minute: 9,
    player: { name: `${result.homeName} Striker` },
  };
  return { ...result, incidents: Array(result.scoreHome).fill(goal) };
});
await league.report(...results, league.fixture("next", 2));

const poolOf = () => db.selectFrom("competitions").select("poolId").executeTakeFirstOrThrow();

/** `afterQuery` hears the rows of each query. */
function watch(afterQuery = async (_rows) => {}) {
  return db.withPlugin({
    transformQuery: ({ node }) => node,
    transformResult: ({ result }) => afterQuery(result.rows).then(() => result),
  });
}

const runJob = async (afterQuery?) => forecast({ db: watch(afterQuery), clock }, await poolOf());

function readOutputs() {
  return Promise.all([
    db.selectFrom("backtests").selectAll().orderBy("eventId").execute(),
    db.selectFrom("scoredForecasts").selectAll().orderBy("eventId").execute(),
    db.selectFrom("analysisRevisions").select("id").orderBy("id").execute(),
  ]);
}

async function expectSameAsFromNothing() {
  await server.settle();
  const resumed = await readOutputs();
  await sql`delete from pool_checkpoints; delete from backtests; delete from scored_forecasts`.execute(
    db,
  );
  await runJob();
  expect(resumed).toEqual(await readOutputs());
}

it("back-tests every imported result", async () => {
  const [backtests, scored] = await readOutputs();
  expect(backtests).toHaveLength(RESULTS);
  expect(scored).toMatchObject(
    backtests.map(({ eventId, pHome }) => ({ eventId, pHome, backTested: true })),
  );
});

it("writes nothing on a second run", async () => {
  const tables = [
    "backtests",
    "scoredForecasts",
    "analysisRevisions",
    "poolCheckpoints",
    "poolChanges",
  ];
  const rowVersions = () =>
    Promise.all(
      tables.map((table) =>
        db.selectFrom(table).select(["ctid", "xmin"]).orderBy("ctid").execute(),
      ),
    );
  const before = await rowVersions();
  await runJob();
  expect(await rowVersions()).toEqual(before);
});

it("replays only the last few days for a new result", async () => {
  await league.send(league.fixture("new", -1, { status: "finished", scoreHome: 1, scoreAway: 0 }));
  const pool = await findPool(db, (await poolOf()).poolId);
  const daysRead = [];
  await replayPool(
    watch(async (rows) => void daysRead.push(...rows.flatMap((row) => row.date ?? []))),
    pool,
  );
  expect(daysRead).toContain("2027-03-09");
  expect(daysRead.filter((day) => day < "2027-02-28")).toEqual([]);
});

it("back-tests a player's comeback without knowing that they would play", async () => {
  const homeName = "Port Selwyn";
  const match = league.fixture("comeback", -1.5, {
    homeName,
    awayName: "Kestrel Town",
    status: "finished",
    scoreHome: 1,
    scoreAway: 0,
  });
  const backTestAfter = async (feed) => {
    await ingestFeed(server.dependencies, feed);
    await server.settle();
    const [backtests] = await readOutputs();
    const id = await league.idOf(match);
    return backtests.find(({ eventId }) => eventId === id).pHome;
  };
  const player = { name: "Port Selwyn Striker" };
  const fit = await backTestAfter({ events: [match] });
  const injured = await backTestAfter({
    injuries: [
      {
        sportId: "football",
        teamName: homeName,
        playerName: player.name,
        status: "out",
        date: "2027-03-08",
      },
    ],
  });
  const returned = await backTestAfter({
    events: [{ ...match, incidents: [{ kind: "goal", side: "home", player }] }],
  });
  expect(injured).toBeLessThan(fit);
  expect(returned).toBe(injured);
});

it("resumes to the same figures as a replay from nothing, after any changes", async () => {
  const result = fc.constantFrom(...results);
  const day = fc.integer({ min: -230, max: 0 });
  const late = (days: number) =>
    league.fixture(`late ${days}`, days - 0.25, {
      awayName: "Dunmere",
      status: "finished",
      scoreHome: 2,
      scoreAway: 0,
    });
  const injury = (days: number, status: string) => ({
    sportId: "football",
    teamName: "Alderwick",
    playerName: "Alderwick Striker",
    status,
    date: daysFromTestNow(days).slice(0, 10),
  });
  const change = fc.oneof(
    fc
      .tuple(result, fc.nat(5))
      .map(([event, scoreAway]) => ({ events: [{ ...event, scoreAway }] })),
    result.map((event) => ({ events: [{ ...event, status: "cancelled" }] })),
    day.map((days) => ({ events: [late(days)] })),
    fc
      .tuple(day, fc.constantFrom("out", "cleared"))
      .map((given) => ({ injuries: [injury(...given)] })),
  );

  await fc.assert(
    fc.asyncProperty(fc.array(change, { minLength: 1, maxLength: 3 }), async (changes) => {
      for (const feed of changes) await ingestFeed(server.dependencies, feed);
      await expectSameAsFromNothing();
    }),
    { numRuns: 6, endOnFailure: true },
  );
});

it("loses no correction that lands in the middle of a job", async () => {
  await league.send({ ...results[5], scoreAway: 7 });
  const corrections = [{ ...results[5], scoreAway: 9 }];
  await runJob(async (rows) => {
    const correction = rows.some((row) => row.scoreAway === 7) && corrections.pop();
    if (correction) await league.send(correction);
  });
  expect(corrections).toEqual([]);
  await expectSameAsFromNothing();
});

it("finishes the work of a job that failed half way", async () => {
  await league.send({ ...results[1], scoreAway: 6 }, { ...results[60], scoreAway: 11 });
  const failing = runJob(async (rows) => {
    if (rows.some((row) => row.scoreAway === 11)) throw new Error("connection lost");
  });
  await expect(failing).rejects.toThrow("connection lost");
  await expectSameAsFromNothing();
});

it("discards the checkpoints and back-tests of other models", async () => {
  const before = await readOutputs();
  await db
    .updateTable("poolCheckpoints")
    .set({ version: -1, state: Buffer.from("unreadable") })
    .execute();
  await db.updateTable("backtests").set({ homeElo: 0 }).execute();
  await runJob();
  expect(await readOutputs()).toEqual(before);
});

it("replays two pools as one when a merge joins them, and joins up the head-to-head", async () => {
  const cup = smallLeague(server, "Harbour Cup", ["The Wickers", "The Valesmen"]);
  const meetings = async () =>
    (await db.selectFrom("standingRevisions").select("content").executeTakeFirstOrThrow()).content
      .h2h.length;
  const idOf = async (name: string) =>
    (
      await db
        .selectFrom("participants")
        .select("id")
        .where("name", "=", name)
        .executeTakeFirstOrThrow()
    ).id;
  await cup.report(cup.fixture("final", -400, { status: "finished", scoreHome: 4, scoreAway: 3 }));
  const before = await meetings();

  await mergeTeams(server.dependencies, {
    keptId: await idOf("Alderwick"),
    removedId: await idOf("The Wickers"),
  });
  await mergeTeams(server.dependencies, {
    keptId: await idOf("Marrow Vale"),
    removedId: await idOf("The Valesmen"),
  });
  await expectSameAsFromNothing();
  expect(await meetings()).toBe(before + 1);
});
