import { z } from "zod";

import { defineRoute } from "../route";
import { eventSchema } from "../schemas/event";
import {
  dayField,
  idParams,
  nextCursorField,
  pageQuery,
  sportField,
  timezoneField,
} from "../schemas/fields";

export const dayQuery = z.object({
  date: dayField.optional().describe("Today unless given."),
  sport: sportField.optional(),
  tz: timezoneField.optional().describe("The member's own zone unless given; UTC for a guest."),
});

export const eventRoutes = {
  list: defineRoute({
    method: "get",
    path: "/events",
    summary: "One day's events, by competition and then by start",
    access: "guest",
    query: dayQuery.extend(pageQuery.shape),
    response: z.object({ events: z.array(eventSchema), nextCursor: nextCursorField }),
  }),
  next: defineRoute({
    method: "get",
    path: "/next-event",
    summary: "The first scheduled event after a day",
    access: "guest",
    query: dayQuery,
    response: z.object({ event: eventSchema.nullable() }),
  }),
  read: defineRoute({
    method: "get",
    path: "/events/{id}",
    summary: "One event",
    access: "guest",
    params: idParams,
    response: z.object({ event: eventSchema }),
    errors: ["not_found"],
  }),
  sports: defineRoute({
    method: "get",
    path: "/sports",
    summary: "The sports and the blocks that each can show",
    access: "public",
    response: z.object({
      sports: z.array(
        z.object({ id: sportField, name: z.string(), enabledMetrics: z.array(z.string()) }),
      ),
    }),
  }),
};
