import { execFile } from "node:child_process";
import { randomBytes, randomUUID } from "node:crypto";
import { rm } from "node:fs/promises";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";

import type { Environment } from "@brierly/api/settings/environment";

import { launchNode, type Launched } from "./processes";

const API_FOLDER = fileURLToPath(new URL("../../apps/api", import.meta.url));

export type Entry = "server-main" | "worker-main" | "cli";

export interface Listening extends Launched {
  port: number;
  url: string;
}

export interface ServerBuild {
  folder: string;
  launch(entry: Entry, environment: Environment, args?: string[]): Launched;
  /** Launches a server or a worker, and waits until it listens. */
  start(entry: Entry, environment: Environment, args?: string[]): Promise<Listening>;
  remove(): Promise<void>;
}

/** The least that production starts with, on loopback and on ports that the system picks. */
export function productionEnvironment(databaseUrl: string): Environment {
  const newKey = (): string => randomBytes(32).toString("base64");
  return {
    DATABASE_URL: databaseUrl,
    DATABASE_POOL_SIZE: "5",
    HOST: "127.0.0.1",
    PORT: "0",
    WORKER_PORT: "0",
    BEHIND_TLS_PROXY: "true",
    ENCRYPTION_KEYS: `first:${newKey()}`,
    LOOKUP_KEY: newKey(),
    METRICS_TOKEN: randomUUID(),
  };
}

/** Makes the production build in a folder of its own. It runs from there, so it reads no `.env`. */
export async function buildServer(): Promise<ServerBuild> {
  const folder = join(API_FOLDER, ".cache", randomUUID());
  const args = ["--import", "tsx", "build.ts", folder];
  await promisify(execFile)(process.execPath, args, { cwd: API_FOLDER });

  const launch: ServerBuild["launch"] = (entry, environment, entryArgs = []) =>
    launchNode([`${entry}.js`, ...entryArgs], { cwd: folder, environment });

  return {
    folder,
    launch,
    async start(...command) {
      const launched = launch(...command);
      const { port, tls } = JSON.parse(await launched.line('listening"'));
      // A worker listens before it has started, and a fault in between would end it.
      if (command[0] === "worker-main") await launched.line("worker started");
      return { ...launched, port, url: `${tls ? "https" : "http"}://127.0.0.1:${port}` };
    },
    remove: () => rm(folder, { recursive: true, force: true }),
  };
}
