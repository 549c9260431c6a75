import { mkdir, mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { dirname, join } from "node:path";

import { feedKeyCommand } from "@brierly/api/commands/feed-key";
import { importCommand } from "@brierly/api/commands/import";
import { afterAll, beforeEach, expect, test, vi } from "vitest";

import { serverForFile } from "../support/server-for-file";
import { sportsDataOf } from "../support/sports-data";

const server = await serverForFile();
const { events, clear } = sportsDataOf(server);
const folder = await mkdtemp(join(tmpdir(), "brierly-import-"));
const suggestions = join(folder, "suggested-aliases.csv");
vi.stubEnv("DATABASE_URL", server.databaseUrl);

beforeEach(() => clear());
afterAll(() => rm(folder, { recursive: true }));

async function run(command, ...args: string[]) {
  const log = vi.spyOn(console, "log").mockImplementation(() => {});
  vi.spyOn(console, "error").mockImplementation(() => {});
  try {
    await command.parseAsync(args, { from: "user" });
    return log.mock.calls.join("\n");
  } finally {
    vi.restoreAllMocks();
  }
}

const runImport = (...args: string[]) =>
  run(importCommand(), ...args, "--suggestions", suggestions);

async function save(name: string, ...rows: string[]) {
  const path = join(folder, name);
  await mkdir(dirname(path), { recursive: true });
  await writeFile(path, ["Date,HomeTeam,AwayTeam,FTHG,FTAG", ...rows].join("\n"));
  return path;
}

test("a bad row imports nothing and is named, unless it is to be left out", async () => {
  const file = await save(
    "crown/bad.csv",
    "2026-01-03,Alderwick,Foxes,1,0",
    "2026-01-10,Foxes,Alderwick,1,-1",
  );
  await expect(runImport(file)).rejects.toThrow(/bad\.csv, row 3, column FTAG.*--skip-bad-rows/s);
  expect(await runImport(file, "--skip-bad-rows", "--dry-run")).toContain("dry run");
  expect(await events()).toEqual([]);
  expect(await runImport(file, "--skip-bad-rows")).toMatch(/1 added.*1 skipped.*row 3/s);
});

test("a fixture file is asked about, goes to its teams' league, and is forecast", async () => {
  await runImport(dirname(await save("Crown League/2026.csv", "2026-01-03,Mar United,Foxes,1,0")));
  const fixtures = await save("Downloads/fixtures.csv", "2027-03-11,Foxes,Mar Utd,,");
  await expect(runImport(fixtures)).rejects.toThrow(`--aliases ${suggestions}`);

  expect(await runImport(fixtures, "--aliases", suggestions)).toContain("1 added");
  await server.settle();
  expect((await events())[1]).toMatchObject({
    competition: "Crown League",
    awayName: "Mar United",
    analysed: true,
  });
});

test("new suggestions never overwrite the operator's decisions", async () => {
  await runImport(await save("crown/2026.csv", "2026-01-03,Mar United,Foxes,1,0"));
  const decisions = "name,same_as\nMar Utd,Mar United\n";
  await writeFile(suggestions, decisions);
  const fixtures = await save("crown/fixtures.csv", "2027-03-11,Foxes FC,Mar Utd,,");
  await expect(runImport(fixtures, "--aliases", suggestions)).rejects.toThrow(
    "suggested-aliases-2.csv",
  );
  expect(await readFile(suggestions, "utf8")).toBe(decisions);
});

test("local times need --timezone once", async () => {
  const file = join(folder, "shield.csv");
  await writeFile(
    file,
    "sportId,competition,startsAt,homeName,awayName\nrugby,Iron Shield,2027-07-01T15:00,Alderwick,Foxes",
  );
  await expect(runImport(file)).rejects.toThrow('--timezone "Iron Shield=');
  await expect(runImport(file, "--timezone", "Mars/Base")).rejects.toThrow("not a time zone");
  await runImport(file, "--timezone", "iron shield=Europe/London");
  expect(await runImport(file)).toContain("1 unchanged");
  expect(await events()).toMatchObject([{ startsAt: new Date("2027-07-01T14:00Z") }]);
});

test("a feed key is printed once, listed without itself, and revoked", async () => {
  const key = await run(feedKeyCommand(), "create", "Provider");
  expect(key).toMatch(/^feed_\S{43}$/);
  await run(feedKeyCommand(), "revoke", "Provider");
  const list = await run(feedKeyCommand(), "list");
  expect(list).toContain("Provider: revoked");
  expect(list).not.toContain(key);
  await expect(run(feedKeyCommand(), "revoke", "Provider")).rejects.toThrow("No active feed key");
});
