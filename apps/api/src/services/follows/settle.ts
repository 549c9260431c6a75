import type { EventState } from "@brierly/importers/resolution/events/event-record";
import type { Outcome } from "@brierly/shared/outcomes";
import { isCalledOff } from "@brierly/shared/rules/follows";
import { likeliestOutcome } from "@brierly/shared/rules/percentages";
import { settledOutcome } from "@brierly/shared/rules/results";

import { findEventRecords } from "../../repositories/event-records";
import { applySettlements, type Settlement } from "../../repositories/follows";
import { toProbabilities } from "../../repositories/probability-columns";
import { findStandingForecasts } from "../../repositories/revisions";
import type { ChangeContext, ChangeKind, EventChange, Reaction } from "../changes/change";

const settlingKinds: readonly ChangeKind[] = ["finished", "corrected", "postponed", "cancelled"];

export function resultOf({
  sportId,
  status,
  scoreHome,
  scoreAway,
  details,
}: EventState): Outcome | null {
  const home = { ...details.home, score: scoreHome };
  const away = { ...details.away, score: scoreAway };
  return settledOutcome({ ...details, sportId, status, home, away });
}

/** Nobody can have followed an event that is new. */
export function settles({ before, kinds }: EventChange): boolean {
  return before !== null && kinds.some((kind) => settlingKinds.includes(kind));
}

async function settleFollows(
  { db, now }: ChangeContext,
  events: readonly EventState[],
): Promise<void> {
  if (events.length === 0) return;
  const forecasts = await findStandingForecasts(
    db,
    events.map(({ id }) => id),
  );
  const favourites = new Map(
    forecasts.map((forecast) => [forecast.eventId, likeliestOutcome(toProbabilities(forecast))]),
  );

  function settlementOf(event: EventState): Settlement {
    const calledOff = isCalledOff(event.status) ? event.status : null;
    const isOver = calledOff !== null || event.status === "finished";
    const result = resultOf(event);
    const modelLabel = result && (favourites.get(event.id) ?? null);
    return { eventId: event.id, isOver, result, modelLabel, calledOff };
  }
  await applySettlements(db, events.map(settlementOf), now);
}

export const settlementReaction: Reaction = {
  onEvents: (context, changes) =>
    settleFollows(
      context,
      changes.filter(settles).map(({ after }) => after),
    ),

  /** A follow may have moved to an event that already has its result. */
  async onMerge(context, { events }) {
    await settleFollows(context, await findEventRecords(context.db, [...events.values()]));
  },
};
