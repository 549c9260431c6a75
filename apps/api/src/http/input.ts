import { ApiError } from "@brierly/shared/errors";
import type { Route } from "@brierly/shared/route";
import { z } from "zod";

import type { HttpContext } from "./context";

const FAULTS_NAMED = 5;

export function parseInput<Value>(schema: z.ZodType<Value>, input: unknown): Value {
  const parsed = schema.safeParse(input);
  if (parsed.success) return parsed.data;

  const faults = parsed.error.issues
    .slice(0, FAULTS_NAMED)
    .map((issue) => `${z.core.toDotPath(issue.path) || "body"}: ${issue.message}`);
  throw new ApiError("invalid_request", faults.join("; "));
}

async function readJson(context: HttpContext): Promise<unknown> {
  try {
    return await context.req.json();
  } catch {
    throw new ApiError("invalid_request", "The body is not valid JSON.");
  }
}

export async function readInput(route: Route, context: HttpContext): Promise<object> {
  return {
    params: route.params && parseInput(route.params, context.req.param()),
    query: route.query && parseInput(route.query, context.req.query()),
    body: route.body && parseInput(route.body, await readJson(context)),
  };
}
