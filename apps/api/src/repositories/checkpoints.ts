import { deserialize, serialize } from "node:v8";

import type { ReplayState } from "@brierly/models/replay";

import { anyOf, insertRows } from "../database/bulk";
import type { Database } from "../database/schema";
import { checkpointVersion } from "./checkpoint-version";
import type { Pool } from "./past-results";

export interface Checkpoint {
  /** The state has learnt every result before this day. */
  resumeDay: string;
  state: ReplayState;
}

export interface HistoryChange {
  poolId: string;
  fromDay: string;
}

/** Each change is a row of its own, so one that lands during a replay is still there after it. */
export function insertHistoryChanges(
  db: Database,
  changes: readonly HistoryChange[],
): Promise<void> {
  return insertRows(db, "poolChanges", changes);
}

/** The earliest day first. */
export function findHistoryChanges(
  db: Database,
  poolId: string,
): Promise<{ id: number; fromDay: string }[]> {
  return db
    .selectFrom("poolChanges")
    .select(["id", "fromDay"])
    .where("poolId", "=", poolId)
    .orderBy("fromDay")
    .execute();
}

export async function deleteHistoryChanges(db: Database, ids: readonly number[]): Promise<void> {
  await db.deleteFrom("poolChanges").where("id", "=", anyOf(ids)).execute();
}

/** The days from which these models can resume, earliest first. */
export async function listCheckpointDays(db: Database, pool: Pool): Promise<string[]> {
  const rows = await db
    .selectFrom("poolCheckpoints")
    .select("resumeDay")
    .where("poolId", "=", pool.id)
    .where("version", "=", checkpointVersion(pool.sportId))
    .orderBy("resumeDay")
    .execute();
  return rows.map(({ resumeDay }) => resumeDay);
}

export async function findLatestCheckpoint(
  db: Database,
  pool: Pool,
): Promise<Checkpoint | undefined> {
  const row = await db
    .selectFrom("poolCheckpoints")
    .select(["resumeDay", "state"])
    .where("poolId", "=", pool.id)
    .where("version", "=", checkpointVersion(pool.sportId))
    .orderBy("resumeDay", "desc")
    .limit(1)
    .executeTakeFirst();
  return row && { resumeDay: row.resumeDay, state: deserialize(row.state) as ReplayState };
}

export async function insertCheckpoint(
  db: Database,
  pool: Pool,
  { resumeDay, state }: Checkpoint,
): Promise<void> {
  await db
    .insertInto("poolCheckpoints")
    .values({
      poolId: pool.id,
      resumeDay,
      version: checkpointVersion(pool.sportId),
      state: serialize(state),
    })
    .execute();
}

export async function keepOnlyCheckpoints(
  db: Database,
  poolId: string,
  days: readonly string[],
): Promise<void> {
  await db
    .deleteFrom("poolCheckpoints")
    .where("poolId", "=", poolId)
    .where(({ eb, not }) => not(eb("resumeDay", "=", anyOf(days))))
    .execute();
}

export async function forgetPools(db: Database, poolIds: readonly string[]): Promise<void> {
  if (poolIds.length === 0) return;
  await db.deleteFrom("poolCheckpoints").where("poolId", "=", anyOf(poolIds)).execute();
  await db.deleteFrom("poolChanges").where("poolId", "=", anyOf(poolIds)).execute();
}
