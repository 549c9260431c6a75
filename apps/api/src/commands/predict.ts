import { surfaces } from "@brierly/shared/records/match";
import { Command, InvalidArgumentError, Option } from "commander";

import {
  loadSportHistory,
  modelOption,
  parseDay,
  type ForecastFlags,
} from "../backtest/command-options";
import { nextFixture, type FixtureRequest } from "../backtest/next-fixture";
import { plainPrediction, predict } from "../backtest/prediction";
import { withProgress } from "./progress";
import { addSourceOptions } from "./source-options";

function parseBestOf(text: string): number {
  if (text === "3" || text === "5") return Number(text);
  throw new InvalidArgumentError("Give 3 or 5.");
}

async function printPrediction(
  paths: string[],
  flags: ForecastFlags & FixtureRequest,
): Promise<void> {
  const history = await loadSportHistory(paths, flags);
  const fixture = nextFixture(history, flags);
  const prediction = await withProgress("Learning", (report) => predict(history, fixture, report));
  console.log(plainPrediction(prediction, flags.model));
}

export function predictCommand(): Command {
  const command = new Command("predict")
    .description("Forecast one match from results files. Needs no database.")
    .argument("<paths...>", "results files, or folders of them")
    .requiredOption("--home <name>", "the home team, or the first player")
    .requiredOption("--away <name>", "the away team, or the second player")
    .option(
      "--date <day>",
      "the match day; only earlier results are learnt (default: the sides' next fixture in the files, else three days after the last result)",
      parseDay,
    )
    .option("--neutral", "neither side plays at home")
    .addOption(new Option("--surface <surface>", "the tennis court").choices(surfaces))
    .option("--best-of <sets>", "3 or 5, in tennis", parseBestOf)
    .addOption(modelOption("print this model alone"));
  addSourceOptions(command);
  return command.action(printPrediction);
}
