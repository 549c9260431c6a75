import { useApiPages, type ApiPages } from "@brierly/api-client/hooks";
import { staffTicketRoutes, type QueuedTicket } from "@brierly/shared/routes/staff-tickets";
import { PRIORITY_REPLY_HOURS } from "@brierly/shared/rules/tickets";
import type { TicketStatus } from "@brierly/shared/schemas/ticket";
import { Inbox, SearchX } from "lucide-react";
import type { ReactElement, ReactNode } from "react";

import { polled } from "../lib/api";
import { useNow } from "../lib/time";
import { Empty, Loaded, ShowMore } from "../parts/states";
import { TicketRow } from "./ticket-row";

const PAGE_ROWS = 50;

interface GroupProps {
  title: string;
  order: string;
  tickets: QueuedTicket[];
}

function Group({ title, order, tickets }: GroupProps): ReactElement | null {
  const now = useNow();
  if (tickets.length === 0) return null;
  return (
    <div>
      <header className="queue-heading row spread">
        <h2 className="overline">{title}</h2>
        <span className="caption">{order}</span>
      </header>
      {tickets.map((ticket) => (
        <TicketRow key={ticket.id} ticket={ticket} now={now} />
      ))}
    </div>
  );
}

interface TicketListProps {
  query: ApiPages<typeof staffTicketRoutes.queue>;
  empty: ReactElement;
  children(tickets: QueuedTicket[]): ReactNode;
}

function TicketList({ query, empty, children }: TicketListProps): ReactElement {
  const tickets = query.data?.pages.flatMap((page) => page.tickets) ?? [];
  return (
    <>
      <Loaded query={query}>{() => (tickets.length === 0 ? empty : children(tickets))}</Loaded>
      <ShowMore query={query} />
    </>
  );
}

function OpenGroups({ tickets }: { tickets: QueuedTicket[] }): ReactElement {
  return (
    <>
      <Group
        title="Priority"
        order={`Reply within ${PRIORITY_REPLY_HOURS} hours`}
        tickets={tickets.filter((ticket) => ticket.priority)}
      />
      <Group
        title="Standard"
        order="Oldest first"
        tickets={tickets.filter((ticket) => !ticket.priority)}
      />
    </>
  );
}

export function Queue({ status }: { status: TicketStatus }): ReactElement {
  const query = useApiPages(
    staffTicketRoutes.queue,
    { query: { status, limit: PAGE_ROWS } },
    polled,
  );
  const empty = (
    <Empty icon={Inbox} title={`No ${status} tickets`}>
      This list updates by itself.
    </Empty>
  );
  return (
    <TicketList query={query} empty={empty}>
      {(tickets) =>
        status === "open" ? (
          <OpenGroups tickets={tickets} />
        ) : (
          <Group title={status} order="Newest first" tickets={tickets} />
        )
      }
    </TicketList>
  );
}

export function SearchResults({ text }: { text: string }): ReactElement {
  const query = useApiPages(staffTicketRoutes.search, {
    query: { limit: PAGE_ROWS },
    body: { text },
  });
  const empty = (
    <Empty icon={SearchX} title="No ticket found">
      Tickets are encrypted, so give a number or the whole email address.
    </Empty>
  );
  return (
    <TicketList query={query} empty={empty}>
      {(tickets) => <Group title="Found" order="Newest first" tickets={tickets} />}
    </TicketList>
  );
}
