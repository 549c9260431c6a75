import { z } from "zod";

import { limits } from "../limits";
import { defineRoute } from "../route";
import { textField } from "../schemas/fields";
import { subjectSchema } from "../schemas/subject";

export const SHORTEST_SEARCH = 2;

export const searchRoute = defineRoute({
  method: "get",
  path: "/search",
  summary: "Teams, players and competitions by any of their names, accents and typos aside",
  access: "public",
  query: z.object({ q: textField(limits.searchCharacters) }),
  response: z.object({ results: z.array(subjectSchema).describe("The closest first.") }),
});
