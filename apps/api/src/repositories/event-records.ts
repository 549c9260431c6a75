import { FEED_SOURCE } from "@brierly/importers/resolution/channel";
import { nextIdAfter } from "@brierly/importers/resolution/events/event-placer";
import type { EventRecord } from "@brierly/importers/resolution/events/event-record";
import { EventSet, type EventRef } from "@brierly/importers/resolution/events/event-set";
import type { FirstMeetings } from "@brierly/importers/resolution/events/first-meetings";
import { EVIDENT_MOVE_DAYS } from "@brierly/importers/resolution/events/rescheduling";
import { datingReach, playsDoubleHeaders } from "@brierly/importers/resolution/events/same-match";
import { playersIn } from "@brierly/importers/resolution/events/to-match";
import type { Lookup } from "@brierly/importers/resolution/place-matches";
import { sql, type Selectable } from "kysely";

import { anyOf, type BulkRow } from "../database/bulk";
import type { Database, Tables } from "../database/schema";

type EventRow = Selectable<Tables["events"]>;

export function toEventRecord(row: EventRow): EventRecord {
  return {
    id: row.id,
    sportId: row.sportId,
    competitionId: row.competitionId,
    homeId: row.homeId,
    awayId: row.awayId,
    date: row.date,
    startsAt: row.timeConfirmed ? row.startsAt.toISOString() : null,
    gameNumber: row.gameNumber,
    season: row.season,
    round: row.round,
    status: row.status,
    scoreHome: row.scoreHome,
    scoreAway: row.scoreAway,
    clock: row.clock,
    details: row.details,
    source: row.source,
    refs: row.refs ?? {},
    setBy: row.setBy,
    stamps: row.stamps,
  };
}

export function toEventRow(
  event: EventRecord,
  startsAt: string,
  updatedAt: string,
): BulkRow<"events"> {
  const playerIds = playersIn(event);
  const providerRef = event.refs[FEED_SOURCE] ?? Object.values(event.refs)[0] ?? null;
  return {
    id: event.id,
    sportId: event.sportId,
    competitionId: event.competitionId,
    homeId: event.homeId,
    awayId: event.awayId,
    date: event.date,
    startsAt,
    timeConfirmed: event.startsAt !== null,
    gameNumber: event.gameNumber,
    season: event.season,
    round: event.round,
    status: event.status,
    scoreHome: event.scoreHome,
    scoreAway: event.scoreAway,
    clock: event.clock,
    details: event.details,
    surface: event.details.surface ?? null,
    ending: event.details.ending ?? null,
    playerIds: playerIds.length > 0 ? playerIds : null,
    source: event.source,
    providerRef,
    refs: providerRef === null ? null : event.refs,
    setBy: event.setBy,
    stamps: event.stamps,
    updatedAt,
  };
}

export async function findEventRecords(db: Database, ids: string[]): Promise<EventRecord[]> {
  if (ids.length === 0) return [];
  const rows = await db.selectFrom("events").selectAll().where("id", "=", anyOf(ids)).execute();
  return rows.map(toEventRecord);
}

async function findRefs(db: Database, lookups: Lookup[]): Promise<EventRef[]> {
  const refs = lookups.flatMap(({ update }) => update.ref ?? []);
  if (refs.length === 0) return [];
  return db.selectFrom("eventRefs").selectAll().where("ref", "=", anyOf(refs)).execute();
}

/** Each pair's meetings around the day, at either venue, and its fixtures that still wait. */
async function findMeetings(db: Database, lookups: Lookup[]): Promise<EventRecord[]> {
  if (lookups.length === 0) return [];
  const wanted = lookups.map(({ update: { homeId, awayId, date, sportId } }) => ({
    home: homeId,
    away: awayId,
    day: date,
    reach: datingReach(sportId),
  }));
  const { rows } = await sql<EventRow>`
    with wanted as (
      select distinct *
      from json_to_recordset(${JSON.stringify(wanted)}) as (home uuid, away uuid, day date, reach int)
    )
    select distinct on (meeting.id) meeting.*
    from wanted,
      lateral (
        select * from events
        where home_id = home and away_id = away and date between day - reach and day + reach
        union all
        select * from events
        where home_id = away and away_id = home and date between day - reach and day + reach
        union all
        select * from events
        where home_id = home and away_id = away and status in ('scheduled', 'postponed')
          and abs(date - day) <= ${EVIDENT_MOVE_DAYS}
      ) meeting
  `.execute(db);
  return rows.map(toEventRecord);
}

/** Adds the events that hold the ids which new ones would get: fixtures that have since moved. */
async function addIdHolders(db: Database, events: EventSet, lookups: Lookup[]): Promise<void> {
  if (lookups.length === 0) return;
  const unseen = lookups.map(({ firstId }) => firstId).filter((id) => !events.withId(id));
  for (const event of await findEventRecords(db, unseen)) events.put(event);

  const clashing = lookups.flatMap(({ record, update, firstId }) => {
    const holder = events.withId(firstId);
    const mayClash = holder && (holder.date !== update.date || playsDoubleHeaders(update.sportId));
    return mayClash ? { record, update, firstId: nextIdAfter(firstId) } : [];
  });
  await addIdHolders(db, events, clashing);
}

/** Loads only the events that these records could mean. */
export async function findCandidateEvents(
  db: Database,
  lookups: Lookup[],
  firstMeetings: FirstMeetings,
): Promise<EventSet> {
  const refs = await findRefs(db, lookups);
  const referred = await findEventRecords(
    db,
    refs.map((ref) => ref.eventId),
  );
  const events = new EventSet(referred, refs);

  const open = lookups.filter(({ update }) => {
    const { sportId, source, ref } = update;
    return (
      !firstMeetings.admit(update) && !(ref !== undefined && events.withRef(sportId, source, ref))
    );
  });
  for (const event of await findMeetings(db, open)) events.put(event);
  await addIdHolders(db, events, open);
  return events;
}

/** The forecasts that follow a large import start before PostgreSQL would notice the new rows. */
export async function analyseEvents(db: Database): Promise<void> {
  await sql`analyze (skip_locked) events, competitions, participants, aliases`.execute(db);
}
