import { importUpload } from "@brierly/api/services/sports-data/import-files";
import { FileRefusedError } from "@brierly/importers/reading";
import { ImportRefusedError } from "@brierly/importers/resolution/refusal";
import { damagedParquet, damagedText, hoopr, texts } from "@brierly/importers/test/damage";
import { beforeEach, expect, it } from "vitest";

import { serverForFile } from "../support/server-for-file";
import { sportsDataOf } from "../support/sports-data";
import { loggedErrors, tableWatcher } from "./aftermath";
import { sampleOf } from "./tampering";

// The samples' fixtures are then near enough to be analysed.
const server = await serverForFile({ now: "2031-05-20T12:00:00Z" });
const readTables = await tableWatcher(server);

beforeEach(() => sportsDataOf(server).clear());

async function expectImportedOrCleanlyRefused(bytes: Buffer, skipBadRows: boolean) {
  const before = await readTables();
  const options = { skipBadRows, timezoneFor: () => "Europe/London" };
  try {
    await importUpload(server, { name: "fen/atp.csv", bytes }, options);
  } catch (error) {
    const isRefusal = error instanceof FileRefusedError || error instanceof ImportRefusedError;
    if (!isRefusal) throw new Error(`This file broke the import:\n${bytes}`, { cause: error });
    expect(await readTables()).toEqual(before);
  }
}

it.each([
  ...texts.map(([layout, text]) => [layout, sampleOf(damagedText(text), 10)]),
  // Each of these starts a process.
  ...Object.entries(hoopr).map(([name, rows]) => [
    `${name} in Parquet`,
    sampleOf(damagedParquet(rows), 2),
  ]),
])("damaged files of %s are imported and forecast, or refused whole", async (_, files) => {
  for (const [number, bytes] of files.entries()) {
    await expectImportedOrCleanlyRefused(bytes, number % 2 === 0);
  }
  await server.settle();
  expect(loggedErrors(server)).toEqual([]);
});
