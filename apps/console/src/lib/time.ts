import { DAY_MS, HOUR_MS, MINUTE_MS } from "@brierly/shared/rules/days";
import { differenceInCalendarDays, format, parseISO } from "date-fns";
import { useEffect, useState } from "react";

import { api } from "./api";

const TICK_MS = 5000;

/** Times are shown and entered in this zone. */
export const ownTimezone = Intl.DateTimeFormat().resolvedOptions().timeZone;

/** The server's time, since deadlines go by it. */
export function useNow(): Date {
  const [now, setNow] = useState(() => api.now());
  useEffect(() => {
    const timer = setInterval(() => setNow(api.now()), TICK_MS);
    return () => clearInterval(timer);
  }, []);
  return now;
}

export const isoDay = (instant: Date | string): string => format(instant, "yyyy-MM-dd");
export const formatTime = (instant: Date | string): string => format(instant, "HH:mm");
export const formatDay = (day: string): string => format(parseISO(day), "d MMM yyyy");
export const formatMoment = (instant: string): string => format(instant, "EEE d MMM, HH:mm");

/** As short as its distance allows: "18:05", "Sun 12:15", "3 Jan 2027, 09:20". */
export function formatNear(instant: string, now: Date): string {
  const days = Math.abs(differenceInCalendarDays(instant, now));
  if (days === 0) return formatTime(instant);
  return format(instant, days < 7 ? "EEE HH:mm" : "d MMM yyyy, HH:mm");
}

/** "12 s", "42 min", "3 h 25 min", "2 days". */
export function formatSpan(milliseconds: number): string {
  const inUnits = (unit: number): number => Math.floor(Math.max(0, milliseconds) / unit);
  if (milliseconds < MINUTE_MS) return `${inUnits(1000)} s`;
  if (milliseconds < HOUR_MS) return `${inUnits(MINUTE_MS)} min`;
  if (milliseconds >= 2 * DAY_MS) return `${inUnits(DAY_MS)} days`;
  const minutes = inUnits(MINUTE_MS) % 60;
  return minutes === 0 ? `${inUnits(HOUR_MS)} h` : `${inUnits(HOUR_MS)} h ${minutes} min`;
}
