import type { SeasonTable, TableEntry } from "@brierly/shared/schemas/competition-page";

import type { Format } from "../../../lib/i18n/locale-provider";

export interface Column {
  key: "played" | "won" | "drawn" | "lost" | "scores" | "difference" | "points" | "winShare";
  span: number;
  /** The narrowest card that has room for it. */
  from: number;
  write: (entry: TableEntry, format: Format) => string;
}

const PHONE = 320;
export const WIDE_TABLE = 600;

function count(
  key: "played" | "won" | "drawn" | "lost" | "points",
  span: number,
  from = 0,
): Column {
  return { key, span, from, write: (entry, format) => format.number(entry[key]) };
}

function difference(span: number, from = 0): Column {
  return {
    key: "difference",
    span,
    from,
    write: (entry, format) => format.signed(entry.scoreDifference),
  };
}

const scores: Column = {
  key: "scores",
  span: 84,
  from: WIDE_TABLE,
  write: ({ scored, conceded }) => `${scored}–${conceded}`,
};

const winShare: Column = {
  key: "winShare",
  span: 48,
  from: 0,
  write: ({ points, played }, format) => (played > 0 ? format.percent(points / played, 1) : "–"),
};

const columnsByRanking = {
  points: [
    count("played", 24),
    count("won", 22, PHONE),
    count("drawn", 22, PHONE),
    count("lost", 22, PHONE),
    scores,
    difference(36),
    count("points", 28),
  ],
  wins: [
    count("played", 30, PHONE),
    count("won", 28),
    count("drawn", 22, PHONE),
    count("lost", 28),
    scores,
    difference(52, WIDE_TABLE),
    winShare,
  ],
};

/** The last one ranks the table. */
export function columnsFor({ rankedBy, table }: SeasonTable, width: number): Column[] {
  const hasDraws = table.some(({ drawn }) => drawn > 0);
  return columnsByRanking[rankedBy].filter(
    ({ key, from }) => width >= from && (hasDraws || key !== "drawn"),
  );
}
