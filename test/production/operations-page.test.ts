import { execFile } from "node:child_process";
import { mkdir, mkdtemp, readdir, readFile, rm, stat, utimes, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";

import { analysisRoutes } from "@brierly/shared/routes/analyses";
import { eventRoutes } from "@brierly/shared/routes/events";
import { ticketRoutes } from "@brierly/shared/routes/tickets";
import { DAY_MS } from "@brierly/shared/rules/days";
import { afterAll, expect, it, onTestFinished } from "vitest";

import { busyWorld, leaveWorkUndone, OWNER, QUESTION } from "../support/busy-world";
import { createTestDatabase } from "../support/databases";
import { addFan } from "../support/match-day";
import { dumpDatabase } from "../support/schema";
import { serverForFile } from "../support/server-for-file";
import { startTestServer } from "../support/test-server";

const server = await serverForFile();
const page = await readFile("docs/operations.md", "utf8");
const folder = await mkdtemp(join(tmpdir(), "brierly-operations-"));
afterAll(() => rm(folder, { recursive: true }));

/** Runs the commands under a heading of the page, as they are written there. */
async function runSection(heading: string, variables: Record<string, string>) {
  const [, script] = page.match(new RegExp(`## ${heading}\n.*?\`\`\`sh\n(.*?)\`\`\``, "s"));
  const env = { ...process.env, DATABASE_URL: server.databaseUrl, ...variables };
  return (await promisify(execFile)("sh", ["-c", script], { env })).stdout;
}

it("imports each day's files, which bring forecasts and then settle follows", async () => {
  const DATA_DIR = await mkdir(join(folder, "daily files"), { recursive: true });
  const download = (name, ...rows) =>
    writeFile(join(DATA_DIR, name), ["Div,Date,HomeTeam,AwayTeam,FTHG,FTAG", ...rows].join("\n"));
  const firstResult = "E1,03/03/27,Wrenfield,Kölnbach,2,0";
  const fan = await addFan(server);

  await download("E1.csv", firstResult);
  await download("fixtures.csv", "E1,11/03/27,Kölnbach,Wrenfield,,");
  expect(await runSection("Daily import", { DATA_DIR })).toContain("2 added");
  await server.settle();
  const { events } = await fan.call(eventRoutes.list, { query: { date: "2027-03-11" } });
  const { analysis } = await fan.call(analysisRoutes.unlock, { params: { id: events[0].id } });
  expect(analysis.probabilities).toHaveLength(3);
  await fan.follow(analysis, "away");

  await download("E1.csv", firstResult, "E1,11/03/27,Kölnbach,Wrenfield,0,1");
  expect(await runSection("Daily import", { DATA_DIR })).toContain("0 added, 1 changed");
  expect((await fan.tracking()).hitRate).toBe(1);
}, 120_000);

it("backs up, deletes old backups, and restores a service that works", async () => {
  await leaveWorkUndone(await busyWorld(server));
  const BACKUP_DIR = await mkdir(join(folder, "backups"), { recursive: true });
  for (const days of [27, 29]) {
    const file = join(BACKUP_DIR, `brierly-aged-${days}.dump`);
    const madeAt = new Date(Date.now() - days * DAY_MS);
    await writeFile(file, "");
    await utimes(file, madeAt, madeAt);
  }

  await runSection("Backup", { BACKUP_DIR });
  const [latest, ...older] = (await readdir(BACKUP_DIR)).sort();
  const BACKUP_FILE = join(BACKUP_DIR, latest);
  expect(older).toEqual(["brierly-aged-27.dump"]);
  expect((await stat(BACKUP_FILE)).mode & 0o777).toBe(0o600);

  const empty = await createTestDatabase();
  onTestFinished(empty.drop);
  await runSection("Restore", { BACKUP_FILE, RESTORED_URL: empty.url });
  const restored = await startTestServer({ template: empty.name });
  onTestFinished(restored.stop);
  expect(await dumpDatabase(restored)).toEqual(await dumpDatabase(server));

  const owner = await addFan(restored, OWNER);
  await restored.settle();
  expect((await owner.inboxKinds()).filter((kind) => kind === "result")).toHaveLength(2);
  expect((await owner.call(ticketRoutes.list, { query: {} })).tickets).toMatchObject([QUESTION]);
  expect((await owner.call(ticketRoutes.create, { body: QUESTION })).ticket.number).toBe(1002);
}, 120_000);
