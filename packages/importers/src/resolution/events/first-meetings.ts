import { dayNumber } from "@brierly/shared/rules/days";

import type { Identities } from "../names/identities";
import { fingerprintOf, NumberTable } from "../number-table";
import type { EventUpdate } from "./event-record";
import { awaitsPlay } from "./event-set";
import { datingReach } from "./same-match";

/** Spreads one pair's days over the table. */
const DAY_STRIDE = 1_000_003;

/**
 * Spares a first import most of its look-ups: a team that is new has no events but this import's.
 * Where two keys happen to be equal, the cost is one needless look-up.
 */
export class FirstMeetings {
  private readonly pairDays: NumberTable;
  private readonly pairsWithFixtures = new Set<number>();

  constructor(private readonly identities: Identities) {
    this.pairDays = new NumberTable(identities.survey.matchRecords);
  }

  /** Takes note of a record, and answers whether no stored meeting of its teams can be its match. */
  admit(update: EventUpdate): boolean {
    const { homeId, awayId, sportId, date } = update;
    const { directory } = this.identities;
    if (directory.get(homeId).stored && directory.get(awayId).stored) return false;

    const pair = Math.floor((fingerprintOf(homeId) + fingerprintOf(awayId)) / 2);
    const keyOn = (day: number): number => Math.abs(pair + day * DAY_STRIDE);
    const day = dayNumber(date);
    const reach = datingReach(sportId);

    let isFirst = !this.pairsWithFixtures.has(pair);
    for (let nearby = day - reach; isFirst && nearby <= day + reach; nearby += 1) {
      isFirst = this.pairDays.get(keyOn(nearby)) === 0;
    }
    this.pairDays.set(keyOn(day), 1);
    if (awaitsPlay(update)) this.pairsWithFixtures.add(pair);
    return isFirst;
  }
}
