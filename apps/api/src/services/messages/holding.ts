import { groupBy } from "@brierly/shared/collections";
import { quietUntil } from "@brierly/shared/rules/quiet-hours";

import type { Database } from "../../database/schema";
import type { StoredMessage } from "../../repositories/inbox";
import { holdMessages, type QuietSettings } from "../../repositories/outgoing-messages";

type Outgoing = StoredMessage & QuietSettings;

function endOfQuiet({ quietStart, quietEnd, timezone }: QuietSettings, now: Date): Date | null {
  return quietStart && quietEnd ? quietUntil({ quietStart, quietEnd, timezone }, now) : null;
}

/** Holds back the messages of members who are in their quiet hours, and answers with the rest. */
export async function holdIfQuiet<Message extends Outgoing>(
  db: Database,
  messages: readonly Message[],
  now: Date,
): Promise<Message[]> {
  const byHours = groupBy(messages, (one) => `${one.quietStart} ${one.quietEnd} ${one.timezone}`);
  const heldIds = new Set<number>();
  for (const alike of byHours.values()) {
    const until = alike[0] && endOfQuiet(alike[0], now);
    if (!until) continue;
    const messageIds = alike.map(({ messageId }) => messageId);
    await holdMessages(db, messageIds, until);
    for (const id of messageIds) heldIds.add(id);
  }
  return messages.filter(({ messageId }) => !heldIds.has(messageId));
}

/** A downgrade also stops the alerts that were already waiting to be pushed. */
export function isStillOwed({
  alertId,
  hasAlerts,
}: StoredMessage & { hasAlerts: boolean }): boolean {
  return alertId === null || hasAlerts;
}
