import { limits } from "@brierly/shared/limits";
import type { Subject } from "@brierly/shared/schemas/subject";
import { sql } from "kysely";

import type { Database } from "../database/schema";
import { selectDay, type DayWindow, type EventListing } from "./event-listings";
import { currentId } from "./redirects";

const subjectId = sql<string>`coalesce(participant_id, competition_id)`;

/** Oldest first. */
export async function listFavouriteIds(db: Database, memberId: string): Promise<string[]> {
  const rows = await db
    .selectFrom("favourites")
    .select(subjectId.as("subjectId"))
    .where("memberId", "=", memberId)
    .orderBy("createdAt")
    .execute();
  return rows.map((row) => row.subjectId);
}

export async function insertFavourite(
  db: Database,
  memberId: string,
  { id, kind }: Subject,
  createdAt: Date,
): Promise<void> {
  const subject = kind === "competition" ? { competitionId: id } : { participantId: id };
  await db
    .insertInto("favourites")
    .values({ memberId, createdAt, ...subject })
    .execute();
}

export async function deleteFavourite(db: Database, memberId: string, id: string): Promise<void> {
  await db
    .deleteFrom("favourites")
    .where("memberId", "=", memberId)
    .where(subjectId, "=", currentId(id))
    .execute();
}

/** The events of favourite teams and players come before those of favourite competitions. */
export function listFavouriteEvents(
  db: Database,
  memberId: string,
  window: DayWindow,
): Promise<EventListing[]> {
  const sideIds = sql`array(
    select coalesce(team_id, participants.id)
    from favourites join participants on participants.id = participant_id
    where member_id = ${memberId}
  )`;
  const competitionIds = sql`array(select competition_id from favourites where member_id = ${memberId})`;
  const hasFavouriteSide = sql`(array[events.home_id, events.away_id] && ${sideIds})`;

  return selectDay(db, window)
    .where(sql<boolean>`(${hasFavouriteSide} or events.competition_id = any(${competitionIds}))`)
    .orderBy(hasFavouriteSide, "desc")
    .orderBy("events.startsAt")
    .orderBy("events.id")
    .limit(limits.pageRows)
    .execute();
}
