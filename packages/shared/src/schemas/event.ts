import { z } from "zod";

import { endings, eventStatuses, surfaces, type MatchClock } from "../records/match";
import { dayField, idField, instantField, sideField, sportField } from "./fields";

export const clockSchema = z.object({
  period: z.int().min(1).max(50).optional(),
  minute: z.number().min(0).max(400).optional(),
  inBreak: z.boolean().optional(),
  turn: sideField.optional(),
}) satisfies z.ZodType<MatchClock>;

export const eventSchema = z
  .object({
    id: idField,
    sportId: sportField,
    competition: z.string(),
    competitionId: idField,
    round: z.string().nullable(),
    surface: z.enum(surfaces).nullable(),
    neutral: z.boolean().describe("Neither side plays at home."),
    homeId: idField,
    homeName: z.string(),
    awayId: idField,
    awayName: z.string(),
    startsAt: instantField.describe("The start of `date` while the time is not confirmed."),
    date: dayField.describe("The match day where it is played."),
    timeConfirmed: z.boolean(),
    status: z.enum(eventStatuses),
    scoreHome: z.int().nullable(),
    scoreAway: z.int().nullable(),
    ending: z.enum(endings).nullable(),
    clock: clockSchema.nullable(),
    reportedAt: instantField.nullable().describe("When the feed last reported on this event."),
    delayed: z.boolean().describe("Live, with no report for over two minutes."),
    awaitingResult: z.boolean().describe("Should have ended, but no result has come."),
    providerRef: z.string(),
    updatedAt: instantField,
    analysisId: idField.nullable().describe("Null until the analysis is generated."),
    unlocked: z.boolean().describe("The member can open the analysis without a new unlock."),
  })
  .meta({ id: "Event" });

export type SportEvent = z.infer<typeof eventSchema>;
