import { afterAll } from "vitest";

import { startTestServer, type TestServerOptions } from "./test-server";

/** One server and database for a whole test file: `const server = await serverForFile()`. */
export async function serverForFile(options?: TestServerOptions) {
  const server = await startTestServer(options);
  afterAll(() => server.stop());
  return server;
}
