import type { ColorName } from "./theme";

export interface ChartPoint {
  x: number;
  /** Null breaks the line. */
  y: number | null;
  hollow?: boolean;
  /** A dotted line from the point up to a short label above the chart. */
  marker?: { label: string; color: ColorName };
  /** A few words, written upwards from the point in place of any mark. */
  note?: string;
}

export interface ChartSeries {
  key: string;
  color: ColorName;
  /** In rising order of `x`. Series need not share their `x` values. */
  points: readonly ChartPoint[];
  line?: "solid" | "dashed" | "none";
  dots?: "all" | "last" | "none";
  area?: boolean;
  /** A line to compare against, which a tap never reads. */
  guide?: boolean;
}

export interface ChartTick {
  x: number;
  label: string;
}

export type ChartRow = { x: number } & Record<string, number | null>;

/** The library ignores a tap on a row without a value, so every row has one under this key. */
export const TAP_TARGET = "tapTarget";

/** Where the line stands at `x`; null in a gap and beyond its ends. */
function heightAt(points: readonly ChartPoint[], x: number): number | null {
  const index = points.findIndex((point) => point.x >= x);
  const after = points[index];
  if (after?.x === x) return after.y;

  const before = points[index - 1];
  if (!before || !after || before.y === null || after.y === null) return null;
  return before.y + ((after.y - before.y) * (x - before.x)) / (after.x - before.x);
}

/** The chart library wants one table, and labels only its rows: so every point and tick gets one. */
export function chartRows(series: readonly ChartSeries[], ticks: readonly ChartTick[]): ChartRow[] {
  const allPoints = series.flatMap(({ points }) => points);
  const places = [...allPoints, ...ticks].map(({ x }) => x);
  const withinRange = allPoints.find(({ y }) => y !== null)?.y ?? null;
  return [...new Set(places)]
    .sort((first, second) => first - second)
    .map((x) => ({
      ...Object.fromEntries(series.map(({ key, points }) => [key, heightAt(points, x)])),
      [TAP_TARGET]: withinRange,
      x,
    }));
}

/** The `x` of the drawn point that lies nearest. */
export function nearestPlace(series: readonly ChartSeries[], x: number): number | undefined {
  const drawn = series
    .flatMap(({ points, guide }) => (guide ? [] : points))
    .filter(({ y }) => y !== null);
  return drawn.sort((first, second) => Math.abs(first.x - x) - Math.abs(second.x - x))[0]?.x;
}
