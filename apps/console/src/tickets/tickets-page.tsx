import { MOST_OVERDUE_COUNTED } from "@brierly/shared/routes/staff-tickets";
import { ticketStatuses, type TicketStatus } from "@brierly/shared/schemas/ticket";
import { capitalise, formatCount } from "@brierly/shared/text";
import { format } from "date-fns";
import { MessagesSquare } from "lucide-react";
import { useState, type ReactElement } from "react";

import { useNow } from "../lib/time";
import { Page } from "../parts/page";
import { SearchBox } from "../parts/search-box";
import { Empty } from "../parts/states";
import { useTicketCounts } from "./queries";
import { Queue, SearchResults } from "./queue";
import { Thread } from "./thread";

function Summary(): ReactElement | null {
  const counts = useTicketCounts();
  const now = useNow();
  if (!counts) return null;
  const overdue =
    formatCount(counts.overdue) + (counts.overdue === MOST_OVERDUE_COUNTED ? "+" : "");
  return (
    <p>
      {formatCount(counts.open)} open ·{" "}
      <span className={counts.overdue > 0 ? "danger" : undefined}>{overdue} overdue</span> ·{" "}
      {format(now, "EEEE d MMMM, HH:mm")}
    </p>
  );
}

export function TicketsPage({ ticketId }: { ticketId?: string }): ReactElement {
  const [status, setStatus] = useState<TicketStatus>("open");
  const [typed, setTyped] = useState("");
  const counts = useTicketCounts();
  const search = typed.trim();

  function show(chosen: TicketStatus): void {
    setStatus(chosen);
    setTyped("");
  }

  return (
    <Page
      title="Tickets"
      beside={<Summary />}
      actions={
        <SearchBox label="Search by number or exact email" value={typed} onChange={setTyped} />
      }
    >
      <div className="tickets" data-reading={ticketId !== undefined} data-searching={search !== ""}>
        <div className="queue stack">
          <div className="segments" role="group" aria-label="Status">
            {ticketStatuses.map((each) => (
              <button
                key={each}
                type="button"
                aria-pressed={each === status && !search}
                onClick={() => show(each)}
              >
                {capitalise(each)} {counts && formatCount(counts[each])}
              </button>
            ))}
          </div>
          <section className="card pane" aria-label="Queue">
            {search ? <SearchResults text={search} /> : <Queue status={status} />}
          </section>
        </div>
        <section className="card pane thread" aria-label="Ticket">
          {ticketId ? (
            <Thread key={ticketId} id={ticketId} />
          ) : (
            <Empty icon={MessagesSquare} title="Choose a ticket">
              The most urgent one is at the top of the queue.
            </Empty>
          )}
        </section>
      </div>
    </Page>
  );
}
