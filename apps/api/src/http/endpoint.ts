import type { ParsedInput, Route, RouteAnswer } from "@brierly/shared/route";

import type { HttpContext } from "./context";
import type { Callers } from "./guards";

export type GuardedRoute = Route & { access?: keyof Callers };

type CallerOf<R> = R extends { access: infer Access extends keyof Callers }
  ? Callers[Access]
  : Callers["member"];

/** The checked input, the caller, and Hono's context for headers, cookies and raw bodies. */
export type Call<R extends Route> = ParsedInput<R> & CallerOf<R> & { context: HttpContext };

export interface Endpoint {
  route: GuardedRoute;
  handle(call: object): Promise<unknown>;
}

/** Pairs a route's description with the code that answers it. */
export function endpoint<R extends GuardedRoute>(
  route: R,
  handle: (call: Call<R>) => Promise<RouteAnswer<R> | Response>,
): Endpoint {
  return { route, handle };
}
