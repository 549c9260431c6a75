import { sql } from "kysely";

import type { Database } from "../database/schema";
import type { AudiencePart } from "../repositories/audience";
import type { PurchaseChecks } from "../repositories/purchase-checks";

/** Each job's payload. None holds a personal value. */
export interface JobPayloads {
  sweep: Record<string, never>;
  forecast: { poolId: string };
  outlooks: { poolId: string };
  checkPurchases: PurchaseChecks;
  findRefunds: Record<string, never>;
  exchangeAppleCode: { clientId: string; codeSealed: string; usableUntil: number };
  revokeAppleGrant: Record<string, never>;
  processUpload: { uploadId: string };
  prune: Record<string, never>;
  fanOutAlerts: { alertIds: number[]; audience?: AudiencePart };
  reviewShifts: { eventIds: string[] };
  sendPushes: { batchId: number };
  sendSummaries: Record<string, never>;
  tallyAccuracy: Record<string, never>;
  offerSelections: Record<string, never>;
  settleSelections: { selectionIds: string[] };
}

export type JobName = keyof JobPayloads;

/** Outlasts the key, which a running job hands to its successor. */
export const KEYED_FLAG = "keyed";

export interface JobOptions {
  /** A waiting job with the same key is replaced, and keeps its place in the queue. */
  key?: string;
  /** Jobs in one lane run one at a time. */
  lane?: string;
  /** Lower runs first; 0 unless given. */
  priority?: number;
  maxAttempts?: number;
}

/** Call it with the transaction that causes the job, so that both happen or neither does. */
export async function queueJob<Name extends JobName>(
  db: Database,
  name: Name,
  payload: JobPayloads[Name],
  options: JobOptions = {},
): Promise<void> {
  const { rows } = await sql<{ id: number | null }>`
    select id from graphile_worker.add_job(
      ${name},
      ${JSON.stringify(payload)}::json,
      job_key => ${options.key ?? null},
      job_key_mode => 'preserve_run_at',
      flags => ${options.key ? [KEYED_FLAG] : null},
      queue_name => ${options.lane ?? null},
      priority => ${options.priority ?? null},
      max_attempts => ${options.maxAttempts ?? null}
    )
  `.execute(db);
  // The queue adds nothing when a worker takes the job with this key at that very moment.
  if (!rows[0]?.id) await queueJob(db, name, payload, options);
}

/** Jobs that are running or could run now; those waiting to retry do not count. */
export async function countReadyJobs(db: Database): Promise<number> {
  const { rows } = await sql<{ count: number }>`
    select count(*) from graphile_worker.jobs
    where locked_at is not null or (run_at <= now() and attempts < max_attempts)
  `.execute(db);
  return rows[0]?.count ?? 0;
}
