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
    environment: Generated<"production" | "sandbox">;
    /** Google's latest order, by which it lists refunds. */
    orderHash: Buffer | null;
    /** The `transactionHash` of the Google purchase that this one ended. */
    replacesHash: Buffer | null;
    reading: Generated<number>;
    checkedAt: Date;
    /** When to ask the store again; null once it has ended for good. */
    dueAt: Date | null;
  };
  pendingReceipts: {
    id: Generated<string>;
    memberId: string;
    store: Store;
    transactionHash: Buffer;
    transactionSealed: string;
    createdAt: Date;
    dueAt: Date;
  };
  appleNotifications: {
    id: string;
    receivedAt: Date;
  };
  appleGrants: {
    id: Generated<string>;
    memberId: string;
    clientId: string;
    refreshTokenSealed: string;
  };
  appleRevocations: {
    id: Generated<string>;
    clientId: string;
    refreshTokenSealed: string;
    createdAt: Date;
    dueAt: Date;
  };
  chores: {
    name: string;
    lastPeriod: number;
  };
}
