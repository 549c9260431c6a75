import { ApiError } from "@brierly/shared/errors";
import type { RouteAnswer } from "@brierly/shared/route";
import type { alertRoutes } from "@brierly/shared/routes/alerts";
import type { AlertRule } from "@brierly/shared/schemas/alert-rule";

import type { Database } from "../../database/schema";
import type { Storage } from "../../dependencies";
import {
  listLiveRules,
  listWatchedEvents,
  replaceRules,
  resolveEventIds,
} from "../../repositories/alert-rules";
import { lockMember } from "../../repositories/members";
import { reviewHeldMessages } from "../../repositories/outgoing-messages";
import { describeEvents } from "../events/events";
import { signedOut, type Member } from "../members/sessions";

function eventIdsOf(rules: readonly AlertRule[]): string[] {
  return rules.flatMap(({ eventId }) => eventId ?? []);
}

export async function readRules(
  storage: Storage,
  member: Member,
  extraEventId: string | undefined,
): Promise<RouteAnswer<typeof alertRoutes.read>> {
  const rules = await listLiveRules(storage.db, member.id);
  const eventIds = eventIdsOf(rules).concat(extraEventId ?? []);
  const watched = await listWatchedEvents(storage.db, member.id, eventIds);
  const coveredIds = new Set(watched.filter(({ covered }) => covered).map(({ id }) => id));
  const listings = watched.map(({ covered, ...listing }) => listing);
  const events = await describeEvents(storage, member, listings);
  return { rules, events: events.map((event) => ({ event, covered: coveredIds.has(event.id) })) };
}

/** Two events that have been merged since the rules were read end up with one rule. */
async function withPresentIds(db: Database, rules: readonly AlertRule[]): Promise<AlertRule[]> {
  const presentIds = await resolveEventIds(db, eventIdsOf(rules));
  const byEvent = new Map<string | null, AlertRule>();
  for (const rule of rules) {
    const eventId = rule.eventId && presentIds.get(rule.eventId);
    if (eventId === undefined) {
      throw new ApiError("not_found", `There is no event ${rule.eventId}.`);
    }
    byEvent.set(eventId, { ...rule, eventId });
  }
  return [...byEvent.values()];
}

export function saveRules(
  { db, clock }: Storage,
  member: Member,
  given: readonly AlertRule[],
): Promise<AlertRule[]> {
  return db.transaction().execute(async (transaction) => {
    if (!(await lockMember(transaction, member.id))) throw signedOut();
    const rules = await withPresentIds(transaction, given);
    await replaceRules(transaction, member.id, rules);
    await reviewHeldMessages(transaction, member.id, clock.now());
    return rules;
  });
}
