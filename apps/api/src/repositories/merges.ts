import type { EventRecord } from "@brierly/importers/resolution/events/event-record";
import type { Moves } from "@brierly/importers/resolution/merging";
import { sql, type RawBuilder } from "kysely";

import { anyOf, insertRows } from "../database/bulk";
import type { Database } from "../database/schema";
import { toEventRecord } from "./event-records";
import { mergeReferences, type MergeReference } from "./merge-references";

function movesTable(moves: Moves): RawBuilder<unknown> {
  return sql`unnest(${[...moves.keys()]}::uuid[], ${[...moves.values()]}::uuid[]) as move (from_id, to_id)`;
}

async function moveReference(db: Database, reference: MergeReference, moves: Moves): Promise<void> {
  const table = sql.table(reference.table);
  const column = sql.ref(reference.column);
  const isMoving = sql`moving.${column} = move.from_id`;

  if (reference.derived || reference.uniqueWith) {
    const sameKey = (reference.uniqueWith ?? []).map(
      (other) => sql`and kept.${sql.ref(other)} = moving.${sql.ref(other)}`,
    );
    const clashes = sql`exists (select from ${table} kept where kept.${column} = move.to_id ${sql.join(sameKey, sql` `)})`;
    await sql`
      delete from ${table} moving using ${movesTable(moves)}
      where ${isMoving} and ${reference.derived ? sql`true` : clashes}
    `.execute(db);
  }
  await sql`
    update ${table} moving set ${column} = move.to_id from ${movesTable(moves)} where ${isMoving}
  `.execute(db);
}

/** Hands everything that refers to some rows over to others, removes them, and leaves redirects. */
export async function replaceRows(
  db: Database,
  table: MergeReference["to"],
  moves: Moves,
): Promise<void> {
  if (moves.size === 0) return;
  const removedIds = anyOf([...moves.keys()]);
  // Nobody may come to refer to these rows between the move and their removal.
  await db.selectFrom(table).select("id").where("id", "=", removedIds).forUpdate().execute();
  for (const reference of mergeReferences) {
    if (reference.to === table) await moveReference(db, reference, moves);
  }
  await moveReference(db, { table: "redirects", column: "newId", to: table }, moves);
  await insertRows(
    db,
    "redirects",
    [...moves].map(([oldId, newId]) => ({ oldId, newId })),
  );
  await db.deleteFrom(table).where("id", "=", removedIds).execute();
}

/** Players' names that applied within one team now apply within the other. */
export async function moveAliasScope(
  db: Database,
  fromTeamId: string,
  toTeamId: string,
): Promise<void> {
  const aliases = await db
    .deleteFrom("aliases")
    .where("scope", "=", fromTeamId)
    .returningAll()
    .execute();
  const moved = aliases.map((alias) => ({ ...alias, scope: toTeamId }));
  await insertRows(db, "aliases", moved, {
    key: ["key", "entityId", "source", "scope"],
    update: [],
  });
}

export async function findEventsOfTeam(db: Database, teamId: string): Promise<EventRecord[]> {
  const rows = await db
    .selectFrom("events")
    .selectAll()
    .where((eb) => eb.or({ homeId: teamId, awayId: teamId }))
    .orderBy("date")
    .execute();
  return rows.map(toEventRecord);
}

export async function findAnalysedIds(db: Database, eventIds: string[]): Promise<Set<string>> {
  const rows = await db
    .selectFrom("analysisRevisions")
    .select("eventId")
    .where("eventId", "=", anyOf(eventIds))
    .execute();
  return new Set(rows.map((row) => row.eventId));
}
