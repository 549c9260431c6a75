import type { ForecastsQuery } from "@brierly/shared/routes/accuracy";
import { hasDraws } from "@brierly/shared/sports";

import { csvLines, type CsvCell } from "../../csv";
import type { Storage } from "../../dependencies";
import type { EventListing } from "../../repositories/event-listings";
import {
  listPastForecasts,
  type ForecastPosition,
  type PastForecastRow,
} from "../../repositories/past-forecasts";
import { withListings } from "../events/with-events";
import type { Member } from "../members/sessions";
import { positionOf, spanOf } from "./read";

const ROWS_AT_ONCE = 1000;

/** Probabilities keep every digit, so that each figure can be worked out again exactly. */
const columns: Record<string, (row: PastForecastRow & { event: EventListing }) => CsvCell> = {
  date: ({ date }) => date,
  sport: ({ event }) => event.sportId,
  competition: ({ event }) => event.competition,
  home: ({ event }) => event.homeName,
  away: ({ event }) => event.awayName,
  kind: ({ backTested }) => (backTested ? "back-tested" : "published"),
  published_at: ({ publishedAt }) => publishedAt?.toISOString(),
  starts_at: ({ event }) => (event.timeConfirmed ? event.startsAt.toISOString() : null),
  p_home: ({ pHome }) => pHome,
  p_draw: ({ pDraw, event }) => (hasDraws(event.sportId) ? pDraw : null),
  p_away: ({ pAway }) => pAway,
  score_home: ({ event }) => event.scoreHome,
  score_away: ({ event }) => event.scoreAway,
  result: ({ outcome }) => outcome,
};

/** The file in parts, so that a long one neither fills the memory nor holds up other requests. */
export async function* exportForecasts(
  { db, clock }: Storage,
  member: Member,
  query: ForecastsQuery,
): AsyncGenerator<string> {
  const span = spanOf(query, member, clock.now());
  const cells = Object.values(columns);
  yield csvLines([Object.keys(columns)]);

  let after: ForecastPosition | undefined;
  do {
    const forecasts = await listPastForecasts(db, span, after, ROWS_AT_ONCE);
    const rows = await withListings(db, forecasts);
    yield csvLines(rows.map((row) => cells.map((cell) => cell(row))));
    const last = forecasts[ROWS_AT_ONCE - 1];
    after = last && positionOf(last);
  } while (after);
}
