import { ingestRoute } from "@brierly/shared/routes/ingest";

import type { Dependencies } from "../dependencies";
import { endpoint, type Endpoint } from "../http/endpoint";
import { ingestFeed } from "../services/sports-data/ingest";

export function ingestEndpoints(dependencies: Dependencies): Endpoint[] {
  return [endpoint(ingestRoute, ({ body }) => ingestFeed(dependencies, body))];
}
