import type { MiddlewareHandler } from "hono";

/** Lets a test or the developer panel get between the server and a stand-in. */
export interface Interference {
  middleware: MiddlewareHandler;
  /** Null restores normal service. */
  set(handler: MiddlewareHandler | null): void;
}

export const outage: MiddlewareHandler = async (context) =>
  context.text("Service Unavailable", 503);

export function createInterference(): Interference {
  let current: MiddlewareHandler | null = null;
  return {
    middleware: (context, next) => (current ? current(context, next) : next()),
    set(handler) {
      current = handler;
    },
  };
}
