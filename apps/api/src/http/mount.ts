import { ApiError } from "@brierly/shared/errors";
import { limits } from "@brierly/shared/limits";
import { routerPath, type Route } from "@brierly/shared/route";
import { featureTiers, hasFeature, type Tier } from "@brierly/shared/tiers";
import type { Handler, Hono, MiddlewareHandler } from "hono";
import { bodyLimit } from "hono/body-limit";

import type { Dependencies } from "../dependencies";
import { callerAddress, requestHeaders, type HttpContext, type HttpEnv } from "./context";
import type { Endpoint } from "./endpoint";
import { guards } from "./guards";
import { readInput } from "./input";
import { answerJson } from "./json-answer";
import { createRateLimits, type RateLimit } from "./rate-limits";

function limitBody({ maxBodyBytes = limits.memberBodyBytes }: Route): MiddlewareHandler<HttpEnv> {
  function refuse(): never {
    throw new ApiError("too_large", `The body may be at most ${maxBodyBytes} bytes.`);
  }
  const limitStream = bodyLimit({ maxSize: maxBodyBytes, onError: refuse });

  // Hono's limit opens the body as a web stream, which only a body of unknown length needs.
  return (context, next) => {
    const headers = requestHeaders(context);
    if (headers["transfer-encoding"]) return limitStream(context, next);
    return Number(headers["content-length"]) > maxBodyBytes ? refuse() : next();
  };
}

function requireFeature({ feature }: Route, tier: Tier = "free"): void {
  if (feature && !hasFeature(tier, feature)) {
    throw new ApiError("tier_required", `This needs the ${featureTiers[feature]} tier.`);
  }
}

function respond(context: HttpContext, route: Route, answer: unknown, isGuest: boolean): Response {
  if (answer instanceof Response) return answer;
  if (!route.response) return context.body(null, 204);
  if (!route.textResponse) return answerJson(context, answer, isGuest);
  return context.body(String(answer), 200, {
    "Content-Type": `${route.textResponse}; charset=utf-8`,
  });
}

function handlerFor(
  dependencies: Dependencies,
  endpoint: Endpoint,
  rateLimit: RateLimit,
): Handler<HttpEnv> {
  const { route } = endpoint;
  const guard = guards[route.access ?? "member"];

  return async (context) => {
    await rateLimit.countAddress(callerAddress(context, dependencies.settings.BEHIND_TLS_PROXY));
    const caller = await guard(dependencies, context);
    if (caller.callerId) await rateLimit.countCaller(caller.callerId);
    requireFeature(route, caller.member?.tier);

    const input = await readInput(route, context);
    const answer = await endpoint.handle(Object.assign(input, caller, { context }));
    return respond(context, route, answer, caller.callerId === undefined);
  };
}

/** Every endpoint passes the same checks: size, rate, caller, tier, then input. */
export function mountEndpoints(
  app: Hono<HttpEnv>,
  dependencies: Dependencies,
  endpoints: readonly Endpoint[],
): void {
  const rateLimits = createRateLimits(dependencies);
  for (const endpoint of endpoints) {
    const { route } = endpoint;
    const reads = route.method === "get";
    const rateLimit = rateLimits[route.rateGroup ?? (reads ? "read" : "write")];
    if (!reads && !route.fileBody) app.on(route.method, routerPath(route), limitBody(route));
    app.on(route.method, routerPath(route), handlerFor(dependencies, endpoint, rateLimit));
  }
}
