import type { Storage } from "../dependencies";
import { findAlerts, type Alert } from "../repositories/alerts";
import { countInterests, fanOut, type AudiencePart } from "../repositories/audience";
import { queuePushes } from "../services/messages/send";
import { inWriteTransaction } from "../services/writer/transaction";
import { queueJob, type JobPayloads } from "../worker/queue";

export const MEMBERS_PER_JOB = 2500;
const BEHIND_PUSHES = 1;

function tell({ db, clock }: Storage, alert: Alert, audience: AudiencePart): Promise<void> {
  return inWriteTransaction(db, async (transaction) => {
    await queuePushes(transaction, await fanOut(transaction, alert, audience, clock.now()));
  });
}

/** Workers share a large audience, and push to its first parts while they store the rest. */
async function tellOrShareOut(storage: Storage, alert: Alert): Promise<void> {
  const parts = Math.ceil((await countInterests(storage.db, alert)) / MEMBERS_PER_JOB);
  for (let part = 1; part < parts; part += 1) {
    const share = { alertIds: [alert.id], audience: { part, parts } };
    await queueJob(storage.db, "fanOutAlerts", share, { priority: BEHIND_PUSHES });
  }
  if (parts > 0) await tell(storage, alert, { part: 0, parts });
}

export async function fanOutAlerts(
  storage: Storage,
  { alertIds, audience }: JobPayloads["fanOutAlerts"],
): Promise<void> {
  for (const alert of await findAlerts(storage.db, alertIds)) {
    if (audience) await tell(storage, alert, audience);
    else await tellOrShareOut(storage, alert);
  }
}
