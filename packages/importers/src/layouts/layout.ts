import type { SourceInjury, SourceMatch, SourcePlayerRating } from "@brierly/shared/records/source";
import type { SportId } from "@brierly/shared/sports";

import type { DateOrder } from "../reading";
import type { Header } from "../tables/header";
import type { Row } from "../tables/row";
import type { SourceFile } from "../tables/source-file";

export type AnyRecord = SourceMatch | SourceInjury | SourcePlayerRating;

export interface RowReader {
  read(row: Row): AnyRecord | undefined;
  /** The matches gathered from several rows each. */
  finish?(): Iterable<SourceMatch>;
}

export interface Layout {
  name: string;
  /** Absent where the rows name their sport. */
  sportId?: SportId;
  /** How the publisher writes a date such as 02/01/2027. */
  dateOrder?: DateOrder;
  /** The columns by which a person would know a bad row. */
  matchColumns?: readonly [date: string, home: string, away: string, ...scores: string[]];
  open(file: SourceFile): RowReader;
}

export interface TableLayout extends Layout {
  /** The headings by which the layout is recognised. */
  columns: readonly string[];
  accepts?(header: Header): boolean;
  /** Names the columns, where the file's own headings are missing, repeated or vary. */
  headings?(keywords: readonly string[]): readonly string[];
  hasNoHeader?: boolean;
}

export interface ParquetLayout extends TableLayout {
  /** The rest of what it reads: no other column is unpacked. */
  otherColumns: readonly string[];
}

/** Gives the document's matches, if it has this layout. */
export type JsonLayout = (document: unknown) => { layout: Layout; items: unknown[] } | undefined;
