import type { EventStatus } from "@brierly/shared/records/match";
import type { SourceMatch } from "@brierly/shared/records/source";

import { ranges } from "../../cells/numbers";
import type { Row } from "../../tables/row";
import type { ParquetLayout } from "../layout";
import { addPeriodScores } from "../periods";
import {
  GAME_COLUMNS,
  isLeagueGame,
  readGame,
  readTeam,
  skipOtherGame,
  teamColumns,
} from "./hoopr-game";

const QUARTERS = 4;
/** The publisher prints a list of objects: `[{'value': 30.0} {'value': 25.0}]`. */
const PERIOD_POINTS = /['"]value['"]: ?(\d{1,3})/g;

function readStatus(row: Row): EventStatus {
  const name = row.text("status_type_name") ?? "";
  if (/postponed|suspended/i.test(name)) return "postponed";
  if (/cancel/i.test(name)) return "cancelled";
  return row.flag("status_type_completed") ? "finished" : "scheduled";
}

function readPeriods(row: Row, column: string): number[] {
  const text = row.holdsValue(column) ? (row.cell(column) ?? "") : "";
  return Array.from(text.matchAll(PERIOD_POINTS), ([, points]) => Number(points));
}

function read(row: Row): SourceMatch | undefined {
  const status = readStatus(row);
  const hasPlayed = status === "finished";
  const game = readGame(row, readTeam(row, "home", hasPlayed), readTeam(row, "away", hasPlayed));
  if (row.isGood && !isLeagueGame(game)) return skipOtherGame(row, game);
  row.checkOpponents(game.home, game.away, "away_id");
  game.status = status;
  game.neutral ??= row.flag("neutral_site");
  if (row.flag("time_valid") !== false) game.startsAt = row.moment("date")?.instant;
  if (!hasPlayed) return game;
  if ((row.number("status_period", ranges.count) ?? 0) > QUARTERS) game.ending = "extra-time";
  addPeriodScores(game, {
    home: readPeriods(row, "home_linescores"),
    away: readPeriods(row, "away_linescores"),
  });
  return game;
}

export const hooprSchedule: ParquetLayout = {
  name: "hoopR NBA schedule",
  sportId: "basketball",
  columns: [
    ...GAME_COLUMNS,
    ...teamColumns("home"),
    ...teamColumns("away"),
    "status_type_completed",
  ],
  otherColumns: [
    "date",
    "time_valid",
    "neutral_site",
    "status_type_name",
    "status_period",
    "home_linescores",
    "away_linescores",
  ],
  open: () => ({ read }),
};
