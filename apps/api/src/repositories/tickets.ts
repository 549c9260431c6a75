import type { Insertable, Selectable, Updateable } from "kysely";

import type { Database, Tables } from "../database/schema";

export type StoredTicket = Selectable<Tables["tickets"]>;
export type StoredReply = Selectable<Tables["ticketReplies"]> & { staffName: string | null };

export function insertTicket(
  db: Database,
  ticket: Insertable<Tables["tickets"]>,
): Promise<StoredTicket> {
  return db.insertInto("tickets").values(ticket).returningAll().executeTakeFirstOrThrow();
}

export function findTicket(db: Database, id: string): Promise<StoredTicket | undefined> {
  return db.selectFrom("tickets").selectAll().where("id", "=", id).executeTakeFirst();
}

export async function updateTicket(
  db: Database,
  id: string,
  change: Pick<Updateable<Tables["tickets"]>, "status" | "statusSince" | "answeredAt">,
): Promise<void> {
  await db.updateTable("tickets").set(change).where("id", "=", id).execute();
}

export function listOwnTickets(
  db: Database,
  memberId: string,
  beforeNumber: number | undefined,
  limit: number,
): Promise<StoredTicket[]> {
  let query = db.selectFrom("tickets").selectAll().where("memberId", "=", memberId);
  if (beforeNumber !== undefined) query = query.where("number", "<", beforeNumber);
  return query.orderBy("number", "desc").limit(limit).execute();
}

export async function insertReply(
  db: Database,
  reply: Insertable<Tables["ticketReplies"]>,
): Promise<void> {
  await db.insertInto("ticketReplies").values(reply).execute();
}

export function listReplies(db: Database, ticketId: string): Promise<StoredReply[]> {
  return db
    .selectFrom("ticketReplies")
    .leftJoin("staff", "staff.id", "ticketReplies.staffId")
    .selectAll("ticketReplies")
    .select("staff.name as staffName")
    .where("ticketId", "=", ticketId)
    .orderBy("position")
    .execute();
}

export function listRepliesToMember(
  db: Database,
  memberId: string,
): Promise<Selectable<Tables["ticketReplies"]>[]> {
  return db
    .selectFrom("ticketReplies")
    .innerJoin("tickets", "tickets.id", "ticketReplies.ticketId")
    .selectAll("ticketReplies")
    .where("memberId", "=", memberId)
    .orderBy("position")
    .execute();
}
