import type { Layout } from "../layouts/layout";

export interface RawRow {
  /** The line on which the row starts, or an item's place from 1. */
  line: number;
  /** Why the row as a whole cannot be trusted. */
  fault?: string;
  /** Empty where there is no such cell; null where a list or object stands in place of a value. */
  cell(column: string): string | null;
}

/** The rows of a CSV, JSON or Parquet file, with the layout that they were found to have. */
export interface Table {
  layout: Layout;
  /** Near enough to show progress by. */
  rowCount: number;
  has(column: string): boolean;
  /** Starts again from the first row at each call. */
  rows(): Iterable<RawRow>;
}

/** A typed value as a CSV file would hold it, so that one set of rules reads every format. */
export function toCell(value: unknown): string | null {
  if (value === undefined || value === null) return "";
  if (typeof value !== "object") return String(value);
  return value instanceof Date ? value.toJSON() : null;
}
