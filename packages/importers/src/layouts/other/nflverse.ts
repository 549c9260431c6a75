import type { Side } from "@brierly/shared/outcomes";
import type { SourceCompetition, SourceMatch, SourceSide } from "@brierly/shared/records/source";

import { ranges } from "../../cells/numbers";
import type { Row } from "../../tables/row";
import { readSourceName, readScore, type Score } from "../columns";
import type { TableLayout } from "../layout";
import { nflTeam } from "./team-codes";

/** The publisher gives every kickoff in Eastern time. */
const NFL: SourceCompetition = { name: "NFL", kind: "league", timezone: "America/New_York" };

const PLAYOFF_ROUNDS = new Map([
  ["WC", "Wild Card"],
  ["DIV", "Divisional"],
  ["CON", "Conference Championship"],
  ["SB", "Super Bowl"],
]);

function readTeam(row: Row, side: Side, score?: Score): SourceSide {
  return {
    score: score?.[side] ?? null,
    starter: readSourceName(row, `${side}_qb_name`, `${side}_qb_id`),
    ...nflTeam(row.name(`${side}_team`)),
  };
}

function read(row: Row): SourceMatch {
  const score = readScore(row, "home_score", "away_score");
  const home = readTeam(row, "home", score);
  const away = readTeam(row, "away", score);
  row.checkOpponents(home, away, "away_team");
  const playoffRound = PLAYOFF_ROUNDS.get(row.text("game_type")?.toUpperCase() ?? "");
  const week = row.number("week", ranges.count);
  return {
    origin: row.origin,
    source: "nflverse",
    sportId: "american-football",
    competition: NFL,
    ref: row.name("game_id"),
    season: row.number("season", ranges.year)?.toString(),
    round: playoffRound ?? (week === undefined ? undefined : `Week ${week}`),
    stage: playoffRound ? "playoff" : undefined,
    date: row.day("gameday"),
    time: row.time("gametime"),
    neutral: row.choice("location", ["Home", "Neutral"]) === "Neutral",
    status: score ? "finished" : "scheduled",
    ending: score && row.flag("overtime") ? "extra-time" : undefined,
    home,
    away,
  };
}

export const nflverse: TableLayout = {
  name: "nflverse games",
  sportId: "american-football",
  matchColumns: ["gameday", "home_team", "away_team", "home_score", "away_score"],
  columns: ["game_id", "gameday", "home_team", "away_team", "home_score", "away_score"],
  open: () => ({ read }),
};
