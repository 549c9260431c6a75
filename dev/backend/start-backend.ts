import { setTimeout as pause } from "node:timers/promises";

import { prepareDatabase } from "@brierly/api/database/prepare";
import { createDependencies, type Dependencies } from "@brierly/api/dependencies";
import { listen } from "@brierly/api/http/listen";
import { sweep } from "@brierly/api/jobs/sweep";
import { readSettings } from "@brierly/api/settings";
import type { Environment } from "@brierly/api/settings/environment";
import { countReadyJobs } from "@brierly/api/worker/queue";

import { startStandIns, type RunningStandIns } from "../stand-ins/start-stand-ins";
import { askGooglePlay } from "./ask-google-play";
import { createAdjustableClock, type AdjustableClock } from "./clock";
import { createDevApp } from "./dev-app";
import { developmentKeys } from "./keys";
import type { WorkerStarter } from "./workers";

const QUEUE_CHECK_MS = 25;

export interface BackendOptions {
  /** Must hold `DATABASE_URL`. */
  environment: Environment;
  worker: WorkerStarter;
  now?: Date;
  logger?: Dependencies["logger"];
  /** Settings that win even over the stand-ins' addresses. */
  overrides?: Environment;
  /** Awaited after the clock is set, before the work that has fallen due. */
  onClockSet?(): Promise<void> | undefined;
  /** Where the stand-in stores keep their purchases between runs. */
  purchasesFile?: string;
}

/** The real server and worker, with stand-ins for every outside service. */
export interface Backend {
  url: string;
  dependencies: Dependencies;
  clock: AdjustableClock;
  standIns: RunningStandIns;
  /** Does whatever is due, and waits until the queue is empty. */
  settle(): Promise<void>;
  /** Sets the clock, then settles. */
  travelTo(now: Date | string): Promise<void>;
  stop(): Promise<void>;
}

export async function startBackend(options: BackendOptions): Promise<Backend> {
  const chosen = {
    HOST: "127.0.0.1",
    LOG_LEVEL: "warn",
    ...developmentKeys,
    ...options.environment,
  };
  await prepareDatabase(readSettings(chosen).DATABASE_URL);

  const clock = createAdjustableClock();
  if (options.now) clock.set(options.now);
  const standIns = await startStandIns({
    clock,
    apiUrl: () => url,
    purchasesFile: options.purchasesFile,
    onPlayChange: (purchaseToken) => askGooglePlay(dependencies, purchaseToken),
  });
  const environment = { ...chosen, ...standIns.environment, ...options.overrides };
  const dependencies: Dependencies = createDependencies(
    readSettings(environment),
    clock,
    options.logger,
  );
  const worker = await options.worker(dependencies, environment);

  async function drainQueue(): Promise<void> {
    await worker.runReadyJobs?.();
    while ((await countReadyJobs(dependencies.db)) > 0) {
      await pause(QUEUE_CHECK_MS);
      await worker.runReadyJobs?.();
    }
  }

  async function settle(): Promise<void> {
    await drainQueue();
    await sweep(dependencies);
    await drainQueue();
  }

  async function travelTo(now: Date | string): Promise<void> {
    clock.set(new Date(now));
    await worker.setClock?.(clock.now());
    await options.onClockSet?.();
    await settle();
  }

  /** What was set off before the jump happens before it, as it would if time really passed. */
  async function finishAndTravelTo(now: string): Promise<void> {
    await drainQueue();
    await travelTo(now);
  }

  const { HOST: host, PORT: port } = dependencies.settings;
  const app = createDevApp(dependencies, standIns.controls, finishAndTravelTo);
  const server = await listen(app, { host, port });
  const url: string = `http://${host === "0.0.0.0" ? "127.0.0.1" : host}:${server.port}`;

  async function stop(): Promise<void> {
    await server.close();
    await worker.stop?.();
    await standIns.close();
    await dependencies.close();
  }

  return { url, dependencies, clock, standIns, settle, travelTo, stop };
}
