import type { SourceMatch } from "@brierly/shared/records/source";
import type { TeamStatKey } from "@brierly/shared/records/stats";

import { remember } from "../../cells/remember";
import type { Row } from "../../tables/row";
import type { SourceFile } from "../../tables/source-file";
import { readSides, statsReader, type StatsReader } from "../columns";
import type { RowReader, TableLayout } from "../layout";
import { findCompetition } from "./competitions";

const EXPELLED = { team: "Reus Deportiu", from: "2019-01-19", to: "2019-06-30" };

function isForfeit({ date = "", home, away }: SourceMatch): boolean {
  const hasExpelledTeam = home.name === EXPELLED.team || away.name === EXPELLED.team;
  return hasExpelledTeam && date >= EXPELLED.from && date <= EXPELLED.to;
}

function expectedGoals(file: SourceFile, team: 1 | 2): StatsReader<TeamStatKey> {
  return statsReader(file, [
    ["xg", `xg${team}`],
    ["nonShotXg", `nsxg${team}`],
  ]);
}

function open(file: SourceFile): RowReader {
  const competitionNamed = remember(findCompetition);
  const homeStats = expectedGoals(file, 1);
  const awayStats = expectedGoals(file, 2);

  function read(row: Row): SourceMatch | undefined {
    const { competition, seasonOf } = competitionNamed(row.name("league"));
    const date = row.day("date");
    const match: SourceMatch = {
      origin: row.origin,
      source: "fivethirtyeight",
      sportId: "football",
      competition,
      season: seasonOf(date),
      date,
      ...readSides(row, ["team1", "team2"], ["score1", "score2"]),
    };
    match.home.stats = homeStats(row);
    match.away.stats = awayStats(row);
    return isForfeit(match) ? row.skip(`${EXPELLED.team} forfeited this match unplayed`) : match;
  }
  return { read };
}

/** Only results and expected goals are read, never the publisher's ratings or forecasts. */
export const spi: TableLayout = {
  name: "FiveThirtyEight SPI matches",
  sportId: "football",
  matchColumns: ["date", "team1", "team2", "score1", "score2"],
  columns: ["date", "league", "team1", "team2", "score1", "score2"],
  open,
};
