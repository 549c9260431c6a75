import { setImmediate as nextTurn } from "node:timers/promises";

import pg from "pg";
import type { Logger } from "pino";

const CHANNEL = "brierly_changes";
const PATIENCE_MS = 2000;
const RETRY_AFTER_MS = 1000;

/** The topic of a change that may have touched anything. */
export const EVERYTHING = "*";

/** A topic is an event's id, or a day (in UTC) on which a changed event starts or started. */
export type Subscriber = (topics: ReadonlySet<string>) => void;

/** What the database's triggers say has changed in events, names, revisions and timelines. */
export interface ChangeNotices {
  subscribe(subscriber: Subscriber): void;
  /** True once subscribers know of every commit made before this call; false if they may not. */
  catchUp(): Promise<boolean>;
  close(): Promise<void>;
}

/** Callers share a run of the work, but never one that began before they asked. */
function shareRuns<Result>(work: () => Promise<Result>): () => Promise<Result> {
  let latest: Promise<Result> | undefined;
  let waiting: Promise<Result> | undefined;

  async function runNext(): Promise<Result> {
    await latest;
    await nextTurn();
    waiting = undefined;
    latest = work();
    return latest;
  }
  return () => (waiting ??= runNext());
}

/** Connects when first asked, so a process that caches nothing holds no connection. */
export function listenForChanges(databaseUrl: string, logger: Logger): ChangeNotices {
  const subscribers: Subscriber[] = [];
  let listener: pg.Client | undefined;
  let retryAt = 0;

  function tell(topics: string[]): void {
    const changed = new Set(topics);
    for (const subscriber of subscribers) subscriber(changed);
  }

  async function startListening(): Promise<void> {
    listener = new pg.Client({
      connectionString: databaseUrl,
      application_name: CHANNEL,
      connectionTimeoutMillis: PATIENCE_MS,
      query_timeout: PATIENCE_MS,
      keepAlive: true,
    });
    listener.on("error", () => tell([EVERYTHING]));
    listener.on("notification", ({ payload = EVERYTHING }) => tell(payload.split(" ")));
    await listener.connect();
    await listener.query(`listen ${CHANNEL}`);
    tell([EVERYTHING]);
  }

  async function stopListening(pauseMs: number): Promise<void> {
    const ending = listener?.end();
    listener = undefined;
    retryAt = Math.max(retryAt, performance.now() + pauseMs);
    await ending;
  }

  /** PostgreSQL sends the notices that it owes before it answers, even an empty query. */
  async function collectNotices(): Promise<boolean> {
    if (performance.now() < retryAt) return false;
    try {
      await (listener ? listener.query(";") : startListening());
      return true;
    } catch (error) {
      logger.warn({ err: error }, "caches are off until changes can be heard again");
      void stopListening(RETRY_AFTER_MS);
      return false;
    }
  }

  return {
    subscribe: (subscriber) => subscribers.push(subscriber),
    catchUp: shareRuns(collectNotices),
    close: () => stopListening(Infinity),
  };
}
