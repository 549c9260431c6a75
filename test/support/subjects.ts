import { searchRoute } from "@brierly/shared/routes/search";

import type { TestServer } from "./test-server";

/** The id of the team, player or competition with exactly this name. */
export async function subjectId(server: TestServer, name: string) {
  const { results } = await server.guest.call(searchRoute, { query: { q: name } });
  return results.find((result) => result.name === name).id;
}
