import { ImportRefusedError } from "@brierly/importers/resolution/refusal";

import { isDatabaseOutage } from "../database/failures";
import type { Dependencies, Storage } from "../dependencies";
import {
  deleteUploadParts,
  findUpload,
  readUploadBytes,
  updateUpload,
  type StoredUpload,
} from "../repositories/uploads";
import {
  importUpload,
  type ImportOptions,
  type Upload,
} from "../services/sports-data/import-files";
import { audited } from "../services/staff/audit";
import { emptyPreview, previewFile } from "../services/uploads/preview";
import type { WriteProgress } from "../services/writer/write-records";
import type { JobPayloads } from "../worker/queue";

const PROGRESS_SAVED_EVERY_MS = 500;

/** Ends the work on a file, and rolls it back. */
class DiscardedError extends Error {}

interface ProgressTracker {
  report(progress: WriteProgress): void;
  stop(): void;
}

/** Saves progress beside the import's transaction, so that any server can show it. */
function trackProgress({ db, logger }: Dependencies, upload: StoredUpload): ProgressTracker {
  let progress = 0;
  let isWanted = true;
  const timer = setInterval(async () => {
    try {
      isWanted = await updateUpload(db, upload, { progress });
    } catch (error) {
      logger.warn({ err: error }, "an import's progress could not be saved");
    }
  }, PROGRESS_SAVED_EVERY_MS);

  return {
    report({ share }) {
      if (!isWanted) throw new DiscardedError();
      progress = share;
    },
    stop: () => clearInterval(timer),
  };
}

function optionsOf({ name, choices }: StoredUpload): ImportOptions {
  const { decisions, timezones, ...reading } = choices;
  return {
    ...reading,
    skipBadRows: true,
    decisions: decisions?.map((decision) => ({ ...decision, origin: { file: name, row: 1 } })),
    timezoneFor: (asked) => timezones?.find(({ competition }) => competition === asked)?.timezone,
  };
}

async function check(
  storage: Storage,
  upload: StoredUpload,
  file: Upload,
  options: ImportOptions,
): Promise<void> {
  const preview = await previewFile(storage, file, options);
  await updateUpload(storage.db, upload, { status: "previewed", preview });
}

async function store(
  storage: Storage,
  upload: StoredUpload,
  file: Upload,
  options: ImportOptions,
): Promise<void> {
  await audited(storage, { id: upload.staffId }, async (transaction) => {
    const report = await importUpload(transaction, file, options);
    const isWanted = await updateUpload(transaction.db, upload, {
      status: "imported",
      progress: 1,
      report,
    });
    if (!isWanted) throw new DiscardedError();
    await deleteUploadParts(transaction.db, upload.id);
    const detail = `${upload.name}: ${report.added} added, ${report.changed} changed, ${report.skipped} skipped`;
    return { action: "file.import", subjectId: upload.id, detail };
  });
}

/** What was imported since the preview can raise questions that the preview did not ask. */
async function storeOrAskAgain(
  storage: Storage,
  upload: StoredUpload,
  file: Upload,
  options: ImportOptions,
): Promise<void> {
  try {
    await store(storage, upload, file, options);
  } catch (error) {
    if (!(error instanceof ImportRefusedError)) throw error;
    await check(storage, upload, file, options);
  }
}

/** Checks or imports a file from the console, whichever its status asks for. */
export async function processUpload(
  dependencies: Dependencies,
  { uploadId }: JobPayloads["processUpload"],
): Promise<void> {
  const { db, logger } = dependencies;
  const upload = await findUpload(db, uploadId);
  if (upload?.status !== "checking" && upload?.status !== "importing") return;

  const work = upload.status === "checking" ? check : storeOrAskAgain;
  const tracker = trackProgress(dependencies, upload);
  try {
    const file = { name: upload.name, bytes: await readUploadBytes(db, upload) };
    await work(dependencies, upload, file, { ...optionsOf(upload), onProgress: tracker.report });
  } catch (error) {
    if (isDatabaseOutage(error)) throw error;
    if (error instanceof DiscardedError) return;
    logger.error({ err: error, uploadId }, "a file could not be processed");
    const refusal = "Something went wrong on our side, and nothing was imported.";
    await updateUpload(db, upload, { status: "previewed", preview: { ...emptyPreview, refusal } });
  } finally {
    tracker.stop();
  }
}
