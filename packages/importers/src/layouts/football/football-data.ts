import type { SourceMatch } from "@brierly/shared/records/source";
import type { TeamStatKey } from "@brierly/shared/records/stats";

import { remember } from "../../cells/remember";
import type { Row } from "../../tables/row";
import type { SourceFile } from "../../tables/source-file";
import { readScore, readStart, statsReader, withPrefix, type StatColumns } from "../columns";
import type { RowReader, TableLayout } from "../layout";
import { findCompetition } from "./competitions";
import { halvesOf } from "./play";

/** DataHub republishes football-data.co.uk, spellings and all, so the two are one source. */
export const FOOTBALL_DATA = "football-data";
export const UK_TIME = "Europe/London";

const MATCH_COLUMNS = ["Date", "HomeTeam", "AwayTeam"] as const;
const RESULT_COLUMNS = [...MATCH_COLUMNS, "FTHG", "FTAG"] as const;
const FIXTURE_HEADING = /^(date|time|hometeam|awayteam|competition|league|round|referee|venue|)$/;

const STAT_COLUMNS: StatColumns<TeamStatKey> = [
  ["shots", "S"],
  ["shotsOnTarget", "ST"],
  ["corners", "C"],
  ["fouls", "F"],
  ["yellowCards", "Y"],
  ["redCards", "R"],
  ["xg", "xG"],
];

function open(file: SourceFile): RowReader {
  const competitionNamed = remember((written) => {
    if (written !== "") return findCompetition(written);
    const { name, fromFolder } = file.defaultCompetition();
    return findCompetition(name, fromFolder);
  });
  const homeStats = statsReader(file, withPrefix("H", STAT_COLUMNS));
  const awayStats = statsReader(file, withPrefix("A", STAT_COLUMNS));
  // The publisher gives every league's times as in the UK. Without its Div, times are local.
  const timezone = file.table.has("Div") ? UK_TIME : undefined;

  function read(row: Row): SourceMatch {
    const named = row.text("Div") ?? row.text("Competition") ?? row.text("League");
    const { competition, seasonOf } = competitionNamed(named ?? "");
    const start = readStart(row, "Date", "Time");
    const score = readScore(row, "FTHG", "FTAG");
    const halves = halvesOf(readScore(row, "HTHG", "HTAG"), score);
    const home = {
      name: row.name("HomeTeam"),
      score: score?.home ?? null,
      periodScores: halves?.home,
      stats: homeStats(row),
    };
    const away = {
      name: row.name("AwayTeam"),
      score: score?.away ?? null,
      periodScores: halves?.away,
      stats: awayStats(row),
    };
    row.checkOpponents(home, away, "AwayTeam");
    return {
      origin: row.origin,
      source: FOOTBALL_DATA,
      sportId: "football",
      competition,
      season: seasonOf(start.day),
      date: start.day,
      time: start.time,
      timezone: start.time && timezone,
      startsAt: start.instant,
      status: score ? "finished" : "scheduled",
      home,
      away,
    };
  }
  return { read };
}

export const footballData: TableLayout = {
  name: "football-data.co.uk",
  sportId: "football",
  matchColumns: RESULT_COLUMNS,
  dateOrder: "day-first",
  columns: ["Div", ...MATCH_COLUMNS],
  accepts: (header) => header.hasScoresOnlyAs("FTHG"),
  open,
};

export const dataHubResults: TableLayout = {
  name: "DataHub football results",
  sportId: "football",
  matchColumns: RESULT_COLUMNS,
  columns: RESULT_COLUMNS,
  open,
};

export const dataHubFixtures: TableLayout = {
  name: "Football fixtures",
  sportId: "football",
  matchColumns: MATCH_COLUMNS,
  columns: MATCH_COLUMNS,
  // With any other column it is more likely a file in our own layout.
  accepts: (header) => header.keywords.every((keyword) => FIXTURE_HEADING.test(keyword)),
  open,
};
