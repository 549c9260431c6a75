import { ApiError } from "@brierly/shared/errors";
import type { ImportChoices } from "@brierly/shared/schemas/upload";

import type { Database } from "../../database/schema";
import type { Storage } from "../../dependencies";
import {
  deleteUpload,
  findUpload,
  updateUpload,
  type StoredUpload,
} from "../../repositories/uploads";
import { queueJob } from "../../worker/queue";
import { audited, type Actor, type Deed } from "../staff/audit";

export function uploadDeed({ id, name }: StoredUpload, action: Deed["action"]): Deed {
  return { action, subjectId: id, detail: name };
}

/** Files share one lane, so that only one is ever in memory and other jobs keep their turn. */
export async function handToWorker(
  db: Database,
  upload: StoredUpload,
  change: Partial<Pick<StoredUpload, "status" | "size" | "choices">>,
): Promise<void> {
  await updateUpload(db, upload, { ...change, progress: 0 });
  await queueJob(db, "processUpload", { uploadId: upload.id }, { lane: "uploads", maxAttempts: 3 });
}

async function requireOwnUpload(db: Database, staff: Actor, id: string): Promise<StoredUpload> {
  const upload = await findUpload(db, id);
  if (upload?.staffId !== staff.id) throw new ApiError("not_found", "There is no such file.");
  return upload;
}

async function requirePreviewed(db: Database, staff: Actor, id: string): Promise<StoredUpload> {
  const upload = await requireOwnUpload(db, staff, id);
  if (upload.status !== "previewed") {
    throw new ApiError("conflict", "This file is being checked, or has been sent for import.");
  }
  return upload;
}

export async function checkAgain(
  storage: Storage,
  staff: Actor,
  id: string,
  choices: ImportChoices,
): Promise<void> {
  await audited(storage, staff, async ({ db }) => {
    const upload = await requirePreviewed(db, staff, id);
    await handToWorker(db, upload, { status: "checking", choices });
    return uploadDeed(upload, "file.check");
  });
}

export async function startImport(storage: Storage, staff: Actor, id: string): Promise<void> {
  await audited(storage, staff, async ({ db }) => {
    const upload = await requirePreviewed(db, staff, id);
    if (!upload.preview?.report) {
      throw new ApiError("conflict", "Settle what the preview asks first.");
    }
    await handToWorker(db, upload, { status: "importing" });
    return uploadDeed(upload, "file.start");
  });
}

export async function discardUpload(
  storage: Storage,
  staff: Actor,
  id: string,
  seenAs?: StoredUpload["status"],
): Promise<void> {
  await audited(storage, staff, async ({ db }) => {
    const upload = await requireOwnUpload(db, staff, id);
    if (seenAs === "importing" && upload.status === "imported") {
      throw new ApiError("conflict", "It is too late to stop: this file has been imported.");
    }
    await deleteUpload(db, id);
    return uploadDeed(upload, "file.discard");
  });
}
