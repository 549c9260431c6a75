import { useApiMutation, useApiQuery } from "@brierly/api-client/hooks";
import { staffTicketRoutes, type StaffThread } from "@brierly/shared/routes/staff-tickets";
import { runningDeadline } from "@brierly/shared/rules/tickets";
import { capitalise } from "@brierly/shared/text";
import { ChevronLeft, RotateCcw } from "lucide-react";
import type { ReactElement } from "react";
import { Link } from "wouter";

import { polled } from "../lib/api";
import { formatMoment, useNow } from "../lib/time";
import { Button } from "../parts/button";
import { Failure } from "../parts/notice";
import { Loaded } from "../parts/states";
import { Messages } from "./messages";
import { ReplyForm } from "./reply-form";
import { Countdown, referenceOf } from "./ticket-row";

function Fact({
  label,
  value,
  alarming,
}: {
  label: string;
  value: string;
  alarming?: boolean;
}): ReactElement {
  return (
    <div>
      <dt className="caption">{label}</dt>
      <dd className={alarming ? "danger" : undefined}>{value}</dd>
    </div>
  );
}

function ThreadHeader({ ticket, now }: { ticket: StaffThread; now: Date }): ReactElement {
  const { tier, period, dueBy } = ticket;
  const deadline = runningDeadline(ticket);
  return (
    <header className="stack">
      <div className="row spread wrap">
        <div>
          <h2>{ticket.subject}</h2>
          <p className="caption">{referenceOf(ticket)}</p>
        </div>
        {deadline && <Countdown deadline={deadline} now={now} />}
      </div>
      <dl className="facts">
        <Fact label="Plan" value={capitalise(period ? `${tier}, ${period}ly` : tier)} />
        <Fact label="Status" value={capitalise(ticket.status)} />
        <Fact label="Opened" value={formatMoment(ticket.createdAt)} />
        <Fact
          label="Due"
          value={dueBy ? formatMoment(dueBy) : "No deadline"}
          alarming={deadline !== null && new Date(deadline) < now}
        />
      </dl>
    </header>
  );
}

function ClosedFooter({ id }: { id: string }): ReactElement {
  const reopen = useApiMutation(staffTicketRoutes.reopen);
  return (
    <footer className="stack">
      <Failure error={reopen.error} />
      <div className="row spread wrap">
        <p className="caption">This ticket is closed. Reopen it to reply.</p>
        <Button
          icon={RotateCcw}
          busy={reopen.isPending}
          onClick={() => reopen.mutate({ params: { id } })}
        >
          Reopen ticket
        </Button>
      </div>
    </footer>
  );
}

export function Thread({ id }: { id: string }): ReactElement {
  const thread = useApiQuery(staffTicketRoutes.read, { params: { id } }, polled);
  const now = useNow();
  return (
    <>
      <Link href="/tickets" className="back-link">
        <ChevronLeft size={18} /> All tickets
      </Link>
      <Loaded query={thread}>
        {({ ticket }) => (
          <>
            <ThreadHeader ticket={ticket} now={now} />
            <Messages ticket={ticket} now={now} />
            {ticket.status === "closed" ? <ClosedFooter id={id} /> : <ReplyForm ticket={ticket} />}
          </>
        )}
      </Loaded>
    </>
  );
}
