import { describe, expect, it } from "vitest";

import { fixture, played } from "../../test/football-league";
import { efficiencyOf, possessionsOf, trueShooting } from "./efficiency";

const stats = {
  fieldGoalsAttempted: 90,
  fieldGoalsMade: 40,
  freeThrowsAttempted: 20,
  offensiveRebounds: 10,
  defensiveRebounds: 40,
  turnovers: 12,
};
const game = played(
  fixture(0, { id: "ash", stats }, { id: "elm", stats: { ...stats, turnovers: 14 } }),
  110,
  100,
);
const scoreOnly = played(fixture(2, "ash", "elm"), 80, 120);

describe("basketball efficiency", () => {
  it("averages the two sides' estimates of possessions", () => {
    expect(possessionsOf(game)).toBeCloseTo(100.3, 9);
  });

  it("rates a team for each 100 possessions, over the games with box scores", () => {
    expect(efficiencyOf("elm", [game, scoreOnly])).toEqual({
      games: 1,
      pace: expect.closeTo(100.3),
      offensiveRating: expect.closeTo(99.7),
      defensiveRating: expect.closeTo(109.67),
      netRating: expect.closeTo(-9.97),
    });
  });

  it("takes overtime out of pace", () => {
    const twoOvertimes = {
      ...game,
      home: { ...game.home, periodScores: [20, 20, 20, 20, 15, 15] },
    };
    expect(efficiencyOf("ash", [{ ...game, ending: "extra-time" }]).pace).toBeCloseTo(90.84);
    expect(efficiencyOf("ash", [twoOvertimes]).pace).toBeCloseTo(83.01);
  });

  it("counts free throws in true shooting, and leaves out incomplete lines", () => {
    const line = { points: 62, fieldGoalsAttempted: 39, freeThrowsAttempted: 25 };
    expect(trueShooting([line, { points: 30 }])).toBeCloseTo(0.62, 9);
  });

  it("gives no figure, rather than 0, without data", () => {
    expect(efficiencyOf("ash", [scoreOnly])).toBeNull();
    expect(
      trueShooting([{ points: 0, fieldGoalsAttempted: 0, freeThrowsAttempted: 0 }]),
    ).toBeNull();
  });
});
