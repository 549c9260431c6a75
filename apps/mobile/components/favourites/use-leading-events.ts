import { eventsOf } from "@brierly/api-client/events";
import { useFavouriteEvents, useFavourites } from "@brierly/api-client/favourites";
import { indexById } from "@brierly/shared/collections";
import type { SportEvent } from "@brierly/shared/schemas/event";
import { useMemo } from "react";

import { useLivePolling } from "../../lib/live-polling";
import type { DayBrowser } from "../events/use-day-browser";

/** The day's events of the member's favourites, even those beyond the pages loaded so far. */
export function useLeadingEvents({ filter, query }: DayBrowser): SportEvent[] | undefined {
  const hasFavourites = Boolean(useFavourites().data?.favourites.length);
  const listed = useMemo(() => indexById(eventsOf(query.data)), [query.data]);

  // The day's own list keeps the events that it holds up to date.
  const polling = useLivePolling<{ events: SportEvent[] }>(({ events }) =>
    events.filter(({ id }) => !listed.has(id)),
  );
  const { data } = useFavouriteEvents(filter, { ...polling, enabled: hasFavourites });
  const events = hasFavourites ? data?.events : undefined;
  return useMemo(() => events?.map((event) => listed.get(event.id) ?? event), [events, listed]);
}
