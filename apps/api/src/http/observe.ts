import { randomUUID } from "node:crypto";

import type { MiddlewareHandler } from "hono";
import { routePath } from "hono/route";
import { Histogram, type Registry } from "prom-client";

import type { Dependencies } from "../dependencies";
import { requestHeaders, setHeader, type HttpEnv } from "./context";

const REQUEST_ID = /^[\w-]{1,64}$/;

/** Gives each request an id, a log line and a timing. Logs name the route, never its values. */
export function observeRequests(
  { logger }: Dependencies,
  registry: Registry,
): MiddlewareHandler<HttpEnv> {
  const durations = new Histogram({
    name: "brierly_http_request_seconds",
    help: "Time taken to answer a request.",
    labelNames: ["method", "route", "status"],
    buckets: [0.001, 0.005, 0.025, 0.1, 0.5, 2.5, 10],
    registers: [registry],
  });

  return async (context, next) => {
    const startedAt = performance.now();
    const givenId = String(requestHeaders(context)["x-request-id"] ?? "");
    const requestId = REQUEST_ID.test(givenId) ? givenId : randomUUID();
    context.set("requestId", requestId);
    setHeader(context, "X-Request-Id", requestId);

    await next();

    const elapsedMs = performance.now() - startedAt;
    const labels = {
      method: context.req.method,
      route: routePath(context),
      status: context.res.status,
    };
    durations.observe(labels, elapsedMs / 1000);
    logger.info({ ...labels, requestId, ms: Math.round(elapsedMs) }, "request");
  };
}
