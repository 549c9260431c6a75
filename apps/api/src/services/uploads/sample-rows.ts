import { setImmediate as letOthersRun } from "node:timers/promises";

import type { Reading } from "@brierly/importers/reading";
import { groupBy, unique } from "@brierly/shared/collections";
import { bounds } from "@brierly/shared/records/bounds";
import type { Problem, SourceBatch, SourceMatch } from "@brierly/shared/records/source";
import type { Preview, PreviewMatch, PreviewRow } from "@brierly/shared/schemas/upload";

const ROWS_SHOWN: Record<PreviewRow["check"], number> = { error: 100, unmatched: 20, ready: 6 };

export type RowSample = Pick<Preview, "goodRows" | "badRows" | "rows">;

const PARTS_IN_ORDER = ["date", "home", "away"] as const;

function quoteRow(problems: Problem[]): Pick<PreviewRow, "match" | "faulty"> {
  const cells = problems[0]?.cells;
  if (!cells) return {};
  const texts = cells.map(({ text }) => text.trim().slice(0, bounds.nameCharacters));
  const [date = "", home = "", away = "", ...scores] = texts;
  const score = scores.some(Boolean) ? scores.map((text) => text || "?").join("–") : "";

  const badColumns = problems.map(({ column }) => column);
  const faulty = cells.flatMap(({ column }, place): (keyof PreviewMatch)[] =>
    badColumns.includes(column) ? [PARTS_IN_ORDER[place] ?? "score"] : [],
  );
  return { match: { date, home, away, score }, faulty: unique(faulty) };
}

/** A reader lists each bad cell, and a row may have several. */
function badRowsOf(problems: Problem[]): PreviewRow[] {
  return [...groupBy(problems, (problem) => problem.row)].map(([row, ofRow]) => ({
    row,
    check: "error",
    note: ofRow.map(({ column, cause }) => (column ? `${column}: ${cause}` : cause)).join("; "),
    ...quoteRow(ofRow),
  }));
}

function describeMatch({ date, startsAt, home, away }: SourceMatch): PreviewMatch {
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
