import type { Outcome } from "../outcomes";
import type { EventStatus } from "../records/match";
import type { CalledOffStatus, FollowOutcome, FollowRecord, SportRecord } from "../schemas/follow";
import { sportIds, type SportId } from "../sports";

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
