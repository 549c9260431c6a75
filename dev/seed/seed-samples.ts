import { findActiveFeedKey } from "@brierly/api/repositories/feed-keys";
import { hashToken } from "@brierly/api/security/tokens";
import { createFeedKey } from "@brierly/api/services/sports-data/feed-keys";
import { importUpload } from "@brierly/api/services/sports-data/import-files";
import { ingestFeed } from "@brierly/api/services/sports-data/ingest";
import { DAY_MS } from "@brierly/shared/rules/days";

import { DEV_FEED_KEY } from "../backend/keys";
import { startBackend, type Backend, type BackendOptions } from "../backend/start-backend";
import { inProcessWorker } from "../backend/workers";
import { LONGEST_MATCH_MS } from "../samples/play";
import { sampleFeed } from "../samples/sample-feed";
import { seedFollows } from "./seed-follows";
import { seedLogins } from "./seed-logins";
import { seedSupport } from "./seed-support";

/** The service is made to have opened this long ago, so that some forecasts are already settled. */
const OPEN_FOR_MS = 2 * DAY_MS;

async function catchUp(backend: Backend, since: Date, now: Date): Promise<void> {
  backend.clock.set(now);
  await ingestFeed(backend.dependencies, sampleFeed({ now, since }));
  await backend.settle();
}

async function fillFromEmpty(backend: Backend, now: Date): Promise<void> {
  const opening = new Date(now.getTime() - OPEN_FOR_MS);
  backend.clock.set(opening);
  const bytes = Buffer.from(JSON.stringify(sampleFeed({ now: opening })));
  await importUpload(backend.dependencies, { name: "sample-leagues.json", bytes });
  await backend.settle();

  const logins = await seedLogins(backend);
  await seedFollows(backend, logins, { opening, now });
  await catchUp(backend, opening, now);
  await seedSupport(backend, logins, now);
  // Last, because the key's presence is what marks a database as filled.
  await createFeedKey(backend.dependencies, "Simulated feed", DEV_FEED_KEY);
}

async function fillOrCatchUp(backend: Backend, now: Date): Promise<Date> {
  const feedKey = await findActiveFeedKey(backend.dependencies.db, hashToken(DEV_FEED_KEY));
  if (!feedKey) {
    await fillFromEmpty(backend, now);
    return now;
  }

  const lastReport = feedKey.lastUsedAt ?? feedKey.createdAt;
  if (lastReport > now) return lastReport;
  await catchUp(backend, new Date(lastReport.getTime() - LONGEST_MATCH_MS), now);
  return now;
}

/**
 * Sends the sample leagues through the real importer and models, on a private server. Answers with
 * the instant they now stand at, which lies ahead if an earlier run's clock was set forward.
 */
export async function seedSamples(options: Omit<BackendOptions, "worker">): Promise<Date> {
  const overrides = {
    HOST: "127.0.0.1",
    PORT: "0",
    RATE_LIMIT_SCALE: "100",
    // The stand-in stores share this thread with the models.
    STORE_TIMEOUT_MS: "60000",
  };
  const backend = await startBackend({ ...options, overrides, worker: inProcessWorker });
  try {
    return await fillOrCatchUp(backend, backend.clock.now());
  } finally {
    await backend.stop();
  }
}
