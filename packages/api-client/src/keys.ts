import type { Route, RouteAnswer, RouteInput } from "@brierly/shared/route";
import type { DataTag, InfiniteData, QueryKey } from "@tanstack/react-query";

/** A feature is a path's first segment: this key covers `/follows` and `/follows/{id}` alike. */
export function featureKey(route: Route): QueryKey {
  return [route.path.split("/")[1]];
}

/** Covers every cached answer of one route. */
export function routeKey(route: Route): QueryKey {
  return [...featureKey(route), route.path];
}

export function answerKey<R extends Route>(
  route: R,
  input: RouteInput<R>,
): DataTag<QueryKey, RouteAnswer<R>> {
  const key: QueryKey = [...routeKey(route), input];
  return key as DataTag<QueryKey, RouteAnswer<R>>;
}

export function pagesKey<R extends Route>(
  route: R,
  input: RouteInput<R>,
): DataTag<QueryKey, InfiniteData<RouteAnswer<R>>> {
  const key: QueryKey = [...routeKey(route), input, "pages"];
  return key as DataTag<QueryKey, InfiniteData<RouteAnswer<R>>>;
}

export function isKeyOf(key: QueryKey, routes: readonly Route[]): boolean {
  return routes.some((route) => route.path === key[1]);
}
