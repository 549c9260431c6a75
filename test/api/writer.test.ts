import { loadPoolMatches } from "@brierly/api/repositories/pool-history";
import { lockSports } from "@brierly/api/repositories/write-locks";
import { shiftDay } from "@brierly/shared/rules/days";
import { sql } from "kysely";
import { beforeEach, describe, expect, test } from "vitest";

import { serverForFile } from "../support/server-for-file";
import { listener, match, refusalOf, resolve, season, sportsDataOf } from "../support/sports-data";

const server = await serverForFile();
const { write, events, participants, clear } = sportsDataOf(server);
const competitions = () =>
  server.db.selectFrom("competitions").selectAll().orderBy("name").execute();
const teams = ["Alderwick", "Foxes", "Hidebury", "Mar United"];

beforeEach(() => clear());

describe("an import", () => {
  test("stores the matches that a back-test reads, and changes nothing the second time", async () => {
    const players = [{ player: { name: "Sam Reed" }, stats: { goals: 1, shots: undefined } }];
    const records = [
      ...season(teams, { home: { players, stats: { xg: 1.25 } } }),
      match("2027-04-01 Foxes v Hidebury"),
    ];
    expect(await write(records)).toMatchObject({ added: 13, newTeams: teams });

    const [{ poolId }] = await competitions();
    expect(await loadPoolMatches(server.db, poolId)).toEqual((await resolve(records)).matches);

    const { heard, reactions } = listener();
    expect(await write(records, { reactions })).toMatchObject({
      added: 0,
      changed: 0,
      unchanged: 13,
    });
    expect(heard).toEqual({ events: [], injuries: [], pools: [] });
  });

  test("reports a repeated and a contradicting row, however far apart they lie", async () => {
    const many = Array.from({ length: 1100 }, (_, day) =>
      match(`${shiftDay("2020-01-01", day)} Foxes 1-0 Hidebury`),
    );
    const records = [...many, many[0], match("2020-01-02 Foxes 5-5 Hidebury")];
    expect(await write(records)).toMatchObject({ added: 1100, duplicates: 1, conflicts: 1 });
    expect(await write(records)).toMatchObject({ changed: 0, unchanged: 1100, conflicts: 1 });
  });

  test("keeps nothing when it is a dry run, or when a reaction fails", async () => {
    expect(await write(season(teams), { dryRun: true })).toMatchObject({ added: 12 });
    const failing = { onPools: () => Promise.reject(new Error("The queue is full.")) };
    await expect(write(season(teams), { reactions: [failing] })).rejects.toThrow("queue");
    expect([await events(), await participants()]).toEqual([[], []]);
  });

  test("foretells an import in a dry run, while another writer holds every lock", async () => {
    await write(season(teams).slice(0, 6));
    const repeated = Array(1000).fill(match("2027-02-01 Alderwick 1-0 Quarry Lane"));
    const records = [...season(teams), ...repeated, match("2027-02-01 Alderwick 3-3 Quarry Lane")];

    const foretold = await server.db.transaction().execute(async (other) => {
      await lockSports(other, ["football"], "alone");
      await sql`lock events, competitions, participants in exclusive mode`.execute(other);
      return write(records, { dryRun: true });
    });
    expect(foretold).toMatchObject({ added: 7, unchanged: 6, conflicts: 1 });
    expect(await write(records)).toEqual(foretold);
  });

  test("asks about another source's names once, and remembers the answers", async () => {
    await write(season(teams));
    const other = season(["Alderwick FC", "Reynard Wanderers", "The Tanners", "Marrowby Utd"], {
      source: "yearbook",
      competition: { name: "Top Flight" },
    });
    const { suggestions } = await refusalOf(write(other));
    expect(suggestions.map(({ sameAs }) => String(sameAs)).sort()).toEqual(
      [...teams, "Crown League"].sort(),
    );

    await write(other, { decisions: suggestions });
    expect(await write(other)).toMatchObject({ added: 0, changed: 0, unchanged: 12 });
    expect([(await participants()).length, (await competitions()).length]).toEqual([4, 1]);
  });

  test("asks once for the zone of local times, and leaves a fixture without one unconfirmed", async () => {
    const timed = match("2027-07-01 Alderwick v Foxes", { time: "20:00" });
    expect((await refusalOf(write(timed))).needTimezone).toEqual(["Crown League"]);

    await write(timed, { timezoneFor: () => "Europe/Madrid" });
    await write([
      match("2027-12-01 Foxes v Alderwick", { time: "20:00" }),
      match("2027-12-09 Foxes v Hidebury"),
    ]);
    expect(await events()).toMatchObject([
      { startsAt: new Date("2027-07-01T18:00Z"), timeConfirmed: true },
      { startsAt: new Date("2027-12-01T19:00Z"), timeConfirmed: true },
      { date: "2027-12-09", timeConfirmed: false },
    ]);
  });

  test("does not let a folder's alias claim another league's file", async () => {
    const downloads = { competition: { name: "Downloads", fromFolder: true as const } };
    await write(season(teams));
    const next = season(teams, downloads, "2026-08-01");
    await write(next, { decisions: (await refusalOf(write(next))).suggestions });
    await expect(write(season(["Lago Azul", "Sierra Alta"], downloads))).rejects.toThrow(
      "--competition",
    );
  });

  test("adds each match once when writers of every kind run at the same time", async () => {
    const channels = ["file", "feed", "file", "feed", "staff", "feed"] as const;
    for (const firstDay of ["2025-08-02", "2026-08-01"]) {
      const reports = await Promise.all(
        channels.map((channel) => write(season(teams, {}, firstDay), { channel })),
      );
      expect(reports.reduce((sum, report) => sum + report.added, 0)).toBe(12);
    }
    expect([(await events()).length, (await participants()).length]).toEqual([24, 4]);
  });
});

describe("a fixture", () => {
  const idsAndDays = async () => (await events()).map(({ id, date }) => [id, date]);

  test("keeps its event when it moves and when it is played, even if the old list comes again", async () => {
    await write(match("2027-04-01 Alderwick v Foxes"));
    const [{ id }] = await events();
    await write(match("2027-04-20 Alderwick v Foxes"));
    expect(await idsAndDays()).toEqual([[id, "2027-04-20"]]);

    await write(match("2027-04-22 Alderwick 1-0 Foxes"));
    expect(await write(match("2027-04-01 Alderwick v Foxes"))).toMatchObject({
      added: 0,
      conflicts: 1,
    });
    expect(await idsAndDays()).toEqual([[id, "2027-04-22"]]);
  });

  test("can take the day from which another has moved", async () => {
    const [first, second] = [
      match("2027-04-01 Alderwick v Foxes"),
      match("2027-04-20 Alderwick v Foxes"),
    ];
    await write(first);
    await write(second);
    expect(await write([first, second])).toMatchObject({ added: 1, unchanged: 1 });
    expect(await write([first, second])).toMatchObject({ added: 0, unchanged: 2 });
  });

  test("is not swallowed by an earlier meeting's result, nor by the next game of a series", async () => {
    await write(match("2027-04-01 Alderwick v Foxes"));
    await write(match("2027-03-01 Alderwick 1-0 Foxes"));
    for (const day of ["2027-05-01", "2027-05-02"]) {
      await write(match(`${day} Herons v Owls`, { sportId: "baseball" }));
    }
    expect((await events()).map(({ date }) => date)).toEqual([
      "2027-03-01",
      "2027-04-01",
      "2027-05-01",
      "2027-05-02",
    ]);
  });
});

describe("a file", () => {
  test("never blanks a known score or time, and reports both", async () => {
    await write([
      match("2027-03-01 Alderwick 2-1 Foxes"),
      match("2027-04-01 Foxes v Hidebury", { startsAt: "2027-04-01T19:00:00Z" }),
    ]);
    const before = await events();
    const report = await write([
      match("2027-03-01 Alderwick v Foxes"),
      match("2027-04-01 Foxes v Hidebury"),
    ]);
    expect(report).toMatchObject({ changed: 0, conflicts: 2 });
    expect(report.notes[0].cause).toContain("2–1");
    expect(await events()).toEqual(before);
  });

  test("corrects a score, and drops what belonged to the old one", async () => {
    await write(match("2026-03-01 Alderwick 1-1 Foxes", { ending: "shootout", winner: "away" }));
    const { heard, reactions } = listener();
    await write(match("2026-03-01 Alderwick 2-1 Foxes"), { reactions });
    expect(await events()).toMatchObject([{ scoreHome: 2, ending: null }]);
    expect(heard).toMatchObject({
      events: [
        { kinds: ["corrected"], recent: false, before: { scoreHome: 1 }, after: { scoreHome: 2 } },
      ],
      pools: [{ fromDay: "2026-03-01" }],
    });
  });
});

test("a match between two pools joins them", async () => {
  await write([
    ...season(teams),
    ...season(["Lago Azul", "Sierra Alta"], { competition: { name: "Liga Sur" } }),
  ]);
  const [keptId, absorbedId] = (await competitions()).map(({ poolId }) => poolId).sort();
  expect(keptId).not.toBe(absorbedId);

  const { heard, reactions } = listener();
  await write(
    match("2027-04-01 Foxes v Lago Azul", { competition: { name: "Continental", kind: "cup" } }),
    { reactions },
  );
  expect((await competitions()).map(({ poolId }) => poolId)).toEqual([keptId, keptId, keptId]);
  expect(heard.pools).toEqual([
    { poolId: keptId, sportId: "football", fromDay: "1850-01-01", absorbedPoolIds: [absorbedId] },
  ]);
});

test("a player's team and a team's name are those of the latest day, in any order of imports", async () => {
  const home = (sourceId: string) => ({
    home: { sourceId, players: [{ player: { name: "Sam Reed", sourceId: "9" }, stats: {} }] },
  });
  await write(match("2026-01-01 Old Otters 1-0 Foxes", home("1")));
  await write([
    match("2026-06-01 Bay Otters 1-0 Foxes", home("1")),
    match("2027-01-01 Hidebury 1-0 Foxes", home("2")),
  ]);
  await write(match("2020-01-01 Ancient Otters 1-0 Foxes", home("1")));

  const [otters, , hidebury, reed] = await participants();
  expect([otters.name, reed.teamId]).toEqual(["Bay Otters", hidebury.id]);
});
