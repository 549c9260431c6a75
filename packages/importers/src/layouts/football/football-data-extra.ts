import type { SourceMatch } from "@brierly/shared/records/source";

import { remember } from "../../cells/remember";
import type { Row } from "../../tables/row";
import { readSides } from "../columns";
import type { TableLayout } from "../layout";
import { tidySeason } from "../seasons";
import { findCompetition, type FootballCompetition } from "./competitions";
import { FOOTBALL_DATA, UK_TIME } from "./football-data";

/** Half the limit each, so that the two make one name. */
const PART_CHARACTERS = 59;

function readMatch(row: Row, competitionNamed: (name: string) => FootballCompetition): SourceMatch {
  const [country, league] = ["Country", "League"].map(
    (column) => row.text(column, PART_CHARACTERS) ?? row.missing(column, ""),
  );
  const season = row.text("Season");
  const time = row.time("Time");
  return {
    origin: row.origin,
    source: FOOTBALL_DATA,
    sportId: "football",
    competition: competitionNamed(`${country} ${league}`).competition,
    season: season && tidySeason(season),
    date: row.day("Date"),
    time,
    timezone: time && UK_TIME,
    ...readSides(row, ["Home", "Away"], ["HG", "AG"]),
  };
}

export const footballDataExtra: TableLayout = {
  name: "football-data.co.uk extra leagues",
  sportId: "football",
  matchColumns: ["Date", "Home", "Away", "HG", "AG"],
  dateOrder: "day-first",
  columns: ["Country", "League", "Date", "Home", "Away"],
  accepts: (header) =>
    header.has("HG") || (header.indexOf("Country") === 0 && header.hasScoresOnlyAs("HG")),
  open() {
    const competitionNamed = remember(findCompetition);
    return { read: (row) => readMatch(row, competitionNamed) };
  },
};
