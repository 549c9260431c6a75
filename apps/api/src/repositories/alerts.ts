import type { Probabilities } from "@brierly/shared/outcomes";
import type { EventStatus } from "@brierly/shared/records/match";
import type { ShiftBaseline } from "@brierly/shared/rules/shifts";
import { sql, type Insertable, type Selectable } from "kysely";

import { anyOf } from "../database/bulk";
import type { Database, Tables } from "../database/schema";
import type { ProbabilityColumns } from "../database/tables/analyses";
import type { AlertForecast } from "../services/messages/content";
import { toProbabilities } from "./probability-columns";

export interface Alert extends Selectable<Tables["alerts"]> {
  eventStatus: EventStatus;
}

/** Answers with the ids of those that were not told before. */
export async function insertAlerts(
  db: Database,
  alerts: readonly Insertable<Tables["alerts"]>[],
): Promise<number[]> {
  const stored = await db
    .insertInto("alerts")
    .values(alerts)
    .onConflict((conflict) => conflict.column("onceKey").doNothing())
    .returning("id")
    .execute();
  return stored.map(({ id }) => id);
}

export async function findAlerts(db: Database, ids: readonly number[]): Promise<Alert[]> {
  if (ids.length === 0) return [];
  return db
    .selectFrom("alerts")
    .innerJoin("events", "events.id", "alerts.eventId")
    .selectAll("alerts")
    .select("events.status as eventStatus")
    .where("alerts.id", "=", anyOf(ids))
    .orderBy("alerts.id")
    .execute();
}

export interface ToldSoFar extends ShiftBaseline {
  /** The event's latest alert that gave probabilities, whether or not as a shift. */
  latest: { newsId: string; present: Probabilities } | null;
}

interface BaselineRow extends ProbabilityColumns, Pick<ToldSoFar, "announcedAt" | "latest"> {
  eventId: string;
  announced: AlertForecast | null;
}

export async function findShiftBaselines(
  db: Database,
  eventIds: readonly string[],
): Promise<Map<string, ToldSoFar>> {
  if (eventIds.length === 0) return new Map();
  const { rows } = await sql<BaselineRow>`
    select wanted.event_id, opening.*, shift.forecast as announced, (
      select max(created_at) from alerts where event_id = wanted.event_id and 'shift' = any(kinds)
    ) as announced_at, (
      select json_build_object('newsId', news_id, 'present', forecast -> 'present') from alerts
      where event_id = wanted.event_id and forecast is not null
      order by created_at desc limit 1
    ) as latest
    from unnest(${eventIds}::uuid[]) as wanted (event_id)
    cross join lateral (
      select p_home, p_draw, p_away from analysis_revisions
      where event_id = wanted.event_id order by id limit 1
    ) opening
    left join lateral (
      select forecast from alerts
      where event_id = wanted.event_id and forecast -> 'shiftedFrom' is not null
      order by created_at desc limit 1
    ) shift on true
  `.execute(db);
  return new Map(
    rows.map(({ eventId, announced, announcedAt, latest, ...opening }) => [
      eventId,
      { probabilities: announced?.present ?? toProbabilities(opening), announcedAt, latest },
    ]),
  );
}

/** The events whose interval between shifts has just run out. Each is given once. */
export async function takeShiftReviews(db: Database, now: Date): Promise<string[]> {
  const due = await db
    .updateTable("alerts")
    .set({ reviewAt: null })
    .where("reviewAt", "<=", now)
    .returning("eventId")
    .execute();
  return due.map(({ eventId }) => eventId);
}
