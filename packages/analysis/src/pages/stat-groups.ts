import { surfaces } from "@brierly/shared/records/match";
import { statGroupKeys, type StatGroupKey } from "@brierly/shared/schemas/page-parts";
import type { StatGroup, StatRow } from "@brierly/shared/schemas/participant-page";
import { enabledMetrics, type SportId } from "@brierly/shared/sports";

import { describeRecord, type Appearance } from "../appearances";
import { teamMeasures } from "../blocks/advanced-stats";
import { rounded } from "../blocks/duel";
import type { Measure } from "../blocks/measures";
import { scoringMeasures, winRate } from "../blocks/season-stats";
import { serveMeasures } from "../blocks/serve-and-return";
import type { LabelKey } from "../wording";

function rowsOf(measures: readonly Measure[], appearances: readonly Appearance[]): StatRow[] {
  return measures.flatMap(({ key, format, over }) => {
    const value = over(appearances);
    return value === null ? [] : { key, format, value: rounded(value, format) };
  });
}

function recordRows(key: LabelKey, appearances: readonly Appearance[]): StatRow[] {
  const detail = describeRecord(appearances);
  return rowsOf([winRate(key)], appearances).map((row) => ({ ...row, detail }));
}

/** One side's share of the figures that an analysis sets side by side. */
export function statGroupsOf(sportId: SportId, appearances: readonly Appearance[]): StatGroup[] {
  const rows: Record<StatGroupKey, () => StatRow[]> = {
    seasonStats: () => [
      ...recordRows("winRate", appearances),
      ...rowsOf(scoringMeasures(sportId), appearances),
    ],
    advancedStats: () => rowsOf(teamMeasures, appearances),
    surfaceRecords: () =>
      surfaces.flatMap((surface) => {
        const onSurface = appearances.filter(({ match }) => match.surface === surface);
        return recordRows(surface, onSurface);
      }),
    serveAndReturn: () => rowsOf(serveMeasures, appearances),
  };

  return statGroupKeys
    .filter((key) => enabledMetrics(sportId).includes(key))
    .map((key) => ({ key, rows: rows[key]() }))
    .filter((group) => group.rows.length > 0);
}
