import type { Probabilities, Side } from "@brierly/shared/outcomes";
import { isShift, isShiftDue } from "@brierly/shared/rules/shifts";

import { findShiftBaselines } from "../../repositories/alerts";
import type { AlertForecast } from "../messages/content";
import { announce, type AlertDraft, type Moment } from "./announce";

/** Each event's probabilities as they are now. */
export type PresentForecasts = ReadonlyMap<string, Probabilities>;

/** The events that have moved far enough, and may say so now. */
export async function findDueShifts(
  { db, now }: Moment,
  forecasts: PresentForecasts,
  isDue = isShiftDue,
): Promise<Map<string, AlertForecast>> {
  const baselines = await findShiftBaselines(db, [...forecasts.keys()]);
  const shifts = new Map<string, AlertForecast>();
  for (const [eventId, present] of forecasts) {
    const baseline = baselines.get(eventId);
    if (baseline && isDue(baseline, present, now)) {
      shifts.set(eventId, { present, shiftedFrom: baseline.probabilities });
    }
  }
  return shifts;
}

export function shiftDraft(eventId: string, forecast: AlertForecast, sentOff?: Side): AlertDraft {
  return { eventId, kinds: ["shift"], news: { kind: "shift", sentOff }, forecast };
}

export async function announceShifts(moment: Moment, forecasts: PresentForecasts): Promise<void> {
  const shifts = await findDueShifts(moment, forecasts);
  const drafts = [...shifts].map(([eventId, forecast]) => shiftDraft(eventId, forecast));
  await announce(moment, drafts);
}

/** Stores each shift as an alert that no rule lets through, so that the next is measured from it. */
export async function absorbShifts(moment: Moment, forecasts: PresentForecasts): Promise<void> {
  const shifts = await findDueShifts(moment, forecasts, ({ probabilities }, present) =>
    isShift(probabilities, present),
  );
  const drafts = [...shifts].map(([eventId, forecast]) => ({
    ...shiftDraft(eventId, forecast),
    kinds: [],
  }));
  await announce(moment, drafts);
}
