import { sql, type RawBuilder } from "kysely";

import type { Database } from "../database/schema";

const PUSHES_PER_BATCH = 1000;

export interface PushTarget {
  messageId: number;
  deviceId: string;
}

/**
 * The statement that makes a push for each device of each message's member, in batches, and
 * returns their ids. `messages` yields `id` and `member_id`.
 */
export function batchingOf(messages: RawBuilder<unknown>, now: Date): RawBuilder<{ id: number }> {
  return sql`
    insert into push_batches (message_ids, device_ids, created_at)
    select array_agg(message_id), array_agg(device_id), ${now}
    from (
      select messages.id as message_id, devices.id as device_id, row_number() over () - 1 as place
      from (${messages}) messages join devices using (member_id)
    ) pushes
    group by place / ${sql.lit(PUSHES_PER_BATCH)}
    returning id
  `;
}

export async function insertBatches(
  db: Database,
  messageIds: readonly number[],
  now: Date,
): Promise<number[]> {
  const messages = sql`select id, member_id from inbox_messages where id = any(${messageIds})`;
  const { rows } = await batchingOf(messages, now).execute(db);
  return rows.map(({ id }) => id);
}

/** Undefined when the batch is done, or another job has it. */
export function takeBatch(
  db: Database,
  id: number,
  now: Date,
  retryAt: Date,
): Promise<{ createdAt: Date } | undefined> {
  return db
    .updateTable("pushBatches")
    .set({ retryAt })
    .where("id", "=", id)
    .where(({ eb, or }) => or([eb("retryAt", "is", null), eb("retryAt", "<=", now)]))
    .returning("createdAt")
    .executeTakeFirst();
}

/** Leaves only these pushes in the batch, and removes one that has none left. */
export async function keepInBatch(
  db: Database,
  id: number,
  unsent: readonly PushTarget[],
): Promise<void> {
  if (unsent.length === 0) {
    await db.deleteFrom("pushBatches").where("id", "=", id).execute();
    return;
  }
  const messageIds = unsent.map((push) => push.messageId);
  const deviceIds = unsent.map((push) => push.deviceId);
  await db.updateTable("pushBatches").set({ messageIds, deviceIds }).where("id", "=", id).execute();
}

export async function findBatchesToRetry(db: Database, now: Date): Promise<number[]> {
  const due = await db.selectFrom("pushBatches").select("id").where("retryAt", "<=", now).execute();
  return due.map(({ id }) => id);
}
