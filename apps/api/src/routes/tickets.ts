import { ticketRoutes } from "@brierly/shared/routes/tickets";

import type { Dependencies } from "../dependencies";
import { endpoint, type Endpoint } from "../http/endpoint";
import { addToTicket, listTickets, openTicket, readTicket } from "../services/tickets/own-tickets";

export function ticketEndpoints(dependencies: Dependencies): Endpoint[] {
  return [
    endpoint(ticketRoutes.create, async ({ member, body }) => ({
      ticket: await openTicket(dependencies, member, body),
    })),
    endpoint(ticketRoutes.list, ({ member, query }) => listTickets(dependencies, member, query)),
    endpoint(ticketRoutes.read, async ({ member, params }) => ({
      ticket: await readTicket(dependencies, member, params.id),
    })),
    endpoint(ticketRoutes.reply, async ({ member, params, body }) => ({
      ticket: await addToTicket(dependencies, member, params.id, body.message),
    })),
  ];
}
