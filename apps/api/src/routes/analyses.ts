import { analysisRoutes } from "@brierly/shared/routes/analyses";

import type { Dependencies } from "../dependencies";
import { endpoint, type Endpoint } from "../http/endpoint";
import { readAnalysis, unlockAnalysis } from "../services/analyses";

export function analysisEndpoints(dependencies: Dependencies): Endpoint[] {
  return [
    endpoint(analysisRoutes.read, async ({ member, params }) => ({
      analysis: await readAnalysis(dependencies, member, params.id),
    })),
    endpoint(analysisRoutes.unlock, ({ member, params }) =>
      unlockAnalysis(dependencies, member, params.id),
    ),
  ];
}
