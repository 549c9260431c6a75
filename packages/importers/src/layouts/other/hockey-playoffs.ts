import { compareText, getOrCreate, groupBy, unique } from "@brierly/shared/collections";
import type { SourceMatch } from "@brierly/shared/records/source";

const UNUSUAL_LENGTHS: Record<string, number> = {
  "1992-93": 84,
  "1993-94": 84,
  "1994-95": 48,
  "2012-13": 48,
  "2020-21": 56,
};
const FIRST_SEASON_OF_84 = "2026-27";
const PLAYOFF_MONTHS = ["04", "05", "06", "07"];
const SHORTEST_SERIES_GAMES = 3;

function teamsOf({ home, away }: SourceMatch): string[] {
  return [home.name, away.name];
}

function seasonLength(season: string): number {
  return UNUSUAL_LENGTHS[season] ?? (season >= FIRST_SEASON_OF_84 ? 84 : 82);
}

/** The games that both teams played once they had a whole season's behind them. */
function afterRegularSeason(games: readonly SourceMatch[], length: number): SourceMatch[] {
  const daysPlayed = new Map<string, Set<string>>();
  const later: SourceMatch[] = [];
  for (const game of games.toSorted((first, second) =>
    compareText(first.date ?? "", second.date ?? ""),
  )) {
    const counts = teamsOf(game).map(
      (team) => getOrCreate(daysPlayed, team, () => new Set()).add(game.date ?? "").size,
    );
    if (Math.min(...counts) > length) later.push(game);
  }
  return later;
}

/** The publisher also offers the play-offs alone: series of games, all in the spring. */
function arePlayoffsAlone(games: readonly SourceMatch[]): boolean {
  const pairings = unique(games.map((game) => teamsOf(game).sort().join()));
  const isSpring = games.every(({ date = "" }) => PLAYOFF_MONTHS.includes(date.slice(5, 7)));
  return isSpring && games.length >= SHORTEST_SERIES_GAMES * pairings.length;
}

/** The play-offs among one file's games, which no column marks. */
export function playoffsAmong(games: readonly SourceMatch[]): SourceMatch[] {
  return [...groupBy(games, ({ season = "" }) => season)].flatMap(([season, ofSeason]) =>
    arePlayoffsAlone(ofSeason) ? ofSeason : afterRegularSeason(ofSeason, seasonLength(season)),
  );
}
