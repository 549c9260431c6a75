import { MINUTE_MS } from "@brierly/shared/rules/days";
import { isBeforeStart } from "@brierly/shared/rules/freshness";

import type { Database } from "../../database/schema";
import type { Storage } from "../../dependencies";
import { takeChore } from "../../repositories/chores";
import { findListings } from "../../repositories/event-listings";
import { eventIdsOf, findSelectionIdsOn, listOnOffer } from "../../repositories/selections";
import { queueJob } from "../../worker/queue";
import type { Reaction } from "../changes/change";
import { settles } from "../follows/settle";
import type { ForecastListener } from "../forecasts/listener";

/** Every job that writes selections runs in this lane, one at a time. */
const LANE = "selections";

function queueOffers({ db }: Storage): Promise<void> {
  return queueJob(db, "offerSelections", {}, { key: "offer selections", lane: LANE });
}

/** At once when a leg starts, and each minute for the events that time brings within reach. */
export async function queueDueOffers(storage: Storage): Promise<void> {
  const { db, clock } = storage;
  const now = clock.now();
  const isDue = await takeChore(db, { name: "selections", everyMs: MINUTE_MS }, now);
  const events = await findListings(db, eventIdsOf(await listOnOffer(db)));
  if (isDue || events.some((event) => !isBeforeStart(event, now))) await queueOffers(storage);
}

async function queueSettling(db: Database, eventIds: readonly string[]): Promise<void> {
  if (eventIds.length === 0) return;
  const selectionIds = await findSelectionIdsOn(db, eventIds);
  if (selectionIds.length === 0) return;
  await queueJob(db, "settleSelections", { selectionIds }, { lane: LANE });
}

export const selectionListener: ForecastListener = { onForecast: queueOffers };

export const selectionReaction: Reaction = {
  onEvents: ({ db }, changes) =>
    queueSettling(
      db,
      changes.filter(settles).map(({ after }) => after.id),
    ),
  onMerge: ({ db }, { events }) => queueSettling(db, [...events.values()]),
};
