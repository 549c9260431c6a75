import { randomBytes } from "node:crypto";

import { connect } from "@brierly/api/database/connection";
import { explainDatabaseFailure } from "@brierly/api/database/failures";
import { administer, withDatabaseName } from "@brierly/api/database/prepare";
import { exitWithFailure } from "@brierly/api/operator-error";
import { databaseUrlOf, loadEnvironment } from "@brierly/api/settings/environment";
import { sql } from "kysely";

export interface TestDatabase {
  name: string;
  url: string;
  drop(): Promise<void>;
}

const serverUrl = databaseUrlOf(loadEnvironment());

function uniqueName(): string {
  return `${process.env.TEST_DATABASE_PREFIX ?? "brierly_test"}_${randomBytes(4).toString("hex")}`;
}

function dropDatabase(name: string): Promise<void> {
  return administer(serverUrl, sql`drop database if exists ${sql.id(name)} with (force)`);
}

/** A new database on the server that DATABASE_URL names: empty, or a copy of `template`. */
export async function createTestDatabase(template = "template1"): Promise<TestDatabase> {
  const name = uniqueName();
  try {
    await administer(serverUrl, sql`create database ${sql.id(name)} template ${sql.id(template)}`);
    await administer(serverUrl, sql`alter database ${sql.id(name)} set synchronous_commit = off`);
  } catch (error) {
    throw explainDatabaseFailure(error, serverUrl);
  }
  return { name, url: withDatabaseName(serverUrl, name), drop: () => dropDatabase(name) };
}

/** Databases made by a run whose session has gone. */
const LEFT_BEHIND = `
  select datname as name from pg_database
  where datname ~ '^brierly_test_[0-9a-f]{8}_[0-9a-f]{8}$'
    and pg_get_userbyid(datdba) = current_user
    and not exists (
      select from pg_stat_activity
      where application_name = substring(pg_database.datname from '^(.*)_')
    )
`;

/**
 * Starts a run of tests, or ends the process with the fix if it could make no database. Answers with
 * a function that drops the run's databases, and any that an interrupted run left.
 */
export async function startDatabaseRun(): Promise<() => Promise<void>> {
  const prefix = uniqueName();
  process.env.TEST_DATABASE_PREFIX = prefix;
  try {
    const { pool, close } = connect(withDatabaseName(serverUrl, "postgres"), 1);
    const session = await pool.connect();
    await session.query("select set_config('application_name', $1, false)", [prefix]);
    await createTestDatabase();

    return async () => {
      await session.query("reset application_name");
      const { rows } = await session.query<{ name: string }>(LEFT_BEHIND);
      session.release();
      await close();
      for (const { name } of rows) await dropDatabase(name);
    };
  } catch (error) {
    return exitWithFailure(explainDatabaseFailure(error, serverUrl));
  }
}
