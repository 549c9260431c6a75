import { compareText, groupBy, unique } from "@brierly/shared/collections";
import type { SourceMatch } from "@brierly/shared/records/source";

const SHORTEST_SEASON_GAMES = 48;
const PLAYOFF_MONTHS = ["04", "05", "06", "07"];
const SHORTEST_SERIES_GAMES = 3;

function teamsOf({ home, away }: SourceMatch): string[] {
  return [home.name, away.name];
}

/** A regular season ends with every club level on games, and they never are once most drop out. */
function afterRegularSeason(season: readonly SourceMatch[]): SourceMatch[] {
  const games = season.toSorted((first, second) =>
    compareText(first.date ?? "", second.date ?? ""),
  );
  const teamCount = unique(games.flatMap(teamsOf)).length;
  const played = new Map<string, number>();
  let most = 0;
  let regularGames = games.length;
  for (const [index, game] of games.entries()) {
    for (const team of teamsOf(game)) {
      const count = (played.get(team) ?? 0) + 1;
      played.set(team, count);
      most = Math.max(most, count);
    }
    const areLevel = most * teamCount === 2 * (index + 1);
    if (areLevel && most >= SHORTEST_SEASON_GAMES) regularGames = index + 1;
  }
  return games.slice(regularGames);
}

/** The publisher also offers the play-offs alone: series of games, all in the spring. */
function arePlayoffsAlone(games: readonly SourceMatch[]): boolean {
  const pairings = unique(games.map((game) => teamsOf(game).sort().join()));
  const isSpring = games.every(({ date = "" }) => PLAYOFF_MONTHS.includes(date.slice(5, 7)));
  return isSpring && games.length >= SHORTEST_SERIES_GAMES * pairings.length;
}

/** The play-offs among one file's games, which no column marks. */
export function playoffsAmong(games: readonly SourceMatch[]): SourceMatch[] {
  const seasons = [...groupBy(games, ({ season }) => season).values()];
  return seasons.flatMap((season) =>
    arePlayoffsAlone(season) ? season : afterRegularSeason(season),
  );
}
