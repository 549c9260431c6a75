import type { Side } from "@brierly/shared/outcomes";
import { sports } from "@brierly/shared/sports";

import { goToOvertime, isLevel, openPeriod, type Scoresheet } from "./scoresheet";

const OVERTIME_BREAK_MINUTES = 2;

/** How a sport with a running clock fills real time. */
export interface Pacing {
  /** Playing time that one passage of play takes. */
  passageMinutes: number;
  /** Real minutes for each minute of play: above 1 where the clock stops. */
  stretch: number;
  breakMinutes: number;
  addedMinutes?: number;
  /** Played, and played again, while the scores are level. */
  overtime?: { minutes: number; suddenDeath: boolean };
}

export interface Passage {
  /** The minute under way, from 1, as an incident gives it. */
  time: { minute: number; addedMinute?: number };
  /** Whose ball it is, in a sport where the sides take turns. */
  turn: Side;
}

/** Plays passage after passage, until the match ends or `elapsedMinutes` of real time are used. */
export function runClock(
  sheet: Scoresheet,
  pacing: Pacing,
  elapsedMinutes: number,
  playPassage: (passage: Passage) => void,
): void {
  const { passageMinutes, stretch, breakMinutes, addedMinutes = 0, overtime } = pacing;
  const { periods } = sports[sheet.fixture.sportId];
  let realMinutesLeft = elapsedMinutes;
  let periodStart = 0;

  for (let period = 1; ; period++) {
    const extra = period > periods.count ? overtime : undefined;
    const length = extra?.minutes ?? periods.minutes ?? 0;
    const periodEnd = periodStart + length;
    const reached = periodStart + realMinutesLeft / stretch;
    if (extra) goToOvertime(sheet);
    openPeriod(sheet);

    for (let passage = 1; passage * passageMinutes <= length + addedMinutes; passage++) {
      const minute = periodStart + passage * passageMinutes;
      if (minute > reached) {
        sheet.clock = { period, minute: Math.min(Math.floor(reached), periodEnd) };
        return;
      }
      const turn = (period + passage) % 2 === 0 ? "home" : "away";
      playPassage({ time: timeOf(minute, periodEnd), turn });
      if (extra?.suddenDeath && !isLevel(sheet)) return;
    }

    const regulationIsOver = period >= periods.count;
    if (regulationIsOver && !(overtime && isLevel(sheet))) return;

    realMinutesLeft -= (length + addedMinutes) * stretch;
    realMinutesLeft -= regulationIsOver ? OVERTIME_BREAK_MINUTES : breakMinutes;
    if (realMinutesLeft < 0) {
      sheet.clock = { period, minute: periodEnd, inBreak: true };
      return;
    }
    periodStart = periodEnd;
  }
}

function timeOf(minute: number, periodEnd: number): Passage["time"] {
  if (minute <= periodEnd) return { minute: Math.ceil(minute) };
  return { minute: periodEnd, addedMinute: Math.ceil(minute - periodEnd) };
}
