import { sql } from "kysely";

import { connect } from "../database/connection";
import type { Database } from "../database/schema";
import { deleteSupersededJobs, unlockIdleLanes, unlockJobs } from "./abandoned-jobs";

/**
 * The queue would leave a killed worker's jobs locked for hours. So each runner holds an advisory
 * lock named after it, which PostgreSQL frees with its connection, and the others watch for that.
 */
export interface Presence {
  /** Takes this worker's locks if they are not held, and frees the jobs that nobody is running. */
  patrol(): Promise<void>;
  close(): Promise<void>;
}

export interface OwnWork {
  runnerIds: readonly string[];
  runningJobIds: ReadonlySet<number>;
}

async function holdLocks(db: Database, runnerIds: readonly string[]): Promise<void> {
  await sql`
    select pg_try_advisory_lock(hashtextextended(id, 0)) from unnest(${runnerIds}::text[]) as id
  `.execute(db);
}

/** A runner's lock can be had when it is gone, or when it is one of this worker's own. */
async function findJobsOfNoOtherWorker(db: Database): Promise<number[]> {
  const { rows } = await sql<{ id: number }>`
    with locked as materialized (
      select id, locked_by from graphile_worker.jobs
      where locked_by like 'pool-%' and locked_at < now() - interval '2 seconds'
    )
    select id from locked where pg_try_advisory_xact_lock_shared(hashtextextended(locked_by, 0))
  `.execute(db);
  return rows.map(({ id }) => id);
}

export function createPresence(databaseUrl: string, own: OwnWork): Presence {
  const { db, pool, close } = connect(databaseUrl, 1);
  // The locks live as long as this one connection, so it must never be dropped as idle.
  pool.options.idleTimeoutMillis = 0;
  let suspects: number[] = [];

  async function patrol(): Promise<void> {
    const earlier = new Set(suspects);
    suspects = [];
    await holdLocks(db, own.runnerIds);
    suspects = (await findJobsOfNoOtherWorker(db)).filter((id) => !own.runningJobIds.has(id));

    // Seen twice running, since a worker that only lost its connection is back by the second time.
    const abandoned = suspects.filter((id) => earlier.has(id));
    if (abandoned.length > 0) await unlockJobs(db, abandoned);
    await unlockIdleLanes(db);
    await deleteSupersededJobs(db);
  }

  return { patrol, close };
}
