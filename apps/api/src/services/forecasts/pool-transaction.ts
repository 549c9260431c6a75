import type { Database } from "../../database/schema";
import type { Pool } from "../../repositories/past-results";
import { findPooledCompetitions } from "../../repositories/pooled-competitions";
import { lockCompetitions, lockSports } from "../../repositories/write-locks";
import { inWriteTransaction } from "../writer/transaction";

/**
 * Writes while no file, feed or merge can change the competition. Nothing is written once it has
 * gone to another pool, whose own job does the work afresh.
 */
export function whileInPool(
  db: Database,
  pool: Pool,
  competitionId: string,
  write: (transaction: Database) => Promise<void>,
): Promise<void> {
  return inWriteTransaction(db, async (transaction) => {
    await lockSports(transaction, [pool.sportId], "shared");
    await lockCompetitions(transaction, [competitionId], []);
    const wanted = { ids: [competitionId], teamIds: [], sportIds: [] };
    const [competition] = await findPooledCompetitions(transaction, wanted);
    if (competition?.poolId === pool.id) await write(transaction);
  });
}
