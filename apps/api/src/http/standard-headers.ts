import type { MiddlewareHandler } from "hono";

import type { Clock } from "../clock";

export function standardHeaders(clock: Clock): MiddlewareHandler {
  return (context, next) => {
    context.header("Cache-Control", "no-store");
    context.header("X-Content-Type-Options", "nosniff");
    context.header("Strict-Transport-Security", "max-age=31536000");
    // The app goes by this rather than by the phone's clock, which may be wrong.
    context.header("X-Server-Time", String(clock.now().getTime()));
    return next();
  };
}
