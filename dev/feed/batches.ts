import { limits } from "@brierly/shared/limits";
import type { Feed } from "@brierly/shared/schemas/feed";

import type { SampleFeed } from "../samples/sample-feed";

/** Comfortably more than the largest sample event, a basketball game with its box scores. */
const EVENT_BYTES = 10_000;
const BATCH_ITEMS = Math.min(limits.feedEvents, Math.floor(limits.feedBodyBytes / EVENT_BYTES));

/** Splits a document into request bodies within the feed's limits, keeping its order. */
export function* inBatches({ events, injuries }: SampleFeed): Generator<Feed> {
  for (let start = 0; start < Math.max(events.length, injuries.length); start += BATCH_ITEMS) {
    const end = start + BATCH_ITEMS;
    yield { events: events.slice(start, end), injuries: injuries.slice(start, end) };
  }
}
