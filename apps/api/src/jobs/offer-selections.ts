import { randomUUID } from "node:crypto";
import { isDeepStrictEqual } from "node:util";

import { chooseOffers, selectionKey, type Offer } from "@brierly/analysis/selections/offers";
import { combinedProbability } from "@brierly/analysis/selections/search";
import { HOUR_MS } from "@brierly/shared/rules/days";
import { isCalledOff } from "@brierly/shared/rules/follows";
import { isBeforeStart } from "@brierly/shared/rules/freshness";
import { SELECTION_HOURS } from "@brierly/shared/schemas/pick";

import type { Database } from "../database/schema";
import type { Storage } from "../dependencies";
import { findListings } from "../repositories/event-listings";
import { listPicks } from "../repositories/picks";
import {
  eventIdsOf,
  keepOnlyOffers,
  listOnOffer,
  repeatsCounted,
  saveSelections,
  type StoredLeg,
  type StoredSelection,
} from "../repositories/selections";
import { favouriteOf } from "../services/picks/favourite";
import { atOneMoment, saveWithResults } from "../services/picks/settle";

/** Whether a selection counts follows from the order of the starts alone, never from a result. */
async function withdrawStarted(db: Database, now: Date): Promise<void> {
  const onOffer = new Set(await listOnOffer(db));
  const events = await findListings(db, eventIdsOf([...onOffer]));
  const started = events
    .filter((event) => !isBeforeStart(event, now) && !isCalledOff(event.status))
    .sort((first, second) => first.startsAt.getTime() - second.startsAt.getTime());

  for (const event of started) {
    const withdrawnAt = event.startsAt < now ? event.startsAt : now;
    for (const selection of onOffer) {
      if (!selection.legs.some(({ eventId }) => eventId === event.id)) continue;
      const counted = !(await repeatsCounted(db, selection));
      await saveWithResults(db, [{ ...selection, withdrawnAt, counted }]);
      onOffer.delete(selection);
    }
  }
}

function toStored(
  { scopes, legs }: Offer<Omit<StoredLeg, "outcome" | "calledOff">>,
  { id, createdAt }: Pick<StoredSelection, "id" | "createdAt">,
): StoredSelection {
  return {
    id,
    createdAt,
    scopes,
    size: legs.length,
    combinedP: combinedProbability(legs),
    withdrawnAt: null,
    counted: false,
    outcome: "pending",
    legs: legs.map(({ eventId, label, p, percent }) => ({
      eventId,
      label,
      p,
      percent,
      outcome: "pending",
      calledOff: false,
    })),
  };
}

async function renewOffers(db: Database, now: Date): Promise<void> {
  const picks = await listPicks(db, { now, withinMs: SELECTION_HOURS * HOUR_MS });
  const offers = chooseOffers(picks.map((pick) => ({ ...pick, ...favouriteOf(pick) })));
  const onOffer = await listOnOffer(db);
  const earlier = new Map(onOffer.map((selection) => [selectionKey(selection.legs), selection]));

  const selections = offers.map((offer) =>
    toStored(offer, earlier.get(selectionKey(offer.legs)) ?? { id: randomUUID(), createdAt: now }),
  );
  const changed = selections.filter(
    (selection) => !isDeepStrictEqual(selection, earlier.get(selectionKey(selection.legs))),
  );
  const ids = selections.map(({ id }) => id);
  await keepOnlyOffers(db, ids);
  await saveSelections(db, changed);
}

/** Puts on record each selection of which a leg has started, and offers the likeliest that remain. */
export function offerSelections(storage: Storage): Promise<void> {
  return atOneMoment(storage.db, async (db) => {
    const now = storage.clock.now();
    await withdrawStarted(db, now);
    await renewOffers(db, now);
  });
}
