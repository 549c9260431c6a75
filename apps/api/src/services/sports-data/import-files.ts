import { readBytesInChunks } from "@brierly/importers/read-bytes";
import { readPathsInChunks } from "@brierly/importers/read-paths";
import type { ReadOptions } from "@brierly/importers/reading";
import type { ImportReport } from "@brierly/shared/schemas/import-report";

import type { Storage } from "../../dependencies";
import { writeRecords, type WriteOptions } from "../writer/write-records";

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

/** Imports a file that is already in memory, all or nothing. */
export function importUpload(
  storage: Storage,
  { name, bytes }: Upload,
  options: ImportOptions = {},
): Promise<ImportReport> {
  return writeRecords(storage, () => readBytesInChunks(bytes, name, options), {
    ...options,
    channel: "file",
  });
}
