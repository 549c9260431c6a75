import { z } from "zod";

import { limits } from "../limits";
import { defineRoute } from "../route";
import { eventSchema } from "../schemas/event";
import { idParams } from "../schemas/fields";
import { subjectSchema } from "../schemas/subject";
import { dayQuery } from "./events";

export const favouriteRoutes = {
  list: defineRoute({
    method: "get",
    path: "/favourites",
    summary: "The member's favourite teams, players and competitions, oldest first",
    response: z.object({ favourites: z.array(subjectSchema) }),
  }),
  events: defineRoute({
    method: "get",
    path: "/favourites/events",
    summary: `One day's first ${limits.pageRows} events of the member's favourites`,
    query: dayQuery,
    response: z.object({ events: z.array(eventSchema) }),
  }),
  add: defineRoute({
    method: "put",
    path: "/favourites/{id}",
    summary: `Make a team, player or competition one of at most ${limits.favourites} favourites`,
    params: idParams,
    errors: ["not_found", "conflict"],
  }),
  remove: defineRoute({
    method: "delete",
    path: "/favourites/{id}",
    summary: "Remove a team, player or competition from the favourites",
    params: idParams,
  }),
};
