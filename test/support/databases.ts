import { randomBytes } from "node:crypto";

import { explainDatabaseFailure } from "@brierly/api/database/failures";
import { administer, withDatabaseName } from "@brierly/api/database/prepare";
import { databaseUrlOf, loadEnvironment } from "@brierly/api/settings/environment";
import { sql } from "kysely";

export interface TestDatabase {
  name: string;
  url: string;
  drop(): Promise<void>;
}

/** A new database on the server that DATABASE_URL names: empty, or a copy of `template`. */
export async function createTestDatabase(template = "template1"): Promise<TestDatabase> {
  const serverUrl = databaseUrlOf(loadEnvironment());
  const name = `brierly_test_${randomBytes(6).toString("hex")}`;
  try {
    await administer(serverUrl, sql`create database ${sql.id(name)} template ${sql.id(template)}`);
    await administer(serverUrl, sql`alter database ${sql.id(name)} set synchronous_commit = off`);
  } catch (error) {
    throw explainDatabaseFailure(error, serverUrl);
  }
  return {
    name,
    url: withDatabaseName(serverUrl, name),
    drop: () => administer(serverUrl, sql`drop database ${sql.id(name)} with (force)`),
  };
}
