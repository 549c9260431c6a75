import { prepareDatabase } from "@brierly/api/database/prepare";

import { createTestDatabase, startDatabaseRun } from "./databases";

/** Migrates one database, which each test server copies. */
export default async function setUp() {
  const dropDatabases = await startDatabaseRun();
  const migrated = await createTestDatabase();
  await prepareDatabase(migrated.url);
  process.env.MIGRATED_DATABASE = migrated.name;
  return dropDatabases;
}
