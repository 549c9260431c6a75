import type { Match } from "@brierly/shared/records/match";
import { expect, test } from "vitest";

import { played, type Extras } from "../test/matches";
import { isFixtureListComplete, withoutLeftovers } from "./fixture-list";
import { seasonAround } from "./seasons";

/** From pairs of one-letter teams, the host first: "ab cd". */
function list(pairs: string, extras?: Extras): Match[] {
  return pairs.split(" ").map(([home, away]) => played(`2027-01-01 ${home} 0-0 ${away}`, extras));
}

const homeAndAway = list("ab cd ca bd da bc ba dc ac db ad cb");
const fourTimes = [...homeAndAway, ...homeAndAway];

test.each([
  ["a first season", homeAndAway, []],
  ["a season like the last", homeAndAway, homeAndAway],
  ["a season after a few imported rounds", homeAndAway, homeAndAway.slice(-4)],
  ["a league that meets four times", fourTimes, fourTimes],
  ["a league that has grown", homeAndAway, list("ab bc ca ba cb ac")],
])("%s is complete only with its last fixture", (_, season, before) => {
  const verdicts = season.map((_match, index) =>
    isFixtureListComplete(season.slice(0, index + 1), before),
  );
  expect(verdicts.indexOf(true)).toBe(season.length - 1);
});

test("a league in which some teams never meet is judged by its last season", () => {
  const season = list("ab cd ca bd", { sportId: "american-football" });
  expect(isFixtureListComplete(season, season)).toBe(true);
  expect(isFixtureListComplete(season, [])).toBe(false);
});

test("a postponed match counts unless it has been listed again", () => {
  const [postponed] = list("ab", { status: "postponed" });
  expect(withoutLeftovers([postponed, ...homeAndAway])).toEqual(homeAndAway);
  expect(withoutLeftovers([postponed, ...homeAndAway.slice(1)])).toContain(postponed);
});

test("a season with no name runs between two long breaks", () => {
  const days = ["2026-05-10", "2026-08-15", "2026-10-01", "2026-11-20", "2027-03-01"];
  const matches = days.map((day) => played(`${day} ash 1-0 elm`));
  const season = seasonAround({ date: "2026-10-01" }, matches);
  expect(season.map(({ date }) => date)).toEqual(days.slice(1, 4).reverse());
});
