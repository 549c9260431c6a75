import { atBaseRates, scoreForecasts, type SettledForecast } from "@brierly/models/scoring";
import { sports } from "@brierly/shared/sports";
import { formatCount } from "@brierly/shared/text";

import { byCompetition } from "./competitions";
import { settledBy, type Backtest, type BacktestRow } from "./run-backtest";
import { formatMatches, formatPercent, modelTitle, plainTable, type Table } from "./wording";

export interface NamedRows {
  name: string;
  rows: readonly BacktestRow[];
}

interface NamedForecasts {
  name: string;
  forecasts: readonly SettledForecast[];
}

function scoreRows({ name, forecasts }: NamedForecasts): string[][] {
  const scores = scoreForecasts(forecasts);
  if (!scores) return [];
  const losses = [scores.rps, scores.logLoss, scores.brier].map((loss) => loss.toFixed(4));
  return [[name, formatCount(scores.forecasts), ...losses, formatPercent(scores.hitRate)]];
}

/** One row for each group that has anything to score. */
function scoreTable(firstHeading: string, groups: readonly NamedForecasts[]): Table {
  return {
    headings: [firstHeading, "Matches", "RPS", "Log loss", "Brier", "Hit rate"],
    rows: groups.flatMap(scoreRows),
  };
}

export function modelTable({ model, models, rows }: Backtest): Table {
  return scoreTable("Model", [
    ...models.map((name) => ({ name: modelTitle(name), forecasts: settledBy(name, rows) })),
    { name: "Base rates", forecasts: atBaseRates(settledBy(model, rows)) },
  ]);
}

/** The chosen model's scores in each group of rows. */
export function breakdownTable(
  { model }: Backtest,
  heading: string,
  groups: readonly NamedRows[],
): Table {
  const settled = groups.map(({ name, rows }) => ({ name, forecasts: settledBy(model, rows) }));
  return scoreTable(heading, settled);
}

export function competitionTable(backtest: Backtest): Table {
  return breakdownTable(backtest, "Competition", byCompetition(backtest.history, backtest.rows));
}

export function describeWindow({ history, rows }: Backtest): string {
  const span = `${rows.at(0)?.match.date} to ${rows.at(-1)?.match.date}`;
  return `${sports[history.sportId].name}, ${span}: ${formatMatches(rows.length)}`;
}

export function describeScores({ rows }: Backtest): string {
  const reading = "Lower is better for RPS, log loss and Brier score.";
  const unscored = rows.filter(({ outcome }) => outcome === null).length;
  if (unscored === 0) return reading;
  const causes = "ties, retirements, exhibitions or team cups";
  return `${reading} Not scored: ${formatMatches(unscored)} (${causes}).`;
}

export function plainSummary(backtest: Backtest): string {
  const competitions = competitionTable(backtest);
  const tables = [modelTable(backtest), ...(competitions.rows.length > 1 ? [competitions] : [])];
  return [describeWindow(backtest), ...tables.map(plainTable), describeScores(backtest)].join(
    "\n\n",
  );
}
