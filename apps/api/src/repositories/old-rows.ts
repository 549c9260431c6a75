import { sql } from "kysely";

import type { Database, Tables } from "../database/schema";

export type DatedColumn = {
  [Table in keyof Tables]: { table: Table; column: keyof Tables[Table] & string };
}[keyof Tables];

export async function deleteOldRows(
  db: Database,
  { table, column }: DatedColumn,
  cutoff: Date,
  limit: number,
): Promise<number> {
  const { numAffectedRows } = await sql`
    delete from ${sql.table(table)} where ctid = any(array(
      select ctid from ${sql.table(table)} where ${sql.ref(column)} <= ${cutoff}
      limit ${limit} for update skip locked
    ))
  `.execute(db);
  return Number(numAffectedRows);
}
