import type { TestServer } from "./test-server";

async function rowsOf(server: TestServer, query: string) {
  return (await server.dependencies.pool.query(query)).rows;
}

/** Every foreign key on a path that leads to `members`. */
export function keysLeadingToMembers(server: TestServer) {
  return rowsOf(
    server,
    `with recursive keys as (
       select conrelid, conname, confdeltype from pg_constraint
       where confrelid = 'members'::regclass
       union
       select child.conrelid, child.conname, child.confdeltype
       from pg_constraint child join keys on child.confrelid = keys.conrelid
     )
     select conrelid::regclass::text as "table", conname as name, confdeltype = 'c' as cascades
     from keys`,
  );
}

export function columnsMatching(server: TestServer, pattern: string) {
  return rowsOf(
    server,
    `select table_name as "table", column_name as "column" from information_schema.columns
     where table_schema = 'public' and column_name ~ '${pattern}' order by 1, 2`,
  );
}

/** Every row of every table as text, the job queue's included. */
export async function dumpDatabase(server: TestServer) {
  const tables = await rowsOf(
    server,
    `select format('%I.%I', schemaname, tablename) as name from pg_tables
     where schemaname not in ('pg_catalog', 'information_schema')`,
  );
  const dump: Record<string, string[]> = {};
  for (const { name } of tables) {
    const rows = await rowsOf(server, `select stored::text as text from ${name} stored order by 1`);
    dump[name] = rows.map((row) => row.text);
  }
  return dump;
}
