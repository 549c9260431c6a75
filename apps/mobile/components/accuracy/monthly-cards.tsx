import type { AccuracyFigures } from "@brierly/shared/schemas/accuracy";
import { Card } from "@brierly/ui/card";
import { Text } from "@brierly/ui/text";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useFormat } from "../../lib/i18n/locale-provider";
import { gapInPoints, hitRateOf } from "./figures";
import { MonthlyChart, type MonthlyProps } from "./monthly-chart";
import { useHitShare } from "./use-hit-share";

export function HitRateCard(props: MonthlyProps): ReactElement {
  const { t } = useTranslation("accuracy");
  const format = useFormat();
  const hitShare = useHitShare();
  const title = t("hitRate.title");
  const names = props.accuracy.period.map((month) => format.date(month, "shortMonthYear"));
  const period = t("period", { from: names[0], to: names.at(-1) });

  return (
    <Card role="group" aria-label={title} title={title} aside={period}>
      <MonthlyChart
        {...props}
        heightOf={(month) => hitRateOf(month) * 100}
        step={10}
        formatY={(percent) => format.percent(percent / 100)}
        describe={(month) => `${format.percent(hitRateOf(month))}, ${hitShare(month)}`}
      />
    </Card>
  );
}

export function GapCard({
  total,
  ...props
}: MonthlyProps & { total: AccuracyFigures }): ReactElement {
  const { t } = useTranslation("accuracy");
  const format = useFormat();
  const title = t("gap.title");
  const pointsOf = (figures: AccuracyFigures): string => format.number(gapInPoints(figures), 1);

  return (
    <Card role="group" aria-label={title} title={title} aside={t("gap.aside")}>
      <Text variant="caption" color="textSoft">
        {t("gap.intro", { points: pointsOf(total) })}
      </Text>
      <MonthlyChart
        {...props}
        heightOf={gapInPoints}
        step={5}
        formatY={(points) => format.number(points)}
        describe={(month) => t("points", { points: pointsOf(month) })}
      />
    </Card>
  );
}
