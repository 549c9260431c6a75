import { readFile, writeFile } from "node:fs/promises";
import { resolve } from "node:path";

import { orRefuse } from "@brierly/importers/list-files";
import { dateOrders, FileRefusedError, type DateOrder } from "@brierly/importers/reading";
import { formatAliasFile, readAliasFile } from "@brierly/importers/resolution/alias-file";
import type { SourceOptions } from "@brierly/importers/resolution/load-history";
import type { Decision } from "@brierly/importers/resolution/names/decisions";
import { BadRowsError, ImportRefusedError } from "@brierly/importers/resolution/refusal";
import { sportIds, type SportId } from "@brierly/shared/sports";
import { Option, type Command } from "commander";

import { OperatorError } from "../operator-error";

export interface SourceFlags {
  sport?: SportId;
  competition?: string;
  dateOrder?: DateOrder;
  aliases?: string[];
  suggestions: string;
  skipBadRows?: boolean;
}

/** Lets a flag be given several times. */
export function repeatable(value: string, earlier: string[] = []): string[] {
  return [...earlier, value];
}

/** The flags of every command that reads files of results. */
export function addSourceOptions(command: Command): Command {
  return command
    .addOption(new Option("--sport <id>", "the sport, where a file does not say").choices(sportIds))
    .option("--competition <name>", "the competition, where a file has no column for it")
    .addOption(
      new Option("--date-order <order>", "how to read a date such as 02/01/22").choices(dateOrders),
    )
    .option("--aliases <file>", "decisions on likely duplicate names; may be repeated", repeatable)
    .option("--suggestions <file>", "where to write likely duplicates", "suggested-aliases.csv")
    .option("--skip-bad-rows", "leave out rows that cannot be read, and list them");
}

async function readDecisions(files: string[]): Promise<Decision[]> {
  const lists = await Promise.all(
    files.map(async (file) => readAliasFile(await orRefuse(readFile(file), file), file)),
  );
  return lists.flat();
}

/** Never one of the files that hold the operator's decisions. */
function suggestionsPath({ suggestions, aliases = [] }: SourceFlags): string {
  const taken = new Set(aliases.map((file) => resolve(file)));
  let path = resolve(suggestions);
  for (let copy = 2; taken.has(path); copy += 1) {
    path = resolve(suggestions.replace(/(\.csv)?$/i, `-${copy}.csv`));
  }
  return path;
}

async function offerAliases(refusal: ImportRefusedError, flags: SourceFlags): Promise<string> {
  const path = suggestionsPath(flags);
  try {
    await writeFile(path, formatAliasFile(refusal.suggestions));
  } catch {
    return `The suggested aliases could not be written to ${path}: name another file with --suggestions.`;
  }
  return [
    `Likely duplicate names: ${refusal.suggestions.length}. The suggested aliases are in ${path}`,
    `Change "same" to "different" where one is wrong, then run this again, adding --aliases ${path}`,
  ].join("\n");
}

async function explain(refusal: ImportRefusedError, flags: SourceFlags): Promise<string> {
  const lines = [refusal.message, ""];
  if (refusal instanceof BadRowsError) {
    lines.push("Mend these rows, or leave them out with --skip-bad-rows.");
  }
  if (refusal.suggestions.length > 0) lines.push(await offerAliases(refusal, flags));
  const [competition] = refusal.needTimezone;
  if (competition) {
    lines.push(
      `Give the time zone once, as --timezone Europe/London or --timezone "${competition}=Europe/London".`,
    );
  }
  return lines.join("\n").trim();
}

/** Runs work on files, and turns each refusal into a message that says what to do. */
export async function withSourceOptions<Result>(
  flags: SourceFlags,
  work: (options: SourceOptions) => Promise<Result>,
): Promise<Result> {
  const { sport, competition, dateOrder, skipBadRows, aliases = [] } = flags;
  try {
    const decisions = await readDecisions(aliases);
    return await work({ sportId: sport, competition, dateOrder, skipBadRows, decisions });
  } catch (error) {
    if (error instanceof FileRefusedError) throw new OperatorError(error.message);
    if (error instanceof ImportRefusedError) throw new OperatorError(await explain(error, flags));
    throw error;
  }
}
