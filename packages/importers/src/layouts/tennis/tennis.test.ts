import fc from "fast-check";
import { expect, it } from "vitest";

import { lines, matchesOf, read, refusalOf } from "../../test/read";
import { samples } from "../../test/samples";
import { parseTennisScore } from "./score";

const HEADER =
  "tourney_id,tourney_name,tourney_date,round,score,winner_id,winner_name,loser_id,loser_name";
const final = (winner: string, loser: string) =>
  lines(HEADER, `2030-7,Port Ash,20300506,F,6-1 6-1,${winner},${loser}`);

it("reads matches, with each figure on its own player's side", async () => {
  const { batch, skipped, problems } = await read(samples["Tennis Abstract matches"]);
  expect(batch.matches).toMatchObject([
    {
      writtenRef: "2030-7:1",
      competition: { name: "Port Ash", tour: "ATP" },
      date: "2030-05-06",
      surface: "clay",
      stage: "qualifying",
      level: "A",
      winner: "away",
      home: { name: "Abe Quill", score: 1, periodScores: [6, 6, 2], rank: 88, stats: { aces: 2 } },
      away: { sourceId: "atp:11", score: 2, entry: "Q", age: 21.5, rank: 140, stats: { aces: 9 } },
    },
    { ending: "retired", winner: "home", home: { score: 1, stats: undefined } },
    { competition: { name: "Davis Cup" }, stage: "team-cup", ending: "walkover", bestOf: 5 },
  ]);
  expect(batch.matches[0].roundOrder).toBeLessThan(batch.matches[1].roundOrder);
  expect(skipped).toMatchObject([{ row: 5 }]);
  expect(problems).toEqual([]);
});

it("puts the same player first whoever won", async () => {
  const name = fc.constantFrom("Abe Quill", "abe quill", "Émile Roux", "Zed Orlo");
  await fc.assert(
    fc.asyncProperty(name, name, async (first, second) => {
      const [won] = await matchesOf(final(`1,${first}`, `2,${second}`), { path: "wta.csv" });
      const [lost] = await matchesOf(final(`2,${second}`, `1,${first}`), { path: "wta.csv" });
      expect(won.home.sourceId).toBe(lost.home.sourceId);
      expect(won.winner).not.toBe(lost.winner);
    }),
    { numRuns: 30 },
  );
});

it("keeps apart the matches that the publisher gave one number", async () => {
  const rows = [
    "Q2,6-1 6-1,1,Ana Venn,2,Bea Lark",
    "R64,6-1 6-1,1,Ana Venn,2,Bea Lark",
    "R64,6-1 6-1,3,Cleo Marsh,4,Dora Finch",
  ];
  const file = lines(
    `${HEADER},match_num`,
    ...[...rows, rows[1]].map((row) => `2030-7,Port Ash,20300506,${row},164`),
  );
  const [qualifier, first, second, repeat] = await matchesOf(file, { path: "wta.csv" });
  expect(new Set([qualifier.ref, first.ref, second.ref]).size).toBe(3);
  expect(repeat.ref).toBe(first.ref);
  expect(second.writtenRef).toBe("2030-7:164");
});

it("asks for the tour when nothing shows it", async () => {
  const file = final('"201,416",Ana Venn', "2,Bea Lark");
  expect((await refusalOf(read(file))).reason).toBe("needs-competition");
  expect(await matchesOf(file, { competition: "WTA" })).toMatchObject([
    { home: { sourceId: "wta:201416" } },
  ]);
});

it.each([
  ["6-4 7-6(10-8)", 2, 0, undefined],
  ["6-0 5-7 [3-10]", 2, 1, undefined],
  ["4-1 3-4(8) 4-3(2) 4-2", 3, 1, undefined],
  ["3-6 1-4 RET", 0, 1, "retired"],
  ["7-6(2) Def.", 1, 0, "retired"],
  ["5-7 6-3", 1, 1, "retired"],
  ["Walkover", 0, 0, "walkover"],
  ["", 0, 0, "walkover"],
])("reads the score %j", (text, winner, loser, ending) => {
  const score = parseTennisScore(text);
  expect([score.sets, score.ending]).toEqual([{ winner, loser }, ending]);
});
