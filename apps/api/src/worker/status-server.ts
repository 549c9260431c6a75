import { Hono } from "hono";
import type { Registry } from "prom-client";

import type { Dependencies } from "../dependencies";
import type { HttpEnv } from "../http/context";
import { answerFailure } from "../http/failures";
import { listen, portTaken, type RunningServer } from "../http/listen";
import { mountEndpoints } from "../http/mount";
import { OperatorError } from "../operator-error";
import { operationsEndpoints } from "../routes/operations";
import { requireTls } from "../settings/tls";

/** Health, readiness and metrics as a server answers them, for a worker that was given a port. */
export async function serveWorkerStatus(
  dependencies: Dependencies,
  metrics: Registry,
): Promise<RunningServer | undefined> {
  const { settings, logger } = dependencies;
  const { HOST: host, WORKER_PORT: port } = settings;
  if (port === undefined) return undefined;

  const app = new Hono<HttpEnv>();
  mountEndpoints(app, dependencies, operationsEndpoints(dependencies, metrics, []));
  app.onError((error, context) => answerFailure(error, context, logger));

  const tls = requireTls(settings);
  const server = await listen(app, { host, port, tls }).catch((error: unknown) => {
    throw error instanceof OperatorError ? portTaken(port, "WORKER_PORT") : error;
  });
  logger.info({ host, port: server.port, tls: tls !== undefined }, "worker listening");
  return server;
}
