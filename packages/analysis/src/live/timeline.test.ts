import { forecastFixture, startReplay } from "@brierly/models/replay";
import { blocksSchema } from "@brierly/shared/schemas/blocks";
import { sportIds } from "@brierly/shared/sports";
import fc from "fast-check";
import { expect, it } from "vitest";

import { played, type Extras } from "../../test/matches";
import { advanceTimeline, MOST_POINTS } from "./timeline";

const names = new Map([["ada", { name: "Ada Quill" }]]);

function report(score: string, clock, extras: Extras = {}) {
  return { ...played(`2027-03-01 ash ${score} elm`, { status: "live", ...extras }), clock };
}

function follow(reports) {
  const { probabilities: preMatch, anchor } = forecastFixture(
    startReplay(reports[0].sportId),
    reports[0],
  ).ml;
  return reports.reduce(
    (points, next) => advanceTimeline(points, { report: next, preMatch, anchor, names }),
    [],
  );
}

function marksOf(points) {
  return points
    .filter(({ cause }) => cause)
    .map(
      ({ cause, clock, scoreHome, scoreAway }) =>
        `${clock.minute ?? clock.period} ${cause.kind} ${scoreHome}-${scoreAway}`,
    );
}

const at = (minute: number) => ({ period: minute > 45 ? 2 : 1, minute });
const story = [
  { kind: "goal", side: "away", minute: 12 },
  { kind: "yellow-card", side: "away", minute: 20 },
  { kind: "goal", side: "home", minute: 38, player: "ada" },
  { kind: "red-card", side: "away", minute: 52 },
  { kind: "own-goal", side: "home", minute: 65 },
];

function storyUntil(minute: number) {
  const incidents = story.filter((incident) => incident.minute <= minute);
  const goals = (side) =>
    incidents.filter((one) => one.side === side && one.kind.endsWith("goal")).length;
  return report(`${goals("home")}-${goals("away")}`, at(minute), { incidents });
}

it("marks goals and red cards at their own minutes, each after a point that shows the chance before", () => {
  const points = follow([storyUntil(67)]);
  expect(marksOf(points)).toEqual([
    "12 score 0-1",
    "38 score 1-1",
    "52 red-card 1-1",
    "65 score 2-1",
  ]);
  const equaliser = points.findIndex(({ cause }) => cause?.playerName === "Ada Quill");
  expect(points[equaliser - 1]).toMatchObject({ clock: { minute: 38 }, scoreHome: 0 });
  expect(points[equaliser].probabilities.home).toBeGreaterThan(
    points[equaliser - 1].probabilities.home + 0.1,
  );
});

it("ends the same whichever earlier reports arrived, and however often", () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 0, max: 67 })), (minutes) => {
      const seen = [...minutes.sort((first, second) => first - second), 67].map(storyUntil);
      expect(follow(seen)).toEqual(follow([storyUntil(67)]));
    }),
    { numRuns: 25 },
  );
});

it.each([
  { feed: "with incidents", incidents: [{ kind: "goal", side: "home", minute: 30 }] },
  { feed: "with the score alone", incidents: undefined },
])("keeps a disallowed goal on record but not in the figure, $feed", ({ incidents }) => {
  const later = report("0-0", at(41));
  const points = follow([report("1-0", at(30), { incidents }), report("0-0", at(32)), later]);
  expect(marksOf(points)).toEqual(["30 score 1-0", "32 score-removed 0-0"]);
  expect(points.at(-1)).toEqual(follow([later]).at(-1));
});

it("marks the ends of quarters and sets, even those that no report came in", () => {
  const periods = (sportId, home, away) => ({
    sportId,
    home: { periodScores: home },
    away: { periodScores: away },
  });
  const game = report(
    "60-49",
    { period: 3, minute: 27 },
    periods("basketball", [30, 25, 5], [20, 27, 2]),
  );
  const match = report("1-1", { period: 3 }, periods("tennis", [6, 4, 2], [3, 6, 1]));
  expect(marksOf(follow([game, game]))).toEqual(["12 period-end 30-20", "24 period-end 55-47"]);
  expect(marksOf(follow([match]))).toEqual(["1 period-end 1-0", "2 period-end 1-1"]);
});

it("ends on the result, and has no timeline for a bare result or an abandoned match", () => {
  const result = report("1-1", null, { status: "finished" });
  expect(follow([report("1-0", at(80)), result]).at(-1)).toMatchObject({
    progress: 1,
    probabilities: { home: 0, draw: 1, away: 0 },
  });
  expect(follow([result])).toEqual([]);
  expect(follow([report("1-0", at(80)), report("1-0", null, { status: "postponed" })])).toEqual([]);
});

it("keeps few points however often the feed reports, and a bounded number whatever it says", () => {
  const steady = Array.from({ length: 480 }, (_, tenth) =>
    report(`${tenth >> 2}-${tenth >> 2}`, { minute: tenth / 10 }, { sportId: "basketball" }),
  );
  const flickering = Array.from({ length: 150 }, (_, count) => report(`${count % 2}-1`, at(50)));
  expect(follow(steady).length).toBeLessThan(30);
  expect(follow(flickering)).toHaveLength(MOST_POINTS);
});

it.each(sportIds)(
  "gives a valid %s timeline for any reports, which a repeat leaves alone",
  (sportId) => {
    const clock = fc.record(
      { period: fc.integer({ min: 1, max: 5 }), minute: fc.nat(130), inBreak: fc.boolean() },
      { requiredKeys: [] },
    );
    const anyReport = fc
      .tuple(fc.nat(2), fc.nat(2), fc.option(clock), fc.constantFrom("live", "live", "finished"))
      .map(([home, away, time, status]) => report(`${home}-${away}`, time, { sportId, status }));

    fc.assert(
      fc.property(fc.array(anyReport, { maxLength: 6 }), anyReport, (earlier, last) => {
        const reports = [report("0-0", { period: 1 }, { sportId }), ...earlier, last];
        const points = follow(reports);
        const progress = points.map((point) => point.progress);
        const isOpen = ({ probabilities }) => probabilities.home > 0 && probabilities.home < 1;

        blocksSchema.parse({ timeline: { kind: "timeline", points } });
        expect(progress).toEqual(progress.toSorted((first, second) => first - second));
        expect(points.at(-1)).toMatchObject({
          scoreHome: last.home.score,
          scoreAway: last.away.score,
        });
        expect((last.status === "live" ? points : points.slice(0, -1)).every(isOpen)).toBe(true);
        expect(follow([...reports, last])).toEqual(points);
      }),
      { numRuns: 15 },
    );
  },
);

it.each(["football", "basketball", "baseball"])(
  "times a %s score that has no clock from the start, and shows no minute for it",
  (sportId) => {
    const presentAfter = (realMinutes) =>
      follow([{ ...report("2-0", null, { sportId }), realMinutes }]).at(-1);
    const [early, late, overdue] = [10, 100, 600].map(presentAfter);
    expect(late.probabilities.home).toBeGreaterThan(early.probabilities.home);
    expect(late.progress).toBeGreaterThan(0.5);
    expect(late.clock).toEqual({});
    expect(overdue.progress).toBeLessThan(1);
  },
);
