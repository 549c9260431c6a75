import { groupBy } from "@brierly/shared/collections";
import type { Match } from "@brierly/shared/records/match";
import { foldName } from "@brierly/shared/records/names";

import { OperatorError } from "../operator-error";
import type { SportHistory } from "./sport-history";

/** Challengers, and ITF events, which go by an S or by their prize money. */
const BELOW_TOUR_LEVEL = /^(C|S|\d+)$/;

function tennisLevelOf({ level = "", stage }: Match): string {
  if (BELOW_TOUR_LEVEL.test(level)) return "Challengers and below";
  return stage === "qualifying" ? "qualifying" : "main draws";
}

/** Tennis tournaments are too many and too small to score apart, so they go by tour and level. */
function competitionOf({ names }: SportHistory, match: Match): string {
  if (match.tour) return `${match.tour} ${tennisLevelOf(match)}`;
  return names.get(match.competitionId) ?? match.competitionId;
}

/** Largest first. */
export function byCompetition<Row extends { match: Match }>(
  history: SportHistory,
  rows: readonly Row[],
): { name: string; rows: Row[] }[] {
  return [...groupBy(rows, ({ match }) => competitionOf(history, match))]
    .map(([name, ownRows]) => ({ name, rows: ownRows }))
    .sort((first, second) => second.rows.length - first.rows.length);
}

export function inCompetitions<Row extends { match: Match }>(
  history: SportHistory,
  rows: readonly Row[],
  typedNames: readonly string[],
): Row[] {
  const groups = byCompetition(history, rows);
  const chosen = typedNames.flatMap((typedName) => {
    const group = groups.find(({ name }) => foldName(name) === foldName(typedName));
    if (group) return group.rows;
    const choices = groups.map(({ name }) => `"${name}"`).join(", ");
    throw new OperatorError(`"${typedName}" has no result in these days. Choose from ${choices}.`);
  });
  const wanted = new Set(chosen);
  return rows.filter((row) => wanted.has(row));
}
