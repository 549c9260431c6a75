import { ApiError } from "@brierly/shared/errors";

import type { Database } from "../../database/schema";
import { insertReply, listReplies, type StoredTicket } from "../../repositories/tickets";
import { sendMessage } from "../messages/send";
import { audited, type Actor } from "../staff/audit";
import { ticketDeed } from "./queue";
import { lockTicket, moveTicket, type TicketStorage } from "./thread";

interface SeenTicket {
  id: string;
  seenReplies: number;
}

/** Nobody answers or closes a thread that has moved on since they read it. */
async function lockAsSeen(db: Database, { id, seenReplies }: SeenTicket): Promise<StoredTicket> {
  const ticket = await lockTicket(db, id);
  const replies = await listReplies(db, id);
  const unseen = replies.slice(seenReplies).at(-1);
  if (unseen) {
    throw new ApiError("conflict", `${unseen.staffName ?? "The member"} has replied meanwhile.`);
  }
  if (ticket.status === "closed") throw new ApiError("conflict", "This ticket has been closed.");
  return ticket;
}

export async function answerTicket(
  ticketStorage: TicketStorage,
  staff: Actor,
  { message, ...seen }: SeenTicket & { message: string },
): Promise<void> {
  const messageSealed = ticketStorage.keyring.seal(message);
  await audited(ticketStorage, staff, async (storage) => {
    const { db, clock } = storage;
    const ticket = await lockAsSeen(db, seen);
    await insertReply(db, {
      ticketId: ticket.id,
      staffId: staff.id,
      messageSealed,
      createdAt: clock.now(),
    });
    await moveTicket(storage, ticket, "answered");
    await sendMessage(storage, ticket.memberId, { kind: "support-reply", ticketId: ticket.id });
    return ticketDeed(ticket, "ticket.reply");
  });
}

export async function closeTicket(
  ticketStorage: TicketStorage,
  staff: Actor,
  seen: SeenTicket,
): Promise<void> {
  await audited(ticketStorage, staff, async (storage) => {
    const ticket = await lockAsSeen(storage.db, seen);
    await moveTicket(storage, ticket, "closed");
    return ticketDeed(ticket, "ticket.close");
  });
}

export async function reopenTicket(
  ticketStorage: TicketStorage,
  staff: Actor,
  id: string,
): Promise<void> {
  await audited(ticketStorage, staff, async (storage) => {
    const ticket = await lockTicket(storage.db, id);
    if (ticket.status === "open") throw new ApiError("conflict", "This ticket is already open.");
    await moveTicket(storage, ticket, "open");
    return ticketDeed(ticket, "ticket.reopen");
  });
}
