import { forecast } from "@brierly/api/jobs/forecast";
import { listeners } from "@brierly/api/services/forecasts/listeners";
import { analysisRoutes } from "@brierly/shared/routes/analyses";
import { eventRoutes } from "@brierly/shared/routes/events";
import { MINUTE_MS } from "@brierly/shared/rules/days";
import { probabilitiesByOutcome } from "@brierly/shared/rules/percentages";
import { analysisSchema } from "@brierly/shared/schemas/analysis";
import { expect, it, onTestFinished } from "vitest";

import { serverForFile } from "../support/server-for-file";
import { smallLeague } from "../support/small-league";
import { TEST_NOW } from "../support/test-server";

const server = await serverForFile();
const pro = await server.signIn({ tier: "pro" });
const goal = { kind: "goal", side: "home", minute: 30, player: { name: "Nico Adair" } };

/** Two teams without history, so that every such match has the same forecast. */
async function startMatch(homeName: string, awayName: string) {
  const league = smallLeague(server, `${homeName} Trophy`, [homeName, awayName]);
  const fixture = league.fixture("final", 0.1);
  const instantOf = (minute: number) => new Date(Date.parse(fixture.startsAt) + minute * MINUTE_MS);
  server.clock.set(new Date(TEST_NOW));
  await league.report(fixture);
  server.clock.set(instantOf(120));
  const id = await league.idOf(fixture);

  function reach(minute: number, fields = {}) {
    return league.send({
      ...fixture,
      status: minute < 90 ? "live" : "finished",
      updatedAt: instantOf(minute).toISOString(),
      clock: { period: minute > 45 ? 2 : 1, minute },
      scoreHome: Number(minute >= goal.minute),
      scoreAway: 0,
      incidents: minute >= goal.minute ? [goal] : [],
      homeStats: { shots: 7, xg: 1.37 },
      ...fields,
    });
  }
  const open = async (member = pro) =>
    analysisSchema.parse((await member.call(analysisRoutes.unlock, { params: { id } })).analysis);
  return { id, reach, open };
}

it("starts at the pre-match figure, moves with a goal, and shows the forecast again once finished", async () => {
  const { reach, open } = await startMatch("Alderwick", "Marrow Vale");
  const { probabilities, reliability, generatedAt, metrics } = await open();
  expect(metrics.timeline).toBeUndefined();

  await reach(0);
  expect((await open()).probabilities[0].p).toBeCloseTo(probabilities[0].p, 9);

  await reach(31);
  const live = await open();
  expect(live.probabilities[0].p).toBeGreaterThan(probabilities[0].p + 0.2);
  expect(live).toMatchObject({ preMatchProbabilities: probabilities, reliability, generatedAt });
  expect(live.metrics.timeline.points[0].probabilities).toEqual(
    probabilitiesByOutcome(probabilities),
  );
  expect(live.metrics.timeline.points.flatMap(({ cause }) => cause ?? [])).toEqual([
    { kind: "score", side: "home", playerId: expect.any(String), playerName: "Nico Adair" },
  ]);
  expect(live.metrics.liveStats.rows).toMatchObject([{ key: "shots", home: 7, away: null }]);
  expect(live.metrics.liveXg.rows).toMatchObject([{ key: "xg", home: 1.37 }]);

  await reach(90, { homePeriodScores: [1, 0], awayPeriodScores: [0, 0] });
  const finished = await open();
  expect(finished).toMatchObject({
    probabilities,
    result: "home",
    periodScores: [
      [1, 0],
      [0, 0],
    ],
  });
  expect(finished.metrics.timeline.points.at(-1).probabilities.home).toBe(1);
});

it("gives Free the in-play figure alone, and Starter all but xG", async () => {
  const { reach, open } = await startMatch("Port Selwyn", "Kestrel Town");
  await reach(60);
  const free = await open(await server.signIn());
  const starter = await open(await server.signIn({ tier: "starter" }));

  expect(free.probabilities).toEqual((await open()).probabilities);
  expect(free.metrics).toEqual({});
  expect(free.lockedBlocks.slice(0, 3).map(({ key }) => key)).toEqual([
    "timeline",
    "liveStats",
    "liveXg",
  ]);
  expect(Object.keys(starter.metrics)).toEqual(["timeline", "liveStats"]);
});

it("ends the same after repeated and out-of-order updates as after clean ones", async () => {
  const clean = await startMatch("Dunmere", "Oxcombe");
  const muddled = await startMatch("Thornby", "Gullhaven");
  for (const minute of [0, 10, 31, 60, 90]) await clean.reach(minute);
  for (const minute of [60, 10, 60, 90, 31, 0, 90]) await muddled.reach(minute);
  // The two matches' scorers are namesakes in different teams.
  const storyOf = async (match) =>
    (await match.open()).metrics.timeline.points.map((point) => ({
      ...point,
      cause: { ...point.cause, playerId: null },
    }));
  expect(await storyOf(muddled)).toEqual(await storyOf(clean));
});

it("marks a disallowed goal, and drops the timeline of an abandoned match", async () => {
  const { id, reach, open } = await startMatch("Eastmarch", "Wyvern Rovers");
  await reach(30);
  await reach(32, { scoreHome: 0, incidents: [] });
  const { metrics, probabilities, preMatchProbabilities } = await open();
  expect(metrics.timeline.points.flatMap(({ cause }) => cause?.kind ?? [])).toEqual([
    "score",
    "score-removed",
  ]);
  expect(probabilities[0].p).toBeLessThan(preMatchProbabilities[0].p);

  await reach(40, { status: "postponed" });
  expect(
    await server.db.selectFrom("timelinePoints").selectAll().where("eventId", "=", id).execute(),
  ).toEqual([]);
});

it("tells listeners the old and new figures inside the writing transaction", async () => {
  const heard = [];
  listeners.push({
    onRevisions: async ({ db }, [change]) =>
      heard.push({ inTransaction: db.isTransaction, ...change }),
    onPlay: async ({ db }, [{ kinds, after }], inPlay) =>
      heard.push({ inTransaction: db.isTransaction, kinds, ...inPlay.get(after.id) }),
  });
  onTestFinished(() => listeners.pop());

  const { reach, open } = await startMatch("Larkfield", "Brackenmoor");
  const shown = async () => probabilitiesByOutcome((await open()).probabilities);
  expect(heard.at(-1)).toMatchObject({ inTransaction: true, before: null, after: await shown() });

  await reach(29);
  const before = await shown();
  await reach(30);
  expect(heard.at(-1)).toEqual({
    inTransaction: true,
    kinds: expect.arrayContaining(["scored"]),
    before,
    after: await shown(),
  });
});

it("lets a lead grow safer with each report when the feed sends no clock", async () => {
  const { reach, open } = await startMatch("Quillon", "Zephyr Bay");
  const kickoff = server.clock.now().getTime() - 120 * MINUTE_MS;
  async function homeChanceAt(minute: number) {
    server.clock.set(new Date(kickoff + minute * MINUTE_MS));
    await reach(minute, { clock: undefined, incidents: undefined });
    return (await open()).probabilities[0].p;
  }
  const afterGoal = await homeChanceAt(30);
  expect(await homeChanceAt(89)).toBeGreaterThan(afterGoal + 0.05);
});

it("tells of a neutral venue, and of a game on the day before that is yet to be played", async () => {
  const league = smallLeague(server, "Harbour Hoops", ["Gannets", "Puffins"]);
  const sportId = "basketball";
  const second = league.fixture("second", 2, { sportId, neutral: true });
  server.clock.set(new Date(TEST_NOW));
  await league.report(league.fixture("first", 1, { sportId, awayName: "Skuas" }), second);

  const params = { id: await league.idOf(second) };
  const { analysis } = await pro.call(analysisRoutes.unlock, { params });
  expect(analysis.why.factors.map(({ key }) => key)).toContain("rest");
  expect((await pro.call(eventRoutes.read, { params })).event.neutral).toBe(true);
});

it("still puts a revision down to history when the job is run again after a failure", async () => {
  const league = smallLeague(server, "Retry League", ["Oakhaven", "Thistledown"]);
  server.clock.set(new Date(TEST_NOW));
  await league.report(league.fixture("next", 2));
  const heard = [];
  listeners.push({
    async onRevisions({ fromHistory }) {
      if (heard.push(fromHistory) === 1) throw new Error("The worker died.");
    },
  });
  onTestFinished(() => listeners.pop());

  await league.send(...league.history(6));
  const pool = await server.db
    .selectFrom("competitions")
    .select("poolId")
    .where("name", "=", "Retry League")
    .executeTakeFirstOrThrow();
  await expect(forecast(server.dependencies, pool)).rejects.toThrow("The worker died.");
  await forecast(server.dependencies, pool);
  expect(heard).toEqual([true, true]);
});
