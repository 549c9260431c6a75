import { unique } from "@brierly/shared/collections";
import type { PastSelectionFilter } from "@brierly/shared/routes/picks";
import type { SizeRecord } from "@brierly/shared/schemas/pick";
import { sql, type Selectable, type SelectQueryBuilder } from "kysely";

import { anyOf, insertRows } from "../database/bulk";
import type { Database, Tables } from "../database/schema";

type SelectionRow = Selectable<Tables["selections"]>;

export type StoredLeg = Omit<Selectable<Tables["selectionLegs"]>, "selectionId" | "position">;
export type StoredSelection = SelectionRow & { legs: StoredLeg[] };
export type SelectionPosition = [withdrawnAt: string, id: string];

export function eventIdsOf(selections: readonly StoredSelection[]): string[] {
  return unique(selections.flatMap(({ legs }) => legs.map(({ eventId }) => eventId)));
}

/** One statement, so that a selection's figure and its legs are always of the same moment. */
function selectWithLegs(db: Database): SelectQueryBuilder<Tables, "selections", StoredSelection> {
  return db
    .selectFrom("selections")
    .selectAll()
    .select(
      sql<StoredLeg[]>`(
        select json_agg(json_build_object(
          'eventId', event_id, 'label', label, 'p', p, 'percent', percent,
          'outcome', leg.outcome, 'calledOff', called_off
        ) order by position)
        from selection_legs leg where selection_id = selections.id
      )`.as("legs"),
    );
}

export function listOnOffer(db: Database): Promise<StoredSelection[]> {
  return selectWithLegs(db)
    .where("withdrawnAt", "is", null)
    .orderBy("size")
    .orderBy("combinedP", "desc")
    .execute();
}

export function findSelections(db: Database, ids: readonly string[]): Promise<StoredSelection[]> {
  return selectWithLegs(db).where("id", "=", anyOf(ids)).execute();
}

export function listWithdrawn(
  db: Database,
  show: PastSelectionFilter,
  after: SelectionPosition | undefined,
  limit: number,
): Promise<StoredSelection[]> {
  let query = selectWithLegs(db).where("withdrawnAt", "is not", null);
  if (show === "counted") query = query.where(sql<boolean>`counted`);
  if (after) query = query.where(sql<boolean>`(withdrawn_at, id) < (${sql.join(after)})`);
  return query.orderBy("withdrawnAt", "desc").orderBy("id", "desc").limit(limit).execute();
}

export async function findSelectionIdsOn(
  db: Database,
  eventIds: readonly string[],
): Promise<string[]> {
  const legs = await db
    .selectFrom("selectionLegs")
    .select("selectionId")
    .where("eventId", "=", anyOf(eventIds))
    .execute();
  return unique(legs.map(({ selectionId }) => selectionId));
}

/** Whether a counted selection of the same size already rests on one of its events. */
export async function repeatsCounted(db: Database, selection: StoredSelection): Promise<boolean> {
  const earlier = await db
    .selectFrom("selectionLegs")
    .innerJoin("selections", "selections.id", "selectionId")
    .select("id")
    .where("eventId", "=", anyOf(eventIdsOf([selection])))
    .where("size", "=", selection.size)
    .where("counted", "=", true)
    .executeTakeFirst();
  return earlier !== undefined;
}

export async function saveSelections(
  db: Database,
  selections: readonly StoredSelection[],
): Promise<void> {
  const rows = selections.map(({ legs, ...row }) => row);
  const legRows = selections.flatMap(({ id, legs }) =>
    legs.map((leg, position) => ({ ...leg, selectionId: id, position })),
  );
  await insertRows(db, "selections", rows, { key: ["id"] });
  await insertRows(db, "selectionLegs", legRows, { key: ["selectionId", "position"] });
}

export async function keepOnlyOffers(db: Database, ids: readonly string[]): Promise<void> {
  await db
    .deleteFrom("selections")
    .where("withdrawnAt", "is", null)
    .where(({ eb, not }) => not(eb("id", "=", anyOf(ids))))
    .execute();
}

export function tallySelections(db: Database): Promise<SizeRecord[]> {
  return db
    .selectFrom("selections")
    .select(({ fn }) => [
      "size",
      fn.countAll<number>().as("settled"),
      fn.sum<number>("combinedP").as("expected"),
      fn.countAll<number>().filterWhere("outcome", "=", "correct").as("cameTrue"),
    ])
    .where(sql<boolean>`counted`)
    .where("outcome", "in", ["correct", "wrong"])
    .groupBy("size")
    .orderBy("size")
    .execute();
}
