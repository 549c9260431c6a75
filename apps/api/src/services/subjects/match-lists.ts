import type { MatchListPage, MatchListQuery } from "@brierly/shared/routes/subject-pages";
import { dayInZone } from "@brierly/shared/rules/days";
import { canSeePart, gateResults } from "@brierly/shared/rules/page-gating";
import type { SportEvent } from "@brierly/shared/schemas/event";
import { dayField, idField, instantField } from "@brierly/shared/schemas/fields";
import type { Subject } from "@brierly/shared/schemas/subject";
import { z } from "zod";

import type { Storage } from "../../dependencies";
import type { EventListing } from "../../repositories/event-listings";
import {
  listMatches,
  type MatchPosition,
  type OrderedListing,
} from "../../repositories/match-lists";
import { describeEvents } from "../events/events";
import type { Member } from "../members/sessions";
import { decodeCursor, pageOf } from "../paging";
import { participantKinds, requireSubject, viewerTier } from "./subject";

/** Enough to get past two days' matches that still await their results. */
const NEXT_MATCH_CANDIDATES = 5;

const positionSchema = z.tuple([dayField, z.number(), instantField, idField]);

function positionOf({ date, roundOrder, startsAt, id }: OrderedListing): MatchPosition {
  return [date, roundOrder, startsAt.toISOString(), id];
}

function withoutOrder({ roundOrder: _roundOrder, ...listing }: OrderedListing): EventListing {
  return listing;
}

async function readMatches(
  storage: Storage,
  member: Member | null,
  subject: Subject,
  { list, cursor, limit }: MatchListQuery,
): Promise<MatchListPage> {
  const listings = await listMatches(storage.db, {
    of: subject,
    list,
    today: dayInZone(storage.clock.now(), "UTC"),
    after: decodeCursor(positionSchema, cursor),
    limit: limit + 1,
  });
  const { rows, nextCursor } = pageOf(listings, limit, positionOf);
  const events = await describeEvents(storage, member, rows.map(withoutOrder));
  return { events, nextCursor, lockedParts: [] };
}

export async function readCompetitionMatches(
  storage: Storage,
  member: Member | null,
  id: string,
  query: MatchListQuery,
): Promise<MatchListPage> {
  return readMatches(storage, member, await requireSubject(storage.db, id, ["competition"]), query);
}

export async function readParticipantMatches(
  storage: Storage,
  member: Member | null,
  id: string,
  query: MatchListQuery,
): Promise<MatchListPage> {
  const subject = await requireSubject(storage.db, id, participantKinds);
  if (query.list === "fixtures") return readMatches(storage, member, subject, query);

  const tier = viewerTier(member);
  const cursor = canSeePart(tier, "matchHistory") ? query.cursor : undefined;
  return gateResults(await readMatches(storage, member, subject, { ...query, cursor }), tier);
}

/** The match that a side is playing, or else plays next. */
export async function findNextMatch(
  storage: Storage,
  member: Member | null,
  sideId: string,
): Promise<SportEvent | null> {
  const listings = await listMatches(storage.db, {
    of: { id: sideId, kind: "team" },
    list: "fixtures",
    today: dayInZone(storage.clock.now(), "UTC"),
    statuses: ["scheduled", "live"],
    limit: NEXT_MATCH_CANDIDATES,
  });
  const events = await describeEvents(storage, member, listings.map(withoutOrder));
  return events.find((event) => !event.awaitingResult) ?? null;
}
