import { isDeepStrictEqual } from "node:util";

import type { EventRecord } from "@brierly/importers/resolution/events/event-record";
import type { EventRef } from "@brierly/importers/resolution/events/event-set";
import type { Directory } from "@brierly/importers/resolution/names/directory";
import { hasSameFacts, type EventWrite } from "@brierly/importers/resolution/place-matches";
import { getOrCreate } from "@brierly/shared/collections";
import { startOfDayInZone } from "@brierly/shared/rules/days";

import { insertRows } from "../../database/bulk";
import { toEventRow } from "../../repositories/event-records";
import { describeChange } from "../changes/describe-change";
import type { Aftermath } from "./aftermath";

type Write = Omit<EventWrite, "record">;

function dayStartsBy(directory: Directory): (event: EventRecord) => Date {
  const known = new Map<string, Date>();
  return ({ competitionId, date }) => {
    const timezone = directory.get(competitionId).competition?.timezone;
    if (!timezone) return new Date(date);
    return getOrCreate(known, timezone + date, () => startOfDayInZone(date, timezone));
  };
}

function newRefsOf({ before, after }: Write): EventRef[] {
  return Object.entries(after.refs)
    .filter(([source]) => before?.refs[source] === undefined)
    .map(([source, ref]) => ({ sportId: after.sportId, source, ref, eventId: after.id }));
}

/** Stores what one chunk of records did, and tells the reactions. */
export async function writeEvents(
  aftermath: Aftermath,
  directory: Directory,
  writes: Write[],
): Promise<void> {
  const { db, now, channel } = aftermath.context;
  // A report that changes nothing still shows that the live data is fresh.
  const isReport = channel !== "file";
  const needed = writes.filter(
    ({ before, after, heeded }) =>
      (isReport && heeded && after.status === "live") || !isDeepStrictEqual(before, after),
  );
  await directory.loadIds(needed.map(({ after }) => after.competitionId));

  const startOfDay = dayStartsBy(directory);
  const times = isReport ? { updatedAt: now, reportedAt: now } : { updatedAt: now };
  const added = needed
    .filter(({ before }) => !before)
    .map(({ after }) => toEventRow(after, startOfDay, times));
  const changed = needed
    .filter(({ before }) => before)
    .map(({ after }) => toEventRow(after, startOfDay, times));
  await insertRows(db, "events", added);
  await insertRows(db, "events", changed, { key: ["id"] });
  await insertRows(db, "eventRefs", needed.flatMap(newRefsOf), {
    key: ["ref", "source", "sportId"],
    update: [],
  });

  await aftermath.eventsChanged(
    needed
      .filter(({ before, after }) => !before || !hasSameFacts(before, after))
      .map(({ before, after }) => describeChange(before, after, now)),
  );
}
