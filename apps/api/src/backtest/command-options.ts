import { describeProblem } from "@brierly/importers/reading";
import { loadHistory, type History } from "@brierly/importers/resolution/load-history";
import { modelNames, type ModelName } from "@brierly/shared/model-names";
import { dayField } from "@brierly/shared/schemas/fields";
import { InvalidArgumentError, Option } from "commander";

import { withSourceOptions, type SourceFlags } from "../commands/source-options";
import { narrowToSport, requireModel, type SportHistory } from "./sport-history";

export interface ForecastFlags extends SourceFlags {
  model?: ModelName;
}

const NOTES_SHOWN = 5;

export function parseDay(text: string): string {
  if (dayField.safeParse(text).success) return text;
  throw new InvalidArgumentError("Give a day as YYYY-MM-DD, such as 2018-08-01.");
}

export function modelOption(description: string): Option {
  return new Option("--model <name>", description).choices(modelNames);
}

/** On standard error, so that the scores can be piped without them. */
function printNotes(notes: History["notes"]): void {
  for (const note of notes.slice(0, NOTES_SHOWN)) {
    process.stderr.write(`Note (${note.kind}): ${describeProblem(note)}\n`);
  }
  if (notes.length > NOTES_SHOWN) process.stderr.write("There are more notes like these.\n");
}

export async function loadSportHistory(
  paths: readonly string[],
  flags: ForecastFlags,
): Promise<SportHistory> {
  if (process.stderr.isTTY) process.stderr.write("Reading the files…\n");
  const everySport = await withSourceOptions(flags, (options) => loadHistory(paths, options));
  const history = narrowToSport(everySport, flags.sport);
  if (flags.model) requireModel(history.sportId, flags.model);
  printNotes(history.notes);
  return history;
}
