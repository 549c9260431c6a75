import { basename, dirname } from "node:path";

import { readingsOf } from "./chunks";
import { openFile } from "./open-file";
import { joinReadings, type Reading, type ReadOptions } from "./reading";
import { ParquetDecoder } from "./tables/parquet-decoder";

/** Reads one file in any known layout. Throws `FileRefusedError` when none of it can be used. */
export function readBytes(
  bytes: Uint8Array,
  path: string,
  options: ReadOptions = {},
): Promise<Reading> {
  return joinReadings(readBytesInChunks(bytes, path, options));
}

/** As `readBytes`, a few hundred records at a time. A refusal can follow earlier chunks. */
export async function* readBytesInChunks(
  bytes: Uint8Array,
  path: string,
  options: ReadOptions = {},
): AsyncGenerator<Reading> {
  const folder = basename(dirname(path));
  const place = { path, folder: /^\.*$/.test(folder) ? undefined : folder };
  const decoder = new ParquetDecoder();
  const opened = await openFile(bytes, place, options, decoder).finally(() => decoder.close());
  const total = bytes.byteLength;
  yield* readingsOf(opened, (share) => ({ done: Math.round(share * total), total }));
}
