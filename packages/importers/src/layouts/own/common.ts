import type { SourceName } from "@brierly/shared/records/source";
import { sportIds, type SportId } from "@brierly/shared/sports";

import { keywordOf } from "../../cells/text";
import { FileRefusedError } from "../../reading";
import type { Row } from "../../tables/row";

/** The source of every file in our own CSV and JSON. */
export const OWN_SOURCE = "brierly";

const OTHER_HEADINGS = {
  sportId: ["sport"],
  competition: ["league"],
  startsAt: ["date"],
  homeName: ["home", "homeTeam"],
  awayName: ["away", "awayTeam"],
  scoreHome: ["homeScore", "homeGoals", "homePoints"],
  scoreAway: ["awayScore", "awayGoals", "awayPoints"],
  playerName: ["player"],
  teamName: ["team"],
};

const columnOfKeyword = new Map(
  Object.entries(OTHER_HEADINGS).flatMap(([column, others]) =>
    others.map((other) => [keywordOf(other), column] as const),
  ),
);

/** Accepts the headings that people write unprompted, where the documented one is absent. */
export function ownHeadings(keywords: readonly string[]): string[] {
  const written = new Set(keywords);
  return keywords.map((keyword) => {
    const column = columnOfKeyword.get(keyword);
    return column && !written.has(keywordOf(column)) ? column : keyword;
  });
}

export function readSport(row: Row): SportId {
  const { options, table, place } = row.file;
  const sportId = row.choice("sportId", sportIds) ?? options.sportId;
  if (sportId) return sportId;
  if (table.has("sportId")) return row.missing("sportId", "football");
  const cause = "it does not name its sport; add a sportId column or give one with --sport";
  throw new FileRefusedError("needs-sport", { file: place.path, cause });
}

export function readPlayer(row: Row): SourceName {
  return {
    name: row.name("playerName"),
    sourceId: row.id("playerRef"),
    position: row.text("position"),
  };
}
