import { sum } from "@brierly/shared/numbers";
import type { MatchSide } from "@brierly/shared/records/match";

import { chanceOfMissing, shareOf, type Tally } from "../ml/tally";
import { impactOf, pointsOf, type Impact, type Players } from "./players";
import { minutesPlayed, type Rosters } from "./rosters";
import { marginSettings, rosterSettings } from "./settings";

/** The players' impacts, averaged by how much each counts. An unknown line-up is an average one. */
export function lineUpImpact(players: Players, lineUp: Tally): Impact {
  const total = sum([...lineUp.values()]);
  const mean = { boxScore: 0, plusMinus: 0 };
  for (const [playerId, weight] of lineUp) {
    const impact = impactOf(players, playerId);
    mean.boxScore += (impact.boxScore * weight) / total;
    mean.plusMinus += (impact.plusMinus * weight) / total;
  }
  return mean;
}

/** Team-mates take an absent player's minutes, so the loss is what the player gave beyond them. */
export function pointsLostToAbsences(players: Players, lineUp: Tally, side: MatchSide): number {
  if (!side.absences) return 0;
  const teamLevel = pointsOf(lineUpImpact(players, lineUp));
  const costs = side.absences.map(({ playerId, status }) => {
    const aboveTeam = pointsOf(impactOf(players, playerId)) - teamLevel;
    const cost = aboveTeam * shareOf(lineUp, playerId, 1);
    return chanceOfMissing[status] * Math.max(cost, rosterSettings.leastAbsenceCost);
  });
  return sum(costs);
}

/** The part of a side's margin that is down to who played, and so not to the team's own rating. */
export function pointsFromLineUp(players: Players, rosters: Rosters, side: MatchSide): number {
  const usualMinutes = rosters.byTeam.get(side.id)?.usual ?? new Map<string, number>();
  const usual = pointsOf(lineUpImpact(players, usualMinutes));
  const actual = pointsOf(lineUpImpact(players, minutesPlayed(side) ?? usualMinutes));
  return marginSettings.lineUp.usual * usual + marginSettings.lineUp.changes * (actual - usual);
}
