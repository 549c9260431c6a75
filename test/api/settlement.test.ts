import { editEvent } from "@brierly/api/services/sports-data/event-edits";
import { mergeTeams } from "@brierly/api/services/sports-data/merge-teams";
import { followRoutes } from "@brierly/shared/routes/follows";
import type { FeedEvent } from "@brierly/shared/schemas/feed";
import { expect, it } from "vitest";

import { addEvent } from "../support/events";
import { addFan, addMatch, reviseForecast } from "../support/match-day";
import { serverForFile } from "../support/server-for-file";

const server = await serverForFile();

async function followedMatch(fields?: Partial<FeedEvent>) {
  const [match, fan] = [await addMatch(server, fields), await addFan(server, { tier: "starter" })];
  const follow = await fan.follow(match, "home");
  const outcomes = async () => (await fan.tracking()).follows.map(({ outcome }) => outcome);
  return { match, fan, follow, outcomes };
}

const afterExtraTime = { ending: "extra-time", homeRegulationScore: 1, awayRegulationScore: 1 };

it.each([
  ["football", "2–1", "correct", {}],
  ["football", "1–1", "wrong", {}],
  ["football", "2–1", "wrong", afterExtraTime],
  ["ice-hockey", "2–1", "correct", afterExtraTime],
  ["american-football", "20–20", "void", {}],
  ["tennis", "1–0", "void", { ending: "retired", winner: "home" }],
  ["tennis", "0–0", "void", { ending: "walkover", winner: "home" }],
] as const)(
  "settles a home follow in %s at %s as %s, given %j",
  async (sportId, score, outcome, news) => {
    const { match, fan } = await followedMatch({ sportId });
    const [home, away] = score.split("–").map(Number);
    await match.finish(home, away, news);

    const hitRate = { correct: 1, wrong: 0, void: null }[outcome];
    expect(await fan.tracking()).toMatchObject({ follows: [{ outcome }], hitRate });
    expect(await fan.inbox()).toMatchObject([{ kind: "result", followOutcome: outcome }]);
    expect(fan.pushes()).toEqual([]);
  },
);

it.each(["postponed", "cancelled"] as const)("voids the follow of a %s event", async (status) => {
  const { match, fan } = await followedMatch();
  await match.report({ status });

  expect(await fan.tracking()).toMatchObject({
    follows: [{ outcome: "void", calledOff: status }],
    record: { void: 1, hitRate: null },
  });
  await expect(fan.follow(match)).rejects.toMatchObject({ code: "conflict" });
});

it("keeps a postponed follow void, and lets the rescheduled event be followed anew", async () => {
  const { match, fan, follow, outcomes } = await followedMatch();
  const startsAt = match.instantAt(60).toISOString();
  await match.report({ status: "postponed" });
  await match.report({ startsAt });
  await expect(fan.call(followRoutes.remove, { params: follow })).rejects.toMatchObject({
    code: "conflict",
  });

  await fan.follow(match, "away");
  expect(await outcomes()).toEqual(["pending", "void"]);
  await match.finish(0, 1, { startsAt });
  expect(await outcomes()).toEqual(["correct", "void"]);
});

it("keeps a follow pending when only the start moves", async () => {
  const { match, outcomes } = await followedMatch();
  await match.report({ startsAt: match.instantAt(90).toISOString() });
  expect(await outcomes()).toEqual(["pending"]);
});

it("settles once, again on a correction, and not at all once the result is taken back", async () => {
  const { match, fan, outcomes } = await followedMatch();
  const settledAt = async () => (await fan.tracking()).follows[0].settledAt;
  await match.finish(2, 1);
  const firstSettled = await settledAt();
  await match.finish(2, 1, { homeStats: { shots: 9 } });
  expect(await settledAt()).toBe(firstSettled);

  await match.finish(2, 2);
  expect(await fan.tracking()).toMatchObject({ hitRate: 0, record: { correct: 0, wrong: 1 } });

  await editEvent(server, match.id, { status: "live" });
  await server.settle();
  expect(await outcomes()).toEqual(["pending"]);
  expect(await fan.inbox()).toMatchObject([
    { title: "Your follow was correct" },
    {
      title: "Result corrected",
      body: `${match.home} 2–2 ${match.away}. Your follow counts as wrong.`,
    },
  ]);
});

it("sets the member beside the model's favourite at the start, on the same events", async () => {
  const fan = await addFan(server, { tier: "starter" });
  const homeWin = { status: "finished", scoreHome: 3, scoreAway: 1 } as const;
  const plays = [
    ["football", "home", homeWin],
    ["football", "home", { status: "cancelled" }],
    ["rugby", "home", homeWin],
    ["rugby", "draw", { ...homeWin, scoreAway: 7 }],
  ] as const;

  for (const [sportId, choice, ending] of plays) {
    const id = await addEvent(server, { sportId });
    await fan.follow({ id }, choice);
    await reviseForecast(server, id, { home: 0.3, draw: 0.2, away: 0.5 });
    await editEvent(server, id, ending);
  }

  const { record, bySport } = await fan.tracking();
  expect(record).toMatchObject({ hitRate: 2 / 3, void: 1, modelCorrect: 1, modelHitRate: 1 / 3 });
  expect(bySport).toMatchObject([
    { sportId: "football", hitRate: 1, modelHitRate: 0 },
    { sportId: "rugby", hitRate: 0.5, modelHitRate: 0.5 },
  ]);
});

it("keeps follows and alert rules through a merge, with one follow for each member", async () => {
  const match = await addMatch(server);
  const { competition, awayName, startsAt } = match.fixture;
  const twin = await addMatch(server, { competition, awayName, startsAt, homeName: "Oxlode" });
  const [ofRemoved, ofBoth] = [await addFan(server), await addFan(server)];
  await ofRemoved.follow(match, "home");
  await ofRemoved.setRules({ eventId: match.id, kinds: ["score"] });
  await ofBoth.follow(match, "home");
  await ofBoth.follow(twin, "draw");

  await mergeTeams(server, { keptId: twin.homeId, removedId: match.homeId });
  await ofRemoved.follow(match, "away");
  await match.finish(0, 1);

  expect((await ofRemoved.tracking()).follows).toMatchObject([
    { analysisId: twin.id, outcome: "correct" },
  ]);
  expect(ofRemoved.pushTitles()).toEqual(["Your follow was correct"]);
  expect((await ofBoth.tracking()).follows).toMatchObject([
    { predictedLabel: "draw", outcome: "wrong" },
  ]);
});

it("settles a follow that a merge moves to an event with a result", async () => {
  const { match, fan } = await followedMatch();
  const { competition, awayName, startsAt } = match.fixture;
  const twin = await addMatch(server, { competition, awayName, startsAt, homeName: "Thornmere" });
  await twin.finish(1, 0);

  await mergeTeams(server, { keptId: twin.homeId, removedId: match.homeId });
  expect((await fan.tracking()).follows).toMatchObject([
    { analysisId: twin.id, outcome: "correct" },
  ]);
});
