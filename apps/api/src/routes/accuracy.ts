import { Readable } from "node:stream";

import { accuracyRoutes } from "@brierly/shared/routes/accuracy";

import type { Dependencies } from "../dependencies";
import { endpoint, type Endpoint } from "../http/endpoint";
import { exportForecasts } from "../services/accuracy/export";
import { readAccuracy, readPastForecasts } from "../services/accuracy/read";

export function accuracyEndpoints(dependencies: Dependencies): Endpoint[] {
  return [
    endpoint(accuracyRoutes.read, ({ member, query }) =>
      readAccuracy(dependencies, member, query.sport),
    ),
    endpoint(accuracyRoutes.forecasts, ({ member, query }) =>
      readPastForecasts(dependencies, member, query),
    ),
    endpoint(accuracyRoutes.csv, async ({ member, query, context }) => {
      const file = Readable.from(exportForecasts(dependencies, member, query), {
        objectMode: false,
      });
      file.on("error", (error) => dependencies.logger.error({ err: error }, "export failed"));
      return context.body(Readable.toWeb(file) as ReadableStream, 200, {
        "Content-Type": "text/csv; charset=utf-8",
      });
    }),
  ];
}
