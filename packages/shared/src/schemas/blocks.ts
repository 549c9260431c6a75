import { z } from "zod";

import { blockKeys } from "../block-catalogue";
import { surfaces } from "../records/match";
import { clockSchema } from "./event";
import { dayField, idField, outcomeField, probabilityField, sideField } from "./fields";

/** How the app writes a number. A `percent` value lies between 0 and 1. */
export const formatField = z.enum([
  "integer",
  "decimal",
  "precise",
  "percent",
  "signed",
  "signedInteger",
  "ordinal",
]);

/** A sentence that the app translates: a key under `phrases` and the values to put in it. */
const phraseSchema = z.object({
  key: z.string(),
  values: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
});

const blockFrame = z.object({
  caption: phraseSchema.optional(),
  footnote: phraseSchema.optional(),
});

const duelRowSchema = z.object({
  key: z.string(),
  format: formatField,
  home: z.number().nullable().describe("Null means no data."),
  away: z.number().nullable(),
  better: z.enum(["higher", "lower", "neither"]),
  homeDetail: z.string().optional().describe("Figures that need no translation, such as 32–8."),
  awayDetail: z.string().optional(),
});

const seriesSchema = z.array(z.object({ date: dayField, value: z.number() }));

const duelSchema = blockFrame.extend({
  kind: z.literal("duel"),
  headline: duelRowSchema.optional(),
  rows: z.array(duelRowSchema),
  trend: z
    .object({ shape: z.enum(["bars", "line"]), home: seriesSchema, away: seriesSchema })
    .optional(),
});

const gridSchema = blockFrame.extend({
  kind: z.literal("grid"),
  layout: z
    .enum(["scores", "shares"])
    .describe("scores: away goals by home goals. shares: a model by its outcomes."),
  rows: z.array(z.string()),
  columns: z.array(z.string()),
  cells: z.array(z.array(probabilityField)),
});

const playersSchema = blockFrame.extend({
  kind: z.literal("players"),
  columns: z.array(z.object({ key: z.string(), format: formatField })),
  players: z.array(
    z.object({
      id: idField,
      name: z.string(),
      side: sideField,
      position: z.string().optional(),
      values: z.array(z.number().nullable()),
    }),
  ),
});

export const periodScoresSchema = z
  .array(z.tuple([z.int(), z.int()]))
  .describe("Each period's score, home first; in tennis, each set's games.");

export const pastMatchSchema = z
  .object({
    date: dayField,
    score: z.string().describe("Home first, as that match was played: 2–1."),
    competition: z.string(),
    homeId: idField,
    homeName: z.string(),
    awayId: idField,
    awayName: z.string(),
    result: outcomeField,
    surface: z.enum(surfaces).optional(),
    sets: periodScoresSchema.optional(),
  })
  .meta({ id: "PastMatch" });

const historySchema = blockFrame.extend({
  kind: z.literal("history"),
  home: z.array(pastMatchSchema),
  away: z.array(pastMatchSchema),
});

export const timelineCauses = ["score", "score-removed", "red-card", "period-end"] as const;

const timelinePointSchema = z.object({
  progress: z.number().min(0).describe("The share of regulation play that has passed."),
  clock: clockSchema,
  scoreHome: z.int(),
  scoreAway: z.int(),
  probabilities: z.record(outcomeField, probabilityField),
  cause: z
    .object({
      kind: z.enum(timelineCauses),
      side: sideField.optional(),
      playerId: z.string().optional(),
      playerName: z.string().optional(),
    })
    .optional(),
});

const timelineSchema = blockFrame.extend({
  kind: z.literal("timeline"),
  points: z.array(timelinePointSchema),
});

const blockSchema = z
  .discriminatedUnion("kind", [
    duelSchema,
    gridSchema,
    playersSchema,
    historySchema,
    timelineSchema,
  ])
  .meta({ id: "Block" });

export const blocksSchema = z.partialRecord(z.enum(blockKeys), blockSchema);

export type NumberFormat = z.infer<typeof formatField>;
export type Phrase = z.infer<typeof phraseSchema>;
export type DuelRow = z.infer<typeof duelRowSchema>;
export type DuelBlock = z.infer<typeof duelSchema>;
export type GridBlock = z.infer<typeof gridSchema>;
export type PlayersBlock = z.infer<typeof playersSchema>;
export type PastMatch = z.infer<typeof pastMatchSchema>;
export type HistoryBlock = z.infer<typeof historySchema>;
export type TimelinePoint = z.infer<typeof timelinePointSchema>;
export type TimelineBlock = z.infer<typeof timelineSchema>;
export type Block = z.infer<typeof blockSchema>;
export type Blocks = z.infer<typeof blocksSchema>;
