import { ApiError } from "@brierly/shared/errors";
import type { z } from "zod";

export interface Page<Row> {
  rows: Row[];
  nextCursor: string | null;
}

export function decodeCursor<Position>(
  schema: z.ZodType<Position>,
  cursor: string | undefined,
): Position | undefined {
  if (!cursor) return undefined;
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, "base64url").toString()));
  } catch {
    throw new ApiError("invalid_request", "cursor: must be the nextCursor of an earlier page.");
  }
}

/** Cuts a page from rows fetched with `limit + 1`; the extra row tells that more follow. */
export function pageOf<Row>(
  rows: Row[],
  limit: number,
  positionOf: (row: Row) => unknown,
): Page<Row> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    rows: rows.slice(0, limit),
    nextCursor: last ? Buffer.from(JSON.stringify(positionOf(last))).toString("base64url") : null,
  };
}
