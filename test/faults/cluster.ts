import { systemClock } from "@brierly/api/clock";
import { connect } from "@brierly/api/database/connection";
import type { Database } from "@brierly/api/database/schema";
import { createFeedKey } from "@brierly/api/services/sports-data/feed-keys";
import { startStandIns, type RunningStandIns } from "@brierly/dev/stand-ins/start-stand-ins";

import { createTestDatabase } from "../support/databases";
import { buildServer, productionEnvironment, type Listening } from "../support/production";
import { startRelay, type Relay } from "./relay";

export const processNames = ["worker 1", "server 1", "worker 2", "server 2"] as const;
export type ProcessName = (typeof processNames)[number];

/** Two servers and two workers of the production build, on one database. */
export interface Cluster {
  db: Database;
  relay: Relay;
  standIns: RunningStandIns;
  feedKey: string;
  processes: ReadonlyMap<ProcessName, Listening>;
  /** Each server in turn, dead or alive, as a careless load balancer would. */
  nextServerUrl(): string;
  readMetrics(name: ProcessName): Promise<string>;
  killAndRestart(name: ProcessName): Promise<void>;
  stop(): Promise<void>;
}

export async function startCluster(): Promise<Cluster> {
  const processes = new Map<ProcessName, Listening>();
  let calls = 0;
  const nextServerUrl = (): string =>
    processes.get(calls++ % 2 === 0 ? "server 1" : "server 2")?.url ?? "";

  const build = await buildServer();
  const standIns = await startStandIns({ clock: systemClock, apiUrl: nextServerUrl });
  const database = await createTestDatabase();
  const relay = await startRelay(database.url);
  const { db, close } = connect(database.url, 1);
  const environment = { ...productionEnvironment(relay.databaseUrl), ...standIns.environment };
  // A handful of members do the work of thousands.
  environment.RATE_LIMIT_SCALE = "100";

  async function start(name: ProcessName): Promise<void> {
    const started = name.startsWith("server")
      ? build.start("server-main", environment, ["--no-worker"])
      : build.start("worker-main", environment);
    processes.set(name, await started);
  }
  await Promise.all(processNames.map(start));

  return {
    db,
    relay,
    standIns,
    processes,
    nextServerUrl,
    feedKey: (await createFeedKey({ db, clock: systemClock }, "Faults")).key,
    async readMetrics(name) {
      const headers = { Authorization: `Bearer ${environment.METRICS_TOKEN}` };
      return (await fetch(`${processes.get(name)?.url}/metrics`, { headers })).text();
    },
    async killAndRestart(name) {
      if (!processes.get(name)?.isRunning()) return;
      await processes.get(name)?.stop("SIGKILL");
      await start(name);
    },
    async stop() {
      await Promise.all([...processes.values()].map((running) => running.stop("SIGKILL")));
      await Promise.all([relay.close(), standIns.close(), close(), build.remove()]);
      await database.drop();
    },
  };
}
