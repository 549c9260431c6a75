import { sum } from "@brierly/shared/numbers";
import { otherSide, type Side } from "@brierly/shared/outcomes";
import type { Match, MatchSide } from "@brierly/shared/records/match";
import type { TeamStats } from "@brierly/shared/records/stats";
import { basketball } from "@brierly/shared/sports/basketball";

export const PLAYERS_ON_COURT = 5;
export const OVERTIME_MINUTES = 5;
export const GAME_MINUTES = 48;

/** Ratings are points for each 100 possessions; pace is possessions for each 48 minutes. */
export interface Efficiency {
  games: number;
  pace: number;
  offensiveRating: number;
  defensiveRating: number;
  netRating: number;
}

export interface ShootingLine {
  points?: number;
  fieldGoalsAttempted?: number;
  freeThrowsAttempted?: number;
}

function ownPossessions(own: TeamStats = {}, opponent: TeamStats = {}): number | null {
  const { fieldGoalsAttempted, fieldGoalsMade, freeThrowsAttempted } = own;
  const { offensiveRebounds, turnovers } = own;
  if (fieldGoalsAttempted === undefined || fieldGoalsMade === undefined) return null;
  if (freeThrowsAttempted === undefined || turnovers === undefined) return null;
  if (offensiveRebounds === undefined || opponent.defensiveRebounds === undefined) return null;

  const rebounds = Math.max(1, offensiveRebounds + opponent.defensiveRebounds);
  const missesRegained = (offensiveRebounds / rebounds) * (fieldGoalsAttempted - fieldGoalsMade);
  return fieldGoalsAttempted + 0.4 * freeThrowsAttempted - 1.07 * missesRegained + turnovers;
}

/** Each side's possessions in a game, as the mean of the two estimates. Null without box scores. */
export function possessionsOf({ home, away }: Pick<Match, Side>): number | null {
  const homeEstimate = ownPossessions(home.stats, away.stats);
  const awayEstimate = ownPossessions(away.stats, home.stats);
  if (homeEstimate === null || awayEstimate === null) return null;
  const possessions = (homeEstimate + awayEstimate) / 2;
  return possessions > 0 ? possessions : null;
}

export function playerMinutesOf({ players = [] }: MatchSide): number {
  return sum(players.map(({ stats }) => stats.minutes ?? 0));
}

/** Sources show overtime in different ways: by its periods, the players' minutes or the ending. */
export function gameMinutesOf({ home, ending }: Match): number {
  const overtimes = Math.max(
    (home.periodScores?.length ?? 0) - basketball.periods.count,
    Math.round((playerMinutesOf(home) / PLAYERS_ON_COURT - GAME_MINUTES) / OVERTIME_MINUTES),
    ending === "extra-time" ? 1 : 0,
  );
  return GAME_MINUTES + overtimes * OVERTIME_MINUTES;
}

/** A team's figures over those of its games that have box scores; null when none has. */
export function efficiencyOf(teamId: string, ownMatches: readonly Match[]): Efficiency | null {
  const total = { games: 0, possessions: 0, minutes: 0, scored: 0, conceded: 0 };
  for (const match of ownMatches) {
    const possessions = possessionsOf(match);
    if (possessions === null) continue;
    const side = match.home.id === teamId ? "home" : "away";
    total.games += 1;
    total.possessions += possessions;
    total.minutes += gameMinutesOf(match);
    total.scored += match[side].score ?? 0;
    total.conceded += match[otherSide(side)].score ?? 0;
  }
  if (total.games === 0) return null;

  const offensiveRating = (100 * total.scored) / total.possessions;
  const defensiveRating = (100 * total.conceded) / total.possessions;
  return {
    games: total.games,
    pace: (GAME_MINUTES * total.possessions) / total.minutes,
    offensiveRating,
    defensiveRating,
    netRating: offensiveRating - defensiveRating,
  };
}

/** True shooting, as a fraction, over the lines that have all three figures. Null without a shot. */
export function trueShooting(lines: readonly ShootingLine[]): number | null {
  let scored = 0;
  let attempts = 0;
  for (const { points, fieldGoalsAttempted, freeThrowsAttempted } of lines) {
    if (points === undefined) continue;
    if (fieldGoalsAttempted === undefined || freeThrowsAttempted === undefined) continue;
    scored += points;
    attempts += fieldGoalsAttempted + 0.44 * freeThrowsAttempted;
  }
  return attempts > 0 ? scored / (2 * attempts) : null;
}
