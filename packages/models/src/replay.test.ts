import { deserialize, serialize } from "node:v8";

import { sum } from "@brierly/shared/numbers";
import { outcomes } from "@brierly/shared/outcomes";
import { wholePercentages } from "@brierly/shared/rules/percentages";
import { sportIds } from "@brierly/shared/sports";
import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { anyFixture, anyHistory, anyResult, LAST_DAY, withResult } from "../test/any-history";
import { dayAt, fixture, played } from "../test/football-league";
import { forecastsByStep, isValid, stateAfter } from "../test/replaying";
import { inPlayProbabilities } from "./in-play/in-play";
import { explainFixture, forecastFixture, replay, startReplay } from "./replay";
import { groupIntoSteps } from "./steps";

const runs = { numRuns: 20 };

describe.each(sportIds)("%s", (sportId) => {
  const history = anyHistory(sportId);
  const upcoming = anyFixture(sportId, [LAST_DAY + 1, LAST_DAY + 5000]);
  const fromNothing = (matches) => forecastsByStep(startReplay(sportId), matches);

  it("gives valid probabilities after any history", () => {
    const property = fc.property(history, upcoming, (matches, next) => {
      const forecasts = Object.values(forecastFixture(stateAfter(sportId, matches), next));
      expect(forecasts.filter(({ probabilities }) => !isValid(sportId, probabilities))).toEqual([]);
    });
    const meeting = fixture(0, "ash", "elm", { sportId });
    const unseen = fixture(1, "ash", "yew", { sportId });
    const examples = [
      [[], unseen],
      [[played(meeting, 0, 0)], unseen],
      [[played(meeting, 14, 0)], { ...meeting, date: dayAt(1) }],
    ];
    fc.assert(property, { numRuns: 40, examples });
  });

  it("changes no forecast up to a step when results change from that step on", () => {
    const property = fc.property(history, fc.nat(), anyResult(sportId), (matches, pick, result) => {
      const steps = groupIntoSteps(matches);
      const cut = pick % Math.max(1, steps.length);
      const changed = steps.flatMap((step, index) =>
        index < cut ? step.matches : step.matches.map((match) => withResult(match, result)),
      );
      expect(fromNothing(changed).slice(0, cut + 1)).toEqual(
        fromNothing(matches).slice(0, cut + 1),
      );
    });
    fc.assert(property, runs);
  });

  it("forecasts the same from shuffled rows", () => {
    const withShuffled = history.chain((matches) =>
      fc.tuple(fc.constant(matches), fc.shuffledSubarray(matches, { minLength: matches.length })),
    );
    const property = fc.property(withShuffled, ([matches, shuffled]) => {
      expect(fromNothing(shuffled)).toEqual(fromNothing(matches));
    });
    fc.assert(property, runs);
  });

  it("resumes from a stored checkpoint as if it had forecast everything from nothing", () => {
    const property = fc.property(history, fc.nat(), (matches, pick) => {
      const steps = groupIntoSteps(matches);
      const cut = pick % (steps.length + 1);
      const earlier = steps.slice(0, cut).flatMap((step) => step.matches);
      const resumed = deserialize(serialize(stateAfter(sportId, earlier)));
      const whole = startReplay(sportId);

      expect(forecastsByStep(resumed, matches)).toEqual(forecastsByStep(whole, matches).slice(cut));
      expect(resumed).toEqual(whole);
    });
    fc.assert(property, runs);
  });

  it("explains the percentage shown in points that add up, and leaves the state alone", () => {
    const property = fc.property(history, upcoming, (matches, next) => {
      const state = stateAfter(sportId, matches);
      const before = structuredClone(state);
      const shown = wholePercentages(forecastFixture(state, next).ml.probabilities);
      const why = explainFixture(state, next);

      expect(why.total).toBe(shown[why.label]);
      expect(why.baseline + sum(why.factors.map(({ points }) => points))).toBe(why.total);
      expect(state).toEqual(before);
    });
    fc.assert(property, runs);
  });

  it("starts in play at the pre-match figure, from an anchor stored as JSON", () => {
    const start = { clock: { period: 1, minute: 0 }, home: { score: 0 }, away: { score: 0 } };
    const property = fc.property(history, upcoming, (matches, next) => {
      const { anchor, probabilities } = forecastFixture(stateAfter(sportId, matches), next).ml;
      const inPlay = inPlayProbabilities(JSON.parse(JSON.stringify(anchor)), start);
      for (const outcome of outcomes) {
        expect(inPlay[outcome]).toBeCloseTo(probabilities[outcome], 9);
      }
    });
    fc.assert(property, runs);
  });
});

describe("replay", () => {
  const first = played(fixture(0, "ash", "elm"), 2, 0);
  const second = played(fixture(7, "elm", "ash"), 1, 1);

  it("learns only played matches, by day and then by round", () => {
    const final = played(fixture(7, "ash", "fir", { roundOrder: 2 }), 1, 0);
    const walkover = played(fixture(3, "ash", "fir", { ending: "walkover" }), 3, 0);
    const live = { ...played(fixture(9, "ash", "fir"), 1, 0), status: "live" };
    const matches = [final, live, second, fixture(8, "fir", "elm"), walkover, first];

    const steps = forecastsByStep(startReplay("football"), matches);
    expect(steps.map((step) => step.map(({ id }) => id))).toEqual([
      [first.id],
      [second.id],
      [final.id],
    ]);
  });

  it("reports both sides' Elo before and after each step", () => {
    const [opening, next] = Array.from(
      replay(startReplay("football"), [first, second]),
      (step) => step.matches[0].elo,
    );
    expect(opening.before).toEqual({ home: 1500, away: 1500 });
    expect(opening.after.home).toBeGreaterThan(1500);
    expect(next.before).toEqual({ home: opening.after.away, away: opening.after.home });
  });

  it("forecasts with the shown model, and only from the day asked for", () => {
    const steps = replay(startReplay("football"), [first, second], { from: second.date });
    expect(Array.from(steps, (step) => Object.keys(step.matches[0].forecasts))).toEqual([
      [],
      ["ml"],
    ]);
  });
});
