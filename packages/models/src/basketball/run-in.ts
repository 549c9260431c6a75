import { otherSide, sides } from "@brierly/shared/outcomes";
import type { Match } from "@brierly/shared/records/match";

import { OFF_SEASON_DAYS } from "../margin/filter";
import type { PlayedMatch } from "../steps";
import { runInSettings } from "./settings";

/** A team's regular season so far. No source gives a season's length, so earlier ones do. */
interface Season {
  games: number;
  winsOverLosses: number;
  longestBefore: number;
  lastDay: number;
}

export type Seasons = Map<string, Season>;

function isLeagueGame({ competitionKind, stage }: Match): boolean {
  return competitionKind === "league" && stage === undefined;
}

function seasonOn(seasons: Seasons, teamId: string, day: number): Season {
  const last = seasons.get(teamId);
  if (last && day - last.lastDay <= OFF_SEASON_DAYS) return last;
  const longestBefore = last ? Math.max(last.games, last.longestBefore) : 0;
  return { games: 0, winsOverLosses: 0, longestBefore, lastDay: day };
}

export function recordSeasons(seasons: Seasons, match: PlayedMatch, day: number): void {
  if (!isLeagueGame(match)) return;
  for (const side of sides) {
    const season = seasonOn(seasons, match[side].id, day);
    season.games += 1;
    season.winsOverLosses += Math.sign(match[side].score - match[otherSide(side)].score);
    season.lastDay = day;
    seasons.set(match[side].id, season);
  }
}

/** In a season's last games, a team far above or below the play-off line has little to play for. */
export function pointsLostToEasingOff(
  seasons: Seasons,
  fixture: Match,
  teamId: string,
  day: number,
): number {
  const { games, winsOverLosses, longestBefore } = seasonOn(seasons, teamId, day);
  if (!isLeagueGame(fixture) || games === 0 || games >= longestBefore) return 0;
  const lateness = (games / longestBefore) ** runInSettings.steepness;
  return runInSettings.cost * lateness * Math.abs(winsOverLosses / games);
}
