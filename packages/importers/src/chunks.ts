import type { Problem } from "@brierly/shared/records/source";
import { formatCount } from "@brierly/shared/text";

import type { AnyRecord } from "./layouts/layout";
import {
  describeProblem,
  emptyReading,
  FileRefusedError,
  type Progress,
  type Reading,
} from "./reading";

const CHUNK_ENTRIES = 500;
const MAX_FAULTY_ROWS = 20_000;

/** What one row or item came to. */
export type Finding = AnyRecord | { problems: Problem[] } | { skipped: Problem };

export interface OpenFile {
  file: string;
  layout: string;
  rowCount: number;
  findings: Iterable<Finding>;
}

export function* readingsOf(
  { file, layout, rowCount, findings }: OpenFile,
  progressAt: (shareRead: number) => Progress,
): Generator<Reading> {
  let chunk: Reading = { ...emptyReading(), files: [{ file, layout }] };
  let entries = 0;
  let faultyRows = 0;
  for (const finding of findings) {
    add(finding, chunk);
    if ("problems" in finding) faultyRows += 1;
    if (faultyRows > MAX_FAULTY_ROWS) throw tooManyFaults(file, chunk.problems);
    entries += 1;
    if (entries % CHUNK_ENTRIES === 0) {
      yield { ...chunk, progress: progressAt(Math.min(1, entries / rowCount)) };
      chunk = emptyReading();
    }
  }
  yield { ...chunk, progress: progressAt(1) };
}

function add(finding: Finding, { batch, problems, skipped }: Reading): void {
  if ("home" in finding) batch.matches.push(finding);
  else if ("problems" in finding) problems.push(...finding.problems);
  else if ("skipped" in finding) skipped.push(finding.skipped);
  else if ("status" in finding) batch.injuries.push(finding);
  else batch.playerRatings.push(finding);
}

function tooManyFaults(file: string, [example]: Problem[]): FileRefusedError {
  const count = formatCount(MAX_FAULTY_ROWS);
  const cause = `over ${count} rows are bad, such as ${example && describeProblem(example)}`;
  return new FileRefusedError("unreadable", { file, cause });
}
