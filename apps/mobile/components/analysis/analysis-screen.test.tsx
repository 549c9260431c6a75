import type { Api } from "@brierly/api-client/api";
import { createFakeApi } from "@brierly/dev/fake-api/fake-api";
import { analysisRoutes } from "@brierly/shared/routes/analyses";
import { eventRoutes } from "@brierly/shared/routes/events";
import type { Analysis } from "@brierly/shared/schemas/analysis";
import type { Tier } from "@brierly/shared/tiers";
import { LineChart } from "@brierly/ui/line-chart";
import { fireEvent, screen } from "@testing-library/react-native";
import { View } from "react-native";

import { press } from "../../test/press";
import { renderApp } from "../../test/render-app";

async function pathOf(api: Api, homeName: string) {
  const { events } = await api.call(eventRoutes.list, { query: {} });
  return `/event/${events.find((event) => event.homeName === homeName)?.id}`;
}

/** Unlocks the fake's analysis, with changes that may go beyond what this version knows. */
async function unlockWith(tier: Tier, changesTo: (analysis: Analysis) => object = () => ({})) {
  const fake = createFakeApi();
  const call: Api["call"] = async (route, input, options) => {
    const answer = await fake.call(route, input, options);
    if (route.path === analysisRoutes.unlock.path) {
      const { analysis } = answer as { analysis: Analysis };
      Object.assign(analysis, changesTo(analysis));
    }
    return answer;
  };
  await renderApp(await pathOf(fake, "Alderwick"), { tier, services: { api: { ...fake, call } } });
  await press("button", "Unlock analysis");
  // Both are built some frames after the first.
  await screen.findByText(/^High reliability/);
  await screen.findByText(/Probabilities are estimates/);
}

it("gives the forecast, its record and its reasons in words, and explains a metric", async () => {
  await unlockWith("free", ({ trackRecord }) => ({
    trackRecord: { ...trackRecord, backTested: 212 },
  }));

  expect(screen.getByLabelText("Alderwick 60%, Draw 24%, Marrow Vale 16%")).toBeOnTheScreen();
  expect(screen.getByText(/about 60% here, it happened 58% .*212 back-tested/)).toBeOnTheScreen();
  expect(
    screen.getByText(
      "We give Alderwick 60%, against 44% for a typical home side here. " +
        "The main reason is team strength, followed by the quality of chances.",
    ),
  ).toBeOnTheScreen();
  expect(screen.getAllByRole("button", { name: "Upgrade to Pro" })).toHaveLength(3);

  await press("button", "About Season stats");
  expect(await screen.findByText(/average number of goals scored/)).toBeOnTheScreen();
});

it("skips what a newer server adds, and never writes missing data as 0", async () => {
  const shots = { key: "shots", format: "decimal", home: 14.6, away: null, better: "higher" };
  await unlockWith("pro", ({ why }) => ({
    why: {
      ...why,
      factors: [
        { key: "strength", points: 19 },
        { key: "weather", points: -3 },
      ],
    },
    metrics: {
      advancedStats: {
        kind: "duel",
        caption: { key: "novelty" },
        rows: [shots, { ...shots, key: "novelty" }],
      },
      xg: { kind: "novelty" },
      novelty: { kind: "duel", rows: [shots] },
    },
    lockedBlocks: [{ key: "novelty", tier: "elite" }],
  }));

  expect(screen.getByLabelText("Shots: Alderwick 14.6, Marrow Vale No data")).toBeOnTheScreen();
  expect(screen.getByText("Other factors")).toBeOnTheScreen();
  expect(screen.getByText("−3")).toBeOnTheScreen();
  expect(screen.queryByText(/novelty|weather|Expected goals|Upgrade/)).toBeNull();
});

it("counts each side's wins wherever they were played, and unfolds older meetings", async () => {
  await unlockWith("starter", ({ h2h, event }) => {
    const awayWin = { homeId: event.awayId, awayId: event.homeId, score: "0–4", result: "away" };
    return { h2h: [...h2h, { ...h2h[0], ...awayWin }] };
  });

  expect(screen.getByLabelText("Wins: Alderwick 4, Draws 1, Marrow Vale 1")).toBeOnTheScreen();
  expect(screen.queryByText("0–4")).toBeNull();
  await press("button", "All 6 meetings");
  expect(screen.getByText("0–4")).toBeOnTheScreen();
});

it("draws a live timeline with its reading and what moved it", async () => {
  const level = {
    scoreHome: 0,
    scoreAway: 0,
    probabilities: { home: 0.6, draw: 0.24, away: 0.16 },
  };
  const halfHour = { ...level, progress: 1 / 3, clock: { period: 1, minute: 30 } };
  const points = [
    { ...level, progress: 0, clock: { period: 1 } },
    halfHour,
    {
      ...halfHour,
      probabilities: { home: 0.35, draw: 0.3, away: 0.35 },
      cause: { kind: "red-card", side: "home" },
    },
  ];
  await unlockWith("starter", ({ event }) => ({
    event: { ...event, status: "live", scoreHome: 0, scoreAway: 0, clock: halfHour.clock },
    metrics: { timeline: { kind: "timeline", points } },
  }));
  const frame = screen.UNSAFE_getByType(LineChart).findByType(View);
  fireEvent(frame, "layout", { nativeEvent: { layout: { width: 324 } } });

  expect(
    screen.getByLabelText(/^At the start: Alderwick 60%.*Latest: Alderwick 35%/),
  ).toBeOnTheScreen();
  expect(screen.getByText("Red card")).toBeOnTheScreen();
  expect(screen.getByText("60 to 35%")).toBeOnTheScreen();
  expect(screen.getByText("High reliability pre-match")).toBeOnTheScreen();
});

it.each([
  [{ status: "postponed" }, "This match is postponed"],
  [{ status: "cancelled" }, "This match is cancelled"],
  [{ awaitingResult: true }, "Awaiting result"],
])("says what became of an event with %j", async (changes, notice) => {
  await unlockWith("free", ({ event }) => ({ event: { ...event, ...changes } }));
  expect(screen.getByText(notice)).toBeOnTheScreen();
});

it("calls neither side home at a neutral venue", async () => {
  await unlockWith("free", ({ event }) => ({ event: { ...event, neutral: true } }));
  expect(screen.getByText(/Neutral venue/)).toBeOnTheScreen();
  expect(screen.queryByText(/^Home ·/)).toBeNull();
});

it("offers no unlock until the analysis is generated", async () => {
  await renderApp(await pathOf(createFakeApi(), "Wexcombe City"), { tier: "free" });

  expect(await screen.findByText("Analysis available soon")).toBeOnTheScreen();
  expect(screen.queryByText("Unlock analysis")).toBeNull();
});

it("sends a guest to sign in", async () => {
  await renderApp(await pathOf(createFakeApi(), "Alderwick"));
  await press("button", "Sign in to unlock");

  expect(await screen.findByRole("button", { name: "Continue with Google" })).toBeOnTheScreen();
});
