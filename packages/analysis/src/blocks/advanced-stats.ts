import type { DuelBlock } from "@brierly/shared/schemas/blocks";

import type { Study } from "../evidence";
import { describeAverages } from "../sample";
import { duelBlock } from "./duel";
import { counted, measureRow, perMatch, share, stat, type Measure } from "./measures";

/** One list serves every team sport, since a statistic that a sport lacks has no data. */
export const teamMeasures: Measure[] = [
  share("possession", ({ own }) => stat(own, "possession") / 100),
  counted("shots", "higher"),
  counted("shotsOnTarget", "higher"),
  perMatch("shotsFaced", "lower", ({ opponent }) => stat(opponent, "shots")),
  counted("corners", "higher"),
  counted("saves", "neither"),
  counted("tries", "higher"),
  counted("passingYards", "higher"),
  counted("rushingYards", "higher"),
  counted("hits", "higher"),
  counted("homeRuns", "higher"),
  counted("walks", "higher"),
  counted("strikeouts", "lower"),
  counted("errors", "lower"),
  counted("turnovers", "lower"),
  counted("fouls", "lower"),
  counted("penaltyMinutes", "lower"),
  counted("yellowCards", "lower"),
  { ...counted("redCards", "lower"), format: "precise" },
];

export function advancedStats({ sample }: Study): DuelBlock | undefined {
  return duelBlock({
    caption: describeAverages(sample),
    rows: teamMeasures.map((measure) => measureRow(measure, sample.appearances)),
  });
}
