import type { Channel } from "../channel";
import {
  describeScore,
  hasSameScore,
  hasStarted,
  type EventRecord,
  type EventUpdate,
} from "./event-record";

export interface Arrival {
  channel: Channel;
  /** An earlier record of the same import spoke of this match too. */
  repeated: boolean;
}

function changesResult(stored: EventRecord, update: EventUpdate): boolean {
  return update.status !== stored.status || !hasSameScore(stored, update);
}

/** Others may carry an event on from where staff left it, but not take it back. */
function staffObjection(stored: EventRecord, update: EventUpdate, channel: Channel): string | null {
  switch (stored.status) {
    case "finished":
      return changesResult(stored, update)
        ? `staff set the result to ${describeScore(stored)}`
        : null;
    case "live": {
      const carriesOn = update.status === "finished" || (channel === "feed" && hasStarted(update));
      return carriesOn ? null : `staff set the live score to ${describeScore(stored)}`;
    }
    case "scheduled": {
      const movesTime = update.startsAt && stored.startsAt && update.startsAt !== stored.startsAt;
      const movesBack = update.status === "scheduled" && (update.date !== stored.date || movesTime);
      return movesBack ? `staff set the start to ${stored.startsAt ?? stored.date}` : null;
    }
    case "postponed":
    case "cancelled": {
      const isPlayedAfterAll = channel === "feed" && hasStarted(update);
      const hasNewDate = stored.status === "postponed" && update.date > stored.date;
      const agrees = update.status === stored.status || update.status === "cancelled";
      return agrees || isPlayedAfterAll || hasNewDate ? null : `staff marked it ${stored.status}`;
    }
  }
}

function fileObjection(stored: EventRecord, update: EventUpdate, repeated: boolean): string | null {
  const score = describeScore(stored);
  if (stored.status === "finished") {
    if (update.status !== "finished") return `it has no result here, but finished ${score}`;
    const disputed = repeated && update.scoreHome !== null && !hasSameScore(stored, update);
    return disputed ? `it is ${describeScore(update)} here, but ${score} in an earlier row` : null;
  }
  if (update.status === "finished") return null;
  if (stored.status === "live" && (update.status === "scheduled" || stored.setBy === "feed")) {
    return `it is live, at ${score}`;
  }
  const isRevived =
    stored.status !== "scheduled" && update.status === "scheduled" && update.date === stored.date;
  return isRevived && (repeated || stored.setBy === "feed") ? `it was ${stored.status}` : null;
}

/** Why what is stored outranks this update, if it does. */
export function objectionTo(
  stored: EventRecord,
  update: EventUpdate,
  { channel, repeated }: Arrival,
): string | null {
  if (channel === "staff") return null;
  const byStaff = stored.setBy === "staff" ? staffObjection(stored, update, channel) : null;
  return byStaff ?? (channel === "file" ? fileObjection(stored, update, repeated) : null);
}

/** By the feed's own time. Where that does not tell, a finished event does not start again. */
export function isOutdated(stored: EventRecord, update: EventUpdate, channel: Channel): boolean {
  const storedAt = stored.stamps?.status;
  const { reportedAt } = update;
  if (reportedAt && storedAt) {
    if (reportedAt !== storedAt) return reportedAt < storedAt;
    if (stored.setBy !== channel) return true;
  }
  return channel === "feed" && stored.status === "finished" && isBeforeTheEnd(update);
}

function isBeforeTheEnd({ status }: EventUpdate): boolean {
  return status === "scheduled" || status === "live";
}
