import type { Job, WorkerEvents } from "graphile-worker";
import { sql } from "kysely";
import { Gauge, Histogram, type Registry } from "prom-client";

import type { Database } from "../database/schema";

const jobStates = ["waiting", "running", "retrying", "failed"] as const;

interface QueueShare {
  state: (typeof jobStates)[number];
  jobs: number;
  longestWaitSeconds: number;
}

/** Null while the database is out of reach, when the process's other metrics matter most. */
function measureQueue(db: Database): Promise<QueueShare[] | null> {
  const shares = sql<QueueShare>`
    select count(*) as jobs, extract(epoch from now() - min(run_at))::float as longest_wait_seconds,
      case
        when locked_at is not null then 'running'
        when attempts >= max_attempts then 'failed'
        when run_at > now() then 'retrying'
        else 'waiting'
      end as state
    from graphile_worker.jobs group by state
  `;
  return shares.execute(db).then(
    ({ rows }) => rows,
    () => null,
  );
}

/** The queue is shared, so every process reports the same figures. */
export function observeQueue(db: Database, registry: Registry): void {
  const depth = new Gauge({
    name: "brierly_queue_jobs",
    help: "Jobs in the queue. A failed one has used up its attempts.",
    labelNames: ["state"],
    registers: [registry],
    async collect() {
      const shares = await measureQueue(db);
      depth.reset();
      for (const state of shares ? jobStates : []) {
        depth.set({ state }, shares?.find((share) => share.state === state)?.jobs ?? 0);
      }
    },
  });

  const wait = new Gauge({
    name: "brierly_queue_wait_seconds",
    help: "How long the oldest waiting job has waited for a worker.",
    registers: [registry],
    async collect() {
      const waiting = (await measureQueue(db))?.find(({ state }) => state === "waiting");
      wait.set(waiting?.longestWaitSeconds ?? 0);
    },
  });
}

export function observeJobs(events: WorkerEvents, registry: Registry): void {
  const durations = new Histogram({
    name: "brierly_job_seconds",
    help: "Time taken by one attempt at a job.",
    labelNames: ["task", "outcome"],
    buckets: [0.01, 0.1, 1, 10, 100],
    registers: [registry],
  });

  const timers = new WeakMap<Job, ReturnType<typeof durations.startTimer>>();
  events.on("job:start", ({ job }) => timers.set(job, durations.startTimer()));
  events.on("job:complete", ({ job, error }) => {
    timers.get(job)?.({ task: job.task_identifier, outcome: error ? "failed" : "done" });
  });
}
