import type { Match } from "@brierly/shared/records/match";
import { settledOutcome } from "@brierly/shared/rules/results";

import type { Step } from "../steps";
import type { Example } from "./example-window";

/** Call it before the step is learnt, so that the features are out of sample. */
export function examplesOf(step: Step, featuresOf: (match: Match) => number[]): Example[] {
  return step.matches.flatMap((match) => {
    const outcome = settledOutcome(match);
    if (outcome === null || match.stage === "exhibition") return [];
    return [{ features: featuresOf(match), outcome }];
  });
}
