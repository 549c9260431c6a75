import type { Storage } from "../dependencies";
import { findPool } from "../repositories/past-results";
import { listLeagueIds } from "../repositories/seasons";
import { restoreState } from "../services/forecasts/replay-pool";
import { refreshOutlook } from "../services/seasons/refresh-outlook";
import type { JobPayloads } from "../worker/queue";

/** Brings the season outlook of each of a pool's leagues up to date. */
export async function outlooks(
  { db }: Storage,
  { poolId }: JobPayloads["outlooks"],
): Promise<void> {
  const pool = await findPool(db, poolId);
  const state = pool && (await restoreState(db, pool));
  // A pool that is being replayed from the start queues this job again when it is done.
  if (!state) return;
  for (const leagueId of await listLeagueIds(db, { poolId })) {
    await refreshOutlook(db, leagueId, state);
  }
}
