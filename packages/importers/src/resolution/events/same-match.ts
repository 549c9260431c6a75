import { HOUR_MS } from "@brierly/shared/rules/days";
import { isIndividual, type SportId } from "@brierly/shared/sports";

import { hasSameScore, type EventRecord, type EventUpdate } from "./event-record";

/** Some sources date every match of a tournament by its first day. */
const TOURNAMENT_DAYS = 14;
const DOUBLE_HEADER_GAP_MS = 2 * HOUR_MS;

const seriesSports: readonly SportId[] = ["baseball", "basketball", "ice-hockey"];

/** The same teams may meet at the same venue day after day. */
export function playsSeries(sportId: SportId): boolean {
  return seriesSports.includes(sportId);
}

export function playsDoubleHeaders(sportId: SportId): boolean {
  return sportId === "baseball";
}

/** How many days apart two sources may date the same match. */
export function datingReach(sportId: SportId): number {
  return isIndividual(sportId) ? TOURNAMENT_DAYS : 1;
}

/** One source's two ids are two matches. */
export function hasOtherRef(event: EventRecord, { source, ref }: EventUpdate): boolean {
  const known = event.refs[source];
  return ref !== undefined && known !== undefined && known !== ref;
}

function startGap(event: EventRecord, update: EventUpdate): number | null {
  if (!event.startsAt || !update.startsAt) return null;
  return Math.abs(Date.parse(event.startsAt) - Date.parse(update.startsAt));
}

function bothFinished(event: EventRecord, update: EventUpdate): boolean {
  return event.status === "finished" && update.status === "finished" && update.scoreHome !== null;
}

function hasSameResult(event: EventRecord, update: EventUpdate): boolean {
  return bothFinished(event, update) && hasSameScore(event, update);
}

function sidesAgree(event: EventRecord, update: EventUpdate): boolean {
  if (event.homeId === update.homeId || event.source !== update.source) return true;
  return isIndividual(event.sportId) || Boolean(event.details.neutral) || !update.competitionId;
}

function isOtherGameOfDay(event: EventRecord, update: EventUpdate, justWritten: boolean): boolean {
  const gap = startGap(event, update);
  if (event.gameNumber !== null && update.gameNumber !== null) {
    return event.gameNumber !== update.gameNumber;
  }
  if ((event.gameNumber ?? 1) !== (update.gameNumber ?? 1)) {
    return event.source === update.source || (gap !== 0 && !hasSameResult(event, update));
  }
  if (!playsDoubleHeaders(event.sportId)) return false;

  const standsBeside = justWritten && event.source === update.source;
  if (gap === null) {
    return standsBeside && bothFinished(event, update) && !hasSameScore(event, update);
  }
  return gap >= DOUBLE_HEADER_GAP_MS && (standsBeside || event.status === "finished");
}

function agreement(event: EventRecord, update: EventUpdate): number {
  const sameVenue = event.homeId === update.homeId;
  const sameStart = startGap(event, update) === 0;
  return 4 * Number(sameVenue) + 2 * Number(sameStart) + Number(hasSameResult(event, update));
}

/** Among the pair's meetings, the one on the record's own day that agrees with it best. */
export function findOnSameDay(
  meetings: EventRecord[],
  update: EventUpdate,
  wasJustWritten: (event: EventRecord) => boolean,
): EventRecord | undefined {
  return meetings
    .filter((event) => event.date === update.date && sidesAgree(event, update))
    .filter((event) => !isOtherGameOfDay(event, update, wasJustWritten(event)))
    .sort((first, second) => agreement(second, update) - agreement(first, update))[0];
}

/** Whether a meeting on a nearby day is this match as another source, or another zone, dates it. */
export function isDatedDifferently(event: EventRecord, update: EventUpdate): boolean {
  if (event.date === update.date) return false;
  const gap = startGap(event, update);
  if (gap !== null && gap < DOUBLE_HEADER_GAP_MS) return true;
  if (event.source === update.source) return false;
  if (isIndividual(event.sportId)) return event.competitionId === update.competitionId;
  if (event.homeId !== update.homeId) return false;
  if (!playsSeries(event.sportId)) {
    return !bothFinished(event, update) || hasSameScore(event, update);
  }
  const oneIsTimed = (event.startsAt === null) !== (update.startsAt === null);
  return oneIsTimed && hasSameResult(event, update);
}
