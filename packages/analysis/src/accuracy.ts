import {
  baseRates,
  binMeans,
  binTotals,
  brierScore,
  countOutcomes,
  isHit,
  type BinTotal,
  type OutcomeCounts,
  type SettledForecast,
} from "@brierly/models/scoring";
import { groupBy } from "@brierly/shared/collections";
import { sum } from "@brierly/shared/numbers";
import { outcomes } from "@brierly/shared/outcomes";
import type { Accuracy } from "@brierly/shared/routes/accuracy";
import type { AccuracyFigures } from "@brierly/shared/schemas/accuracy";
import type { SportId } from "@brierly/shared/sports";

import { calibrationGap, GAP_BINS } from "./reliability";

const PLOT_BINS = 10;

/** Sums only, so that months and sports add up without their forecasts being read again. */
export interface Tally {
  predictions: number;
  hits: number;
  brierSum: number;
  results: OutcomeCounts;
  gapBins: BinTotal[];
  plotBins: BinTotal[];
}

export interface MonthTally {
  month: string;
  sportId: SportId;
  backTested: boolean;
  tally: Tally;
}

export function tallyOf(forecasts: readonly SettledForecast[]): Tally {
  return {
    predictions: forecasts.length,
    hits: forecasts.filter(isHit).length,
    brierSum: sum(forecasts.map(brierScore)),
    results: countOutcomes(forecasts),
    gapBins: binTotals(forecasts, GAP_BINS),
    plotBins: binTotals(forecasts, PLOT_BINS),
  };
}

function totalOf<Key extends string>(items: readonly Record<Key, number>[], key: Key): number {
  return sum(items.map((item) => item[key]));
}

function addBins(bins: readonly BinTotal[]): BinTotal[] {
  return [...groupBy(bins, (bin) => bin.index)].map(([index, alike]) => ({
    index,
    said: totalOf(alike, "said"),
    happened: totalOf(alike, "happened"),
    count: totalOf(alike, "count"),
  }));
}

function brierSumAtBaseRates(ofOneSport: readonly MonthTally[]): number {
  const results = ofOneSport.map(({ tally }) => tally.results);
  const counts = {
    home: totalOf(results, "home"),
    draw: totalOf(results, "draw"),
    away: totalOf(results, "away"),
  };
  const probabilities = baseRates(counts);
  return sum(outcomes.map((outcome) => counts[outcome] * brierScore({ probabilities, outcome })));
}

function figuresOf(backTested: boolean, months: readonly MonthTally[]): AccuracyFigures {
  const tallies = months.map(({ tally }) => tally);
  const predictions = totalOf(tallies, "predictions");
  const brierSum = totalOf(tallies, "brierSum");
  // Base rates pooled over sports would count knowing that tennis has no draws as skill.
  const bySport = groupBy(months, ({ sportId }) => sportId);
  const baseSum = sum([...bySport.values()].map(brierSumAtBaseRates));
  return {
    backTested,
    predictions,
    hits: totalOf(tallies, "hits"),
    brierScore: brierSum / predictions,
    baseRateBrierScore: baseSum / predictions,
    skill: baseSum > 0 ? 1 - brierSum / baseSum : null,
    calibrationGap: calibrationGap(binMeans(addBins(tallies.flatMap(({ gapBins }) => gapBins)))),
  };
}

/** Published forecasts first. The two kinds never share a figure. */
function byKind(months: readonly MonthTally[]): [boolean, MonthTally[]][] {
  const kinds = [...groupBy(months, ({ backTested }) => backTested)];
  return kinds.sort(([first], [second]) => Number(first) - Number(second));
}

/** `sportId` is null when the tallies are of every sport. */
export function summariseAccuracy(
  tallies: readonly MonthTally[],
  period: string[],
  sportId: SportId | null,
): Accuracy {
  const byMonth = groupBy(tallies, ({ month }) => month);
  const months = period.flatMap((month) =>
    byKind(byMonth.get(month) ?? []).map(([backTested, alike]) => ({
      sportId,
      month,
      ...figuresOf(backTested, alike),
    })),
  );
  const totals = byKind(tallies).map(([backTested, alike]) => ({
    ...figuresOf(backTested, alike),
    calibration: binMeans(addBins(alike.flatMap(({ tally }) => tally.plotBins))),
  }));
  return { period, months, totals };
}
