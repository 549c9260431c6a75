import { rememberByColumn } from "../cells/remember";
import { quote } from "../cells/text";
import type { TableLayout } from "../layouts/layout";
import { FileRefusedError } from "../reading";
import type { Text } from "../text-parts";
import { csvLines, parseWindow, windowsOf, type CsvLine } from "./csv-lines";
import { describeNearMiss, recognise, type Recognised } from "./header";
import type { RawRow, Table } from "./table";

const DELIMITERS = [",", ";", "\t", "|"];
const ROWS_SEARCHED_FOR_HEADER = 30;
const SPARE_CELLS =
  "the row has more cells than the header; put quotes around a separator in a cell";

interface Candidate extends CsvLine {
  delimiter: string;
}

class CsvRow implements RawRow {
  constructor(
    readonly line: number,
    readonly fault: string | undefined,
    private readonly cells: string[],
    private readonly indexOf: (column: string) => number,
  ) {}

  cell(column: string): string {
    const index = this.indexOf(column);
    return index < 0 ? "" : (this.cells[index] ?? "");
  }
}

/** The separator and the header's line are those under which a layout knows the headings. */
export function openCsv(text: Text, file: string, layouts: readonly TableLayout[]): Table {
  const [opening = ""] = windowsOf(text);
  const candidates = firstRows(opening);
  for (const candidate of candidates) {
    const recognised = recognise(candidate.cells, layouts);
    if (!recognised) continue;
    return {
      layout: recognised.layout,
      rowCount: text.estimateLines(),
      has: (column) => recognised.header.has(column),
      rows: () => rowsFrom(candidate, recognised, text, file),
    };
  }
  throw new FileRefusedError("unknown-layout", {
    file,
    cause: describeUnknown(candidates, layouts),
  });
}

function firstRows(opening: string): Candidate[] {
  return DELIMITERS.flatMap((delimiter) =>
    parseWindow(opening, delimiter, 1)
      .filter(({ cells }) => cells.some(isFilled))
      .slice(0, ROWS_SEARCHED_FOR_HEADER)
      .map((row) => ({ ...row, delimiter })),
  );
}

function describeUnknown(candidates: Candidate[], layouts: readonly TableLayout[]): string {
  const rows = candidates.map(({ cells }) => cells);
  if (!rows[0]) return "the file is empty";
  const hint = describeNearMiss(rows, layouts) ?? `it begins ${quote(rows[0].join(","), 80)}`;
  return `its columns match no known layout (see docs/data-formats.md): ${hint}`;
}

function* rowsFrom(
  top: Candidate,
  { layout, header }: Recognised,
  text: Text,
  file: string,
): Generator<RawRow> {
  const width = top.cells.length;
  const indexOf = rememberByColumn((column) => {
    if (!header.isRepeated(column)) return header.indexOf(column);
    const cause = "two columns have this heading; remove one";
    throw new FileRefusedError("unreadable", { file, row: top.line, column, cause });
  });
  for (const row of csvLines(text, top.delimiter, file)) {
    const { line, cells } = row;
    const isData = layout.hasNoHeader ? !isTitle(row, top) : isBelowHeader(row, top);
    if (!isData || !cells.some(isFilled)) continue;
    const hasSpareCells = cells.length > width && cells.slice(width).some(isFilled);
    yield new CsvRow(line, hasSpareCells ? SPARE_CELLS : undefined, cells, indexOf);
  }
}

function isTitle({ line, cells }: CsvLine, firstSoundRow: CsvLine): boolean {
  return line < firstSoundRow.line && cells.filter(isFilled).length <= 3;
}

/** Files that were joined end to end repeat their header. */
function isBelowHeader({ line, cells }: CsvLine, header: CsvLine): boolean {
  return line > header.line && !cells.every((cell, index) => cell === header.cells[index]);
}

function isFilled(cell: string): boolean {
  return cell.trim() !== "";
}
