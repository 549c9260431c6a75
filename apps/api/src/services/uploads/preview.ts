import { readBytesInChunks } from "@brierly/importers/read-bytes";
import { describeProblem, FileRefusedError, type RefusalReason } from "@brierly/importers/reading";
import { ImportRefusedError } from "@brierly/importers/resolution/refusal";
import type { Preview } from "@brierly/shared/schemas/upload";

import type { Storage } from "../../dependencies";
import { importUpload, type ImportOptions, type Upload } from "../sports-data/import-files";
import { sampleRows } from "./sample-rows";

const questions: Partial<Record<RefusalReason, Preview["asks"]>> = {
  "needs-sport": "sportId",
  "needs-competition": "competition",
  "ambiguous-dates": "dateOrder",
};

export const emptyPreview: Preview = {
  goodRows: 0,
  badRows: 0,
  rows: [],
  names: [],
  needTimezone: [],
};

async function rehearseImport(
  storage: Storage,
  file: Upload,
  options: ImportOptions,
): Promise<Preview> {
  try {
    return {
      ...emptyPreview,
      report: await importUpload(storage, file, { ...options, dryRun: true }),
    };
  } catch (error) {
    if (!(error instanceof ImportRefusedError)) throw error;
    return {
      ...emptyPreview,
      names: error.suggestions.map(({ origin, ...suggestion }) => ({
        ...suggestion,
        row: origin.row,
      })),
      needTimezone: error.needTimezone,
      refusal: error.problems.map(describeProblem).join("\n") || undefined,
    };
  }
}

/** What importing a file would do, or what must be settled first. Nothing is stored. */
export async function previewFile(
  storage: Storage,
  file: Upload,
  options: ImportOptions,
): Promise<Preview> {
  try {
    const rehearsal = await rehearseImport(storage, file, options);
    const unmatched = new Set(rehearsal.names.map(({ name }) => name));
    const readings = readBytesInChunks(file.bytes, file.name, { ...options, quoteBadRows: true });
    const sample = await sampleRows(readings, unmatched);
    return { ...rehearsal, ...sample };
  } catch (error) {
    if (!(error instanceof FileRefusedError)) throw error;
    const asks = questions[error.reason];
    return asks ? { ...emptyPreview, asks } : { ...emptyPreview, refusal: error.message };
  }
}
