import { readBytesInChunks } from "@brierly/importers/read-bytes";
import { readPathsInChunks } from "@brierly/importers/read-paths";
import type { Reading, ReadOptions } from "@brierly/importers/reading";
import type { ImportReport } from "@brierly/shared/schemas/import-report";

import type { Storage } from "../dependencies";
import { writeRecords, type WriteOptions } from "./writer/write-records";

export type ImportOptions = ReadOptions & Omit<WriteOptions, "channel">;

export interface Upload {
  name: string;
  bytes: Uint8Array;
}

/** Imports files, and folders to any depth, all or nothing. */
export function importPaths(
  storage: Storage,
  paths: readonly string[],
  options: ImportOptions = {},
): Promise<ImportReport> {
  return writeRecords(storage, () => readPathsInChunks(paths, options), {
    ...options,
    channel: "file",
  });
}

/** Imports one or more files that are already in memory, all or nothing. */
export function importUpload(
  storage: Storage,
  uploads: Upload | Upload[],
  options: ImportOptions = {},
): Promise<ImportReport> {
  async function* read(): AsyncGenerator<Reading> {
    for (const { name, bytes } of [uploads].flat()) yield* readBytesInChunks(bytes, name, options);
  }
  return writeRecords(storage, read, { ...options, channel: "file" });
}
