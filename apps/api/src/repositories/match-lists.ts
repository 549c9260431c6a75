import type { EventStatus } from "@brierly/shared/records/match";
import type { MatchList } from "@brierly/shared/routes/subject-pages";
import { shiftDay } from "@brierly/shared/rules/days";
import type { Subject } from "@brierly/shared/schemas/subject";
import { sql, type RawBuilder } from "kysely";

import type { Database } from "../database/schema";
import { selectListings, type EventListing } from "./event-listings";

/** A place in a list: day, round, start, event id. */
export type MatchPosition = [string, number, string, string];

export interface MatchSelection {
  of: Pick<Subject, "id" | "kind">;
  list: MatchList;
  /** In UTC, which is within a day of the match day anywhere. */
  today: string;
  statuses?: readonly EventStatus[];
  after?: MatchPosition;
  limit: number;
}

export interface OrderedListing extends EventListing {
  roundOrder: number;
}

/** Some sources give a whole tournament one date. */
const roundOrder = sql<number>`coalesce((events.details ->> 'roundOrder')::float, 0)`;
const position = [sql`events.date`, roundOrder, sql`events.starts_at`, sql`events.id`];

function conditionsOf({ list, today, statuses, after }: MatchSelection): RawBuilder<unknown> {
  const yesterday = shiftDay(today, -1);
  const isFixtures = list === "fixtures";
  const conditions = [
    isFixtures
      ? sql`date >= ${yesterday} and status <> 'finished'`
      : sql`date <= ${shiftDay(today, 1)} and (status = 'finished' or date < ${yesterday})`,
  ];
  if (statuses) conditions.push(sql`status = any(${statuses})`);
  if (after) {
    const beyond = isFixtures ? sql`>` : sql`<`;
    conditions.push(sql`(${sql.join(position)}) ${beyond} (${sql.join(after)})`);
  }
  return sql.join(conditions, sql` and `);
}

/** Each column's own index gives its first few events, so a long history costs nothing. */
export function listMatches(db: Database, selection: MatchSelection): Promise<OrderedListing[]> {
  const { of, list, limit } = selection;
  const direction = list === "fixtures" ? sql`asc` : sql`desc`;
  const order = sql.join(position.map((part) => sql`${part} ${direction}`));
  const columns = of.kind === "competition" ? ["competitionId"] : ["homeId", "awayId"];
  const firstOfEach = columns.map(
    (column) => sql`(
      select id from events where ${sql.ref(column)} = ${of.id} and ${conditionsOf(selection)}
      order by ${order} limit ${limit}
    )`,
  );

  return selectListings(db)
    .select(roundOrder.as("roundOrder"))
    .where("events.id", "=", sql<string>`any(array(${sql.join(firstOfEach, sql` union all `)}))`)
    .orderBy(order)
    .limit(limit)
    .execute();
}
