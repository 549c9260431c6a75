import { spawn, type ChildProcess } from "node:child_process";
import { createRequire } from "node:module";
import { pathToFileURL } from "node:url";

const MAX_ROWS = 500_000;
const MAX_CELL_CHARACTERS = 2000;
const MAX_MEMORY_MIB = 768;
const MAX_SECONDS = 20;

/** A column repeats a few values many times, so each is sent once, with every row's place among them. */
export interface Column {
  values: unknown[];
  places: Uint32Array;
}

export type Decoded = { columns: Map<string, Column> } | { failure: string };

/** Runs on a thread of its own, since decoding never yields. */
const MEMORY_GUARD = `
setInterval(() => {
  if (process.memoryUsage.rss() > ${MAX_MEMORY_MIB} * 2 ** 20) process.kill(process.pid, "SIGKILL");
}, 20);`;

/** Given as text so that it runs alike from the sources and from the bundled server. */
const PROGRAM = `
const { Worker } = require("node:worker_threads");
new Worker(${JSON.stringify(MEMORY_GUARD)}, { eval: true }).unref();
const libraries = Promise.all(process.argv.slice(1).map((url) => import(url)));

function toColumn(name, chunks, rowCount) {
  const placeOf = new Map();
  const places = new Uint32Array(rowCount);
  let row = 0;
  for (const { columnData } of chunks.filter((chunk) => chunk.columnName === name)) {
    for (let index = 0; index < columnData.length; index += 1) {
      const value = columnData[index];
      if (!placeOf.has(value)) placeOf.set(value, placeOf.size);
      places[row++] = placeOf.get(value);
    }
  }
  if (row !== rowCount) throw new Error(name + " lacks some rows");
  const values = [...placeOf.keys()];
  if (values.some((value) => value?.length > ${MAX_CELL_CHARACTERS})) {
    throw new Error(name + " has a cell of over ${MAX_CELL_CHARACTERS} characters");
  }
  return { values, places };
}

async function decode({ bytes, wanted }) {
  const [{ parquetMetadata, parquetRead }, { compressors }] = await libraries;
  const file = new Uint8Array(bytes).buffer;
  const metadata = parquetMetadata(file);
  if (metadata.num_rows > ${MAX_ROWS}) throw new Error("it has over ${MAX_ROWS} rows");
  const names = wanted.filter((name) => metadata.schema.some((field) => field.name === name));
  const chunks = [];
  const onChunk = (chunk) => chunks.push(chunk);
  await parquetRead({ file, metadata, compressors, columns: names, onChunk });
  chunks.sort((first, second) => first.rowStart - second.rowStart);
  const rowCount = Number(metadata.num_rows);
  return { columns: new Map(names.map((name) => [name, toColumn(name, chunks, rowCount)])) };
}

process.on("message", async (request) => {
  process.send(await decode(request).catch((error) => ({ failure: String(error.message) })));
});`;

/**
 * A Parquet file states its own sizes and run lengths, and the library believes them, so a damaged
 * one can exhaust memory or loop. A child process does the decoding, and is stopped if it does.
 */
export class ParquetDecoder {
  private child: ChildProcess | undefined;

  /** One file at a time. */
  async decode(bytes: Uint8Array, wanted: readonly string[]): Promise<Decoded> {
    const child = (this.child ??= startChild());
    const deadline = setTimeout(() => this.close(), MAX_SECONDS * 1000);
    try {
      return await new Promise<Decoded>((resolve, reject) => {
        child.once("message", resolve).once("error", reject);
        child.once("exit", () => {
          this.child = undefined;
          resolve({ failure: `it takes over ${MAX_MEMORY_MIB} MiB or ${MAX_SECONDS} s to unpack` });
        });
        child.send({ bytes, wanted });
      });
    } finally {
      clearTimeout(deadline);
      for (const event of ["message", "error", "exit"]) child.removeAllListeners(event);
    }
  }

  close(): void {
    this.child?.kill("SIGKILL");
    this.child = undefined;
  }
}

function startChild(): ChildProcess {
  const { resolve } = createRequire(import.meta.url);
  const libraries = ["hyparquet", "hyparquet-compressors"].map(
    (name) => pathToFileURL(resolve(name)).href,
  );
  return spawn(process.execPath, ["--eval", PROGRAM, ...libraries], {
    stdio: ["ignore", "ignore", "ignore", "ipc"],
    serialization: "advanced",
    env: {},
  });
}
