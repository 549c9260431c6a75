import type { Outcome, Probabilities } from "../outcomes";
import { MINUTE_MS } from "./days";
import { basisPoints } from "./percentages";
const SHIFT_BASIS_POINTS = 1000;

/** An event announces at most one shift in this time. */
export const SHIFT_INTERVAL_MS = 30 * MINUTE_MS;

export interface ShiftBaseline {
  /** As last announced or, at first, the opening forecast. */
  probabilities: Probabilities;
  announcedAt: Date | null;
}

function moveOf(outcome: Outcome, before: Probabilities, after: Probabilities): number {
  return basisPoints(after[outcome]) - basisPoints(before[outcome]);
}

/** Of two that moved equally far, the one that rose. */
export function mostMovedOutcome(before: Probabilities, after: Probabilities): Outcome {
  function further(first: Outcome, second: Outcome): Outcome {
    const [move, other] = [moveOf(first, before, after), moveOf(second, before, after)];
    const lead = Math.abs(move) - Math.abs(other) || move - other;
    return lead >= 0 ? first : second;
  }
  return further(further("home", "away"), "draw");
}

export function isShift(before: Probabilities, after: Probabilities): boolean {
  return Math.abs(moveOf(mostMovedOutcome(before, after), before, after)) >= SHIFT_BASIS_POINTS;
}

export function isShiftDue(baseline: ShiftBaseline, present: Probabilities, now: Date): boolean {
  const { probabilities, announcedAt } = baseline;
  if (announcedAt && now.getTime() - announcedAt.getTime() < SHIFT_INTERVAL_MS) return false;
  return isShift(probabilities, present);
}
