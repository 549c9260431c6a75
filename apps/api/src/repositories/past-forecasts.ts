import { shiftMonth } from "@brierly/shared/rules/accuracy";
import type { SportId } from "@brierly/shared/sports";
import { sql, type Selectable, type SelectQueryBuilder } from "kysely";

import type { Database, Tables } from "../database/schema";
import type { ProbabilityColumns } from "../database/tables/analyses";

type ScoredRow = Selectable<Tables["scoredForecasts"]>;
type Scoring = Pick<ScoredRow, keyof ProbabilityColumns | "outcome" | "backTested">;

export type PastForecastRow = Scoring &
  Pick<ScoredRow, "date" | "eventId"> & { publishedAt: Date | null };

export interface ForecastSpan {
  /** One after another, oldest first. */
  months: readonly string[];
  sportId?: SportId;
}

export type ForecastPosition = [date: string, eventId: string];

function selectSpan(
  db: Database,
  { months, sportId }: ForecastSpan,
): SelectQueryBuilder<Tables, "scoredForecasts", Scoring> {
  const [first] = months;
  if (!first) throw new Error("A span needs at least one month.");
  const query = db
    .selectFrom("scoredForecasts")
    .select(["pHome", "pDraw", "pAway", "outcome", "backTested"])
    .where("date", ">=", `${first}-01`)
    .where("date", "<", `${shiftMonth(first, months.length)}-01`);
  return sportId ? query.where("sportId", "=", sportId) : query;
}

export function loadScorings(db: Database, span: ForecastSpan): Promise<Scoring[]> {
  return selectSpan(db, span).execute();
}

export function listPastForecasts(
  db: Database,
  span: ForecastSpan,
  after: ForecastPosition | undefined,
  limit: number,
): Promise<PastForecastRow[]> {
  let query = selectSpan(db, span).select(({ selectFrom }) => [
    "date",
    "eventId",
    selectFrom("analysisRevisions")
      .select("generatedAt")
      .whereRef("analysisRevisions.id", "=", "scoredForecasts.revisionId")
      .as("publishedAt"),
  ]);
  if (after) query = query.where(sql<boolean>`(date, event_id) < (${sql.join(after)})`);
  return query.orderBy("date", "desc").orderBy("eventId", "desc").limit(limit).execute();
}
