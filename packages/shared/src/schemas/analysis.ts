import { z } from "zod";

import { blockKeys } from "../block-catalogue";
import { factorKeys, modelNames } from "../model-names";
import { injuryStatuses } from "../records/match";
import { blocksSchema, pastMatchSchema, periodScoresSchema } from "./blocks";
import { eventSchema } from "./event";
import {
  idField,
  instantField,
  outcomeField,
  probabilityField,
  sideField,
  tierField,
} from "./fields";

/** From this index up, reliability is high and an analysis is an Expert pick. */
export const HIGH_RELIABILITY = 80;

const probabilitiesSchema = z.array(z.object({ label: outcomeField, p: probabilityField }));

const whySchema = z
  .object({
    label: outcomeField,
    baseline: z.int(),
    factors: z.array(z.object({ key: z.enum(factorKeys), points: z.int() })),
    total: z.int(),
  })
  .describe("In percentage points: the baseline and the factors add up to the figure shown.");

const trackRecordSchema = z
  .object({
    said: probabilityField,
    happened: probabilityField,
    forecasts: z.int(),
    backTested: z.int().describe("How many of them were replayed from imported history."),
  })
  .describe("How this competition's earlier forecasts near the likeliest outcome turned out.");

const formSchema = z.object({
  teamSide: sideField,
  results: z.string().describe("Up to five of W, D and L, oldest first."),
  tablePosition: z.int().optional(),
  record: z.string().optional().describe("Won–lost this season, where that ranks the table."),
  worldRank: z.int().optional(),
});

const injurySchema = z.object({
  playerId: idField,
  name: z.string(),
  side: sideField,
  status: z.enum(injuryStatuses),
  position: z.string().optional(),
  reason: z.string().optional(),
});

/** What one revision stores. */
export const analysisContentSchema = z.object({
  model: z.enum(modelNames),
  probabilities: probabilitiesSchema,
  reliability: z.int().min(0).max(100),
  trackRecord: trackRecordSchema.nullable(),
  why: whySchema,
  form: z.array(formSchema),
  basicStats: blocksSchema,
  metrics: blocksSchema,
  injuries: z.array(injurySchema),
  h2h: z.array(pastMatchSchema).describe("Newest first."),
});

const lockedBlockSchema = z.object({ key: z.enum(blockKeys), tier: tierField });

export const analysisSchema = analysisContentSchema
  .extend({
    id: idField,
    eventId: idField,
    event: eventSchema,
    probabilities: probabilitiesSchema.describe("In play while live, else as before the start."),
    preMatchProbabilities: probabilitiesSchema,
    result: outcomeField
      .optional()
      .describe("What the forecast is judged on; absent while unsettled or void."),
    periodScores: periodScoresSchema.optional(),
    generatedAt: instantField,
    tierRequired: tierField,
    lockedBlocks: z.array(lockedBlockSchema),
    unlockEndsAt: instantField
      .nullable()
      .describe("Set when the member's unlock runs out before the event starts."),
  })
  .meta({ id: "Analysis" });

export type Why = z.infer<typeof whySchema>;
export type TrackRecord = z.infer<typeof trackRecordSchema>;
export type SideForm = z.infer<typeof formSchema>;
export type ListedInjury = z.infer<typeof injurySchema>;
export type LockedBlock = z.infer<typeof lockedBlockSchema>;
export type AnalysisContent = z.infer<typeof analysisContentSchema>;
export type Analysis = z.infer<typeof analysisSchema>;
