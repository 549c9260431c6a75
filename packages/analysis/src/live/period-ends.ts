import type { LiveState } from "@brierly/models/in-play/live-state";
import { sum } from "@brierly/shared/numbers";
import { otherSide, sides, type Side } from "@brierly/shared/outcomes";
import type { TimelinePoint } from "@brierly/shared/schemas/blocks";
import { sports, type SportId } from "@brierly/shared/sports";

import { bySide } from "../appearances";
import type { Plotter } from "./points";

/** Null when the report does not say how that period ended. */
function stateAfter(period: number, sportId: SportId, now: LiveState): LiveState | null {
  const { kind, count, minutes } = sports[sportId].periods;
  const minute = minutes !== null && period <= count ? period * minutes : undefined;
  const clock = { period, minute, inBreak: true };
  if (period === now.clock.period) return { ...now, clock };

  const played = bySide((side) => now[side].periodScores?.slice(0, period) ?? []);
  if (sides.some((side) => played[side].length < period)) return null;

  function scoreOf(side: Side): number {
    if (kind !== "set") return sum(played[side]);
    return played[side].filter((games, set) => games > (played[otherSide(side)][set] ?? 0)).length;
  }
  return { clock, ...bySide((side) => ({ score: scoreOf(side), periodScores: played[side] })) };
}

/** Marks the end of every finished period, whether or not a report came during its break. */
export function markPeriodEnds(
  points: readonly TimelinePoint[],
  sportId: SportId,
  now: LiveState,
  plot: Plotter,
): TimelinePoint[] {
  const { period: current = 0, inBreak } = now.clock;
  let marked = [...points];

  for (let period = 1; period <= (inBreak ? current : current - 1); period++) {
    const state = stateAfter(period, sportId, now);
    if (!state) continue;
    const others = marked.filter(({ clock }) => !(clock.inBreak && clock.period === period));
    const next = others.findIndex(({ clock }) => (clock.period ?? 0) > period);
    const end = plot(state, { kind: "period-end" });
    marked = others.toSpliced(next === -1 ? others.length : next, 0, end);
  }
  return marked;
}
