import { expect, it } from "vitest";

import { settledOutcome, type ScoredMatch } from "./results";

function finished(
  sportId: ScoredMatch["sportId"],
  home: number,
  away: number,
  more = {},
): ScoredMatch {
  return { sportId, status: "finished", home: { score: home }, away: { score: away }, ...more };
}

const secondLeg = {
  ending: "extra-time",
  home: { score: 1, regulationScore: 1 },
  away: { score: 2, regulationScore: 0 },
};

it.each([
  ["a football win", finished("football", 2, 1), "home"],
  ["football won in extra time", finished("football", 2, 1, { ending: "extra-time" }), "draw"],
  ["football led after regulation time", finished("football", 1, 2, secondLeg), "home"],
  [
    "a football shootout",
    finished("football", 1, 1, { ending: "shootout", winner: "away" }),
    "draw",
  ],
  ["ice hockey won in overtime", finished("ice-hockey", 2, 3, { ending: "extra-time" }), "away"],
  ["a rugby draw", finished("rugby", 20, 20), "draw"],
  ["a tie in a sport shown without draws", finished("american-football", 20, 20), null],
  ["a retirement", finished("tennis", 1, 0, { ending: "retired", winner: "home" }), null],
  ["a match still in play", finished("football", 1, 0, { status: "live" }), null],
])("settles %s", (_name, match, outcome) => {
  expect(settledOutcome(match)).toBe(outcome);
});
