import { STAFF_SOURCE, type Channel } from "../channel";
import { deriveId } from "../ids";
import type { Ledger } from "../ledger";
import type { Identities } from "../names/identities";
import { applyUpdate, newEvent, type Applied } from "./apply-update";
import { hasStarted, type EventRecord, type EventUpdate } from "./event-record";
import type { EventSet } from "./event-set";
import { Listing } from "./listing";
import { findRescheduled } from "./rescheduling";
import {
  datingReach,
  findOnSameDay,
  hasOtherRef,
  isDatedDifferently,
  playsDoubleHeaders,
} from "./same-match";
import { swapSides } from "./swap-sides";

export interface Placed extends Applied {
  before: EventRecord | null;
}

/** The id of a new event. An event that has moved keeps the id of the day that it was first given. */
export function firstIdOf(update: EventUpdate): string {
  const { sportId, source, ref, homeId, awayId, date, gameNumber, startsAt } = update;
  if (ref !== undefined) {
    return source === STAFF_SOURCE ? ref : deriveId(sportId, "match", source, ref);
  }
  const game = gameNumber ?? (playsDoubleHeaders(sportId) ? startsAt : null) ?? 1;
  return deriveId(sportId, "match", homeId, awayId, date, game);
}

/** The id to try when another event holds this one. */
export function nextIdAfter(id: string): string {
  return deriveId(id);
}

/** Finds or starts the event of each record in one import, and applies the record to it. */
export class EventPlacer {
  private readonly listing: Listing;

  constructor(
    identities: Identities,
    private readonly channel: Channel,
    private readonly ledger: Ledger,
  ) {
    this.listing = new Listing(identities);
  }

  /** Null for details of a match that is given nowhere. */
  place(events: EventSet, update: EventUpdate, firstId: string): Placed | null {
    const before = this.find(events, update, firstId) ?? null;
    const applied = before ? this.change(before, update) : this.add(events, update, firstId);
    if (!applied) return null;
    events.put(applied.event);
    return { before, ...applied };
  }

  private wasWritten(event: EventRecord): boolean {
    return this.ledger.has(event.id);
  }

  private find(events: EventSet, update: EventUpdate, firstId: string): EventRecord | undefined {
    const { sportId, source, ref, date } = update;
    if (ref !== undefined) {
      const known = events.withRef(sportId, source, ref) ?? events.withId(firstId);
      if (known) return known;
    }

    const nearby = events
      .around(update, date, datingReach(sportId))
      .filter((event) => !hasOtherRef(event, update));
    const onSameDay = findOnSameDay(nearby, update, (event) => this.wasWritten(event));
    // Staff name the event that they mean to move.
    if (onSameDay || this.channel === "staff") return onSameDay;

    return (
      nearby.find((event) => isDatedDifferently(event, update) && !this.isBeside(event, update)) ??
      this.findMovedAway(events.withId(firstId), update) ??
      findRescheduled(this.waitingFixtures(events, update), update, this.listing)
    );
  }

  /** A fixture that this import has itself listed gives way only to a result. */
  private waitingFixtures(events: EventSet, update: EventUpdate): EventRecord[] {
    const fixtures = events.awaitingPlay(update);
    return hasStarted(update) ? fixtures : fixtures.filter((event) => !this.wasWritten(event));
  }

  /** An old fixture list still has the event on the day from which it has since moved. */
  private findMovedAway(
    event: EventRecord | undefined,
    update: EventUpdate,
  ): EventRecord | undefined {
    if (!event || hasStarted(update) || event.date === update.date) return undefined;
    return this.isBeside(event, update) ? undefined : event;
  }

  /** The record's own file lists the event too, so they are two matches. */
  private isBeside(event: EventRecord, update: EventUpdate): boolean {
    return this.listing.filesWith(event).includes(update.origin.file);
  }

  private change(stored: EventRecord, update: EventUpdate): Applied {
    const repeated = this.wasWritten(stored);
    const aligned = stored.homeId === update.awayId ? swapSides(update) : update;
    return applyUpdate(stored, aligned, { channel: this.channel, repeated });
  }

  private add(events: EventSet, update: EventUpdate, firstId: string): Applied | null {
    const { competitionId, reportedAt } = update;
    if (competitionId === null) return null;
    let id = firstId;
    while (events.withId(id)) id = nextIdAfter(id);

    const event = newEvent(update, id, competitionId, this.channel);
    // Applying a timed update to its own event stamps each part that it states.
    return reportedAt ? this.change(event, update) : { event };
  }
}
