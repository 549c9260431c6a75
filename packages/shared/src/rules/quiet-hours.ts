import { formatInTimeZone } from "date-fns-tz";

import { DAY_MS, MINUTE_MS } from "./days";

/** Local times as `HH:mm`. The start is quiet and the end is not. */
export interface QuietHours {
  quietStart: string;
  quietEnd: string;
  timezone: string;
}

function localTime(instant: number, timezone: string): string {
  return formatInTimeZone(instant, timezone, "HH:mm");
}

/** How far a wall clock goes from one time to the next occurrence of another. */
function wallClockGap(from: string, to: string): number {
  const sinceMidnight = (time: string): number => Date.parse(`1970-01-01T${time}Z`);
  return (sinceMidnight(to) - sinceMidnight(from) + DAY_MS) % DAY_MS;
}

function isQuiet({ quietStart, quietEnd, timezone }: QuietHours, instant: number): boolean {
  const time = localTime(instant, timezone);
  return wallClockGap(quietStart, time) < wallClockGap(quietStart, quietEnd);
}

/** When the quiet hours that are running end; null outside them. */
export function quietUntil(hours: QuietHours, now: Date): Date | null {
  const thisMinute = Math.floor(now.getTime() / MINUTE_MS) * MINUTE_MS;
  if (!isQuiet(hours, thisMinute)) return null;

  let end = thisMinute + wallClockGap(localTime(thisMinute, hours.timezone), hours.quietEnd);
  // The end comes later when the clocks go back in between, and sooner when they go forward.
  while (isQuiet(hours, end)) end += MINUTE_MS;
  while (!isQuiet(hours, end - MINUTE_MS)) end -= MINUTE_MS;
  return new Date(end);
}
