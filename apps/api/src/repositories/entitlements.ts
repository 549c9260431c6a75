import { RENEWAL_WAIT_MS } from "@brierly/shared/rules/subscriptions";
import { hasFeature, tiers, type Feature } from "@brierly/shared/tiers";
import { sql, type RawBuilder } from "kysely";

/**
 * Whether the member in a column holds a tier with the feature. It is `grantsAccess` in SQL, for
 * work on many members at once, and a test holds the two together.
 */
export function holdsFeature(column: string, feature: Feature, now: Date): RawBuilder<boolean> {
  const entitled = tiers.filter((tier) => hasFeature(tier, feature));
  const waitingSince = new Date(now.getTime() - RENEWAL_WAIT_MS);
  return sql<boolean>`exists (
    select from subscriptions
    where subscriptions.member_id = ${sql.ref(column)} and tier = any(${entitled})
      and (
        status = 'grace'
        or (status = 'active' and expires_at > ${now})
        or (status = 'active' and will_renew and checked_at < expires_at and expires_at > ${waitingSince})
      )
  )`;
}
