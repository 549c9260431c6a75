import { searchRoute } from "@brierly/shared/routes/search";

import type { Dependencies } from "../dependencies";
import { endpoint, type Endpoint } from "../http/endpoint";
import { search } from "../services/subjects/search";

export function searchEndpoints(dependencies: Dependencies): Endpoint[] {
  return [
    endpoint(searchRoute, async ({ query }) => ({ results: await search(dependencies, query.q) })),
  ];
}
