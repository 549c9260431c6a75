import { sides } from "@brierly/shared/outcomes";
import type { Ending } from "@brierly/shared/records/match";
import { foldName } from "@brierly/shared/records/names";
import type { SourceCompetition, SourceMatch } from "@brierly/shared/records/source";

import { quote } from "../../cells/text";
import type { Row } from "../../tables/row";
import { readSides } from "../columns";
import type { RowReader, TableLayout } from "../layout";
import { seasonOfDay } from "../seasons";
import { playoffsAmong } from "./hockey-playoffs";

/** The publisher gives every start in Eastern time. */
const NHL: SourceCompetition = { name: "NHL", kind: "league", timezone: "America/New_York" };
/** These play-offs were held in two cities, which the publisher does not mark. */
const BUBBLE = { from: "2020-08-01", to: "2020-09-28" };
/** An empty heading, or what scripts and spreadsheets put in its place. */
const UNNAMED = /^(unnamed|column|x)?\d*$/;

/** Each club's later names. Utah took over the Coyotes' players, so it carries on their record. */
const RENAMED: [first: string, later: string][] = [
  ["Mighty Ducks of Anaheim", "Anaheim Ducks"],
  ["Atlanta Thrashers", "Winnipeg Jets"],
  ["Hartford Whalers", "Carolina Hurricanes"],
  ["Minnesota North Stars", "Dallas Stars"],
  ["Quebec Nordiques", "Colorado Avalanche"],
  ["Phoenix Coyotes", "Arizona Coyotes"],
  ["Phoenix Coyotes", "Utah Hockey Club"],
  ["Phoenix Coyotes", "Utah Mammoth"],
];
const firstNames = new Map(RENAMED.map(([first, later]) => [foldName(later), foldName(first)]));

/** Both goal columns are headed G, the visitor's first, and the next one has no heading. */
function headings(keywords: readonly string[]): string[] {
  const named = keywords.map((keyword, index) =>
    /^g\d?$/.test(keyword) ? `${keywords[index - 1]} G` : keyword,
  );
  return named.map((heading, index) =>
    named[index - 1] === "home G" && UNNAMED.test(heading) ? "OT" : heading,
  );
}

function readEnding(row: Row): Ending | undefined {
  const text = row.cell("OT");
  if (text === undefined) return undefined;
  if (/^SO$/i.test(text)) return "shootout";
  return /^\d?OT$/i.test(text) ? "extra-time" : row.reject("OT", `${quote(text)} is not OT or SO`);
}

function readGame(row: Row): SourceMatch {
  const date = row.day("Date");
  const inBubble = date >= BUBBLE.from && date <= BUBBLE.to;
  const match: SourceMatch = {
    origin: row.origin,
    source: "hockey-reference",
    sportId: "ice-hockey",
    competition: NHL,
    season: seasonOfDay(date, inBubble ? "10-01" : "08-01"),
    date,
    time: row.time("Time"),
    neutral: inBubble,
    stage: inBubble ? "playoff" : undefined,
    ending: readEnding(row),
    ...readSides(row, ["Home", "Visitor"], ["Home G", "Visitor G"]),
  };
  const losersGoals = Math.min(match.home.score ?? 0, match.away.score ?? 0);
  for (const side of sides) {
    const name = row.file.foldName(match[side].name);
    match[side].sourceId = firstNames.get(name) ?? name;
    if (match.ending && match.status === "finished") match[side].regulationScore = losersGoals;
  }
  row.checkOpponents(match.home, match.away, "Visitor");
  return match;
}

function open(): RowReader {
  const games: SourceMatch[] = [];
  return {
    read(row) {
      const game = readGame(row);
      if (row.isGood) games.push(game);
      return undefined;
    },
    finish() {
      for (const game of playoffsAmong(games)) game.stage = "playoff";
      return games;
    },
  };
}

export const hockeyReference: TableLayout = {
  name: "Hockey-Reference games",
  sportId: "ice-hockey",
  matchColumns: ["Date", "Home", "Visitor", "Home G", "Visitor G"],
  columns: ["Date", "Visitor", "Visitor G", "Home", "Home G"],
  headings,
  open,
};
