import { fileURLToPath } from "node:url";

import { databaseNameOf } from "@brierly/api/database/failures";
import { databaseUrlOf, type Environment } from "@brierly/api/settings/environment";

import { DEV_FEED_KEY } from "../backend/keys";
import { startBackend } from "../backend/start-backend";
import { childProcessWorker } from "../backend/workers";
import { startSimulatedFeed, type SimulatedFeed } from "../feed/simulated-feed";
import { seedSamples } from "../seed/seed-samples";

export interface RunningApi {
  url: string;
  stop(): Promise<void>;
}

function purchasesFileFor(databaseUrl: string): string {
  const name = encodeURIComponent(databaseNameOf(databaseUrl));
  return fileURLToPath(new URL(`../.cache/${name}-purchases.json`, import.meta.url));
}

/** The server, its worker and the simulated feed, on a database that holds the sample leagues. */
export async function startApi(environment: Environment): Promise<RunningApi> {
  const DATABASE_URL = databaseUrlOf(environment);
  const options = {
    environment: { ...environment, DATABASE_URL },
    purchasesFile: purchasesFileFor(DATABASE_URL),
  };

  const samplesStandAt = await seedSamples(options);
  const clockIsAhead = samplesStandAt > new Date();
  if (clockIsAhead) {
    console.log(
      `The clock runs on from ${samplesStandAt.toISOString()}, where it was left. Drop the database "${databaseNameOf(DATABASE_URL)}" to return to today.`,
    );
  }

  let feed: SimulatedFeed | undefined = undefined;
  const backend = await startBackend({
    ...options,
    worker: childProcessWorker,
    now: clockIsAhead ? samplesStandAt : undefined,
    onClockSet: () => feed?.report(),
  });
  feed = startSimulatedFeed({
    baseUrl: backend.url,
    feedKey: DEV_FEED_KEY,
    now: () => backend.clock.now(),
    since: samplesStandAt,
  });

  return {
    url: backend.url,
    async stop() {
      await feed.stop();
      await backend.stop();
    },
  };
}
