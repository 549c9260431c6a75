import type { Probabilities, Side } from "@brierly/shared/outcomes";
import { isShift, isShiftDue } from "@brierly/shared/rules/shifts";

import { findShiftBaselines, type ToldSoFar } from "../../repositories/alerts";
import { announce, type AlertDraft, type Moment } from "./announce";

/** Each event's probabilities as they are now. */
export type PresentForecasts = ReadonlyMap<string, Probabilities>;

type Shift = Pick<AlertDraft, "forecast" | "newsId">;

/** A shift that had to wait is the same news as the goal behind it, which nobody hears twice. */
function newsBehind(
  { probabilities, latest }: ToldSoFar,
  present: Probabilities,
): string | undefined {
  if (!latest) return undefined;
  const isTheCause = isShift(probabilities, latest.present) && !isShift(latest.present, present);
  return isTheCause ? latest.newsId : undefined;
}

/** The events that have moved far enough, and may say so now. */
export async function findDueShifts(
  { db, now }: Moment,
  forecasts: PresentForecasts,
  isDue = isShiftDue,
): Promise<Map<string, Shift>> {
  const baselines = await findShiftBaselines(db, [...forecasts.keys()]);
  const shifts = new Map<string, Shift>();
  for (const [eventId, present] of forecasts) {
    const baseline = baselines.get(eventId);
    if (baseline && isDue(baseline, present, now)) {
      const forecast = { present, shiftedFrom: baseline.probabilities };
      shifts.set(eventId, { forecast, newsId: newsBehind(baseline, present) });
    }
  }
  return shifts;
}

export function shiftDraft(eventId: string, shift: Shift, sentOff?: Side): AlertDraft {
  return { eventId, kinds: ["shift"], news: { kind: "shift", sentOff }, ...shift };
}

export async function announceShifts(moment: Moment, forecasts: PresentForecasts): Promise<void> {
  const shifts = await findDueShifts(moment, forecasts);
  const drafts = [...shifts].map(([eventId, shift]) => shiftDraft(eventId, shift));
  await announce(moment, drafts);
}

/** Stores each shift as an alert that no rule lets through, so that the next is measured from it. */
export async function absorbShifts(moment: Moment, forecasts: PresentForecasts): Promise<void> {
  const shifts = await findDueShifts(moment, forecasts, ({ probabilities }, present) =>
    isShift(probabilities, present),
  );
  const drafts = [...shifts].map(([eventId, shift]) => ({
    ...shiftDraft(eventId, shift),
    kinds: [],
  }));
  await announce(moment, drafts);
}
