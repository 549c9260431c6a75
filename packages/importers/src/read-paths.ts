import { readFile } from "node:fs/promises";
import { basename, dirname, resolve } from "node:path";

import { sum } from "@brierly/shared/numbers";

import { readingsOf, type OpenFile } from "./chunks";
import { listFiles, orRefuse } from "./list-files";
import { openFile } from "./open-file";
import {
  emptyReading,
  FileRefusedError,
  joinReadings,
  type Reading,
  type ReadOptions,
  type RefusalReason,
} from "./reading";
import { ParquetDecoder } from "./tables/parquet-decoder";

const NOT_WANTED: RefusalReason[] = ["aliases", "forecasts", "other-sport"];

/** Reads files, and folders to any depth. Throws `FileRefusedError` for a file that is of no use. */
export function readPaths(paths: readonly string[], options: ReadOptions = {}): Promise<Reading> {
  return joinReadings(readPathsInChunks(paths, options));
}

/** As `readPaths`, a few hundred records at a time. A refusal can follow earlier chunks. */
export async function* readPathsInChunks(
  paths: readonly string[],
  options: ReadOptions = {},
): AsyncGenerator<Reading> {
  const { files, passedOver } = await listFiles(paths);
  if (passedOver.length > 0) yield { ...emptyReading(), passedOver };
  const total = sum(files.map(({ size }) => size));
  let before = 0;
  const decoder = new ParquetDecoder();
  try {
    for (const { path, size, isInFolder } of files) {
      try {
        const opened = await openPath(path, options, decoder);
        yield* readingsOf(opened, (share) => ({ done: before + Math.round(share * size), total }));
      } catch (error) {
        if (!isInFolder || !isNotWanted(error)) throw error;
        yield { ...emptyReading(), passedOver: [error.problem] };
      }
      before += size;
    }
  } finally {
    decoder.close();
  }
}

async function openPath(
  path: string,
  options: ReadOptions,
  decoder: ParquetDecoder,
): Promise<OpenFile> {
  const place = { path, folder: basename(dirname(resolve(path))) };
  return openFile(await orRefuse(readFile(path), path), place, options, decoder);
}

function isNotWanted(error: unknown): error is FileRefusedError {
  return error instanceof FileRefusedError && NOT_WANTED.includes(error.reason);
}
