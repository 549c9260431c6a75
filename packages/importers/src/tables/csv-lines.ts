import Papa from "papaparse";

import { FileRefusedError } from "../reading";

/** The text is parsed this much at a time. It is also the longest that a row may be. */
export const WINDOW_CHARACTERS = 64 * 1024;

export interface CsvLine {
  line: number;
  cells: string[];
  hasBrokenQuotes: boolean;
  /** Where the row starts in the text that was parsed. */
  start: number;
}

export function withPlainLineEnds(text: string): string {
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
      rows.push({ line, cells: data, hasBrokenQuotes: errors.length > 0, start });
      line += countLineEnds(text, start, meta.cursor);
      start = meta.cursor;
    },
  });
  return rows;
}

export function countLineEnds(text: string, start: number, end: number): number {
  let count = 0;
  for (let from = start; from < end; count += 1) {
    from = text.indexOf("\n", from) + 1;
    if (from === 0) break;
  }
  return count;
}

/** Every row with its true line number, without ever holding more than a window of them. */
export function* csvLines(text: string, delimiter: string, file: string): Generator<CsvLine> {
  let unfinished = "";
  let line = 1;
  for (let start = 0; start < text.length;) {
    const end = windowEnd(text, start);
    // Joined files hold byte-order marks, and the parser would drop a leading one uncounted.
    const window = unfinished + withPlainLineEnds(text.slice(start, end)).replaceAll("\uFEFF", "");
    const rows = parseWindow(window, delimiter, line);
    const cutShort = end < text.length ? rows.pop() : undefined;
    for (const row of rows) {
      if (row.hasBrokenQuotes) throw brokenRow(file, row);
      yield row;
    }
    unfinished = cutShort ? window.slice(cutShort.start) : "";
    if (cutShort && unfinished.length > WINDOW_CHARACTERS) throw brokenRow(file, cutShort);
    line = cutShort?.line ?? line;
    start = end;
  }
}

/** Never falls inside a line end of several characters. */
function windowEnd(text: string, start: number): number {
  const end = start + WINDOW_CHARACTERS;
  const [lineEnd = " "] = /^\r\r?\n/.exec(text.slice(end - 1, end + 2)) ?? [];
  return end - 1 + lineEnd.length;
}

/** A stray quotation mark swallows the rows after it, so leaving one row out would lose more. */
function brokenRow(file: string, { line, hasBrokenQuotes }: CsvLine): FileRefusedError {
  const cause = hasBrokenQuotes
    ? "a quotation mark opens a cell and does not close it"
    : `the row is longer than ${WINDOW_CHARACTERS} characters`;
  return new FileRefusedError("unreadable", { file, row: line, cause });
}
