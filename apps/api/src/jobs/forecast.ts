import type { Storage } from "../dependencies";
import { deleteHistoryChanges } from "../repositories/checkpoints";
import { findPool } from "../repositories/past-results";
import { isRecent } from "../services/changes/describe-change";
import { listeners } from "../services/forecasts/listeners";
import { publishAnalyses } from "../services/forecasts/publish";
import { replayPool } from "../services/forecasts/replay-pool";
import type { JobPayloads } from "../worker/queue";

/** Teaches a pool's models what is new, and then revises its analyses. */
export async function forecast(
  storage: Storage,
  { poolId }: JobPayloads["forecast"],
): Promise<void> {
  const pool = await findPool(storage.db, poolId);
  if (!pool) return;
  const { state, rewrittenFrom, changeIds } = await replayPool(storage.db, pool);
  const fromHistory = rewrittenFrom !== undefined && !isRecent(rewrittenFrom, storage.clock.now());
  await publishAnalyses(storage, pool, state, fromHistory);
  // Only now, so that a job that is run again still knows that history moved the forecasts.
  await deleteHistoryChanges(storage.db, changeIds);
  for (const listener of listeners) await listener.onForecast?.(storage, poolId, state);
}
