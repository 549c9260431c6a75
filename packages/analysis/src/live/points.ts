import { inPlayProbabilities, type InPlayAnchor } from "@brierly/models/in-play/in-play";
import { sharePlayed, type LiveState } from "@brierly/models/in-play/live-state";
import type { TimelinePoint } from "@brierly/shared/schemas/blocks";
import { sports } from "@brierly/shared/sports";

import { estimatedClock, type Report } from "./report";

export type Cause = NonNullable<TimelinePoint["cause"]>;

/** Gives one match's point for a state of play. */
export type Plotter = (state: LiveState, cause?: Cause) => TimelinePoint;

const GAMES_IN_LONGEST_SET = 13;

/** Within a set no clock runs, so the games played stand for time. */
function progressOf({ sportId, bestOf }: Report, { clock, home, away }: LiveState): number {
  const { kind, count } = sports[sportId].periods;
  if (kind !== "set") return sharePlayed(sportId, clock);

  const sets = home.score + away.score;
  const games = (home.periodScores?.[sets] ?? 0) + (away.periodScores?.[sets] ?? 0);
  const shareOfSet = Math.min(1, games / GAMES_IN_LONGEST_SET);
  return Math.min(1, (sets + shareOfSet) / (bestOf ?? count));
}

/** An estimated clock places a point and sets its probabilities, but is never shown as a fact. */
export function plotterFor(report: Report, anchor: InPlayAnchor): Plotter {
  const estimate = estimatedClock(report);
  return (state, cause) => {
    const timed =
      estimate && state.clock.period === undefined ? { ...state, clock: estimate } : state;
    return {
      progress: progressOf(report, timed),
      clock: state.clock,
      scoreHome: state.home.score,
      scoreAway: state.away.score,
      probabilities: inPlayProbabilities(anchor, timed),
      cause,
    };
  };
}
