import { paidTiers, productIdOf, type PaidTier } from "@brierly/shared/products";
import type { BillingPeriod } from "@brierly/shared/schemas/user";
import { featureTiers, tierReaches, type Feature, type Tier } from "@brierly/shared/tiers";

import type { Product } from "../../lib/services/billing";

export const MONTHS_A_YEAR = 12;

export function isFeature(reason: string | undefined): reason is Feature {
  return Object.keys(featureTiers).some((feature) => feature === reason);
}

/** The tier that the Paywall's reason calls for, unless the member has it already. */
export function neededTier(reason: string | undefined, held: Tier): PaidTier | undefined {
  const needed = isFeature(reason)
    ? featureTiers[reason]
    : paidTiers.find((tier) => tier === reason);
  return needed && !tierReaches(held, needed) ? needed : undefined;
}

export function suggestedTier(reason: string | undefined, held: Tier): PaidTier {
  return neededTier(reason, held) ?? (tierReaches(held, "pro") ? "elite" : "pro");
}

export function findProduct(
  products: Product[],
  tier: PaidTier,
  period: BillingPeriod,
): Product | undefined {
  return products.find((product) => product.productId === productIdOf(tier, period));
}

/** The whole percentage that paying by the year saves on every plan; null if there is none. */
export function yearlySaving(products: Product[]): number | null {
  const savings = paidTiers.flatMap((tier) => {
    const monthly = findProduct(products, tier, "month");
    const yearly = findProduct(products, tier, "year");
    if (!monthly || !yearly) return [];
    return Math.floor(100 - (100 * yearly.price) / (monthly.price * MONTHS_A_YEAR));
  });
  const least = Math.min(...savings);
  return savings.length > 0 && least > 0 ? least : null;
}
