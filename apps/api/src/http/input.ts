import { ApiError } from "@brierly/shared/errors";
import { findExcess } from "@brierly/shared/json-shape";
import type { Route } from "@brierly/shared/route";
import { z } from "zod";

import type { HttpContext } from "./context";

const FAULTS_NAMED = 5;
const FAULT_CHARACTERS = 300;
/** More than the largest valid body can hold. */
const MOST_IN_A_BODY = { containers: 500_000, values: 2_000_000 };

export function parseInput<Value>(schema: z.ZodType<Value>, input: unknown): Value {
  const parsed = schema.safeParse(input);
  if (parsed.success) return parsed.data;

  const faults = parsed.error.issues
    .slice(0, FAULTS_NAMED)
    .map((issue) => `${z.core.toDotPath(issue.path) || "body"}: ${issue.message}`)
    .map((fault) => fault.slice(0, FAULT_CHARACTERS));
  throw new ApiError("invalid_request", faults.join("; "));
}

async function readJson(context: HttpContext): Promise<unknown> {
  // A body that was cut off is no JSON either.
  const text = await context.req.text().catch(() => "");
  const excess = findExcess(text, MOST_IN_A_BODY);
  if (excess) throw new ApiError("invalid_request", `The body ${excess}.`);
  try {
    return JSON.parse(text);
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
