import Papa from "papaparse";

export type CsvCell = string | number | null | undefined;

/** A spreadsheet would run a cell that starts like this, so it gets an apostrophe in front. */
const FORMULA_START = /^[=+\-@\t\r]/;

/** One line for each row, in which text stays text. */
export function csvLines(rows: CsvCell[][]): string {
  if (rows.length === 0) return "";
  return `${Papa.unparse(rows, { escapeFormulae: FORMULA_START, newline: "\n" })}\n`;
}
