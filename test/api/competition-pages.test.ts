import { doubleRoundRobin } from "@brierly/dev/samples/round-robin";
import { sum } from "@brierly/shared/numbers";
import { competitionRoutes, participantRoutes } from "@brierly/shared/routes/subject-pages";
import { describe, expect, test } from "vitest";

import { serverForFile } from "../support/server-for-file";
import { smallLeague } from "../support/small-league";
import { subjectId } from "../support/subjects";

const server = await serverForFile();
const teams = ["Thornmere", "Oakhollow", "Marrow Vale", "Alderwick"];
const league = smallLeague(server, "Crown League", teams);

/** Twelve matches, a round every ten days. Of two teams, the one listed first wins 2–0. */
function season(name: string, firstDay: number, played: number) {
  return doubleRoundRobin(teams).map(({ round, home, away }, number) => {
    const homeWins = teams.indexOf(home) < teams.indexOf(away);
    const result = {
      status: "finished",
      scoreHome: homeWins ? 2 : 0,
      scoreAway: homeWins ? 0 : 2,
    } as const;
    const fields = { season: name, homeName: home, awayName: away, ...(number < played && result) };
    return league.fixture(`${name} ${number}`, firstDay + 10 * round, fields);
  });
}

const current = season("Spring", -45, 6);
const playOff = league.fixture("final", -120, {
  season: "Autumn",
  stage: "playoff",
  status: "finished",
  scoreHome: 0,
  scoreAway: 5,
});
await league.report(...season("Autumn", -200, 12), playOff, ...current.slice(0, 10));

const params = { id: await subjectId(server, "Crown League") };
const pro = await server.signIn({ tier: "pro" });
const read = (day?: string) => pro.call(competitionRoutes.read, { params, query: { day } });

describe("the table", () => {
  test("is the current season's, and leads to the one before and back", async () => {
    const { season: spring } = await read();
    expect(spring).toMatchObject({ name: "Spring", played: 6, rankedBy: "points", later: null });
    expect(spring.table[0]).toMatchObject({ name: "Thornmere", points: 9, scored: 6, form: "WWW" });

    const { season: autumn } = await read(spring.earlier);
    expect(autumn).toMatchObject({ name: "Autumn", played: 12, earlier: null });
    expect(autumn.table.map(({ points }) => points)).toEqual([18, 12, 6, 0]);
    expect((await read(autumn.later)).season).toEqual(spring);
  });

  test("is absent from a cup, and a team's id is no competition", async () => {
    await league.send(
      league.fixture("cup", 2, { competition: "Marchland Shield", competitionKind: "cup" }),
    );
    const open = async (name: string) =>
      pro.call(competitionRoutes.read, {
        params: { id: await subjectId(server, name) },
        query: {},
      });
    expect(await open("Marchland Shield")).toMatchObject({ season: null, seasonOutlook: null });
    await expect(open("Alderwick")).rejects.toMatchObject({ code: "not_found" });
  });
});

test("fixtures and results page through every event once, away from today", async () => {
  async function eventsIn(list: "fixtures" | "results", cursor?: string) {
    const page = await server.guest.call(competitionRoutes.events, {
      params,
      query: { list, cursor, limit: 3 },
    });
    return [...page.events, ...(page.nextCursor ? await eventsIn(list, page.nextCursor) : [])];
  }
  const fixtures = await eventsIn("fixtures");
  const events = [...(await eventsIn("results")).reverse(), ...fixtures];
  const starts = events.map(({ startsAt }) => startsAt);

  expect(fixtures).toHaveLength(2);
  expect(events).toHaveLength(23);
  expect(new Set(events.map(({ id }) => id)).size).toBe(23);
  expect(starts).toEqual(starts.toSorted());
});

describe("the season outlook", () => {
  test("waits for the whole fixture list, then gives every team's chance of every place", async () => {
    expect(await read()).toMatchObject({ seasonOutlook: null, lockedParts: [] });
    await league.report(...current);

    const { seasonOutlook, season: spring } = await read();
    const places = seasonOutlook.teams.map((team) => team.places);
    expect(seasonOutlook.simulations).toBe(10_000);
    for (const index of teams.keys()) {
      expect(sum(places[index])).toBeCloseTo(1);
      expect(sum(places.map((chances) => chances[index]))).toBeCloseTo(1);
    }
    expect(places[0][0]).toBeGreaterThan(0.5);
    expect((await read(spring.earlier)).seasonOutlook).toBeNull();

    const leader = await pro.call(participantRoutes.read, {
      params: { id: spring.table[0].teamId },
    });
    expect(leader.seasonOutlook.places).toEqual(places[0]);
  });

  test("is named, and not sent, below Pro", async () => {
    const team = { params: { id: await subjectId(server, "Thornmere") } };
    for (const viewer of [server.guest, await server.signIn({ tier: "starter" })]) {
      const pages = [
        await viewer.call(competitionRoutes.read, { params, query: {} }),
        await viewer.call(participantRoutes.read, team),
      ];
      for (const page of pages) {
        expect(page.seasonOutlook).toBeNull();
        expect(page.lockedParts).toContainEqual({ key: "seasonOutlook", tier: "pro" });
      }
    }
  });

  test("moves with a result once the job has run, and never in a request", async () => {
    const before = (await read()).seasonOutlook.teams[0];
    await league.send(...season("Spring", -45, 8));
    expect((await read()).seasonOutlook.teams[0]).toEqual(before);

    await server.settle();
    expect((await read()).seasonOutlook.teams[0].expectedPoints).toBeGreaterThan(
      before.expectedPoints,
    );
  });

  test("ends with the season, and returns with the next fixture list", async () => {
    await league.report(
      ...current.slice(8).map((event) => ({ ...event, status: "cancelled" as const })),
    );
    expect(await read()).toMatchObject({
      season: { name: "Spring", matches: 8 },
      seasonOutlook: null,
    });

    await league.report(...season("Summer", 100, 0));
    const page = await read();
    expect(page.season.table.map(({ name }) => name)).toEqual(teams.toSorted());
    expect(page.seasonOutlook.teams).toHaveLength(4);
  });
});
