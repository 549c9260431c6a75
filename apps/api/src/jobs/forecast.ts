import type { Storage } from "../dependencies";
import { findPool } from "../repositories/past-results";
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
  const state = await replayPool(storage.db, pool);
  await publishAnalyses(storage, pool, state);
  for (const listener of listeners) await listener.onForecast?.(storage, poolId, state);
}
