import { readFile } from "node:fs/promises";

import { connect } from "@brierly/api/database/connection";
import { prepareDatabase } from "@brierly/api/database/prepare";
import { findSealedColumns } from "@brierly/api/repositories/sealed-values";
import { analysisRoutes } from "@brierly/shared/routes/analyses";
import { followRoutes } from "@brierly/shared/routes/follows";
import { inboxRoutes } from "@brierly/shared/routes/inbox";
import { ticketRoutes } from "@brierly/shared/routes/tickets";
import { afterAll, expect, it } from "vitest";

import { OWNER, QUESTION } from "../support/busy-world";
import { createTestDatabase } from "../support/databases";
import { dumpDatabase } from "../support/schema";
import { serverForFile } from "../support/server-for-file";
import { DUMP_FILE, dumpAsSql } from "./dump";

const EDITED_MIGRATION =
  "A migration was changed after it had been applied. Put the change in a new one, or, if nothing is released yet, run: node --import tsx test/upgrade/remake-dump.ts";

async function countRows(holder) {
  const tables = Object.entries(await dumpDatabase(holder));
  const ofData = tables.filter(([name]) => /^public\.(?!kysely)/.test(name));
  return Object.fromEntries(ofData.map(([name, rows]) => [name, rows.length]));
}

const [released, fresh] = [await createTestDatabase(), await createTestDatabase()];
afterAll(() => Promise.all([released.drop(), fresh.drop()]));

const connection = connect(released.url, 1);
await connection.pool.query(`set check_function_bodies = off; ${await readFile(DUMP_FILE)}`);
const releasedCounts = await countRows({ dependencies: connection });
await connection.close();

const server = await serverForFile({ template: released.name, now: "2027-03-10T12:10:00Z" });

it("migrates to the very schema that a new database gets", async () => {
  await prepareDatabase(fresh.url);
  // PostgreSQL regroups a condition's brackets when it reads back its own dump.
  const schemaOf = async (url) => (await dumpAsSql(url, "--schema-only")).replaceAll(/[()]/g, "");

  expect(await schemaOf(server.databaseUrl), EDITED_MIGRATION).toBe(await schemaOf(fresh.url));
});

it("keeps every row of every table", async () => {
  expect(Object.values(releasedCounts)).not.toContain(0);
  expect(await countRows(server)).toMatchObject(releasedCounts);
});

it("opens every encrypted value", async () => {
  const { keyring, pool } = server.dependencies;
  for (const { table, column } of await findSealedColumns(server.db)) {
    const { rows } = await pool.query(`select ${column} from ${table} where ${column} is not null`);
    const opened = rows.map((row) => keyring.open(row[column]));
    if (`public.${table}` in releasedCounts) expect(opened, column).not.toEqual([]);
  }
});

it("finishes the work that was queued, and shows a member all that they had", async () => {
  await server.settle();
  const { user, call } = await server.signIn({ subject: OWNER.subject });
  const { follows, hitRate } = await call(followRoutes.list, { query: {} });
  const { tickets } = await call(ticketRoutes.list, { query: {} });
  const { messages } = await call(inboxRoutes.list, { query: {} });

  expect(user).toMatchObject({ email: OWNER.email, tier: "elite" });
  expect([follows.length, hitRate]).toEqual([4, 1]);
  expect(tickets).toMatchObject([{ ...QUESTION, status: "answered" }]);
  expect(messages.filter(({ kind }) => kind === "result")).toHaveLength(2);
  for (const { analysisId: id } of follows) {
    analysisRoutes.read.response.parse(await call(analysisRoutes.read, { params: { id } }));
  }
  expect((await dumpDatabase(server))["graphile_worker._private_jobs"]).toEqual([]);
});

it("is refused by an older release once a newer one has migrated it", async () => {
  await server.dependencies.pool.query("insert into kysely_migration values ('999-later', now())");
  await expect(prepareDatabase(server.databaseUrl)).rejects.toThrow(
    /^A newer release has migrated/,
  );
});
