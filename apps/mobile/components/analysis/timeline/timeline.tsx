import type { Outcome } from "@brierly/shared/outcomes";
import type { TimelineBlock, TimelinePoint } from "@brierly/shared/schemas/blocks";
import { sports } from "@brierly/shared/sports";
import { joinDetails } from "@brierly/shared/text";
import { ChartLegend } from "@brierly/ui/chart-marks";
import type { ChartPoint, ChartSeries } from "@brierly/ui/chart-series";
import { LineChart, type PointReading } from "@brierly/ui/line-chart";
import { Stack } from "@brierly/ui/stack";
import type { TFunction } from "i18next";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { clockLabel } from "../../events/event-status";
import { describeShares, sharesOf, type Matchup } from "../matchup";
import { KeyMoments, scoreAt } from "./key-moments";
import { timelineTicks } from "./ticks";

type PlacedPoint = TimelinePoint & { x: number };

/** A goal has a point before and one after it at the same time; this keeps the two apart. */
const HAIR = 1e-6;
/** The share of the chart's width that one character of a marker's label takes on a phone. */
const CHARACTER_WIDTH = 0.03;
const lines = { home: "solid", draw: "dashed", away: "solid" } as const;

/** Where labels would collide, the later one is written. */
function markersOf(
  points: readonly PlacedPoint[],
  t: TFunction<"analysis">,
): Map<number, ChartPoint["marker"]> {
  const markers = new Map<number, ChartPoint["marker"]>();
  let nextLabelAt = Infinity;
  for (const point of [...points].reverse()) {
    if (!point.cause) continue;
    const isRed = point.cause.kind === "red-card";
    const label = isRed ? t("timeline.red") : scoreAt(point);
    const fits = nextLabelAt - point.x >= label.length * CHARACTER_WIDTH;
    if (fits) nextLabelAt = point.x;
    const color = isRed ? "danger" : (point.cause.side ?? "textSoft");
    markers.set(point.x, { label: fits ? label : "", color });
  }
  return markers;
}

export function Timeline({
  block,
  matchup,
}: {
  block: TimelineBlock;
  matchup: Matchup;
}): ReactElement {
  const { t } = useTranslation("analysis");
  const { t: eventWords } = useTranslation("events");
  const { sportId, names } = matchup;
  const { outcomes } = sports[sportId];
  const points = block.points.map((point, index) => ({
    ...point,
    x: point.progress + index * HAIR,
  }));
  const markers = markersOf(points, t);

  function seriesOf(outcome: Outcome): ChartSeries {
    return {
      key: outcome,
      color: outcome,
      line: lines[outcome],
      area: outcome === "home",
      dots: "last",
      points: points.map(({ x, probabilities }) => ({
        x,
        y: 100 * probabilities[outcome],
        marker: outcome === "home" ? markers.get(x) : undefined,
      })),
    };
  }

  function chancesAt(point: TimelinePoint | undefined, separator?: string): string {
    return point ? describeShares(sharesOf(matchup, point.probabilities), separator) : "";
  }

  function readPoint(x: number): PointReading | undefined {
    const point = points.find((placed) => placed.x === x);
    if (!point) return undefined;
    const when =
      x === 0 ? t("timeline.start") : clockLabel({ sportId, clock: point.clock }, eventWords);
    return { title: joinDetails(when, scoreAt(point)), detail: chancesAt(point, "\n") };
  }

  return (
    <>
      <Stack>
        <LineChart
          label={t("timeline.reading", {
            first: chancesAt(points[0]),
            last: chancesAt(points.at(-1)),
          })}
          series={outcomes.map(seriesOf).reverse()}
          ticks={timelineTicks(sportId, points, eventWords)}
          yRange={[0, 100]}
          formatY={(percent) => `${percent}%`}
          readPoint={readPoint}
          height={220}
        />
        <ChartLegend
          items={outcomes.map((outcome) => ({
            label: names[outcome],
            color: outcome,
            mark: lines[outcome],
          }))}
        />
      </Stack>
      <KeyMoments points={block.points} matchup={matchup} />
    </>
  );
}
