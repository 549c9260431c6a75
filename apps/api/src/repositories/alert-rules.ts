import { limits } from "@brierly/shared/limits";
import type { AlertRule } from "@brierly/shared/schemas/alert-rule";
import { sql } from "kysely";

import { anyOf, insertRows } from "../database/bulk";
import type { Database } from "../database/schema";
import { fansOfEvent } from "./audience";
import { selectListings, type EventListing } from "./event-listings";

export interface WatchedListing extends EventListing {
  covered: boolean;
}

const statusesToCome = ["scheduled", "live", "postponed"] as const;

/** The global rule, then those of events that are still to come or under way. */
export function listLiveRules(db: Database, memberId: string): Promise<AlertRule[]> {
  return db
    .selectFrom("alertRules")
    .leftJoin("events", "events.id", "alertRules.eventId")
    .select(["eventId", "kinds", "quietStart", "quietEnd"])
    .where("memberId", "=", memberId)
    .where(({ eb, or }) => or([eb("eventId", "is", null), eb("status", "in", statusesToCome)]))
    .orderBy("startsAt", (order) => order.asc().nullsFirst())
    .execute();
}

export async function replaceRules(
  db: Database,
  memberId: string,
  rules: readonly AlertRule[],
): Promise<void> {
  await db.deleteFrom("alertRules").where("memberId", "=", memberId).execute();
  await insertRows(
    db,
    "alertRules",
    rules.map((rule) => ({ ...rule, memberId })),
  );
}

/** For each id that is known, its event's present id. The events stay until the transaction ends. */
export async function resolveEventIds(
  db: Database,
  ids: readonly string[],
): Promise<Map<string, string>> {
  const { rows } = await sql<{ given: string; id: string }>`
    select given, events.id from unnest(${ids}::uuid[]) as given
    left join redirects on old_id = given
    join events on events.id = coalesce(new_id, given)
    for key share of events
  `.execute(db);
  return new Map(rows.map(({ given, id }) => [given, id]));
}

/** These events and those that the member follows, if still to come or under way, by start. */
export async function listWatchedEvents(
  db: Database,
  memberId: string,
  eventIds: readonly string[],
): Promise<WatchedListing[]> {
  const follows = await db
    .selectFrom("follows")
    .select("eventId")
    .where("memberId", "=", memberId)
    .where("outcome", "=", "pending")
    .execute();
  const followedIds = follows.map(({ eventId }) => eventId);
  const covered = sql<boolean>`events.id = any(${followedIds})
    or exists (select from (${fansOfEvent}) fans where member_id = ${memberId})`;

  return selectListings(db)
    .select(covered.as("covered"))
    .where("events.id", "=", anyOf([...eventIds, ...followedIds]))
    .where("events.status", "in", statusesToCome)
    .orderBy("events.startsAt")
    .orderBy("events.id")
    .limit(limits.pageRows)
    .execute();
}
