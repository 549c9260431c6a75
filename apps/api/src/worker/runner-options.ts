import { Logger, type RunnerOptions, type Task } from "graphile-worker";

import type { Dependencies } from "../dependencies";
import { jobs } from "../jobs";
import type { JobName, JobPayloads } from "./queue";

function taskFor<Name extends JobName>(dependencies: Dependencies, name: Name): Task {
  return (payload) => jobs[name](dependencies, payload as JobPayloads[Name]);
}

function queueLogger({ logger }: Dependencies): Logger {
  return new Logger(() => (level, message) => {
    if (level === "error") logger.error(message);
    else if (level === "warning") logger.warn(message);
    else logger.debug(message);
  });
}

const everyJob = Object.keys(jobs) as JobName[];

/**
 * A worker has two runners, each with its own slots. Long replays cannot take those of alerts,
 * and a stalled push gateway cannot take those of anything else.
 */
export const jobsByRunner: readonly JobName[][] = [
  everyJob.filter((name) => name !== "sendPushes"),
  ["sweep", "fanOutAlerts", "sendSummaries", "sendPushes"],
];

export function runnerOptions(
  dependencies: Dependencies,
  names: JobName[] = everyJob,
): RunnerOptions {
  return {
    pgPool: dependencies.pool,
    taskList: Object.fromEntries(names.map((name) => [name, taskFor(dependencies, name)])),
    logger: queueLogger(dependencies),
    noHandleSignals: true,
    parsedCronItems: [],
  };
}
