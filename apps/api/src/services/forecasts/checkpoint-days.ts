import { unique } from "@brierly/shared/collections";
import { dayNumber, shiftDay } from "@brierly/shared/rules/days";

import type { Pool } from "../../repositories/past-results";

type Span = Pick<Pool, "firstDay" | "lastDay">;

const CLOSEST_SPACING_DAYS = 8;
const SPACINGS_IN_DAYS = [CLOSEST_SPACING_DAYS, 32, 128, 512, 2048];
const LONGEST_STRETCH_DAYS = 128;

/** The days of a fixed grid that matter to a span of results, latest first. */
function gridDays({ firstDay, lastDay }: Span, spacing: number, most = Infinity): string[] {
  if (firstDay === null || lastDay === null) return [];
  const last = dayNumber(lastDay);
  const tooEarly = dayNumber(firstDay) - CLOSEST_SPACING_DAYS;

  const days: string[] = [];
  let day = Math.floor(last / spacing) * spacing;
  while (day > tooEarly && days.length < most) {
    days.push(shiftDay(lastDay, day - last));
    day -= spacing;
  }
  return days;
}

/**
 * The days to keep checkpoints for, which thin out with age. They lie on a fixed grid, so as results
 * come in, the older ones are among those that were already kept.
 */
export function checkpointDays(span: Span): string[] {
  return unique(SPACINGS_IN_DAYS.flatMap((spacing) => gridDays(span, spacing, 2))).sort();
}

/** The days after `from` on which a replay pauses: for a checkpoint, or to bound its memory. */
export function pauseDays(span: Span, from: string): string[] {
  const days = [...checkpointDays(span), ...gridDays(span, LONGEST_STRETCH_DAYS)];
  return unique(days.filter((day) => day > from)).sort();
}
