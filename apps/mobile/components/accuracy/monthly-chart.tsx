import type { Accuracy } from "@brierly/shared/routes/accuracy";
import { SOLID_FROM } from "@brierly/shared/rules/accuracy";
import type { AccuracyMonth } from "@brierly/shared/schemas/accuracy";
import { ChartLegend, type LegendItem } from "@brierly/ui/chart-marks";
import type { ChartSeries } from "@brierly/ui/chart-series";
import { LineChart, type PointReading } from "@brierly/ui/line-chart";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useFormat } from "../../lib/i18n/locale-provider";
import { kindOf, monthTitle, type ForecastKind } from "./figures";

export interface MonthlyProps {
  accuracy: Accuracy;
  /** Drawn in front. The other kind keeps a line of its own. */
  leading: ForecastKind;
}

interface MonthlyChartProps extends MonthlyProps {
  heightOf: (month: AccuracyMonth) => number;
  /** The axis starts and ends on a multiple of this. */
  step: number;
  formatY: (value: number) => string;
  describe: (month: AccuracyMonth) => string;
}

const leadingLook = { color: "accent", line: "solid", area: true } as const;
const otherLook = { color: "away", line: "dashed", area: false } as const;

function rangeAround(heights: number[], step: number): [number, number] {
  const top = Math.max(1, Math.ceil(Math.max(...heights) / step)) * step;
  const bottom = Math.floor(Math.min(...heights) / step) * step;
  return [Math.min(bottom, top - step), top];
}

/** Words for the empty months that break a line. */
function gapNotes({ period, months }: Accuracy, y: number, note: string): ChartSeries {
  const filled = months.map(({ month }) => period.indexOf(month));
  const points = period
    .map((_, x) => ({ x, y, note }))
    .filter(({ x }) => x > Math.min(...filled) && x < Math.max(...filled) && !filled.includes(x));
  return { key: "gaps", color: "textMuted", line: "none", guide: true, points };
}

export function MonthlyChart(props: MonthlyChartProps): ReactElement {
  const { accuracy, leading, heightOf, step, formatY, describe } = props;
  const { t } = useTranslation("accuracy");
  const format = useFormat();
  const kinds = accuracy.totals
    .map(kindOf)
    .map((kind) => ({ kind, ...(kind === leading ? leadingLook : otherLook) }));
  const columns = accuracy.period.map((month, x) => ({
    x,
    month,
    figures: accuracy.months.filter((figures) => figures.month === month),
  }));

  const series = kinds.map(({ kind, ...look }): ChartSeries => {
    const points = columns.map(({ x, figures }) => {
      const own = figures.find((month) => kindOf(month) === kind);
      return own ? { x, y: heightOf(own), hollow: own.predictions < SOLID_FROM } : { x, y: null };
    });
    return { key: kind, dots: "all", points, ...look };
  });

  const readings = columns.map(({ month, figures }): PointReading => {
    const lines = figures.map((own) => `${t(`kinds.${kindOf(own)}`)}: ${describe(own)}`);
    return { title: monthTitle(month, format), detail: lines.join("\n") || t("noEvents") };
  });

  const yRange = rangeAround(accuracy.months.map(heightOf), step);
  const legend: LegendItem[] = [
    ...kinds.map(({ kind, color, line }) => ({ label: t(`kinds.${kind}`), color, mark: line })),
    { label: t("few", { limit: SOLID_FROM }), color: "textSoft", mark: "hollow" },
  ];

  return (
    <>
      <LineChart
        label={readings.map(({ title, detail }) => `${title}. ${detail}.`).join(" ")}
        series={[...series, gapNotes(accuracy, yRange[0], t("noEvents"))]}
        yRange={yRange}
        ticks={columns.map(({ x, month }) => ({ x, label: format.date(month, "monthInitial") }))}
        formatY={formatY}
        readPoint={(x) => readings[x]}
      />
      <ChartLegend items={legend} />
    </>
  );
}
