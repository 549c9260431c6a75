import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { createRequire } from "node:module";
import { createServer } from "node:net";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { fileURLToPath, pathToFileURL } from "node:url";

import { expect, it, onTestFinished } from "vitest";

import { launchNode } from "../support/processes";
import {
  listenOnLoopback,
  readyForQuery,
  refusal,
  startRefusingPostgres,
  welcome,
} from "./refusing-postgres";

const RUNNER = fileURLToPath(new URL("../../dev/run.ts", import.meta.url));
const TSX = pathToFileURL(createRequire(import.meta.url).resolve("tsx")).href;

async function closedPort() {
  const server = createServer();
  const port = await listenOnLoopback(server);
  server.close();
  return port;
}

/** Runs what `npm run dev` runs, with its settings in `.env` alone. Answers with all that it printed. */
async function failedRun(postgresPort: number, ports = {}) {
  const cwd = await mkdtemp(join(tmpdir(), "brierly-dev-"));
  onTestFinished(() => rm(cwd, { recursive: true }));
  const DATABASE_URL = `postgres://ada:secret@127.0.0.1:${postgresPort}/pitch`;
  const settings = Object.entries({ DATABASE_URL, PORT: 0, APP_PORT: 0, ...ports });
  await writeFile(join(cwd, ".env"), settings.map((setting) => setting.join("=")).join("\n"));

  const runner = launchNode(["--import", TSX, RUNNER], { cwd, environment: {} });
  expect(await runner.exited).toBe(1);
  expect(runner.output()).not.toMatch(/\n|\. /);
  return runner.output();
}

it("says to start PostgreSQL when it is down", async () => {
  const port = await closedPort();
  expect(await failedRun(port)).toContain(`not answering at 127.0.0.1:${port}: start it`);
});

it.each([
  ["28P01", 'password authentication failed for user "ada"', "put the right role and password"],
  ["28000", 'role "ada" does not exist', 'does not exist: create the role with "createuser'],
])("gives the fix for %s, %s", async (code, text, fix) => {
  const port = await startRefusingPostgres(() => refusal(code, text));
  expect(await failedRun(port)).toContain(fix);
});

it("says whom to ask when the role may not create the database", async () => {
  const port = await startRefusingPostgres((received) => {
    if (received.includes("database\0pitch")) return refusal("3D000", "no such database");
    if (received.includes("database\0postgres")) return welcome;
    return Buffer.concat([refusal("42501", "permission denied to create database"), readyForQuery]);
  });
  expect(await failedRun(port)).toMatch(/administrator run .*CREATEDB.*createdb --owner .* pitch/);
});

it.each(["PORT", "APP_PORT"])("names %s when its port is taken", async (setting) => {
  const taken = await listenOnLoopback();
  expect(await failedRun(await closedPort(), { [setting]: taken })).toBe(
    `Port ${taken} is taken: stop the program that uses it, or set ${setting} in .env to a free port.`,
  );
});
