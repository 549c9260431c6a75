import { shiftDay } from "@brierly/shared/rules/days";

/** The `YYYY-MM-DD` day that lies this many days after the start of 1970. */
export function dayOfNumber(day: number): string {
  return shiftDay("1970-01-01", day);
}
