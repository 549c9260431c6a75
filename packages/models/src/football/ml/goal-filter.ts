import { clamp } from "@brierly/shared/numbers";
import { otherSide, sides, type Side } from "@brierly/shared/outcomes";

import type { Belief } from "../../ml/stacked-model";
import { goalRate } from "../score-grid";
import type { Entrant } from "./leagues";
import {
  ratingOn,
  updateAttacker,
  updateDefender,
  type TeamRating,
  type TeamSettings,
} from "./team-rating";

/** A rated quantity that is not a team's, as it was known on `day`. */
interface Level extends Belief {
  day: number;
}

type LevelKind = "scoring" | "home" | "sharedHome" | "league";

/** An extended Kalman filter over the terms of each side's log rate of goals. */
export interface GoalFilter extends Record<LevelKind, Map<string, Level>> {
  teams: Map<string, TeamRating>;
}

export interface Meeting extends Record<Side, Entrant> {
  competitionId: string;
  neutral: boolean;
  day: number;
}

/** Copies of every term of one match, brought forward to its day. */
export interface Terms {
  scoring: Level;
  home: Level;
  sharedHome: Level;
  teams: Record<Side, TeamRating>;
  /** Null when both sides are from the same league, whose strength then cancels. */
  leagues: Record<Side, Level> | null;
}

export interface Observation {
  goals: Record<Side, number>;
  /** Its variance over its mean: 1 for goals, less for steadier signs of them. */
  dispersion: number;
}

const levelPriors: Record<LevelKind, Belief & { dailyVariance: number }> = {
  scoring: { mean: 0.27, variance: 0.01, dailyVariance: 1e-5 },
  home: { mean: 0.27, variance: 0.005, dailyVariance: 0 },
  sharedHome: { mean: 0, variance: 0.001, dailyVariance: 4e-6 },
  league: { mean: 0, variance: 0.1, dailyVariance: 1e-6 },
};

const EVERY_COMPETITION = "";
const NO_LEAGUE = "";
/** The update is linear, so without a limit a freak score would throw the log rate too far. */
const LARGEST_MOVE = 1;

export function startGoalFilter(): GoalFilter {
  return {
    teams: new Map(),
    scoring: new Map(),
    home: new Map(),
    sharedHome: new Map(),
    league: new Map(),
  };
}

function levelOn(filter: GoalFilter, kind: LevelKind, id: string, day: number): Level {
  const prior = levelPriors[kind];
  const last = filter[kind].get(id);
  if (!last) return { mean: prior.mean, variance: prior.variance, day };
  const drift = Math.max(0, day - last.day) * prior.dailyVariance;
  return { mean: last.mean, variance: last.variance + drift, day };
}

export function termsOf(filter: GoalFilter, meeting: Meeting, settings: TeamSettings): Terms {
  const { home, away, competitionId, day } = meeting;
  return {
    scoring: levelOn(filter, "scoring", competitionId, day),
    home: levelOn(filter, "home", competitionId, day),
    sharedHome: levelOn(filter, "sharedHome", EVERY_COMPETITION, day),
    teams: {
      home: ratingOn(filter.teams.get(home.teamId), home, day, settings),
      away: ratingOn(filter.teams.get(away.teamId), away, day, settings),
    },
    leagues:
      home.leagueId === away.leagueId
        ? null
        : {
            home: levelOn(filter, "league", home.leagueId ?? NO_LEAGUE, day),
            away: levelOn(filter, "league", away.leagueId ?? NO_LEAGUE, day),
          },
  };
}

/** The levels in one side's log rate, each with its coefficient. */
function levelsFor(terms: Terms, side: Side, neutral: boolean): { level: Level; by: number }[] {
  const levels = [{ level: terms.scoring, by: 1 }];
  if (!neutral) {
    const by = side === "home" ? 0.5 : -0.5;
    levels.push({ level: terms.home, by }, { level: terms.sharedHome, by });
  }
  if (terms.leagues) {
    levels.push({ level: terms.leagues[side], by: 1 });
    levels.push({ level: terms.leagues[otherSide(side)], by: -1 });
  }
  return levels;
}

function observeSide(terms: Terms, side: Side, neutral: boolean, observation: Observation): void {
  const attacker = terms.teams[side];
  const defender = terms.teams[otherSide(side)];
  const levels = levelsFor(terms, side, neutral);

  let logRate = attacker.attack - defender.defence;
  let doubt = attacker.attackVariance + defender.defenceVariance;
  for (const { level, by } of levels) {
    logRate += by * level.mean;
    doubt += by * by * level.variance;
  }

  const rate = goalRate(logRate);
  const variance = doubt + observation.dispersion / rate;
  const fullPull = (observation.goals[side] - rate) / (rate * variance);
  const pull = clamp(fullPull, -LARGEST_MOVE / doubt, LARGEST_MOVE / doubt);

  updateAttacker(attacker, { pull, variance });
  updateDefender(defender, { pull, variance });
  for (const { level, by } of levels) {
    const covariance = by * level.variance;
    level.mean += covariance * pull;
    level.variance -= (covariance * covariance) / variance;
  }
}

export function observe(
  filter: GoalFilter,
  meeting: Meeting,
  observation: Observation,
  settings: TeamSettings,
): void {
  const terms = termsOf(filter, meeting, settings);
  for (const side of sides) observeSide(terms, side, meeting.neutral, observation);

  filter.scoring.set(meeting.competitionId, terms.scoring);
  filter.home.set(meeting.competitionId, terms.home);
  filter.sharedHome.set(EVERY_COMPETITION, terms.sharedHome);
  for (const side of sides) {
    const { teamId, leagueId } = meeting[side];
    filter.teams.set(teamId, terms.teams[side]);
    if (terms.leagues) filter.league.set(leagueId ?? NO_LEAGUE, terms.leagues[side]);
  }
}
