import type { z } from "zod";

import type { ErrorCode } from "./errors";
import type { Feature } from "./tiers";

/** Who may call a route. A `guest` route also reads a member's session when one is sent. */
export type Access = "public" | "guest" | "member" | "feed" | "agent" | "operator";

export type RateGroup = "signIn" | "read" | "write" | "costly" | "feed";

/** One HTTP call, described once for the server, its OpenAPI page, the clients and the tests. */
export interface Route {
  method: "get" | "post" | "put" | "patch" | "delete";
  /** With parameters in braces: `/analyses/{id}`. */
  path: string;
  summary: string;
  /** `member` unless stated. */
  access?: Access;
  /** Members whose tier lacks this feature get `tier_required`. */
  feature?: Feature;
  /** `read` for a GET and `write` for the rest, unless stated. */
  rateGroup?: RateGroup;
  /** The member body limit unless stated. */
  maxBodyBytes?: number;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** The body is a file, which the handler streams and limits once the caller is known. */
  fileBody?: true;
  /** Absent when the answer is 204. */
  response?: z.ZodType;
  /** The media type of an answer that is text rather than JSON. */
  textResponse?: "text/csv" | "text/html" | "text/plain";
  /** How long a client waits for a large answer, in place of its usual limit. */
  timeoutMs?: number;
  /** Refusals particular to this route. */
  errors?: readonly ErrorCode[];
}

export function defineRoute<const R extends Route>(route: R): R {
  return route;
}

type InputPart = "params" | "query" | "body";

/** What a caller passes. */
export type RouteInput<R extends Route> = { [Part in InputPart & keyof R]: z.input<R[Part]> };

/** What a handler receives, checked and with defaults filled in. */
export type ParsedInput<R extends Route> = { [Part in InputPart & keyof R]: z.output<R[Part]> };

export type RouteAnswer<R extends Route> = R extends { response: infer Schema }
  ? z.output<Schema>
  : void;

/** The path as routers write it: `/analyses/:id`. */
export function routerPath(route: Route): string {
  return route.path.replaceAll(/\{(\w+)\}/g, ":$1");
}
