import { exitWithFailure } from "./operator-error";
import { askedToStop, openDependencies } from "./production";
import { readSettings } from "./settings";
import { loadEnvironment } from "./settings/environment";
import { startWorker } from "./worker/start-worker";

async function work(): Promise<void> {
  const stopRequest = askedToStop();
  const dependencies = await openDependencies(readSettings(loadEnvironment()));
  const worker = await startWorker(dependencies);
  dependencies.logger.info("worker started");

  await stopRequest;
  await worker.stop();
  await dependencies.close();
  // An open channel to the server that started this process would keep it alive.
  if (process.connected) process.disconnect();
}

await work().catch(exitWithFailure);
