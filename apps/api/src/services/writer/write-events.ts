import {
  hasSameFacts,
  isSameRecord,
  type EventRecord,
} from "@brierly/importers/resolution/events/event-record";
import type { EventRef } from "@brierly/importers/resolution/events/event-set";
import { startOfLocalDay } from "@brierly/importers/resolution/local-times";
import type { Directory } from "@brierly/importers/resolution/names/directory";
import type { EventWrite } from "@brierly/importers/resolution/place-matches";

import { insertRows, type BulkRow } from "../../database/bulk";
import { toEventRow } from "../../repositories/event-records";
import { describeChange } from "../changes/describe-change";
import type { Aftermath } from "./aftermath";

type Write = Omit<EventWrite, "record">;

/** Where the time is not confirmed, the start of the day in the competition's zone stands in. */
function storedStartOf(
  { startsAt, competitionId, date }: EventRecord,
  directory: Directory,
): string {
  return (
    startsAt ?? startOfLocalDay(date, directory.get(competitionId).competition?.timezone ?? "UTC")
  );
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
      (isReport && heeded && after.status === "live") || !isSameRecord(before, after),
  );
  await directory.loadIds(needed.map(({ after }) => after.competitionId));

  const updatedAt = now.toISOString();
  const toRow = ({ after }: Write): BulkRow<"events"> => {
    const row = toEventRow(after, storedStartOf(after, directory), updatedAt);
    return isReport ? { ...row, reportedAt: updatedAt } : row;
  };
  const added = needed.filter(({ before }) => !before).map(toRow);
  const changed = needed.filter(({ before }) => before).map(toRow);
  await insertRows(db, "events", added);
  await insertRows(db, "events", changed, { key: ["id"] });
  await insertRows(db, "eventRefs", needed.flatMap(newRefsOf), {
    key: ["ref", "source", "sportId"],
    update: [],
  });

  // Without a clock, the same score at a later time is news too.
  const isTimedByUs = ({ status, clock }: EventRecord): boolean =>
    isReport && status === "live" && !clock;
  await aftermath.eventsChanged(
    needed
      .filter(({ before, after }) => !before || !hasSameFacts(before, after) || isTimedByUs(after))
      .map(({ before, after }) => describeChange(before, after, now)),
  );
}
