import { userInfo } from "node:os";

import { CamelCasePlugin, Kysely, PostgresDialect } from "kysely";
import pg from "pg";

import type { Database, Tables } from "./schema";
import { preparingPool } from "./statements";

const CONNECT_TIMEOUT_MS = 10_000;
const SILENCE_SECONDS = 15;

const sessionSettings = [
  // Our queries are short, and compiling one costs far more than running it.
  "jit=off",
  // A host that vanishes frees its locks in half a minute rather than two hours.
  `tcp_keepalives_idle=${SILENCE_SECONDS}`,
  "tcp_keepalives_interval=5",
  "tcp_keepalives_count=3",
];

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
    keepAliveInitialDelayMillis: SILENCE_SECONDS * 1000,
    options: sessionSettings.map((setting) => `-c ${setting}`).join(" "),
  });
  pool.on("error", ignoreConnectionLoss);
  pool.on("connect", (client) => client.on("error", ignoreConnectionLoss));

  const db = new Kysely<Tables>({
    dialect: new PostgresDialect({ pool: preparingPool(pool) }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
  return { db, pool, close: () => pool.end() };
}
