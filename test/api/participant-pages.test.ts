import { ingestFeed } from "@brierly/api/services/sports-data/ingest";
import { mergeTeams } from "@brierly/api/services/sports-data/merge-teams";
import { participantRoutes } from "@brierly/shared/routes/subject-pages";
import { expect, test } from "vitest";

import { serverForFile } from "../support/server-for-file";
import { smallLeague } from "../support/small-league";
import { subjectId } from "../support/subjects";

const server = await serverForFile();
const league = smallLeague(server, "Crown League", ["Alderwick", "Marrow Vale"]);
const tennis = smallLeague(server, "Larkspur Open", ["Lena Valcourt", "Ines Torvald"]);
const finished = (scoreHome: number, scoreAway: number) =>
  ({ status: "finished", scoreHome, scoreAway }) as const;
const onCourt = { sportId: "tennis", competitionKind: "cup", homeRank: 18 } as const;

await league.send(
  ...[3, 2, 0, 1, 2].map((goals, week) =>
    league.fixture(`week ${week}`, 7 * week - 40, {
      ...finished(goals, 1),
      homeStats: { shots: 12 },
    }),
  ),
  league.fixture("latest", -5, {
    ...finished(2, 1),
    incidents: [
      { kind: "own-goal", side: "away", minute: 3, player: "Teo Marchand" },
      { kind: "goal", side: "home", minute: 9, player: "Teo Marchand", assist: "Kofi Farrow" },
      { kind: "penalty-goal", side: "home", minute: 70, player: "Teo Marchand" },
    ],
  }),
  league.fixture("off", 1, { status: "cancelled", awayName: "Quarrymen" }),
  league.fixture("next", 4),
  tennis.fixture("clay", -30, { ...onCourt, ...finished(2, 0), surface: "clay" }),
  tennis.fixture("grass", -10, { ...onCourt, ...finished(1, 2), surface: "grass" }),
);
await ingestFeed(server.dependencies, {
  events: [],
  injuries: [
    {
      sportId: "football",
      teamName: "Alderwick",
      playerName: "Teo Marchand",
      status: "out",
      reason: "Knee",
    },
  ],
});
await server.settle();

const free = await server.signIn();
const starter = await server.signIn({ tier: "starter" });
const pro = await server.signIn({ tier: "pro" });
const open = async (viewer: Pick<typeof pro, "call">, name: string) =>
  viewer.call(participantRoutes.read, { params: { id: await subjectId(server, name) } });

test("a team's page has its form, standing, record, next match and squad", async () => {
  const page = await open(server.guest, "Alderwick");
  expect(page).toMatchObject({
    form: "WLDWW",
    league: { name: "Crown League" },
    standing: { position: 1, points: 13 },
    nextEvent: { awayName: "Marrow Vale", status: "scheduled" },
  });
  expect(page.stats[0].rows[0]).toMatchObject({ key: "winRate", value: 0.667, detail: "4–1–1" });
  expect(page.squad.map(({ name, injury }) => [name, injury?.status]).sort()).toEqual([
    ["Kofi Farrow", undefined],
    ["Teo Marchand", "out"],
  ]);
});

test("each tier is sent its own parts, and told of the rest", async () => {
  const pages = await Promise.all([free, starter, pro].map((viewer) => open(viewer, "Alderwick")));
  const keysOf = (parts: { key: string }[]) => parts.map(({ key }) => key);
  expect(pages.map(({ lockedParts }) => keysOf(lockedParts))).toEqual([
    ["ratingHistory", "advancedStats"],
    ["ratingHistory"],
    [],
  ]);
  expect(pages.map(({ stats }) => keysOf(stats).includes("advancedStats"))).toEqual([
    false,
    true,
    true,
  ]);
  expect(pages.map(({ ratingHistory }) => ratingHistory?.points.length)).toEqual([
    undefined,
    undefined,
    6,
  ]);

  const sent = await fetch(`${server.url}/participants/${pages[0].subject.id}`);
  expect(await sent.text()).not.toMatch(/shots|"rating"|probabilit/);
});

test("the rating rises with a win and falls with a loss", async () => {
  const { changes } = (await open(pro, "Alderwick")).ratingHistory;
  expect(changes[0]).toBeGreaterThan(0);
  expect(changes[3]).toBeLessThan(0);
});

test("results beyond the last five need Starter, with or without a cursor", async () => {
  const params = { id: await subjectId(server, "Marrow Vale") };
  const list = (viewer: typeof pro, query = {}) =>
    viewer.call(participantRoutes.events, { params, query: { list: "results", ...query } });
  const forFree = await list(free);
  expect((await list(starter)).events).toHaveLength(6);
  expect(forFree.events).toHaveLength(5);
  expect(forFree).toMatchObject({
    nextCursor: null,
    lockedParts: [{ key: "matchHistory", tier: "starter" }],
  });

  const { nextCursor: cursor } = await list(starter, { limit: 5 });
  expect(await list(free, { cursor })).toEqual(forFree);
});

test("a team's player has their injury, and what they did in each match", async () => {
  expect(await open(free, "Teo Marchand")).toMatchObject({
    team: { name: "Alderwick" },
    injury: { status: "out", reason: "Knee" },
    nextEvent: { homeName: "Alderwick" },
    recentMatches: [
      { side: "home", match: { score: "2–1" }, contribution: { goals: 2, ownGoals: 1 } },
    ],
    lockedParts: [],
  });
  expect((await open(free, "Kofi Farrow")).recentMatches[0].contribution).toEqual({ assists: 1 });
});

test("a tennis player has a ranking and a record on each surface", async () => {
  const page = await open(starter, "Lena Valcourt");
  expect(page).toMatchObject({ subject: { kind: "player", rank: 18 }, form: "WL", standing: null });
  expect(page.stats.find(({ key }) => key === "surfaceRecords").rows).toMatchObject([
    { key: "clay", detail: "1–0" },
    { key: "grass", detail: "0–1" },
  ]);
});

test("a merged team's old id opens the team that was kept", async () => {
  const ids = {
    keptId: await subjectId(server, "Marrow Vale"),
    removedId: await subjectId(server, "Quarrymen"),
  };
  await mergeTeams(server.dependencies, ids);
  const params = { id: ids.removedId };

  expect((await free.call(participantRoutes.read, { params })).subject).toMatchObject({
    id: ids.keptId,
    name: "Marrow Vale",
  });
  const { events } = await free.call(participantRoutes.events, {
    params,
    query: { list: "fixtures" },
  });
  expect(events.at(-1)).toMatchObject({ awayId: ids.keptId });
});
