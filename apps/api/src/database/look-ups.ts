import DataLoader from "dataloader";
import { sql, type Expression, type RawBuilder } from "kysely";

import type { Database } from "./schema";
import { statement, type SlotFor } from "./statements";

const MOST_AT_ONCE = 100;

/** Answers with the rows of each key, in the keys' order. */
type LookUps<Key, Row> = (db: Database, keys: readonly Key[]) => Promise<Row[][]>;

interface LookUpBuilder<Key> {
  as<Row>(build: (db: Database, slot: SlotFor<Key>) => Expression<Row>): LookUps<Key, Row>;
}

/** A prepared statement that runs a query for each of many keys, whose parts have these SQL types. */
export function lookUps<Key>(name: string, types: Record<keyof Key, string>): LookUpBuilder<Key> {
  const parts = Object.keys(types) as (keyof Key & string)[];
  const partOfKey: SlotFor<Key> = (part) => sql.ref(`wanted.${String(part)}`);

  function wantedKeys(slot: SlotFor<unknown[]>): RawBuilder<unknown> {
    // A list whose length the planner could see would be planned again on every call.
    const lists = parts.map(
      (part, index) => sql`(select ${slot(index)}::${sql.raw(types[part])}[])`,
    );
    const columns = parts.map((part) => sql.ref(part));
    return sql`unnest(${sql.join(lists)}) with ordinality as wanted (${sql.join(columns)}, place)`;
  }

  return {
    as<Row>(build: (db: Database, slot: SlotFor<Key>) => Expression<Row>) {
      // The offset keeps this a look-up for each key, however small the table was when it was planned.
      const select = statement<unknown[]>(name).as(
        (db, slot) => sql<Row & { place: number }>`
          select wanted.place, found.* from ${wantedKeys(slot)}
          cross join lateral (${build(db, partOfKey)} offset 0) found
        `,
      );
      return async (db, keys) => {
        const lists = parts.map((part) => keys.map((key) => key[part]));
        const rowsByKey = keys.map((): Row[] => []);
        for (const { place, ...row } of await select(db, lists)) {
          rowsByKey[place - 1]?.push(row as Row);
        }
        return rowsByKey;
      };
    },
  };
}

/** Requests that ask in one turn of the event loop share a round trip. Nothing is remembered. */
export function sharingTrips<Key, Row>(
  lookUpAll: LookUps<Key, Row>,
): (db: Database, key: Key) => Promise<Row[]> {
  const loaders = new WeakMap<Database, DataLoader<Key, Row[]>>();
  const options = { cache: false, maxBatchSize: MOST_AT_ONCE, batchScheduleFn: setImmediate };

  return (db, key) => {
    const loader =
      loaders.get(db) ?? new DataLoader((keys: readonly Key[]) => lookUpAll(db, keys), options);
    loaders.set(db, loader);
    return loader.load(key);
  };
}
