import type { Match, MatchSide } from "@brierly/shared/records/match";

import type { FactorShare } from "../ml/explanation";
import type { Belief } from "../ml/stacked-model";
import {
  beliefOn,
  observeMargin,
  termOf,
  type Noise,
  type Parts,
  type PartSettings,
  type Term,
} from "./filter";

export interface TeamSettings {
  noise: Noise;
  team: PartSettings;
  homeAdvantage: PartSettings;
  /** What playing for the second day running takes off a side's margin. */
  backToBackCost: number;
}

export interface TeamRatings {
  teams: Parts;
  /** One for each competition. */
  homeAdvantages: Parts;
}

/** Each edge is what it adds to the home side's margin. */
export interface Pairing {
  terms: Term[];
  strengthEdge: number;
  restEdge: number;
  /** The competition's usual advantage, even when this venue is neutral. */
  homeAdvantage: number;
  isNeutral: boolean;
}

export function startTeamRatings(): TeamRatings {
  return { teams: new Map(), homeAdvantages: new Map() };
}

/** An exhibition or an unfinished match says little about strength. */
export function showsStrength(match: Match): boolean {
  return match.stage !== "exhibition" && match.ending !== "retired";
}

export function pairTeams(
  settings: TeamSettings,
  { teams, homeAdvantages }: TeamRatings,
  fixture: Match,
  day: number,
): Pairing {
  function fatigueOf({ id, playsDayBefore }: MatchSide): number {
    return playsDayBefore || teams.get(id)?.day === day - 1 ? settings.backToBackCost : 0;
  }

  const { competitionId, neutral = false } = fixture;
  const home = termOf(teams, fixture.home.id, settings.team, day, 1);
  const away = termOf(teams, fixture.away.id, settings.team, day, -1);
  const venue = termOf(homeAdvantages, competitionId, settings.homeAdvantage, day, neutral ? 0 : 1);
  return {
    terms: [home, away, venue],
    strengthEdge: home.mean - away.mean,
    restEdge: fatigueOf(fixture.away) - fatigueOf(fixture.home),
    homeAdvantage: venue.mean,
    isNeutral: neutral,
  };
}

export function venueEdge(pairing: Pairing, share: FactorShare): number {
  return pairing.homeAdvantage * (pairing.isNeutral ? 1 - share("neutralVenue") : 1);
}

export function observeTeams(
  settings: TeamSettings,
  pairing: Pairing,
  margin: number,
  otherTerms: readonly Term[] = [],
): void {
  observeMargin([...pairing.terms, ...otherTerms], margin - pairing.restEdge, settings.noise);
}

/** A team's rating in standard deviations of the noise, which is the unit of the stacker's features. */
export function teamStrength(
  { team, noise }: TeamSettings,
  { teams }: TeamRatings,
  teamId: string,
  day: number,
): Belief {
  const { mean, variance } = beliefOn(teams.get(teamId), team, day);
  return { mean: mean / noise.deviation, variance: variance / noise.deviation ** 2 };
}
