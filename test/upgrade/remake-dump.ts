// node --import tsx test/upgrade/remake-dump.ts
// Only before the first release. After it, the dump stands for databases that exist.
import { writeFile } from "node:fs/promises";

import { busyWorld, addUpload, leaveWorkUndone } from "../support/busy-world";
import { dumpDatabase } from "../support/schema";
import { startTestServer } from "../support/test-server";
import { DUMP_FILE, dumpAsSql } from "./dump";

const server = await startTestServer();
try {
  const world = await busyWorld(server);
  await addUpload(server);
  await leaveWorkUndone(world);

  const tables = Object.entries(await dumpDatabase(server));
  const empty = tables
    .filter(([name, rows]) => name.startsWith("public.") && rows.length === 0)
    .map(([name]) => name);
  if (empty.length > 0) throw new Error(`Give ${empty} a row in test/support/busy-world.ts.`);
  await writeFile(DUMP_FILE, await dumpAsSql(server.databaseUrl));
} finally {
  await server.stop();
}
