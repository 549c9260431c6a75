import { buildConsole } from "@brierly/dev/runner/build-console";

import { startDatabaseRun } from "../../support/databases";
import { createSampleDatabase } from "../../support/sample-database";
import { serveWebBuild } from "./web-build";

/**
 * Builds the app and the console, and fills one database that each test copies. To save time while
 * writing tests, set APP_URL to a running `npm run dev`, or SAMPLE_DATABASE to a filled database.
 */
export default async function setUp() {
  const dropDatabases = await startDatabaseRun();
  const [site, database] = await Promise.all([
    process.env.APP_URL ? undefined : serveWebBuild({ minify: false }),
    process.env.SAMPLE_DATABASE ? undefined : createSampleDatabase(),
    buildConsole(),
  ]).catch(async (error) => {
    await dropDatabases();
    throw error;
  });
  process.env.APP_URL ??= site?.url;
  process.env.SAMPLE_DATABASE ??= database?.name;

  return async () => {
    await site?.close();
    await dropDatabases();
  };
}
