import { analysisRoutes } from "@brierly/shared/routes/analyses";
import { eventRoutes } from "@brierly/shared/routes/events";
import { meRoutes } from "@brierly/shared/routes/me";
import { useQueryClient } from "@tanstack/react-query";

import { storeEvent } from "./events";
import {
  useApiMutation,
  useApiQuery,
  type ApiMutation,
  type ApiQuery,
  type QueryOptions,
} from "./hooks";
import { answerKey, isKeyOf, routeKey } from "./keys";

/** An unlock's answer brings these up to date. Any other list may hold the event's lock too. */
const currentAfterUnlock = [
  analysisRoutes.read,
  eventRoutes.list,
  eventRoutes.read,
  meRoutes.read,
  meRoutes.quota,
];

export function useAnalysis(
  id: string,
  options?: QueryOptions<typeof analysisRoutes.read>,
): ApiQuery<typeof analysisRoutes.read> {
  return useApiQuery(analysisRoutes.read, { params: { id } }, { keepOffline: true, ...options });
}

export function useQuota(): ApiQuery<typeof meRoutes.quota> {
  return useApiQuery(meRoutes.quota, {}, { keepOffline: true });
}

export function useUnlock(): ApiMutation<typeof analysisRoutes.unlock> {
  const queryClient = useQueryClient();
  return useApiMutation(analysisRoutes.unlock, {
    refreshes: [],
    onSuccess: ({ analysis, quota }, input) => {
      queryClient.setQueryData(answerKey(analysisRoutes.read, input), { analysis });
      queryClient.setQueryData(answerKey(meRoutes.quota, {}), quota);
      storeEvent(queryClient, analysis.event);
      void queryClient.invalidateQueries({
        predicate: ({ queryKey }) => !isKeyOf(queryKey, currentAfterUnlock),
      });
    },
    onError: () => void queryClient.invalidateQueries({ queryKey: routeKey(meRoutes.quota) }),
  });
}
