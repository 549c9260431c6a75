import { REACH_MS, type RevisionStatus } from "@brierly/analysis/publishing";
import type { PendingMatch } from "@brierly/models/back-to-backs";
import { DAY_MS } from "@brierly/shared/rules/days";
import type { EventTiming } from "@brierly/shared/rules/freshness";
import { sql, type RawBuilder } from "kysely";

import type { Database } from "../database/schema";

/** An event that is yet to end, with what is known of its standing revision. */
export interface OpenEvent extends EventTiming, RevisionStatus, PendingMatch {
  id: string;
  competitionId: string;
  poolId: string;
  fingerprint: string | null;
}

/** Longer than a fixture without a time can take to be overdue. */
const LOOK_BACK_MS = 2 * DAY_MS;

function listWithinReach(
  db: Database,
  now: Date,
  condition: RawBuilder<boolean>,
): Promise<OpenEvent[]> {
  const earliest = new Date(now.getTime() - LOOK_BACK_MS);
  const latest = new Date(now.getTime() + REACH_MS);
  const startsInReach = sql`starts_at between ${earliest} and ${latest}`;
  // The limit keeps this a look-up for each event, and not a join with the whole view.
  const revision = db
    .selectFrom("standingRevisions")
    .select(["generatedAt", "beforeStart", "fingerprint"])
    .where("eventId", "=", sql.ref<string>("events.id"))
    .limit(1);
  return db
    .selectFrom("events")
    .innerJoin("competitions", "competitions.id", "events.competitionId")
    .leftJoinLateral(revision.as("revision"), (join) => join.onTrue())
    .select(["events.id", "events.sportId", "competitionId", "poolId", "homeId", "awayId"])
    .select(["status", "date", "startsAt", "timeConfirmed", "reportedAt"])
    .select(["generatedAt", "beforeStart", "fingerprint"])
    .where(sql<boolean>`(status = 'live' or status = 'scheduled' and ${startsInReach})`)
    .where(condition)
    .orderBy("startsAt")
    .execute();
}

export function listOpenInPool(db: Database, poolId: string, now: Date): Promise<OpenEvent[]> {
  return listWithinReach(db, now, sql`pool_id = ${poolId}`);
}

export function listOpenInCompetition(
  db: Database,
  competitionId: string,
  now: Date,
): Promise<OpenEvent[]> {
  return listWithinReach(db, now, sql`competition_id = ${competitionId}`);
}

/** Leaves out the many events whose revision was made for their present start. */
export function listOpenWithoutFreshRevision(db: Database, now: Date): Promise<OpenEvent[]> {
  const isFresh = sql`before_start and starts_at - generated_at <= ${REACH_MS} * interval '1 millisecond'`;
  return listWithinReach(db, now, sql`(${isFresh}) is not true`);
}
