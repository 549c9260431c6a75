import { expect, test } from "vitest";

import { describeChange } from "./describe-change";

const now = new Date("2027-03-10T12:00:00Z");
const fixture = {
  status: "scheduled",
  date: "2027-03-10",
  startsAt: null,
  scoreHome: null,
  scoreAway: null,
  clock: null,
  details: {},
};
const live = {
  ...fixture,
  status: "live",
  scoreHome: 1,
  scoreAway: 0,
  clock: { period: 1, minute: 30 },
};
const result = { ...live, status: "finished", clock: null };

test.each([
  ["scheduled", null, fixture],
  ["rescheduled", fixture, { ...fixture, date: "2027-03-12" }],
  ["postponed", fixture, { ...fixture, status: "postponed" }],
  [
    "scheduled rescheduled",
    { ...fixture, status: "postponed" },
    { ...fixture, date: "2027-04-01" },
  ],
  ["cancelled", live, { ...fixture, status: "cancelled" }],
  ["started", fixture, { ...live, scoreHome: 0 }],
  ["started scored", fixture, live],
  ["progressed", live, { ...live, clock: { period: 1, minute: 31 } }],
  ["progressed scored", live, { ...live, scoreAway: 1 }],
  ["progressed score-removed", live, { ...live, scoreHome: 0 }],
  ["progressed red-card", live, { ...live, details: { away: { stats: { redCards: 1 } } } }],
  ["progressed period-ended", live, { ...live, clock: { period: 1, inBreak: true } }],
  [
    "progressed",
    { ...live, clock: { period: 1, inBreak: true } },
    { ...live, clock: { period: 2 } },
  ],
  ["scored finished", live, { ...result, scoreHome: 2 }],
  ["finished", fixture, result],
  ["corrected", result, { ...result, scoreAway: 1 }],
  ["corrected postponed", result, { ...fixture, status: "postponed" }],
  ["amended", result, { ...result, details: { home: { stats: { xg: 1 } } } }],
])("%s", (kinds, before, after) => {
  expect(describeChange(before, after, now).kinds.join(" ")).toBe(kinds);
});

test("only upcoming events and those of the last two days are recent", () => {
  const days = ["2027-03-07", "2027-03-08", "2027-09-01"];
  expect(days.map((date) => describeChange(null, { ...result, date }, now).recent)).toEqual([
    false,
    true,
    true,
  ]);
});
