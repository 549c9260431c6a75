import { sides, type Side } from "@brierly/shared/outcomes";
import { dayNumber } from "@brierly/shared/rules/days";
import type { DuelBlock } from "@brierly/shared/schemas/blocks";
import type { ChartSeries } from "@brierly/ui/chart-series";
import { Figure } from "@brierly/ui/figure";
import { LineChart, type PointReading } from "@brierly/ui/line-chart";
import { Row, Stack } from "@brierly/ui/stack";
import { Text } from "@brierly/ui/text";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useFormat } from "../../../lib/i18n/locale-provider";
import type { Matchup } from "../matchup";

interface TrendProps {
  trend: NonNullable<DuelBlock["trend"]>;
  matchup: Matchup;
}

const TALLEST_BAR = 44;

function useReading({ trend, matchup }: TrendProps, decimals: number): string {
  const { t } = useTranslation("analysis");
  const format = useFormat();

  function readingOf(side: Side): string {
    const values = trend[side].map(({ value }) => format.number(value, decimals)).join("; ");
    return t("trendReading", { name: matchup.names[side], values: values || t("noData") });
  }
  return sides.map(readingOf).join(" ");
}

export function TrendBars(props: TrendProps): ReactElement {
  const { trend } = props;
  const format = useFormat();
  const reading = useReading(props, 1);
  const highest = Math.max(1, ...[...trend.home, ...trend.away].map(({ value }) => value));
  const slots = Math.max(trend.home.length, trend.away.length);
  return (
    <Figure label={reading}>
      <Row gap="xxl" alignItems="flex-end">
        {sides.map((side) => (
          <Row key={side} flex={1} alignItems="flex-end">
            {trend[side].map(({ value }, index) => (
              <Stack key={index} width={`${100 / slots}%`} gap={2} paddingHorizontal={2}>
                <Text
                  variant="small"
                  fontFamily="medium"
                  color="textSoft"
                  textAlign="center"
                  allowFontScaling={false}
                >
                  {format.number(value, 1)}
                </Text>
                <Stack
                  height={Math.max(2, Math.round((TALLEST_BAR * value) / highest))}
                  borderRadius={4}
                  backgroundColor={side}
                  opacity={index === trend[side].length - 1 ? 1 : 0.55}
                />
              </Stack>
            ))}
          </Row>
        ))}
      </Row>
    </Figure>
  );
}

export function TrendLines(props: TrendProps): ReactElement {
  const { trend, matchup } = props;
  const format = useFormat();
  const reading = useReading(props, 0);
  const dates = [...trend.home, ...trend.away].map(({ date }) => date).sort();
  const ends = [...dates.slice(0, 1), ...dates.slice(-1)];
  const series = sides.map((side): ChartSeries => ({
    key: side,
    color: side,
    dots: "last",
    // Of two matches on one day, the later one stands.
    points: trend[side]
      .filter(({ date }, index, all) => date !== all[index + 1]?.date)
      .map(({ date, value }) => ({ x: dayNumber(date), y: value })),
  }));

  function readPoint(x: number): PointReading | undefined {
    const day = dates.find((date) => dayNumber(date) === x);
    if (!day) return undefined;
    const lines = sides.flatMap((side) => {
      const standing = trend[side].findLast(({ date }) => date <= day);
      return standing ? `${matchup.names[side]} ${standing.value}` : [];
    });
    return { title: format.date(day), detail: lines.join("\n") };
  }

  return (
    <LineChart
      label={reading}
      series={series}
      ticks={ends.map((date) => ({ x: dayNumber(date), label: format.date(date, "dayMonth") }))}
      formatY={String}
      readPoint={readPoint}
      height={150}
    />
  );
}
