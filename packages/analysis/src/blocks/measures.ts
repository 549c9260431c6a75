import type { Side } from "@brierly/shared/outcomes";
import type { MatchSide } from "@brierly/shared/records/match";
import type { TeamStatKey } from "@brierly/shared/records/stats";
import type { DuelRow } from "@brierly/shared/schemas/blocks";

import type { Appearance } from "../appearances";
import type { LabelKey } from "../wording";
import { duelRow, type RowStyle } from "./duel";

/** One match's figure. NaN stands for no data, so that any sum that uses it has none either. */
export type Reading = (appearance: Appearance) => number;

/** A figure for a side over some of its matches; null when none of them has the data. */
export interface Measure extends RowStyle {
  over(appearances: readonly Appearance[]): number | null;
}

export function stat(side: MatchSide, key: TeamStatKey): number {
  return side.stats?.[key] ?? NaN;
}

/** One total divided by another, over the matches that have both. */
function ratioOf(part: Reading, whole: Reading): Measure["over"] {
  return (appearances) => {
    let parts = 0;
    let wholes = 0;
    for (const appearance of appearances) {
      const [partRead, wholeRead] = [part(appearance), whole(appearance)];
      if (Number.isNaN(partRead + wholeRead)) continue;
      parts += partRead;
      wholes += wholeRead;
    }
    return wholes > 0 ? parts / wholes : null;
  };
}

export function meanOf(reading: Reading): Measure["over"] {
  return ratioOf(reading, () => 1);
}

export function perMatch(key: LabelKey, better: RowStyle["better"], reading: Reading): Measure {
  return { key, format: "decimal", better, over: meanOf(reading) };
}

export function counted(key: LabelKey & TeamStatKey, better: RowStyle["better"]): Measure {
  return perMatch(key, better, ({ own }) => stat(own, key));
}

export function share(key: LabelKey, part: Reading, whole: Reading = () => 1): Measure {
  return { key, format: "percent", better: "higher", over: ratioOf(part, whole) };
}

export function successRate(key: LabelKey, made: TeamStatKey, tried: TeamStatKey): Measure {
  return share(
    key,
    ({ own }) => stat(own, made),
    ({ own }) => stat(own, tried),
  );
}

export function measureRow(
  measure: Measure,
  appearances: Record<Side, readonly Appearance[]>,
): DuelRow | undefined {
  return duelRow(measure, (side) => measure.over(appearances[side]));
}
