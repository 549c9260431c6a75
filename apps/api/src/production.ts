import type { Logger } from "pino";
import { collectDefaultMetrics, Registry } from "prom-client";

import { systemClock } from "./clock";
import { isDatabaseOutage } from "./database/failures";
import { prepareDatabase } from "./database/prepare";
import { createDependencies, type Dependencies } from "./dependencies";
import type { Settings } from "./settings";
import { observeQueue } from "./worker/metrics";

const PARENT_CHECK_MS = 250;

export async function openDependencies(settings: Settings): Promise<Dependencies> {
  await prepareDatabase(settings.DATABASE_URL);
  return createDependencies(settings, systemClock);
}

export function createMetrics({ db }: Dependencies): Registry {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  observeQueue(db, registry);
  return registry;
}

/**
 * The queue does not wait for the statement that marks a job as done, so a connection lost at that
 * moment would end the process. The worker's patrol frees such a job.
 */
export function outliveDatabaseOutages(logger: Logger): void {
  process.on("unhandledRejection", (error) => {
    if (!isDatabaseOutage(error)) throw error;
    logger.error({ err: error }, "the end of a job could not be recorded");
  });
}

/** npm passes a signal only to the script's shell, and some shells end without passing it on. */
function whenScriptShellEnds(listener: () => void): void {
  if (!process.env.npm_lifecycle_event) return;
  const shell = process.ppid;
  setInterval(() => process.ppid !== shell && listener(), PARENT_CHECK_MS).unref();
}

/** Settles on a signal, or when the process that started this one goes away. */
export function askedToStop(): Promise<void> {
  return new Promise((resolve) => {
    if (process.send && !process.connected) resolve();
    // Signals often come twice, from the terminal and from npm; the second must not cut work short.
    process.on("SIGINT", resolve).on("SIGTERM", resolve).on("disconnect", resolve);
    whenScriptShellEnds(resolve);
  });
}
