import { formatInTimeZone } from "date-fns-tz";

import { dayInZone, shiftDay, startOfDayInZone } from "./days";

export interface QuotaWeek {
  /** The ISO week, such as `2026-W53`. */
  label: string;
  endsAt: Date;
}

export function weekAt(instant: Date, timezone: string): QuotaWeek {
  const isoWeekday = Number(formatInTimeZone(instant, timezone, "i"));
  const nextMonday = shiftDay(dayInZone(instant, timezone), 8 - isoWeekday);
  return {
    label: formatInTimeZone(instant, timezone, "RRRR-'W'II"),
    endsAt: startOfDayInZone(nextMonday, timezone),
  };
}

/**
 * The week that an unlock made now counts toward. A week that has been started runs to its stored
 * end, and labels never go back, so a change of time zone yields no second allowance.
 */
export function currentWeek(
  started: QuotaWeek | null,
  now: Date,
  timezone: string,
  calendarWeekAt = weekAt,
): QuotaWeek {
  if (started !== null && now < started.endsAt) return started;

  const calendarWeek = calendarWeekAt(now, timezone);
  if (started === null || calendarWeek.label > started.label) return calendarWeek;
  return { label: started.label, endsAt: calendarWeek.endsAt };
}
