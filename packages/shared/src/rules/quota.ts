import type { Quota } from "../schemas/quota";
import { weeklyAllowance, type Tier } from "../tiers";
import type { QuotaWeek } from "./weeks";

export function quotaFor(tier: Tier, used: number, week: QuotaWeek): Quota {
  const limit = weeklyAllowance[tier];
  return {
    limit,
    used,
    remaining: limit === null ? null : Math.max(0, limit - used),
    resetsAt: week.endsAt.toISOString(),
  };
}
