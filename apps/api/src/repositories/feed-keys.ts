import { sql, type Selectable } from "kysely";

import type { Database, Tables } from "../database/schema";

export type FeedKey = Omit<Selectable<Tables["feedKeys"]>, "keyHash">;

const columns = ["id", "name", "createdAt", "lastUsedAt", "revokedAt"] as const;

/** A key that is stored already stays one key, under the new name. */
export function saveFeedKey(
  db: Database,
  key: { name: string; keyHash: Buffer; createdAt: Date },
): Promise<FeedKey> {
  return db
    .insertInto("feedKeys")
    .values(key)
    .onConflict((conflict) =>
      conflict.column("keyHash").doUpdateSet({ name: key.name, revokedAt: null }),
    )
    .returning(columns)
    .executeTakeFirstOrThrow();
}

export function listFeedKeys(db: Database): Promise<FeedKey[]> {
  return db.selectFrom("feedKeys").select(columns).orderBy("createdAt").execute();
}

export function findActiveFeedKey(db: Database, keyHash: Buffer): Promise<FeedKey | undefined> {
  return db
    .selectFrom("feedKeys")
    .select(columns)
    .where("keyHash", "=", keyHash)
    .where("revokedAt", "is", null)
    .executeTakeFirst();
}

export function findActiveFeedKeysCalled(db: Database, idOrName: string): Promise<FeedKey[]> {
  return db
    .selectFrom("feedKeys")
    .select(columns)
    .where(sql<boolean>`${idOrName} in (id::text, name)`)
    .where("revokedAt", "is", null)
    .execute();
}

export async function updateFeedKey(
  db: Database,
  id: string,
  change: { lastUsedAt: Date } | { revokedAt: Date },
): Promise<void> {
  await db.updateTable("feedKeys").set(change).where("id", "=", id).execute();
}
