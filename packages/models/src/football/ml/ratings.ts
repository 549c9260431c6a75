import type { Match } from "@brierly/shared/records/match";

import type { Step } from "../../steps";
import { regulationGoals } from "../goals";
import { valueChances, type Conversions } from "./chances";
import { observe, startGoalFilter, type GoalFilter, type Meeting } from "./goal-filter";
import { entrantOf, recordMembership, type Leagues } from "./leagues";
import { recordSquads, type Squads } from "./squads";
import type { TeamSettings } from "./team-rating";

export interface FootballRatings {
  /** Rates teams on the goals of several seasons. */
  slow: GoalFilter;
  /** Rates teams on the chances of recent months. */
  fast: GoalFilter;
  leagues: Leagues;
  conversions: Conversions;
  squads: Squads;
}

export const slowSettings: TeamSettings = {
  correlation: 0.8,
  startVariance: 0.04,
  dailyVariance: 4e-6,
  withoutLeague: { startVariance: 1, dailyVariance: 3e-5 },
  offSeason: { variance: 0.003, keep: 1 },
  promoted: { attack: -0.1, defence: -0.2, variance: 0.02 },
  divisionGap: 0.3,
};

export const fastSettings: TeamSettings = {
  ...slowSettings,
  dailyVariance: 4e-5,
  offSeason: { variance: 0.01, keep: 0.9 },
};

const DISPERSION = { goals: 1, chances: 0.2, goalsForChances: 2 };

export function startRatings(): FootballRatings {
  return {
    slow: startGoalFilter(),
    fast: startGoalFilter(),
    leagues: { members: new Map(), activeMonths: new Map() },
    conversions: new Map(),
    squads: new Map(),
  };
}

export function meetingOf({ leagues }: FootballRatings, match: Match, day: number): Meeting {
  return {
    home: entrantOf(leagues, match, match.home.id, day),
    away: entrantOf(leagues, match, match.away.id, day),
    competitionId: match.competitionId,
    neutral: match.neutral ?? false,
    day,
  };
}

export function learnRatings(ratings: FootballRatings, { matches, day }: Step): void {
  for (const match of matches) {
    const meeting = meetingOf(ratings, match, day);
    const goals = regulationGoals(match);
    const chances = valueChances(ratings.conversions, match);
    const recentPlay = chances
      ? { goals: chances, dispersion: DISPERSION.chances }
      : { goals, dispersion: DISPERSION.goalsForChances };
    observe(ratings.slow, meeting, { goals, dispersion: DISPERSION.goals }, slowSettings);
    observe(ratings.fast, meeting, recentPlay, fastSettings);
    recordMembership(ratings.leagues, match, day);
    recordSquads(ratings.squads, match);
  }
}
