import { gateAnalysis } from "@brierly/shared/rules/gating";
import { sportIds } from "@brierly/shared/sports";
import { describe, expect, it } from "vitest";

import { evidenceAfter, played } from "../test/matches";
import { analyse } from "./analyse";

const contentAfter = (...given: Parameters<typeof evidenceAfter>) =>
  analyse(evidenceAfter(...given)).content;

function figures(block) {
  const rows = block.headline ? [block.headline, ...block.rows] : block.rows;
  return Object.fromEntries(rows.map(({ key, home, away }) => [key, [home, away]]));
}

it.each(sportIds)("forecasts %s without any history, and shows no statistic", (sportId) => {
  const content = contentAfter([], { sportId });
  const fromModels = sportId === "football" ? ["dixonColes", "likelyScores"] : [];
  expect(Object.keys(content.metrics)).toEqual(["elo", ...fromModels, "modelAgreement"]);
  expect(content).toMatchObject({ reliability: 79, trackRecord: null, h2h: [] });
  expect(content.basicStats).toEqual({});
});

describe("football", () => {
  const history = (xg: number) => [
    played("2027-01-01 elm 3-0 ash"),
    played("2027-01-08 ash 1-1 elm", { ending: "shootout", winner: "away" }),
    played("2027-01-15 ash 3-0 oak", {
      home: { stats: { shots: 12, xg } },
      away: { stats: { shots: 5, xg: 0.4 } },
      incidents: [
        { kind: "goal", side: "home", player: "ada" },
        { kind: "penalty-goal", side: "home", player: "ada" },
        { kind: "own-goal", side: "home", player: "ove" },
      ],
    }),
  ];
  const { basicStats, metrics, form, h2h } = contentAfter(history(1.75));

  it("gives form oldest first and meetings newest first, with a shootout as a draw", () => {
    expect(form.map(({ results }) => results)).toEqual(["LDW", "WD"]);
    expect(h2h).toMatchObject([
      { score: "1–1", result: "draw" },
      { homeName: "elm", score: "3–0", result: "home" },
    ]);
  });

  it("averages a statistic over the matches that have it, and never shows a missing one as 0", () => {
    expect(figures(basicStats.seasonStats).goalsScored).toEqual([1.3, 2]);
    expect(figures(metrics.advancedStats)).toEqual({ shots: [12, null], shotsFaced: [5, null] });
    expect(figures(metrics.xg)).toMatchObject({ xgFor: [1.75, null], xgAgainst: [0.4, null] });
  });

  it("lists scorers without own goals, and no assists when the source has none", () => {
    expect(basicStats.playerForm).toMatchObject({
      columns: [{ key: "goals" }],
      players: [{ name: "ada", side: "home", values: [2] }],
    });
  });

  it("gives likely scores that add up to 1, with the away side's goals down the side", () => {
    const { cells } = metrics.likelyScores;
    const awayGoals = figures(metrics.dixonColes).projectedGoals[1];
    expect(cells.flat().reduce((total, cell) => total + cell)).toBeCloseTo(1, 1);
    expect(cells[0].reduce((total, cell) => total + cell)).toBeCloseTo(Math.exp(-awayGoals), 2);
  });

  it("lets nothing of xG or Elo into a Starter's blocks", () => {
    const eloHistory = { home: [{ date: "2027-01-15", elo: 1900, eloChange: 400 }], away: [] };
    const [plain, altered] = [
      evidenceAfter(history(1.75)),
      { ...evidenceAfter(history(4)), eloHistory },
    ].map((evidence) => gateAnalysis(analyse(evidence).content, "starter"));
    expect([altered.basicStats, altered.metrics]).toEqual([plain.basicStats, plain.metrics]);
  });
});

describe("basketball", () => {
  const sportId = "basketball";
  const line = (player: string, minutes: number, points: number) => ({
    player,
    stats: { minutes, points, fieldGoalsAttempted: points / 2 },
  });
  const games = [
    played("2027-01-01 ash 100-90 elm", {
      sportId,
      home: { players: [line("ada", 36, 30), line("bo", 20, 10)] },
    }),
    played("2027-01-03 ash 100-90 elm", {
      sportId,
      home: { players: [line("ada", 0, 0), line("bo", 30, 20)] },
    }),
  ];

  function metricsWithRaptorOf(season: number) {
    const playerRatings = [{ playerId: "ada", season, minutes: 2000, offence: 4.84, defence: 1.1 }];
    return analyse({ ...evidenceAfter(games, { sportId }), playerRatings }).content.metrics;
  }

  it("averages a player over the games that they played", () => {
    expect(contentAfter(games, { sportId }).basicStats.playerForm.players).toMatchObject([
      { name: "ada", values: [30] },
      { name: "bo", values: [15] },
    ]);
  });

  it("shows imported RAPTOR for the last finished season", () => {
    const { raptor, estimatedRaptor } = metricsWithRaptorOf(2026);
    expect(raptor.players).toMatchObject([{ name: "ada", values: [4.8, 1.1, 5.9] }]);
    expect(estimatedRaptor).toBeUndefined();
  });

  it.each([2027, 2025])(
    "estimates it when the imported season is %i, unfinished or stale",
    (season) => {
      const { raptor, estimatedRaptor } = metricsWithRaptorOf(season);
      expect(raptor).toBeUndefined();
      expect(estimatedRaptor.players).toHaveLength(2);
    },
  );
});

it("gives tennis players' surface records, serve and return over their latest year", () => {
  const sportId = "tennis";
  const serve = {
    servePoints: 50,
    firstServesIn: 30,
    firstServePointsWon: 18,
    secondServePointsWon: 7,
  };
  const { metrics, form, h2h } = contentAfter(
    [
      played("2025-06-01 ash 0-2 elm", { sportId, surface: "grass" }),
      played("2027-01-01 ash 2-0 elm", {
        sportId,
        surface: "hard",
        home: { periodScores: [6, 7] },
        away: { periodScores: [3, 5], stats: serve },
      }),
      played("2027-02-01 ash 1-0 oak", {
        sportId,
        surface: "clay",
        ending: "retired",
        winner: "away",
      }),
    ],
    { sportId, surface: "clay", home: { rank: 4 } },
  );
  expect(Object.entries(figures(metrics.surfaceRecords))).toEqual([
    ["clay", [0, null]],
    ["hard", [1, 0]],
  ]);
  expect(figures(metrics.serveAndReturn)).toEqual({
    firstServesIn: [null, 0.6],
    firstServePointsWon: [null, 0.6],
    secondServePointsWon: [null, 0.35],
    returnPointsWon: [0.5, null],
  });
  expect(form[0]).toMatchObject({ results: "LWL", worldRank: 4 });
  expect(h2h[0].sets).toEqual([
    [6, 3],
    [7, 5],
  ]);
});
