import { PassThrough, pipeline, Readable } from "node:stream";
import { constants, createGzip } from "node:zlib";

import { accuracyRoutes } from "@brierly/shared/routes/accuracy";
import { accepts } from "hono/accepts";

import type { Dependencies } from "../dependencies";
import type { HttpContext } from "../http/context";
import { endpoint, type Endpoint } from "../http/endpoint";
import { exportForecasts } from "../services/accuracy/export";
import { readAccuracy, readPastForecasts } from "../services/accuracy/read";

/** Reads the parts no faster than the caller takes them. A failure breaks the connection off. */
function streamCsv(
  { logger }: Dependencies,
  context: HttpContext,
  parts: AsyncIterable<string>,
): Response {
  const encoding = accepts(context, { header: "Accept-Encoding", supports: ["gzip"], default: "" });
  const encoder = encoding ? createGzip({ level: constants.Z_BEST_SPEED }) : new PassThrough();
  pipeline(parts, encoder, (error) => {
    const callerLeft = error?.name === "AbortError";
    if (error && !callerLeft) logger.error({ err: error }, "export failed");
  });
  return context.body(Readable.toWeb(encoder) as ReadableStream, 200, {
    "Content-Type": "text/csv; charset=utf-8",
    ...(encoding && { "Content-Encoding": encoding }),
  });
}

export function accuracyEndpoints(dependencies: Dependencies): Endpoint[] {
  return [
    endpoint(accuracyRoutes.read, ({ member, query }) =>
      readAccuracy(dependencies, member, query.sport),
    ),
    endpoint(accuracyRoutes.forecasts, ({ member, query }) =>
      readPastForecasts(dependencies, member, query),
    ),
    endpoint(accuracyRoutes.csv, async ({ member, query, context }) =>
      streamCsv(dependencies, context, exportForecasts(dependencies, member, query)),
    ),
  ];
}
