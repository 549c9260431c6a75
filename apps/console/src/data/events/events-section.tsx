import { useApiPages } from "@brierly/api-client/hooks";
import { staffDataRoutes } from "@brierly/shared/routes/staff-data";
import { dayField, sportField } from "@brierly/shared/schemas/fields";
import { CalendarDays, PencilLine, Plus } from "lucide-react";
import { useState, type ReactElement } from "react";
import { useLocation } from "wouter";

import { api, polled } from "../../lib/api";
import { isoDay, ownTimezone } from "../../lib/time";
import { Button } from "../../parts/button";
import { Card } from "../../parts/card";
import { Dialog } from "../../parts/dialog";
import { Input, Select, sportOptions } from "../../parts/fields";
import { Empty, Loaded, ShowMore } from "../../parts/states";
import { EventEditor } from "./event-editor";
import { EventLinks } from "./event-links";
import { FixtureForm } from "./fixture-form";

export function EventsSection({ eventId }: { eventId?: string }): ReactElement {
  const [, navigate] = useLocation();
  const [day, setDay] = useState(() => isoDay(api.now()));
  const [sport, setSport] = useState("");
  const [isAdding, setAdding] = useState(false);
  const query = {
    date: dayField.safeParse(day).data,
    sport: sportField.safeParse(sport).data,
    tz: ownTimezone,
  };
  const list = useApiPages(staffDataRoutes.events, { query }, polled);
  const events = list.data?.pages.flatMap((page) => page.events) ?? [];

  function showAdded(id: string, date: string): void {
    setAdding(false);
    setDay(date);
    navigate(`/events/${id}`);
  }

  return (
    <>
      <Card title="Events" aside={`Times are in ${ownTimezone}`}>
        <div className="fields">
          <Input
            label="Day"
            type="date"
            value={day}
            onChange={(event) => setDay(event.target.value)}
          />
          <Select
            label="Sport"
            options={[["", "All sports"], ...sportOptions]}
            value={sport}
            onChange={(event) => setSport(event.target.value)}
          />
          <Button variant="tinted" icon={Plus} onClick={() => setAdding(true)}>
            Add a fixture
          </Button>
        </div>
        <Loaded query={list}>
          {() =>
            events.length > 0 ? (
              <EventLinks events={events} chosenId={eventId} />
            ) : (
              <Empty icon={CalendarDays} title="No events on this day">
                Choose another day, or add a fixture.
              </Empty>
            )
          }
        </Loaded>
        <ShowMore query={list} />
      </Card>
      {eventId ? (
        <EventEditor key={eventId} id={eventId} />
      ) : (
        <div className="card">
          <Empty icon={PencilLine} title="Choose an event">
            Enter its live score, correct its result, or move, postpone or cancel it.
          </Empty>
        </div>
      )}
      {isAdding && (
        <Dialog title="Add a fixture" onClose={() => setAdding(false)}>
          <FixtureForm day={day} onAdded={showAdded} />
        </Dialog>
      )}
    </>
  );
}
