import { ApiError } from "@brierly/shared/errors";
import type { EventStatus } from "@brierly/shared/records/match";
import { quotaFor } from "@brierly/shared/rules/quota";
import { currentWeek, type QuotaWeek } from "@brierly/shared/rules/weeks";
import type { Quota } from "@brierly/shared/schemas/quota";

import type { Database } from "../../database/schema";
import type { Storage } from "../../dependencies";
import type { EventListing } from "../../repositories/event-listings";
import { lockMember, storeQuotaWeek } from "../../repositories/members";
import { findUnlocks, findUsage, insertUnlock } from "../../repositories/unlocks";
import { calendar } from "../calendar";
import { signedOut, type Member } from "../members/sessions";

type UnlockableEvent = Pick<EventListing, "id" | "status">;

export type WeekKeeper = Pick<Member, "quotaWeek" | "quotaWeekEndsAt" | "timezone">;

export function weekOf({ quotaWeek, quotaWeekEndsAt, timezone }: WeekKeeper, now: Date): QuotaWeek {
  const started =
    quotaWeek && quotaWeekEndsAt ? { label: quotaWeek, endsAt: quotaWeekEndsAt } : null;
  return currentWeek(started, now, timezone, calendar.weekAt);
}

/** An unlock lasts for its week, and for good once the event has finished. */
export function isUnlockInForce(isoWeek: string, week: QuotaWeek, status?: EventStatus): boolean {
  return isoWeek === week.label || status === "finished";
}

export async function findUnlockedIds(
  db: Database,
  memberId: string,
  week: QuotaWeek,
  events: readonly UnlockableEvent[],
): Promise<Set<string>> {
  const unlocks = await findUnlocks(
    db,
    memberId,
    events.map(({ id }) => id),
  );
  const inForce = unlocks.filter(({ eventId, isoWeek }) =>
    isUnlockInForce(isoWeek, week, events.find(({ id }) => id === eventId)?.status),
  );
  return new Set(inForce.map((unlock) => unlock.eventId));
}

export async function requireUnlocked(
  { db, clock }: Storage,
  member: Member,
  event: UnlockableEvent,
): Promise<void> {
  const unlocked = await findUnlockedIds(db, member.id, weekOf(member, clock.now()), [event]);
  if (!unlocked.has(event.id)) throw new ApiError("locked", "Unlock this analysis to open it.");
}

export async function readQuota({ db, clock }: Storage, member: Member): Promise<Quota> {
  const week = weekOf(member, clock.now());
  const { used } = await findUsage(db, { memberId: member.id, isoWeek: week.label, eventId: null });
  return quotaFor(member.tier, used, week);
}

/** Records an unlock unless one is in force, and answers with the quota that is left. */
export function spendUnlock(
  { db, clock }: Storage,
  member: Member,
  event: UnlockableEvent,
): Promise<Quota> {
  return db.transaction().execute(async (transaction) => {
    const stored = await lockMember(transaction, member.id);
    if (!stored) throw signedOut();

    const now = clock.now();
    const week = weekOf({ ...member, ...stored }, now);
    const unlock = { memberId: member.id, isoWeek: week.label, eventId: event.id };
    const { used, eventWeeks } = await findUsage(transaction, unlock);
    const quota = quotaFor(member.tier, used, week);

    if (eventWeeks.some((isoWeek) => isUnlockInForce(isoWeek, week, event.status))) return quota;
    if (quota.remaining === 0) {
      throw new ApiError("quota_exhausted", "This week's analyses are used up.");
    }

    if (stored.quotaWeekEndsAt?.getTime() !== week.endsAt.getTime()) {
      await storeQuotaWeek(transaction, member.id, week);
    }
    await insertUnlock(transaction, { ...unlock, unlockedAt: now });
    return quotaFor(member.tier, used + 1, week);
  });
}
