import type { LiveSide, LiveState } from "@brierly/models/in-play/live-state";
import { sides, type Side } from "@brierly/shared/outcomes";
import type { TimelinePoint } from "@brierly/shared/schemas/blocks";

import { bySide } from "../appearances";
import type { Cause, Plotter } from "./points";

function lastSeen(points: readonly TimelinePoint[], side: Side): LiveSide {
  const last = points.at(-1);
  const sentOff = points.filter(({ cause }) => cause?.kind === "red-card" && cause.side === side);
  const score = side === "home" ? last?.scoreHome : last?.scoreAway;
  return { score: score ?? 0, redCards: sentOff.length };
}

/** Each score and red card that is new since the last point, as a point before and one after it. */
export function markChanges(
  points: readonly TimelinePoint[],
  now: LiveState,
  plot: Plotter,
): TimelinePoint[] {
  const clock = { ...now.clock, inBreak: undefined };
  let state: LiveState = { clock, ...bySide((side) => lastSeen(points, side)) };
  const marks: TimelinePoint[] = [];

  function mark(cause: Cause, change: Partial<LiveState>): void {
    marks.push(plot(state));
    state = { ...state, ...change };
    marks.push(plot(state, cause));
  }

  function move(side: Side, kind: Cause["kind"], change: Partial<LiveSide>): void {
    mark({ kind, side }, { [side]: { ...state[side], ...change } });
  }

  // When both have scored between two reports, nothing says who was first.
  if (sides.every((side) => now[side].score > state[side].score)) {
    const scores = bySide((side) => ({ ...state[side], score: now[side].score }));
    mark({ kind: "score" }, scores);
  }

  for (const side of sides) {
    const { score, redCards = 0 } = now[side];
    if (score !== state[side].score) {
      move(side, score > state[side].score ? "score" : "score-removed", { score });
    }
    for (let seen = state[side].redCards ?? 0; seen < redCards; seen++) {
      move(side, "red-card", { redCards: seen + 1 });
    }
  }
  return marks;
}
