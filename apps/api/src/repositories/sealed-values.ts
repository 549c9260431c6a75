import { sql, type RawBuilder } from "kysely";

import type { Database } from "../database/schema";

export interface SealedColumn {
  table: string;
  column: string;
  idType: string;
}

export interface SealedValue {
  rowId: string;
  sealed: string;
}

/** Read from the schema, so that a new encrypted column needs no listing. */
export async function findSealedColumns(db: Database): Promise<SealedColumn[]> {
  const { rows } = await sql<SealedColumn>`
    select table_name as "table", sealed.column_name as "column", ids.udt_name as id_type
    from information_schema.columns sealed
    join information_schema.columns ids using (table_schema, table_name)
    where table_schema = current_schema()
      and sealed.column_name ~ '_sealed$' and ids.column_name = 'id'
    order by 1, 2
  `.execute(db);
  return rows;
}

function underOtherKey({ column }: SealedColumn, keyId: string): RawBuilder<boolean> {
  return sql`not starts_with(${sql.id(column)}, ${`${keyId}:`})`;
}

export async function countUnderOtherKeys(
  db: Database,
  place: SealedColumn,
  keyId: string,
): Promise<number> {
  const { rows } = await sql<{ count: number }>`
    select count(*) from ${sql.id(place.table)} where ${underOtherKey(place, keyId)}
  `.execute(db);
  return rows[0]?.count ?? 0;
}

/** Passes over rows that the server is changing, so that the two can never deadlock. */
export async function lockUnderOtherKeys(
  db: Database,
  place: SealedColumn,
  page: { keyId: string; afterId: string | undefined; limit: number },
): Promise<SealedValue[]> {
  const isAhead = page.afterId === undefined ? sql`true` : sql`id > ${page.afterId}`;
  const { rows } = await sql<SealedValue>`
    select id::text as row_id, ${sql.id(place.column)} as sealed from ${sql.id(place.table)}
    where ${isAhead} and ${underOtherKey(place, page.keyId)}
    order by id limit ${page.limit} for no key update skip locked
  `.execute(db);
  return rows;
}

export async function replaceSealedValues(
  db: Database,
  { table, column, idType }: SealedColumn,
  values: SealedValue[],
): Promise<void> {
  const rowIds = values.map((value) => value.rowId);
  const sealed = values.map((value) => value.sealed);
  await sql`
    update ${sql.id(table)} set ${sql.id(column)} = fresh.sealed
    from unnest(${rowIds}::${sql.id(idType)}[], ${sealed}::text[]) as fresh (row_id, sealed)
    where id = fresh.row_id
  `.execute(db);
}
