import { sql, type RawBuilder } from "kysely";

/** The id itself, or the one that took its place in a merge: `.where("id", "=", currentId(id))`. */
export function currentId(id: string | RawBuilder<string>): RawBuilder<string> {
  return sql<string>`coalesce((select new_id from redirects where old_id = ${id}), ${id})`;
}
