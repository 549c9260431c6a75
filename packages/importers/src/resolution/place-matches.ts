import { setImmediate as letOthersRun } from "node:timers/promises";

import { inChunks } from "@brierly/shared/collections";
import type { Problem, SourceMatch } from "@brierly/shared/records/source";

import type { Channel } from "./channel";
import { EventPlacer, firstIdOf, type Placed } from "./events/event-placer";
import { hasSameFacts, type EventRecord, type EventUpdate } from "./events/event-record";
import type { EventSet } from "./events/event-set";
import { toUpdate } from "./events/to-update";
import type { EventOutcome, Ledger } from "./ledger";
import type { Identities } from "./names/identities";
import { BadRowsError } from "./refusal";

const RECORDS_AT_ONCE = 1000;

type Chunks = AsyncIterable<SourceMatch[]> | Iterable<SourceMatch[]>;

export interface Lookup {
  record: SourceMatch;
  update: EventUpdate;
  firstId: string;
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

/** Where events are kept: in PostgreSQL, or in memory. */
export interface EventStore {
  /** A set with at least those events that these records could mean. */
  find(lookups: Lookup[]): Promise<EventSet>;
  save(writes: EventWrite[]): Promise<void>;
}

export interface Placement {
  identities: Identities;
  channel: Channel;
  ledger: Ledger;
  skipBadRows?: boolean;
}

function problemWith({ origin, home, away }: SourceMatch, cause: string): Problem {
  return { ...origin, cause: `${home.name} v ${away.name}: ${cause}` };
}

function enter(ledger: Ledger, record: SourceMatch, placed: Placed): void {
  const { before, event, conflict, outdated } = placed;
  let outcome: EventOutcome = "added";
  if (before) outcome = hasSameFacts(before, event) ? "unchanged" : "changed";

  if (outdated) {
    ledger.note("skipped", problemWith(record, "a newer update is stored"));
  } else if (conflict) {
    ledger.note("conflict", problemWith(record, `${conflict}, which stands`));
  } else if (outcome === "unchanged" && ledger.has(event.id)) {
    ledger.note("duplicate", problemWith(record, "adds nothing to an earlier row"));
  }
  const isHeld = outdated || (conflict && outcome === "unchanged");
  ledger.enter(event.id, isHeld ? "held" : outcome);
}

function leaveOutSelfMatch({ ledger, skipBadRows }: Placement, record: SourceMatch): void {
  const problem = problemWith(record, "both names mean the same team");
  if (!skipBadRows) throw new BadRowsError({ problems: [problem] });
  ledger.note("skipped", problem);
}

function placeChunk(
  placement: Placement,
  placer: EventPlacer,
  lookups: Lookup[],
  events: EventSet,
): EventWrite[] {
  const writes = new Map<string, EventWrite>();
  for (const { record, update, firstId } of lookups) {
    if (update.homeId === update.awayId) {
      leaveOutSelfMatch(placement, record);
      continue;
    }
    const placed = placer.place(events, update, firstId);
    if (!placed) {
      placement.ledger.note(
        "skipped",
        problemWith(record, `there is no such match on ${update.date}`),
      );
      continue;
    }
    enter(placement.ledger, record, placed);
    const { before, event, conflict, outdated } = placed;
    const write = writes.get(event.id) ?? { before, after: event, record, heeded: false };
    write.after = event;
    write.heeded ||= !conflict && !outdated;
    writes.set(event.id, write);
  }
  return [...writes.values()];
}

function* inLookups(records: SourceMatch[], identities: Identities): Generator<Lookup[]> {
  for (const chunk of inChunks(records, RECORDS_AT_ONCE)) {
    yield chunk.map((record) => {
      const update = toUpdate(record, identities);
      return { record, update, firstId: firstIdOf(update) };
    });
  }
}

/** Records of details alone come last, when the matches that they add to are in. */
async function* lookupsOf(chunks: Chunks, identities: Identities): AsyncGenerator<Lookup[], void> {
  const additions: SourceMatch[][] = [];
  for await (const records of chunks) {
    additions.push(records.filter((record) => !record.competition));
    const matches = records.filter((record) => record.competition);
    yield* inLookups(matches, identities);
  }
  yield* inLookups(additions.flat(), identities);
}

/** Applies every record to its event, a chunk at a time. */
export async function placeMatches(
  placement: Placement,
  chunks: Chunks,
  store: EventStore,
): Promise<void> {
  const placer = new EventPlacer(placement.identities, placement.channel, placement.ledger);
  const lookups = lookupsOf(chunks, placement.identities);
  try {
    let chunk = await lookups.next();
    while (!chunk.done) {
      const events = await store.find(chunk.value);
      // The next chunk is read while the store is busy with this one, and neither outlives a failure.
      const saving = store.save(placeChunk(placement, placer, chunk.value, events));
      const reading = letOthersRun().then(() => lookups.next());
      await Promise.allSettled([saving, reading]);
      [, chunk] = await Promise.all([saving, reading]);
    }
  } finally {
    await lookups.return();
  }
}
