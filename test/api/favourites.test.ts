import { randomUUID } from "node:crypto";

import { mergeTeams } from "@brierly/api/services/sports-data/merge-teams";
import { limits } from "@brierly/shared/limits";
import { favouriteRoutes } from "@brierly/shared/routes/favourites";
import { expect, test } from "vitest";

import type { TestMember } from "../support/members";
import { serverForFile } from "../support/server-for-file";
import { smallLeague } from "../support/small-league";
import { subjectId } from "../support/subjects";

const server = await serverForFile();
const crown = smallLeague(server, "Crown League", ["Alderwick", "Marrow Vale"]);
const meridia = smallLeague(server, "Liga Meridia", ["Real Marisca", "Verano"]);
await crown.send(
  crown.fixture("early", 0.1, { homeName: "Thornmere", awayName: "Oakhollow" }),
  crown.fixture("late", 0.3),
  crown.fixture("old", -300, { homeName: "Quarrymen" }),
  meridia.fixture("today", 0.2),
  meridia.fixture("played", -4, {
    status: "finished",
    scoreHome: 1,
    scoreAway: 0,
    incidents: [{ kind: "goal", side: "home", minute: 9, player: "Teo Marchand" }],
  }),
);

async function fanOf(...names: string[]) {
  const member = await server.signIn();
  for (const name of names) {
    await member.call(favouriteRoutes.add, { params: { id: await subjectId(server, name) } });
  }
  return member;
}

async function favouritesOf(member: TestMember) {
  const { favourites } = await member.call(favouriteRoutes.list, {});
  return favourites.map(({ name }) => name);
}

async function hostsFor(member: TestMember, query = {}) {
  const { events } = await member.call(favouriteRoutes.events, { query });
  return events.map(({ homeName }) => homeName);
}

test("a favourite is added once, removed at will, and is its member's alone", async () => {
  const member = await fanOf("Alderwick", "Liga Meridia", "Teo Marchand", "Alderwick");
  const other = await fanOf("Liga Meridia");
  expect(await favouritesOf(member)).toEqual(["Alderwick", "Liga Meridia", "Teo Marchand"]);

  await member.call(favouriteRoutes.remove, {
    params: { id: await subjectId(server, "Liga Meridia") },
  });
  expect(await favouritesOf(member)).toEqual(["Alderwick", "Teo Marchand"]);
  expect(await favouritesOf(other)).toEqual(["Liga Meridia"]);
});

test("a guest and an unknown id are refused", async () => {
  const params = { id: randomUUID() };
  await expect(server.guest.call(favouriteRoutes.add, { params })).rejects.toMatchObject({
    code: "unauthenticated",
  });
  await expect((await fanOf()).call(favouriteRoutes.add, { params })).rejects.toMatchObject({
    code: "not_found",
  });
});

test("the day's events are those of teams and players' teams, then of competitions", async () => {
  const member = await fanOf("Crown League", "Marrow Vale", "Teo Marchand");
  expect(await hostsFor(member)).toEqual(["Real Marisca", "Alderwick", "Thornmere"]);
  expect(await hostsFor(member, { tz: "Asia/Tokyo" })).toEqual(["Thornmere"]);
  expect(await hostsFor(member, { sport: "tennis" })).toEqual([]);
  expect(await hostsFor(await fanOf())).toEqual([]);
});

test("taps that arrive together stay within the limit", async () => {
  const member = await fanOf();
  const teams = Array.from({ length: limits.favourites + 5 }, (_, number) => ({
    id: randomUUID(),
    sportId: "rugby" as const,
    kind: "team" as const,
    name: `Club ${number}`,
  }));
  await server.db.insertInto("participants").values(teams).execute();

  const taps = await Promise.allSettled(
    teams.map(({ id }) => member.call(favouriteRoutes.add, { params: { id } })),
  );
  const refusals = taps.flatMap((tap) => (tap.status === "rejected" ? tap.reason.code : []));
  expect(refusals).toEqual(Array(5).fill("conflict"));
  expect(await favouritesOf(member)).toHaveLength(limits.favourites);
});

test("a favourite follows its team through a merge", async () => {
  const [member, fanOfBoth] = [await fanOf("Quarrymen"), await fanOf("Quarrymen", "Thornmere")];
  const removedId = await subjectId(server, "Quarrymen");
  await mergeTeams(server.dependencies, {
    keptId: await subjectId(server, "Thornmere"),
    removedId,
  });
  expect(await favouritesOf(member)).toEqual(["Thornmere"]);
  expect(await favouritesOf(fanOfBoth)).toEqual(["Thornmere"]);

  await member.call(favouriteRoutes.remove, { params: { id: removedId } });
  expect(await favouritesOf(member)).toEqual([]);
});
