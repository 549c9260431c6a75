import { getOrCreate } from "@brierly/shared/collections";
import { dayNumber } from "@brierly/shared/rules/days";

import type { EventFacts, EventRecord } from "./event-record";

type Pair = Pick<EventFacts, "homeId" | "awayId">;

/** A source's id for an event. Merged events have several from one source. */
export interface EventRef {
  sportId: string;
  source: string;
  ref: string;
  eventId: string;
}

interface Rivalry {
  idsByDay: Map<number, string[]>;
  /** Those that were waiting to be played at some point. */
  fixtureIds?: Set<string>;
}

function pairKey({ homeId, awayId }: Pair): string {
  return homeId < awayId ? homeId + awayId : awayId + homeId;
}

export function awaitsPlay({ status }: Pick<EventFacts, "status">): boolean {
  return status === "scheduled" || status === "postponed";
}

/** Events in memory: all of them for a back-test, or those that one chunk of an import may touch. */
export class EventSet {
  private readonly byId = new Map<string, EventRecord>();
  private readonly idsByRef = new Map<string, string>();
  private readonly rivalries = new Map<string, Rivalry>();

  constructor(events: Iterable<EventRecord> = [], refs: Iterable<EventRef> = []) {
    for (const event of events) this.put(event);
    for (const ref of refs) this.putRef(ref);
  }

  get size(): number {
    return this.byId.size;
  }

  all(): EventRecord[] {
    return [...this.byId.values()];
  }

  withId(id: string): EventRecord | undefined {
    return this.byId.get(id);
  }

  withRef(sportId: string, source: string, ref: string): EventRecord | undefined {
    return this.byId.get(this.idsByRef.get(`${sportId} ${source} ${ref}`) ?? "");
  }

  /** The pair's meetings, at either venue, within so many days of a date. */
  around(pair: Pair, date: string, reach: number): EventRecord[] {
    const idsByDay = this.rivalries.get(pairKey(pair))?.idsByDay;
    if (!idsByDay) return [];
    const middle = dayNumber(date);
    const ids: string[] = [];
    for (let day = middle - reach; day <= middle + reach; day += 1) {
      const ofDay = idsByDay.get(day);
      if (ofDay) ids.push(...ofDay);
    }
    return this.withIds(ids);
  }

  awaitingPlay(pair: Pair): EventRecord[] {
    const ids = this.rivalries.get(pairKey(pair))?.fixtureIds;
    return ids ? this.withIds([...ids]).filter(awaitsPlay) : [];
  }

  put(event: EventRecord): void {
    const { id, sportId, date } = event;
    const formerDate = this.byId.get(id)?.date;
    this.byId.set(id, event);
    for (const [source, ref] of Object.entries(event.refs)) {
      this.putRef({ sportId, source, ref, eventId: id });
    }

    const rivalry = getOrCreate(this.rivalries, pairKey(event), () => ({ idsByDay: new Map() }));
    if (awaitsPlay(event)) rivalry.fixtureIds = (rivalry.fixtureIds ?? new Set()).add(id);
    if (formerDate === date) return;
    const formerIds = formerDate ? rivalry.idsByDay.get(dayNumber(formerDate)) : undefined;
    formerIds?.splice(formerIds.indexOf(id), 1);
    getOrCreate(rivalry.idsByDay, dayNumber(date), () => []).push(id);
  }

  /** Takes in the other set's events and source ids, except where it has its own. */
  fillFrom(other: EventSet): void {
    for (const event of other.all()) {
      if (!this.byId.has(event.id)) this.put(event);
    }
    for (const [ref, id] of other.idsByRef) {
      if (!this.idsByRef.has(ref)) this.idsByRef.set(ref, id);
    }
  }

  private putRef({ sportId, source, ref, eventId }: EventRef): void {
    this.idsByRef.set(`${sportId} ${source} ${ref}`, eventId);
  }

  private withIds(ids: string[]): EventRecord[] {
    return ids.flatMap((id) => this.byId.get(id) ?? []);
  }
}
