import { sides } from "@brierly/shared/outcomes";
import type { Match, MatchSide } from "@brierly/shared/records/match";

import {
  observeTeams,
  pairTeams,
  startTeamRatings,
  type Pairing,
  type TeamRatings,
} from "../margin/teams";
import type { PlayedMatch } from "../steps";
import { lineUpImpact, pointsFromLineUp, pointsLostToAbsences } from "./line-ups";
import { recordPlayers, type Impact, type Players } from "./players";
import { expectedLineUp, recordRoster, startRosters, type Rosters } from "./rosters";
import { pointsLostToEasingOff, recordSeasons, type Seasons } from "./run-in";
import { marginSettings, overtimeFatigue, teamSettings } from "./settings";

export interface Ratings extends TeamRatings {
  players: Players;
  rosters: Rosters;
  seasons: Seasons;
  /** The day on which each team last played overtime. */
  overtimeDays: Map<string, number>;
}

export interface Reading {
  pairing: Pairing;
  lineUpEdge: Impact;
  injuryEdge: number;
  runInEdge: number;
  isPlayoff: boolean;
}

export function startRatings(): Ratings {
  return {
    ...startTeamRatings(),
    players: new Map(),
    rosters: startRosters(),
    seasons: new Map(),
    overtimeDays: new Map(),
  };
}

function pairWithFatigue(ratings: Ratings, fixture: Match, day: number): Pairing {
  function fatigueOf({ id }: MatchSide): number {
    const daysSince = day - (ratings.overtimeDays.get(id) ?? -Infinity);
    return daysSince <= overtimeFatigue.days ? overtimeFatigue.cost : 0;
  }

  const pairing = pairTeams(teamSettings, ratings, fixture, day);
  const restEdge = pairing.restEdge + fatigueOf(fixture.away) - fatigueOf(fixture.home);
  return { ...pairing, restEdge };
}

export function readFixture(ratings: Ratings, fixture: Match, day: number): Reading {
  const isPlayoff = fixture.stage === "playoff";

  function readSide(side: MatchSide): { impact: Impact; lostToInjury: number; easingOff: number } {
    const lineUp = expectedLineUp(ratings.rosters, side.id, isPlayoff);
    return {
      impact: lineUpImpact(ratings.players, lineUp),
      lostToInjury: pointsLostToAbsences(ratings.players, lineUp, side),
      easingOff: pointsLostToEasingOff(ratings.seasons, fixture, side.id, day),
    };
  }

  const home = readSide(fixture.home);
  const away = readSide(fixture.away);
  return {
    pairing: pairWithFatigue(ratings, fixture, day),
    lineUpEdge: {
      boxScore: home.impact.boxScore - away.impact.boxScore,
      plusMinus: home.impact.plusMinus - away.impact.plusMinus,
    },
    injuryEdge: away.lostToInjury - home.lostToInjury,
    runInEdge: away.easingOff - home.easingOff,
    isPlayoff,
  };
}

function luckyShots(kind: "threePointers" | "freeThrows", { stats }: MatchSide): number {
  const made = stats?.[`${kind}Made`];
  const attempted = stats?.[`${kind}Attempted`];
  if (made === undefined || attempted === undefined) return 0;
  const { usualRate, luck } = marginSettings[kind];
  return luck * (made - usualRate * attempted);
}

export function learnMatch(ratings: Ratings, match: PlayedMatch, day: number): void {
  function explainedPoints(side: MatchSide): number {
    const luck = 3 * luckyShots("threePointers", side) + luckyShots("freeThrows", side);
    return luck + pointsFromLineUp(ratings.players, ratings.rosters, side);
  }

  const { home, away } = match;
  const margin = home.score - away.score;
  const winBonus = marginSettings.winBonus * Math.sign(margin);
  const teamMargin = margin + winBonus - explainedPoints(home) + explainedPoints(away);
  observeTeams(teamSettings, pairWithFatigue(ratings, match, day), teamMargin);

  recordPlayers(ratings.players, match);
  recordSeasons(ratings.seasons, match, day);
  for (const side of sides) {
    recordRoster(ratings.rosters, match[side], day);
    if (match.ending === "extra-time") ratings.overtimeDays.set(match[side].id, day);
  }
}
