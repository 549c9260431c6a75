import { sides } from "@brierly/shared/outcomes";
import type { SourceCompetition, SourceMatch, SourceSide } from "@brierly/shared/records/source";

import { valueAt } from "../../tables/json-table";
import type { Row } from "../../tables/row";
import type { SourceFile } from "../../tables/source-file";
import { readScore, readSides } from "../columns";
import type { JsonLayout, RowReader } from "../layout";
import { splitSeason } from "../seasons";
import { findCompetition } from "./competitions";
import { halvesOf } from "./play";

/** Stands for a side that an earlier round has yet to decide. */
const UNDECIDED = "N.N.";
/** Continental cups add the country to a club's name, as in "Celtic FC (SCO)". */
const COUNTRY = / \([A-Z]{3}\)$/;

function dropCountry(side: SourceSide): void {
  if (!COUNTRY.test(side.name)) return;
  side.written = side.name;
  side.name = side.name.replace(COUNTRY, "");
}

function unplayedStatus(row: Row): SourceMatch["status"] {
  const status = row.text("status") ?? "";
  if (/^postponed/i.test(status)) return "postponed";
  return /^(cancel|abandon)/i.test(status) ? "cancelled" : "scheduled";
}

function addResult(row: Row, match: SourceMatch): void {
  const fullTime =
    readScore(row, "score.ft.0", "score.ft.1") ?? readScore(row, "score.0", "score.1");
  const extraTime = readScore(row, "score.et.0", "score.et.1");
  const penalties = readScore(row, "score.p.0", "score.p.1");
  const halves = halvesOf(readScore(row, "score.ht.0", "score.ht.1"), fullTime);
  const final = extraTime ?? fullTime;
  match.status = final ? "finished" : unplayedStatus(row);
  if (!final) {
    const unread = ["score", "score.ft"].find((column) => row.holdsValue(column));
    if (unread) row.reject(unread, "a score is a pair such as [2, 1]");
    return;
  }
  for (const side of sides) {
    match[side].score = final[side];
    match[side].periodScores = halves?.[side];
    if (extraTime) match[side].regulationScore = fullTime?.[side];
  }
  if (extraTime) match.ending = "extra-time";
  if (penalties) {
    match.ending = "shootout";
    match.winner = penalties.home > penalties.away ? "home" : "away";
  }
}

function readMatch(
  row: Row,
  competition: SourceCompetition,
  season?: string,
): SourceMatch | undefined {
  if (row.text("team1") === UNDECIDED || row.text("team2") === UNDECIDED) {
    return row.skip("its teams are yet to be decided");
  }
  const round = row.text("round");
  const isPlayoff = competition.kind === "league" && /final|play-?off/i.test(round ?? "");
  const match: SourceMatch = {
    origin: row.origin,
    source: "openfootball",
    sportId: "football",
    competition,
    season,
    round,
    stage: isPlayoff ? "playoff" : undefined,
    date: row.day("date"),
    time: row.time("time"),
    ...readSides(row, ["team1", "team2"]),
  };
  addResult(row, match);
  for (const side of sides) dropCountry(match[side]);
  return match;
}

function open(file: SourceFile, writtenTitle: unknown): RowReader {
  const title = typeof writtenTitle === "string" ? file.parseName(writtenTitle) : "";
  const hasTitle = typeof title === "string" && title !== "";
  const written: SourceCompetition = hasTitle ? { name: title } : file.defaultCompetition();
  const { name, season } = splitSeason(written.name);
  const { competition } = findCompetition(name, written.fromFolder);
  return { read: (row) => readMatch(row, competition, season) };
}

export const openfootball: JsonLayout = (document) => {
  const items = valueAt(document, "matches");
  if (!Array.isArray(items)) return undefined;
  const title = valueAt(document, "name");
  return {
    items,
    layout: {
      name: "openfootball",
      sportId: "football",
      matchColumns: ["date", "team1", "team2", "score.ft.0", "score.ft.1"],
      open: (file) => open(file, title),
    },
  };
};
