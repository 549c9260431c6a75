import type { Storage } from "../dependencies";
import { findAlerts } from "../repositories/alerts";
import { fanOut } from "../repositories/audience";
import { queuePushes } from "../services/messages/send";
import { inWriteTransaction } from "../services/writer/transaction";
import type { JobPayloads } from "../worker/queue";

export async function fanOutAlerts(
  { db, clock }: Storage,
  { alertIds }: JobPayloads["fanOutAlerts"],
): Promise<void> {
  for (const alert of await findAlerts(db, alertIds)) {
    await inWriteTransaction(db, async (transaction) => {
      await queuePushes(transaction, await fanOut(transaction, alert, clock.now()));
    });
  }
}
