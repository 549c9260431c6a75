import { hash } from "node:crypto";
import { constants, gzipSync } from "node:zlib";

import { parseAccept } from "hono/utils/accept";

import { requestHeaders, setHeader, type HttpContext } from "./context";

/** Below this, an answer fits one packet anyway. */
const SMALLEST_COMPRESSED = 1400;

interface Encoded {
  content: string | Uint8Array<ArrayBuffer>;
  gzipped: boolean;
}

interface ReadyMade {
  gzip?: Encoded;
  plain?: Encoded;
  tag?: string;
}

/** A service freezes an answer that it will hand out again. Its bytes are kept as long as it is. */
const readyMade = new WeakMap<object, ReadyMade>();

function readyMadeFor(answer: unknown): ReadyMade | undefined {
  if (!(answer instanceof Object) || !Object.isFrozen(answer)) return undefined;
  if (!readyMade.has(answer)) readyMade.set(answer, {});
  return readyMade.get(answer);
}

function acceptsGzip(context: HttpContext): boolean {
  const encodings = parseAccept(String(requestHeaders(context)["accept-encoding"] ?? ""));
  return encodings.some(({ type, q: weight }) => type === "gzip" && weight > 0);
}

/** Bytes are copied out of Node's buffers, each of which would keep a larger one alive. */
function encode(answer: unknown, mayGzip: boolean, level = constants.Z_BEST_SPEED): Encoded {
  const text = JSON.stringify(answer);
  const gzipped = mayGzip && text.length >= SMALLEST_COMPRESSED;
  return { content: gzipped ? new Uint8Array(gzipSync(text, { level })) : text, gzipped };
}

function encodeToKeep(answer: unknown, mayGzip: boolean): Encoded {
  const { content, gzipped } = encode(answer, mayGzip, constants.Z_DEFAULT_COMPRESSION);
  return { content: new Uint8Array(Buffer.from(content)), gzipped };
}

function send(context: HttpContext, { content, gzipped }: Encoded): Response {
  if (gzipped) setHeader(context, "Content-Encoding", "gzip");
  return context.body(content, 200, { "Content-Type": "application/json" });
}

/** Lets the caller store the answer, and says whether they have it already. */
function offerTag(context: HttpContext, tag: string): boolean {
  setHeader(context, "Cache-Control", "no-cache");
  setHeader(context, "Vary", "Accept-Encoding, Authorization");
  setHeader(context, "ETag", `W/${tag}`);
  return requestHeaders(context)["if-none-match"]?.includes(tag) ?? false;
}

/** Only a guest's answer gets an ETag: a member's must not outlast a sign-out in an HTTP cache. */
export function answerJson(context: HttpContext, answer: unknown, isGuest: boolean): Response {
  const mayGzip = acceptsGzip(context);
  const ready = readyMadeFor(answer);
  if (!ready) return send(context, encode(answer, mayGzip));

  if (isGuest) {
    ready.tag ??= `"${hash("sha1", JSON.stringify(answer), "base64url")}"`;
    if (offerTag(context, ready.tag)) return context.body(null, 304);
  }
  const form = mayGzip ? "gzip" : "plain";
  ready[form] ??= encodeToKeep(answer, mayGzip);
  return send(context, ready[form]);
}
