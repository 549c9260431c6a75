import type { FollowOutcome } from "@brierly/shared/schemas/follow";

/**
 * Settling at the first wrong leg would put failures on record days before successes, so a
 * selection waits for all its legs. A void leg never excuses a wrong one.
 */
const byPrecedence: readonly FollowOutcome[] = ["pending", "wrong", "void"];

export function judgeSelection(legs: readonly FollowOutcome[]): FollowOutcome {
  return byPrecedence.find((outcome) => legs.includes(outcome)) ?? "correct";
}
