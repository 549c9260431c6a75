import { indexById, unique } from "@brierly/shared/collections";
import type { SportEvent } from "@brierly/shared/schemas/event";

import type { Database } from "../../database/schema";
import type { Storage } from "../../dependencies";
import { findListings, type EventListing } from "../../repositories/event-listings";
import type { Member } from "../members/sessions";
import { describeEvents } from "./events";

interface OfEvent {
  eventId: string;
}

/** A row whose event was merged away a moment ago is left out. */
function attach<Row extends OfEvent, Event extends { id: string }>(
  rows: readonly Row[],
  events: readonly Event[],
): (Row & { event: Event })[] {
  const byId = indexById(events);
  return rows.flatMap((row) => {
    const event = byId.get(row.eventId);
    return event ? [{ ...row, event }] : [];
  });
}

async function listingsOf(db: Database, rows: readonly OfEvent[]): Promise<EventListing[]> {
  return rows.length === 0 ? [] : findListings(db, unique(rows.map(({ eventId }) => eventId)));
}

export async function withListings<Row extends OfEvent>(
  db: Database,
  rows: readonly Row[],
): Promise<(Row & { event: EventListing })[]> {
  return attach(rows, await listingsOf(db, rows));
}

/** Gives each row its event, as this member sees it. */
export async function withEvents<Row extends OfEvent>(
  storage: Storage,
  member: Member,
  rows: readonly Row[],
): Promise<(Row & { event: SportEvent })[]> {
  return attach(rows, await describeEvents(storage, member, await listingsOf(storage.db, rows)));
}
