import { execFile } from "node:child_process";
import { promisify } from "node:util";

export const DUMP_FILE = new URL("first-release.sql", import.meta.url);

/** What only psql, or only one version of PostgreSQL, would understand. */
const NOT_PORTABLE = /^(--.*|\\.*|SET .*|SELECT pg_catalog\.set_config.*|COMMENT ON .*)?\n/gm;

/** A database as plain SQL that any client can run. */
export async function dumpAsSql(databaseUrl: string, ...flags: string[]) {
  const args = ["--no-owner", "--no-privileges", "--inserts", ...flags, databaseUrl];
  const { stdout } = await promisify(execFile)("pg_dump", args, { maxBuffer: Infinity });
  return stdout.replaceAll(NOT_PORTABLE, "");
}
