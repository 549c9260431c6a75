import type { RouteAnswer } from "@brierly/shared/route";
import { eventRoutes } from "@brierly/shared/routes/events";
import type { SportEvent } from "@brierly/shared/schemas/event";
import type { SportId } from "@brierly/shared/sports";
import { useQueryClient, type InfiniteData, type QueryClient } from "@tanstack/react-query";

import {
  useApiPages,
  useApiQuery,
  type ApiPages,
  type ApiQuery,
  type PagesOptions,
  type QueryOptions,
} from "./hooks";
import { answerKey, routeKey } from "./keys";

export type EventPages = InfiniteData<RouteAnswer<typeof eventRoutes.list>>;

export interface DayFilter {
  date: string;
  sport?: SportId;
  tz: string;
}

export function eventsOf(list: EventPages | undefined): SportEvent[] {
  return list?.pages.flatMap((page) => page.events) ?? [];
}

export function useDayEvents(
  filter: DayFilter,
  options?: PagesOptions<typeof eventRoutes.list>,
): ApiPages<typeof eventRoutes.list> {
  return useApiPages(eventRoutes.list, { query: filter }, { keepOffline: true, ...options });
}

export function useNextEvent(after: DayFilter): ApiQuery<typeof eventRoutes.next> {
  return useApiQuery(eventRoutes.next, { query: after });
}

interface Listing {
  answer: { event: SportEvent };
  updatedAt: number;
}

function newestListing(queryClient: QueryClient, id: string): Listing | undefined {
  let newest: Listing | undefined;
  const lists = queryClient.getQueriesData<EventPages>({ queryKey: routeKey(eventRoutes.list) });
  for (const [key, list] of lists) {
    const event = eventsOf(list).find((listed) => listed.id === id);
    const updatedAt = queryClient.getQueryState(key)?.dataUpdatedAt ?? 0;
    if (event && updatedAt > (newest?.updatedAt ?? 0)) newest = { answer: { event }, updatedAt };
  }
  return newest;
}

/** One event. Its row from a list that has been read stands in until the server answers. */
export function useEvent(
  id: string,
  options?: QueryOptions<typeof eventRoutes.read>,
): ApiQuery<typeof eventRoutes.read> {
  const queryClient = useQueryClient();
  return useApiQuery(
    eventRoutes.read,
    { params: { id } },
    {
      keepOffline: true,
      initialData: () => newestListing(queryClient, id)?.answer,
      initialDataUpdatedAt: () => newestListing(queryClient, id)?.updatedAt,
      ...options,
    },
  );
}

/** Puts a newer copy of an event into every list that holds it, leaving each list's age alone. */
export function storeEvent(queryClient: QueryClient, event: SportEvent): void {
  queryClient.setQueryData(answerKey(eventRoutes.read, { params: { id: event.id } }), { event });

  const lists = queryClient.getQueriesData<EventPages>({ queryKey: routeKey(eventRoutes.list) });
  for (const [key, list] of lists) {
    if (!list || !eventsOf(list).some((listed) => listed.id === event.id)) continue;
    const pages = list.pages.map((page) => ({
      ...page,
      events: page.events.map((listed) => (listed.id === event.id ? event : listed)),
    }));
    const updatedAt = queryClient.getQueryState(key)?.dataUpdatedAt;
    queryClient.setQueryData<EventPages>(key, { ...list, pages }, { updatedAt });
  }
}
