import { useMemo, useState, type ReactElement } from "react";
import { View } from "react-native";
import {
  LineChart as KitLineChart,
  type CartesianChartTheme,
  type LineChartDotRenderProps,
  type LineChartSeries,
} from "react-native-chart-kit/v2";

import { CHART_DASHES, ChartDot, ChartMarker, ChartNote, ChartRing } from "./chart-marks";
import {
  chartRows,
  nearestPlace,
  TAP_TARGET,
  type ChartRow,
  type ChartSeries,
  type ChartTick,
} from "./chart-series";
import { useMeasuredWidth } from "./measured-width";
import { Row, Stack } from "./stack";
import { Text } from "./text";
import { colors, fontFamilies } from "./theme";

export interface PointReading {
  title: string;
  detail?: string;
}

interface LineChartProps {
  /** What a screen reader says in place of the drawing. */
  label: string;
  series: readonly ChartSeries[];
  /** The labels along the bottom. One beyond the points widens the chart to reach it. */
  ticks: readonly ChartTick[];
  formatY: (value: number) => string;
  /** What a tap on the point at `x` shows. */
  readPoint: (x: number) => PointReading | undefined;
  /** Fits the points unless given. */
  yRange?: [number, number];
  height?: number;
}

const theme: CartesianChartTheme = {
  background: "transparent",
  plotBackground: "transparent",
  grid: colors.border,
  axis: colors.outline,
  mutedText: colors.textMuted,
  typography: { fontFamily: fontFamilies.medium, axisLabelSize: 11 },
};

const fittedRange = { includeZero: false, nice: true };
const unseenSeries = { yKey: TAP_TARGET, strokeOpacity: 0 };
const crosshair = { visible: true, strokeDasharray: [2, 3], opacity: 1 };

function styleOf({ key, color, line = "solid", area }: ChartSeries): LineChartSeries<ChartRow> {
  return {
    yKey: key,
    color: colors[color],
    strokeWidth: line === "dashed" ? 1.5 : 2.5,
    strokeOpacity: line === "none" ? 0 : 1,
    strokeDasharray: line === "dashed" ? CHART_DASHES : undefined,
    area,
    areaFill: { fromOpacity: 0.16, toOpacity: 0.04 },
  };
}

interface PointMarksProps {
  series: readonly ChartSeries[];
  dot: LineChartDotRenderProps<ChartRow>;
  chosenX: number | undefined;
}

function marksOf({ series, dot, chosenX }: PointMarksProps): ReactElement | null {
  const owner = series.find(({ key }) => key === dot.seriesKey);
  const point = owner?.points.find(({ x }) => x === dot.point.xValue);
  if (!owner || !point) return null;

  const place = { x: dot.x, y: dot.y };
  if (point.note) return <ChartNote {...place} color={owner.color} note={point.note} />;

  const hasDot = owner.dots === "all" || (owner.dots === "last" && point === owner.points.at(-1));
  const isChosen = point.x === chosenX;
  if (!hasDot && !isChosen && !point.marker) return null;

  return (
    <>
      {point.marker && <ChartMarker {...place} {...point.marker} />}
      {(hasDot || isChosen) && <ChartDot {...place} color={owner.color} hollow={point.hollow} />}
      {isChosen && <ChartRing {...place} color="text" />}
    </>
  );
}

/** `along` runs from 0 at the chart's left edge to 1 at its right. */
function Bubble({ title, detail, along }: PointReading & { along: number }): ReactElement {
  return (
    <Row position="absolute" top={-12} left={0} right={0} pointerEvents="none">
      <Stack flexGrow={along} />
      <Stack
        role="status"
        flexShrink={1}
        paddingHorizontal="md"
        paddingVertical={6}
        borderRadius={8}
        backgroundColor="border"
      >
        <Text variant="captionStrong" textAlign="center">
          {title}
        </Text>
        {detail !== undefined && (
          <Text variant="caption" color="textSoft" textAlign="center">
            {detail}
          </Text>
        )}
      </Stack>
      <Stack flexGrow={1 - along} />
    </Row>
  );
}

function shareAlong(rows: readonly ChartRow[], x: number): number {
  const first = rows[0]?.x ?? x;
  const last = rows.at(-1)?.x ?? x;
  return last > first ? (x - first) / (last - first) : 0.5;
}

export function LineChart(props: LineChartProps): ReactElement {
  const { label, series, ticks, formatY, readPoint, yRange, height = 200 } = props;
  const { width, onLayout } = useMeasuredWidth();
  const [chosenX, setChosenX] = useState<number>();
  const rows = useMemo(() => chartRows(series, ticks), [series, ticks]);
  const reading = chosenX === undefined ? undefined : readPoint(chosenX);

  function choose(tappedX: number): void {
    const nearest = nearestPlace(series, tappedX);
    setChosenX(nearest === chosenX ? undefined : nearest);
  }

  return (
    <View style={{ height }} onLayout={onLayout}>
      {width > 0 && (
        <Stack position="absolute">
          <KitLineChart
            accessibilityLabel={label}
            data={rows}
            xKey="x"
            series={[...series.map(styleOf), unseenSeries]}
            width={width}
            height={height}
            theme={theme}
            yDomain={yRange ?? fittedRange}
            formatYLabel={formatY}
            formatXLabel={(x) => ticks.find((tick) => tick.x === x)?.label ?? ""}
            labelStrategy="show"
            showHorizontalGridLines
            legend={false}
            tooltip={false}
            activeDot={false}
            crosshair={crosshair}
            renderDot={(dot) => marksOf({ series, dot, chosenX })}
            selectedIndex={rows.findIndex(({ x }) => x === chosenX)}
            interaction={{
              mode: "tap",
              selectionPersistence: "none",
              onSelect: ({ x }) => choose(Number(x)),
            }}
          />
        </Stack>
      )}
      {reading && chosenX !== undefined && (
        <Bubble {...reading} along={shareAlong(rows, chosenX)} />
      )}
    </View>
  );
}
