import { REACH_MS } from "@brierly/analysis/publishing";
import type { ParsedInput, RouteAnswer } from "@brierly/shared/route";
import type { pickRoutes } from "@brierly/shared/routes/picks";
import { DAY_MS, shiftDay } from "@brierly/shared/rules/days";
import { idField, probabilityField } from "@brierly/shared/schemas/fields";
import { z } from "zod";

import { cacheRead } from "../../database/read-cache";
import type { CachingStorage } from "../../dependencies";
import { listPicks, type PickRow } from "../../repositories/picks";
import { calendar } from "../calendar";
import { withEvents } from "../events/with-events";
import type { Member } from "../members/sessions";
import { decodeCursor, pageOf } from "../paging";
import { favouriteOf } from "./favourite";
import { readOffers } from "./selections";

type PicksQuery = ParsedInput<typeof pickRoutes.list>["query"];
type PickReader = (
  member: Member,
  query: PicksQuery,
) => Promise<RouteAnswer<typeof pickRoutes.list>>;

/** From a day's first instant to the reach of its last. */
const DAYS_RANKED = Math.ceil(REACH_MS / DAY_MS) + 1;

const positionSchema = z.tuple([probabilityField, idField]);

type Position = z.infer<typeof positionSchema>;

function positionOf(row: PickRow): Position {
  return [favouriteOf(row).p, row.eventId];
}

function comesAfter(row: PickRow, [lastChance, lastId]: Position): boolean {
  const [chance, id] = positionOf(row);
  return chance === lastChance ? id < lastId : chance < lastChance;
}

function isWithinReach({ startsAt }: PickRow, now: Date): boolean {
  const leadMs = startsAt.getTime() - now.getTime();
  return leadMs > 0 && leadMs <= REACH_MS;
}

function askedFor(
  ranking: readonly PickRow[],
  { sport = "all", cursor }: PicksQuery,
  now: Date,
): PickRow[] {
  const after = decodeCursor(positionSchema, cursor);
  return ranking
    .filter((row) => isWithinReach(row, now) && (sport === "all" || row.sportId === sport))
    .filter((row) => !after || comesAfter(row, after));
}

/** The ranking reads every upcoming analysis and is the same for all members, so it is cached. */
export function createPickReader(storage: CachingStorage): PickReader {
  const readRanking = cacheRead(storage.notices, {
    load: (day: string) =>
      listPicks(storage.db, { now: new Date(day), withinMs: DAYS_RANKED * DAY_MS }),
    keyOf: (day) => day,
    topicsOf: (day) => Array.from({ length: DAYS_RANKED }, (_, days) => shiftDay(day, days)),
    capacity: 1,
  });

  return async (member, query) => {
    const now = storage.clock.now();
    const ranking = await readRanking(calendar.dayAt(now, "UTC"));
    const { rows, nextCursor } = pageOf(askedFor(ranking, query, now), query.limit, positionOf);

    const picks = (await withEvents(storage, member, rows)).map((row) => ({
      analysisId: row.eventId,
      ...favouriteOf(row),
      reliability: row.reliability,
      event: row.event,
    }));
    const selections = query.cursor ? [] : await readOffers(storage, member, query.sport);
    return { picks, selections, nextCursor };
  };
}
