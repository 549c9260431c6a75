import { fork } from "node:child_process";
import { once } from "node:events";

import { lockCompetitions } from "@brierly/api/repositories/write-locks";
import type { Environment } from "@brierly/api/settings/environment";
import { startWorker } from "@brierly/api/worker/start-worker";
import { onRequestWorker } from "@brierly/dev/backend/workers";
import { sql } from "kysely";
import { expect, it, onTestFinished, vi } from "vitest";

import { addFollower, addMatch, untilBlocked } from "../support/match-day";
import { serverForFile } from "../support/server-for-file";

const patiently = { timeout: 60_000, interval: 100 };
vi.setConfig({ testTimeout: 120_000 });

let environment: Environment;
const server = await serverForFile({
  settings: { WORKER_CONCURRENCY: "1" },
  worker(dependencies, chosen) {
    environment = chosen;
    return onRequestWorker(dependencies, chosen);
  },
});

async function startKillableWorker() {
  const entry = new URL("../../dev/backend/worker-process.ts", import.meta.url);
  const child = fork(entry, { env: environment, execArgv: ["--import", "tsx"] });
  const exited = once(child, "exit");
  async function kill() {
    child.kill("SIGKILL");
    await exited;
  }
  onTestFinished(kill);
  await once(child, "message");
  child.send(server.clock.now().getTime() - Date.now());
  return kill;
}

async function runWorker() {
  const worker = await startWorker(server.dependencies);
  onTestFinished(() => worker.stop());
}

it("pushes a goal while forecasts take every slot that they can", async () => {
  const [stalled, match] = [await addMatch(server), await addMatch(server)];
  const fan = await addFollower(server, match, { kinds: ["score"] });
  await stalled.send({ status: "finished", scoreHome: 1, scoreAway: 1 });

  await server.db.transaction().execute(async (db) => {
    await lockCompetitions(db, [stalled.competitionId], []);
    await runWorker();
    await untilBlocked(server, 1);
    await match.send({ status: "live", scoreHome: 1, scoreAway: 0 });
    await vi.waitFor(() => expect(fan.pushes()).toHaveLength(1), patiently);
  });
  await server.settle();
});

it("neither loses nor doubles a message when a worker is killed while pushing and fanning out", async () => {
  const { gateway } = server.standIns;
  const match = await addMatch(server);
  const fan = await addFollower(server, match, { kinds: ["score"] });
  await match.play(0, 0, 0);

  const hang = vi.fn(async (context) => {
    await once(context.req.raw.signal, "abort");
    return context.body(null, 503);
  });
  gateway.interfere(hang);
  const kill = await startKillableWorker();
  await match.send({ status: "live", scoreHome: 1, scoreAway: 0 });
  await vi.waitFor(() => expect(hang).toHaveBeenCalled(), patiently);

  await server.db.transaction().execute(async (db) => {
    await sql`lock table inbox_messages in share mode`.execute(db);
    await match.send({ status: "live", scoreHome: 2, scoreAway: 0 });
    await untilBlocked(server, 1);
    await kill();
  });
  expect(await fan.inboxKinds()).toEqual(["score"]);

  gateway.interfere(null);
  server.clock.set(new Date(server.clock.now().getTime() + 30_000));
  await runWorker();
  await vi.waitFor(() => expect(fan.pushes()).toHaveLength(2), patiently);
  await server.settle();

  const goals = [`Goal for ${match.home}, 1–0`, `Goal for ${match.home}, 2–0`];
  expect(fan.pushTitles().sort()).toEqual(goals);
  expect((await fan.inbox()).map(({ title }) => title)).toEqual(goals);
});
