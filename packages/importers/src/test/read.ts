import { parquetWriteBuffer } from "hyparquet-writer";

import { readBytes } from "../read-bytes";
import { FileRefusedError, type ReadOptions } from "../reading";

export type Content = string | Uint8Array;

export const lines = (...rows: string[]) => `${rows.join("\n")}\n`;

export function read(content: Content, options: ReadOptions & { path?: string } = {}) {
  const { path = "fen-league/matches.csv", ...rest } = options;
  return readBytes(Buffer.from(content), path, rest);
}

/** The matches of a file that must have no bad row. */
export async function matchesOf(...file: Parameters<typeof read>) {
  const { batch, problems } = await read(...file);
  if (problems.length > 0) throw new Error(JSON.stringify(problems));
  return batch.matches;
}

export async function refusalOf(reading: Promise<unknown>) {
  const outcome = await reading.catch((error) => error);
  if (outcome instanceof FileRefusedError) return outcome;
  throw new Error("the file was not refused", { cause: outcome });
}

export function parquet(rows: Record<string, unknown>[], codec = "SNAPPY") {
  const columnData = Object.keys(rows[0]).map((name) => ({
    name,
    data: rows.map((row) => row[name] ?? null),
  }));
  return new Uint8Array(parquetWriteBuffer({ columnData, codec }));
}
