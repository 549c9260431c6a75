import { dayNumber } from "@brierly/shared/rules/days";

import { hasStarted, type EventRecord, type EventUpdate } from "./event-record";
import type { Listing } from "./listing";
import { hasOtherRef, playsSeries } from "./same-match";

/** How far a fixture may move when something shows that it did, and when nothing does. */
export const EVIDENT_MOVE_DAYS = 300;
const PLAUSIBLE_MOVE_DAYS = 120;
/** A result from longer before a fixture than this is an earlier meeting. */
const BROUGHT_FORWARD_DAYS = 4;

function daysMoved(fixture: EventRecord, update: EventUpdate): number {
  return dayNumber(update.date) - dayNumber(fixture.date);
}

function labelsDiffer(fixture: EventRecord, update: EventUpdate): boolean {
  const differs = (label: "season" | "round"): boolean =>
    fixture[label] !== null && update[label] !== null && fixture[label] !== update[label];
  return fixture.source === update.source && (differs("season") || differs("round"));
}

function hasMoved(fixture: EventRecord, update: EventUpdate, listing: Listing): boolean {
  const moved = daysMoved(fixture, update);
  const isSameTie =
    fixture.homeId === update.homeId && fixture.competitionId === update.competitionId;
  if (!isSameTie || moved === 0 || Math.abs(moved) > EVIDENT_MOVE_DAYS) return false;
  if (hasOtherRef(fixture, update) || labelsDiffer(fixture, update)) return false;

  const { file } = update.origin;
  const listedIn = listing.filesWith(fixture);
  const isDropped = !listedIn.includes(file) && listing.spans(file, fixture);
  // A result outranks another file that still has the fixture on its old day.
  if (listedIn.length > 0 && !(isDropped && hasStarted(update))) return false;

  const inSeries = playsSeries(update.sportId);
  if (!inSeries && fixture.round !== null && fixture.round === update.round) return true;
  if (hasStarted(update) && moved < (inSeries ? 0 : -BROUGHT_FORWARD_DAYS)) return false;
  if (isDropped || fixture.status === "postponed") return true;
  return !inSeries && Math.abs(moved) <= PLAUSIBLE_MOVE_DAYS;
}

/** The waiting fixture that a record on a new day continues, rather than being another meeting. */
export function findRescheduled(
  fixtures: EventRecord[],
  update: EventUpdate,
  listing: Listing,
): EventRecord | undefined {
  const distance = (fixture: EventRecord): number => Math.abs(daysMoved(fixture, update));
  return fixtures
    .filter((fixture) => hasMoved(fixture, update, listing))
    .sort((first, second) => distance(first) - distance(second))[0];
}
