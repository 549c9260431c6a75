import { sum } from "@brierly/shared/numbers";
import type { Side } from "@brierly/shared/outcomes";
import type { TeamStatKey } from "@brierly/shared/records/stats";

import type { PlayedMatch } from "../../steps";
import { regulationGoals } from "../goals";

/** A statistic that stands for goals. `usual` is a side's typical figure in a match. */
interface Sign {
  stat: TeamStatKey;
  weight: number;
  usual: number;
}

/** For each competition and statistic, its recent total beside the goals in the same matches. */
export type Conversions = Map<string, Partial<Record<TeamStatKey, Conversion>>>;

interface Conversion {
  goals: number;
  amount: number;
}

/** A match is valued by the weighted mean of those that it has, so xG leads wherever it exists. */
const allSigns: readonly Sign[] = [
  { stat: "xg", weight: 4, usual: 1.35 },
  { stat: "nonShotXg", weight: 6, usual: 1.35 },
  { stat: "shots", weight: 1, usual: 12.5 },
  { stat: "shotsOnTarget", weight: 1, usual: 4.4 },
  { stat: "corners", weight: 0.5, usual: 5 },
];

const USUAL_GOALS = 1.35;
/** The usual figures count for this many sides' matches, however long the history. */
const PRIOR_SIDES = 40;
/** Sources change how they count, so older matches fade. */
const KEPT_EACH_MATCH = 0.995;

function goalsPerUnit(sign: Sign, conversion: Conversion | undefined): number {
  const goals = (conversion?.goals ?? 0) + PRIOR_SIDES * USUAL_GOALS;
  return goals / ((conversion?.amount ?? 0) + PRIOR_SIDES * sign.usual);
}

function hasStat({ home, away }: PlayedMatch, { stat }: Sign): boolean {
  return home.stats?.[stat] !== undefined && away.stats?.[stat] !== undefined;
}

/**
 * The goals that each side's chances were worth, or null for a match without statistics. It also
 * brings the competition's conversion rates up to date.
 */
export function valueChances(
  conversions: Conversions,
  match: PlayedMatch,
): Record<Side, number> | null {
  const signs = allSigns.filter((sign) => hasStat(match, sign));
  if (signs.length === 0) return null;

  const totalWeight = sum(signs.map(({ weight }) => weight));
  const byStat = conversions.get(match.competitionId) ?? {};
  const scored = regulationGoals(match);
  const worth = { home: 0, away: 0 };

  for (const sign of signs) {
    const home = match.home.stats?.[sign.stat] ?? 0;
    const away = match.away.stats?.[sign.stat] ?? 0;
    const last = byStat[sign.stat];
    const value = (sign.weight / totalWeight) * goalsPerUnit(sign, last);
    worth.home += value * home;
    worth.away += value * away;
    byStat[sign.stat] = {
      goals: KEPT_EACH_MATCH * (last?.goals ?? 0) + scored.home + scored.away,
      amount: KEPT_EACH_MATCH * (last?.amount ?? 0) + home + away,
    };
  }
  conversions.set(match.competitionId, byStat);
  return worth;
}
