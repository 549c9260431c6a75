import type { Route, RouteAnswer, RouteInput } from "@brierly/shared/route";
import type { UrlParts } from "@brierly/shared/route-url";
import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryOptions,
  type UseInfiniteQueryResult,
  type UseMutationOptions,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
} from "@tanstack/react-query";

import { answerKey, featureKey, pagesKey } from "./keys";
import { mayCall, useCaller } from "./provider";

export type ApiQuery<R extends Route> = UseQueryResult<RouteAnswer<R>>;
export type ApiPages<R extends Route> = UseInfiniteQueryResult<InfiniteData<RouteAnswer<R>>>;
export type ApiMutation<R extends Route> = UseMutationResult<RouteAnswer<R>, Error, RouteInput<R>>;

type Cursor = string | undefined;
type Tuning = "staleTime" | "refetchInterval" | "placeholderData" | "subscribed";

interface ReadOptions {
  enabled?: boolean;
  /** Saves the answer on the device, to be read offline and after a restart. */
  keepOffline?: boolean;
}

export type QueryOptions<R extends Route> = ReadOptions &
  Pick<UseQueryOptions<RouteAnswer<R>>, Tuning | "initialData" | "initialDataUpdatedAt">;

export type PagesOptions<R extends Route> = ReadOptions &
  Pick<
    UseInfiniteQueryOptions<RouteAnswer<R>, Error, InfiniteData<RouteAnswer<R>>, QueryKey, Cursor>,
    Tuning
  >;

export const keptOffline = { gcTime: Infinity, meta: { keepOffline: true } };

/** Reads a route. It stays idle while the route is above the member's tier, or a guest's. */
export function useApiQuery<R extends Route>(
  route: R,
  input: RouteInput<R>,
  { enabled = true, keepOffline, ...tuning }: QueryOptions<R> = {},
): ApiQuery<R> {
  const { call, tier } = useCaller();
  return useQuery<RouteAnswer<R>>({
    queryKey: answerKey(route, input),
    queryFn: ({ signal }) => call(route, input, signal),
    enabled: enabled && mayCall(tier, route),
    ...(keepOffline && keptOffline),
    ...tuning,
  });
}

function withCursor<Input extends object>(input: Input, cursor: Cursor): Input {
  const { query }: UrlParts = input;
  return { ...input, query: { ...query, cursor } };
}

function nextCursorOf(page: unknown): Cursor {
  return (page as { nextCursor: string | null }).nextCursor ?? undefined;
}

/** Reads a route that takes `cursor` and answers with `nextCursor`, a page at a time. */
export function useApiPages<R extends Route>(
  route: R,
  input: RouteInput<R>,
  { enabled = true, keepOffline, ...tuning }: PagesOptions<R> = {},
): ApiPages<R> {
  const { call, tier } = useCaller();
  return useInfiniteQuery<RouteAnswer<R>, Error, InfiniteData<RouteAnswer<R>>, QueryKey, Cursor>({
    queryKey: pagesKey(route, input),
    queryFn: ({ pageParam, signal }) => call(route, withCursor(input, pageParam), signal),
    initialPageParam: undefined,
    getNextPageParam: nextCursorOf,
    enabled: enabled && mayCall(tier, route),
    ...(keepOffline && keptOffline),
    ...tuning,
  });
}

export type MutationOptions<R extends Route, Snapshot> = Pick<
  UseMutationOptions<RouteAnswer<R>, Error, RouteInput<R>, Snapshot>,
  "onMutate" | "onSuccess" | "onError" | "scope"
> & {
  /** Routes whose features are read again afterwards; the route's own unless given. */
  refreshes?: readonly Route[];
};

export function useApiMutation<R extends Route, Snapshot = unknown>(
  route: R,
  { refreshes = [route], ...handlers }: MutationOptions<R, Snapshot> = {},
): ApiMutation<R> {
  const { call } = useCaller();
  const queryClient = useQueryClient();
  return useMutation<RouteAnswer<R>, Error, RouteInput<R>, Snapshot>({
    mutationFn: (input) => call(route, input),
    onSettled: () => {
      for (const stale of refreshes) {
        void queryClient.invalidateQueries({ queryKey: featureKey(stale) });
      }
    },
    ...handlers,
  });
}
