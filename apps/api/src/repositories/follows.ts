import type { Outcome } from "@brierly/shared/outcomes";
import type { FollowStage } from "@brierly/shared/routes/follows";
import type { FollowTally } from "@brierly/shared/rules/follows";
import type { CalledOffStatus } from "@brierly/shared/schemas/follow";
import { sql, type Insertable, type Selectable } from "kysely";

import type { Database, Tables } from "../database/schema";
import { currentId } from "./redirects";

export type FollowRow = Selectable<Tables["follows"]>;

/** A place in the list's order: whether it is settled, its rank among its like, and its id. */
export type FollowPosition = [boolean, number, string];

export interface Settlement {
  eventId: string;
  /** False when a result has been taken back. */
  isOver: boolean;
  result: Outcome | null;
  modelLabel: Outcome | null;
  calledOff: CalledOffStatus | null;
}

/** Keeps the event as it is until the transaction ends, and waits for a change that is under way. */
export async function holdEvent(db: Database, eventId: string): Promise<void> {
  await db
    .selectFrom("events")
    .select("id")
    .where("id", "=", currentId(eventId))
    .forShare()
    .execute();
}

export function upsertFollow(
  db: Database,
  follow: Insertable<Tables["follows"]>,
): Promise<FollowRow> {
  const { predictedLabel } = follow;
  return db
    .insertInto("follows")
    .values(follow)
    .onConflict((conflict) =>
      conflict.columns(["eventId", "memberId", "inForce"]).doUpdateSet({ predictedLabel }),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function findFollow(
  db: Database,
  memberId: string,
  id: string,
): Promise<FollowRow | undefined> {
  return db
    .selectFrom("follows")
    .selectAll()
    .where("id", "=", id)
    .where("memberId", "=", memberId)
    .executeTakeFirst();
}

export function findFollowInForce(
  db: Database,
  memberId: string,
  eventId: string,
): Promise<FollowRow | undefined> {
  return db
    .selectFrom("follows")
    .selectAll()
    .where("eventId", "=", currentId(eventId))
    .where("memberId", "=", memberId)
    .where("inForce", "=", true)
    .executeTakeFirst();
}

/** False when it is no longer pending. */
export async function deletePendingFollow(db: Database, id: string): Promise<boolean> {
  const { numDeletedRows } = await db
    .deleteFrom("follows")
    .where("id", "=", id)
    .where("outcome", "=", "pending")
    .executeTakeFirst();
  return numDeletedRows > 0;
}

export function listFollows(
  db: Database,
  { memberId, stage }: { memberId: string; stage: FollowStage },
  after: FollowPosition | undefined,
  limit: number,
): Promise<(FollowRow & { rank: number })[]> {
  const isSettled = sql<boolean>`(follows.outcome <> 'pending')`;
  // A follow that was called off keeps its place when its event gets a new date.
  const rank = sql<number>`(case when ${isSettled}
    then -extract(epoch from least(events.starts_at, follows.settled_at))
    else extract(epoch from events.starts_at) end)::bigint`;
  const order = sql`${isSettled}, ${rank}, follows.id`;

  let query = db
    .selectFrom("follows")
    .innerJoin("events", "events.id", "follows.eventId")
    .selectAll("follows")
    .select(rank.as("rank"))
    .where("memberId", "=", memberId);
  if (stage !== "all") query = query.where("outcome", stage === "pending" ? "=" : "<>", "pending");
  if (after) query = query.where(sql<boolean>`(${order}) > (${sql.join(after)})`);
  return query.orderBy(order).limit(limit).execute();
}

export function tallyFollows(db: Database, memberId: string): Promise<FollowTally[]> {
  return db
    .selectFrom("follows")
    .select(({ fn }) => [
      "sportId",
      "outcome",
      fn.countAll<number>().as("count"),
      fn.countAll<number>().filterWhereRef("modelLabel", "=", "resultLabel").as("modelCorrect"),
    ])
    .where("memberId", "=", memberId)
    .groupBy(["sportId", "outcome"])
    .execute();
}

/** Writes only the follows that the settlement changes, and never one that was called off. */
export async function applySettlements(
  db: Database,
  settlements: readonly Settlement[],
  now: Date,
): Promise<void> {
  await sql`
    update follows set
      outcome = case
        when not settlement."isOver" then 'pending'
        when settlement.result is null then 'void'
        when settlement.result = predicted_label then 'correct'
        else 'wrong' end,
      result_label = settlement.result,
      model_label = settlement."modelLabel",
      called_off = settlement."calledOff",
      settled_at = case when settlement."isOver" then ${now}::timestamptz end
    from json_to_recordset(${JSON.stringify(settlements)})
      as settlement ("eventId" uuid, "isOver" boolean, result text, "modelLabel" text, "calledOff" text)
    where event_id = settlement."eventId" and in_force
      and (settlement."isOver" = (outcome = 'pending')
        or settlement.result is distinct from result_label
        or settlement."calledOff" is not null)
  `.execute(db);
}
