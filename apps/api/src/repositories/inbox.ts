import { sql, type Selectable } from "kysely";

import type { Database, Tables } from "../database/schema";
import type { PersonalContent } from "../services/messages/content";

type InboxEntry = Selectable<Tables["inboxMessages"]>;

/** What it takes to put a message into words, its alert aside. */
export interface StoredMessage extends Pick<InboxEntry, "alertId" | "content" | "predictedLabel"> {
  messageId: number;
  /** The latest week in which the member unlocked the alert's event. */
  unlockedWeek: string | null;
}

export type ListedMessage = StoredMessage & Pick<InboxEntry, "createdAt" | "readAt">;

/** A place in the inbox's order: when a message came, and its id. */
export type InboxPosition = [string, number];

export interface PersonalMessage {
  memberId: string;
  content: PersonalContent;
}

/** The columns of a `StoredMessage`, from `inbox_messages` left joined to `alerts`. */
export const storedMessageColumns = sql`
  inbox_messages.id as message_id, inbox_messages.alert_id, inbox_messages.content,
  inbox_messages.predicted_label,
  case when alerts.forecast is not null then (
    select max(iso_week) from unlocks
    where unlocks.event_id = alerts.event_id and unlocks.member_id = inbox_messages.member_id
  ) end as unlocked_week
`;

export async function insertMessages(
  db: Database,
  messages: readonly PersonalMessage[],
  createdAt: Date,
): Promise<number[]> {
  const rows = messages.map((message) => ({ ...message, createdAt }));
  const stored = await db.insertInto("inboxMessages").values(rows).returning("id").execute();
  return stored.map(({ id }) => id);
}

export async function listMessages(
  db: Database,
  memberId: string,
  before: InboxPosition | undefined,
  limit: number,
): Promise<ListedMessage[]> {
  const isOnPage = before
    ? sql`(inbox_messages.created_at, inbox_messages.id) < (${sql.join(before)})`
    : sql`true`;
  const { rows } = await sql<ListedMessage>`
    select ${storedMessageColumns}, inbox_messages.created_at, inbox_messages.read_at
    from inbox_messages left join alerts on alerts.id = inbox_messages.alert_id
    where inbox_messages.member_id = ${memberId} and ${isOnPage}
    order by inbox_messages.created_at desc, inbox_messages.id desc
    limit ${limit}
  `.execute(db);
  return rows;
}

export async function countUnread(db: Database, memberId: string): Promise<number> {
  const { count } = await db
    .selectFrom("inboxMessages")
    .select(({ fn }) => fn.countAll<number>().as("count"))
    .where("memberId", "=", memberId)
    .where("readAt", "is", null)
    .executeTakeFirstOrThrow();
  return count;
}

/** False when the member has no such message. */
export async function markOneRead(
  db: Database,
  memberId: string,
  id: number,
  now: Date,
): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable("inboxMessages")
    .set(({ fn, val }) => ({ readAt: fn.coalesce("readAt", val(now)) }))
    .where("id", "=", id)
    .where("memberId", "=", memberId)
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

export async function markReadUpTo(
  db: Database,
  memberId: string,
  lastId: number,
  now: Date,
): Promise<void> {
  await db
    .updateTable("inboxMessages")
    .set({ readAt: now })
    .where("memberId", "=", memberId)
    .where("readAt", "is", null)
    .where("id", "<=", lastId)
    .execute();
}

/** Each message with its values, but without the probabilities, which are not the member's data. */
export function exportMessages(db: Database, memberId: string): Promise<Record<string, unknown>[]> {
  return db
    .selectFrom("inboxMessages")
    .leftJoin("alerts", "alerts.id", "inboxMessages.alertId")
    .select(["inboxMessages.id", "eventId", "predictedLabel", "inboxMessages.createdAt", "readAt"])
    .select(({ fn }) => fn.coalesce("inboxMessages.content", "alerts.content").as("content"))
    .where("memberId", "=", memberId)
    .execute();
}
