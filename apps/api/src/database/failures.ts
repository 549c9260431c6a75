import { OperatorError } from "../operator-error";

const NETWORK_CODES =
  /^(ECONNREFUSED|ECONNRESET|ENOTFOUND|EAI_AGAIN|ETIMEDOUT|EPIPE|EHOSTUNREACH)$/;
/** Connection faults, exhausted resources and shutdowns, by PostgreSQL's error classes. */
const OUTAGE_CODES = /^(08|53|57P)/;
const OUTAGE_MESSAGES = /^Connection terminated|timeout exceeded when trying|is not queryable/;

export function errorCodeOf(error: unknown): string {
  return error instanceof Error && "code" in error ? String(error.code) : "";
}

export function isDatabaseOutage(error: unknown): boolean {
  const code = errorCodeOf(error);
  if (NETWORK_CODES.test(code) || OUTAGE_CODES.test(code)) return true;
  return error instanceof Error && OUTAGE_MESSAGES.test(error.message);
}

export function parseDatabaseUrl(databaseUrl: string): URL {
  if (/^postgres(ql)?:\/\//.test(databaseUrl) && URL.canParse(databaseUrl)) {
    return new URL(databaseUrl);
  }
  throw new OperatorError(
    "Write DATABASE_URL in .env as postgres://role:password@host:5432/database.",
  );
}

export function databaseNameOf(databaseUrl: string): string {
  return decodeURIComponent(parseDatabaseUrl(databaseUrl).pathname.slice(1));
}

function adviceFor(error: Error, databaseUrl: string): string | null {
  const { host } = parseDatabaseUrl(databaseUrl);
  const name = databaseNameOf(databaseUrl);
  const code = errorCodeOf(error);

  if (code === "28P01" || error.message.startsWith("SASL")) {
    return "PostgreSQL refused the password: put the right role and password in DATABASE_URL in .env, as postgres://role:password@host:5432/database.";
  }
  if (code === "28000") {
    return `PostgreSQL says that ${error.message}: create the role with "createuser --createdb <role>", or name another in DATABASE_URL in .env.`;
  }
  if (code === "42501") {
    return `PostgreSQL says "${error.message}": have an administrator run "ALTER ROLE <role> CREATEDB", or "createdb --owner <role> ${name}".`;
  }
  if (code === "3D000") {
    return `The database "${name}" does not exist: create it with "createdb ${name}", or name another in DATABASE_URL in .env.`;
  }
  if (isDatabaseOutage(error)) {
    return `PostgreSQL is not answering at ${host}: start it, or put its address in DATABASE_URL in .env.`;
  }
  return null;
}

/** Turns a failure to reach or set up the database into its one-sentence fix. */
export function explainDatabaseFailure(error: unknown, databaseUrl: string): unknown {
  const advice = error instanceof Error ? adviceFor(error, databaseUrl) : null;
  return advice ? new OperatorError(advice, { cause: error }) : error;
}
