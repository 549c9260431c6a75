import type { EventDetails } from "@brierly/importers/resolution/events/event-record";
import { ApiError } from "@brierly/shared/errors";
import type { Side } from "@brierly/shared/outcomes";
import type { EditableEvent } from "@brierly/shared/routes/staff-data";
import { countRedCards } from "@brierly/shared/rules/red-cards";
import type { EventEntry, FixtureEntry, SideEntry } from "@brierly/shared/schemas/data-edits";
import type { SportId } from "@brierly/shared/sports";

import type { Database } from "../../database/schema";
import type { Storage } from "../../dependencies";
import { listAuditEntries } from "../../repositories/audit-entries";
import { findListing, type EventListing } from "../../repositories/event-listings";
import { findEventRecords } from "../../repositories/event-records";
import { describeEvent } from "../events";
import { addFixture, editEvent, type EventEdit } from "../staff-edits";
import { audited, type Actor } from "./audit";

const SPORTS_WITH_RED_CARDS: SportId[] = ["football", "rugby", "handball"];

async function requireListing(db: Database, id: string): Promise<EventListing> {
  const listing = await findListing(db, id);
  if (!listing) throw new ApiError("not_found", "There is no such event.");
  return listing;
}

function describeState({
  status,
  scoreHome,
  scoreAway,
  timeConfirmed,
  startsAt,
  date,
}: EventListing): string {
  if (scoreHome !== null) return `${status} ${scoreHome}–${scoreAway}`;
  if (status !== "scheduled") return status;
  return `scheduled for ${timeConfirmed ? startsAt.toISOString() : date}`;
}

function titleOf({ homeName, awayName }: EventListing): string {
  return `${homeName} v ${awayName}`;
}

function toSideEntry(sportId: SportId, details: EventDetails, side: Side): SideEntry {
  const { stats, regulationScore } = details[side] ?? {};
  if (!SPORTS_WITH_RED_CARDS.includes(sportId)) return { regulationScore };
  return { regulationScore, redCards: countRedCards(side, details.incidents, stats) };
}

function toSideEdit({ redCards, regulationScore }: SideEntry = {}): EventEdit["home"] {
  return { regulationScore, stats: redCards === undefined ? undefined : { redCards } };
}

export async function readEditableEvent(
  { db, clock }: Storage,
  id: string,
): Promise<EditableEvent> {
  const listing = await requireListing(db, id);
  const [record] = await findEventRecords(db, [listing.id]);
  const [lastEdit = null] = await listAuditEntries(
    db,
    { subjectId: listing.id, action: "event.edit" },
    1,
  );
  const details = record?.details ?? {};
  return {
    event: describeEvent(listing, false, clock.now()),
    play: {
      winner: details.winner,
      home: toSideEntry(listing.sportId, details, "home"),
      away: toSideEntry(listing.sportId, details, "away"),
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
    const event = await requireListing(transaction.db, await addFixture(transaction, fixture));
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
    const before = await requireListing(transaction.db, id);
    await editEvent(transaction, before.id, {
      ...edit,
      home: toSideEdit(home),
      away: toSideEdit(away),
    });
    const after = await requireListing(transaction.db, id);
    const detail = `${titleOf(after)}: ${describeState(after)} (was ${describeState(before)})`;
    return { action: "event.edit", subjectId: after.id, detail };
  });
}
