import { limits } from "@brierly/shared/limits";
import { DAY_MS } from "@brierly/shared/rules/days";

/** Day 0 of the calendar, which runs on for ever in both directions. */
const EPOCH = Date.parse("2026-01-01T00:00:00Z");
const ORDINALS = ["I", "II", "III", "IV", "V", "VI"];

/** Fixtures are published just before the date strip can reach them. */
export const NOTICE_DAYS = limits.daysAhead + 2;

/** Something that starts again every `days` days, such as a league's season. */
export interface Cycle {
  firstDay: number;
  days: number;
}

export interface Span {
  from: number;
  to: number;
}

/** The calendar's day at an instant, with its fraction. */
export function dayAt(instant: number): number {
  return (instant - EPOCH) / DAY_MS;
}

export function instantOn(day: number, utcTime = "00:00"): number {
  return EPOCH + day * DAY_MS + Date.parse(`1970-01-01T${utcTime}:00Z`);
}

export function firstDayOf(cycle: Cycle, edition: number): number {
  return cycle.firstDay + edition * cycle.days;
}

/** The editions of a cycle that are under way at some time in a span. */
export function editionsIn(cycle: Cycle, span: Span): number[] {
  const first = Math.floor((dayAt(span.from) - cycle.firstDay) / cycle.days);
  const last = Math.floor((dayAt(span.to) - cycle.firstDay) / cycle.days);
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

/** "2027-II" for the second season to start in 2027. */
export function seasonName(firstDay: number, daysBetweenSeasons: number): string {
  const year = new Date(instantOn(firstDay)).getUTCFullYear();
  const daysIntoYear = firstDay - dayAt(Date.UTC(year));
  return `${year}-${ORDINALS[Math.floor(daysIntoYear / daysBetweenSeasons)]}`;
}
