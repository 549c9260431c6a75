import type { Storage } from "../../dependencies";
import { findUnannouncedStarts, type StartingEvent } from "../../repositories/alert-events";
import type { EventChange } from "../changes/change";
import { announce, type AlertDraft, type Moment } from "./announce";

function kickoffOf({ id, startsAt }: StartingEvent): AlertDraft {
  const onceKey = `kickoff ${startsAt.toISOString()}`;
  return { eventId: id, kinds: ["kickoff"], news: { kind: "kickoff" }, onceKey };
}

export async function draftKickoffs(
  { db, now }: Moment,
  changes: readonly EventChange[],
): Promise<AlertDraft[]> {
  const started = changes.filter(({ kinds }) => kinds.includes("started"));
  if (started.length === 0) return [];
  const events = await findUnannouncedStarts(
    db,
    now,
    started.map(({ after }) => after.id),
  );
  return events.map(kickoffOf);
}

/** Where no feed has reported a start, the clock does. */
export async function announceDueKickoffs({ db, clock }: Storage): Promise<void> {
  const now = clock.now();
  const drafts = (await findUnannouncedStarts(db, now)).map(kickoffOf);
  if (drafts.length === 0) return;
  await db.transaction().execute((transaction) => announce({ db: transaction, now }, drafts));
}
