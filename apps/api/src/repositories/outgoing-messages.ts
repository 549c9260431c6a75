import type { AlertRule } from "@brierly/shared/schemas/alert-rule";
import { sql } from "kysely";

import { anyOf } from "../database/bulk";
import type { Database, Tables } from "../database/schema";
import { holdsFeature } from "./entitlements";
import { storedMessageColumns, type StoredMessage } from "./inbox";
import type { StartedWeekColumns } from "./members";

export interface QuietSettings extends Pick<AlertRule, "quietStart" | "quietEnd"> {
  timezone: string;
}

/** One message on its way to one device. */
export interface Delivery
  extends
    StoredMessage,
    QuietSettings,
    StartedWeekColumns,
    Pick<Tables["devices"], "platform" | "tokenSealed"> {
  deviceId: string;
  locale: string;
  hasAlerts: boolean;
}

export interface HeldMessage extends StoredMessage, QuietSettings {
  memberId: string;
  hasAlerts: boolean;
}

/** Joins each message to its alert, its member, and its event's quiet hours or else the global ones. */
const recipientJoins = sql`
  join members on members.id = inbox_messages.member_id
  left join alerts on alerts.id = inbox_messages.alert_id
  left join lateral (
    select quiet_start, quiet_end from alert_rules
    where member_id = members.id and quiet_start is not null
      and (event_id is null or event_id = alerts.event_id)
    order by event_id nulls last
    limit 1
  ) quiet on true
`;

/** Leaves out a device that has since been signed out, or has passed to another member. */
export async function loadDeliveries(
  db: Database,
  batchId: number,
  now: Date,
): Promise<Delivery[]> {
  const { rows } = await sql<Delivery>`
    select ${storedMessageColumns}, quiet.*, devices.id as device_id, platform, token_sealed,
      timezone, locale, quota_week, quota_week_ends_at,
      ${holdsFeature("members.id", "alerts", now)} as has_alerts
    from push_batches
    cross join unnest(message_ids, device_ids) as push (message_id, device_id)
    join inbox_messages on inbox_messages.id = push.message_id
    join devices on devices.id = push.device_id and devices.member_id = inbox_messages.member_id
    ${recipientJoins}
    where push_batches.id = ${batchId}
  `.execute(db);
  return rows;
}

/** Null lets the messages go. */
export async function holdMessages(
  db: Database,
  messageIds: readonly number[],
  heldUntil: Date | null,
): Promise<void> {
  await db
    .updateTable("inboxMessages")
    .set({ heldUntil })
    .where("id", "=", anyOf(messageIds))
    .execute();
}

/** Has what is held for a member looked at again, as after a change of quiet hours. */
export async function reviewHeldMessages(db: Database, memberId: string, now: Date): Promise<void> {
  await db
    .updateTable("inboxMessages")
    .set({ heldUntil: now })
    .where("memberId", "=", memberId)
    .where("heldUntil", ">", now)
    .execute();
}

/** The members of the first so many held messages whose time has come; one may appear twice. */
export async function findWakingMembers(db: Database, now: Date, limit: number): Promise<string[]> {
  const due = await db
    .selectFrom("inboxMessages")
    .select("memberId")
    .where("heldUntil", "<=", now)
    .orderBy("heldUntil")
    .limit(limit)
    .execute();
  return due.map(({ memberId }) => memberId);
}

/** All these members' held messages whose time has come, oldest first. */
export async function lockHeldMessages(
  db: Database,
  memberIds: readonly string[],
  now: Date,
): Promise<HeldMessage[]> {
  const { rows } = await sql<HeldMessage>`
    select ${storedMessageColumns}, quiet.*, members.id as member_id, timezone,
      ${holdsFeature("members.id", "alerts", now)} as has_alerts
    from inbox_messages ${recipientJoins}
    where inbox_messages.member_id = any(${memberIds}) and held_until <= ${now}
    order by inbox_messages.created_at, inbox_messages.id
    for no key update of inbox_messages
  `.execute(db);
  return rows;
}
