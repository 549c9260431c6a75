import { getOrCreate } from "@brierly/shared/collections";
import { dayNumber, MINUTE_MS } from "@brierly/shared/rules/days";

import type { Identities } from "../names/identities";
import type { EventState } from "./event-record";

interface Index {
  /** Places in the survey's log, by home team. */
  byHomeTeam: Map<string, number[]>;
  /** The first and last day of each competition in each file. */
  spans: Map<string, { first: number; last: number }>;
}

/** What the whole import lists, for telling a fixture that has moved from another meeting. */
export class Listing {
  private index: Index | undefined;

  constructor(private readonly identities: Identities) {}

  /** The files that have these teams meeting when the event says. */
  filesWith(event: EventState): string[] {
    const { log, files } = this.identities.survey;
    const day = dayNumber(event.date);
    const minute = event.startsAt && Math.trunc(Date.parse(event.startsAt) / MINUTE_MS);
    return (this.indexed().byHomeTeam.get(event.homeId) ?? []).flatMap((place) => {
      const match = log.at(place);
      const isThen = match.day === day || match.minute === minute;
      const isListed = isThen && this.identities.entityAt(match.away).id === event.awayId;
      return (isListed && files[match.file]) || [];
    });
  }

  /** The file has matches of the event's competition from before its day to after it. */
  spans(file: string, event: EventState): boolean {
    const span = this.indexed().spans.get(`${event.competitionId} ${file}`);
    const day = dayNumber(event.date);
    return span !== undefined && span.first <= day && day <= span.last;
  }

  private indexed(): Index {
    if (this.index) return this.index;
    const { log } = this.identities.survey;
    this.index = { byHomeTeam: new Map(), spans: new Map() };
    for (const place of log.places()) {
      const { homeId, competitionId, file, day } = this.identities.meetingOf(log.at(place));
      getOrCreate(this.index.byHomeTeam, homeId, () => []).push(place);
      const span = getOrCreate(this.index.spans, `${competitionId} ${file}`, () => ({
        first: day,
        last: day,
      }));
      span.first = Math.min(span.first, day);
      span.last = Math.max(span.last, day);
    }
    return this.index;
  }
}
