import type { SubscriptionState } from "@brierly/shared/rules/subscriptions";
import type { Insertable, Selectable } from "kysely";
import { jsonArrayFrom } from "kysely/helpers/postgres";

import { lookUps, sharingTrips } from "../database/look-ups";
import type { Database, Tables } from "../database/schema";
import type { StartedWeekColumns } from "./members";

export type HeldSubscription = SubscriptionState &
  Pick<Tables["subscriptions"], "store" | "productId" | "period">;

type MemberColumns = Pick<
  Selectable<Tables["members"]>,
  "id" | "authProvider" | "emailSealed" | "accountToken" | "timezone" | "locale" | "createdAt"
>;

export interface SessionHolder extends MemberColumns, StartedWeekColumns {
  sessionId: string;
  sessionExpiresAt: Date;
  subscriptions: HeldSubscription[];
}

export async function insertSession(
  db: Database,
  session: Insertable<Tables["sessions"]>,
): Promise<void> {
  await db.insertInto("sessions").values(session).execute();
}

const selectHolders = lookUps<{ tokenHash: Buffer }>("session_holders", { tokenHash: "bytea" }).as(
  (db, slot) =>
    db
      .selectFrom("sessions")
      .innerJoin("members", "members.id", "sessions.memberId")
      .select((query) => [
        "sessions.id as sessionId",
        "sessions.expiresAt as sessionExpiresAt",
        "members.id",
        "members.authProvider",
        "members.emailSealed",
        "members.accountToken",
        "members.timezone",
        "members.locale",
        "members.createdAt",
        "members.quotaWeek",
        "members.quotaWeekEndsAt",
        jsonArrayFrom(
          query
            .selectFrom("subscriptions")
            .select(["store", "tier", "period", "status"])
            // Keys inside JSON keep PostgreSQL's spelling, so these are single words.
            .select(["productId as product", "willRenew as renews"])
            .select(["subscriptions.expiresAt as expires", "checkedAt as checked"])
            .whereRef("subscriptions.memberId", "=", "members.id"),
        ).as("subscriptions"),
      ])
      .where("sessions.tokenHash", "=", slot("tokenHash")),
);
const selectHolder = sharingTrips(selectHolders);

/** Everything a request needs to know of its member, in one query. */
export async function findSessionHolder(
  db: Database,
  tokenHash: Buffer,
): Promise<SessionHolder | undefined> {
  const [holder] = await selectHolder(db, { tokenHash });
  if (!holder) return undefined;

  const subscriptions = holder.subscriptions.map(
    ({ product, renews, expires, checked, ...rest }) => ({
      ...rest,
      productId: product,
      willRenew: renews,
      expiresAt: new Date(expires),
      checkedAt: new Date(checked),
    }),
  );
  return { ...holder, subscriptions };
}

export async function extendSession(db: Database, id: string, expiresAt: Date): Promise<void> {
  await db.updateTable("sessions").set({ expiresAt }).where("id", "=", id).execute();
}

export async function deleteSession(db: Database, id: string): Promise<void> {
  await db.deleteFrom("sessions").where("id", "=", id).execute();
}
