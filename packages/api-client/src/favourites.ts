import { favouriteRoutes } from "@brierly/shared/routes/favourites";
import type { Subject } from "@brierly/shared/schemas/subject";
import { useMutation, useQueryClient } from "@tanstack/react-query";

import type { DayFilter } from "./events";
import { useApiQuery, type ApiQuery, type QueryOptions } from "./hooks";
import { answerKey, featureKey } from "./keys";
import { useCaller } from "./provider";

interface Starring {
  subject: Subject;
  starred: boolean;
}

const listKey = answerKey(favouriteRoutes.list, {});
const favouritesKey = featureKey(favouriteRoutes.list);

export function useFavourites(): ApiQuery<typeof favouriteRoutes.list> {
  return useApiQuery(favouriteRoutes.list, {}, { keepOffline: true });
}

export function useFavouriteEvents(
  filter: DayFilter,
  options?: QueryOptions<typeof favouriteRoutes.events>,
): ApiQuery<typeof favouriteRoutes.events> {
  return useApiQuery(favouriteRoutes.events, { query: filter }, { keepOffline: true, ...options });
}

/** The star changes at once. Taps reach the server in order, and a refused one is taken back. */
export function useSetFavourite(onError: (error: Error) => void): (starring: Starring) => void {
  const { call } = useCaller();
  const queryClient = useQueryClient();

  function show({ subject, starred }: Starring): void {
    queryClient.setQueryData(listKey, (saved) => {
      const others = saved?.favourites.filter(({ id }) => id !== subject.id) ?? [];
      return { favourites: starred ? [...others, subject] : others };
    });
  }

  const { mutate } = useMutation({
    mutationKey: favouritesKey,
    scope: { id: "favourites" },
    mutationFn: ({ subject: { id }, starred }: Starring) =>
      call(starred ? favouriteRoutes.add : favouriteRoutes.remove, { params: { id } }),
    onMutate: async (starring) => {
      await queryClient.cancelQueries({ queryKey: listKey });
      show(starring);
    },
    onError: (error, { subject, starred }) => {
      show({ subject, starred: !starred });
      onError(error);
    },
    onSettled: () => {
      const isLastTap = queryClient.isMutating({ mutationKey: favouritesKey }) === 1;
      if (isLastTap) void queryClient.invalidateQueries({ queryKey: favouritesKey });
    },
  });
  return mutate;
}
