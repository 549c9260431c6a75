import { modelsOf, SHOWN_MODEL } from "@brierly/models/registry";
import { Command } from "commander";

import {
  loadSportHistory,
  modelOption,
  parseDay,
  type ForecastFlags,
} from "../backtest/command-options";
import { forecastsCsv } from "../backtest/forecasts-csv";
import { refuseOverwriting, writeOutput } from "../backtest/output-files";
import { reportPage } from "../backtest/report/report";
import { runBacktest } from "../backtest/run-backtest";
import { plainSummary } from "../backtest/summary";
import { withProgress } from "./progress";
import { addSourceOptions, repeatable } from "./source-options";

interface BacktestFlags extends ForecastFlags {
  from?: string;
  to?: string;
  only?: string[];
  out?: string;
  report?: string;
}

async function printBacktest(paths: string[], flags: BacktestFlags): Promise<void> {
  const { model = SHOWN_MODEL, from, to, only, out, report } = flags;
  refuseOverwriting(paths, [out, report]);
  const history = await loadSportHistory(paths, flags);
  const models = report ? modelsOf(history.sportId) : [model];
  const backtest = await withProgress("Replaying", (reportProgress) =>
    runBacktest(history, { model, models, from, to, only }, reportProgress),
  );

  console.log(plainSummary(backtest));
  if (out) {
    await writeOutput(out, forecastsCsv(backtest));
    console.log(`Wrote the forecasts to ${out}`);
  }
  if (report) {
    await writeOutput(report, await reportPage(backtest));
    console.log(`Wrote the report to ${report}`);
  }
}

export function backtestCommand(): Command {
  const command = new Command("backtest")
    .description(
      "Score the models on results files, each day from earlier days. Needs no database.",
    )
    .argument("<paths...>", "results files, or folders of them")
    .option("--from <day>", "the first day to score; earlier results are only learnt", parseDay)
    .option("--to <day>", "the last day to score", parseDay)
    .option(
      "--only <competition>",
      "score this competition alone, as the summary names it; may be repeated",
      repeatable,
    )
    .addOption(modelOption("the model to score, if not the one that the app shows"))
    .option("--out <file>", "write each match's forecast to a CSV file")
    .option("--report <file>", "write an HTML report that compares all of the sport's models");
  addSourceOptions(command);
  return command.action(printBacktest);
}
