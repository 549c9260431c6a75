import { sql } from "kysely";

import { anyOf } from "../database/bulk";
import type { Database, Tables } from "../database/schema";

export type StartingEvent = Pick<Tables["events"], "id" | "startsAt">;
export type UpcomingEvent = Pick<Tables["events"], "id" | "homeId" | "awayId">;

/**
 * The timed events that started within the last hour and have had no kickoff alert for this start:
 * those named, which a feed has seen start, or else all whose time has come.
 */
export function findUnannouncedStarts(
  db: Database,
  now: Date,
  seenStarting?: readonly string[],
): Promise<StartingEvent[]> {
  const leeway = sql`interval '1 hour'`;
  const unannounced = db
    .selectFrom("events")
    .select(["id", "startsAt"])
    .where("timeConfirmed", "=", true)
    .where("startsAt", ">", sql<Date>`${now}::timestamptz - ${leeway}`)
    .where(
      sql<boolean>`not exists (
        select from alerts
        where event_id = events.id and 'kickoff' = any(kinds) and created_at > starts_at - ${leeway}
      )`,
    );
  return seenStarting
    ? unannounced.where("id", "=", anyOf(seenStarting)).execute()
    : unannounced.where("status", "=", "scheduled").where("startsAt", "<=", now).execute();
}

/** The fixtures of these sides between two instants, soonest first. */
export function findUpcomingEvents(
  db: Database,
  sideIds: readonly string[],
  from: Date,
  until: Date,
): Promise<UpcomingEvent[]> {
  const anySide = anyOf(sideIds);
  return db
    .selectFrom("events")
    .select(["id", "homeId", "awayId"])
    .where(({ eb, or }) => or([eb("homeId", "=", anySide), eb("awayId", "=", anySide)]))
    .where("status", "=", "scheduled")
    .where("startsAt", ">", from)
    .where("startsAt", "<=", until)
    .orderBy("startsAt")
    .execute();
}
