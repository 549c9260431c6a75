import { sql } from "kysely";

import type { Database } from "../database/schema";
import { KEYED_FLAG } from "./queue";

// The queue's own functions can only free everything that a runner holds. A lost connection leaves
// single jobs and lanes locked by a runner that is alive, so these two statements use its tables.

export async function unlockJobs(db: Database, ids: readonly number[]): Promise<void> {
  await sql`
    update graphile_worker._private_jobs set locked_by = null, locked_at = null
    where id in (
      select id from graphile_worker._private_jobs where id = any(${ids}) for update skip locked
    )
  `.execute(db);
}

export async function unlockIdleLanes(db: Database): Promise<void> {
  await sql`
    update graphile_worker._private_job_queues as lane set locked_by = null, locked_at = null
    where locked_at < now() - interval '2 seconds' and not exists (
      select from graphile_worker._private_jobs
      where job_queue_id = lane.id and locked_at is not null
    )
  `.execute(db);
}

/** A job that handed its key to a newer one and was then cut short has not failed: that one does its work. */
export async function deleteSupersededJobs(db: Database): Promise<void> {
  await sql`
    select from graphile_worker.complete_jobs(array(
      select id from graphile_worker.jobs
      where flags ? ${KEYED_FLAG} and key is null and locked_at is null
    ))
  `.execute(db);
}
