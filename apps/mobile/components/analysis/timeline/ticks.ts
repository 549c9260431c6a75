import type { TimelinePoint } from "@brierly/shared/schemas/blocks";
import { sports, type SportId } from "@brierly/shared/sports";
import type { ChartTick } from "@brierly/ui/chart-series";
import type { TFunction } from "i18next";

const MOST_TICKS = 5;

/** A match may be the best of three sets or of five, so only the sets played can be placed. */
function setStarts(points: readonly TimelinePoint[]): number[] {
  const ends = points.filter(({ cause }) => cause?.kind === "period-end");
  const setsBegun = points.at(-1)?.clock.period ?? 1;
  return [0, ...ends.map(({ progress }) => progress)].slice(0, setsBegun);
}

/** The labels under the timeline. They reach to the end of regulation play. */
export function timelineTicks(
  sportId: SportId,
  points: readonly TimelinePoint[],
  t: TFunction<"events">,
): ChartTick[] {
  const { kind, count, minutes } = sports[sportId].periods;
  if (kind === "half" && minutes !== null) {
    return [
      { x: 0, label: "0'" },
      { x: 0.5, label: t("clock.halfTime") },
      { x: 1, label: `${count * minutes}'` },
    ];
  }

  const starts =
    kind === "set" ? setStarts(points) : Array.from({ length: count }, (_, index) => index / count);
  const stride = Math.ceil(starts.length / MOST_TICKS);
  const ticks = starts
    .map((x, index) => ({ x, label: t(`clock.${kind}`, { period: index + 1 }) }))
    .filter((_, index) => index % stride === 0);
  return [...ticks, { x: 1, label: "" }];
}
