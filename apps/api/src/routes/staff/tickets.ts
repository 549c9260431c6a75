import { staffTicketRoutes, type StaffThread } from "@brierly/shared/routes/staff-tickets";
import type { Staff } from "@brierly/shared/schemas/staff";

import type { Dependencies } from "../../dependencies";
import { endpoint, type Endpoint } from "../../http/endpoint";
import { countTickets } from "../../repositories/ticket-queue";
import { answerTicket, closeTicket, reopenTicket } from "../../services/tickets/answering";
import { findTickets, readQueue, readThread } from "../../services/tickets/queue";

export function staffTicketEndpoints(dependencies: Dependencies): Endpoint[] {
  async function thread(staff: Staff, id: string): Promise<{ ticket: StaffThread }> {
    return { ticket: await readThread(dependencies, staff, id) };
  }

  return [
    endpoint(staffTicketRoutes.queue, ({ query }) => readQueue(dependencies, query)),
    endpoint(staffTicketRoutes.counts, () =>
      countTickets(dependencies.db, dependencies.clock.now()),
    ),
    endpoint(staffTicketRoutes.search, ({ staff, query, body }) =>
      findTickets(dependencies, staff, { query, body }),
    ),
    endpoint(staffTicketRoutes.read, ({ staff, params }) => thread(staff, params.id)),
    endpoint(staffTicketRoutes.reply, async ({ staff, params, body }) => {
      await answerTicket(dependencies, staff, { ...params, ...body });
      return thread(staff, params.id);
    }),
    endpoint(staffTicketRoutes.close, async ({ staff, params, body }) => {
      await closeTicket(dependencies, staff, { ...params, ...body });
      return thread(staff, params.id);
    }),
    endpoint(staffTicketRoutes.reopen, async ({ staff, params }) => {
      await reopenTicket(dependencies, staff, params.id);
      return thread(staff, params.id);
    }),
  ];
}
