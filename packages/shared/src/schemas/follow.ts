import { z } from "zod";

import { eventSchema } from "./event";
import { idField, instantField, outcomeField, probabilityField, sportField } from "./fields";

export const followOutcomes = ["pending", "correct", "wrong", "void"] as const;
export type FollowOutcome = (typeof followOutcomes)[number];

export const calledOffStatuses = ["postponed", "cancelled"] as const;
export type CalledOffStatus = (typeof calledOffStatuses)[number];

export const followSchema = z
  .object({
    id: idField,
    analysisId: idField,
    predictedLabel: outcomeField,
    modelLabel: outcomeField
      .nullable()
      .describe("The model's favourite at the start; null until there is a result."),
    outcome: z.enum(followOutcomes),
    calledOff: z
      .enum(calledOffStatuses)
      .nullable()
      .describe("Why it is void for good, whatever has become of the event since."),
    createdAt: instantField,
    settledAt: instantField.nullable(),
    event: eventSchema,
  })
  .meta({ id: "Follow" });

export const hitRateField = probabilityField
  .nullable()
  .describe("Correct out of correct and wrong; null with nothing settled.");

export const followRecordSchema = z.object({
  pending: z.int(),
  correct: z.int(),
  wrong: z.int(),
  void: z.int(),
  hitRate: hitRateField,
  modelCorrect: z.int().describe("How many of the same events the model's favourite won."),
  modelHitRate: hitRateField,
});

export const sportRecordSchema = followRecordSchema.extend({ sportId: sportField });

export type Follow = z.infer<typeof followSchema>;
export type FollowRecord = z.infer<typeof followRecordSchema>;
export type SportRecord = z.infer<typeof sportRecordSchema>;
