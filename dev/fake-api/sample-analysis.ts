import type { AnalysisContent } from "@brierly/shared/schemas/analysis";
import type { DuelRow, NumberFormat, PastMatch } from "@brierly/shared/schemas/blocks";
import type { SportEvent } from "@brierly/shared/schemas/event";

type Pairing = Pick<SportEvent, "competition" | "homeId" | "homeName" | "awayId" | "awayName">;

function row(key: string, format: NumberFormat, home: number, away: number): DuelRow {
  return { key, format, home, away, better: "higher" };
}

function meetings({ competition, homeId, homeName, awayId, awayName }: Pairing): PastMatch[] {
  const pairing = { competition, homeId, homeName, awayId, awayName };
  return [
    { ...pairing, date: "2026-09-12", score: "2–1", result: "home" },
    { ...pairing, date: "2026-03-07", score: "1–1", result: "draw" },
    { ...pairing, date: "2025-10-18", score: "2–0", result: "home" },
    { ...pairing, date: "2025-02-22", score: "0–1", result: "away" },
    { ...pairing, date: "2024-09-28", score: "3–1", result: "home" },
  ];
}

/** One fixed football analysis, with a block for every tier. */
export function sampleAnalysis(pairing: Pairing): AnalysisContent {
  return {
    model: "ml",
    probabilities: [
      { label: "home", p: 0.6 },
      { label: "draw", p: 0.24 },
      { label: "away", p: 0.16 },
    ],
    reliability: 84,
    trackRecord: { said: 0.6, happened: 0.58, forecasts: 212, backTested: 0 },
    why: {
      label: "home",
      baseline: 44,
      factors: [
        { key: "strength", points: 10 },
        { key: "chanceQuality", points: 6 },
      ],
      total: 60,
    },
    form: [
      { teamSide: "home", results: "WWDLW", tablePosition: 1 },
      { teamSide: "away", results: "LDWLD", tablePosition: 7 },
    ],
    basicStats: {
      seasonStats: {
        kind: "duel",
        rows: [
          row("goalsScored", "decimal", 1.9, 1.3),
          { ...row("goalsConceded", "decimal", 0.9, 1.4), better: "lower" },
        ],
      },
    },
    metrics: {
      advancedStats: {
        kind: "duel",
        rows: [row("shots", "decimal", 14.6, 11.2), row("shotsOnTarget", "decimal", 5.8, 4.1)],
      },
      xg: { kind: "duel", headline: row("xgFor", "precise", 1.83, 1.21), rows: [] },
      elo: { kind: "duel", headline: row("eloRating", "integer", 1684, 1566), rows: [] },
      dixonColes: {
        kind: "duel",
        headline: row("projectedGoals", "precise", 1.82, 0.83),
        rows: [],
      },
    },
    injuries: [],
    h2h: meetings(pairing),
  };
}
