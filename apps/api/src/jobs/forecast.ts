import type { Storage } from "../dependencies";
import { findHistoryChanges } from "../repositories/checkpoints";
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
  const [earliest] = await findHistoryChanges(storage.db, poolId);
  const fromHistory = earliest !== undefined && !isRecent(earliest.fromDay, storage.clock.now());
  const state = await replayPool(storage.db, pool);
  await publishAnalyses(storage, pool, state, fromHistory);
  for (const listener of listeners) await listener.onForecast?.(storage, poolId, state);
}
