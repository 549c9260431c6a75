import { billingPeriods, type BillingPeriod } from "./schemas/user";
import { tiers, type Tier } from "./tiers";

export type PaidTier = Exclude<Tier, "free">;

export const paidTiers: PaidTier[] = tiers.filter((tier) => tier !== "free");

/** What one of the stores' products grants. */
export interface Plan {
  productId: string;
  tier: PaidTier;
  period: BillingPeriod;
}

export function productIdOf(tier: PaidTier, period: BillingPeriod): string {
  return `brierly.${tier}.${period}`;
}

export const plans: Plan[] = paidTiers.flatMap((tier) =>
  billingPeriods.map((period) => ({ productId: productIdOf(tier, period), tier, period })),
);

export function planOf(productId: string): Plan | undefined {
  return plans.find((plan) => plan.productId === productId);
}
