import type { SportEvent } from "@brierly/shared/schemas/event";
import { capitalise, joinDetails } from "@brierly/shared/text";
import { Radio, TriangleAlert } from "lucide-react";
import type { ReactElement } from "react";
import { Link } from "wouter";

import { formatDay, formatMoment } from "../../lib/time";
import { Badge } from "../../parts/badge";
import { Titled } from "../../parts/card";

export function EventTitle({ event }: { event: SportEvent }): ReactElement {
  const start = event.timeConfirmed
    ? formatMoment(event.startsAt)
    : `${formatDay(event.date)}, no time`;
  return (
    <Titled
      title={`${event.homeName} v ${event.awayName}`}
      detail={joinDetails(event.competition, start)}
    />
  );
}

export function EventBadge({
  event: { status, awaitingResult },
}: {
  event: SportEvent;
}): ReactElement {
  if (awaitingResult) return <Badge tone="warning" icon={TriangleAlert} label="Awaiting result" />;
  if (status === "live") return <Badge solid tone="danger" icon={Radio} label="Live" />;
  return <Badge label={capitalise(status)} />;
}

export function EventLinks({
  events,
  chosenId,
}: {
  events: SportEvent[];
  chosenId?: string;
}): ReactElement {
  return (
    <div className="rows">
      {events.map((event) => (
        <Link
          key={event.id}
          href={`/events/${event.id}`}
          className="choice"
          aria-current={event.id === chosenId}
        >
          <EventTitle event={event} />
          {event.scoreHome !== null && (
            <strong className="unbroken">
              {event.scoreHome}–{event.scoreAway}
            </strong>
          )}
          <EventBadge event={event} />
        </Link>
      ))}
    </div>
  );
}
