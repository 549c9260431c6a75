import type { PlayedMatch } from "@brierly/models/steps";
import type { Match } from "@brierly/shared/records/match";
import type { PastMatch } from "@brierly/shared/schemas/blocks";
import { sports } from "@brierly/shared/sports";

import { newestFirst, resultOf } from "./appearances";
import { lookUp, type Names } from "./names";

export function periodScoresOf({ home, away }: Match): [number, number][] | undefined {
  return home.periodScores?.map((score, period) => [score, away.periodScores?.[period] ?? 0]);
}

export function describePastMatch(match: Match, names: Names): PastMatch {
  return {
    date: match.date,
    score: `${match.home.score}–${match.away.score}`,
    competition: lookUp(names, match.competitionId).name,
    homeId: match.home.id,
    homeName: lookUp(names, match.home.id).name,
    awayId: match.away.id,
    awayName: lookUp(names, match.away.id).name,
    result: resultOf(match),
    surface: match.surface,
    sets: sports[match.sportId].periods.kind === "set" ? periodScoresOf(match) : undefined,
  };
}

/** Results as a head-to-head or a match history lists them, newest first. */
export function listPastMatches(matches: readonly PlayedMatch[], names: Names): PastMatch[] {
  return newestFirst(matches).map((match) => describePastMatch(match, names));
}
