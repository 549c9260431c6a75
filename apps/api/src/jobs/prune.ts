import { DAY_MS, HOUR_MS } from "@brierly/shared/rules/days";

import type { Dependencies } from "../dependencies";
import { takeChore, type Chore } from "../repositories/chores";
import { deleteOldRows, type DatedColumn } from "../repositories/old-rows";
import { queueJob } from "../worker/queue";

const pruning: Chore = { name: "prune", everyMs: HOUR_MS };
const BATCH_SIZE = 5000;

/** A row goes once `column` lies `keptDays` in the past. A large table needs an index on it. */
const retention: (DatedColumn & { keptDays: number })[] = [
  { table: "sessions", column: "expiresAt", keptDays: 0 },
  { table: "staffSessions", column: "expiresAt", keptDays: 0 },
  { table: "uploads", column: "createdAt", keptDays: 7 },
  { table: "pendingReceipts", column: "createdAt", keptDays: 7 },
  { table: "appleNotifications", column: "receivedAt", keptDays: 30 },
  { table: "appleRevocations", column: "createdAt", keptDays: 29 },
  { table: "inboxMessages", column: "createdAt", keptDays: 90 },
  // After the messages, which are written from them.
  { table: "alerts", column: "createdAt", keptDays: 91 },
];

export async function queuePruning({ db, clock }: Dependencies): Promise<void> {
  if (await takeChore(db, pruning, clock.now())) {
    await queueJob(db, "prune", {}, { key: pruning.name });
  }
}

export async function prune({ db, clock }: Dependencies): Promise<void> {
  for (const rule of retention) {
    const cutoff = new Date(clock.now().getTime() - rule.keptDays * DAY_MS);
    let deleted = BATCH_SIZE;
    while (deleted === BATCH_SIZE) deleted = await deleteOldRows(db, rule, cutoff, BATCH_SIZE);
  }
}
