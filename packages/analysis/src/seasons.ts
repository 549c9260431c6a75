import type { Match } from "@brierly/shared/records/match";
import { dayNumber } from "@brierly/shared/rules/days";

import { newestFirst } from "./appearances";

export type Dated = Pick<Match, "date" | "season">;

export const LONGEST_SEASON_DAYS = 365;
/** Longer than a winter break and shorter than a summer one. */
const OFF_SEASON_DAYS = 70;

function daysBetween(earlier: Dated, later: Dated): number {
  return dayNumber(later.date) - dayNumber(earlier.date);
}

/**
 * Those of a competition's matches that belong to the same season as `latest`, up to its day and
 * newest first. Where a source names no seasons, a long break divides them.
 */
export function seasonUpTo<Played extends Match>(
  latest: Dated,
  matches: readonly Played[],
): Played[] {
  const season: Played[] = [];
  let name = latest.season;
  for (const match of newestFirst(matches)) {
    if (match.date > latest.date) continue;
    if (daysBetween(match, latest) > LONGEST_SEASON_DAYS) break;

    const bothNamed = name !== undefined && match.season !== undefined;
    if (bothNamed && match.season !== name) continue;
    if (!bothNamed && daysBetween(match, season.at(-1) ?? latest) > OFF_SEASON_DAYS) break;
    name ??= match.season;
    season.push(match);
  }
  return season;
}

/** The whole season that `within` belongs to, its later matches included, newest first. */
export function seasonAround(within: Dated, matches: readonly Match[]): Match[] {
  const last = { ...within };
  for (const match of newestFirst(matches).reverse()) {
    if (match.date < within.date) continue;

    const bothNamed = last.season !== undefined && match.season !== undefined;
    if (bothNamed && match.season !== last.season) continue;
    if (!bothNamed && daysBetween(last, match) > OFF_SEASON_DAYS) break;
    last.date = match.date;
    last.season ??= match.season;
  }
  return seasonUpTo(last, matches);
}
