import { z } from "zod";

import { competitionKinds } from "../records/match";
import { defineRoute } from "../route";
import { competitionEditSchema, deductionSchema } from "../schemas/data-edits";
import { nameField } from "../schemas/feed-fields";
import { idField, idParams, nextCursorField, pageQuery, sportField } from "../schemas/fields";

const competitionSchema = competitionEditSchema.extend({
  id: idField,
  sportId: sportField,
  kind: z.enum(competitionKinds),
  tour: z.string().nullable(),
});

const ratedCompetitionSchema = competitionSchema.extend({
  reliability: z.int(),
  forecasts: z.int().describe("How many settled forecasts the reliability rests on."),
});

const competitionSettingsSchema = z.object({
  competition: competitionSchema,
  seasons: z.array(z.string()).describe("Newest first."),
  teams: z.array(z.object({ id: idField, name: z.string() })),
  deductions: z.array(deductionSchema),
});

export type ManagedCompetition = z.infer<typeof competitionSchema>;
export type RatedCompetition = z.infer<typeof ratedCompetitionSchema>;
export type CompetitionSettings = z.infer<typeof competitionSettingsSchema>;

const one = {
  path: "/staff/competitions/{id}",
  access: "operator",
  params: idParams,
  errors: ["not_found"],
} as const;

export const staffCompetitionRoutes = {
  list: defineRoute({
    method: "get",
    path: "/staff/competitions",
    summary: "Competitions by name, each with its reliability",
    access: "operator",
    query: pageQuery.extend({ text: nameField.optional() }),
    response: z.object({
      competitions: z.array(ratedCompetitionSchema),
      nextCursor: nextCursorField,
    }),
  }),
  read: defineRoute({
    ...one,
    method: "get",
    summary: "A competition's settings",
    response: competitionSettingsSchema,
  }),
  edit: defineRoute({
    ...one,
    method: "put",
    summary: "Set a competition's name, time zone and points rule",
    body: competitionEditSchema,
    errors: ["not_found", "conflict"],
  }),
  deduct: defineRoute({
    ...one,
    method: "put",
    path: "/staff/competitions/{id}/deductions",
    summary: "Set the points that a team loses in a season",
    body: deductionSchema,
  }),
};
