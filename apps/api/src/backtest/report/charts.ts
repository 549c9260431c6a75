import { calibrationBins, scoreForecasts, type Scores } from "@brierly/models/scoring";
import { groupBy } from "@brierly/shared/collections";
import { formatCount } from "@brierly/shared/text";
import { eachMonthOfInterval } from "date-fns/eachMonthOfInterval";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";

import { settledBy, type Backtest, type BacktestRow } from "../run-backtest";
import { formatMatches, formatPercent } from "../wording";
import type { Axis, Chart, Point } from "./line-chart";

export interface Month {
  name: string;
  rows: BacktestRow[];
}

export const FEW_FORECASTS = 20;
const CALIBRATION_BINS = 10;
const MOST_MONTH_LABELS = 6;

/** Every month from the first row to the last, empty ones included. */
export function monthsOf(rows: readonly BacktestRow[]): Month[] {
  const byMonth = groupBy(rows, ({ match }) => match.date.slice(0, 7));
  const start = parseISO(rows.at(0)?.match.date ?? "");
  const end = parseISO(rows.at(-1)?.match.date ?? "");
  return eachMonthOfInterval({ start, end }).map((month) => ({
    name: format(month, "MMM yyyy"),
    rows: byMonth.get(format(month, "yyyy-MM")) ?? [],
  }));
}

function percentAxis(title: string, lowest: number, highest: number, step: number): Axis {
  const ticks = [];
  for (let value = lowest; value <= highest; value += step) {
    ticks.push({ value, label: `${value}%` });
  }
  return { title, lowest, highest, ticks };
}

export function calibrationChart({ models, rows }: Backtest): Chart {
  const series = models.map((model) => {
    const bins = calibrationBins(settledBy(model, rows), CALIBRATION_BINS);
    const points = bins.map(({ said, happened, count }) => ({
      x: said * 100,
      y: happened * 100,
      hollow: count < FEW_FORECASTS,
      description: `Said ${formatPercent(said)}, happened in ${formatPercent(happened)} of ${formatCount(count)}`,
    }));
    return { model, points };
  });

  return {
    description: "How often outcomes happened, against the probability that each model gave them",
    width: 368,
    x: percentAxis("Forecast", 0, 100, 25),
    y: percentAxis("Happened", 0, 100, 25),
    series,
    hasDiagonal: true,
  };
}

function monthPoint(name: string, index: number, { hitRate, forecasts }: Scores): Point {
  return {
    x: index,
    y: hitRate * 100,
    hollow: forecasts < FEW_FORECASTS,
    description: `${name}: ${formatPercent(hitRate)} of ${formatMatches(forecasts)}`,
  };
}

export function monthlyChart({ models }: Backtest, months: readonly Month[]): Chart {
  const series = models.map((model) => {
    const points = months.map(({ name, rows }, index) => {
      const scores = scoreForecasts(settledBy(model, rows));
      return scores && monthPoint(name, index, scores);
    });
    return { model, points };
  });

  const hitRates = series.flatMap(({ points }) => points.flatMap((point) => point?.y ?? []));
  const lowest = Math.floor(Math.min(40, ...hitRates) / 10) * 10;
  const highest = Math.ceil(Math.max(60, ...hitRates) / 10) * 10;
  const monthsPerLabel = Math.ceil(months.length / MOST_MONTH_LABELS);
  const ticks = months
    .map(({ name }, index) => ({ value: index, label: name }))
    .filter(({ value }) => value % monthsPerLabel === 0);

  return {
    description: "Each model's hit rate, month by month",
    width: 644,
    x: { title: "Month", lowest: -0.5, highest: months.length - 0.5, ticks },
    y: percentAxis("Hit rate", lowest, highest, 10),
    series,
  };
}
