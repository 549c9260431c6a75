import { ApiError } from "@brierly/shared/errors";
import type { ParsedInput } from "@brierly/shared/route";
import type { dayQuery, eventRoutes } from "@brierly/shared/routes/events";
import { dayInZone, shiftDay, startOfDayInZone } from "@brierly/shared/rules/days";
import { isAwaitingResult, isDelayed } from "@brierly/shared/rules/freshness";
import type { SportEvent } from "@brierly/shared/schemas/event";
import { idField, instantField, sportField, textField } from "@brierly/shared/schemas/fields";
import { z } from "zod";

import type { Storage } from "../dependencies";
import {
  findFirstAfter,
  findListing,
  listDay,
  type DayPosition,
  type DayWindow,
  type EventListing,
} from "../repositories/event-listings";
import { decodeCursor, pageOf } from "./paging";
import { findUnlockedIds, weekOf } from "./quota";
import type { Member } from "./sessions";

type DayQuery = z.output<typeof dayQuery>;

const dayPositionSchema = z.tuple([sportField, textField(200), idField, instantField, idField]);

function positionOf(event: EventListing): DayPosition {
  const { sportId, competition, competitionId, startsAt, id } = event;
  return [sportId, competition, competitionId, startsAt.toISOString(), id];
}

export function describeEvent(listing: EventListing, unlocked: boolean, now: Date): SportEvent {
  const { analysed, ...event } = listing;
  return {
    ...event,
    startsAt: event.startsAt.toISOString(),
    reportedAt: event.reportedAt?.toISOString() ?? null,
    updatedAt: event.updatedAt.toISOString(),
    providerRef: event.providerRef ?? event.id,
    delayed: isDelayed(event, now),
    awaitingResult: isAwaitingResult(event, now),
    analysisId: analysed ? event.id : null,
    unlocked,
  };
}

/** Listings as this member, or a guest, sees them. */
export async function describeEvents(
  { db, clock }: Storage,
  member: Member | null,
  listings: readonly EventListing[],
): Promise<SportEvent[]> {
  const now = clock.now();
  const unlocked = member && (await findUnlockedIds(db, member.id, weekOf(member, now), listings));
  return listings.map((listing) => describeEvent(listing, unlocked?.has(listing.id) ?? false, now));
}

export function dayWindow(query: DayQuery, member: Member | null, now: Date): DayWindow {
  const timezone = query.tz ?? member?.timezone ?? "UTC";
  const day = query.date ?? dayInZone(now, timezone);
  return {
    day,
    from: startOfDayInZone(day, timezone),
    until: startOfDayInZone(shiftDay(day, 1), timezone),
    sportId: query.sport,
  };
}

export async function listEvents(
  storage: Storage,
  member: Member | null,
  query: ParsedInput<typeof eventRoutes.list>["query"],
): Promise<{ events: SportEvent[]; nextCursor: string | null }> {
  const window = dayWindow(query, member, storage.clock.now());
  const after = decodeCursor(dayPositionSchema, query.cursor);
  const listings = await listDay(storage.db, window, after, query.limit + 1);
  const { rows, nextCursor } = pageOf(listings, query.limit, positionOf);
  return { events: await describeEvents(storage, member, rows), nextCursor };
}

export async function findNextEvent(
  storage: Storage,
  member: Member | null,
  query: DayQuery,
): Promise<SportEvent | null> {
  const listing = await findFirstAfter(storage.db, dayWindow(query, member, storage.clock.now()));
  const [event = null] = await describeEvents(storage, member, listing ? [listing] : []);
  return event;
}

export async function readEvent(
  storage: Storage,
  member: Member | null,
  eventId: string,
): Promise<SportEvent> {
  const listing = await findListing(storage.db, eventId);
  const [event] = await describeEvents(storage, member, listing ? [listing] : []);
  if (!event) throw new ApiError("not_found", "There is no such event.");
  return event;
}
