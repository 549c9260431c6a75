import { ApiError } from "@brierly/shared/errors";
import type { Ticket, TicketReply, TicketStatus } from "@brierly/shared/schemas/ticket";

import type { Database } from "../../database/schema";
import type { Dependencies, Storage } from "../../dependencies";
import { lockMember } from "../../repositories/members";
import {
  findTicket,
  updateTicket,
  type StoredReply,
  type StoredTicket,
} from "../../repositories/tickets";
import type { Keyring } from "../../security/keyring";

export type TicketStorage = Pick<Dependencies, "db" | "clock" | "keyring">;

export function noSuchTicket(): ApiError {
  return new ApiError("not_found", "There is no such ticket.");
}

export async function requireTicket(db: Database, id: string): Promise<StoredTicket> {
  const ticket = await findTicket(db, id);
  if (!ticket) throw noSuchTicket();
  return ticket;
}

/** Changes take turns on the member's row, as the account's deletion does, so the two never deadlock. */
export async function lockTicket(transaction: Database, id: string): Promise<StoredTicket> {
  const { memberId } = await requireTicket(transaction, id);
  await lockMember(transaction, memberId);
  return requireTicket(transaction, id);
}

export async function moveTicket(
  { db, clock }: Storage,
  ticket: StoredTicket,
  status: TicketStatus,
): Promise<void> {
  // A member who writes again while waiting keeps their place in the queue.
  if (status === "open" && ticket.status === "open") return;
  const now = clock.now();
  const answeredAt = ticket.answeredAt ?? (status === "answered" ? now : null);
  await updateTicket(db, ticket.id, { status, statusSince: now, answeredAt });
}

export function describeTicket(keyring: Keyring, ticket: StoredTicket): Ticket {
  return {
    id: ticket.id,
    number: ticket.number,
    userId: ticket.memberId,
    subject: keyring.open(ticket.subjectSealed),
    message: keyring.open(ticket.messageSealed),
    priority: ticket.dueBy !== null,
    status: ticket.status,
    statusSince: ticket.statusSince.toISOString(),
    createdAt: ticket.createdAt.toISOString(),
    dueBy: ticket.dueBy?.toISOString() ?? null,
    answeredAt: ticket.answeredAt?.toISOString() ?? null,
  };
}

export function describeReply(keyring: Keyring, reply: StoredReply): TicketReply {
  return {
    id: reply.id,
    author: reply.staffId ? "staff" : "member",
    message: keyring.open(reply.messageSealed),
    createdAt: reply.createdAt.toISOString(),
  };
}
