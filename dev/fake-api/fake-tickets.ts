import { ApiError } from "@brierly/shared/errors";
import { ticketRoutes } from "@brierly/shared/routes/tickets";
import { dueTimeFor } from "@brierly/shared/rules/tickets";
import type { NewTicket, TicketThread } from "@brierly/shared/schemas/ticket";
import type { User } from "@brierly/shared/schemas/user";

import { fake, type FakeEndpoint } from "./fake-router";
import type { FakeState } from "./fake-state";
import { fixedId } from "./sample-events";

export function fakeTickets({ nextNumber }: FakeState): FakeEndpoint[] {
  const newestFirst: TicketThread[] = [];
  const ticketsOf = (user: User): TicketThread[] =>
    newestFirst.filter(({ userId }) => userId === user.id);

  function open(user: User, text: NewTicket): TicketThread {
    const now = new Date();
    const dueBy = dueTimeFor(user.tier, now)?.toISOString() ?? null;
    const ticket: TicketThread = {
      ...text,
      id: fixedId(8, nextNumber()),
      number: 1001 + newestFirst.length,
      userId: user.id,
      priority: dueBy !== null,
      status: "open",
      statusSince: now.toISOString(),
      createdAt: now.toISOString(),
      dueBy,
      answeredAt: null,
      replies: [],
    };
    newestFirst.unshift(ticket);
    return ticket;
  }

  function find(user: User, id: string): TicketThread {
    const ticket = ticketsOf(user).find((own) => own.id === id);
    if (!ticket) throw new ApiError("not_found", "There is no such ticket.");
    return ticket;
  }

  return [
    fake(ticketRoutes.create, ({ member, body }) => ({ ticket: open(member.user, body) })),
    fake(ticketRoutes.list, ({ member }) => ({
      tickets: ticketsOf(member.user),
      nextCursor: null,
    })),
    fake(ticketRoutes.read, ({ member, params }) => ({ ticket: find(member.user, params.id) })),
    fake(ticketRoutes.reply, ({ member, params, body }) => {
      const ticket = find(member.user, params.id);
      ticket.replies.push({
        ...body,
        id: fixedId(8, nextNumber()),
        author: "member",
        createdAt: new Date().toISOString(),
      });
      return { ticket };
    }),
  ];
}
