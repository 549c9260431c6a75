import { sum } from "@brierly/shared/numbers";
import { sides, type Side } from "@brierly/shared/outcomes";
import { bounds } from "@brierly/shared/records/bounds";
import type { SourceMatch } from "@brierly/shared/records/source";

/** Keeps a publisher's line score only when it adds up to the result. */
export function addPeriodScores(match: SourceMatch, periods: Record<Side, number[]>): void {
  const count = periods.home.length;
  if (count === 0 || count > bounds.periods || count !== periods.away.length) return;
  const addsUp = (side: Side): boolean => sum(periods[side]) === match[side].score;
  if (!sides.every(addsUp)) return;
  for (const side of sides) match[side].periodScores = periods[side];
}
