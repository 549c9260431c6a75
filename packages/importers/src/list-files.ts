import { readdir, realpath, stat } from "node:fs/promises";
import { join } from "node:path";

import type { Problem } from "@brierly/shared/records/source";

import { checkSize } from "./open-file";
import { FileRefusedError } from "./reading";

const HIDDEN = /^(\.|~\$|__MACOSX$)/;
const ABOUT_THE_DATA = /^(readme|licen[cs]e|notes|changelog|datapackage|schema|package)(\.|$)/i;
/** Workbooks and archives are here so that they are refused aloud. */
const DATA_FILE = /\.(csv|tsv|txt|json|parquet|xlsx?|ods|zip|gz)$/i;

const FAILURE_CAUSES: Record<string, string> = {
  ENOENT: "there is no such file or folder",
  ENOTDIR: "there is no such file or folder",
  EACCES: "there is no permission to read it",
};

export interface Listing {
  files: { path: string; size: number; isInFolder: boolean }[];
  passedOver: Problem[];
}

/** The files under these paths, once each and by name, every one within the size limit. */
export async function listFiles(paths: readonly string[]): Promise<Listing> {
  const listing: Listing = { files: [], passedOver: [] };
  // Links can lead to one place twice, or in a circle.
  const visited = new Set<string>();

  async function visit(path: string, nameInFolder?: string): Promise<void> {
    const isInFolder = nameInFolder !== undefined;
    if (isInFolder && HIDDEN.test(nameInFolder)) {
      listing.passedOver.push({ file: path, cause: "it is hidden" });
      return;
    }
    const entry = await orRefuse(stat(path), path);
    if (isInFolder && !entry.isDirectory() && !isDataFile(nameInFolder)) {
      listing.passedOver.push({ file: path, cause: "it is not a data file" });
      return;
    }
    if (!entry.isFile() && !entry.isDirectory()) {
      throw new FileRefusedError("unreadable", { file: path, cause: "it is not a regular file" });
    }
    const target = await orRefuse(realpath(path), path);
    if (visited.has(target)) return;
    visited.add(target);
    if (entry.isFile()) {
      checkSize(entry.size, path);
      listing.files.push({ path, size: entry.size, isInFolder });
      return;
    }
    const names = await orRefuse(readdir(path), path);
    for (const name of names.sort()) await visit(join(path, name), name);
  }

  for (const path of paths) await visit(path);
  return listing;
}

function isDataFile(name: string): boolean {
  return DATA_FILE.test(name) && !ABOUT_THE_DATA.test(name);
}

/** Turns the file system's failure into a refusal that names the file. */
export async function orRefuse<Result>(work: Promise<Result>, file: string): Promise<Result> {
  try {
    return await work;
  } catch (error) {
    if (!(error instanceof Error) || !("code" in error)) throw error;
    const cause = FAILURE_CAUSES[String(error.code)] ?? `it cannot be read: ${error.message}`;
    throw new FileRefusedError("unreadable", { file, cause });
  }
}
