import fc from "fast-check";
import { expect, it } from "vitest";

import { played } from "../test/matches";
import { buildTable } from "./table";

const points = { win: 3, draw: 1, loss: 0 };
const results = (...lines: string[]) => lines.map((line, day) => played(`2027-01-1${day} ${line}`));
const order = (table) => table.map(({ teamId }) => teamId).join(" ");

it("counts points, scores and form", () => {
  const [leader] = buildTable(results("ash 2-0 elm", "oak 1-1 ash", "ash 0-1 yew"), { points });
  expect(leader).toEqual({
    teamId: "ash",
    position: 1,
    played: 3,
    won: 1,
    drawn: 1,
    lost: 1,
    scored: 3,
    conceded: 2,
    scoreDifference: 1,
    deducted: 0,
    points: 4,
    form: "WDL",
  });
});

it("parts level teams by difference, then goals, then their own meetings", () => {
  expect(order(buildTable(results("ash 1-0 elm", "oak 2-0 yew"), { points }))).toBe(
    "oak ash elm yew",
  );
  expect(order(buildTable(results("ash 1-0 elm", "oak 2-1 yew"), { points }))).toBe(
    "oak ash yew elm",
  );
  const chain = results("oak 1-0 elm", "elm 1-0 ash", "ash 1-0 yew");
  expect(order(buildTable(chain, { points }))).toBe("oak elm ash yew");
});

it("takes off deductions, leaves out play-offs and lists teams yet to play", () => {
  const season = [
    ...results("ash 1-0 elm"),
    played("2027-05-01 elm 5-0 ash", { stage: "playoff" }),
  ];
  const table = buildTable(season, { points, deductions: new Map([["ash", 4]]), teamIds: ["oak"] });
  expect(table.map((row) => [row.teamId, row.points, row.played])).toEqual([
    ["oak", 0, 0],
    ["elm", 0, 1],
    ["ash", -1, 1],
  ]);
});

it("gives the point for a loss in overtime where the rule has one", () => {
  const game = played("2027-01-01 ash 3-2 elm", { sportId: "ice-hockey", ending: "shootout" });
  const table = buildTable([game], { points: { win: 2, draw: 1, loss: 0, overtimeLoss: 1 } });
  expect(table.map((row) => row.points)).toEqual([2, 1]);
});

it("ranks by share of wins when there is no points rule", () => {
  const season = results("ash 9-0 elm", "ash 9-0 elm", "oak 2-1 ash");
  expect(order(buildTable(season, { points: null }))).toBe("oak ash elm");
});

it("does not depend on the order of the results", () => {
  const season = results("oak 1-0 elm", "elm 1-0 ash", "ash 1-0 oak", "yew 0-0 fir", "fir 2-2 yew");
  fc.assert(
    fc.property(fc.shuffledSubarray(season, { minLength: season.length }), (shuffled) => {
      expect(buildTable(shuffled, { points })).toEqual(buildTable(season, { points }));
    }),
  );
});
