import type { Storage } from "../dependencies";
import { findSelections } from "../repositories/selections";
import { atOneMoment, saveWithResults } from "../services/picks/settle";
import type { JobPayloads } from "../worker/queue";

/** One that is still on offer is judged when it is withdrawn. */
export function settleSelections(
  storage: Storage,
  { selectionIds }: JobPayloads["settleSelections"],
): Promise<void> {
  return atOneMoment(storage.db, async (db) => {
    const selections = await findSelections(db, selectionIds);
    const withdrawn = selections.filter(({ withdrawnAt }) => withdrawnAt !== null);
    await saveWithResults(db, withdrawn);
  });
}
