import type { Problem, SourceBatch } from "@brierly/shared/records/source";
import type { SportId } from "@brierly/shared/sports";

export const dateOrders = ["day-first", "month-first"] as const;
export type DateOrder = (typeof dateOrders)[number];

export interface ReadOptions {
  sportId?: SportId;
  /** Used where the file has no column for it, in place of the folder's name. */
  competition?: string;
  dateOrder?: DateOrder;
  /** Gives each problem its row's main cells, for a preview. */
  quoteBadRows?: boolean;
}

export interface Progress {
  done: number;
  total: number;
}

export interface Reading {
  /** The good rows. */
  batch: SourceBatch;
  files: { file: string; layout: string }[];
  /** One entry for each bad cell. The caller refuses the import or leaves those rows out. */
  problems: Problem[];
  /** Rows that the publisher is known to get wrong, or that are no real match. */
  skipped: Problem[];
  /** Whole files in a folder that hold nothing to import. */
  passedOver: Problem[];
  /** On a chunk: roughly how many of the bytes have been read. */
  progress?: Progress;
}

export type RefusalReason =
  | "web-page"
  | "unknown-layout"
  | "ambiguous-dates"
  | "too-large"
  | "unreadable"
  | "needs-competition"
  | "needs-sport"
  | "other-sport"
  | "aliases"
  | "forecasts";

/** Nothing of the file can be used. */
export class FileRefusedError extends Error {
  override readonly name = "FileRefusedError";

  constructor(
    readonly reason: RefusalReason,
    readonly problem: Problem,
  ) {
    super(describeProblem(problem));
  }
}

export function describeProblem({ file, row, column, cause }: Problem): string {
  const place = [file];
  if (row !== undefined) place.push(`row ${row}`);
  if (column) place.push(`column ${column}`);
  return `${place.join(", ")}: ${cause}`;
}

export function emptyReading(): Reading {
  return {
    batch: { matches: [], injuries: [], playerRatings: [] },
    files: [],
    problems: [],
    skipped: [],
    passedOver: [],
  };
}

export async function joinReadings(chunks: AsyncIterable<Reading>): Promise<Reading> {
  const parts: Reading[] = [];
  for await (const chunk of chunks) parts.push(chunk);
  return {
    batch: {
      matches: parts.flatMap((part) => part.batch.matches),
      injuries: parts.flatMap((part) => part.batch.injuries),
      playerRatings: parts.flatMap((part) => part.batch.playerRatings),
    },
    files: parts.flatMap((part) => part.files),
    problems: parts.flatMap((part) => part.problems),
    skipped: parts.flatMap((part) => part.skipped),
    passedOver: parts.flatMap((part) => part.passedOver),
  };
}
