import type { Match } from "@brierly/shared/records/match";

import type { FactorShare } from "../../ml/explanation";
import { goalRate, type GoalRates } from "../score-grid";
import { termsOf, type Terms } from "./goal-filter";
import { fastSettings, meetingOf, slowSettings, type FootballRatings } from "./ratings";
import { absenceCost } from "./squads";

/** In logarithms of goals. An edge is the home side's log rate less the away side's. */
interface View {
  usualScoring: number;
  /** How far these two teams raise both sides' goals above the competition's usual level. */
  openness: number;
  homeEdge: number;
  teamEdge: number;
  leagueEdge: number;
}

export interface FootballReading extends View {
  neutral: boolean;
  /** What recent chances add to the edge that goals alone give. */
  chanceEdge: number;
  injuryEdge: number;
}

function viewOf(terms: Terms): View {
  const { home, away } = terms.teams;
  return {
    usualScoring: terms.scoring.mean,
    openness: (home.attack - home.defence + (away.attack - away.defence)) / 2,
    homeEdge: terms.home.mean + terms.sharedHome.mean,
    teamEdge: home.attack + home.defence - (away.attack + away.defence),
    leagueEdge: terms.leagues ? terms.leagues.home.mean - terms.leagues.away.mean : 0,
  };
}

/** The mean of the two filters' views, split into the terms that a member is shown. */
export function readFixture(
  ratings: FootballRatings,
  fixture: Match,
  day: number,
): FootballReading {
  const meeting = meetingOf(ratings, fixture, day);
  const slow = viewOf(termsOf(ratings.slow, meeting, slowSettings));
  const fast = viewOf(termsOf(ratings.fast, meeting, fastSettings));

  // Where no statistics are kept, both filters read goals, and nothing is put down to chances.
  const competitionIds = [meeting.competitionId, meeting.home.leagueId, meeting.away.leagueId];
  const hasChances = competitionIds.some((id) => id !== null && ratings.conversions.has(id));
  const chanceEdge = hasChances ? (fast.teamEdge - slow.teamEdge) / 2 : 0;

  return {
    usualScoring: (slow.usualScoring + fast.usualScoring) / 2,
    openness: (slow.openness + fast.openness) / 2,
    homeEdge: (slow.homeEdge + fast.homeEdge) / 2,
    teamEdge: (slow.teamEdge + fast.teamEdge) / 2 - chanceEdge,
    leagueEdge: (slow.leagueEdge + fast.leagueEdge) / 2,
    neutral: meeting.neutral,
    chanceEdge,
    injuryEdge:
      absenceCost(ratings.squads, fixture.away) - absenceCost(ratings.squads, fixture.home),
  };
}

/** 1 at the home side's ground, and 0 once a neutral venue is counted in full. */
export function atHome(reading: FootballReading, share: FactorShare): number {
  return reading.neutral ? 1 - share("neutralVenue") : 1;
}

export function ratesOf(reading: FootballReading, share: FactorShare): GoalRates {
  const level = reading.usualScoring + reading.openness * share("scoringLevel");
  const edge =
    reading.homeEdge * atHome(reading, share) +
    reading.teamEdge * share("strength") +
    reading.chanceEdge * share("chanceQuality") +
    reading.leagueEdge * share("leagueStrength") +
    reading.injuryEdge * share("injuries");
  return { home: goalRate(level + edge / 2), away: goalRate(level - edge / 2) };
}
