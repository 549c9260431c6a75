import { groupBy } from "@brierly/shared/collections";
import type { ParsedInput, RouteAnswer } from "@brierly/shared/route";
import type {
  QueuedTicket,
  StaffThread,
  staffTicketRoutes,
} from "@brierly/shared/routes/staff-tickets";
import { leadingSubscription } from "@brierly/shared/rules/subscriptions";
import { instantField } from "@brierly/shared/schemas/fields";
import { z } from "zod";

import {
  findSenders,
  listQueue,
  queuePositionOf,
  searchTickets,
} from "../../repositories/ticket-queue";
import { listReplies, type StoredTicket } from "../../repositories/tickets";
import { emailHash } from "../../security/keyring";
import { decodeCursor, pageOf } from "../paging";
import { auditLook, type Actor, type Deed } from "../staff/audit";
import {
  describeReply,
  describeTicket,
  noSuchTicket,
  requireTicket,
  type TicketStorage,
} from "./thread";

type TicketPage = RouteAnswer<typeof staffTicketRoutes.queue>;

const TICKET_NUMBER = /^#?\s*(\d{1,15})$/;
const queuePositionSchema = z.tuple([z.int().min(0).max(2), instantField, z.int()]);

export function ticketDeed({ id, number }: StoredTicket, action: Deed["action"]): Deed {
  return { action, subjectId: id, detail: `#${number}` };
}

async function withSenders(
  { db, clock, keyring }: TicketStorage,
  tickets: StoredTicket[],
): Promise<QueuedTicket[]> {
  const senders = await findSenders(
    db,
    tickets.map((ticket) => ticket.memberId),
  );
  const sealedEmails = new Map(senders.emails.map(({ id, emailSealed }) => [id, emailSealed]));
  const subscriptions = groupBy(senders.subscriptions, ({ memberId }) => memberId);

  return tickets.map((ticket) => {
    const sealedEmail = sealedEmails.get(ticket.memberId);
    const plan = leadingSubscription(subscriptions.get(ticket.memberId) ?? [], clock.now());
    return {
      ...describeTicket(keyring, ticket),
      email: sealedEmail ? keyring.open(sealedEmail) : null,
      tier: plan?.tier ?? "free",
      period: plan?.period ?? null,
    };
  });
}

export async function readQueue(
  storage: TicketStorage,
  { status, cursor, limit }: ParsedInput<typeof staffTicketRoutes.queue>["query"],
): Promise<TicketPage> {
  const stored = await listQueue(
    storage.db,
    status,
    decodeCursor(queuePositionSchema, cursor),
    limit + 1,
  );
  const { rows, nextCursor } = pageOf(stored, limit, queuePositionOf);
  return { tickets: await withSenders(storage, rows), nextCursor };
}

export async function findTickets(
  storage: TicketStorage,
  staff: Actor,
  { query, body }: ParsedInput<typeof staffTicketRoutes.search>,
): Promise<TicketPage> {
  const number = body.text.match(TICKET_NUMBER)?.[1];
  const search = number
    ? { number: Number(number) }
    : { emailHash: emailHash(storage.keyring, body.text) };
  const stored = await searchTickets(
    storage.db,
    search,
    decodeCursor(z.int(), query.cursor),
    query.limit + 1,
  );
  const { rows, nextCursor } = pageOf(stored, query.limit, (ticket) => ticket.number);

  const [newest] = rows;
  if (newest) await auditLook(storage, staff, ticketDeed(newest, "ticket.search"));
  return { tickets: await withSenders(storage, rows), nextCursor };
}

export async function readThread(
  storage: TicketStorage,
  staff: Actor,
  id: string,
): Promise<StaffThread> {
  const { db, keyring } = storage;
  const stored = await requireTicket(db, id);
  await auditLook(storage, staff, ticketDeed(stored, "ticket.read"));

  const [ticket] = await withSenders(storage, [stored]);
  if (!ticket) throw noSuchTicket();
  const replies = await listReplies(db, id);
  return {
    ...ticket,
    replies: replies.map((reply) => ({
      ...describeReply(keyring, reply),
      staffName: reply.staffName,
    })),
  };
}
