import { ApiError } from "@brierly/shared/errors";
import type { Route, RouteAnswer, RouteInput } from "@brierly/shared/route";
import { routeUrl, type UrlParts } from "@brierly/shared/route-url";
import { errorAnswerSchema } from "@brierly/shared/schemas/error";
import { TIER_HEADER } from "@brierly/shared/tiers";

import { UnreachableError, type Api, type CallOptions } from "./api";

const SLOW_CALL_MS = 10_000;

export interface HttpApiSettings {
  baseUrl: string;
  fetch?: (url: string, init: RequestInit) => Promise<Response> | Response;
  timeoutMs?: number;
}

interface Answer {
  ok: boolean;
  content: unknown;
}

export function createHttpApi(settings: HttpApiSettings): Api {
  const { fetch: send = fetch, timeoutMs = SLOW_CALL_MS } = settings;
  const baseUrl = settings.baseUrl.replace(/\/$/, "");
  let serverClockLeadMs = 0;

  async function exchange(
    route: Route,
    input: UrlParts & { body?: unknown },
    { token, signal, onTier }: CallOptions,
  ): Promise<Answer> {
    const headers: Record<string, string> = {};
    if (token) headers.Authorization = `Bearer ${token}`;
    if (route.body) headers["Content-Type"] = "application/json";

    const response = await send(baseUrl + routeUrl(route, input), {
      method: route.method.toUpperCase(),
      headers,
      body: route.body ? JSON.stringify(input.body) : undefined,
      signal,
    });

    const serverTime = response.headers.get("X-Server-Time");
    if (serverTime) serverClockLeadMs = Number(serverTime) - Date.now();
    const tier = response.headers.get(TIER_HEADER);
    if (tier) onTier?.(tier);

    const isText = response.status === 204 || (response.ok && route.textResponse !== undefined);
    return { ok: response.ok, content: isText ? await response.text() : await response.json() };
  }

  async function exchangeInTime(
    route: Route,
    input: object,
    options: CallOptions,
  ): Promise<Answer> {
    const deadline = new AbortController();
    const abort = (): void => deadline.abort();
    const timer = setTimeout(abort, route.timeoutMs ?? timeoutMs);
    options.signal?.addEventListener("abort", abort);
    try {
      return await exchange(route, input, { ...options, signal: deadline.signal });
    } catch (cause) {
      if (options.signal?.aborted) throw cause;
      throw new UnreachableError("The server did not answer.", { cause });
    } finally {
      clearTimeout(timer);
      options.signal?.removeEventListener("abort", abort);
    }
  }

  return {
    baseUrl,
    now: () => new Date(Date.now() + serverClockLeadMs),
    assumeClockLead(leadMs) {
      serverClockLeadMs = leadMs;
    },
    async call<R extends Route>(route: R, input: RouteInput<R>, options: CallOptions = {}) {
      const { ok, content } = await exchangeInTime(route, input, options);
      if (ok) return (route.response ? content : undefined) as RouteAnswer<R>;

      // An answer in another shape came from something in between, and must sign nobody out.
      const refusal = errorAnswerSchema.safeParse(content);
      if (!refusal.success) throw new UnreachableError("The answer was not from our server.");
      throw new ApiError(refusal.data.error.code, refusal.data.error.message);
    },
  };
}
