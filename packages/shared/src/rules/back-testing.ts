import type { Match } from "../records/match";

/** Models learn from exhibitions and team cups, but a back-test does not score them. */
export function countsInBackTest({ stage }: Pick<Match, "stage">): boolean {
  return stage !== "exhibition" && stage !== "team-cup";
}
