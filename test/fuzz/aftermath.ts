import type { TestServer } from "../support/test-server";

/** Calls are counted, and a key's use is noted, whatever the answer. */
const BOOKKEEPING = ["rate_limits", "feed_keys"];

/** Gives a function whose answer differs for a table once any of its rows has been written. */
export async function tableWatcher({ dependencies: { pool } }: TestServer) {
  const { rows } = await pool.query(
    `select format('%I.%I', schemaname, tablename) as name from pg_tables
     where schemaname in ('public', 'graphile_worker') and tablename <> all($1)`,
    [BOOKKEEPING],
  );
  const marks = rows.map(
    ({ name }) => `(select sum(hashtext(concat(ctid, xmin))) from ${name}) as "${name}"`,
  );
  const query = { name: "table marks", text: `select ${marks.join(", ")}` };
  return async () => (await pool.query(query)).rows[0];
}

/** Every failed request and job since the last call. */
export function loggedErrors({ logs }: TestServer) {
  return logs.splice(0).filter((line) => line.includes('"level":50'));
}
