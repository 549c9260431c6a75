import type { Match } from "@brierly/shared/records/match";
import { labelProbabilities } from "@brierly/shared/rules/percentages";
import { settledOutcome } from "@brierly/shared/rules/results";
import type { Analysis, AnalysisContent } from "@brierly/shared/schemas/analysis";
import type { TimelinePoint } from "@brierly/shared/schemas/blocks";

import { buildBlocks, type Builders } from "../blocks/build";
import { liveStats, liveXg } from "../blocks/live-stats";
import { periodScoresOf } from "../past-matches";

export type PresentContent = AnalysisContent & Pick<Analysis, "result" | "periodScores">;

/**
 * A revision with what has happened since the start. The probabilities are in play while the match
 * is live, and once it is over are again those from before it.
 */
export function withLiveContent(
  content: AnalysisContent,
  match: Match,
  points: TimelinePoint[],
): PresentContent {
  const present = points.at(-1);
  const builders: Builders<Match> = {
    timeline: () => present && { kind: "timeline", points },
    liveStats,
    liveXg,
  };
  const inPlay = match.status === "live" ? present?.probabilities : undefined;

  return {
    ...content,
    probabilities: inPlay ? labelProbabilities(match.sportId, inPlay) : content.probabilities,
    metrics: { ...content.metrics, ...buildBlocks(match.sportId, builders, match) },
    result: settledOutcome(match) ?? undefined,
    periodScores: periodScoresOf(match),
  };
}
