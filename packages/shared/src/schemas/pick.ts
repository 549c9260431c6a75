import { z } from "zod";

import { sportIds } from "../sports";
import { featureTiers } from "../tiers";
import { eventSchema } from "./event";
import { idField, instantField, outcomeField, probabilityField } from "./fields";
import { followOutcomes } from "./follow";

export const selectionSizes = [2, 3, 4, 5] as const;
export const SELECTION_HOURS = 72;

export const scopeField = z.enum(["all", ...sportIds]);

const favouriteSchema = z.object({
  analysisId: idField,
  label: outcomeField.describe("The likeliest outcome."),
  p: probabilityField,
  percent: z.int().describe("`p` as the analysis shows it."),
  event: eventSchema,
});

export const pickSchema = favouriteSchema.extend({ reliability: z.int() }).meta({ id: "Pick" });

const legSchema = favouriteSchema.extend({ outcome: z.enum(followOutcomes) });

export const selectionSchema = z
  .object({
    id: idField,
    createdAt: instantField,
    legs: z.array(legSchema).describe("In the order in which they start."),
    combinedP: probabilityField,
    tierRequired: z.literal(featureTiers.picks),
    scopes: z.array(scopeField).describe("Where it is, or was, the likeliest of its size."),
    withdrawnAt: instantField.nullable().describe("When its first leg started."),
    counted: z
      .boolean()
      .describe("Withdrawn, and shares no event with an earlier counted selection of its size."),
    outcome: z.enum(followOutcomes).describe("Pending until every leg is over."),
  })
  .meta({ id: "MultiSelection" });

/** Sizes are never added up, since the longer selections hold the shorter ones' legs. */
export const sizeRecordSchema = z.object({
  size: z.int(),
  settled: z.int().describe("Counted selections that turned out correct or wrong."),
  expected: z.number().describe("The sum of their combined probabilities."),
  cameTrue: z.int(),
});

export type SelectionScope = z.infer<typeof scopeField>;
export type ModelFavourite = z.infer<typeof favouriteSchema>;
export type ExpertPick = z.infer<typeof pickSchema>;
export type SelectionLeg = z.infer<typeof legSchema>;
export type MultiSelection = z.infer<typeof selectionSchema>;
export type SizeRecord = z.infer<typeof sizeRecordSchema>;
