import { unique } from "@brierly/shared/collections";
import type { AccountExport } from "@brierly/shared/routes/account";

import type { Database } from "../../database/schema";
import type { Dependencies } from "../../dependencies";
import { scheduleRevocations } from "../../repositories/apple-grants";
import { findListings } from "../../repositories/event-listings";
import { lockMember } from "../../repositories/members";
import { deleteMember, readPersonalRows, type Row } from "../../repositories/personal-records";
import type { Keyring } from "../../security/keyring";
import { describeMember } from "./profile";
import type { Member } from "./sessions";

const SEALED = /Sealed$/;

/** Opens sealed values, and leaves out the hashes that only stand for them. */
function readable(keyring: Keyring, row: Row): Row {
  const fields: Row = {};
  for (const [column, value] of Object.entries(row)) {
    if (column.endsWith("Hash")) continue;
    const isSealed = SEALED.test(column) && typeof value === "string";
    fields[column.replace(SEALED, "")] = isSealed ? keyring.open(value) : value;
  }
  return fields;
}

/** An id alone would not tell the member which match a record is about. */
async function eventsNamedIn(db: Database, rows: Row[]): Promise<AccountExport["events"]> {
  const eventIds = rows.map((row) => row.eventId).filter((id) => typeof id === "string");
  const listings = await findListings(db, unique(eventIds));
  return listings.map(({ id, competition, homeName, awayName, date }) => ({
    id,
    competition,
    homeName,
    awayName,
    date,
  }));
}

export async function exportAccount(
  dependencies: Dependencies,
  member: Member,
): Promise<AccountExport> {
  const { db, clock, keyring } = dependencies;
  const rowsByTable = await db
    .transaction()
    .setIsolationLevel("repeatable read")
    .execute((transaction) => readPersonalRows(transaction, member.id));

  const records: AccountExport["records"] = {};
  for (const [table, rows] of rowsByTable) {
    records[table] = rows.map((row) => readable(keyring, row));
  }
  return {
    exportedAt: clock.now().toISOString(),
    user: describeMember(dependencies, member),
    records,
    events: await eventsNamedIn(db, Object.values(records).flat()),
  };
}

/** Calls no outside service, so nothing can hold it up. The worker revokes Apple's grant. */
export async function deleteAccount({ db, clock }: Dependencies, member: Member): Promise<void> {
  await db.transaction().execute(async (transaction) => {
    await lockMember(transaction, member.id);
    await scheduleRevocations(transaction, member.id, clock.now());
    await deleteMember(transaction, member.id);
  });
}
