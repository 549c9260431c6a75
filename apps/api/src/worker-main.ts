import { exitWithFailure } from "./operator-error";
import { askedToStop, createMetrics, openDependencies, outliveDatabaseOutages } from "./production";
import { readSettings } from "./settings";
import { loadEnvironment } from "./settings/environment";
import { startWorker } from "./worker/start-worker";
import { serveWorkerStatus } from "./worker/status-server";

async function work(): Promise<void> {
  const stopRequest = askedToStop();
  const dependencies = await openDependencies(readSettings(loadEnvironment()));
  outliveDatabaseOutages(dependencies.logger);

  const metrics = createMetrics(dependencies);
  const statusServer = await serveWorkerStatus(dependencies, metrics);
  const worker = await startWorker(dependencies, metrics);
  dependencies.logger.info("worker started");

  await stopRequest;
  await worker.stop();
  await statusServer?.close();
  await dependencies.close();
  dependencies.logger.info("worker stopped");
  // An open channel to the server that started this process would keep it alive.
  if (process.connected) process.disconnect();
}

await work().catch(exitWithFailure);
