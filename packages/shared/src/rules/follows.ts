import { ApiError } from "../errors";
import type { Outcome } from "../outcomes";
import type { EventStatus } from "../records/match";
import type { FollowStage } from "../routes/follows";
import type { CalledOffStatus, FollowOutcome, FollowRecord, SportRecord } from "../schemas/follow";
import { sportIds, sports, type SportId } from "../sports";
import { isBeforeStart, type EventTiming } from "./freshness";

/** Some follows of one sport that have the same outcome. */
export interface FollowTally {
  sportId: SportId;
  outcome: FollowOutcome;
  count: number;
  modelCorrect: number;
}

export function isCalledOff(status: EventStatus): status is CalledOffStatus {
  return status === "postponed" || status === "cancelled";
}

export function isInStage(outcome: FollowOutcome, stage: FollowStage): boolean {
  return stage === "all" || (stage === "pending") === (outcome === "pending");
}

/** A follow can be made, changed or removed only before the start. */
export function requireFollowable(
  event: Pick<EventTiming, "status" | "startsAt">,
  now: Date,
): void {
  if (isCalledOff(event.status)) throw new ApiError("conflict", `This event is ${event.status}.`);
  if (!isBeforeStart(event, now)) throw new ApiError("event_started", "This event has started.");
}

export function requireOutcomeOf(sportId: SportId, label: Outcome): void {
  const { outcomes } = sports[sportId];
  if (outcomes.includes(label)) return;
  throw new ApiError("invalid_request", `predictedLabel: must be ${outcomes.join(" or ")}.`);
}

/** `result` is null for an event that ended with nothing to judge. */
export function judgeFollow(predicted: Outcome, result: Outcome | null): FollowOutcome {
  if (result === null) return "void";
  return predicted === result ? "correct" : "wrong";
}

export function recordOf(tallies: readonly FollowTally[]): FollowRecord {
  const counts = { pending: 0, correct: 0, wrong: 0, void: 0, modelCorrect: 0 };
  for (const { outcome, count, modelCorrect } of tallies) {
    counts[outcome] += count;
    counts.modelCorrect += modelCorrect;
  }
  const judged = counts.correct + counts.wrong;
  const rateOf = (hits: number): number | null => (judged === 0 ? null : hits / judged);
  return { ...counts, hitRate: rateOf(counts.correct), modelHitRate: rateOf(counts.modelCorrect) };
}

export function recordsBySport(tallies: readonly FollowTally[]): SportRecord[] {
  return sportIds.flatMap((sportId) => {
    const own = tallies.filter((tally) => tally.sportId === sportId);
    return own.length > 0 ? [{ sportId, ...recordOf(own) }] : [];
  });
}
