import { existsSync } from "node:fs";

import type { z } from "zod";

import { OperatorError } from "../operator-error";

export type Environment = Record<string, string | undefined>;

const DEVELOPMENT_DATABASE_URL = "postgres://localhost:5432/brierly_dev";

/** The process's environment over `.env`. A setting left empty counts as not set. */
export function loadEnvironment(): Environment {
  if (existsSync(".env")) process.loadEnvFile(".env");
  return Object.fromEntries(Object.entries(process.env).filter(([, value]) => value !== ""));
}

export function databaseUrlOf(environment: Environment): string {
  if (environment.DATABASE_URL) return environment.DATABASE_URL;
  if (environment.NODE_ENV !== "production") return DEVELOPMENT_DATABASE_URL;
  throw new OperatorError("Set DATABASE_URL to the address of your PostgreSQL database.");
}

export function parseEnvironment<Schema extends z.ZodType>(
  schema: Schema,
  environment: Environment,
): z.output<Schema> {
  const parsed = schema.safeParse(environment, {
    error: (issue) => (issue.input === undefined ? "is not set" : undefined),
  });
  if (parsed.success) return parsed.data;

  const faults = parsed.error.issues.map((issue) => `  ${String(issue.path[0])}: ${issue.message}`);
  throw new OperatorError(
    ["Fix these settings (.env.example explains each):", ...faults].join("\n"),
  );
}
