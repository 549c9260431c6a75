import { sql } from "kysely";

import { connect } from "../database/connection";

/**
 * The queue would leave a killed worker's jobs locked for hours. So each worker holds an advisory
 * lock named after it, which PostgreSQL frees with its connection, and the others watch for that.
 */
export interface Presence {
  /** Takes this worker's lock if it is not held, and frees the jobs of workers that are gone. */
  patrol(workerId: string): Promise<void>;
  close(): Promise<void>;
}

export function createPresence(databaseUrl: string): Presence {
  const connection = connect(databaseUrl, 1);
  // The lock lives as long as this one connection, so it must never be dropped as idle.
  connection.pool.options.idleTimeoutMillis = 0;

  return {
    async patrol(workerId) {
      await sql`select pg_try_advisory_lock(hashtextextended(${workerId}, 0))`.execute(
        connection.db,
      );
      await sql`
        with holders as materialized (
          select distinct locked_by from graphile_worker.jobs
          where locked_by like 'pool-%' and locked_by <> ${workerId}
            and locked_at < now() - interval '2 seconds'
        )
        select graphile_worker.force_unlock_workers(array_agg(locked_by)) from holders
        where pg_try_advisory_xact_lock(hashtextextended(locked_by, 0))
      `.execute(connection.db);
    },
    close: () => connection.close(),
  };
}
