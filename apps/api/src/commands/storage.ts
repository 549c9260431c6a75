import { systemClock } from "../clock";
import { connect } from "../database/connection";
import { prepareDatabase } from "../database/prepare";
import type { Storage } from "../dependencies";
import { databaseUrlOf, loadEnvironment } from "../settings/environment";

/** Runs a command's work on the configured database, which is first brought up to date. */
export async function withStorage<Result>(
  work: (storage: Storage) => Promise<Result>,
): Promise<Result> {
  const databaseUrl = databaseUrlOf(loadEnvironment());
  await prepareDatabase(databaseUrl);
  const connection = connect(databaseUrl);
  try {
    return await work({ db: connection.db, clock: systemClock });
  } finally {
    await connection.close();
  }
}
