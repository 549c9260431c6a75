import { ApiError } from "@brierly/shared/errors";
import { ticketRoutes } from "@brierly/shared/routes/tickets";
import { dueTimeFor } from "@brierly/shared/rules/tickets";
import type { NewTicket, TicketThread } from "@brierly/shared/schemas/ticket";

import { fake, type FakeEndpoint } from "./fake-router";
import type { FakeMember, FakeState } from "./fake-state";
import { fixedId } from "./sample-events";

export function fakeTickets({ nextNumber }: FakeState): FakeEndpoint[] {
  function open({ user, tickets }: FakeMember, text: NewTicket): TicketThread {
    const now = new Date();
    const dueBy = dueTimeFor(user.tier, now)?.toISOString() ?? null;
    const ticket: TicketThread = {
      ...text,
      id: fixedId(8, nextNumber()),
      number: 1001 + tickets.length,
      userId: user.id,
      priority: dueBy !== null,
      status: "open",
      statusSince: now.toISOString(),
      createdAt: now.toISOString(),
      dueBy,
      answeredAt: null,
      replies: [],
    };
    tickets.unshift(ticket);
    return ticket;
  }

  function find({ tickets }: FakeMember, id: string): TicketThread {
    const ticket = tickets.find((own) => own.id === id);
    if (!ticket) throw new ApiError("not_found", "There is no such ticket.");
    return ticket;
  }

  return [
    fake(ticketRoutes.create, ({ member, body }) => ({ ticket: open(member, body) })),
    fake(ticketRoutes.list, ({ member }) => ({
      tickets: member.tickets,
      nextCursor: null,
    })),
    fake(ticketRoutes.read, ({ member, params }) => ({ ticket: find(member, params.id) })),
    fake(ticketRoutes.reply, ({ member, params, body }) => {
      const ticket = find(member, params.id);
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
