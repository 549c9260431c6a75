import { z } from "zod";

import { defineRoute } from "../route";
import { competitionPageSchema } from "../schemas/competition-page";
import { eventSchema } from "../schemas/event";
import { dayField, idParams, nextCursorField, pageQuery } from "../schemas/fields";
import { lockedPartsField } from "../schemas/page-parts";
import { participantPageSchema } from "../schemas/participant-page";

export const matchLists = ["fixtures", "results"] as const;
export type MatchList = (typeof matchLists)[number];

const matchListing = {
  method: "get",
  access: "guest",
  params: idParams,
  query: pageQuery.extend({
    list: z.enum(matchLists).describe("Fixtures run forwards, and results backwards."),
  }),
  response: z.object({
    events: z.array(eventSchema),
    nextCursor: nextCursorField,
    lockedParts: lockedPartsField,
  }),
  errors: ["not_found"],
} as const;

export type MatchListQuery = z.output<typeof matchListing.query>;
export type MatchListPage = z.output<typeof matchListing.response>;

export const participantRoutes = {
  read: defineRoute({
    method: "get",
    path: "/participants/{id}",
    summary: "A team's or a player's page",
    access: "guest",
    params: idParams,
    response: participantPageSchema,
    errors: ["not_found"],
  }),
  events: defineRoute({
    ...matchListing,
    path: "/participants/{id}/events",
    summary: "The fixtures or results of a team or a tennis player",
  }),
};

export const competitionRoutes = {
  read: defineRoute({
    method: "get",
    path: "/competitions/{id}",
    summary: "A competition's page, with a league's table and season outlook",
    access: "guest",
    params: idParams,
    query: z.object({
      day: dayField.optional().describe("A day of the season wanted; else the current season."),
    }),
    response: competitionPageSchema,
    errors: ["not_found"],
  }),
  events: defineRoute({
    ...matchListing,
    path: "/competitions/{id}/events",
    summary: "A competition's fixtures or results",
  }),
};
