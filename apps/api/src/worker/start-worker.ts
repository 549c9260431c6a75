import { EventEmitter } from "node:events";
import { setTimeout as pause } from "node:timers/promises";

import { run, type Runner, type Worker, type WorkerEvents } from "graphile-worker";
import { Registry } from "prom-client";

import type { Dependencies } from "../dependencies";
import { observeJobs } from "./metrics";
import { createPresence, type OwnWork, type Presence } from "./presence";
import { queueJob } from "./queue";
import { jobsByRunner, runnerOptions } from "./runner-options";

const TICK_MS = 5000;
const RETRY_MS = 1000;

export interface RunningWorker {
  /** Lets the jobs under way finish. */
  stop(): Promise<void>;
}

function trackOwnWork(events: WorkerEvents): OwnWork {
  const runnerIds: string[] = [];
  const runningJobIds = new Set<number>();
  events.on("pool:create", ({ workerPool }) => runnerIds.push(workerPool.id));
  events.on("job:start", ({ job }) => runningJobIds.add(Number(job.id)));
  events.on("job:complete", ({ job }) => runningJobIds.delete(Number(job.id)));
  return { runnerIds, runningJobIds };
}

/** A runner whose first look at the queue fails never recovers, so that must fail the start. */
function untilEachHasLooked(events: WorkerEvents): Promise<void> {
  const runnerIds = new Set<string>();
  return new Promise((resolve, reject) => {
    function note({ worker }: { worker: Worker }): void {
      runnerIds.add(worker.workerPool.id);
      if (runnerIds.size === jobsByRunner.length) resolve();
    }
    events.on("worker:getJob:empty", note).on("job:start", note);
    events.on("worker:getJob:error", ({ error }) => reject(error));
  });
}

async function startRunners(dependencies: Dependencies, events: WorkerEvents): Promise<Runner[]> {
  const concurrency = dependencies.settings.WORKER_CONCURRENCY;
  const starting = jobsByRunner.map((names) =>
    run({ ...runnerOptions(dependencies, names), concurrency, events }),
  );
  const [runners] = await Promise.all([Promise.all(starting), untilEachHasLooked(events)]);
  return runners;
}

/** Answers with how long to wait before the next. */
async function tick({ db, logger }: Dependencies, presence: Presence): Promise<number> {
  try {
    await presence.patrol();
    await queueJob(db, "sweep", {}, { key: "sweep", lane: "sweep", priority: -1 });
    return TICK_MS;
  } catch (error) {
    logger.error({ err: error }, "the worker could not reach its queue");
    return RETRY_MS;
  }
}

export async function startWorker(
  dependencies: Dependencies,
  metrics: Registry = new Registry(),
): Promise<RunningWorker> {
  const events: WorkerEvents = new EventEmitter();
  const presence = createPresence(dependencies.settings.DATABASE_URL, trackOwnWork(events));
  observeJobs(events, metrics);
  const runners = await startRunners(dependencies, events);

  const stopping = new AbortController();
  const { signal } = stopping;
  async function tickUntilStopped(): Promise<void> {
    while (!signal.aborted) {
      const waitMs = await tick(dependencies, presence);
      await pause(waitMs, undefined, { signal }).catch(() => {});
    }
  }
  const ticking = tickUntilStopped();

  return {
    async stop() {
      // It stays present until its last job has ended, or another worker would start that job again.
      await Promise.allSettled(runners.map((runner) => runner.stop()));
      stopping.abort();
      await ticking;
      await presence.close();
    },
  };
}
