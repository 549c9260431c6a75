import { judgeSelection } from "@brierly/analysis/selections/judging";
import type { EventState } from "@brierly/importers/resolution/events/event-record";
import { indexById } from "@brierly/shared/collections";
import { isCalledOff, judgeFollow } from "@brierly/shared/rules/follows";

import type { Database } from "../../database/schema";
import { findEventRecords } from "../../repositories/event-records";
import {
  eventIdsOf,
  saveSelections,
  type StoredLeg,
  type StoredSelection,
} from "../../repositories/selections";
import { resultOf } from "../follows/settle";

/** A leg settles as a follow does: once called off, it stays void. */
function judgeLeg(leg: StoredLeg, event: EventState | undefined): StoredLeg {
  if (!event || leg.calledOff) return leg;
  if (isCalledOff(event.status)) return { ...leg, outcome: "void", calledOff: true };
  if (event.status !== "finished") return { ...leg, outcome: "pending" };
  return { ...leg, outcome: judgeFollow(leg.label, resultOf(event)) };
}

/** Saves withdrawn selections with the results that their events have now. */
export async function saveWithResults(
  db: Database,
  selections: readonly StoredSelection[],
): Promise<void> {
  const records = await findEventRecords(db, eventIdsOf(selections));
  const events = indexById(records);
  const judged = selections.map((selection) => {
    const legs = selection.legs.map((leg) => judgeLeg(leg, events.get(leg.eventId)));
    return { ...selection, legs, outcome: judgeSelection(legs.map(({ outcome }) => outcome)) };
  });
  await saveSelections(db, judged);
}

/** Sees one moment throughout, and fails, to be run again, if a merge moves a leg meanwhile. */
export function atOneMoment(db: Database, work: (db: Database) => Promise<void>): Promise<void> {
  return db.transaction().setIsolationLevel("repeatable read").execute(work);
}
