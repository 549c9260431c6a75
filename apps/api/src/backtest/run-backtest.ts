import { replay, startReplay, type ReplayedMatch } from "@brierly/models/replay";
import type { SettledForecast } from "@brierly/models/scoring";
import { isPlayed } from "@brierly/models/steps";
import type { ModelName } from "@brierly/shared/model-names";
import type { Outcome, Probabilities } from "@brierly/shared/outcomes";
import type { Match } from "@brierly/shared/records/match";
import { countsInBackTest } from "@brierly/shared/rules/back-testing";
import { settledOutcome } from "@brierly/shared/rules/results";

import type { ReportProgress } from "../commands/progress";
import { OperatorError } from "../operator-error";
import { inCompetitions } from "./competitions";
import type { SportHistory } from "./sport-history";

export interface BacktestPlan {
  /** The model that the summary, the forecasts file and the report's details are about. */
  model: ModelName;
  /** Every model to run, that one included. */
  models: readonly ModelName[];
  from?: string;
  to?: string;
  /** The competitions to score, if not all. The others are still learnt. */
  only?: readonly string[];
}

export interface BacktestRow {
  match: Match;
  /** Null for a match that is forecast but not scored. */
  outcome: Outcome | null;
  probabilities: Partial<Record<ModelName, Probabilities>>;
}

export interface Backtest extends BacktestPlan {
  history: SportHistory;
  /** In date order, and never empty. */
  rows: BacktestRow[];
}

function rowOf({ match, forecasts }: ReplayedMatch, models: readonly ModelName[]): BacktestRow {
  return {
    match,
    outcome: countsInBackTest(match) ? settledOutcome(match) : null,
    probabilities: Object.fromEntries(models.map((name) => [name, forecasts[name]?.probabilities])),
  };
}

function emptyWindowError(results: readonly Match[]): OperatorError {
  if (results.length === 0) return new OperatorError("The files hold no results to score.");
  const span = `${results.at(0)?.date} to ${results.at(-1)?.date}`;
  return new OperatorError(`No result lies between --from and --to. The files cover ${span}.`);
}

/** Forecasts every result in the window from earlier steps only. */
export function runBacktest(
  history: SportHistory,
  plan: BacktestPlan,
  reportProgress: ReportProgress,
): Backtest {
  const { models, from = "", to, only } = plan;
  const results = history.matches.filter(isPlayed);
  const replayed = results.filter(({ date }) => date <= (to ?? date));
  if (!replayed.some(({ date }) => date >= from)) throw emptyWindowError(results);

  const state = startReplay(history.sportId, models);
  const rows: BacktestRow[] = [];
  let done = 0;
  for (const step of replay(state, replayed, { forecastWith: models, from })) {
    done += step.matches.length;
    reportProgress(done, replayed.length);
    if (step.date < from) continue;
    for (const match of step.matches) rows.push(rowOf(match, models));
  }
  return { ...plan, history, rows: only ? inCompetitions(history, rows, only) : rows };
}

export function settledBy(model: ModelName, rows: readonly BacktestRow[]): SettledForecast[] {
  return rows.flatMap(({ outcome, probabilities: { [model]: probabilities } }) =>
    outcome && probabilities ? [{ outcome, probabilities }] : [],
  );
}
