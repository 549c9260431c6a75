import { fromZonedTime } from "date-fns-tz/fromZonedTime";
import { toZonedTime } from "date-fns-tz/toZonedTime";
import { lightFormat } from "date-fns/lightFormat";

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Days since 1970 of a `YYYY-MM-DD` calendar day. */
export function dayNumber(day: string): number {
  return Date.parse(day) / DAY_MS;
}

export function utcDay(instant: Date): string {
  return instant.toISOString().slice(0, 10);
}

export function shiftDay(day: string, days: number): string {
  return utcDay(new Date(Date.parse(day) + days * DAY_MS));
}

/** The library's own `formatInTimeZone` would bring the whole of date-fns into the app. */
export function formatInZone(instant: Date, timezone: string, pattern: string): string {
  return lightFormat(toZonedTime(instant, timezone), pattern);
}

export function dayInZone(instant: Date, timezone: string): string {
  return formatInZone(instant, timezone, "yyyy-MM-dd");
}

export function startOfDayInZone(day: string, timezone: string): Date {
  const midnight = fromZonedTime(`${day}T00:00:00`, timezone);
  // Where the clocks go forward at midnight, that time does not exist and the day starts at 01:00.
  const skipped = dayInZone(midnight, timezone) < day;
  return skipped ? new Date(midnight.getTime() + HOUR_MS) : midnight;
}
