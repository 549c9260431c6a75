import { sql } from "kysely";

import { errorCodeOf } from "../../database/failures";
import type { Database } from "../../database/schema";

const DEADLOCK = "40P01";
const ATTEMPTS = 3;

type Work<Result> = (transaction: Database) => Promise<Result>;

async function attempt<Result>(db: Database, work: Work<Result>): Promise<Result> {
  // Compiling a statement for thousands of index look-ups takes longer than running it.
  await sql`set local jit = off`.execute(db);
  return work(db);
}

/** Runs in the caller's transaction if there is one. Otherwise, a deadlock's loser starts again. */
export async function inWriteTransaction<Result>(
  db: Database,
  work: Work<Result>,
): Promise<Result> {
  if (db.isTransaction) return attempt(db, work);
  for (let attempts = 1; ; attempts += 1) {
    try {
      return await db.transaction().execute((transaction) => attempt(transaction, work));
    } catch (error) {
      if (errorCodeOf(error) !== DEADLOCK || attempts === ATTEMPTS) throw error;
    }
  }
}
