import { z } from "zod";

import { defineRoute } from "../route";

const statusAnswer = z.object({ status: z.literal("ok") });

export const operationsRoutes = {
  health: defineRoute({
    method: "get",
    path: "/health",
    summary: "The server can serve",
    access: "public",
    response: statusAnswer,
  }),
  ready: defineRoute({
    method: "get",
    path: "/ready",
    summary: "The server can reach its database",
    access: "public",
    response: statusAnswer,
    errors: ["upstream_unavailable"],
  }),
  metrics: defineRoute({
    method: "get",
    path: "/metrics",
    summary: "Prometheus metrics, for the bearer of the metrics token",
    access: "public",
    response: z.string(),
    textResponse: "text/plain",
    errors: ["not_found"],
  }),
  description: defineRoute({
    method: "get",
    path: "/openapi.json",
    summary: "This description",
    access: "public",
    response: z.looseObject({}),
  }),
};
