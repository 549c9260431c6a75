import { EventEmitter } from "node:events";

import { run, type WorkerEvents } from "graphile-worker";

import type { Dependencies } from "../dependencies";
import { createPresence } from "./presence";
import { queueJob } from "./queue";
import { runnerOptions } from "./runner-options";

const TICK_MS = 5000;

export interface RunningWorker {
  /** Lets the jobs under way finish. */
  stop(): Promise<void>;
}

export async function startWorker(dependencies: Dependencies): Promise<RunningWorker> {
  const { db, logger, settings } = dependencies;
  const presence = createPresence(settings.DATABASE_URL);
  const events: WorkerEvents = new EventEmitter();
  const workerId = new Promise<string>((resolve) => {
    events.once("pool:create", ({ workerPool }) => resolve(workerPool.id));
  });

  async function tick(): Promise<void> {
    try {
      await presence.patrol(await workerId);
      await queueJob(db, "sweep", {}, { key: "sweep", lane: "sweep", priority: -1 });
    } catch (error) {
      logger.error({ err: error }, "the worker could not reach its queue");
    }
  }

  const concurrency = settings.WORKER_CONCURRENCY;
  const runner = await run({ ...runnerOptions(dependencies), concurrency, events });
  let lastTick = tick();
  const ticker = setInterval(() => (lastTick = tick()), TICK_MS);

  return {
    async stop() {
      clearInterval(ticker);
      await lastTick;
      await runner.stop();
      await presence.close();
    },
  };
}
