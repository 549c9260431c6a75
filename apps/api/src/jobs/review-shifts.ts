import type { Probabilities } from "@brierly/shared/outcomes";
import { isBeforeStart, isDelayed } from "@brierly/shared/rules/freshness";

import type { Storage } from "../dependencies";
import { takeShiftReviews } from "../repositories/alerts";
import { findListing } from "../repositories/event-listings";
import { toProbabilities } from "../repositories/probability-columns";
import { findStandingForecasts } from "../repositories/revisions";
import { loadTimelines } from "../repositories/timelines";
import { lockCompetitions } from "../repositories/write-locks";
import type { Moment } from "../services/alerts/announce";
import { announceShifts } from "../services/alerts/shifts";
import { inWriteTransaction } from "../services/writer/transaction";
import { queueJob, type JobPayloads } from "../worker/queue";

export function queueShiftReviews({ db, clock }: Storage): Promise<void> {
  return db.transaction().execute(async (transaction) => {
    const eventIds = await takeShiftReviews(transaction, clock.now());
    if (eventIds.length > 0) await queueJob(transaction, "reviewShifts", { eventIds });
  });
}

/** Undefined once the event is over, or nothing fresh is known of it. */
async function presentForecast(
  { db, now }: Moment,
  eventId: string,
): Promise<Probabilities | undefined> {
  const event = await findListing(db, eventId);
  if (event?.status === "live" && !isDelayed(event, now)) {
    const timelines = await loadTimelines(db, [eventId]);
    return timelines.get(eventId)?.at(-1)?.probabilities;
  }
  if (!event || !isBeforeStart(event, now)) return undefined;
  const [standing] = await findStandingForecasts(db, [eventId]);
  return standing && toProbabilities(standing);
}

/** Announces a move that came too soon after the last shift, if it still stands. */
export async function reviewShifts(
  { db, clock }: Storage,
  { eventIds }: JobPayloads["reviewShifts"],
): Promise<void> {
  for (const eventId of eventIds) {
    await inWriteTransaction(db, async (transaction) => {
      const event = await findListing(transaction, eventId);
      if (!event) return;
      // Whatever else announces a shift holds this lock too.
      await lockCompetitions(transaction, [event.competitionId], []);
      const moment = { db: transaction, now: clock.now() };
      const present = await presentForecast(moment, event.id);
      if (present) await announceShifts(moment, new Map([[event.id, present]]));
    });
  }
}
