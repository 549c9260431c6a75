import { summariseAccuracy } from "@brierly/analysis/accuracy";
import type { ParsedInput, RouteAnswer } from "@brierly/shared/route";
import type { Accuracy, accuracyRoutes, ForecastsQuery } from "@brierly/shared/routes/accuracy";
import { accuracyPeriod } from "@brierly/shared/rules/accuracy";
import { dayInZone } from "@brierly/shared/rules/days";
import { labelProbabilities } from "@brierly/shared/rules/percentages";
import { dayField, idField } from "@brierly/shared/schemas/fields";
import type { SportId } from "@brierly/shared/sports";
import { z } from "zod";

import type { Storage } from "../../dependencies";
import { loadTallies } from "../../repositories/accuracy-months";
import {
  listPastForecasts,
  type ForecastPosition,
  type ForecastSpan,
  type PastForecastRow,
} from "../../repositories/past-forecasts";
import { toProbabilities } from "../../repositories/probability-columns";
import { withEvents } from "../events/with-events";
import type { Member } from "../members/sessions";
import { decodeCursor, pageOf } from "../paging";

const positionSchema = z.tuple([dayField, idField]);

export function positionOf({ date, eventId }: PastForecastRow): ForecastPosition {
  return [date, eventId];
}

function periodFor(member: Member, now: Date): string[] {
  return accuracyPeriod(dayInZone(now, member.timezone));
}

export function spanOf({ month, sport }: ForecastsQuery, member: Member, now: Date): ForecastSpan {
  return { months: month ? [month] : periodFor(member, now), sportId: sport };
}

export async function readAccuracy(
  { db, clock }: Storage,
  member: Member,
  sportId: SportId | undefined,
): Promise<Accuracy> {
  const period = periodFor(member, clock.now());
  return summariseAccuracy(await loadTallies(db, period, sportId), period, sportId ?? null);
}

export async function readPastForecasts(
  storage: Storage,
  member: Member,
  query: ParsedInput<typeof accuracyRoutes.forecasts>["query"],
): Promise<RouteAnswer<typeof accuracyRoutes.forecasts>> {
  const span = spanOf(query, member, storage.clock.now());
  const after = decodeCursor(positionSchema, query.cursor);
  const found = await listPastForecasts(storage.db, span, after, query.limit + 1);
  const { rows, nextCursor } = pageOf(found, query.limit, positionOf);

  const forecasts = (await withEvents(storage, member, rows)).map((row) => ({
    id: row.eventId,
    event: row.event,
    backTested: row.backTested,
    publishedAt: row.publishedAt?.toISOString() ?? null,
    probabilities: labelProbabilities(row.event.sportId, toProbabilities(row)),
    result: row.outcome,
  }));
  return { forecasts, nextCursor };
}
