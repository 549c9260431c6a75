import type { HttpBindings } from "@hono/node-server";
import type { Context } from "hono";

export interface HttpEnv {
  Bindings: HttpBindings;
  Variables: { requestId: string };
}

export type HttpContext = Context<HttpEnv>;

export function bearerToken(context: HttpContext): string | undefined {
  return context.req.header("Authorization")?.match(/^Bearer +(\S+)$/i)?.[1];
}

/** Behind a proxy, only the last forwarded address is the proxy's word rather than the caller's. */
export function callerAddress(context: HttpContext, behindProxy: boolean): string {
  const forwarded = behindProxy ? context.req.header("X-Forwarded-For") : undefined;
  return forwarded?.split(",").at(-1)?.trim() ?? context.env.incoming.socket.remoteAddress ?? "";
}
