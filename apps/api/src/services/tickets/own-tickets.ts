import { ApiError } from "@brierly/shared/errors";
import type { ParsedInput, RouteAnswer } from "@brierly/shared/route";
import type { ticketRoutes } from "@brierly/shared/routes/tickets";
import { dueTimeFor } from "@brierly/shared/rules/tickets";
import type { NewTicket, TicketThread } from "@brierly/shared/schemas/ticket";
import { z } from "zod";

import { lockMember } from "../../repositories/members";
import {
  insertReply,
  insertTicket,
  listOwnTickets,
  listReplies,
  type StoredTicket,
} from "../../repositories/tickets";
import { signedOut, type Member } from "../members/sessions";
import { decodeCursor, pageOf } from "../paging";
import {
  describeReply,
  describeTicket,
  lockTicket,
  moveTicket,
  noSuchTicket,
  requireTicket,
  type TicketStorage,
} from "./thread";

/** A thread is always read whole. */
const MOST_REPLIES = 200;

function requireOwnTicket(ticket: StoredTicket, member: Member): void {
  if (ticket.memberId !== member.id) throw noSuchTicket();
}

export async function openTicket(
  { db, clock, keyring }: TicketStorage,
  member: Member,
  { subject, message }: NewTicket,
): Promise<TicketThread> {
  const now = clock.now();
  const ticket = await db.transaction().execute(async (transaction) => {
    if (!(await lockMember(transaction, member.id))) throw signedOut();
    return insertTicket(transaction, {
      memberId: member.id,
      subjectSealed: keyring.seal(subject),
      messageSealed: keyring.seal(message),
      status: "open",
      statusSince: now,
      createdAt: now,
      dueBy: dueTimeFor(member.tier, now),
    });
  });
  return { ...describeTicket(keyring, ticket), replies: [] };
}

export async function listTickets(
  { db, keyring }: TicketStorage,
  member: Member,
  { cursor, limit }: ParsedInput<typeof ticketRoutes.list>["query"],
): Promise<RouteAnswer<typeof ticketRoutes.list>> {
  const stored = await listOwnTickets(db, member.id, decodeCursor(z.int(), cursor), limit + 1);
  const { rows, nextCursor } = pageOf(stored, limit, (ticket) => ticket.number);
  return { tickets: rows.map((ticket) => describeTicket(keyring, ticket)), nextCursor };
}

export async function readTicket(
  { db, keyring }: TicketStorage,
  member: Member,
  id: string,
): Promise<TicketThread> {
  const ticket = await requireTicket(db, id);
  requireOwnTicket(ticket, member);
  const replies = await listReplies(db, id);
  return {
    ...describeTicket(keyring, ticket),
    replies: replies.map((reply) => describeReply(keyring, reply)),
  };
}

export async function addToTicket(
  storage: TicketStorage,
  member: Member,
  id: string,
  message: string,
): Promise<TicketThread> {
  const { clock, keyring } = storage;
  await storage.db.transaction().execute(async (db) => {
    const ticket = await lockTicket(db, id);
    requireOwnTicket(ticket, member);
    const replies = await listReplies(db, id);
    if (replies.length >= MOST_REPLIES) {
      throw new ApiError("conflict", `A ticket holds ${MOST_REPLIES} replies. Open a new one.`);
    }
    await insertReply(db, {
      ticketId: id,
      messageSealed: keyring.seal(message),
      createdAt: clock.now(),
    });
    await moveTicket({ db, clock }, ticket, "open");
  });
  return readTicket(storage, member, id);
}
