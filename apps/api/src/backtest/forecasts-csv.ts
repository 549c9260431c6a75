import { hasDraws } from "@brierly/shared/sports";
import Papa from "papaparse";

import type { Backtest } from "./run-backtest";

const COLUMNS = ["date", "competition", "ref", "home", "away", "p_home", "p_draw", "p_away"];
const DECIMALS = 8;
/** A spreadsheet would run a cell that starts like this, so it gets an apostrophe in front. */
const FORMULA_START = /^[=+\-@\t\r]/;

export function forecastsCsv({ history, model, rows }: Backtest): string {
  const records = rows.map(({ match, probabilities: { [model]: probabilities } }) => ({
    ...history.labels.get(match.id),
    p_home: probabilities?.home.toFixed(DECIMALS),
    p_draw: hasDraws(history.sportId) ? probabilities?.draw.toFixed(DECIMALS) : "",
    p_away: probabilities?.away.toFixed(DECIMALS),
  }));
  const settings = { columns: COLUMNS, escapeFormulae: FORMULA_START, newline: "\n" };
  return `${Papa.unparse(records, settings)}\n`;
}
