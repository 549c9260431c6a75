import type { Tier } from "./tiers";

export type BlockKind = "duel" | "grid" | "players" | "history" | "timeline";

/** Every block of an analysis, in the order the app shows them. Free blocks are `basicStats`. */
export const blockCatalogue = {
  timeline: { kind: "timeline", tier: "starter" },
  liveStats: { kind: "duel", tier: "starter" },
  liveXg: { kind: "duel", tier: "pro" },
  seasonStats: { kind: "duel", tier: "free" },
  playerForm: { kind: "players", tier: "free" },
  advancedStats: { kind: "duel", tier: "starter" },
  efficiency: { kind: "duel", tier: "starter" },
  surfaceRecords: { kind: "duel", tier: "starter" },
  serveAndReturn: { kind: "duel", tier: "starter" },
  xg: { kind: "duel", tier: "pro" },
  elo: { kind: "duel", tier: "pro" },
  surfaceRatings: { kind: "duel", tier: "pro" },
  raptor: { kind: "players", tier: "pro" },
  estimatedRaptor: { kind: "players", tier: "pro" },
  dixonColes: { kind: "duel", tier: "pro" },
  likelyScores: { kind: "grid", tier: "pro" },
  modelAgreement: { kind: "grid", tier: "pro" },
  matchHistory: { kind: "history", tier: "starter" },
  /** Stands for the meetings in `h2h` beyond the latest three. */
  fullHeadToHead: { kind: "history", tier: "starter" },
} as const satisfies Record<string, { kind: BlockKind; tier: Tier }>;

export type BlockKey = keyof typeof blockCatalogue;

export const blockKeys = Object.keys(blockCatalogue) as BlockKey[];

export const commonBlockKeys: readonly BlockKey[] = [
  "timeline",
  "liveStats",
  "seasonStats",
  "elo",
  "modelAgreement",
  "matchHistory",
  "fullHeadToHead",
];
