import { accuracyRoutes, type ForecastsQuery } from "@brierly/shared/routes/accuracy";
import type { SportId } from "@brierly/shared/sports";

import { useApiPages, useApiQuery, type ApiPages, type ApiQuery } from "./hooks";

const PAGE_ROWS = 50;

export function useAccuracy(
  sport: SportId | undefined,
  subscribed = true,
): ApiQuery<typeof accuracyRoutes.read> {
  return useApiQuery(accuracyRoutes.read, { query: { sport } }, { keepOffline: true, subscribed });
}

export function usePastForecasts(query: ForecastsQuery): ApiPages<typeof accuracyRoutes.forecasts> {
  return useApiPages(accuracyRoutes.forecasts, { query: { ...query, limit: PAGE_ROWS } });
}
