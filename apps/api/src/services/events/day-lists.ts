import { shiftDay } from "@brierly/shared/rules/days";
import { isAwaitingResult, isDelayed } from "@brierly/shared/rules/freshness";

import { cacheRead } from "../../database/read-cache";
import type { CachingStorage } from "../../dependencies";
import type { EventListing } from "../../repositories/event-listings";
import { findUnlockedIds, weekOf } from "../analyses/quota";
import type { Member } from "../members/sessions";
import type { Page } from "../paging";
import {
  dayPageRequest,
  describeEvent,
  loadDayPage,
  type DayList,
  type DayListQuery,
  type DayPageRequest,
} from "./events";

const ROWS_KEPT = 30_000;
/** Counted for each page besides its rows, so that empty ones cannot pile up. */
const PAGE_OVERHEAD = 10;

interface KeptPage extends Page<EventListing> {
  guestList?: DayList;
}

function keyOf({ window, cursor = "", limit }: DayPageRequest): string {
  const { day, from, until, sportId } = window;
  return `${day} ${from.getTime()} ${until.getTime()} ${sportId} ${limit} ${cursor}`;
}

/** These two flags change with the clock alone. */
function stillHolds({ events }: DayList, listings: readonly EventListing[], now: Date): boolean {
  return listings.every(
    (listing, index) =>
      events[index]?.delayed === isDelayed(listing, now) &&
      events[index].awaitingResult === isAwaitingResult(listing, now),
  );
}

function guestListOf(page: KeptPage, now: Date): DayList {
  if (!page.guestList || !stillHolds(page.guestList, page.rows, now)) {
    const events = page.rows.map((listing) => describeEvent(listing, false, now));
    page.guestList = Object.freeze({ events, nextCursor: page.nextCursor });
  }
  return page.guestList;
}

function withUnlocks(list: DayList, unlockedIds: ReadonlySet<string>): DayList {
  if (unlockedIds.size === 0) return list;
  const events = list.events.map((event) =>
    unlockedIds.has(event.id) ? { ...event, unlocked: true } : event,
  );
  return { ...list, events };
}

/** Lists a day's events from a cache that everyone shares. A member's unlocks are read each time. */
export function createDayLister({
  db,
  clock,
  notices,
}: CachingStorage): (member: Member | null, query: DayListQuery) => Promise<DayList> {
  const readPage = cacheRead<DayPageRequest, KeptPage>(notices, {
    load: (request) => loadDayPage(db, request),
    keyOf,
    topicsOf: ({ window }) => [-1, 0, 1].map((days) => shiftDay(window.day, days)),
    capacity: ROWS_KEPT,
    sizeOf: ({ rows }) => rows.length + PAGE_OVERHEAD,
  });

  return async (member, query) => {
    const now = clock.now();
    const page = await readPage(dayPageRequest(query, member, now));
    const list = guestListOf(page, now);
    if (!member) return list;
    return withUnlocks(list, await findUnlockedIds(db, member.id, weekOf(member, now), page.rows));
  };
}
