import { ApiError } from "@brierly/shared/errors";
import { operationsRoutes } from "@brierly/shared/routes/operations";
import { sql } from "kysely";
import type { Registry } from "prom-client";

import type { Dependencies } from "../dependencies";
import { bearerToken } from "../http/context";
import { endpoint, type Endpoint } from "../http/endpoint";
import { describeApi } from "../http/openapi";
import { tokensMatch } from "../security/tokens";

export function operationsEndpoints(
  { db, settings }: Dependencies,
  metrics: Registry,
  product: readonly Endpoint[],
): Endpoint[] {
  const routes = [...product.map(({ route }) => route), ...Object.values(operationsRoutes)];
  let description: Record<string, unknown> | undefined;

  return [
    endpoint(operationsRoutes.health, async () => ({ status: "ok" as const })),

    endpoint(operationsRoutes.ready, async () => {
      await sql`select 1`.execute(db);
      return { status: "ok" as const };
    }),

    endpoint(operationsRoutes.metrics, async ({ context }) => {
      const { METRICS_TOKEN } = settings;
      if (METRICS_TOKEN && tokensMatch(bearerToken(context) ?? "", METRICS_TOKEN)) {
        return metrics.metrics();
      }
      throw new ApiError("not_found", "There is no such route.");
    }),

    endpoint(operationsRoutes.description, async () => {
      description ??= Object.freeze({ ...describeApi(routes) });
      return description;
    }),
  ];
}
