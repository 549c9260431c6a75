import { dayInZone, dayNumber } from "@brierly/shared/rules/days";
import type { TFunction } from "i18next";

const dateStyles = {
  /** 17:30 */
  time: { hour: "2-digit", minute: "2-digit", hourCycle: "h23" },
  /** Thursday */
  weekday: { weekday: "long" },
  /** Thu */
  shortWeekday: { weekday: "short" },
  /** 14 Jan */
  dayMonth: { day: "numeric", month: "short" },
  /** Thursday 14 January */
  fullDay: { weekday: "long", day: "numeric", month: "long" },
  /** 14 Jan 2027 */
  short: { day: "numeric", month: "short", year: "numeric" },
  /** 14 January 2027 */
  long: { day: "numeric", month: "long", year: "numeric" },
  /** J */
  monthInitial: { month: "narrow" },
  /** Jan 2027 */
  shortMonthYear: { month: "short", year: "numeric" },
  /** January 2027 */
  monthYear: { month: "long", year: "numeric" },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof dateStyles;

/** An instant, or a calendar day or month (`2027-01-14`, `2027-01`), which no time zone moves. */
export type When = Date | string;

export interface DateFormats {
  date: (when: When, style?: DateStyle) => string;
  time: (instant: When) => string;
  /** The member's calendar day, as `YYYY-MM-DD`. */
  dayOf: (when: When) => string;
  /** Yesterday, Today or Tomorrow; a weekday within the week; else the date. */
  relativeDay: (when: When) => string;
}

interface DateSettings {
  locale: string;
  timezone: string;
  today: string;
  t: TFunction;
}

const nearDays = ["days.yesterday", "days.today", "days.tomorrow"] as const;

function isCalendarDate(when: When): boolean {
  return typeof when === "string" && !when.includes("T");
}

export function createDateFormats({ locale, timezone, today, t }: DateSettings): DateFormats {
  const formats = new Map<string, Intl.DateTimeFormat>();

  function date(when: When, style: DateStyle = "short"): string {
    const timeZone = isCalendarDate(when) ? "UTC" : timezone;
    const key = `${style} ${timeZone}`;
    const format =
      formats.get(key) ?? new Intl.DateTimeFormat(locale, { ...dateStyles[style], timeZone });
    formats.set(key, format);
    return format.format(new Date(when));
  }

  function dayOf(when: When): string {
    return isCalendarDate(when) ? String(when) : dayInZone(new Date(when), timezone);
  }

  function relativeDay(when: When): string {
    const day = dayOf(when);
    const daysAhead = dayNumber(day) - dayNumber(today);
    const nearDay = nearDays[daysAhead + 1];
    if (nearDay) return t(nearDay);
    if (Math.abs(daysAhead) < 7) return date(day, "shortWeekday");
    return date(day, day.slice(0, 4) === today.slice(0, 4) ? "dayMonth" : "short");
  }

  return { date, dayOf, relativeDay, time: (instant) => date(instant, "time") };
}
