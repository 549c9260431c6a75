export const tiers = ["free", "starter", "pro", "elite"] as const;
export type Tier = (typeof tiers)[number];

/** Names the member's tier on every answer to them, so that the open app notices a change. */
export const TIER_HEADER = "X-Member-Tier";

/** Analyses a member may unlock in a week; null is unlimited. */
export const weeklyAllowance: Record<Tier, number | null> = {
  free: 3,
  starter: 10,
  pro: null,
  elite: null,
};

/** The tier that opens each feature outside an analysis's blocks. */
export const featureTiers = {
  tracking: "starter",
  alerts: "pro",
  accuracy: "pro",
  ratingHistory: "pro",
  seasonOutlook: "pro",
  picks: "elite",
  prioritySupport: "elite",
} as const satisfies Record<string, Tier>;

export type Feature = keyof typeof featureTiers;

export function tierReaches(held: Tier, needed: Tier): boolean {
  return tiers.indexOf(held) >= tiers.indexOf(needed);
}

export function hasFeature(tier: Tier, feature: Feature): boolean {
  return tierReaches(tier, featureTiers[feature]);
}

export function highestTier(candidates: readonly Tier[]): Tier {
  return candidates.reduce((best, tier) => (tierReaches(best, tier) ? best : tier), "free");
}
