import type { MiddlewareHandler } from "hono";

import type { Clock } from "../clock";
import { setHeader, type HttpEnv } from "./context";

export function standardHeaders(clock: Clock): MiddlewareHandler<HttpEnv> {
  return (context, next) => {
    setHeader(context, "Cache-Control", "no-store");
    setHeader(context, "X-Content-Type-Options", "nosniff");
    setHeader(context, "Strict-Transport-Security", "max-age=31536000");
    // The app goes by this rather than by the phone's clock, which may be wrong.
    setHeader(context, "X-Server-Time", String(clock.now().getTime()));
    return next();
  };
}
