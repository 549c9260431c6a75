import { sides } from "@brierly/shared/outcomes";
import type { Match, MatchSide } from "@brierly/shared/records/match";

import { predictMargin, type Term } from "../margin/filter";
import {
  observeTeams,
  pairTeams,
  startTeamRatings,
  type Pairing,
  type TeamRatings,
} from "../margin/teams";
import type { PlayedMatch } from "../steps";
import type { TeamSportSettings } from "./settings";
import { marginLostToAbsences, recordSquad, type Squads } from "./squads";
import {
  NO_STARTER,
  observeDuels,
  readStarter,
  recordStart,
  starterTerms,
  startStarters,
  type StarterReading,
  type Starters,
} from "./starters";

export interface Ratings extends TeamRatings {
  starters: Starters;
  squads: Squads;
}

export interface Reading {
  pairing: Pairing;
  starterEdge: number;
  injuryEdge: number;
}

export function startRatings(): Ratings {
  return { ...startTeamRatings(), starters: startStarters(), squads: new Map() };
}

export function readFixture(
  settings: TeamSportSettings,
  ratings: Ratings,
  fixture: Match,
  day: number,
): Reading {
  function readSide(side: MatchSide): StarterReading {
    const { value, lostToInjury } = settings.starter
      ? readStarter(settings.starter, ratings.starters, side, day)
      : NO_STARTER;
    const lostInSquad = marginLostToAbsences(settings, ratings.squads, side);
    return { value, lostToInjury: lostToInjury + lostInSquad };
  }

  const home = readSide(fixture.home);
  const away = readSide(fixture.away);
  return {
    pairing: pairTeams(settings, ratings, fixture, day),
    starterEdge: home.value - away.value,
    injuryEdge: away.lostToInjury - home.lostToInjury,
  };
}

/** The starters who take a share of the team's result, which those rated by duels do not. */
function startersInMargin(
  { starter }: TeamSportSettings,
  { starters }: Ratings,
  { home, away }: Match,
  day: number,
): Term[] {
  if (!starter || starter.duel) return [];
  return [
    ...starterTerms(starter, starters, home, day, 1),
    ...starterTerms(starter, starters, away, day, -1),
  ];
}

export function learnMatch(
  settings: TeamSportSettings,
  ratings: Ratings,
  match: PlayedMatch,
  day: number,
): void {
  const { pairing, starterEdge, injuryEdge } = readFixture(settings, ratings, match, day);
  const margin = settings.deservedMargin?.(match) ?? match.home.score - match.away.score;
  const ratedStarters = startersInMargin(settings, ratings, match, day);
  const explainedElsewhere = injuryEdge + starterEdge - predictMargin(ratedStarters).mean;
  observeTeams(settings, pairing, margin - explainedElsewhere, ratedStarters);

  const { starter } = settings;
  if (starter?.duel) observeDuels(starter, starter.duel, ratings.starters, match, day);
  for (const side of sides) {
    recordSquad(ratings.squads, match[side]);
    if (starter) recordStart(starter, ratings.starters, match[side], day);
  }
}
