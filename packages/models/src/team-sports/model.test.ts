import { describe, expect, it } from "vitest";

import { homePointsFrom, without } from "../../test/factors";
import { fixture, played } from "../../test/football-league";
import { stateAfter } from "../../test/replaying";
import { forecastFixture } from "../replay";

const meetingsIn =
  (sportId) =>
  (day, home, away = "elm", rest = {}) =>
    fixture(day, home, away, { sportId, ...rest });
const weekly = (count: number, make) =>
  Array.from({ length: count }, (_, week) => make(7 * week, week));

describe.each(["basketball", "ice-hockey", "american-football", "baseball", "rugby", "handball"])(
  "%s with no history",
  (sportId) => {
    const meeting = meetingsIn(sportId);
    const state = stateAfter(sportId, []);
    const chances = (match) => forecastFixture(state, match).ml.probabilities;

    it("favours the home side, except at a neutral venue", () => {
      const neutral = meeting(0, "ash", "elm", { neutral: true });
      const lost = chances(neutral).home - chances(meeting(0, "ash")).home;
      expect(chances(neutral).home).toBeCloseTo(chances(neutral).away, 9);
      expect(lost).toBeLessThan(-0.02);
      expect(homePointsFrom("neutralVenue", state, neutral)).toBeCloseTo(100 * lost, 6);
    });

    it("counts an unknown player's absence a little, and a doubt half as much", () => {
      const pointsFor = (status) =>
        homePointsFrom("injuries", state, meeting(0, without("ash", "pia", status)));
      expect(pointsFor("out")).toBeLessThan(0);
      expect(pointsFor("out")).toBeGreaterThan(-1.5);
      expect(pointsFor("doubtful")).toBeCloseTo(pointsFor("out") / 2, 1);
    });

    it("learns no strength from an exhibition", () => {
      const after = stateAfter(sportId, [
        played(meeting(0, "ash", "elm", { stage: "exhibition" }), 9, 0),
      ]);
      expect(homePointsFrom("strength", after, meeting(5, "ash"))).toBe(0);
    });
  },
);

describe("ice hockey", () => {
  const meeting = meetingsIn("ice-hockey");

  it("marks down a side that played yesterday", () => {
    const state = stateAfter("ice-hockey", [played(meeting(0, "ash", "fir"), 3, 2)]);
    expect(homePointsFrom("rest", state, meeting(1, "ash"))).toBeLessThan(-3);
    expect(homePointsFrom("rest", state, meeting(2, "ash"))).toBe(0);
  });

  it("learns less from a shootout than from a win in regulation time", () => {
    const strengthAfter = (ending) => {
      const state = stateAfter("ice-hockey", [played(meeting(0, "ash", "elm", { ending }), 3, 2)]);
      return homePointsFrom("strength", state, meeting(5, "ash"));
    };
    expect(strengthAfter("shootout")).toBeLessThan(strengthAfter(undefined) / 2);
  });

  it("misses a leading scorer more than a fringe player", () => {
    const players = [
      { player: "star", stats: { goals: 3 } },
      { player: "fringe", stats: { goals: 1 } },
    ];
    const state = stateAfter(
      "ice-hockey",
      weekly(5, (day) => played(meeting(day, { id: "ash", players }), 4, 3)),
    );
    const pointsFor = (player) =>
      homePointsFrom("injuries", state, meeting(40, without("ash", player)));
    expect(pointsFor("star")).toBeLessThan(2 * pointsFor("fringe"));
  });
});

describe("American football", () => {
  const meeting = meetingsIn("american-football");
  const under = (starter) => ({ id: "ash", starter });
  const state = stateAfter(
    "american-football",
    weekly(16, (day, week) =>
      week < 6
        ? played(meeting(day, under("reserve")), 10, 20)
        : played(meeting(day, under("star")), 30, 17),
    ),
  );
  const pointsFor = (key, side) => homePointsFrom(key, state, meeting(112, side));

  it("rates the named quarterback", () => {
    expect(pointsFor("starter", under("star"))).toBeGreaterThan(
      pointsFor("starter", under("reserve")) + 10,
    );
  });

  it("expects the latest quarterback when none is named, unless he is injured", () => {
    expect(pointsFor("starter", "ash")).toBeCloseTo(pointsFor("starter", under("star")), 1);
    expect(pointsFor("injuries", without("ash", "star"))).toBeLessThan(-8);
  });

  it("does not count an injured quarterback twice once his stand-in is named", () => {
    expect(
      pointsFor("injuries", { ...without("ash", "star"), starter: "reserve" }),
    ).toBeGreaterThan(-1);
  });
});

describe("baseball", () => {
  const meeting = meetingsIn("baseball");

  function edgeOfAce(batting, runs) {
    const state = stateAfter(
      "baseball",
      weekly(24, (day, week) => {
        const starter = week % 2 === 0 ? "ace" : "journeyman";
        return played(
          meeting(day, { id: "ash", starter }, { id: "elm", stats: batting[starter] }),
          5,
          runs[starter],
        );
      }),
    );
    const pointsFor = (starter) =>
      homePointsFrom("starter", state, meeting(170, { id: "ash", starter }));
    return pointsFor("ace") - pointsFor("journeyman");
  }

  it("rates a pitcher by strikeouts and walks, when the runs were the same", () => {
    const line = { atBats: 33, hits: 8, homeRuns: 1 };
    const batting = {
      ace: { ...line, strikeouts: 13, walks: 1 },
      journeyman: { ...line, strikeouts: 4, walks: 5 },
    };
    expect(edgeOfAce(batting, { ace: 4, journeyman: 4 })).toBeGreaterThan(5);
  });

  it("rates a pitcher by runs when there are no box scores", () => {
    expect(edgeOfAce({}, { ace: 1, journeyman: 8 })).toBeGreaterThan(5);
  });
});
