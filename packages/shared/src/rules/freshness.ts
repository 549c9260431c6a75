import type { EventStatus } from "../records/match";
import { sports, type SportId } from "../sports";
import { DAY_MS, MINUTE_MS } from "./days";

export const DELAYED_AFTER_MS = 2 * MINUTE_MS;

export interface EventTiming {
  sportId: SportId;
  status: EventStatus;
  startsAt: Date;
  timeConfirmed: boolean;
  reportedAt: Date | null;
}

export function isDelayed({ status, reportedAt }: EventTiming, now: Date): boolean {
  if (status !== "live") return false;
  return reportedAt === null || now.getTime() - reportedAt.getTime() > DELAYED_AFTER_MS;
}

export function isAwaitingResult(event: EventTiming, now: Date): boolean {
  if (event.status !== "scheduled") return false;
  const latestStart = event.startsAt.getTime() + (event.timeConfirmed ? 0 : DAY_MS);
  return now.getTime() > latestStart + sports[event.sportId].overdueAfterMinutes * MINUTE_MS;
}

/** A fixture without a time may be under way from the first minute of its day. */
export function isBeforeStart(event: Pick<EventTiming, "status" | "startsAt">, now: Date): boolean {
  return event.status === "scheduled" && event.startsAt > now;
}
