import { fork } from "node:child_process";
import { once } from "node:events";

import type { Dependencies } from "@brierly/api/dependencies";
import type { Environment } from "@brierly/api/settings/environment";
import { runnerOptions } from "@brierly/api/worker/runner-options";
import { startWorker } from "@brierly/api/worker/start-worker";
import { runOnce } from "graphile-worker";

export interface DevWorker {
  /** For a worker with a clock of its own. */
  setClock?(now: Date): Promise<void>;
  /** For a worker that runs only when asked. */
  runReadyJobs?(): Promise<void>;
  stop?(): Promise<void>;
}

export type WorkerStarter = (
  dependencies: Dependencies,
  environment: Environment,
) => Promise<DevWorker>;

/** Runs jobs only when a test asks, so that the test decides what has happened. */
export const onRequestWorker: WorkerStarter = async (dependencies) => {
  const options = runnerOptions(dependencies);
  return { runReadyJobs: () => runOnce(options) };
};

export const inProcessWorker: WorkerStarter = (dependencies) => startWorker(dependencies);

/** As in production, replays stay off the thread that answers requests. */
export const childProcessWorker: WorkerStarter = async ({ clock }, environment) => {
  const child = fork(new URL("./worker-process.ts", import.meta.url), { env: environment });
  const exited = once(child, "exit");

  async function setClock(now: Date): Promise<void> {
    child.send(now.getTime() - Date.now());
    await Promise.race([once(child, "message"), exited]);
  }

  await Promise.race([once(child, "message"), exited]);
  await setClock(clock.now());
  return {
    setClock,
    async stop() {
      if (child.connected) child.disconnect();
      await exited;
    },
  };
};
