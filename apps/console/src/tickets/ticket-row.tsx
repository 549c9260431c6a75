import type { QueuedTicket } from "@brierly/shared/routes/staff-tickets";
import { HOUR_MS } from "@brierly/shared/rules/days";
import { runningDeadline } from "@brierly/shared/rules/tickets";
import { capitalise } from "@brierly/shared/text";
import { Crown, Timer, TriangleAlert } from "lucide-react";
import type { ReactElement } from "react";
import { Link, useRoute } from "wouter";

import { formatNear, formatSpan } from "../lib/time";
import { Badge } from "../parts/badge";
import { Titled } from "../parts/card";

const URGENT_WITHIN_MS = 4 * HOUR_MS;

interface TicketProps {
  ticket: QueuedTicket;
  now: Date;
}

export function referenceOf({ number, email }: QueuedTicket): string {
  return `#${number} · ${email ?? "No email shared"}`;
}

export function Countdown({ deadline, now }: { deadline: string; now: Date }): ReactElement {
  const left = Date.parse(deadline) - now.getTime();
  if (left < 0) {
    return (
      <Badge solid tone="danger" icon={TriangleAlert} label={`Overdue ${formatSpan(-left)}`} />
    );
  }
  return (
    <Badge
      tone={left < URGENT_WITHIN_MS ? "warning" : "neutral"}
      icon={Timer}
      label={`${formatSpan(left)} left`}
    />
  );
}

function describeWait({ ticket, now }: TicketProps): string {
  const { status, statusSince, answeredAt, createdAt } = ticket;
  if (status !== "open") return `${capitalise(status)} ${formatNear(statusSince, now)}`;
  return `Waiting ${formatSpan(now.getTime() - Date.parse(answeredAt ? statusSince : createdAt))}`;
}

export function TicketRow({ ticket, now }: TicketProps): ReactElement {
  const path = `/tickets/${ticket.id}`;
  const [isOpen] = useRoute(path);
  const deadline = runningDeadline(ticket);
  return (
    <Link href={path} className="ticket-row choice" aria-current={isOpen}>
      <span>
        {ticket.tier === "elite" ? (
          <Badge tone="warning" icon={Crown} label="Elite" />
        ) : (
          <Badge label={capitalise(ticket.tier)} />
        )}
      </span>
      <Titled title={ticket.subject} detail={referenceOf(ticket)} />
      <span className="ticket-timing caption">
        {deadline && <Countdown deadline={deadline} now={now} />}
        {deadline ? `Due ${formatNear(deadline, now)}` : describeWait({ ticket, now })}
      </span>
    </Link>
  );
}
