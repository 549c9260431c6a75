import {
  sql,
  type CompiledQuery,
  type PostgresPool,
  type PostgresPoolClient,
  type RawBuilder,
} from "kysely";
import type pg from "pg";

import type { Database } from "./schema";

/** Kysely hands the driver nothing but text, so a statement's name travels in a comment. */
const NAME_COMMENT = /^\/\* (\w+) \*\//;

class Slot<Values> {
  constructor(readonly name: keyof Values) {}
}

/** Stands for one of the values that each call of a statement brings. */
export type SlotFor<Values> = <Name extends keyof Values>(name: Name) => RawBuilder<Values[Name]>;

interface Compilable<Row> {
  compile(db: Database): CompiledQuery<Row>;
}

type Statement<Values, Row> = (db: Database, values: Values) => Promise<Row[]>;

interface StatementBuilder<Values> {
  as<Row>(build: (db: Database, slot: SlotFor<Values>) => Compilable<Row>): Statement<Values, Row>;
}

/**
 * A query that Kysely compiles once, and PostgreSQL plans once for each connection. It is for the
 * look-ups by key that most requests make, whose best plan does not depend on their values.
 */
export function statement<Values>(name: string): StatementBuilder<Values> {
  const slot: SlotFor<Values> = (valueName) => sql`${new Slot<Values>(valueName)}`;
  const isSlot = (parameter: unknown): parameter is Slot<Values> => parameter instanceof Slot;

  function compile<Row>(db: Database, query: Compilable<Row>): CompiledQuery<Row> {
    const compiled = query.compile(db);
    return { ...compiled, sql: `/* ${name} */ ${compiled.sql}` };
  }

  return {
    as<Row>(build: (db: Database, slot: SlotFor<Values>) => Compilable<Row>) {
      let compiled: CompiledQuery<Row> | undefined;
      return async (db, values) => {
        compiled ??= compile(db, build(db, slot));
        const parameters = compiled.parameters.map((given) =>
          isSlot(given) ? values[given.name] : given,
        );
        const { rows } = await db.executeQuery<Row>({ ...compiled, parameters });
        return rows;
      };
    },
  };
}

/** The pool as Kysely sees it, with each named statement prepared. */
export function preparingPool(pool: pg.Pool): PostgresPool {
  return {
    end: () => pool.end(),
    async connect() {
      const client = await pool.connect();
      const query = (text: string, values: unknown[]): unknown =>
        client.query({ name: NAME_COMMENT.exec(text)?.[1], text, values });
      return { query, release: client.release } as PostgresPoolClient;
    },
  };
}
