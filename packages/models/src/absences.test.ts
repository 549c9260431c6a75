import { describe, expect, it } from "vitest";

import { dayAt, fixture, played } from "../test/football-league";
import { withAbsences } from "./absences";

const injury = { playerId: "marlow", teamId: "ash", status: "out", since: dayAt(7) };
const weekly = [0, 7, 14, 21].map((day) => played(fixture(day, "ash", "elm"), 1, 0));

const statuses = (matches, injuries) =>
  withAbsences(matches, injuries).map(({ home }) =>
    home.absences?.map(({ status }) => status).join(),
  );

function withMinutes(minutes) {
  const home = { ...weekly[2].home, players: [{ player: "marlow", stats: { minutes } }] };
  return weekly.with(2, { ...weekly[2], home });
}

describe("withAbsences", () => {
  it("counts an injury from the day of its report, for its own team alone", () => {
    expect(statuses(weekly, [injury])).toEqual([undefined, "out", "out", "out"]);
    expect(withAbsences(weekly, [injury]).some(({ away }) => away.absences)).toBe(false);
  });

  it("ends it on the day it is cleared", () => {
    const cleared = { ...injury, until: dayAt(14) };
    expect(statuses(weekly, [cleared])).toEqual([undefined, "out", undefined, undefined]);
  });

  it("ends it after the player's next match, whose line-up was not known beforehand", () => {
    expect(statuses(withMinutes(20), [injury])).toEqual([undefined, "out", "out", undefined]);
  });

  it("takes a goal, but not a place on the bench, as proof of playing", () => {
    const incidents = [{ kind: "goal", side: "home", player: "marlow" }];
    expect(statuses(weekly.with(2, { ...weekly[2], incidents }), [injury])[3]).toBeUndefined();
    expect(statuses(withMinutes(0), [injury])[3]).toBe("out");
  });

  it("lets a later report replace an earlier one", () => {
    const update = { ...injury, status: "doubtful", since: dayAt(20) };
    expect(statuses(weekly, [update, injury])).toEqual([undefined, "out", "out", "doubtful"]);
  });
});
