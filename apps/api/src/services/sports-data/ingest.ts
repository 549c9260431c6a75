import { feedToBatch } from "@brierly/importers/feed-batch";
import { formatAliasFile } from "@brierly/importers/resolution/alias-file";
import { FEED_SOURCE } from "@brierly/importers/resolution/channel";
import { describeSuggestion, ImportRefusedError } from "@brierly/importers/resolution/refusal";
import { ApiError } from "@brierly/shared/errors";
import type { Feed } from "@brierly/shared/schemas/feed";
import type { ImportReport } from "@brierly/shared/schemas/import-report";

import type { Storage } from "../../dependencies";
import { writeBatch } from "../writer/write-records";

const NAMES_SHOWN = 50;

function itemAt({ file, row = 1 }: { file: string; row?: number }): string {
  return `${file}[${row - 1}]`;
}

function toApiError({ problems, suggestions, needTimezone }: ImportRefusedError): ApiError {
  const faults = [
    ...problems.map((problem) => `${itemAt(problem)}: ${problem.cause}`),
    ...needTimezone.map(
      (name) => `timezone: "${name}" has none yet, so send it, or give startsAt an offset`,
    ),
  ];
  if (faults.length > 0) return new ApiError("invalid_request", faults.join("; "));

  const shown = suggestions.slice(0, NAMES_SHOWN);
  const lines = [
    ...shown.map(
      (suggestion) => `${itemAt(suggestion.origin)}: ${describeSuggestion(suggestion)}.`,
    ),
    'Send the known names, or save the lines below as aliases.csv, change "same" to "different" where it is wrong, and run: npm run cli -- import --aliases aliases.csv',
    formatAliasFile(shown),
  ];
  return new ApiError("conflict", lines.join("\n"));
}

/** Writes one checked batch from the live feed, whole or not at all. */
export async function ingestFeed(storage: Storage, feed: Feed): Promise<ImportReport> {
  try {
    return await writeBatch(storage, feedToBatch(feed, FEED_SOURCE), { channel: "feed" });
  } catch (error) {
    throw error instanceof ImportRefusedError ? toApiError(error) : error;
  }
}
