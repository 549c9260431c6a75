import { analysisRoutes } from "@brierly/shared/routes/analyses";

import type { Dependencies } from "../dependencies";
import { endpoint, type Endpoint } from "../http/endpoint";
import { createAnalyses } from "../services/analyses/analyses";

export function analysisEndpoints(dependencies: Dependencies): Endpoint[] {
  const analyses = createAnalyses(dependencies);
  return [
    endpoint(analysisRoutes.read, ({ member, params }) => analyses.read(member, params.id)),
    endpoint(analysisRoutes.unlock, ({ member, params }) => analyses.unlock(member, params.id)),
  ];
}
