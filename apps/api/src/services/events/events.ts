import { ApiError } from "@brierly/shared/errors";
import type { ParsedInput, RouteAnswer } from "@brierly/shared/route";
import type { dayQuery, eventRoutes } from "@brierly/shared/routes/events";
import { isAwaitingResult, isDelayed } from "@brierly/shared/rules/freshness";
import type { SportEvent } from "@brierly/shared/schemas/event";
import { idField, instantField, sportField, textField } from "@brierly/shared/schemas/fields";
import { z } from "zod";

import type { Database } from "../../database/schema";
import type { Storage } from "../../dependencies";
import {
  findFirstAfter,
  findListing,
  listDay,
  type DayPosition,
  type DayWindow,
  type EventListing,
} from "../../repositories/event-listings";
import { findUnlockedIds, weekOf } from "../analyses/quota";
import { calendar } from "../calendar";
import type { Member } from "../members/sessions";
import { decodeCursor, pageOf, type Page } from "../paging";

type DayQuery = z.output<typeof dayQuery>;

export type DayListQuery = ParsedInput<typeof eventRoutes.list>["query"];
export type DayList = RouteAnswer<typeof eventRoutes.list>;

export interface DayPageRequest extends Pick<DayListQuery, "cursor" | "limit"> {
  window: DayWindow;
}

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
  const day = query.date ?? calendar.dayAt(now, timezone);
  const { from, until } = calendar.spanOf(day, timezone);
  return { day, from, until, sportId: query.sport };
}

export function dayPageRequest(
  query: DayListQuery,
  member: Member | null,
  now: Date,
): DayPageRequest {
  return { window: dayWindow(query, member, now), cursor: query.cursor, limit: query.limit };
}

export async function loadDayPage(
  db: Database,
  { window, cursor, limit }: DayPageRequest,
): Promise<Page<EventListing>> {
  const after = decodeCursor(dayPositionSchema, cursor);
  return pageOf(await listDay(db, window, after, limit + 1), limit, positionOf);
}

export async function listEvents(
  storage: Storage,
  member: Member | null,
  query: DayListQuery,
): Promise<DayList> {
  const request = dayPageRequest(query, member, storage.clock.now());
  const { rows, nextCursor } = await loadDayPage(storage.db, request);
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
