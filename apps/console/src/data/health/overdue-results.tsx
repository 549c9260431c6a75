import type { SportEvent } from "@brierly/shared/schemas/event";
import type { ReactElement } from "react";

import { Card } from "../../parts/card";
import { EventLinks } from "../events/event-links";

export function OverdueResults({ events }: { events: SportEvent[] }): ReactElement {
  return (
    <Card title="Overdue results" aside="Should have ended by now, newest first">
      {events.length === 0 ? (
        <p className="muted">Every event that has ended has its result.</p>
      ) : (
        <EventLinks events={events} />
      )}
    </Card>
  );
}
