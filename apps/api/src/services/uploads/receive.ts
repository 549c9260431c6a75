import { ApiError } from "@brierly/shared/errors";
import { requireAllowedSize } from "@brierly/shared/rules/uploads";

import type { Database } from "../../database/schema";
import type { Storage } from "../../dependencies";
import { deleteUpload, insertUpload, insertUploadPart } from "../../repositories/uploads";
import { audited, type Actor } from "../staff/audit";
import { handToWorker, uploadDeed } from "./manage";

const PART_BYTES = 2 * 1024 * 1024;

type Body = AsyncIterable<Uint8Array> | Uint8Array[];

async function* inParts(body: Body): AsyncGenerator<Buffer> {
  let held: Uint8Array[] = [];
  let heldBytes = 0;
  for await (const chunk of body) {
    held.push(chunk);
    heldBytes += chunk.length;
    if (heldBytes < PART_BYTES) continue;
    yield Buffer.concat(held);
    held = [];
    heldBytes = 0;
  }
  if (heldBytes > 0) yield Buffer.concat(held);
}

/** Answers with the file's size. */
async function storeParts(db: Database, uploadId: string, body: Body): Promise<number> {
  let size = 0;
  for await (const bytes of inParts(body)) {
    requireAllowedSize(size + bytes.length);
    await insertUploadPart(db, { uploadId, start: size, bytes });
    size += bytes.length;
  }
  if (size === 0) throw new ApiError("invalid_request", "The file is empty.");
  return size;
}

/** Streams a file into the database, outside a transaction so that a slow sender holds no connection. */
export async function receiveUpload(
  storage: Storage,
  staff: Actor,
  name: string,
  body: Body,
): Promise<{ id: string }> {
  const { db, clock } = storage;
  const upload = await insertUpload(db, {
    staffId: staff.id,
    name,
    status: "receiving",
    createdAt: clock.now(),
  });
  try {
    const size = await storeParts(db, upload.id, body);
    await audited(storage, staff, async (transaction) => {
      await handToWorker(transaction.db, upload, { status: "checking", size });
      return uploadDeed(upload, "file.upload");
    });
    return { id: upload.id };
  } catch (error) {
    await deleteUpload(db, upload.id);
    throw error;
  }
}
