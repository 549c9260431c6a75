import type { QuotaWeek } from "@brierly/shared/rules/weeks";
import type { Preferences } from "@brierly/shared/schemas/user";
import type { Insertable, Selectable } from "kysely";

import type { Database, Tables } from "../database/schema";
import { statement } from "../database/statements";

export type StartedWeekColumns = Pick<
  Selectable<Tables["members"]>,
  "quotaWeek" | "quotaWeekEndsAt"
>;

/** Adds the member, or finds them again. A token without an email keeps the one we have. */
export async function upsertMember(
  db: Database,
  member: Insertable<Tables["members"]>,
): Promise<string> {
  const { id } = await db
    .insertInto("members")
    .values(member)
    .onConflict((conflict) =>
      conflict.column("subjectHash").doUpdateSet(({ fn }) => ({
        emailHash: fn.coalesce("excluded.emailHash", "members.emailHash"),
        emailSealed: fn.coalesce("excluded.emailSealed", "members.emailSealed"),
      })),
    )
    .returning("id")
    .executeTakeFirstOrThrow();
  return id;
}

export async function updatePreferences(
  db: Database,
  memberId: string,
  preferences: Preferences,
): Promise<void> {
  if (Object.keys(preferences).length === 0) return;
  await db.updateTable("members").set(preferences).where("id", "=", memberId).execute();
}

const selectLocked = statement<{ memberId: string }>("lock_member").as((db, slot) =>
  db
    .selectFrom("members")
    .select(["quotaWeek", "quotaWeekEndsAt"])
    .where("id", "=", slot("memberId"))
    .forNoKeyUpdate(),
);

/** Makes the member's other transactions wait until this one ends. */
export async function lockMember(
  db: Database,
  memberId: string,
): Promise<StartedWeekColumns | undefined> {
  const [member] = await selectLocked(db, { memberId });
  return member;
}

const updateWeek = statement<QuotaWeek & { memberId: string }>("store_quota_week").as((db, slot) =>
  db
    .updateTable("members")
    .set({ quotaWeek: slot("label"), quotaWeekEndsAt: slot("endsAt") })
    .where("id", "=", slot("memberId")),
);

export async function storeQuotaWeek(
  db: Database,
  memberId: string,
  week: QuotaWeek,
): Promise<void> {
  await updateWeek(db, { ...week, memberId });
}
