import { once } from "node:events";

import { createDependencies } from "@brierly/api/dependencies";
import { outliveDatabaseOutages } from "@brierly/api/production";
import { readSettings } from "@brierly/api/settings";
import { startWorker } from "@brierly/api/worker/start-worker";

import { createAdjustableClock } from "./clock";

const clock = createAdjustableClock();
const dependencies = createDependencies(readSettings(process.env), clock);
outliveDatabaseOutages(dependencies.logger);

// The parent decides when this process ends, and its going away ends it too.
process.on("SIGINT", () => {});
const parentGone = once(process, "disconnect");

process.on("message", (clockLeadMs: number) => {
  clock.set(new Date(Date.now() + clockLeadMs));
  process.send?.("clock set");
});
process.send?.("listening");
await Promise.race([once(process, "message"), parentGone]);

const worker = await startWorker(dependencies);
await parentGone;
await worker.stop();
await dependencies.close();
