import { dayNumber, shiftDay } from "@brierly/shared/rules/days";
import type { EloHistory } from "@brierly/shared/schemas/participant-page";
import { Badge } from "@brierly/ui/badge";
import type { ChartTick } from "@brierly/ui/chart-series";
import { LineChart, type PointReading } from "@brierly/ui/line-chart";
import { Row } from "@brierly/ui/stack";
import { Text } from "@brierly/ui/text";
import TrendingDown from "lucide-react-native/icons/trending-down";
import TrendingUp from "lucide-react-native/icons/trending-up";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useFormat, type Format } from "../../lib/i18n/locale-provider";
import { ExplainedCard } from "../analysis/explained-card";

/** Over a shorter span, two labels could name the same month. */
const MONTH_LABELS_FROM_DAYS = 90;

function ticksBetween(firstDay: string, lastDay: string, format: Format): ChartTick[] {
  const span = dayNumber(lastDay) - dayNumber(firstDay);
  const style = span < MONTH_LABELS_FROM_DAYS ? "dayMonth" : "shortMonthYear";
  const days = [firstDay, shiftDay(firstDay, Math.round(span / 2)), lastDay];
  return days.map((day) => ({ x: dayNumber(day), label: format.date(day, style) }));
}

export function RatingCard({ history: { points } }: { history: EloHistory }): ReactElement | null {
  const { t } = useTranslation(["participants", "metrics"]);
  const format = useFormat();
  const [first] = points;
  const last = points.at(-1);
  if (!first || !last) return null;

  const change = last.rating - first.rating;
  const ratings = points.map(({ rating }) => rating);
  const since = format.date(first.date, "shortMonthYear");
  const line = points.map(({ date, rating }) => ({ x: dayNumber(date), y: rating }));
  const reading = t("rating.reading", {
    first: first.rating,
    since,
    last: last.rating,
    highest: Math.max(...ratings),
    lowest: Math.min(...ratings),
  });

  function readPoint(x: number): PointReading | undefined {
    const point = points.find(({ date }) => dayNumber(date) === x);
    return point && { title: String(point.rating), detail: format.date(point.date) };
  }

  return (
    <ExplainedCard
      title={t("parts.ratingHistory.title")}
      help={t("metrics:blocks.elo.help")}
      caption={t("metrics:phrases.latestYear")}
    >
      <Row flexWrap="wrap" columnGap="md">
        <Text variant="display">{last.rating}</Text>
        {change !== 0 && (
          <Badge
            tone={change > 0 ? "accent" : "danger"}
            icon={change > 0 ? TrendingUp : TrendingDown}
            label={t("rating.change", { change: format.signed(change), since })}
          />
        )}
      </Row>
      {points.length > 1 && (
        <LineChart
          label={reading}
          series={[{ key: "rating", color: "accent", area: true, dots: "last", points: line }]}
          ticks={ticksBetween(first.date, last.date, format)}
          formatY={String}
          readPoint={readPoint}
          height={176}
        />
      )}
    </ExplainedCard>
  );
}
