import { Command } from "commander";

import { createApp } from "./http/app";
import { listen } from "./http/listen";
import { exitWithFailure } from "./operator-error";
import { askedToStop, createMetrics, openDependencies } from "./production";
import { readSettings } from "./settings";
import { loadEnvironment } from "./settings/environment";
import { requireTls } from "./settings/tls";
import { superviseWorker } from "./worker/worker-process";

async function serve(options: { worker: boolean }): Promise<void> {
  const stopRequest = askedToStop();
  const settings = readSettings(loadEnvironment());
  const tls = requireTls(settings);
  const dependencies = await openDependencies(settings);
  const { logger } = dependencies;

  const app = createApp(dependencies, createMetrics(dependencies));
  const server = await listen(app, { host: settings.HOST, port: settings.PORT, tls });
  logger.info({ host: settings.HOST, port: server.port, tls: tls !== undefined }, "listening");

  const workerEntry = new URL("./worker-main.js", import.meta.url);
  const worker = options.worker ? superviseWorker(workerEntry, logger) : undefined;

  await stopRequest;
  await Promise.all([server.close(), worker?.stop()]);
  await dependencies.close();
  logger.info("stopped");
}

await new Command("brierly-server")
  .description("Serve the API and the staff console.")
  .option("--no-worker", "leave jobs to workers that run elsewhere")
  .action(serve)
  .parseAsync()
  .catch(exitWithFailure);
