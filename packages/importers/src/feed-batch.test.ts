import { feedSchema } from "@brierly/shared/schemas/feed";
import { expect, it } from "vitest";

import { feedToBatch } from "./feed-batch";

const fixture = {
  providerRef: "m1",
  sportId: "football",
  competition: "Fen League",
  homeName: "Oxlode",
  awayName: "Wrenfield",
  startsAt: "2030-08-17",
  status: "scheduled",
};
const matchOf = (changes) =>
  feedToBatch(feedSchema.parse({ events: [{ ...fixture, ...changes }] }), "acme").matches[0];

it.each([
  ["2030-08-17", { date: "2030-08-17" }],
  ["2030-08-17T15:00:00", { date: "2030-08-17", time: "15:00" }],
  ["2030-08-17T15:00Z", { startsAt: "2030-08-17T15:00:00.000Z" }],
  ["2030-08-17 21:00:00-0500", { startsAt: "2030-08-18T02:00:00.000Z" }],
])("reads the start %s", (text, expected) => {
  const { date, time, startsAt } = matchOf({ startsAt: text });
  expect({ date, time, startsAt }).toEqual(expected);
});

it("carries a live update over", () => {
  const live = matchOf({
    status: "live",
    scoreHome: 0,
    scoreAway: 1,
    clock: { minute: 12 },
    updatedAt: "2030-08-17T15:12:00+01:00",
    incidents: [
      { kind: "goal", side: "away", player: { name: "Ivo Lark", ref: "9" }, assist: "Ada Venn" },
    ],
    awayPlayers: [{ name: "Ivo Lark", stats: { goals: 1 } }],
  });
  expect(live).toMatchObject({
    origin: { file: "events", row: 1 },
    source: "acme",
    ref: "m1",
    clock: { minute: 12 },
    reportedAt: "2030-08-17T14:12:00.000Z",
    incidents: [{ player: { sourceId: "9" }, assist: { name: "Ada Venn" } }],
    home: { score: 0 },
    away: { score: 1, players: [{ player: { name: "Ivo Lark" }, stats: { goals: 1 } }] },
  });
});

it("drops the 0-0 of an unplayed match", () => {
  expect(matchOf({ status: "postponed", scoreHome: 0, scoreAway: 0 }).home.score).toBeNull();
});
