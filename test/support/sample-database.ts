import { seedSamples } from "@brierly/dev/seed/seed-samples";

import { createTestDatabase } from "./databases";
import { TEST_NOW } from "./test-server";

/** What `npm run dev` starts with, as it stands at the tests' fixed instant. */
export async function createSampleDatabase() {
  const database = await createTestDatabase();
  await seedSamples({ environment: { DATABASE_URL: database.url }, now: new Date(TEST_NOW) });
  return database;
}
