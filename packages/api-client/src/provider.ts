import type { Route, RouteAnswer, RouteInput } from "@brierly/shared/route";
import { hasFeature, type Tier } from "@brierly/shared/tiers";
import { QueryClientProvider, type QueryClient } from "@tanstack/react-query";
import { createContext, createElement, useContext, type ReactElement, type ReactNode } from "react";

/** A call made as whoever is signed in. */
export type Call = <R extends Route>(
  route: R,
  input: RouteInput<R>,
  signal?: AbortSignal,
) => Promise<RouteAnswer<R>>;

export interface Caller {
  call: Call;
  /** Null for a guest. */
  tier: Tier | null;
}

const CallerContext = createContext<Caller | null>(null);

interface ApiProviderProps {
  caller: Caller;
  queryClient: QueryClient;
  children: ReactNode;
}

export function ApiProvider({ caller, queryClient, children }: ApiProviderProps): ReactElement {
  const withCaller = createElement(CallerContext, { value: caller }, children);
  return createElement(QueryClientProvider, { client: queryClient }, withCaller);
}

export function useCaller(): Caller {
  const caller = useContext(CallerContext);
  if (!caller) throw new Error("This hook needs an ApiProvider above it.");
  return caller;
}

export function mayCall(tier: Tier | null, route: Route): boolean {
  if ((route.access ?? "member") !== "member") return true;
  if (tier === null) return false;
  return route.feature === undefined || hasFeature(tier, route.feature);
}
