import type { Dependencies } from "../dependencies";
import { announceDueKickoffs } from "../services/alerts/kickoffs";
import { queueDueForecasts } from "../services/forecasts/schedule";
import { queueDueOffers } from "../services/picks/schedule";
import { queueDuePurchaseChecks } from "./check-purchases";
import { queueRefundSearch } from "./find-refunds";
import { queuePruning } from "./prune";
import { queueShiftReviews } from "./review-shifts";
import { queueDueRevocations } from "./revoke-apple-grant";
import { queuePushRetries } from "./send-pushes";
import { queueDueSummaries } from "./send-summaries";
import { queueAccuracyTally } from "./tally-accuracy";

/**
 * Work whose deadline lives in our tables. A duty runs every few seconds, so it finds what is due
 * with an indexed query and queues a job for anything slow.
 */
type Duty = (dependencies: Dependencies) => Promise<void>;

const duties: Duty[] = [
  announceDueKickoffs,
  queueShiftReviews,
  queuePushRetries,
  queueDueSummaries,
  queueDueForecasts,
  queueDueOffers,
  queueAccuracyTally,
  queueDuePurchaseChecks,
  queueRefundSearch,
  queueDueRevocations,
  queuePruning,
];

/** Does whatever has fallen due. One duty's failure does not hold up the others. */
export async function sweep(dependencies: Dependencies): Promise<void> {
  for (const duty of duties) {
    await duty(dependencies).catch((error: unknown) => {
      dependencies.logger.error({ err: error, duty: duty.name }, "sweep duty failed");
    });
  }
}
