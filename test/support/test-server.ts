import { createHttpApi } from "@brierly/api-client/http-api";
import { createLogger } from "@brierly/api/logger";
import type { Environment } from "@brierly/api/settings/environment";
import { startBackend } from "@brierly/dev/backend/start-backend";
import { onRequestWorker, type WorkerStarter } from "@brierly/dev/backend/workers";

import { createTestDatabase } from "./databases";
import { signInMember, type MemberOptions } from "./members";

export interface TestServerOptions {
  now?: string;
  settings?: Environment;
  worker?: WorkerStarter;
  template?: string;
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** A Wednesday, so that a test has room on both sides within one quota week. */
export const TEST_NOW = "2027-03-10T12:00:00Z";

/** On a busy machine, a slow stand-in must not read as an outage. */
const patience = { STORE_TIMEOUT_MS: "20000", PUSH_TIMEOUT_MS: "20000" };

/** The real server over HTTP, on a database of its own. */
export async function startTestServer(options: TestServerOptions = {}) {
  const database = await createTestDatabase(options.template ?? process.env.MIGRATED_DATABASE);
  const logs: string[] = [];
  const logger = createLogger("info", {
    write(line) {
      logs.push(line);
      if (process.env.TEST_LOGS) process.stderr.write(line);
    },
  });

  const backend = await startBackend({
    environment: { DATABASE_URL: database.url, PORT: "0", DATABASE_POOL_SIZE: "8", ...patience },
    overrides: options.settings,
    worker: options.worker ?? onRequestWorker,
    now: new Date(options.now ?? TEST_NOW),
    logger,
  });

  return {
    ...backend,
    db: backend.dependencies.db,
    databaseUrl: database.url,
    logs,
    guest: createHttpApi({ baseUrl: backend.url, timeoutMs: 60_000 }),
    signIn: (member?: MemberOptions) => signInMember(backend, member),
    async stop() {
      await backend.stop();
      await database.drop();
    },
  };
}

export function passTime(server: TestServer, milliseconds: number) {
  return server.travelTo(new Date(server.clock.now().getTime() + milliseconds));
}
