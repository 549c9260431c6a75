import type { Side } from "@brierly/shared/outcomes";

import type { PlayedMatch } from "../steps";

/** Forecasts are for regulation time. Where a source gives only the score after extra time, it was level. */
export function regulationGoals({ home, away, ending }: PlayedMatch): Record<Side, number> {
  if (home.regulationScore !== undefined && away.regulationScore !== undefined) {
    return { home: home.regulationScore, away: away.regulationScore };
  }
  if (ending !== "extra-time") return { home: home.score, away: away.score };
  const level = Math.min(home.score, away.score);
  return { home: level, away: level };
}
