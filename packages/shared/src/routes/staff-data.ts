import { z } from "zod";

import { injuryStatuses } from "../records/match";
import { defineRoute } from "../route";
import {
  eventEditSchema,
  injuryEditSchema,
  newFixtureSchema,
  playDetailsSchema,
} from "../schemas/data-edits";
import { eventSchema } from "../schemas/event";
import { nameField } from "../schemas/feed-fields";
import { dayField, idField, idParams, sportField } from "../schemas/fields";
import { auditEntrySchema } from "../schemas/staff";
import { eventRoutes } from "./events";

const nameSearchSchema = z.object({
  sportId: sportField,
  kind: z.enum(["competition", "team", "player"]).describe("A tennis player counts as a team."),
  teamId: idField.optional().describe("Only this team's players."),
  text: nameField.optional(),
});

const knownNameSchema = z.object({
  id: idField,
  name: z.string(),
  detail: z
    .string()
    .nullable()
    .describe("Tells namesakes apart: a team's latest competition, or a tournament's tour."),
});

const currentInjurySchema = z.object({
  playerId: idField,
  playerName: z.string(),
  status: z.enum(injuryStatuses),
  reason: z.string().nullable(),
  since: dayField,
});

const editableEventSchema = z.object({
  event: eventSchema,
  play: playDetailsSchema,
  lastEdit: auditEntrySchema.nullable(),
});

export type NameSearch = z.infer<typeof nameSearchSchema>;
export type KnownName = z.infer<typeof knownNameSchema>;
export type CurrentInjury = z.infer<typeof currentInjurySchema>;
export type EditableEvent = z.infer<typeof editableEventSchema>;

const access = "operator";

export const staffDataRoutes = {
  names: defineRoute({
    method: "get",
    path: "/staff/names",
    summary: "Find competitions, teams or players by any of their names",
    access,
    query: nameSearchSchema,
    response: z.object({ names: z.array(knownNameSchema) }),
  }),
  merge: defineRoute({
    method: "post",
    path: "/staff/merges",
    summary: "Make two teams one",
    access,
    body: z.object({ keptId: idField, removedId: idField }),
    response: z.object({ movedEvents: z.int(), joinedEvents: z.int() }),
    errors: ["not_found", "conflict"],
  }),
  events: defineRoute({ ...eventRoutes.list, path: "/staff/events", access }),
  event: defineRoute({
    method: "get",
    path: "/staff/events/{id}",
    summary: "An event with all that staff can set",
    access,
    params: idParams,
    response: editableEventSchema,
    errors: ["not_found"],
  }),
  addFixture: defineRoute({
    method: "post",
    path: "/staff/events",
    summary: "Add a fixture",
    access,
    body: newFixtureSchema,
    response: idParams,
    errors: ["conflict"],
  }),
  editEvent: defineRoute({
    method: "patch",
    path: "/staff/events/{id}",
    summary: "Move, postpone or cancel an event, or set its score",
    access,
    params: idParams,
    body: eventEditSchema,
    errors: ["not_found"],
  }),
  injuries: defineRoute({
    method: "get",
    path: "/staff/injuries",
    summary: "The current injuries of a team or a tennis player",
    access,
    query: z.object({ teamId: idField }),
    response: z.object({ injuries: z.array(currentInjurySchema) }),
  }),
  reportInjury: defineRoute({
    method: "post",
    path: "/staff/injuries",
    summary: "Add or clear an injury",
    access,
    body: injuryEditSchema,
    errors: ["conflict"],
  }),
};
