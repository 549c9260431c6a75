import { hasSameScore, type EventState } from "@brierly/importers/resolution/events/event-record";
import { sides, type Side } from "@brierly/shared/outcomes";
import { DAY_MS } from "@brierly/shared/rules/days";
import { countRedCards } from "@brierly/shared/rules/red-cards";

import type { ChangeKind, EventChange } from "./change";

/** Counted from a match day's start in UTC, this covers the day after it in every zone. */
const RECENT_MS = 3 * DAY_MS;

type Test = (before: EventState | null, after: EventState) => boolean;

export function isRecent(day: string, now: Date): boolean {
  return now.getTime() - Date.parse(day) < RECENT_MS;
}

export function scoreOf(event: EventState | null, side: Side): number {
  return (side === "home" ? event?.scoreHome : event?.scoreAway) ?? 0;
}

export function redCardsOf(event: EventState | null, side: Side): number {
  return countRedCards(side, event?.details.incidents, event?.details[side]?.stats);
}

export function periodsEnded(event: EventState): number {
  const period = event.clock?.period ?? event.details.home?.periodScores?.length ?? 1;
  return event.clock?.inBreak ? period : period - 1;
}

function hasSameResult(before: EventState, after: EventState): boolean {
  const [earlier, later] = [before.details, after.details];
  return (
    before.status === after.status &&
    hasSameScore(before, after) &&
    earlier.ending === later.ending &&
    earlier.winner === later.winner &&
    sides.every((side) => earlier[side]?.regulationScore === later[side]?.regulationScore)
  );
}

function becomes(status: EventState["status"]): Test {
  return (before, after) => after.status === status && before?.status !== status;
}

function inPlay(
  moved: (before: EventState | null, after: EventState, side: Side) => boolean,
): Test {
  return (before, after) => {
    const isPlaying =
      after.status === "live" || (before?.status === "live" && after.status === "finished");
    return isPlaying && sides.some((side) => moved(before, after, side));
  };
}

const staysLive: Test = (before, after) => before?.status === "live" && after.status === "live";

const tests: [ChangeKind, Test][] = [
  ["scheduled", becomes("scheduled")],
  [
    "rescheduled",
    (before, after) =>
      before !== null && (before.date !== after.date || before.startsAt !== after.startsAt),
  ],
  ["started", becomes("live")],
  ["progressed", staysLive],
  ["scored", inPlay((before, after, side) => scoreOf(after, side) > scoreOf(before, side))],
  ["score-removed", inPlay((before, after, side) => scoreOf(after, side) < scoreOf(before, side))],
  ["red-card", inPlay((before, after, side) => redCardsOf(after, side) > redCardsOf(before, side))],
  [
    "period-ended",
    (before, after) =>
      before !== null && staysLive(before, after) && periodsEnded(after) > periodsEnded(before),
  ],
  ["finished", becomes("finished")],
  ["corrected", (before, after) => before?.status === "finished" && !hasSameResult(before, after)],
  ["postponed", becomes("postponed")],
  ["cancelled", becomes("cancelled")],
];

/** What it means that an event went from one state to another. */
export function describeChange(
  before: EventState | null,
  after: EventState,
  now: Date,
): EventChange {
  const kinds = tests.filter(([, test]) => test(before, after)).map(([kind]) => kind);
  return {
    kinds: kinds.length > 0 ? kinds : ["amended"],
    before,
    after,
    recent: isRecent(after.date, now),
  };
}
