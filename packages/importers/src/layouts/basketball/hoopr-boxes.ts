import { sides } from "@brierly/shared/outcomes";
import type { SourceMatch, SourceName, SourceSide } from "@brierly/shared/records/source";
import type { PlayerStatKey, TeamStatKey } from "@brierly/shared/records/stats";

import { ranges } from "../../cells/numbers";
import type { Row } from "../../tables/row";
import { statsReader, type StatColumns } from "../columns";
import type { ParquetLayout } from "../layout";
import { addPlayerLine } from "../player-lines";
import {
  GAME_COLUMNS,
  isLeagueGame,
  readGame,
  readTeam,
  skipOtherGame,
  teamColumns,
} from "./hoopr-game";

/** The team boxes of this season count only the turnovers charged to no player. */
const SEASON_OF_WRONG_TURNOVERS = 2018;

const BOX_COLUMNS = [...GAME_COLUMNS, ...teamColumns("team"), ...teamColumns("opponent_team")];

const SHARED_STATS: StatColumns<TeamStatKey & PlayerStatKey> = [
  ["fieldGoalsMade", "field_goals_made"],
  ["fieldGoalsAttempted", "field_goals_attempted"],
  ["threePointersMade", "three_point_field_goals_made"],
  ["threePointersAttempted", "three_point_field_goals_attempted"],
  ["freeThrowsMade", "free_throws_made"],
  ["freeThrowsAttempted", "free_throws_attempted"],
  ["offensiveRebounds", "offensive_rebounds"],
  ["defensiveRebounds", "defensive_rebounds"],
  ["assists", "assists"],
  ["steals", "steals"],
  ["blocks", "blocks"],
  ["fouls", "fouls"],
];

const PLAYER_STATS: StatColumns<PlayerStatKey> = [
  ["minutes", "minutes"],
  ["points", "points"],
  ["plusMinus", "plus_minus"],
  ["turnovers", "turnovers"],
  ...SHARED_STATS,
];

/** Gathers the rows of each game, in whatever order they come. */
class Games {
  private readonly byId = new Map<string | undefined, SourceMatch | null>();

  /** The row's team within its game; undefined for a bad row or a game that is left out. */
  teamOf(row: Row, sideColumn: string): SourceSide | undefined {
    const side = row.choice(sideColumn, sides) ?? row.missing(sideColumn, "home");
    const id = row.id("game_id");
    if (!this.byId.has(id)) this.add(row, side === "home");
    const team = this.byId.get(id)?.[side];
    if (team && team.sourceId !== row.id("team_id")) {
      row.reject("team_id", `another row of this game has ${team.name} as the ${side} team`);
    }
    return row.isGood ? team : undefined;
  }

  all(): SourceMatch[] {
    return [...this.byId.values()].filter((game) => game !== null);
  }

  private add(row: Row, isHome: boolean): void {
    const team = readTeam(row, "team", true);
    const opponent = readTeam(row, "opponent_team", true);
    const game = isHome ? readGame(row, team, opponent) : readGame(row, opponent, team);
    row.checkOpponents(team, opponent, "opponent_team_id");
    if (!row.isGood) return;
    this.byId.set(game.ref, isLeagueGame(game) ? game : null);
    if (!isLeagueGame(game)) skipOtherGame(row, game);
  }
}

function hasWrongTeamTurnovers(row: Row): boolean {
  return row.number("season", ranges.year) === SEASON_OF_WRONG_TURNOVERS;
}

function readTeamTurnovers(row: Row): number | undefined {
  if (hasWrongTeamTurnovers(row)) return undefined;
  // Where the total was not kept it is 0, and only the players' turnovers are known.
  return row.number("total_turnovers", ranges.count) || row.number("turnovers", ranges.count);
}

export const hooprTeamBox: ParquetLayout = {
  name: "hoopR NBA team box",
  sportId: "basketball",
  columns: [...BOX_COLUMNS, "team_home_away"],
  otherColumns: ["turnovers", "total_turnovers", ...SHARED_STATS.map(([, column]) => column)],
  open(file) {
    const games = new Games();
    const readStats = statsReader<TeamStatKey>(file, SHARED_STATS);

    function read(row: Row): undefined {
      const stats = readStats(row);
      const turnovers = readTeamTurnovers(row);
      const team = games.teamOf(row, "team_home_away");
      if (team) team.stats = turnovers === undefined ? stats : { ...stats, turnovers };
    }
    return { read, finish: () => games.all() };
  },
};

/** One object for each player, who has some eighty rows a season. */
function playerReader(): (row: Row) => SourceName {
  const players = new Map<string, SourceName>();
  return (row) => {
    const name = row.name("athlete_display_name");
    const sourceId = row.id("athlete_id");
    const position = row.text("athlete_position_abbreviation");
    const known = players.get(name);
    if (known && known.sourceId === sourceId && known.position === position) return known;
    const player = { name, sourceId, position };
    players.set(name, player);
    return player;
  };
}

export const hooprPlayerBox: ParquetLayout = {
  name: "hoopR NBA player box",
  sportId: "basketball",
  columns: [...BOX_COLUMNS, "home_away", "athlete_id", "athlete_display_name"],
  otherColumns: ["athlete_position_abbreviation", ...PLAYER_STATS.map(([, column]) => column)],
  open(file) {
    const games = new Games();
    const readStats = statsReader(file, PLAYER_STATS);
    const readPlayer = playerReader();

    function read(row: Row): undefined {
      const stats = readStats(row);
      // Those who did not play have no figures, and a game whose box was lost has only zeros.
      if (!stats || !(stats.minutes || Object.values(stats).some(Boolean))) return;
      const player = readPlayer(row);
      const team = games.teamOf(row, "home_away");
      if (!team) return;
      addPlayerLine(team, { player, stats }, row, "athlete_id");
      if (row.isGood && hasWrongTeamTurnovers(row)) {
        team.stats = { turnovers: (team.stats?.turnovers ?? 0) + (stats.turnovers ?? 0) };
      }
    }
    return { read, finish: () => games.all() };
  },
};
