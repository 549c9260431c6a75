import { RELIABILITY_FORECASTS, type ScoredForecast } from "@brierly/analysis/reliability";
import type { Match } from "@brierly/shared/records/match";
import type { Insertable } from "kysely";

import { anyOf, insertRows } from "../database/bulk";
import type { Database, Tables } from "../database/schema";
import { toProbabilities } from "./probability-columns";

export type NewScoredForecast = Insertable<Tables["scoredForecasts"]>;

/** A tour's tournaments share one record. */
export function recordKeyOf({
  sportId,
  tour,
  competitionId,
}: Pick<Match, "sportId" | "tour" | "competitionId">): string {
  return tour ? `${sportId} ${tour}` : competitionId;
}

/** Makes these the only rows of the given events. */
export async function replaceScoredForecasts(
  db: Database,
  eventIds: readonly string[],
  rows: readonly NewScoredForecast[],
): Promise<void> {
  await db.deleteFrom("scoredForecasts").where("eventId", "=", anyOf(eventIds)).execute();
  await insertRows(db, "scoredForecasts", rows);
}

/** The forecasts that reliability rests on, newest first. */
export async function loadRecord(db: Database, recordKey: string): Promise<ScoredForecast[]> {
  const rows = await db
    .selectFrom("scoredForecasts")
    .select(["pHome", "pDraw", "pAway", "outcome", "backTested"])
    .where("recordKey", "=", recordKey)
    .orderBy("date", "desc")
    .orderBy("eventId", "desc")
    .limit(RELIABILITY_FORECASTS)
    .execute();
  return rows.map((row) => ({
    probabilities: toProbabilities(row),
    outcome: row.outcome,
    backTested: row.backTested,
  }));
}
