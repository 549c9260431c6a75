import type { Names } from "@brierly/analysis/names";
import { hasSameScore, type EventState } from "@brierly/importers/resolution/events/event-record";
import { sides, type Side } from "@brierly/shared/outcomes";
import type { Incident } from "@brierly/shared/records/match";
import { isCalledOff } from "@brierly/shared/rules/follows";
import { sports } from "@brierly/shared/sports";

import type { Database } from "../../database/schema";
import { loadNames } from "../../repositories/analysis-facts";
import type { EventChange } from "../changes/change";
import { periodsEnded, scoreOf } from "../changes/describe-change";
import { resultOf } from "../follows/settle";
import type { EventNews, Score } from "../messages/content";
import type { AlertDraft } from "./announce";

function presentScore(event: EventState): Score {
  return { home: scoreOf(event, "home"), away: scoreOf(event, "away") };
}

/** Unless the incidents account for the side's whole score, the last of them is an earlier goal. */
function latestGoal(event: EventState, side: Side): Incident | undefined {
  const goals = (event.details.incidents ?? [])
    .filter((incident) => incident.side === side && incident.kind.endsWith("goal"))
    .sort((first, second) => (first.minute ?? 0) - (second.minute ?? 0));
  return goals.length === scoreOf(event, side) ? goals.at(-1) : undefined;
}

function minuteOf({ minute, addedMinute }: Incident): string | undefined {
  if (minute === undefined) return undefined;
  return addedMinute ? `${minute}+${addedMinute}'` : `${minute}'`;
}

function scoringNews({ before, after }: EventChange, names: Names): EventNews {
  const score = presentScore(after);
  const [side, secondSide] = sides.filter((one) => score[one] > scoreOf(before, one));
  if (!side || secondSide) return { kind: "score", score };
  const goal = latestGoal(after, side);
  // Naming the player beside the side that gained by an own goal would mislead.
  const scorer =
    goal?.player && goal.kind !== "own-goal" ? names.get(goal.player)?.name : undefined;
  return { kind: "score", score, side, scorer, minute: goal && minuteOf(goal) };
}

function periodEndNews({ kinds, after }: EventChange): EventNews | null {
  const score = presentScore(after);
  if (sports[after.sportId].periods.kind === "set") {
    const period = score.home + score.away;
    return kinds.includes("scored") ? { kind: "period-end", score, period } : null;
  }
  const period = periodsEnded(after);
  return kinds.includes("period-ended") ? { kind: "period-end", score, period } : null;
}

function playNews(change: EventChange, names: Names): EventNews | null {
  const { kinds, after } = change;
  if (sports[after.sportId].scoreAlerts === "period-end") return periodEndNews(change);
  if (kinds.includes("scored")) return scoringNews(change, names);
  const score = presentScore(after);
  return kinds.includes("score-removed") ? { kind: "score-removed", score } : null;
}

function resultNews(before: EventState, after: EventState): EventNews | null {
  const corrected = before.status === "finished";
  const result = resultOf(after);
  if (corrected && hasSameScore(before, after) && resultOf(before) === result) return null;
  const score = after.scoreHome === null ? undefined : presentScore(after);
  return { kind: "result", score, result, ending: after.details.ending, corrected };
}

function newsOf(change: EventChange, names: Names): EventNews | null {
  const { kinds, before, after } = change;
  const { status } = after;
  // An event that is over when we first hear of it is history.
  if (status === "finished") return before && resultNews(before, after);
  if (isCalledOff(status)) {
    return before && kinds.includes(status) ? { kind: "called-off", status } : null;
  }
  return kinds.includes("corrected") ? { kind: "result-withdrawn" } : playNews(change, names);
}

/** At most one alert for each event: a score, the end of a period, or how it ended. */
export async function draftScores(
  db: Database,
  changes: readonly EventChange[],
): Promise<AlertDraft[]> {
  const playerIds = changes
    .filter(({ kinds }) => kinds.includes("scored"))
    .flatMap(({ after }) => after.details.incidents ?? [])
    .flatMap(({ player }) => player ?? []);
  const names = await loadNames(db, playerIds);

  return changes.flatMap((change): AlertDraft[] => {
    const news = newsOf(change, names);
    if (!news) return [];
    const { id: eventId, date } = change.after;
    const onceKey = news.kind === "period-end" ? `${date} period ${news.period}` : undefined;
    return [{ eventId, kinds: ["score"], news, onceKey }];
  });
}
