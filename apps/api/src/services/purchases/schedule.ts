import { DAY_MS, HOUR_MS, MINUTE_MS } from "@brierly/shared/rules/days";
import { addMilliseconds } from "date-fns/addMilliseconds";

import type { StorePurchase } from "../../adapters/stores/store";

const RETRY_MS = 5 * MINUTE_MS;
const PAYMENT_WATCH_MS = 6 * HOUR_MS;
const ROUTINE_MS = DAY_MS;

/** When to try again after Apple or Google has failed us. */
export function retryTime(now: Date): Date {
  return addMilliseconds(now, RETRY_MS);
}

function waitBeforeNextCheck(purchase: StorePurchase, now: Date): number | null {
  if (purchase.acknowledge) return RETRY_MS;
  if (purchase.awaitsPayment) return PAYMENT_WATCH_MS;

  const untilExpiry = purchase.expiresAt.getTime() - now.getTime();
  switch (purchase.status) {
    case "active":
      return untilExpiry > 0 ? Math.min(untilExpiry, ROUTINE_MS) : RETRY_MS;
    case "grace":
      return untilExpiry > 0 ? Math.min(untilExpiry, PAYMENT_WATCH_MS) : RETRY_MS;
    case "revoked":
      // One refunded period does not always stop the next from being paid.
      return purchase.willRenew && untilExpiry > 0 ? ROUTINE_MS : null;
    case "expired":
      return null;
  }
}

/** When to ask the store about a purchase again; null once it has ended for good. */
export function nextCheckTime(purchase: StorePurchase, now: Date): Date | null {
  const waitMs = waitBeforeNextCheck(purchase, now);
  return waitMs === null ? null : addMilliseconds(now, waitMs);
}
