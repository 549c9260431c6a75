import { isIndividual } from "@brierly/shared/sports";

import { applyUpdate } from "./events/apply-update";
import type { EventDetails, EventRecord, EventUpdate } from "./events/event-record";
import { EventSet } from "./events/event-set";
import { datingReach, findOnSameDay, hasOtherRef, isDatedDifferently } from "./events/same-match";
import { swapSides } from "./events/swap-sides";
import type { Entity } from "./names/entity";

/** From each id that goes to the id that stays. */
export type Moves = Map<string, string>;

const hasSourceId = (player: Entity): boolean => player.aliases.some(({ name }) => name === null);

/** Players known only by name were told apart by their teams, and are one once the teams are. */
export function joinSquads(kept: Entity[], removed: Entity[]): Moves {
  const byKey = new Map(kept.flatMap((player) => player.aliases.map(({ key }) => [key, player])));
  const moves: Moves = new Map();
  const paired = new Set<string>();
  for (const player of removed) {
    const namesake = player.aliases.map(({ key }) => byKey.get(key)).find(Boolean);
    if (!namesake || namesake.id === player.id) continue;
    if (paired.has(namesake.id) || paired.has(player.id)) continue;
    const [going, staying] = hasSourceId(player) ? [namesake, player] : [player, namesake];
    if (hasSourceId(going)) continue;
    moves.set(going.id, staying.id);
    paired.add(going.id).add(staying.id);
  }
  return moves;
}

/** The event with new ids for those of its teams and players that have moved. */
export function withMovedIds(event: EventRecord, moves: Moves): EventRecord {
  const moved = (id: string): string => moves.get(id) ?? id;
  const details: EventDetails = JSON.parse(JSON.stringify(event.details), (_key, value: unknown) =>
    typeof value === "string" ? moved(value) : value,
  );
  return { ...event, homeId: moved(event.homeId), awayId: moved(event.awayId), details };
}

function asUpdate(event: EventRecord): EventUpdate {
  return { ...event, ref: event.refs[event.source], origin: { file: event.id, row: 1 } };
}

function findTwin(candidates: EventRecord[], update: EventUpdate): EventRecord | undefined {
  // A source that had two names for a team may have had two ids for its match as well.
  const possible = candidates.filter(
    (event) => !isIndividual(event.sportId) || !hasOtherRef(event, update),
  );
  return (
    findOnSameDay(possible, update, () => true) ??
    possible.find((event) => isDatedDifferently(event, update))
  );
}

/** The kept event takes what it lacks, such as a result, and yields only to a correction by staff. */
function combine(kept: EventRecord, removed: EventRecord): EventRecord {
  const update = kept.homeId === removed.homeId ? asUpdate(removed) : swapSides(asUpdate(removed));
  const channel =
    removed.setBy === "staff" && kept.setBy !== "staff" && removed.status !== "scheduled"
      ? "staff"
      : "file";
  const { event } = applyUpdate(kept, update, { channel, repeated: true });
  return { ...event, refs: { ...removed.refs, ...event.refs } };
}

/**
 * Pairs up the matches that two merging teams both have. An analysed event is never folded into one
 * with the sides the other way round, since its forecasts and follows would change their meaning.
 */
export function joinEvents(
  kept: EventRecord[],
  removed: EventRecord[],
  analysedIds: ReadonlySet<string>,
): { events: EventRecord[]; moves: Moves } {
  const events = new EventSet(kept);
  const moves: Moves = new Map();
  const paired = new Set<string>();
  for (const event of removed) {
    const candidates = events
      .around(event, event.date, datingReach(event.sportId))
      .filter(
        ({ id, homeId }) =>
          !paired.has(id) && (homeId === event.homeId || !analysedIds.has(event.id)),
      );
    const twin = findTwin(candidates, asUpdate(event));
    if (!twin) continue;
    events.put(combine(twin, event));
    moves.set(event.id, twin.id);
    paired.add(twin.id);
  }
  return { events: [...events.all(), ...removed.filter(({ id }) => !moves.has(id))], moves };
}
