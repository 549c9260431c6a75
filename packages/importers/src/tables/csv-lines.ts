import Papa from "papaparse";

import { FileRefusedError } from "../reading";

/** The text is parsed this much at a time. It is also the longest that a row may be. */
const WINDOW_CHARACTERS = 16 * 1024;

export interface CsvLine {
  line: number;
  cells: string[];
  hasBrokenQuotes: boolean;
  /** Where the row starts in the text that was parsed. */
  start: number;
  length: number;
}

function withPlainLineEnds(text: string): string {
  return text.replace(/\r\r?\n|\r/g, "\n");
}

export function parseWindow(text: string, delimiter: string, firstLine: number): CsvLine[] {
  const rows: CsvLine[] = [];
  let line = firstLine;
  let start = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: "\n",
    step: ({ data, errors, meta }) => {
      rows.push({
        line,
        cells: data,
        hasBrokenQuotes: errors.length > 0,
        start,
        length: meta.cursor - start,
      });
      line += countLineEnds(text, start, meta.cursor);
      start = meta.cursor;
    },
  });
  return rows;
}

function countLineEnds(text: string, start: number, end: number): number {
  let count = 0;
  for (let from = start; from < end; count += 1) {
    from = text.indexOf("\n", from) + 1;
    if (from === 0) break;
  }
  return count;
}

export function* windowsOf(parts: Iterable<string>): Generator<string> {
  for (const part of parts) {
    for (let start = 0; start < part.length;) {
      const end = windowEnd(part, start);
      // Joined files hold byte-order marks, and the parser would drop a leading one uncounted.
      yield withPlainLineEnds(part.slice(start, end)).replaceAll("\uFEFF", "");
      start = end;
    }
  }
}

/** Never falls inside a line end of several characters. */
function windowEnd(text: string, start: number): number {
  const last = start + WINDOW_CHARACTERS - 1;
  const [lineEnd] = /^\r\r?\n/.exec(text.slice(last, last + 3)) ?? [];
  return last + (lineEnd?.length ?? 1);
}

/** Every row with its true line number, without ever holding more than a window of them. */
export function* csvLines(
  parts: Iterable<string>,
  delimiter: string,
  file: string,
): Generator<CsvLine> {
  let unfinished = "";
  let line = 1;
  for (const window of windowsOf(parts)) {
    const text = unfinished + window;
    const rows = parseWindow(text, delimiter, line);
    const cutShort = rows.pop();
    yield* unlessBroken(rows, file);
    unfinished = cutShort ? text.slice(cutShort.start) : "";
    if (cutShort && unfinished.length > WINDOW_CHARACTERS) throw brokenRow(file, cutShort);
    line = cutShort?.line ?? line;
  }
  yield* unlessBroken(parseWindow(unfinished, delimiter, line), file);
}

function unlessBroken(rows: CsvLine[], file: string): CsvLine[] {
  const broken = rows.find((row) => row.hasBrokenQuotes || row.length > WINDOW_CHARACTERS);
  if (broken) throw brokenRow(file, broken);
  return rows;
}

/** A stray quotation mark swallows the rows after it, so leaving one row out would lose more. */
function brokenRow(file: string, { line, hasBrokenQuotes }: CsvLine): FileRefusedError {
  const cause = hasBrokenQuotes
    ? "a quotation mark opens a cell and does not close it"
    : `the row is longer than ${WINDOW_CHARACTERS} characters`;
  return new FileRefusedError("unreadable", { file, row: line, cause });
}
