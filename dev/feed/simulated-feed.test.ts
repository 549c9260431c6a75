import { once } from "node:events";

import { limits } from "@brierly/shared/limits";
import { DAY_MS, HOUR_MS } from "@brierly/shared/rules/days";
import { feedSchema } from "@brierly/shared/schemas/feed";
import { serve } from "@hono/node-server";
import { Hono } from "hono";
import { expect, it, onTestFinished, vi } from "vitest";

import { sampleFeed } from "../samples/sample-feed";
import { startSimulatedFeed } from "./simulated-feed";

const start = new Date("2027-03-14T17:00:00Z");

async function startFeed(settings = {}) {
  const state = { now: start, failing: false, calls: [], errors: [] };
  const app = new Hono().post("/ingest", async (context) => {
    if (state.failing) return context.text("Down for a moment", 503);
    const text = await context.req.text();
    state.calls.push({
      authorization: context.req.header("Authorization"),
      bytes: Buffer.byteLength(text),
      ...feedSchema.parse(JSON.parse(text)),
    });
    return context.json({});
  });
  const server = serve({ fetch: app.fetch, hostname: "127.0.0.1", port: 0 });
  await once(server, "listening");

  const feed = startSimulatedFeed({
    baseUrl: `http://127.0.0.1:${server.address().port}`,
    feedKey: "a-key",
    now: () => state.now,
    since: start,
    onError: (error) => state.errors.push(String(error)),
    ...settings,
  });
  onTestFinished(async () => {
    await feed.stop();
    server.close();
  });
  await feed.report();

  async function reportAfter(ms: number) {
    state.now = new Date(state.now.getTime() + ms);
    state.calls = [];
    await feed.report();
    return state.calls;
  }
  return { state, feed, reportAfter };
}

it("posts live matches with its key and its own update time", async () => {
  const { reportAfter } = await startFeed({ sportIds: ["football"] });

  expect(await reportAfter(10_000)).toMatchObject([
    {
      authorization: "Bearer a-key",
      events: [
        {
          competition: "Crown League",
          status: "live",
          clock: { period: 1, minute: 30 },
          updatedAt: "2027-03-14T17:00:10.000Z",
        },
      ],
    },
  ]);
});

it.each([
  { days: 60, sportIds: undefined },
  { days: 500, sportIds: ["basketball"] },
])("catches up on $days days in valid batches within the limits", async ({ days, sportIds }) => {
  const { state, reportAfter } = await startFeed({ sportIds });

  const calls = await reportAfter(days * DAY_MS);

  const news = sampleFeed({ now: state.now, since: start, sportIds });
  expect(state.errors).toEqual([]);
  expect(calls.length).toBeGreaterThan(1);
  expect(Math.max(...calls.map((call) => call.bytes))).toBeLessThan(limits.feedBodyBytes);
  expect(calls.flatMap((call) => call.events)).toEqual(news.events);
  expect(calls.flatMap((call) => call.injuries)).toEqual(news.injuries);
});

it("sends a failed call's news with the next report", async () => {
  const { state, reportAfter } = await startFeed();
  const { providerRef } = state.calls[0].events[0];

  state.failing = true;
  await reportAfter(3 * HOUR_MS);
  state.failing = false;
  const [call] = await reportAfter(10_000);

  expect(state.errors).toEqual(["Error: The server answered 503: Down for a moment"]);
  expect(call.events).toContainEqual(expect.objectContaining({ providerRef, status: "finished" }));
});

it("takes nothing back when the clock is set back", async () => {
  const { reportAfter } = await startFeed();

  expect(await reportAfter(-DAY_MS)).toEqual([]);
});

it("reports every ten seconds until it is stopped", async () => {
  vi.useFakeTimers({ toFake: ["setTimeout", "clearTimeout"] });
  onTestFinished(() => void vi.useRealTimers());
  const now = vi.fn(() => start);
  const { feed } = await startFeed({ now, sportIds: [] });
  now.mockClear();

  await vi.advanceTimersByTimeAsync(30_000);
  expect(now).toHaveBeenCalledTimes(3);

  await feed.stop();
  await vi.advanceTimersByTimeAsync(30_000);
  expect(now).toHaveBeenCalledTimes(3);
});
