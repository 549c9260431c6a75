import { describe, expect, it } from "vitest";

import { homePointsFrom, without } from "../../test/factors";
import { dayAt, fixture, played } from "../../test/football-league";
import { stateAfter } from "../../test/replaying";
import { backToBackMarker } from "../back-to-backs";
import { forecastFixture } from "../replay";
import { estimateRaptor } from "./estimated-raptor";

const ordinary = { minutes: 48, points: 20, fieldGoalsAttempted: 18, assists: 4, steals: 1 };
const starring = { ...ordinary, points: 32, assists: 9, steals: 3 };

const meeting = (day, home, away, rest = {}) =>
  fixture(day, home, away, { sportId: "basketball", ...rest });

function team(id: string, hasStar = false) {
  const players = [1, 2, 3, 4, 5].map((shirt) => ({ player: `${id}-${shirt}`, stats: ordinary }));
  return { id, players: hasStar ? players.with(0, { player: "star", stats: starring }) : players };
}

const season = Array.from({ length: 20 }, (_, game) =>
  played(meeting(3 * game, team("ash", true), team("elm")), 104, 100),
);
const state = stateAfter("basketball", season);

describe("the basketball model", () => {
  it("misses a star more than an ordinary player, and gains from no injury", () => {
    const pointsFor = (player) =>
      homePointsFrom("injuries", state, meeting(60, without("ash", player), "elm"));
    expect(pointsFor("star")).toBeLessThan(-5);
    expect(pointsFor("ash-2")).toBeGreaterThan(-1.5);
    expect(pointsFor("ash-2")).toBeLessThan(0);
  });

  it("moves a player's worth to a new team from the first game there", () => {
    const moved = stateAfter("basketball", [
      ...season,
      played(meeting(60, team("elm", true), team("fir")), 104, 100),
    ]);
    expect(homePointsFrom("lineUp", state, meeting(63, "ash", "elm"))).toBeGreaterThan(5);
    expect(homePointsFrom("lineUp", moved, meeting(63, "ash", "elm"))).toBeLessThan(0);
  });

  it("has a runaway leader ease off at the end of a season as long as the last", () => {
    const wins = (count, firstDay) =>
      Array.from({ length: count }, (_, game) =>
        played(meeting(firstDay + 3 * game, "ash", "elm"), 104, 100),
      );
    const pointsAfter = (games, rest = {}) =>
      homePointsFrom(
        "runIn",
        stateAfter("basketball", [...wins(20, 0), ...wins(games, 300)]),
        meeting(360, "ash", "fir", rest),
      );
    expect(pointsAfter(19)).toBeLessThan(-5);
    expect(pointsAfter(8)).toBeCloseTo(0, 1);
    expect(pointsAfter(19, { stage: "playoff" })).toBe(0);
    expect(homePointsFrom("runIn", state, meeting(60, "ash", "fir"))).toBe(0);
  });

  it("charges for a back-to-back before the first of the two is played", () => {
    const mark = backToBackMarker([{ date: dayAt(63), homeId: "fir", awayId: "ash" }]);
    expect(homePointsFrom("rest", state, mark(meeting(64, "ash", "elm")))).toBeLessThan(-2);
    expect(homePointsFrom("rest", state, mark(meeting(65, "ash", "elm")))).toBe(0);
  });

  it("never reads who plays from the game's own box score", () => {
    const withBoxScore = played(meeting(60, team("ash"), team("elm", true)), 80, 120);
    expect(forecastFixture(state, withBoxScore)).toEqual(
      forecastFixture(state, meeting(60, "ash", "elm")),
    );
  });

  it("trusts a win less when it came from hot three-point shooting", () => {
    const strengthAfter = (threePointersMade) => {
      const winner = { id: "ash", stats: { threePointersMade, threePointersAttempted: 30 } };
      const after = stateAfter("basketball", [played(meeting(0, winner, "elm"), 115, 100)]);
      return homePointsFrom("strength", after, meeting(5, "ash", "elm"));
    };
    expect(strengthAfter(18)).toBeLessThan(strengthAfter(10) / 2);
  });

  it("counts a game yesterday and a recent overtime as fatigue", () => {
    const after = stateAfter("basketball", [
      played(meeting(0, "ash", "fir", { ending: "extra-time" }), 120, 118),
    ]);
    const [nextDay, dayAfter, rested] = [1, 2, 3].map((day) =>
      homePointsFrom("rest", after, meeting(day, "ash", "elm")),
    );
    expect(nextDay).toBeLessThan(dayAfter);
    expect(dayAfter).toBeLessThan(0);
    expect(rested).toBe(0);
  });
});

describe("Estimated RAPTOR", () => {
  it("puts a star above a team-mate at both ends", () => {
    const [star, mate] = ["star", "ash-2"].map((player) => estimateRaptor(player, season));
    expect(star.minutes).toBe(960);
    expect(star.offence).toBeGreaterThan(mate.offence + 5);
    expect(star.defence).toBeGreaterThan(mate.defence + 1);
  });

  it("stays near average on a short record", () => {
    expect(estimateRaptor("star", season.slice(0, 1)).offence).toBeLessThan(
      estimateRaptor("star", season).offence / 3,
    );
  });

  it("is absent without a box score", () => {
    expect(estimateRaptor("fir-1", season)).toBeNull();
  });
});
