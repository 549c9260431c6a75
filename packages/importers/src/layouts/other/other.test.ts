import { shiftDay } from "@brierly/shared/rules/days";
import { expect, it } from "vitest";

import { lines, matchesOf } from "../../test/read";
import { samples } from "../../test/samples";

it("reads nflverse, where a team that moved keeps one id", async () => {
  const rams = { name: "Los Angeles Rams", sourceId: "LA" };
  expect(await matchesOf(samples["nflverse games"])).toMatchObject([
    {
      ref: "2030_01_SD_STL",
      round: "Week 1",
      time: "13:00",
      ending: "extra-time",
      home: { ...rams, written: "STL", score: 20, starter: { name: "Cal Reed", sourceId: "00-1" } },
    },
    { season: "2030", stage: "playoff", neutral: true, status: "scheduled", home: rams },
  ]);
});

it("reads Hockey-Reference, visitor first, across a change of name", async () => {
  const [shootout, bubble, fixture] = await matchesOf(samples["Hockey-Reference games"]);
  expect(shootout).toMatchObject({
    time: "19:30",
    season: "2030-31",
    ending: "shootout",
    home: { name: "Fenport Pike", score: 3, regulationScore: 2 },
    away: { score: 2, regulationScore: 2 },
  });
  expect(bubble).toMatchObject({ season: "2019-20", neutral: true, ending: "extra-time" });
  expect(fixture.status).toBe("scheduled");
  expect(
    new Set([shootout.away, bubble.home, fixture.home].map((team) => team.sourceId)).size,
  ).toBe(1);
});

it("reads Hockey-Reference as a script saves it", async () => {
  const original = samples["Hockey-Reference games"];
  expect(await matchesOf(original.replace("Home,G,,", "Home,G.1,Unnamed: 6,"))).toEqual(
    await matchesOf(original),
  );
});

it("finds Hockey-Reference's unmarked play-offs, after their season or alone", async () => {
  const pairings = [
    "Pike,1,Owls",
    "Elks,1,Rams",
    "Pike,1,Elks",
    "Owls,1,Rams",
    "Pike,1,Rams",
    "Owls,1,Elks",
  ];
  const regular = Array.from(
    { length: 168 },
    (_, game) => `${shiftDay("2030-10-25", game)},${pairings[game % 6]},2`,
  );
  const series = [20, 22, 24, 26].map((day) => `2031-04-${day},Pike,1,Owls,2`);
  async function playoffDays(rows: string[]) {
    const games = await matchesOf(lines("Date,Visitor,G,Home,G", ...rows));
    return games.filter(({ stage }) => stage === "playoff").map(({ date }) => date.slice(8));
  }
  expect(await playoffDays([...series, ...regular.toReversed()])).toEqual(["20", "22", "24", "26"]);
  expect(await playoffDays([...regular, series[0]])).toEqual(["20"]);
  expect(await playoffDays(series)).toHaveLength(4);
  expect(await playoffDays(regular)).toEqual([]);
  expect(await playoffDays(regular.slice(0, 80))).toEqual([]);
  expect(await playoffDays(regular.slice(-4))).toEqual([]);
});

it("reads both games of a Retrosheet double-header", async () => {
  expect(await matchesOf(samples["Retrosheet game log"])).toMatchObject([
    {
      origin: { row: 1 },
      date: "2030-07-04",
      gameNumber: 1,
      writtenRef: "1",
      away: {
        name: "Miami Marlins",
        written: "FLO",
        periodScores: [0, 0, 1, 0, 0, 0, 0, 0, 0],
        stats: { atBats: 30, hits: 4, walks: 2 },
      },
      home: {
        score: 12,
        periodScores: [0, 10, 0, 0, 0, 0, 2, 0, 0],
        stats: { atBats: 38, homeRuns: 3 },
        starter: { name: "Cal Reed", sourceId: "reedc001" },
      },
    },
    { gameNumber: 2, ending: "extra-time", away: { score: 3, stats: undefined } },
  ]);
});
