import type { Dependencies } from "@brierly/api/dependencies";
import { findRefunds } from "@brierly/api/jobs/find-refunds";
import { syncPurchase } from "@brierly/api/services/purchases/sync";
import { hasErrorCode } from "@brierly/shared/errors";

/** Does now what the worker would do on its next round, which still comes if the store is down. */
export async function askGooglePlay(
  dependencies: Dependencies,
  transactionId: string,
): Promise<void> {
  try {
    await findRefunds(dependencies);
    await syncPurchase(dependencies, { store: "google", transactionId });
  } catch (error) {
    if (!hasErrorCode(error, "upstream_unavailable")) throw error;
  }
}
