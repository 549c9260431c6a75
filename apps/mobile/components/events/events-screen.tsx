import type { ReactElement } from "react";

import { useLeadingEvents } from "../favourites/use-leading-events";
import { SportChips } from "../sport/sport-chips";
import { DateStrip } from "./date-strip";
import { EventList } from "./event-list";
import { EventsBanner } from "./events-banner";
import { EventsHeader } from "./events-header";
import { ListAndDetail } from "./list-and-detail";
import { NoEvents } from "./no-events";
import { useDayBrowser } from "./use-day-browser";

export function EventsScreen(): ReactElement {
  const browser = useDayBrowser("upcoming");
  const { days, filter, query } = browser;
  const favourites = useLeadingEvents(browser);

  return (
    <ListAndDetail events={query.data}>
      {(selection) => (
        <>
          <EventsHeader />
          <SportChips value={filter.sport} onChange={browser.setSport} />
          <DateStrip days={days} value={filter.date} onChange={browser.setDay} />
          <EventList
            key={`${filter.date} ${filter.sport}`}
            {...selection}
            query={query}
            favourites={favourites}
            header={<EventsBanner query={query} />}
            empty={<NoEvents browser={browser} />}
          />
        </>
      )}
    </ListAndDetail>
  );
}
