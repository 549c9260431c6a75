import { clamp } from "@brierly/shared/numbers";
import type { Side } from "@brierly/shared/outcomes";
import type { MatchClock } from "@brierly/shared/records/match";
import { sports, type SportId } from "@brierly/shared/sports";

import { sharePlayed, type LiveState } from "../in-play/live-state";

export interface ClockSettings {
  /**
   * The share of a match's scoring still to come as the clock runs out: the trailing side takes
   * risks and stops the clock, and a feed's minute is coarse.
   */
  closingShare: number;
  /** One overtime is `periods` periods, each of `minutes`. */
  overtime: { periods: number; minutes: number; isSuddenDeath: boolean };
}

function overtimeLeft(sportId: SportId, { overtime }: ClockSettings, clock: MatchClock): number {
  const { count, minutes } = sports[sportId].periods;
  const regulationMinutes = count * (minutes ?? 0);
  const period = (clock.period ?? count) - count;
  const periodStart = regulationMinutes + (period - 1) * overtime.minutes;
  const minutesIn = clamp((clock.minute ?? 0) - periodStart, 0, overtime.minutes);
  const leftInPeriod = clock.inBreak ? 0 : overtime.minutes - minutesIn;
  const periodsToCome = Math.ceil(period / overtime.periods) * overtime.periods - period;
  return (leftInPeriod + periodsToCome * overtime.minutes) / regulationMinutes;
}

function clockLeft(sportId: SportId, settings: ClockSettings, live: LiveState): number {
  const { clock } = live;
  const isOvertime = (clock.period ?? 0) > sports[sportId].periods.count;
  const isLevel = live.home.score === live.away.score;
  if (isOvertime && settings.overtime.isSuddenDeath && !isLevel) return 0;

  const left = isOvertime
    ? overtimeLeft(sportId, settings, clock)
    : 1 - sharePlayed(sportId, clock);
  if (left === 0 && clock.inBreak) return 0;
  return settings.closingShare + (1 - settings.closingShare) * left;
}

/** The visitors bat first. Outs are not reported, so a turn in progress counts in full. */
function inningsLeft(sportId: SportId, clock: MatchClock): Record<Side, number> {
  const { count } = sports[sportId].periods;
  const toCome = Math.max(0, count - (clock.period ?? 1));
  const homeTurns = clock.inBreak ? toCome : toCome + 1;
  const awayTurns = clock.turn === "home" ? toCome : homeTurns;
  return { home: homeTurns / count, away: awayTurns / count };
}

/** The share of a whole match's scoring that each side has left. With no clock, it is by innings. */
export function scoringLeft(
  sportId: SportId,
  settings: ClockSettings | null,
  live: LiveState,
): Record<Side, number> {
  if (!settings) return inningsLeft(sportId, live.clock);
  const left = clockLeft(sportId, settings, live);
  return { home: left, away: left };
}
