import fc from "fast-check";
import { expect, test } from "vitest";

import { match, resolve, season } from "../test/source-records";

const baseball = { sportId: "baseball" } as const;

test("the order of rows changes no id and no match", async () => {
  const records = [
    ...season(["Alderwick", "Foxes", "Hidebury"]),
    match("2026-08-01 Alderwick v Foxes"),
    match("2026-09-01 Alderwick v Foxes"),
    match("2026-05-01 Herons 3-1 Owls", { ...baseball, gameNumber: 1 }),
    match("2026-05-01 Herons 3-1 Owls", { ...baseball, gameNumber: 2 }),
    match("2026-05-02 Herons 3-1 Owls", { ...baseball, time: "13:00" }),
    match("2026-05-02 Herons 0-1 Owls", { ...baseball, time: "19:00" }),
    match("2026-05-03 Herons v Owls", baseball),
    match("2026-11-09 Ivo Brandt 2-0 Luc Perrin", { sportId: "tennis", ref: "group" }),
    match("2026-11-09 Ivo Brandt 2-0 Luc Perrin", { sportId: "tennis", ref: "final" }),
  ];
  const { matches } = await resolve(records);
  expect(matches).toHaveLength(records.length);

  await fc.assert(
    fc.asyncProperty(
      fc.shuffledSubarray(records, { minLength: records.length }),
      async (shuffled) => {
        expect((await resolve(shuffled)).matches).toEqual(matches);
      },
    ),
  );
});

test("records of one match from several files join, whichever comes first", async () => {
  const incidents = [
    { kind: "own-goal" as const, side: "home" as const, player: { name: "Sam Reed" } },
  ];
  const addition = { competition: undefined, status: "finished" as const };
  const { matches, names, notes } = await resolve([
    match("2026-01-03 Alderwick v Foxes", { ...addition, file: "goals.csv", incidents }),
    match("2026-01-03 Alderwick 1-1 Foxes", { home: { stats: { shots: 9 } } }),
    match("2026-01-03 Alderwick 1-1 Foxes", { source: "yearbook", home: { stats: { xg: 1.2 } } }),
    match("2026-01-03 Alderwick v Foxes", { ...addition, file: "shootouts.csv", winner: "away" }),
    match("2026-02-03 Alderwick v Foxes", { ...addition, file: "shootouts.csv", winner: "away" }),
  ]);
  expect(matches).toMatchObject([
    { winner: "away", home: { score: 1, stats: { shots: 9, xg: 1.2 } } },
  ]);
  expect(names.get(matches[0]!.incidents![0]!.player!)).toBe("Sam Reed");
  expect(notes).toMatchObject([{ kind: "skipped", file: "shootouts.csv" }]);
});

test("a source that lists the other side first, or dates the match a day later, adds to it", async () => {
  const { matches } = await resolve([
    match("2026-01-03 Alderwick 2-0 Foxes"),
    match("2026-01-03 Foxes 0-2 Alderwick", { source: "yearbook", home: { stats: { shots: 4 } } }),
    match("2026-01-04 Alderwick 2-0 Foxes", { source: "atlas", home: { stats: { xg: 2.5 } } }),
  ]);
  expect(matches).toMatchObject([
    { date: "2026-01-03", home: { score: 2, stats: { xg: 2.5 } }, away: { stats: { shots: 4 } } },
  ]);
});

test("an injury ends when it is cleared, reported anew, or the player has played", async () => {
  const report = (name: string, status: "out" | "doubtful" | "cleared", date: string) => {
    const { origin, source, sportId } = match("2026-01-01 Alderwick v Foxes");
    return { origin, source, sportId, status, date, player: { name }, team: { name: "Alderwick" } };
  };
  const withReed = (minutes: number) => ({
    home: { players: [{ player: { name: "Sam Reed" }, stats: { minutes } }] },
  });
  const { injuries } = await resolve({
    matches: [
      match("2026-01-10 Alderwick 1-0 Foxes", withReed(0)),
      match("2026-01-17 Alderwick 1-0 Hidebury", withReed(20)),
    ],
    injuries: [
      report("Sam Reed", "out", "2026-01-05"),
      report("Musa Okafor", "cleared", "2026-01-09"),
      report("Musa Okafor", "out", "2026-01-02"),
      report("Musa Okafor", "doubtful", "2026-01-06"),
    ],
  });
  expect(injuries.map(({ status, since, until }) => `${status} ${since} ${until}`)).toEqual([
    "out 2026-01-05 2026-01-18",
    "out 2026-01-02 2026-01-06",
    "doubtful 2026-01-06 2026-01-09",
  ]);
});

test("a match is labelled with the day it was played, not the day first listed", async () => {
  const others = Array.from({ length: 1000 }, () => match("2026-01-01 Herons 1-0 Owls"));
  const history = await resolve([
    match("2026-01-03 Alderwick v Foxes", { file: "fixtures.csv" }),
    ...others,
    match("2026-01-20 Alderwick 2-0 Foxes"),
  ]);
  expect(history.matches.map((one) => history.labelOf(one)?.date)).toEqual([
    "2026-01-01",
    "2026-01-20",
  ]);
});
