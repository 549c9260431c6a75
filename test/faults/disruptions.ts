import { EventEmitter, once } from "node:events";
import { setTimeout as pause } from "node:timers/promises";

import type { Interference } from "@brierly/dev/stand-ins/interference";
import { MINUTE_MS } from "@brierly/shared/rules/days";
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

/** Lasts from the first call that it catches, and fails if none comes. */
async function stall({ interfere }: { interfere: Interference["set"] }): Promise<void> {
  const calls = new EventEmitter();
  interfere(async (context) => {
    calls.emit("caught");
    await once(context.req.raw.signal, "abort");
    return context.body(null, 503);
  });
  await once(calls, "caught", { signal: AbortSignal.timeout(2 * MINUTE_MS) });
  await pause(STALL_MS);
  interfere(null);
}

export async function stallOutsideServices({ standIns }: Cluster): Promise<void> {
  await Promise.all([stall(standIns.stores), stall(standIns.gateway)]);
}
