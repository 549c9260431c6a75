import { SOLID_FROM } from "@brierly/shared/rules/accuracy";
import type { AccuracyTotal } from "@brierly/shared/schemas/accuracy";
import { joinDetails } from "@brierly/shared/text";
import { Card } from "@brierly/ui/card";
import { ChartLegend, type LegendItem } from "@brierly/ui/chart-marks";
import type { ChartSeries } from "@brierly/ui/chart-series";
import { LineChart } from "@brierly/ui/line-chart";
import { Stack } from "@brierly/ui/stack";
import { Text } from "@brierly/ui/text";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useFormat } from "../../lib/i18n/locale-provider";
import { kindOf } from "./figures";

const TICKS = [0, 0.2, 0.4, 0.6, 0.8, 1];

const diagonal: ChartSeries = {
  key: "perfect",
  color: "textMuted",
  line: "dashed",
  guide: true,
  points: TICKS.map((share) => ({ x: share, y: share })),
};

export function CalibrationCard({ total }: { total: AccuracyTotal }): ReactElement {
  const { t } = useTranslation("accuracy");
  const format = useFormat();
  const name = t("calibration.title");

  const points = total.calibration.map(({ said, happened, count }) => ({
    x: said,
    y: happened,
    hollow: count < SOLID_FROM,
    title: t("calibration.said", { percent: format.percent(said) }),
    detail: joinDetails(
      t("calibration.happened", { percent: format.percent(happened) }),
      t("calibration.cases", { count, cases: format.number(count) }),
    ),
  }));

  const legend: LegendItem[] = [
    { label: t(`kinds.${kindOf(total)}`), color: "accent", mark: "dot" },
    { label: t("calibration.perfect"), color: "textMuted", mark: "dashed" },
  ];
  if (points.some(({ hollow }) => hollow)) {
    legend.push({ label: t("few", { limit: SOLID_FROM }), color: "accent", mark: "hollow" });
  }

  return (
    <Card role="group" aria-label={name} title={name} aside={t("lastYear")}>
      <Text variant="caption" color="textSoft">
        {t("calibration.intro")}
      </Text>
      <Stack>
        <Text variant="caption">{t("calibration.happenedAxis")}</Text>
        <LineChart
          label={points.map(({ title, detail }) => `${title}. ${detail}.`).join(" ")}
          series={[diagonal, { key: "ours", color: "accent", line: "none", dots: "all", points }]}
          ticks={TICKS.map((x) => ({ x, label: format.percent(x) }))}
          yRange={[0, 1]}
          height={260}
          formatY={(share) => format.percent(share)}
          readPoint={(x) => points.find((point) => point.x === x)}
        />
        <Text variant="caption" textAlign="center">
          {t("calibration.saidAxis")}
        </Text>
      </Stack>
      <ChartLegend items={legend} />
    </Card>
  );
}
