import { bounds } from "@brierly/shared/records/bounds";
import { shiftDay, utcDay } from "@brierly/shared/rules/days";

import type { DateOrder } from "../reading";
import { bareDigits } from "./numbers";

const MONTH_NAMES = [
  "january enero",
  "february febrero",
  "march marzo",
  "april abril",
  "may mayo",
  "june junio",
  "july julio",
  "august agosto",
  "september septiembre",
  "october octubre",
  "november noviembre",
  "december diciembre",
].map((names) => names.split(" "));

const LONGEST_DATE = 60;
const LEADING_WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*[.,]* /;
const TRAILING_TIME =
  /(?:t|,? )(\d{1,2}:\d\d(?::[\d.]+)?(?: ?[ap]m)?) ?(z|utc|[+-]\d\d(?::?\d\d)?)?$/;
const YEAR_FIRST = /^(\d{4})[-/. ](\d\d?|[a-z]+)[-/. ](\d\d?)$|^(\d{4})(\d\d)(\d\d)$/;
const YEAR_LAST =
  /^(\d\d?|[a-z]+)(?:st|nd|rd|th)?[-/., ]+(\d\d?|[a-z]+)(?:st|nd|rd|th)?[-/., ]+(\d{4}|\d\d)$/;
const TIME_OF_DAY = /^(\d\d?)(?:[:.h]([0-5]\d)(?::[0-5]\d(?:\.\d+)?)?)?\s?(?:([ap])\.?m\.?)?$/i;
const SPREADSHEET_DAY = /^[2-7]\d{4}$/;
const SPREADSHEET_DAY_ZERO = "1899-12-30";
const FIRST_SHORT_YEAR_OF_1900S = 50;

export interface DateCell {
  /** The day under each reading; null where there is no such day. */
  days: Record<DateOrder, string | null>;
  time?: string;
  /** `Z` or `±hh:mm`. */
  offset?: string;
}

export function parseDateCell(written: string): DateCell {
  if (written.length > LONGEST_DATE) return { days: eitherWay(null) };
  const text = written.toLowerCase().replace(/\s+/g, " ").replace(LEADING_WEEKDAY, "");
  const [timePart = "", clock, zone] = TRAILING_TIME.exec(text) ?? [];
  const time = clock === undefined ? undefined : parseTime(clock);
  if (time === null) return { days: eitherWay(null) };
  const days = parseDays(text.slice(0, text.length - timePart.length));
  return { days, time, offset: zone === undefined ? undefined : toOffset(zone) };
}

/** `HH:mm`, or null when the text is no time of day. */
export function parseTime(text: string): string | null {
  const [, hours, minutes, halfOfDay] = TIME_OF_DAY.exec(text) ?? [];
  if (minutes === undefined && halfOfDay === undefined) return null;
  let hour = Number(hours);
  if (hour > (halfOfDay ? 12 : 23)) return null;
  if (halfOfDay) hour = (hour % 12) + (halfOfDay.toLowerCase() === "p" ? 12 : 0);
  return `${String(hour).padStart(2, "0")}:${minutes ?? "00"}`;
}

function toOffset(zone: string): string {
  if (zone === "z" || zone === "utc") return "Z";
  return `${zone.slice(0, 3)}:${zone.length > 3 ? zone.slice(-2) : "00"}`;
}

function parseDays(text: string): DateCell["days"] {
  if (SPREADSHEET_DAY.test(text)) return eitherWay(shiftDay(SPREADSHEET_DAY_ZERO, Number(text)));
  const yearFirst = YEAR_FIRST.exec(bareDigits(text));
  if (yearFirst) {
    const [year = "", month = "", day = ""] = yearFirst.slice(1).filter(Boolean);
    return eitherWay(toDay(year, month, day));
  }
  const [, first = "", second = "", year = ""] = YEAR_LAST.exec(text) ?? [];
  const dayFirst = toDay(year, second, first);
  const monthFirst = toDay(year, first, second);
  const namesItsMonth = /[a-z]/.test(first + second);
  if (namesItsMonth) return eitherWay(dayFirst ?? monthFirst);
  return { "day-first": dayFirst, "month-first": monthFirst };
}

function eitherWay(day: string | null): DateCell["days"] {
  return { "day-first": day, "month-first": day };
}

function toDay(yearText: string, monthText: string, dayText: string): string | null {
  const year = toYear(yearText);
  const monthIndex = toMonthIndex(monthText);
  const date = new Date(Date.UTC(year, monthIndex, Number(dayText)));
  const exists = date.getUTCMonth() === monthIndex;
  const supported = year >= bounds.firstYear && year <= bounds.lastYear;
  return exists && supported ? utcDay(date) : null;
}

function toYear(text: string): number {
  const year = Number(text);
  if (text.length !== 2) return year;
  return year + (year < FIRST_SHORT_YEAR_OF_1900S ? 2000 : 1900);
}

function toMonthIndex(text: string): number {
  if (text.length < 3) return Number(text) - 1;
  return MONTH_NAMES.findIndex((names) => names.some((name) => name.startsWith(text)));
}
