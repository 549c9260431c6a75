import { hasDraws } from "@brierly/shared/sports";

import { csvLines } from "../csv";
import type { Backtest } from "./run-backtest";

const LABELS = ["date", "competition", "ref", "home", "away"] as const;
const COLUMNS = [...LABELS, "p_home", "p_draw", "p_away"];
const DECIMALS = 8;

export function forecastsCsv({ history, model, rows }: Backtest): string {
  const records = rows.map(({ match, probabilities: { [model]: probabilities } }) => {
    const label = history.labelOf(match);
    return [
      ...LABELS.map((column) => label?.[column]),
      probabilities?.home.toFixed(DECIMALS),
      hasDraws(history.sportId) ? probabilities?.draw.toFixed(DECIMALS) : "",
      probabilities?.away.toFixed(DECIMALS),
    ];
  });
  return csvLines([COLUMNS, ...records]);
}
