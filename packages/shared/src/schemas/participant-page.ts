import { z } from "zod";

import { injuryStatuses } from "../records/match";
import { formatField, pastMatchSchema } from "./blocks";
import { rankedByField, tableEntrySchema, teamOutlookSchema } from "./competition-page";
import { eventSchema } from "./event";
import { dayField, idField, sideField } from "./fields";
import { lockedPartsField, statGroupKeys } from "./page-parts";
import { subjectSchema } from "./subject";

export const contributionKeys = [
  "goals",
  "points",
  "rebounds",
  "assists",
  "ownGoals",
  "yellowCards",
  "redCards",
  "minutes",
] as const;

const ownMatchSchema = z.object({
  match: pastMatchSchema,
  side: sideField,
  contribution: z
    .partialRecord(z.enum(contributionKeys), z.number())
    .optional()
    .describe("What a team's player did in it."),
});

const injurySchema = z.object({
  status: z.enum(injuryStatuses),
  reason: z.string().nullable(),
  since: dayField,
});

const squadPlayerSchema = z.object({
  id: idField,
  name: z.string(),
  position: z.string().nullable(),
  injury: injurySchema.nullable(),
});

const statRowSchema = z.object({
  key: z.string(),
  format: formatField,
  value: z.number(),
  detail: z.string().optional().describe("Figures that need no translation, such as 32–8."),
});

const statGroupSchema = z.object({ key: z.enum(statGroupKeys), rows: z.array(statRowSchema) });

const ratingHistorySchema = z.object({
  points: z.array(z.object({ date: dayField, rating: z.int() })).describe("Oldest first."),
  changes: z.array(z.int().nullable()).describe("What each of `recentMatches` did to the rating."),
});

const linkSchema = z.object({ id: idField, name: z.string() });

export const participantPageSchema = z
  .object({
    subject: subjectSchema.describe("After a merge, the one that was kept."),
    league: linkSchema.nullable(),
    team: linkSchema.nullable().describe("A player's team."),
    standing: tableEntrySchema.omit({ name: true }).extend({ rankedBy: rankedByField }).nullable(),
    form: z.string().describe("Up to five of W, D and L, oldest first."),
    injury: injurySchema.nullable(),
    nextEvent: eventSchema.nullable(),
    recentMatches: z.array(ownMatchSchema).describe("Newest first."),
    stats: z.array(statGroupSchema).describe("Over the latest twelve months of play."),
    squad: z.array(squadPlayerSchema),
    ratingHistory: ratingHistorySchema.nullable(),
    seasonOutlook: teamOutlookSchema.nullable(),
    lockedParts: lockedPartsField,
  })
  .meta({ id: "ParticipantPage" });

export type OwnMatch = z.infer<typeof ownMatchSchema>;
export type Contribution = NonNullable<OwnMatch["contribution"]>;
export type OpenInjury = z.infer<typeof injurySchema>;
export type SquadPlayer = z.infer<typeof squadPlayerSchema>;
export type StatRow = z.infer<typeof statRowSchema>;
export type StatGroup = z.infer<typeof statGroupSchema>;
export type EloHistory = z.infer<typeof ratingHistorySchema>;
export type ParticipantPage = z.infer<typeof participantPageSchema>;
