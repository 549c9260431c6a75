import { sum } from "@brierly/shared/numbers";
import { sides } from "@brierly/shared/outcomes";
import { MINUTE_MS } from "@brierly/shared/rules/days";
import { hasDraws, sportIds } from "@brierly/shared/sports";
import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { instantOn } from "./calendar";
import { leagueFixtures } from "./league-fixtures";
import { leagues, SEASON_DAYS } from "./leagues";
import { isOverAt, playUntil } from "./play";
import { tennisFixtures } from "./tennis-fixtures";

const span = { from: instantOn(0), to: instantOn(SEASON_DAYS) };
const fixtures = [
  ...leagues.flatMap((league) => leagueFixtures(league, span)),
  ...tennisFixtures(span),
];
const fixturesOf = (sportId) =>
  fc.constantFrom(...fixtures.filter((fixture) => fixture.sportId === sportId));

function stateAfter(fixture, minutes: number) {
  const { home, away, incidents, clock, ending, winner } = playUntil(
    fixture,
    fixture.startsAt + minutes * MINUTE_MS,
  );
  return { home, away, incidents, clock, ending, winner };
}

describe.each(sportIds)("a %s match", (sportId) => {
  it("runs from nil-nil to its result without taking anything back", () => {
    const property = fc.property(fixturesOf(sportId), (fixture) => {
      let state = stateAfter(fixture, 0);
      expect(state).toMatchObject({ home: { score: 0 }, away: { score: 0 }, clock: { period: 1 } });

      for (let minutes = 2; state.clock; minutes += 2) {
        const next = stateAfter(fixture, minutes);
        expect(next.incidents.slice(0, state.incidents.length)).toEqual(state.incidents);
        expect(state.home.periodScores).toHaveLength(state.clock.period);
        for (const side of sides) {
          expect(next[side].score).toBeGreaterThanOrEqual(state[side].score);
        }
        state = next;
      }
      expect(state).toEqual(stateAfter(fixture, Infinity));
    });
    fc.assert(property, { numRuns: 5 });
  });

  it("ends with a score that its periods add up to and its sport allows", () => {
    const property = fc.property(fixturesOf(sportId), (fixture) => {
      const { home, away, ending } = stateAfter(fixture, Infinity);
      const setsWon = home.periodScores.filter(
        (games, set) => games > away.periodScores[set],
      ).length;

      expect(home.score).toBe(sportId === "tennis" ? setsWon : sum(home.periodScores));
      expect(home.score !== away.score || hasDraws(sportId) || ending === "retired").toBe(true);
    });
    fc.assert(property);
  });
});

it("names a scorer for every football goal", () => {
  const property = fc.property(fixturesOf("football"), fc.nat(120), (fixture, minutes) => {
    const state = stateAfter(fixture, minutes);
    const goals = state.incidents.filter(({ kind, player }) => kind.endsWith("goal") && player);
    for (const side of sides) {
      expect(goals.filter((goal) => goal.side === side)).toHaveLength(state[side].score);
    }
  });
  fc.assert(property);
});

it("keeps basketball box scores that add up to the team's", () => {
  const property = fc.property(fixturesOf("basketball"), (fixture) => {
    const { home, away } = stateAfter(fixture, Infinity);
    const total = (key) => sum(home.boxScore.map((line) => line.stats[key]));
    const { fieldGoalsMade, threePointersMade, freeThrowsMade } = home.stats;

    expect(total("points")).toBe(home.score);
    expect(2 * fieldGoalsMade + threePointersMade + freeThrowsMade).toBe(home.score);
    expect(total("plusMinus")).toBe(5 * (home.score - away.score));
    expect(total("minutes")).toBe(240 + 25 * (home.periodScores.length - 4));
  });
  fc.assert(property);
});

it("leaves no gap in a whole season: as each match starts, another is still live", () => {
  const played = fixtures
    .filter(({ callOff, startsAt }) => !callOff && startsAt >= span.from && startsAt <= span.to)
    .toSorted((first, second) => first.startsAt - second.startsAt);
  const afterGap = played
    .slice(1)
    .filter(({ startsAt }, index) =>
      played.slice(0, index + 1).every((earlier) => isOverAt(earlier, startsAt - 1)),
    );
  expect(afterGap.map((fixture) => fixture.ref)).toEqual([]);
});
