import type { Side } from "@brierly/shared/outcomes";
import type { DuelBlock, DuelRow, NumberFormat } from "@brierly/shared/schemas/blocks";

import type { LabelKey } from "../wording";

export interface RowStyle extends Pick<DuelRow, "format" | "better"> {
  key: LabelKey;
}

interface DuelParts extends Omit<DuelBlock, "kind" | "rows"> {
  rows: (DuelRow | undefined)[];
}

const decimalsKept: Record<NumberFormat, number> = {
  integer: 0,
  signedInteger: 0,
  ordinal: 0,
  decimal: 1,
  signed: 1,
  precise: 2,
  percent: 3,
};

/** Blocks hold figures as they are shown, so a change too small to see makes no new revision. */
export function rounded(value: number, format: NumberFormat): number {
  const scale = 10 ** decimalsKept[format];
  return Math.round(value * scale) / scale;
}

/** No row when neither side has data. */
export function duelRow(
  { key, format, better }: RowStyle,
  valueOf: (side: Side) => number | null | undefined,
  detailOf?: (side: Side) => string | undefined,
): DuelRow | undefined {
  function figureOf(side: Side): number | null {
    const value = valueOf(side) ?? null;
    return value === null ? null : rounded(value, format);
  }

  const home = figureOf("home");
  const away = figureOf("away");
  if (home === null && away === null) return undefined;
  const details = detailOf && { homeDetail: detailOf("home"), awayDetail: detailOf("away") };
  return { key, format, home, away, better, ...details };
}

/** No block when it has no figure to show. */
export function duelBlock(parts: DuelParts): DuelBlock | undefined {
  const rows = parts.rows.filter((row) => row !== undefined);
  if (rows.length === 0 && !parts.headline) return undefined;
  return { kind: "duel", ...parts, rows };
}
