import { once } from "node:events";
import { setTimeout as pause } from "node:timers/promises";

import type { MiddlewareHandler } from "hono";
import { sql } from "kysely";

import { processNames, type Cluster } from "./cluster";

const BREATHER_MS = 1000;
const OUTAGE_MS = 1500;
/** Longer than the server waits for a store. */
const STALL_MS = 5000;

/** Ends the sessions on this one database, as PostgreSQL does when it is restarted. */
async function endSessions({ db }: Cluster): Promise<void> {
  await sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and usename = current_user and pid <> pg_backend_pid()
  `.execute(db);
}

export async function cutDatabase(cluster: Cluster): Promise<void> {
  await pause(BREATHER_MS);
  await endSessions(cluster);
  await pause(BREATHER_MS);
  await cluster.relay.close();
  await pause(OUTAGE_MS);
  await cluster.relay.reopen();
}

export async function killEachProcess(cluster: Cluster): Promise<void> {
  for (const name of processNames) {
    await pause(BREATHER_MS);
    await cluster.killAndRestart(name);
  }
}

const neverAnswer: MiddlewareHandler = async (context) => {
  await once(context.req.raw.signal, "abort");
  return context.body(null, 503);
};

export async function stallOutsideServices({ standIns }: Cluster): Promise<void> {
  const services = [standIns.stores, standIns.gateway];
  for (const service of services) service.interfere(neverAnswer);
  await pause(STALL_MS);
  for (const service of services) service.interfere(null);
}
