import { sides, type Side } from "../outcomes";
import type { Incident } from "../records/match";
import type { TeamStats } from "../records/stats";

function redCardsShown(side: Side, incidents: readonly Incident[]): Incident[] {
  return incidents.filter((incident) => incident.kind === "red-card" && incident.side === side);
}

/** A feed may give red cards as incidents, as a statistic, or as both. */
export function countRedCards(
  side: Side,
  incidents: readonly Incident[] = [],
  stats: TeamStats = {},
): number {
  return Math.max(redCardsShown(side, incidents).length, stats.redCards ?? 0);
}

/** The incidents without a side's red cards beyond its count, where one is given. */
export function keepRedCardsUpTo(
  incidents: readonly Incident[],
  counts: Partial<Record<Side, number>>,
): Incident[] {
  const withdrawn = sides.flatMap((side) =>
    redCardsShown(side, incidents).slice(counts[side] ?? Infinity),
  );
  return incidents.filter((incident) => !withdrawn.includes(incident));
}
