import { playerStatKeys, type PlayerStats } from "@brierly/shared/records/stats";

/** The sum of a line's entries, each times its value. A missing entry counts for nothing. */
export function valueOfLine(stats: PlayerStats, values: PlayerStats): number {
  let total = 0;
  for (const key of playerStatKeys) total += (values[key] ?? 0) * (stats[key] ?? 0);
  return total;
}
