import { tallyOf } from "@brierly/analysis/accuracy";
import { groupBy } from "@brierly/shared/collections";

import type { Database } from "../database/schema";
import type { Storage } from "../dependencies";
import {
  clearStaleMarks,
  listStaleMonths,
  replaceTallies,
  type SportMonth,
} from "../repositories/accuracy-months";
import { loadScorings } from "../repositories/past-forecasts";
import { toProbabilities } from "../repositories/probability-columns";
import { queueJob } from "../worker/queue";

export async function queueAccuracyTally({ db }: Storage): Promise<void> {
  const stale = await listStaleMonths(db);
  if (stale.length === 0) return;
  await queueJob(db, "tallyAccuracy", {}, { key: "accuracy", lane: "accuracy" });
}

/** The marks go first: a change that commits after that leaves a mark of its own. */
async function tallyMonth(db: Database, stale: SportMonth): Promise<void> {
  await clearStaleMarks(db, stale);
  const rows = await loadScorings(db, { months: [stale.month], sportId: stale.sportId });
  const tallies = [...groupBy(rows, (row) => row.backTested)].map(([backTested, alike]) => ({
    ...stale,
    backTested,
    tally: tallyOf(
      alike.map((row) => ({ probabilities: toProbabilities(row), outcome: row.outcome })),
    ),
  }));
  await replaceTallies(db, stale, tallies);
}

/** Counts again each month that a result, a correction, a merge or a replay has touched. */
export async function tallyAccuracy({ db }: Storage): Promise<void> {
  for (const stale of await listStaleMonths(db)) {
    await db.transaction().execute((transaction) => tallyMonth(transaction, stale));
  }
}
