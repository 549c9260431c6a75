import type {
  AuthProvider,
  BillingPeriod,
  Store,
  SubscriptionStatus,
} from "@brierly/shared/schemas/user";
import type { Tier } from "@brierly/shared/tiers";
import type { Generated } from "kysely";

export interface MemberTables {
  members: {
    id: Generated<string>;
    authProvider: AuthProvider;
    subjectHash: Buffer;
    subjectSealed: string;
    emailHash: Buffer | null;
    emailSealed: string | null;
    accountToken: Generated<string>;
    timezone: string;
    locale: string;
    quotaWeek: string | null;
    quotaWeekEndsAt: Date | null;
    createdAt: Date;
  };
  sessions: {
    id: Generated<string>;
    memberId: string;
    tokenHash: Buffer;
    createdAt: Date;
    expiresAt: Date;
  };
  subscriptions: {
    id: Generated<string>;
    memberId: string;
    store: Store;
    transactionHash: Buffer;
    transactionSealed: string;
    productId: string;
    tier: Tier;
    period: BillingPeriod;
    status: SubscriptionStatus;
    willRenew: boolean;
    expiresAt: Date;
    checkedAt: Date;
  };
}
