import type { EloPoint } from "@brierly/analysis/evidence";
import type { Belief } from "@brierly/models/ml/stacked-model";
import type { Match } from "@brierly/shared/records/match";
import { sql } from "kysely";

import { anyOf, insertRows } from "../database/bulk";
import type { Database, Tables } from "../database/schema";

export type Backtest = Tables["backtests"];

/** A side's ratings after one of its matches. */
export interface RatingPoint extends EloPoint, Belief {}

/** Gives a side's ratings after each of these matches of its own, in the same order. */
export type RatingHistory = (sideId: string, matches: readonly Match[]) => RatingPoint[];

/** Makes these the only rows of the given events. */
export async function replaceBacktests(
  db: Database,
  eventIds: readonly string[],
  rows: readonly Backtest[],
): Promise<void> {
  await db.deleteFrom("backtests").where("eventId", "=", anyOf(eventIds)).execute();
  await insertRows(db, "backtests", rows);
}

/** After a large import, queries are planned badly until PostgreSQL has measured the tables again. */
export async function refreshStatistics(db: Database): Promise<void> {
  await sql`analyze (skip_locked) competitions, events, backtests, scored_forecasts`.execute(db);
}

function ratingsAfter(match: Match, sideId: string, row: Backtest): RatingPoint {
  const side = match.home.id === sideId ? "home" : "away";
  return {
    date: match.date,
    elo: row[`${side}Elo`],
    eloChange: row[`${side}EloChange`],
    mean: row[`${side}Mean`],
    variance: row[`${side}Variance`],
  };
}

export async function loadRatingHistory(
  db: Database,
  matches: readonly Match[],
): Promise<RatingHistory> {
  const rows = await db
    .selectFrom("backtests")
    .selectAll()
    .where("eventId", "=", anyOf(matches.map(({ id }) => id)))
    .execute();
  const byEvent = new Map(rows.map((row) => [row.eventId, row]));

  return (sideId, ownMatches) =>
    ownMatches.flatMap((match) => {
      const row = byEvent.get(match.id);
      return row ? [ratingsAfter(match, sideId, row)] : [];
    });
}
