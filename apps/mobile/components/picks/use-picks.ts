import { useApiPages, type ApiPages } from "@brierly/api-client/hooks";
import { pickRoutes } from "@brierly/shared/routes/picks";
import type { SportEvent } from "@brierly/shared/schemas/event";
import type { SportId } from "@brierly/shared/sports";

import { useLivePolling } from "../../lib/live-polling";

type PicksQuery = ApiPages<typeof pickRoutes.list>;

function eventsIn({ pages }: NonNullable<PicksQuery["data"]>): SportEvent[] {
  const favourites = pages.flatMap(({ picks, selections }) => [
    ...picks,
    ...selections.flatMap(({ legs }) => legs),
  ]);
  return favourites.map(({ event }) => event);
}

/** Reads again once one of the events has started, which takes it off the screen. */
export function usePicks(sport: SportId | undefined, limit: number): PicksQuery {
  const options = { keepOffline: true, ...useLivePolling(eventsIn) };
  return useApiPages(pickRoutes.list, { query: { sport: sport ?? "all", limit } }, options);
}
