import { isDeepStrictEqual } from "node:util";

import type { SourceMatch } from "@brierly/shared/records/source";

import type { Channel } from "./channel";
import { EventPlacer, firstIdOf, type Placed } from "./events/event-placer";
import type { EventRecord, EventUpdate } from "./events/event-record";
import type { EventSet } from "./events/event-set";
import { toUpdate } from "./events/to-update";
import type { EventOutcome, Ledger } from "./ledger";
import type { Identities } from "./names/identities";
import { BadRowsError } from "./refusal";

const RECORDS_AT_ONCE = 5000;

export interface Lookup {
  update: EventUpdate;
  firstId: string;
}

export interface Placement {
  identities: Identities;
  channel: Channel;
  ledger: Ledger;
  skipBadRows?: boolean;
  /** A set with at least those events that these records could mean. */
  eventsFor(lookups: Lookup[]): Promise<EventSet>;
}

/** What one chunk of records did to one event. */
export interface EventWrite {
  before: EventRecord | null;
  after: EventRecord;
  /** The first record that spoke of it. */
  record: SourceMatch;
  /** At least one record was neither outdated nor overruled. */
  heeded: boolean;
}

/** Bookkeeping aside, the two say the same of the match. */
export function hasSameFacts(first: EventRecord, second: EventRecord): boolean {
  const { refs, setBy, stamps } = first;
  return isDeepStrictEqual(first, { ...second, refs, setBy, stamps });
}

const pairing = ({ home, away }: SourceMatch): string => `${home.name} v ${away.name}`;

function enter(ledger: Ledger, record: SourceMatch, placed: Placed): void {
  const { before, event, conflict, outdated } = placed;
  const note = (kind: "conflict" | "skipped" | "duplicate", cause: string): void =>
    ledger.note(kind, { ...record.origin, cause: `${pairing(record)}: ${cause}` });

  let outcome: EventOutcome = "added";
  if (before) outcome = hasSameFacts(before, event) ? "unchanged" : "changed";

  if (outdated) note("skipped", "a newer update is stored");
  else if (conflict) note("conflict", `${conflict}, which stands`);
  else if (outcome === "unchanged" && ledger.has(event.id))
    note("duplicate", "adds nothing to an earlier row");

  const isHeld = outdated || (conflict && outcome === "unchanged");
  ledger.enter(event.id, isHeld ? "held" : outcome);
}

function leaveOutSelfMatch({ ledger, skipBadRows }: Placement, record: SourceMatch): void {
  const problem = { ...record.origin, cause: `${pairing(record)}: both names mean the same team` };
  if (!skipBadRows) throw new BadRowsError({ problems: [problem] });
  ledger.note("skipped", problem);
}

async function placeChunk(
  placement: Placement,
  placer: EventPlacer,
  records: SourceMatch[],
): Promise<EventWrite[]> {
  const { identities, ledger } = placement;
  const lookups = records.map((record) => {
    const update = toUpdate(record, identities);
    return { record, update, firstId: firstIdOf(update) };
  });
  const events = await placement.eventsFor(lookups);

  const writes = new Map<string, EventWrite>();
  for (const { record, update, firstId } of lookups) {
    if (update.homeId === update.awayId) {
      leaveOutSelfMatch(placement, record);
      continue;
    }
    const placed = placer.place(events, update, firstId);
    if (!placed) {
      const cause = `${pairing(record)}: there is no such match on ${update.date}`;
      ledger.note("skipped", { ...record.origin, cause });
      continue;
    }
    enter(ledger, record, placed);
    const { before, event, conflict, outdated } = placed;
    const write = writes.get(event.id) ?? { before, after: event, record, heeded: false };
    write.after = event;
    write.heeded ||= !conflict && !outdated;
    writes.set(event.id, write);
  }
  return [...writes.values()];
}

/** Applies every record to its event, a chunk at a time. Records of details alone come last. */
export async function* placeMatches(
  placement: Placement,
  chunks: AsyncIterable<SourceMatch[]> | Iterable<SourceMatch[]>,
): AsyncGenerator<EventWrite[]> {
  const placer = new EventPlacer(placement.identities, placement.channel, placement.ledger);
  const additions: SourceMatch[] = [];
  for await (const records of chunks) {
    const matches: SourceMatch[] = [];
    for (const record of records) (record.competition ? matches : additions).push(record);
    if (matches.length > 0) yield await placeChunk(placement, placer, matches);
  }
  while (additions.length > 0) {
    yield await placeChunk(placement, placer, additions.splice(0, RECORDS_AT_ONCE));
  }
}
