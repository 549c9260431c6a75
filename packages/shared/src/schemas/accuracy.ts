import { z } from "zod";

import { eventSchema } from "./event";
import { idField, instantField, outcomeField, probabilityField, sportField } from "./fields";

export const monthField = z
  .string()
  .regex(/^(18|19|20|21)\d\d-(0[1-9]|1[0-2])$/, "must be a month such as 2027-01");

const figuresSchema = z.object({
  backTested: z.boolean().describe("Replayed from imported history, rather than published."),
  predictions: z.int(),
  hits: z.int().describe("How often the likeliest outcome happened."),
  brierScore: z.number().describe("The mean, summed over the outcomes: from 0 to 2."),
  baseRateBrierScore: z
    .number()
    .describe("Had each event been given its sport's share of each outcome among these events."),
  skill: z
    .number()
    .nullable()
    .describe("The share of the base rates' error that was removed; null when they had none."),
  calibrationGap: z
    .number()
    .describe("The typical distance between what was said and what happened."),
});

export const accuracyMonthSchema = figuresSchema
  .extend({ sportId: sportField.nullable().describe("Null over all sports."), month: monthField })
  .meta({ id: "AccuracyMonth" });

export const accuracyTotalSchema = figuresSchema.extend({
  calibration: z.array(
    z.object({ said: probabilityField, happened: probabilityField, count: z.int() }),
  ),
});

export const pastForecastSchema = z
  .object({
    id: idField,
    event: eventSchema,
    backTested: z.boolean(),
    publishedAt: instantField
      .nullable()
      .describe("When the last revision before the start was made."),
    probabilities: z.array(z.object({ label: outcomeField, p: probabilityField })),
    result: outcomeField,
  })
  .meta({ id: "PastForecast" });

export type AccuracyFigures = z.infer<typeof figuresSchema>;
export type AccuracyMonth = z.infer<typeof accuracyMonthSchema>;
export type AccuracyTotal = z.infer<typeof accuracyTotalSchema>;
export type PastForecast = z.infer<typeof pastForecastSchema>;
