import { fork } from "node:child_process";
import { once } from "node:events";
import { setTimeout as pause } from "node:timers/promises";

import type { Logger } from "pino";

import type { RunningWorker } from "./start-worker";

const RESTART_DELAY_MS = 1000;

/** Keeps a worker running in a process of its own, so that replays never hold up a request. */
export function superviseWorker(entry: URL, logger: Logger): RunningWorker {
  let stopping = false;
  let child = fork(entry);

  async function restartUntilStopped(): Promise<void> {
    while (!stopping) {
      const [exitCode] = await once(child, "exit");
      if (stopping) return;
      logger.error({ exitCode }, "the worker ended; starting another");
      await pause(RESTART_DELAY_MS);
      if (!stopping) child = fork(entry);
    }
  }

  const supervision = restartUntilStopped();
  return {
    stop() {
      stopping = true;
      if (child.connected) child.disconnect();
      return supervision;
    },
  };
}
