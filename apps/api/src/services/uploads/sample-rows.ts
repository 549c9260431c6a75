import { setImmediate as letOthersRun } from "node:timers/promises";

import type { Reading } from "@brierly/importers/reading";
import { groupBy } from "@brierly/shared/collections";
import type { Problem, SourceBatch, SourceMatch } from "@brierly/shared/records/source";
import type { Preview, PreviewRow } from "@brierly/shared/schemas/upload";

const ROWS_SHOWN: Record<PreviewRow["check"], number> = { error: 100, unmatched: 20, ready: 6 };

export type RowSample = Pick<Preview, "goodRows" | "badRows" | "rows">;

/** A reader lists each bad cell, and a row may have several. */
function badRowsOf(problems: Problem[]): PreviewRow[] {
  return [...groupBy(problems, (problem) => problem.row)].map(([row, cells]) => ({
    row,
    check: "error",
    note: cells.map(({ column, cause }) => (column ? `${column}: ${cause}` : cause)).join("; "),
  }));
}

function describeMatch({ date, startsAt, home, away }: SourceMatch): PreviewRow["match"] {
  return {
    date: date ?? startsAt?.slice(0, 10) ?? "",
    home: home.name,
    away: away.name,
    score: home.score === null ? "" : `${home.score}–${away.score}`,
  };
}

function goodRowsOf(
  { matches, injuries, playerRatings }: SourceBatch,
  unmatched: ReadonlySet<string>,
): PreviewRow[] {
  const checkOf = (...names: string[]): PreviewRow["check"] =>
    names.some((name) => unmatched.has(name)) ? "unmatched" : "ready";
  return [
    ...matches.map((match) => ({
      row: match.origin.row,
      check: checkOf(match.home.name, match.away.name),
      match: describeMatch(match),
    })),
    ...injuries.map(({ origin, player, team = player, status }) => ({
      row: origin.row,
      check: checkOf(player.name, team.name),
      note: `${player.name}: ${status}`,
    })),
    ...playerRatings.map(({ origin, player, season }) => ({
      row: origin.row,
      check: checkOf(player.name),
      note: `${player.name}: rating for ${season}`,
    })),
  ];
}

/** Counts all of a file's rows, and keeps a few of each kind, problems first. */
export async function sampleRows(
  readings: AsyncIterable<Reading>,
  unmatchedNames: ReadonlySet<string>,
): Promise<RowSample> {
  const kept: Record<PreviewRow["check"], PreviewRow[]> = { error: [], unmatched: [], ready: [] };
  const counts = { goodRows: 0, badRows: 0 };
  for await (const { batch, problems } of readings) {
    for (const row of [...badRowsOf(problems), ...goodRowsOf(batch, unmatchedNames)]) {
      counts[row.check === "error" ? "badRows" : "goodRows"] += 1;
      if (kept[row.check].length < ROWS_SHOWN[row.check]) kept[row.check].push(row);
    }
    await letOthersRun();
  }
  return { ...counts, rows: [...kept.error, ...kept.unmatched, ...kept.ready] };
}
