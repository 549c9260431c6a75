import { basename } from "node:path";

import type { SourceCompetition, SourceMatch, SourceSide } from "@brierly/shared/records/source";
import type { TeamStatKey } from "@brierly/shared/records/stats";

import { ranges } from "../../cells/numbers";
import type { Row } from "../../tables/row";
import type { SourceFile } from "../../tables/source-file";
import { countsReader, readSourceName } from "../columns";
import type { RowReader, TableLayout } from "../layout";
import { addPeriodScores } from "../periods";
import { retrosheetTeam } from "./team-codes";

const MLB: SourceCompetition = { name: "MLB", kind: "league", timezone: "America/New_York" };
const FIELD_COUNT = 161;
const INNINGS = 9;
const OUTS_IN_INNING = 6;
const POSTSEASON_FILE = /^gl(ws|lc|dv|wc)\b/i;

/** Columns go by their numbers in the publisher's guide to its game logs. */
const GAME = { date: "1", number: "2", outs: "12" };
const AWAY = { team: "4", runs: "10", line: "20", starterId: "102", starter: "103", atBats: 22 };
const HOME = { team: "7", runs: "11", line: "21", starterId: "104", starter: "105", atBats: 50 };

const FIELDS_AFTER_AT_BATS: [TeamStatKey, number][] = [
  ["atBats", 0],
  ["hits", 1],
  ["doubles", 2],
  ["triples", 3],
  ["homeRuns", 4],
  ["hitByPitch", 8],
  ["walks", 9],
  ["strikeouts", 11],
  ["errors", 24],
];

function teamReader(file: SourceFile, fields: typeof HOME): (row: Row) => SourceSide {
  const readStats = countsReader(
    file,
    FIELDS_AFTER_AT_BATS.map(([key, offset]) => [key, String(fields.atBats + offset)]),
  );
  return (row) => ({
    score: row.number(fields.runs, ranges.score) ?? row.missing(fields.runs, null),
    stats: readStats(row),
    starter: row.id(fields.starterId)
      ? readSourceName(row, fields.starter, fields.starterId)
      : undefined,
    ...retrosheetTeam(row.name(fields.team)),
  });
}

/** `010(10)0x`: a digit an inning, brackets around ten or more, and x for one not batted. */
function readInnings(row: Row, column: string, innings: number): number[] {
  const written = Array.from(row.cell(column)?.matchAll(/\((\d+)\)|[\dx]/gi) ?? []);
  if (written.length === 0) return [];
  const runs = written.map(([mark, many]) => Number(many ?? mark) || 0);
  // A spreadsheet takes the line for a number, and drops its leading zeros.
  return [...Array.from({ length: innings - runs.length }, () => 0), ...runs];
}

function open(file: SourceFile): RowReader {
  const readHome = teamReader(file, HOME);
  const readAway = teamReader(file, AWAY);
  const stage = POSTSEASON_FILE.test(basename(file.place.path)) ? "playoff" : undefined;

  function read(row: Row): SourceMatch {
    const date = row.day(GAME.date);
    const innings = Math.ceil((row.number(GAME.outs, ranges.score) ?? 0) / OUTS_IN_INNING);
    const gameNumber = row.number(GAME.number, ranges.gameNumber) ?? 0;
    const match: SourceMatch = {
      origin: row.origin,
      source: "retrosheet",
      sportId: "baseball",
      competition: MLB,
      gameNumber: gameNumber || undefined,
      writtenRef: String(gameNumber),
      season: date.slice(0, 4),
      stage,
      date,
      status: "finished",
      ending: innings > INNINGS ? "extra-time" : undefined,
      home: readHome(row),
      away: readAway(row),
    };
    row.checkOpponents(match.home, match.away, AWAY.team);
    addPeriodScores(match, {
      home: readInnings(row, HOME.line, innings),
      away: readInnings(row, AWAY.line, innings),
    });
    return match;
  }
  return { read };
}

function headings(keywords: readonly string[]): string[] {
  const hasWeekday = /^(mon|tue|wed|thu|fri|sat|sun)/.test(keywords[2] ?? "");
  const isGameLog = keywords.length >= FIELD_COUNT && hasWeekday;
  return isGameLog ? keywords.map((_keyword, index) => String(index + 1)) : [];
}

export const retrosheet: TableLayout = {
  name: "Retrosheet game log",
  sportId: "baseball",
  columns: [GAME.date, String(FIELD_COUNT)],
  hasNoHeader: true,
  headings,
  open,
};
