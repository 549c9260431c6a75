import type { FailedJob, Freshness } from "@brierly/shared/routes/staff-health";
import { sql } from "kysely";

import type { Database } from "../database/schema";
import { selectListings, type EventListing } from "./event-listings";

const JOBS_SHOWN = 50;

export interface FeedActivity extends Omit<Freshness, "state" | "heardAt"> {
  heardAt: Date;
  quietLiveEvents: number;
}

/** Newest first. */
export function listUnfinishedEvents(
  db: Database,
  startedBefore: Date,
  limit: number,
): Promise<EventListing[]> {
  return selectListings(db)
    .where("events.status", "in", ["scheduled", "live"])
    .where("events.startsAt", "<", startedBefore)
    .orderBy("events.startsAt", "desc")
    .limit(limit)
    .execute();
}

/** Of each competition with events in the span. A live event is quiet without a report since `quietSince`. */
export function listFeedActivity(
  db: Database,
  span: { from: Date; until: Date },
  quietSince: Date,
): Promise<FeedActivity[]> {
  return db
    .selectFrom("events")
    .innerJoin("competitions", "competitions.id", "events.competitionId")
    .select([
      "competitions.id as competitionId",
      "competitions.name as competition",
      "competitions.sportId",
      sql<Date>`max(greatest(reported_at, updated_at))`.as("heardAt"),
      sql<number>`count(*) filter (where status = 'live')`.as("liveEvents"),
      sql<number>`count(*) filter (
        where status = 'live' and (reported_at is null or reported_at < ${quietSince})
      )`.as("quietLiveEvents"),
    ])
    .where("startsAt", ">=", span.from)
    .where("startsAt", "<", span.until)
    .groupBy("competitions.id")
    .orderBy("liveEvents", "desc")
    .orderBy("competitions.name")
    .execute();
}

/** A job whose worker died on every attempt has no error of its own. */
const hasFailed = sql`locked_at is null and attempts > 0 and (last_error is not null or attempts >= max_attempts)`;

export async function listFailedJobs(db: Database): Promise<FailedJob[]> {
  const { rows } = await sql<FailedJob>`
    select id, task_identifier as name, attempts,
      coalesce(left(last_error, 500), 'Its worker stopped.') as error,
      to_json(case when attempts < max_attempts then run_at end) as next_try_at
    from graphile_worker.jobs where ${hasFailed}
    order by updated_at desc limit ${JOBS_SHOWN}
  `.execute(db);
  return rows;
}

/** Answers with the job's name, or with nothing if no such job has failed. */
export async function rescheduleFailedJob(db: Database, id: number): Promise<string | undefined> {
  const { rows } = await sql<{ name: string }>`
    select task_identifier as name from graphile_worker.jobs where id = ${id} and ${hasFailed}
  `.execute(db);
  const [job] = rows;
  if (!job) return undefined;
  await sql`
    select from graphile_worker.reschedule_jobs(array[${id}]::bigint[], run_at => now(), attempts => 0)
  `.execute(db);
  return job.name;
}
