import { mkdir, mkdtemp, rm, symlink, truncate, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { dirname, join, relative } from "node:path";

import { limits } from "@brierly/shared/limits";
import { afterEach, beforeEach, expect, it } from "vitest";

import { readPaths, readPathsInChunks } from "./read-paths";
import { refusalOf } from "./test/read";
import { samples } from "./test/samples";

const results = samples["DataHub football results"];
let root: string;

beforeEach(async () => {
  root = await mkdtemp(join(tmpdir(), "brierly-files-"));
});
afterEach(() => rm(root, { recursive: true }));

async function save(files: Record<string, string>) {
  for (const [name, text] of Object.entries(files)) {
    await mkdir(dirname(join(root, name)), { recursive: true });
    await writeFile(join(root, name), text);
  }
}

it("reads folders in order, each file once, and reports what it passes over", async () => {
  await save({
    "serie-a/2.csv": results,
    "serie-a/1.CSV": results,
    "la-liga/1.csv": results,
    "README.txt": "About",
    ".git/config.json": "{}",
    "logo.png": "",
    "theirs.csv": "prob1,prob1_outcome",
    "nfl.csv": samples["nflverse games"],
  });
  await symlink(root, join(root, "serie-a/loop"));
  const { batch, files, passedOver } = await readPaths([root, join(root, "la-liga")], {
    sportId: "football",
  });
  const names = (entries) => entries.map(({ file }) => relative(root, file));
  expect(names(files)).toEqual(["la-liga/1.csv", "serie-a/1.CSV", "serie-a/2.csv"]);
  expect(names(passedOver)).toEqual([".git", "README.txt", "logo.png", "nfl.csv", "theirs.csv"]);
  expect(new Set(batch.matches.map((match) => match.competition.name))).toEqual(
    new Set(["La Liga", "Serie A"]),
  );
});

it("refuses an oversized file before it reads any", async () => {
  await save({ "a.csv": results, "b.csv": "" });
  await truncate(join(root, "b.csv"), limits.importedFileBytes + 1);
  expect((await refusalOf(readPathsInChunks([root]).next())).reason).toBe("too-large");
});

it("refuses a missing path, and a data file in a folder that it cannot read", async () => {
  expect((await refusalOf(readPaths([join(root, "gone.csv")]))).message).toContain("no such file");
  await save({ "a.csv": "colour,size\nred,1" });
  expect((await refusalOf(readPaths([root]))).reason).toBe("unknown-layout");
});
