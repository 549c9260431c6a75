import type { Side } from "@brierly/shared/outcomes";
import { bounds } from "@brierly/shared/records/bounds";
import type { SourceMatch, SourceName } from "@brierly/shared/records/source";
import {
  statRange,
  type NumberRange,
  type PlayerStatKey,
  type TeamStatKey,
} from "@brierly/shared/records/stats";

import { ranges, wholeNumbers } from "../cells/numbers";
import type { Moment, Row } from "../tables/row";
import type { SourceFile } from "../tables/source-file";

type HomeAndAway = readonly [homeColumn: string, awayColumn: string];

export type Score = Record<Side, number>;
export type StatColumns<Key> = readonly (readonly [key: Key, column: string])[];
export type StatsReader<Key extends string> = (
  row: Row,
) => Partial<Record<Key, number>> | undefined;

/** Both sides' scores, or undefined for a match that has not been played. */
export function readScore(row: Row, homeColumn: string, awayColumn: string): Score | undefined {
  const home = row.number(homeColumn, ranges.score);
  const away = row.number(awayColumn, ranges.score);
  if (home !== undefined && away !== undefined) return { home, away };
  if (home === undefined && away === undefined) return undefined;
  return row.reject(home === undefined ? homeColumn : awayColumn, "only one side has a score");
}

/** Two named sides and their result, if they have one. */
export function readSides(
  row: Row,
  names: HomeAndAway,
  scores?: HomeAndAway,
): Pick<SourceMatch, "status" | "home" | "away"> {
  const score = scores && readScore(row, ...scores);
  const home = { name: row.name(names[0]), score: score?.home ?? null };
  const away = { name: row.name(names[1]), score: score?.away ?? null };
  row.checkOpponents(home, away, names[1]);
  return { status: score ? "finished" : "scheduled", home, away };
}

/** A day with either a local time or an instant, from one column or from two. */
export function readStart(row: Row, dateColumn: string, timeColumn: string): Moment {
  const { day, time, instant } =
    row.moment(dateColumn) ?? row.missing<Moment>(dateColumn, { day: "" });
  const ownTime = row.time(timeColumn);
  if (ownTime !== undefined) return { day, time: ownTime };
  if (instant !== undefined) return { day, instant };
  // Spreadsheets write a bare date as its midnight.
  return { day, time: time === "00:00" ? undefined : time };
}

export function readSourceName(
  row: Row,
  nameColumn: string,
  idColumn?: string,
): SourceName | undefined {
  const name = row.text(nameColumn);
  if (name === undefined) return undefined;
  return idColumn === undefined ? { name } : { name, sourceId: row.id(idColumn) };
}

/** Reads whichever of these statistics the file has; undefined when a row has none. */
export function statsReader<Key extends TeamStatKey | PlayerStatKey>(
  file: SourceFile,
  columns: StatColumns<Key>,
  widerRange?: NumberRange,
): StatsReader<Key> {
  const present = columns
    .filter(([, column]) => file.table.has(column))
    .map(([key, column]) => ({ key, column, range: widerRange ?? statRange(key) }));
  return (row) => {
    let stats: Partial<Record<Key, number>> | undefined;
    for (const { key, column, range } of present) {
      const value = row.number(column, range);
      if (value === undefined) continue;
      stats ??= {};
      stats[key] = value;
    }
    return stats;
  };
}

/** For publishers whose unknown counts come out negative: the result stands without them. */
export function countsReader(
  file: SourceFile,
  columns: StatColumns<TeamStatKey>,
): StatsReader<TeamStatKey> {
  const read = statsReader(file, columns, wholeNumbers(-bounds.statistic, bounds.statistic));
  return (row) => {
    const stats = read(row);
    return stats && Object.values(stats).every((count) => count >= 0) ? stats : undefined;
  };
}

export function withPrefix<Key>(prefix: string, columns: StatColumns<Key>): StatColumns<Key> {
  return columns.map(([key, column]) => [key, prefix + column]);
}
