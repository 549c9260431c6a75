import type { Side } from "@brierly/shared/outcomes";
import { bounds } from "@brierly/shared/records/bounds";
import type { Incident } from "@brierly/shared/records/match";

import { quote } from "../../cells/text";
import type { Row } from "../../tables/row";
import type { Score } from "../columns";

type Minute = Pick<Incident, "minute" | "addedMinute">;

const MINUTE = /^(\d{1,3})(?:[.,]0+)?['’]?(?: ?\+ ?(\d\d?))?['’]?$/;

/** The goals in each half; unknown where an awarded result is below the half-time score. */
export function halvesOf(halfTime?: Score, fullTime?: Score): Record<Side, number[]> | undefined {
  if (!halfTime || !fullTime) return undefined;
  if (halfTime.home > fullTime.home || halfTime.away > fullTime.away) return undefined;
  return {
    home: [halfTime.home, fullTime.home - halfTime.home],
    away: [halfTime.away, fullTime.away - halfTime.away],
  };
}

/** Reads `57`, `57'` or `45+5'`. */
export function readMinute(row: Row, column: string): Minute | undefined {
  const text = row.cell(column);
  if (text === undefined) return undefined;
  const [, minute, added] = MINUTE.exec(text) ?? [];
  if (minute === undefined || Number(minute) > bounds.minute) {
    return row.reject(column, `${quote(text)} is not a minute such as 57 or 45+2`);
  }
  return { minute: Number(minute), addedMinute: added === undefined ? undefined : Number(added) };
}

export function byMinute(first: Minute, second: Minute): number {
  const minutesApart = (first.minute ?? 0) - (second.minute ?? 0);
  return minutesApart || (first.addedMinute ?? 0) - (second.addedMinute ?? 0);
}
