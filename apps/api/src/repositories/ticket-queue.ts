import { MOST_OVERDUE_COUNTED, type TicketCounts } from "@brierly/shared/routes/staff-tickets";
import type { TicketStatus } from "@brierly/shared/schemas/ticket";
import { sql, type Selectable } from "kysely";

import { anyOf } from "../database/bulk";
import type { Database, Tables } from "../database/schema";
import type { StoredTicket } from "./tickets";

/** A place in a list: the lane, the instant that orders it, and the ticket's number. */
export type QueuePosition = [number, string, number];

export type TicketSearch = { number: number } | { emailHash: Buffer };

interface Senders {
  emails: { id: string; emailSealed: string | null }[];
  subscriptions: Selectable<Tables["subscriptions"]>[];
}

export function queuePositionOf({
  status,
  lane,
  laneTime,
  statusSince,
  number,
}: StoredTicket): QueuePosition {
  return [lane, (status === "open" ? laneTime : statusSince).toISOString(), number];
}

export function listQueue(
  db: Database,
  status: TicketStatus,
  after: QueuePosition | undefined,
  limit: number,
): Promise<StoredTicket[]> {
  let query = db.selectFrom("tickets").selectAll().where("status", "=", status).limit(limit);
  if (status === "open") {
    if (after) query = query.where(sql<boolean>`(lane, lane_time, number) > (${sql.join(after)})`);
    return query.orderBy("lane").orderBy("laneTime").orderBy("number").execute();
  }
  if (after) {
    query = query.where(sql<boolean>`(status_since, number) < (${sql.join(after.slice(1))})`);
  }
  return query.orderBy("statusSince", "desc").orderBy("number", "desc").execute();
}

export function searchTickets(
  db: Database,
  search: TicketSearch,
  beforeNumber: number | undefined,
  limit: number,
): Promise<StoredTicket[]> {
  let query = db
    .selectFrom("tickets")
    .innerJoin("members", "members.id", "tickets.memberId")
    .selectAll("tickets")
    .where(({ and }) => and(search));
  if (beforeNumber !== undefined) query = query.where("number", "<", beforeNumber);
  return query.orderBy("number", "desc").limit(limit).execute();
}

export function countTickets(db: Database, now: Date): Promise<TicketCounts> {
  const overdue = sql<number>`(
    select count(*) from (
      select from tickets where status = 'open' and lane = 0 and lane_time < ${now}
      order by lane_time limit ${MOST_OVERDUE_COUNTED}
    ) as late
  )`;
  return db
    .selectFrom("ticketCounts")
    .selectAll()
    .select(overdue.as("overdue"))
    .executeTakeFirstOrThrow();
}

export async function findSenders(db: Database, memberIds: string[]): Promise<Senders> {
  const [emails, subscriptions] = await Promise.all([
    db
      .selectFrom("members")
      .select(["id", "emailSealed"])
      .where("id", "=", anyOf(memberIds))
      .execute(),
    db.selectFrom("subscriptions").selectAll().where("memberId", "=", anyOf(memberIds)).execute(),
  ]);
  return { emails, subscriptions };
}
