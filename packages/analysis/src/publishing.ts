import { limits } from "@brierly/shared/limits";
import { DAY_MS, HOUR_MS } from "@brierly/shared/rules/days";
import { isAwaitingResult, isBeforeStart, type EventTiming } from "@brierly/shared/rules/freshness";

/** The revision that members see now. Both are null while an event has none. */
export interface RevisionStatus {
  generatedAt: Date | null;
  beforeStart: boolean | null;
}

const WIDEST_GAP_BETWEEN_ZONES_MS = 26 * HOUR_MS;

/** How far ahead an event can start and still be on some member's date strip. */
export const REACH_MS = limits.daysAhead * DAY_MS + WIDEST_GAP_BETWEEN_ZONES_MS;

function isWithinReach({ startsAt }: EventTiming, instant: Date): boolean {
  return startsAt.getTime() - instant.getTime() <= REACH_MS;
}

function mayBeUnderWay(event: EventTiming, now: Date): boolean {
  return event.status === "live" || (event.status === "scheduled" && !isAwaitingResult(event, now));
}

/** Whether an event is owed a revision even if nothing that it rests on has changed. */
export function lacksRevision(event: EventTiming & RevisionStatus, now: Date): boolean {
  const { generatedAt, beforeStart } = event;
  if (!isBeforeStart(event, now)) return generatedAt === null && mayBeUnderWay(event, now);
  // One made while the event was out of reach was made for the date that it was moved from.
  const hasOne = generatedAt !== null && beforeStart && isWithinReach(event, generatedAt);
  return isWithinReach(event, now) && !hasOne;
}

/** Until its start an analysis follows the data. After that, only a missing one is written. */
export function mayRevise(event: EventTiming & RevisionStatus, now: Date): boolean {
  return isBeforeStart(event, now) ? isWithinReach(event, now) : lacksRevision(event, now);
}
