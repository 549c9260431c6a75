import { unique } from "@brierly/shared/collections";
import type { SportEvent } from "@brierly/shared/schemas/event";
import { sportIds, type SportId } from "@brierly/shared/sports";
import { sql, type SelectQueryBuilder, type SqlBool } from "kysely";

import { lookUps } from "../database/look-ups";
import type { Database, Tables } from "../database/schema";
import { statement } from "../database/statements";
import { currentId } from "./redirects";

type Derived = "delayed" | "awaitingResult" | "analysisId" | "unlocked";
type Stored = Pick<Tables["events"], "startsAt" | "reportedAt" | "updatedAt" | "providerRef">;

/** An event with the names that a list shows. */
export interface EventListing extends Omit<SportEvent, Derived | keyof Stored>, Stored {
  analysed: SqlBool;
}

type ListingQuery = SelectQueryBuilder<
  Tables & { home: Tables["participants"] } & { away: Tables["participants"] },
  "events" | "competitions" | "home" | "away",
  EventListing
>;

export interface DayWindow {
  day: string;
  from: Date;
  until: Date;
  sportId?: SportId;
}

/** A place in a day's order: sport, competition's name and id, start, event id. */
export type DayPosition = [SportId, string, string, string, string];

/** The start of every query that lists events. */
export function selectListings(db: Database): ListingQuery {
  return db
    .selectFrom("events")
    .innerJoin("competitions", "competitions.id", "events.competitionId")
    .innerJoin("participants as home", "home.id", "events.homeId")
    .innerJoin("participants as away", "away.id", "events.awayId")
    .select(({ exists, selectFrom }) => [
      "events.id",
      "events.sportId",
      "competitions.name as competition",
      "events.competitionId",
      "events.round",
      "events.surface",
      sql<boolean>`events.details @> '{"neutral": true}'`.as("neutral"),
      "events.homeId",
      "home.name as homeName",
      "events.awayId",
      "away.name as awayName",
      "events.startsAt",
      "events.date",
      "events.timeConfirmed",
      "events.status",
      "events.scoreHome",
      "events.scoreAway",
      "events.ending",
      "events.clock",
      "events.reportedAt",
      "events.providerRef",
      "events.updatedAt",
      exists(
        selectFrom("analysisRevisions")
          .select("analysisRevisions.id")
          .whereRef("analysisRevisions.eventId", "=", "events.id"),
      ).as("analysed"),
    ]);
}

const selectListing = statement<{ eventId: string }>("event_listing").as((db, slot) =>
  selectListings(db).where("events.id", "=", currentId(slot("eventId"))),
);

export async function findListing(
  db: Database,
  eventId: string,
): Promise<EventListing | undefined> {
  const [listing] = await selectListing(db, { eventId });
  return listing;
}

const selectByIds = lookUps<{ id: string }>("event_listings", { id: "uuid" }).as((db, slot) =>
  selectListings(db).where("events.id", "=", slot("id")),
);

export async function findListings(db: Database, eventIds: string[]): Promise<EventListing[]> {
  const keys = unique(eventIds).map((id) => ({ id }));
  return (await selectByIds(db, keys)).flat();
}

function ofSport(query: ListingQuery, sportId: SportId | undefined): ListingQuery {
  return sportId ? query.where("events.sportId", "=", sportId) : query;
}

/** A fixture without a time keeps its date in every zone. */
export function selectDay(db: Database, { day, from, until, sportId }: DayWindow): ListingQuery {
  return ofSport(selectListings(db), sportId).where(
    sql<boolean>`(
      (events.time_confirmed and events.starts_at >= ${from} and events.starts_at < ${until})
      or (not events.time_confirmed and events.date = ${day})
    )`,
  );
}

export function listDay(
  db: Database,
  window: DayWindow,
  after: DayPosition | undefined,
  limit: number,
): Promise<EventListing[]> {
  const order = sql`array_position(${sportIds}::text[], events.sport_id),
    competitions.name, events.competition_id, events.starts_at, events.id`;

  let query = selectDay(db, window);
  if (after) {
    const [afterSport, ...rest] = after;
    const position = sql.join([sportIds.indexOf(afterSport) + 1, ...rest]);
    query = query.where(sql<boolean>`(${order}) > (${position})`);
  }
  return query.orderBy(order).limit(limit).execute();
}

/** Each kind of fixture is sought from its own index, so the day itself is never read. */
export function findFirstAfter(
  db: Database,
  { day, until, sportId }: DayWindow,
): Promise<EventListing | undefined> {
  let first = db.selectFrom("events").select("id").where("status", "=", "scheduled").limit(1);
  if (sportId) first = first.where("sportId", "=", sportId);

  const timed = first.where(sql<boolean>`time_confirmed and starts_at >= ${until}`);
  const untimed = first.where(sql<boolean>`not time_confirmed and date > ${day}`);
  return selectListings(db)
    .where(sql<boolean>`events.id in (${timed.orderBy("startsAt")}, ${untimed.orderBy("date")})`)
    .orderBy("events.startsAt")
    .limit(1)
    .executeTakeFirst();
}
