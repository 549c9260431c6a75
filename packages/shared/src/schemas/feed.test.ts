import { expect, it } from "vitest";

import { limits } from "../limits";
import { feedSchema } from "./feed";

const event = {
  sportId: "football",
  competition: "Fen League",
  homeName: "St. Søby",
  awayName: "Wrenfield",
  startsAt: "2030-08-17T15:00:00Z",
  status: "finished",
  scoreHome: 1,
  scoreAway: 0,
};
const faultsOf = (feed) =>
  feedSchema.safeParse(feed).error?.issues.map(({ path }) => path.join(".")) ?? [];

it.each([
  [{ awayName: " st-SOBY" }, "awayName"],
  [{ scoreHome: null, scoreAway: null }, "scoreHome"],
  [{ scoreAway: undefined }, "scoreAway"],
  [{ status: "scheduled" }, "status"],
  [{ scoreHome: 40_000 }, "scoreHome"],
  [{ homeRegulationScore: 2, awayRegulationScore: 0 }, "homeRegulationScore"],
  [{ homePeriodScores: [1, 0], awayPeriodScores: [0] }, "awayPeriodScores"],
  [{ homeStats: { xg: -0.1 } }, "homeStats.xg"],
  [{ homeStats: { expectedGoals: 1 } }, "homeStats"],
  [{ homeName: "A\0B" }, "homeName"],
  [{ competition: "x".repeat(121) }, "competition"],
  [{ startsAt: "2030-02-30" }, "startsAt"],
  [{ startsAt: "9999-01-01T00:00:00Z" }, "startsAt"],
  [{ timezone: "Fen/Oxlode" }, "timezone"],
])("refuses %j, naming the item and field", (changes, field) => {
  expect(faultsOf({ events: [event, { ...event, ...changes }] })).toEqual([`events.1.${field}`]);
});

it("takes a null field as one that is left out", () => {
  const unknown = { round: null, clock: { minute: null }, homeStats: { xg: null, shots: 3 } };
  expect(feedSchema.parse({ events: [{ ...event, ...unknown }] })).toStrictEqual({
    events: [{ ...event, clock: {}, homeStats: { shots: 3 } }],
  });
});

it("lets two players of one name meet when their ids differ", () => {
  expect(
    faultsOf({ events: [{ ...event, awayName: event.homeName, homeRef: "1", awayRef: "2" }] }),
  ).toEqual([]);
});

it("refuses too many events without checking them", () => {
  expect(faultsOf({ events: Array.from({ length: limits.feedEvents + 1 }, () => ({})) })).toEqual([
    "events",
  ]);
});

it("needs an injured player's team, except in tennis", () => {
  const injuries = ["tennis", "rugby"].map((sportId) => ({
    sportId,
    playerName: "Ada Venn",
    status: "out",
  }));
  expect(faultsOf({ injuries })).toEqual(["injuries.1.teamName"]);
});
