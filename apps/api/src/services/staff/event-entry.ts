import type { EventDetails } from "@brierly/importers/resolution/events/event-record";
import { ApiError } from "@brierly/shared/errors";
import type { Side } from "@brierly/shared/outcomes";
import type { EditableEvent } from "@brierly/shared/routes/staff-data";
import { countRedCards } from "@brierly/shared/rules/red-cards";
import type { EventEntry, FixtureEntry, SideEntry } from "@brierly/shared/schemas/data-edits";
import type { SportEvent } from "@brierly/shared/schemas/event";
import type { SportId } from "@brierly/shared/sports";

import type { Storage } from "../../dependencies";
import { listAuditEntries } from "../../repositories/audit-entries";
import { findListing } from "../../repositories/event-listings";
import { findEventRecords } from "../../repositories/event-records";
import { describeEvent } from "../events/events";
import { editEvent, type EventEdit } from "../sports-data/event-edits";
import { addFixture } from "../sports-data/staff-edits";
import { audited, type Actor } from "./audit";

const SPORTS_WITH_RED_CARDS: SportId[] = ["football", "rugby", "handball"];

async function requireEvent({ db, clock }: Storage, id: string): Promise<SportEvent> {
  const listing = await findListing(db, id);
  if (!listing) throw new ApiError("not_found", "There is no such event.");
  return describeEvent(listing, false, clock.now());
}

function describeState({
  status,
  scoreHome,
  scoreAway,
  timeConfirmed,
  startsAt,
  date,
}: SportEvent): string {
  if (scoreHome !== null) return `${status} ${scoreHome}–${scoreAway}`;
  if (status !== "scheduled") return status;
  return `scheduled for ${timeConfirmed ? startsAt : date}`;
}

function titleOf({ homeName, awayName }: SportEvent): string {
  return `${homeName} v ${awayName}`;
}

function toSideEntry(sportId: SportId, details: EventDetails, side: Side): SideEntry {
  const { stats, regulationScore } = details[side] ?? {};
  if (!SPORTS_WITH_RED_CARDS.includes(sportId)) return { regulationScore };
  return { regulationScore, redCards: countRedCards(side, details.incidents, stats) };
}

/** A count that was left alone is not written, or an unknown one would become a known 0. */
function toSideEdit(
  before: SideEntry,
  { redCards, regulationScore }: SideEntry = {},
): EventEdit["home"] {
  const isCounted = redCards !== undefined && redCards !== before.redCards;
  return { regulationScore, stats: isCounted ? { redCards } : undefined };
}

export async function readEditableEvent(storage: Storage, id: string): Promise<EditableEvent> {
  const event = await requireEvent(storage, id);
  const [record] = await findEventRecords(storage.db, [event.id]);
  const [lastEdit = null] = await listAuditEntries(
    storage.db,
    { subjectId: event.id, action: "event.edit" },
    1,
  );
  const details = record?.details ?? {};
  return {
    event,
    play: {
      winner: details.winner,
      home: toSideEntry(event.sportId, details, "home"),
      away: toSideEntry(event.sportId, details, "away"),
    },
    lastEdit,
  };
}

export async function enterFixture(
  storage: Storage,
  staff: Actor,
  fixture: FixtureEntry,
): Promise<{ id: string }> {
  const { subjectId } = await audited(storage, staff, async (transaction) => {
    const event = await requireEvent(transaction, await addFixture(transaction, fixture));
    return {
      action: "event.add",
      subjectId: event.id,
      detail: `${titleOf(event)}: ${describeState(event)}`,
    };
  });
  return { id: subjectId };
}

export async function enterEventEdit(
  storage: Storage,
  staff: Actor,
  id: string,
  { home, away, ...edit }: EventEntry,
): Promise<void> {
  await audited(storage, staff, async (transaction) => {
    const { event: before, play } = await readEditableEvent(transaction, id);
    await editEvent(transaction, before.id, {
      ...edit,
      home: toSideEdit(play.home, home),
      away: toSideEdit(play.away, away),
    });
    const after = await requireEvent(transaction, id);
    const detail = `${titleOf(after)}: ${describeState(after)} (was ${describeState(before)})`;
    return { action: "event.edit", subjectId: after.id, detail };
  });
}
