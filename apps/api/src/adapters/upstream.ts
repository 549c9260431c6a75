import { ApiError } from "@brierly/shared/errors";
import { HOUR_MS, MINUTE_MS } from "@brierly/shared/rules/days";
import type { z } from "zod";

import type { Clock } from "../clock";

export interface UpstreamAnswer {
  status: number;
  body: unknown;
}

/** An outside service. Whatever keeps it from answering is thrown as `upstream_unavailable`. */
export interface Upstream {
  call(url: string, request: RequestInit): Promise<UpstreamAnswer>;
  /** The body of a successful answer. */
  expect<Body>(answer: UpstreamAnswer, schema: z.ZodType<Body>): Body;
}

interface UpstreamOptions {
  name: string;
  clock: Clock;
  timeoutMs: number;
  /** Apple's `Retry-After` is an epoch time in milliseconds, where others give seconds to wait. */
  retryAfter?: "seconds" | "instant";
}

export function unavailable(service: string, reason: string, cause?: unknown): ApiError {
  return new ApiError("upstream_unavailable", `${service} ${reason}.`, { cause });
}

export function createUpstream({ name, clock, timeoutMs, retryAfter }: UpstreamOptions): Upstream {
  let pausedUntil = 0;

  function pauseAsAsked(response: Response): void {
    const now = clock.now().getTime();
    const asked = Number(response.headers.get("Retry-After"));
    const waitMs = retryAfter === "instant" ? asked - now : asked * 1000;
    pausedUntil = now + (waitMs > 0 ? Math.min(waitMs, HOUR_MS) : MINUTE_MS);
  }

  async function exchange(url: string, request: RequestInit): Promise<UpstreamAnswer> {
    const response = await fetch(url, { ...request, signal: AbortSignal.timeout(timeoutMs) });
    if (response.status === 429) pauseAsAsked(response);
    return { status: response.status, body: await response.json().catch(() => undefined) };
  }

  return {
    async call(url, request) {
      if (clock.now().getTime() < pausedUntil) throw unavailable(name, "has asked us to wait");
      try {
        return await exchange(url, request);
      } catch (cause) {
        throw unavailable(name, "did not answer", cause);
      }
    },

    expect({ status, body }, schema) {
      if (status >= 300) throw unavailable(name, `answered with status ${status}`);
      const parsed = schema.safeParse(body);
      if (!parsed.success) throw unavailable(name, "answered in an unknown form", parsed.error);
      return parsed.data;
    },
  };
}
