import { createTestDatabase } from "./databases";

export function createSampleDatabase() {
  return createTestDatabase();
}
