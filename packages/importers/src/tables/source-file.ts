import { bounds } from "@brierly/shared/records/bounds";
import { foldName } from "@brierly/shared/records/names";
import type { SourceCompetition } from "@brierly/shared/records/source";

import { dateOrderOf } from "../cells/date-order";
import { parseDateCell, parseTime, type DateCell } from "../cells/dates";
import { remember } from "../cells/remember";
import { keywordOf, parseText, quote } from "../cells/text";
import { FileRefusedError, type DateOrder, type ReadOptions } from "../reading";
import type { Table } from "./table";

export interface FilePlace {
  path: string;
  /** Absent for an upload. */
  folder?: string;
}

/** What the rows of one file share. */
export class SourceFile {
  readonly parseName = remember((text) => parseText(text, bounds.nameCharacters));
  readonly parseDate = remember(parseDateCell);
  readonly parseTime = remember(parseTime);
  readonly foldName = remember(foldName);
  readonly keywordOf = remember(keywordOf);
  private settledOrder: DateOrder | undefined;

  constructor(
    readonly place: FilePlace,
    readonly table: Table,
    readonly options: ReadOptions,
  ) {
    this.settledOrder = options.dateOrder;
  }

  *cellsOf(column: string): Generator<string> {
    for (const row of this.table.rows()) yield row.cell(column)?.trim() ?? "";
  }

  /** The competition of a row that names none. */
  defaultCompetition(): Pick<SourceCompetition, "name" | "fromFolder"> {
    const name = this.parseName(this.options.competition ?? this.place.folder ?? "");
    if (typeof name === "string" && name !== "") {
      return this.options.competition === undefined ? { name, fromFolder: true } : { name };
    }
    throw new FileRefusedError("needs-competition", {
      file: this.place.path,
      cause: "it does not name its competition; give one with --competition",
    });
  }

  /** Asked only for a date that can be read two ways. */
  dateOrder(column: string, row: number, text: string): DateOrder {
    this.settledOrder ??= dateOrderOf(this.datesOf(column), this.table.layout.dateOrder);
    if (this.settledOrder) return this.settledOrder;
    const cause =
      `${quote(text)} could be day-first or month-first, and no other date settles it; ` +
      "say which with --date-order day-first or --date-order month-first";
    throw new FileRefusedError("ambiguous-dates", { file: this.place.path, row, column, cause });
  }

  private *datesOf(column: string): Generator<DateCell> {
    for (const text of this.cellsOf(column)) yield this.parseDate(text);
  }
}
