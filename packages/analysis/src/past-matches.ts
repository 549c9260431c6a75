import type { PlayedMatch } from "@brierly/models/steps";
import type { PastMatch } from "@brierly/shared/schemas/blocks";
import { sports } from "@brierly/shared/sports";

import { newestFirst, resultOf } from "./appearances";
import { lookUp, type Names } from "./names";

function setsOf({ sportId, home, away }: PlayedMatch): PastMatch["sets"] {
  if (sports[sportId].periods.kind !== "set") return undefined;
  return home.periodScores?.map((games, set) => [games, away.periodScores?.[set] ?? 0]);
}

/** Results as a head-to-head or a match history lists them, newest first. */
export function listPastMatches(matches: readonly PlayedMatch[], names: Names): PastMatch[] {
  return newestFirst(matches).map((match) => ({
    date: match.date,
    score: `${match.home.score}–${match.away.score}`,
    competition: lookUp(names, match.competitionId).name,
    homeId: match.home.id,
    homeName: lookUp(names, match.home.id).name,
    awayId: match.away.id,
    awayName: lookUp(names, match.away.id).name,
    result: resultOf(match),
    surface: match.surface,
    sets: setsOf(match),
  }));
}
