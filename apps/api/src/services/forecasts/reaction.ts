import { hasStarted } from "@brierly/importers/resolution/events/event-record";

import { forgetPools, insertHistoryChanges } from "../../repositories/checkpoints";
import type { EventChange, Reaction } from "../changes/change";
import { listeners } from "./listeners";
import { queueForecast } from "./schedule";
import { advanceTimelines } from "./timelines";

/** A new event has no revision yet, so its timeline starts when the job writes one. */
function bearsOnTimeline({ before, after }: EventChange): boolean {
  return before !== null && (hasStarted(before) || hasStarted(after));
}

export const forecastReaction: Reaction = {
  async onEvents(context, changes) {
    const eventIds = changes.filter(bearsOnTimeline).map(({ after }) => after.id);
    const inPlay = await advanceTimelines(context.db, eventIds);
    for (const listener of listeners) await listener.onPlay?.(context, changes, inPlay);
  },

  async onPools({ db }, changes) {
    await forgetPools(
      db,
      changes.flatMap((change) => change.absorbedPoolIds),
    );
    const toReplay = changes.flatMap(({ poolId, fromDay }) =>
      fromDay ? [{ poolId, fromDay }] : [],
    );
    await insertHistoryChanges(db, toReplay);
    for (const { poolId } of changes) await queueForecast(db, poolId);
  },
};
