import { errorStatuses, type ErrorCode } from "@brierly/shared/errors";
import type { Access, Route } from "@brierly/shared/route";
import { errorAnswerSchema } from "@brierly/shared/schemas/error";
import { OpenAPIHono, type RouteConfig } from "@hono/zod-openapi";

import { STAFF_COOKIE } from "./staff-access";

const JSON_TYPE = "application/json";

const securityByAccess: Record<Access, RouteConfig["security"]> = {
  public: [],
  guest: [{}, { session: [] }],
  member: [{ session: [] }],
  feed: [{ feedKey: [] }],
  agent: [{ staffCookie: [] }],
  operator: [{ staffCookie: [] }],
};

function errorCodesOf(route: Route): ErrorCode[] {
  const codes = new Set<ErrorCode>(route.errors);
  if (route.params || route.query || route.body) codes.add("invalid_request");
  if (route.access !== "public") codes.add("unauthenticated");
  if (route.access === "operator") codes.add("forbidden");
  if (route.feature) codes.add("tier_required");
  if (route.body) codes.add("too_large");
  return [...codes, "rate_limited"];
}

function responsesOf(route: Route): RouteConfig["responses"] {
  const responses: RouteConfig["responses"] = {};
  if (route.response) {
    const content = { [route.textResponse ?? JSON_TYPE]: { schema: route.response } };
    responses[200] = { description: "OK", content };
  } else {
    responses[204] = { description: "Done" };
  }

  const codes = errorCodesOf(route);
  for (const status of new Set(codes.map((code) => errorStatuses[code]))) {
    responses[status] = {
      description: codes.filter((code) => errorStatuses[code] === status).join(", "),
      content: { [JSON_TYPE]: { schema: errorAnswerSchema } },
    };
  }
  return responses;
}

function bodyOf({ body, fileBody }: Route): NonNullable<RouteConfig["request"]>["body"] {
  if (fileBody) return { required: true, content: { "application/octet-stream": { schema: {} } } };
  return body && { required: true, content: { [JSON_TYPE]: { schema: body } } };
}

function operationOf(route: Route): RouteConfig {
  return {
    method: route.method,
    path: route.path,
    summary: route.summary,
    security: securityByAccess[route.access ?? "member"],
    request: {
      params: route.params,
      query: route.query,
      body: bodyOf(route),
    },
    responses: responsesOf(route),
  };
}

export function describeApi(routes: readonly Route[]): object {
  const description = new OpenAPIHono();
  const registry = description.openAPIRegistry;
  registry.registerComponent("securitySchemes", "session", { type: "http", scheme: "bearer" });
  registry.registerComponent("securitySchemes", "feedKey", { type: "http", scheme: "bearer" });
  registry.registerComponent("securitySchemes", "staffCookie", {
    type: "apiKey",
    in: "cookie",
    name: STAFF_COOKIE,
  });
  for (const route of routes) registry.registerPath(operationOf(route));

  return description.getOpenAPI31Document({
    openapi: "3.1.0",
    info: { title: "Brierly API", version: "1.0.0" },
  });
}
