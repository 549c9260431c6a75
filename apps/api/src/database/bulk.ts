import { inChunks } from "@brierly/shared/collections";
import { sql, type Insertable, type RawBuilder } from "kysely";

import type { Database, Tables } from "./schema";

const ROWS_AT_ONCE = 5000;

type OrIsoText<Value> = Value extends Date ? Date | string : Value;
type WithIsoText<Row> = { [Key in keyof Row]: OrIsoText<Row[Key]> };

/** A row to insert, whose instants may be ISO text already. */
export type BulkRow<Table extends keyof Tables> = WithIsoText<Insertable<Tables[Table]>>;

type Column<Table extends keyof Tables> = keyof Tables[Table] & string;

export interface OnConflict<Table extends keyof Tables> {
  key: readonly Column<Table>[];
  /** The columns to overwrite: all that the rows have unless given, and none to keep the old row. */
  update?: readonly Column<Table>[];
}

/** Compares with a list of any length as one parameter: `.where("id", "=", anyOf(ids))`. */
export function anyOf<Value>(values: readonly Value[]): RawBuilder<Value> {
  return sql<Value>`any(${values})`;
}

function columnList(columns: readonly string[]): RawBuilder<unknown> {
  return sql.join(columns.map((column) => sql.ref(column)));
}

function conflictClause(key: readonly string[], update: readonly string[]): RawBuilder<unknown> {
  const assignments = update
    .filter((column) => !key.includes(column))
    .map((column) => sql`${sql.ref(column)} = excluded.${sql.ref(column)}`);
  const action = assignments.length > 0 ? sql`update set ${sql.join(assignments)}` : sql`nothing`;
  return sql`on conflict (${columnList(key)}) do ${action}`;
}

function toJson(rows: readonly Record<string, unknown>[], columns: string[]): string {
  const names = columns.map((column) => ({
    column,
    stored: column.replace(/[A-Z]/g, (capital) => `_${capital.toLowerCase()}`),
  }));
  const storedRows = rows.map((row) => {
    const storedRow: Record<string, unknown> = {};
    for (const { column, stored } of names) {
      if (row[column] !== null) storedRow[stored] = row[column];
    }
    return storedRow;
  });
  return JSON.stringify(storedRows);
}

/** Inserts any number of rows with the same columns, thousands to a statement. */
export async function insertRows<Table extends keyof Tables>(
  db: Database,
  table: Table,
  rows: readonly BulkRow<Table>[],
  onConflict?: OnConflict<Table>,
): Promise<void> {
  if (!rows[0]) return;
  const columns = Object.keys(rows[0]);
  const conflict = onConflict
    ? conflictClause(onConflict.key, onConflict.update ?? columns)
    : sql``;
  for (const chunk of inChunks(rows, ROWS_AT_ONCE)) {
    const json = toJson(chunk, columns);
    await sql`
      insert into ${sql.table(table)} (${columnList(columns)})
      select ${columnList(columns)} from json_populate_recordset(null::${sql.table(table)}, ${json})
      ${conflict}
    `.execute(db);
  }
}
