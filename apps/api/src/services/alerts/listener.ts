import { sides, type Probabilities, type Side } from "@brierly/shared/outcomes";

import type { EventChange } from "../changes/change";
import { redCardsOf } from "../changes/describe-change";
import type { ForecastListener, InPlayChange } from "../forecasts/listener";
import { announce, type AlertDraft, type Moment } from "./announce";
import { draftKickoffs } from "./kickoffs";
import { draftScores } from "./scores";
import {
  absorbShifts,
  announceShifts,
  findDueShifts,
  shiftDraft,
  type PresentForecasts,
} from "./shifts";

function sideSentOff({ before, after }: EventChange): Side | undefined {
  return sides.find((side) => redCardsOf(after, side) > redCardsOf(before, side));
}

/** A finished event's figures are its result, which is no shift. */
function liveForecasts(
  changes: readonly EventChange[],
  inPlay: ReadonlyMap<string, InPlayChange>,
): PresentForecasts {
  const forecasts = new Map<string, Probabilities>();
  for (const { after } of changes) {
    const present = inPlay.get(after.id)?.after;
    if (present && after.status === "live") forecasts.set(after.id, present);
  }
  return forecasts;
}

/** A score and the shift that it causes are one alert, which a rule for either lets through. */
async function draftPlay(
  moment: Moment,
  changes: readonly EventChange[],
  forecasts: PresentForecasts,
): Promise<AlertDraft[]> {
  const scoreDrafts = await draftScores(moment.db, changes);
  const scores = new Map(scoreDrafts.map((draft) => [draft.eventId, draft]));
  const shifts = await findDueShifts(moment, forecasts);

  return changes.flatMap((change): AlertDraft[] => {
    const { id } = change.after;
    const [score, shift, present] = [scores.get(id), shifts.get(id), forecasts.get(id)];
    if (score && shift) return [{ ...score, kinds: ["score", "shift"], forecast: shift.forecast }];
    if (score) return [{ ...score, forecast: present && { present } }];
    return shift ? [shiftDraft(id, shift, sideSentOff(change))] : [];
  });
}

export const alertListener: ForecastListener = {
  async onPlay(context, allChanges, inPlay) {
    const changes = allChanges.filter(({ recent }) => recent);
    const kickoffs = await draftKickoffs(context, changes);
    const play = await draftPlay(context, changes, liveForecasts(changes, inPlay));
    await announce(context, [...kickoffs, ...play]);
  },

  onRevisions(context, changes) {
    const revised = changes.filter(({ before }) => before !== null);
    const forecasts = new Map(revised.map(({ eventId, after }) => [eventId, after]));
    return context.fromHistory
      ? absorbShifts(context, forecasts)
      : announceShifts(context, forecasts);
  },
};
