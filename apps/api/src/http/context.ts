import type { IncomingHttpHeaders } from "node:http";

import type { HttpBindings } from "@hono/node-server";
import type { Context } from "hono";

export interface HttpEnv {
  Bindings: HttpBindings;
  Variables: { requestId: string };
}

export type HttpContext = Context<HttpEnv>;

/** Node's own headers, here and in `setHeader`, cost far less than the Fetch API's that Hono builds. */
export function requestHeaders(context: HttpContext): IncomingHttpHeaders {
  return context.env.incoming.headers;
}

/** A handler's `context.header` wins over this. */
export function setHeader(context: HttpContext, name: string, value: string): void {
  context.env.outgoing.setHeader(name, value);
}

export function bearerToken(context: HttpContext): string | undefined {
  return requestHeaders(context).authorization?.match(/^Bearer +(\S+)$/i)?.[1];
}

/** Behind a proxy, only the last forwarded address is the proxy's word rather than the caller's. */
export function callerAddress(context: HttpContext, behindProxy: boolean): string {
  const forwarded = behindProxy ? context.req.header("X-Forwarded-For") : undefined;
  return forwarded?.split(",").at(-1)?.trim() ?? context.env.incoming.socket.remoteAddress ?? "";
}
