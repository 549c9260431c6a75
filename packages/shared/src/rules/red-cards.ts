import type { Side } from "../outcomes";
import type { Incident } from "../records/match";
import type { TeamStats } from "../records/stats";

/** A feed may give red cards as incidents, as a statistic, or as both. */
export function countRedCards(
  side: Side,
  incidents: readonly Incident[] = [],
  stats: TeamStats = {},
): number {
  const shown = incidents.filter(
    (incident) => incident.kind === "red-card" && incident.side === side,
  );
  return Math.max(shown.length, stats.redCards ?? 0);
}
