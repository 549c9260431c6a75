import { userInfo } from "node:os";

import { CamelCasePlugin, Kysely, PostgresDialect } from "kysely";
import pg from "pg";

import type { Database, Tables } from "./schema";

const CONNECT_TIMEOUT_MS = 10_000;

export interface Connection {
  db: Database;
  pool: pg.Pool;
  close(): Promise<void>;
}

// A calendar day has no zone, and our counts and ids stay far below 2^53.
pg.types.setTypeParser(pg.types.builtins.DATE, String);
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
// As psql does; the driver alone looks only at the USER variable.
pg.defaults.user ??= userInfo().username;

/** A lost connection fails the query that uses it. Unheard, its event would end the process. */
function ignoreConnectionLoss(): void {}

export function connect(databaseUrl: string, poolSize = 4): Connection {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: poolSize,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
    // Our queries are short, and compiling one costs far more than running it.
    options: "-c jit=off",
  });
  pool.on("error", ignoreConnectionLoss);
  pool.on("connect", (client) => client.on("error", ignoreConnectionLoss));

  const db = new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
  return { db, pool, close: () => pool.end() };
}
