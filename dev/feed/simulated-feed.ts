import type { Feed } from "@brierly/shared/schemas/feed";

import { LONGEST_MATCH_MS } from "../samples/play";
import { sampleFeed, type SampleOptions } from "../samples/sample-feed";
import { inBatches } from "./batches";

const REPORT_EVERY_MS = 10_000;
const CALL_TIMEOUT_MS = 60_000;

export interface SimulatedFeedSettings extends Pick<SampleOptions, "sportIds"> {
  baseUrl: string;
  feedKey: string;
  now: () => Date;
  /** How far the server already knows the world. By default, up to a match's length ago. */
  since?: Date;
  onError?: (error: unknown) => void;
}

export interface SimulatedFeed {
  /** Reports without waiting for the next turn, as after a jump of the clock. Never rejects. */
  report(): Promise<void>;
  stop(): Promise<void>;
}

/** Plays the sample matches to `POST /ingest`, as a provider of live data would. */
export function startSimulatedFeed(settings: SimulatedFeedSettings): SimulatedFeed {
  const { sportIds, onError = warn } = settings;
  const stopping = new AbortController();
  let since = settings.since ?? new Date(settings.now().getTime() - LONGEST_MATCH_MS);
  let reporting = Promise.resolve();
  let timer: NodeJS.Timeout | undefined;

  async function sendNews(): Promise<void> {
    const now = settings.now();
    // The server ignores updates older than its own, so a clock that was set back has to catch up.
    if (now < since || stopping.signal.aborted) return;

    for (const batch of inBatches(sampleFeed({ now, since, sportIds }))) {
      await post(settings, batch, stopping.signal);
    }
    // Not reached after a failed call, whose news therefore goes out again with the next report.
    since = now;
  }

  async function takeTurn(): Promise<void> {
    clearTimeout(timer);
    try {
      await sendNews();
    } catch (error) {
      if (!stopping.signal.aborted) onError(error);
    }
    if (!stopping.signal.aborted) timer = setTimeout(report, REPORT_EVERY_MS);
  }

  function report(): Promise<void> {
    reporting = reporting.then(takeTurn);
    return reporting;
  }

  function stop(): Promise<void> {
    stopping.abort();
    clearTimeout(timer);
    return reporting;
  }

  void report();
  return { report, stop };
}

async function post(
  { baseUrl, feedKey }: SimulatedFeedSettings,
  batch: Feed,
  stopped: AbortSignal,
): Promise<void> {
  const response = await fetch(new URL("/ingest", baseUrl), {
    method: "POST",
    headers: { Authorization: `Bearer ${feedKey}`, "Content-Type": "application/json" },
    body: JSON.stringify(batch),
    signal: AbortSignal.any([stopped, AbortSignal.timeout(CALL_TIMEOUT_MS)]),
  });
  const answer = await response.text();
  if (!response.ok) throw new Error(`The server answered ${response.status}: ${answer}`);
}

function warn(error: unknown): void {
  console.warn(`The simulated feed could not report, and will try again. ${String(error)}`);
}
