import { createPresence } from "@brierly/api/worker/presence";
import { queueJob } from "@brierly/api/worker/queue";
import { sql } from "kysely";
import { beforeEach, expect, it, onTestFinished } from "vitest";

import { untilBlocked } from "../support/match-day";
import { serverForFile } from "../support/server-for-file";

const server = await serverForFile();
const { db } = server;
const rowsOf = async (query) => (await query.execute(db)).rows;
const jobs = () => rowsOf(sql`select key, locked_by from graphile_worker.jobs order by id`);
const lockedLanes = () =>
  rowsOf(sql`select from graphile_worker._private_job_queues where locked_at is not null`);
const deleteJobs = () => rowsOf(sql`delete from graphile_worker._private_jobs`);

beforeEach(deleteJobs);

/** Locks every job and lane as a runner would have a minute ago. */
async function takeAs(runnerId: string, connection = db) {
  for (const table of ["_private_jobs", "_private_job_queues"]) {
    await sql`
      update ${sql.raw(`graphile_worker.${table}`)}
      set locked_by = ${runnerId}, locked_at = now() - interval '1 minute'
    `.execute(connection);
  }
}

function worker(runnerId: string, running: number[] = []) {
  const own = { runnerIds: [runnerId], runningJobIds: new Set(running) };
  const presence = createPresence(server.databaseUrl, own);
  onTestFinished(() => presence.close());
  return { ...presence, patrolTwice: () => presence.patrol().then(presence.patrol) };
}

it.each([
  ["a worker that is gone", "pool-gone"],
  ["its own runner, which never heard that it had it", "pool-own"],
])("frees a job and its lane from %s", async (_, holder) => {
  await queueJob(db, "prune", {}, { lane: "lane" });
  await takeAs(holder);
  await worker("pool-own").patrolTwice();

  expect(await jobs()).toEqual([{ key: null, lockedBy: null }]);
  expect(await lockedLanes()).toEqual([]);
});

it("leaves a long job with its worker, even one that has just lost its connection", async () => {
  await queueJob(db, "prune", {}, { lane: "lane" });
  await takeAs("pool-busy");
  const [{ id }] = await rowsOf(sql`select id from graphile_worker.jobs`);
  const other = worker("pool-other");

  await other.patrol();
  await worker("pool-busy", [id]).patrolTwice();
  await other.patrolTwice();

  expect(await jobs()).toEqual([{ key: null, lockedBy: "pool-busy" }]);
  expect(await lockedLanes()).toHaveLength(1);
});

it("opens a lane whose job was finished by another worker", async () => {
  await queueJob(db, "prune", {}, { lane: "lane" });
  await takeAs("pool-own");
  await deleteJobs();
  await worker("pool-own").patrol();

  expect(await lockedLanes()).toEqual([]);
});

it("does not keep a killed job as a failure when a newer one does its work", async () => {
  await queueJob(db, "prune", {}, { key: "prune" });
  await takeAs("pool-gone");
  await queueJob(db, "prune", {}, { key: "prune" });
  await worker("pool-own").patrolTwice();

  expect(await jobs()).toEqual([{ key: "prune", lockedBy: null }]);
});

it("loses no job when a worker takes its namesake at the same moment", async () => {
  await queueJob(db, "prune", {}, { key: "prune" });
  let queueing;
  await db.transaction().execute(async (taker) => {
    await takeAs("pool-quick", taker);
    queueing = queueJob(db, "prune", {}, { key: "prune" });
    await untilBlocked(server, 1);
  });
  await queueing;

  expect(await jobs()).toEqual([
    { key: null, lockedBy: "pool-quick" },
    { key: "prune", lockedBy: null },
  ]);
});
