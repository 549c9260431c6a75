import { spawn, type ChildProcess } from "node:child_process";
import { createRequire } from "node:module";
import { pathToFileURL } from "node:url";

const MAX_ROWS = 500_000;
const MAX_MEMORY_MIB = 768;
const MAX_SECONDS = 20;

export type Decoded = { columns: Map<string, unknown[]> } | { failure: string };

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

async function decode({ bytes, wanted }) {
  const [{ parquetMetadata, parquetRead }, { compressors }] = await libraries;
  const file = new Uint8Array(bytes).buffer;
  const metadata = parquetMetadata(file);
  if (metadata.num_rows > ${MAX_ROWS}) throw new Error("it has over ${MAX_ROWS} rows");
  const names = wanted.filter((name) => metadata.schema.some((field) => field.name === name));
  const chunks = [];
  const onChunk = (chunk) => chunks.push(chunk);
  await parquetRead({ file, metadata, compressors, columns: names, onChunk, onComplete() {} });
  const columns = new Map(names.map((name) => [name, []]));
  for (const chunk of chunks.sort((first, second) => first.rowStart - second.rowStart)) {
    const values = columns.get(chunk.columnName);
    for (const value of chunk.columnData) values.push(value);
  }
  for (const [name, values] of columns) {
    if (values.length !== Number(metadata.num_rows)) throw new Error(name + " lacks some rows");
  }
  return { columns };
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
