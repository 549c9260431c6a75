import { clamp, sum } from "@brierly/shared/numbers";
import type { MatchSide } from "@brierly/shared/records/match";

import type { PlayedMatch } from "../steps";
import { marginSettings } from "./settings";

/** A win in straight sets takes about 65% of the games. */
const GAME_LEAD_PER_SET_LEAD = 0.3;

export interface ServePoints {
  played: number;
  won: number;
}

/** Null when the source has no serve statistics. */
export function servePointsOf({ stats = {} }: MatchSide): ServePoints | null {
  const { servePoints, firstServePointsWon, secondServePointsWon } = stats;
  if (!servePoints || firstServePointsWon === undefined || secondServePointsWon === undefined) {
    return null;
  }
  const won = clamp(firstServePointsWon + secondServePointsWon, 0, servePoints);
  return { played: servePoints, won };
}

/** The share won, less a half. */
function leadOf(won: number, lost: number): number {
  return won === lost ? 0 : (won - lost) / (2 * (won + lost));
}

export function gamesWon({ periodScores = [] }: MatchSide): number {
  return sum(periodScores);
}

function gameLead({ home, away }: PlayedMatch): number {
  const homeGames = gamesWon(home);
  const awayGames = gamesWon(away);
  if (homeGames + awayGames > 0) return leadOf(homeGames, awayGames);
  return GAME_LEAD_PER_SET_LEAD * leadOf(home.score, away.score);
}

/** How far the first player outplayed the second: by points, else by games, else by sets. */
export function marginOf(match: PlayedMatch): number {
  const { withPoints, withoutPoints } = marginSettings;
  const home = servePointsOf(match.home);
  const away = servePointsOf(match.away);
  if (!home || !away) return withoutPoints.games * gameLead(match);

  const pointLead = leadOf(home.won + away.played - away.won, away.won + home.played - home.won);
  return withPoints.points * pointLead + withPoints.games * gameLead(match);
}
