import { migrations } from "@brierly/migrations";
import { runMigrations } from "graphile-worker";
import { Migrator, sql, type RawBuilder } from "kysely";

import { OperatorError } from "../operator-error";
import { connect, type Connection } from "./connection";
import { databaseNameOf, errorCodeOf, explainDatabaseFailure, parseDatabaseUrl } from "./failures";

const UNKNOWN_DATABASE = "3D000";
const ALREADY_CREATED = ["42P04", "23505"];
const UNKNOWN_MIGRATION = /previously executed migration .* is missing/;

export function withDatabaseName(databaseUrl: string, name: string): string {
  const address = parseDatabaseUrl(databaseUrl);
  address.pathname = `/${name}`;
  return address.href;
}

/** Runs a statement that cannot be run from inside the database it concerns. */
export async function administer(
  databaseUrl: string,
  statement: RawBuilder<unknown>,
): Promise<void> {
  const connection = connect(withDatabaseName(databaseUrl, "postgres"), 1);
  try {
    await statement.execute(connection.db.withoutPlugins());
  } finally {
    await connection.close();
  }
}

async function createIfMissing({ db }: Connection, databaseUrl: string): Promise<void> {
  try {
    await sql`select 1`.execute(db);
  } catch (error) {
    if (errorCodeOf(error) !== UNKNOWN_DATABASE) throw error;
    const name = sql.id(databaseNameOf(databaseUrl));
    await administer(databaseUrl, sql`create database ${name}`).catch((failure: unknown) => {
      if (!ALREADY_CREATED.includes(errorCodeOf(failure))) throw failure;
    });
  }
}

/** Processes that start together take turns. The lock goes with the connections, which the caller closes. */
async function migrateInTurn(connection: Connection): Promise<string[]> {
  return connection.db.connection().execute(async (lockHolder) => {
    await sql`select pg_advisory_lock(hashtextextended('migrations', 0))`.execute(lockHolder);
    return migrate(connection);
  });
}

async function migrate({ db, pool }: Connection): Promise<string[]> {
  await runMigrations({ pgPool: pool });
  const provider = { getMigrations: async () => migrations };
  const migrator = new Migrator({ db: db.withoutPlugins(), provider });
  const { error, results = [] } = await migrator.migrateToLatest();
  if (UNKNOWN_MIGRATION.test(String(error))) {
    throw new OperatorError(
      "A newer release has migrated this database: run that release, or restore the backup made before the upgrade.",
    );
  }
  if (error) throw error;
  return results.map((result) => result.migrationName);
}

/** Creates the database if it is missing and brings it up to date. Names the migrations it ran. */
export async function prepareDatabase(databaseUrl: string): Promise<string[]> {
  const connection = connect(parseDatabaseUrl(databaseUrl).href);
  try {
    await createIfMissing(connection, databaseUrl);
    return await migrateInTurn(connection);
  } catch (error) {
    throw explainDatabaseFailure(error, databaseUrl);
  } finally {
    await connection.close();
  }
}
