import type { UploadedFile } from "@brierly/shared/schemas/upload";
import type { Insertable, Selectable, Updateable } from "kysely";

import type { Database, Tables } from "../database/schema";

export type StoredUpload = Selectable<Tables["uploads"]>;

export function insertUpload(
  db: Database,
  upload: Insertable<Tables["uploads"]>,
): Promise<StoredUpload> {
  return db.insertInto("uploads").values(upload).returningAll().executeTakeFirstOrThrow();
}

/** In a transaction, the upload cannot change until that ends. */
export function findUpload(db: Database, id: string): Promise<StoredUpload | undefined> {
  return db
    .selectFrom("uploads")
    .selectAll()
    .where("id", "=", id)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

export function listUploads(db: Database, staffId: string): Promise<UploadedFile[]> {
  return db
    .selectFrom("uploads")
    .select(["id", "name", "status", "progress", "choices", "preview", "report"])
    .where("staffId", "=", staffId)
    .where("status", "!=", "receiving")
    .orderBy("createdAt")
    .execute();
}

/** False when the upload has meanwhile left that status, or been discarded. */
export async function updateUpload(
  db: Database,
  { id, status }: StoredUpload,
  change: Updateable<Tables["uploads"]>,
): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable("uploads")
    .set(change)
    .where("id", "=", id)
    .where("status", "=", status)
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

export async function deleteUpload(db: Database, id: string): Promise<void> {
  await db.deleteFrom("uploads").where("id", "=", id).execute();
}

export async function insertUploadPart(db: Database, part: Tables["uploadParts"]): Promise<void> {
  await db.insertInto("uploadParts").values(part).execute();
}

/** Reads a part at a time, since the driver holds several copies of whatever it is reading. */
export async function readUploadBytes(db: Database, { id, size }: StoredUpload): Promise<Buffer> {
  const file = Buffer.alloc(size);
  let start = 0;
  while (start < size) {
    const { bytes } = await db
      .selectFrom("uploadParts")
      .select("bytes")
      .where("uploadId", "=", id)
      .where("start", "=", start)
      .executeTakeFirstOrThrow();
    start += bytes.copy(file, start);
  }
  return file;
}

export async function deleteUploadParts(db: Database, uploadId: string): Promise<void> {
  await db.deleteFrom("uploadParts").where("uploadId", "=", uploadId).execute();
}
