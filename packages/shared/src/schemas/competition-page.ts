import { z } from "zod";

import { dayField, idField, probabilityField } from "./fields";
import { lockedPartsField } from "./page-parts";
import { subjectSchema } from "./subject";

export const tableEntrySchema = z.object({
  teamId: idField,
  name: z.string(),
  position: z.int(),
  played: z.int(),
  won: z.int(),
  drawn: z.int(),
  lost: z.int(),
  scored: z.int(),
  conceded: z.int(),
  scoreDifference: z.int(),
  deducted: z.int(),
  points: z.number().describe("After any deduction. Where wins rank the table, the wins."),
  form: z.string().describe("Up to five of W, D and L, oldest first."),
});

export const rankedByField = z.enum(["points", "wins"]);

const seasonSchema = z.object({
  name: z.string(),
  matches: z.int(),
  played: z.int(),
  rankedBy: rankedByField,
  table: z.array(tableEntrySchema),
  earlier: dayField.nullable().describe("The `day` that gives the season before."),
  later: dayField.nullable().describe("The `day` that gives the season after."),
});

export const teamOutlookSchema = z.object({
  teamId: idField,
  expectedPoints: z.number(),
  places: z.array(probabilityField).describe("The chance of finishing first, second and so on."),
});

const outlookSchema = z.object({ simulations: z.int(), teams: z.array(teamOutlookSchema) });

export const competitionPageSchema = z
  .object({
    subject: subjectSchema,
    season: seasonSchema.nullable().describe("Null for a cup."),
    seasonOutlook: outlookSchema.nullable(),
    lockedParts: lockedPartsField,
  })
  .meta({ id: "CompetitionPage" });

export type TableEntry = z.infer<typeof tableEntrySchema>;
export type RankedBy = z.infer<typeof rankedByField>;
export type SeasonTable = z.infer<typeof seasonSchema>;
export type TeamChances = z.infer<typeof teamOutlookSchema>;
export type SeasonOutlook = z.infer<typeof outlookSchema>;
export type CompetitionPage = z.infer<typeof competitionPageSchema>;
