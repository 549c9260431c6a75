import { createInterface } from "node:readline/promises";

import { ImportRefusedError } from "@brierly/importers/resolution/refusal";
import { foldName } from "@brierly/shared/records/names";
import { isTimezone } from "@brierly/shared/schemas/fields";
import type { ImportReport } from "@brierly/shared/schemas/import-report";
import { Command } from "commander";

import { OperatorError } from "../operator-error";
import { importPaths, type ImportOptions } from "../services/sports-data/import-files";
import { formatImportReport } from "./import-report";
import { withProgress } from "./progress";
import {
  addSourceOptions,
  repeatable,
  withSourceOptions,
  type SourceFlags,
} from "./source-options";
import { withStorage } from "./storage";

const ANY_COMPETITION = "";

interface ImportFlags extends SourceFlags {
  timezone?: string[];
  dryRun?: boolean;
}

/** Zones by a competition's folded name. */
type Timezones = Map<string, string>;

function parseTimezones(values: string[]): Timezones {
  return new Map(
    values.map((value) => {
      const parts = value.split("=");
      const zone = parts.pop()?.trim() ?? "";
      if (!isTimezone(zone)) {
        throw new OperatorError(`"${zone}" is not a time zone such as Europe/London.`);
      }
      return [foldName(parts.join("=")), zone];
    }),
  );
}

async function askForTimezones(competitions: string[], timezones: Timezones): Promise<void> {
  const terminal = createInterface({ input: process.stdin, output: process.stderr });
  for (const name of competitions) {
    let zone = "";
    while (!isTimezone(zone)) {
      zone = (await terminal.question(`Time zone of ${name}, such as Europe/London: `)).trim();
    }
    timezones.set(foldName(name), zone);
  }
  terminal.close();
}

function importWithProgress(paths: string[], options: ImportOptions): Promise<ImportReport> {
  return withStorage((storage) =>
    withProgress("Importing", (report) =>
      importPaths(storage, paths, { ...options, onProgress: ({ share }) => report(share, 1) }),
    ),
  );
}

async function importAsking(
  paths: string[],
  options: ImportOptions,
  timezones: Timezones,
): Promise<ImportReport> {
  const timezoneFor = (name: string): string | undefined =>
    timezones.get(foldName(name)) ?? timezones.get(ANY_COMPETITION);
  try {
    return await importWithProgress(paths, { ...options, timezoneFor });
  } catch (error) {
    const lacksOnlyZones =
      error instanceof ImportRefusedError &&
      error.needTimezone.length > 0 &&
      error.suggestions.length === 0;
    if (!lacksOnlyZones || !process.stdin.isTTY) throw error;
    await askForTimezones(error.needTimezone, timezones);
    return importWithProgress(paths, { ...options, timezoneFor });
  }
}

async function runImport(paths: string[], flags: ImportFlags): Promise<void> {
  if (paths.length === 0 && !flags.aliases) {
    throw new OperatorError("Name the files or folders to import.");
  }
  const { dryRun } = flags;
  const timezones = parseTimezones(flags.timezone ?? []);
  const report = await withSourceOptions(flags, (options) =>
    importAsking(paths, { ...options, dryRun }, timezones),
  ).catch((error: unknown) => {
    throw error instanceof OperatorError
      ? new OperatorError(`Nothing was imported.\n${error.message}`)
      : error;
  });

  console.log(paths.length > 0 ? formatImportReport(report) : "The aliases are accepted.");
  if (dryRun) console.log("This was a dry run: nothing was stored.");
  else if (report.added + report.changed > 0) {
    console.log("Forecasts are queued for any running worker.");
  }
}

export function importCommand(): Command {
  const command = new Command("import")
    .description("Import results, fixtures, statistics and injuries, all or nothing.")
    .argument("[paths...]", "files or folders; none, to store only the decisions in --aliases");
  return addSourceOptions(command)
    .option(
      "--timezone <zone>",
      'for competitions that have local times and no zone yet; or "Name=Zone", repeated',
      repeatable,
    )
    .option("--dry-run", "report what would happen, and store nothing")
    .action(runImport);
}
