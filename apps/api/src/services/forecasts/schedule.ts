import { lacksRevision } from "@brierly/analysis/publishing";
import { unique } from "@brierly/shared/collections";

import type { Database } from "../../database/schema";
import type { Storage } from "../../dependencies";
import { listOpenWithoutFreshRevision } from "../../repositories/open-events";
import { queueJob } from "../../worker/queue";

/** A pool's waiting jobs become one, and its jobs never run side by side. */
export function queueForecast(db: Database, poolId: string): Promise<void> {
  const name = `forecast ${poolId}`;
  return queueJob(db, "forecast", { poolId }, { key: name, lane: name });
}

/** Finds the events that time alone has brought within the date strip's reach. */
export async function queueDueForecasts({ db, clock }: Storage): Promise<void> {
  const now = clock.now();
  const events = await listOpenWithoutFreshRevision(db, now);
  const due = events.filter((event) => lacksRevision(event, now));
  for (const poolId of unique(due.map((event) => event.poolId))) await queueForecast(db, poolId);
}
