import type { Database, Tables } from "../database/schema";
import { exportMessages } from "./inbox";
import { listRepliesToMember } from "./tickets";

export type Row = Record<string, unknown>;

type RowReader = (db: Database, memberId: string) => Promise<Row[]>;

type MemberTable = {
  [Table in keyof Tables]: "memberId" extends keyof Tables[Table] ? Table : never;
}[keyof Tables];

function ownRows(table: MemberTable): RowReader {
  return (db, memberId) =>
    db.selectFrom(table).selectAll().where("memberId", "=", memberId).execute();
}

/** Every table that leads to a member by foreign keys. A test fails when one is missing. */
const personalTables: { [Table in keyof Tables]?: RowReader } = {
  members: (db, memberId) =>
    db.selectFrom("members").selectAll().where("id", "=", memberId).execute(),
  sessions: ownRows("sessions"),
  // The refresh token is our credential at Apple, and does not belong in a file that gets shared.
  appleGrants: (db, memberId) =>
    db.selectFrom("appleGrants").select("clientId").where("memberId", "=", memberId).execute(),
  subscriptions: ownRows("subscriptions"),
  pendingReceipts: ownRows("pendingReceipts"),
  unlocks: ownRows("unlocks"),
  tickets: ownRows("tickets"),
  ticketReplies: listRepliesToMember,
  follows: ownRows("follows"),
  favourites: ownRows("favourites"),
  alertRules: ownRows("alertRules"),
  devices: ownRows("devices"),
  inboxMessages: exportMessages,
};

export async function readPersonalRows(
  db: Database,
  memberId: string,
): Promise<Map<string, Row[]>> {
  const rowsByTable = new Map<string, Row[]>();
  for (const [table, read] of Object.entries(personalTables)) {
    rowsByTable.set(table, await read(db, memberId));
  }
  return rowsByTable;
}

/** Foreign keys carry the deletion on to every personal row. */
export async function deleteMember(db: Database, memberId: string): Promise<void> {
  await db.deleteFrom("members").where("id", "=", memberId).execute();
}
