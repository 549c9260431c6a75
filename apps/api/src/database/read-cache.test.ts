import { expect, it, vi } from "vitest";

import type { Subscriber } from "./change-notices";
import { cacheRead } from "./read-cache";

function setUp(load: (key: string) => Promise<string>) {
  let subscriber: Subscriber;
  const notices = {
    subscribe: (given: Subscriber) => (subscriber = given),
    catchUp: async () => true,
    close: async () => {},
  };
  const read = cacheRead(notices, {
    load,
    keyOf: String,
    topicsOf: (key) => [key],
    capacity: 6,
    sizeOf: (value) => value.length,
  });
  return { read, notify: (topic: string) => subscriber(new Set([topic])) };
}

it("loads once for callers who ask together, and drops only what a notice names", async () => {
  const load = vi.fn(async (key: string) => key);
  const { read, notify } = setUp(load);
  await Promise.all(["a", "a", "b"].map(read));
  notify("b");
  await Promise.all(["a", "b"].map(read));

  expect(load.mock.calls.flat()).toEqual(["a", "b", "b"]);
});

it("does not keep a value that changed while it was loading", async () => {
  const load = vi.fn(async () => "new");
  const { read, notify } = setUp(load);
  load.mockImplementationOnce(async () => {
    await Promise.resolve();
    notify("a");
    return "old";
  });

  expect([await read("a"), await read("a")]).toEqual(["old", "new"]);
});

it("does not keep a failure", async () => {
  const { read } = setUp(vi.fn(async () => "fine").mockRejectedValueOnce(new Error("down")));

  await expect(read("a")).rejects.toThrow("down");
  expect(await read("a")).toBe("fine");
});

it("makes room by dropping what was read longest ago", async () => {
  const load = vi.fn(async (key: string) => key);
  const { read } = setUp(load);
  for (const key of ["aaa", "bbb", "aaa", "ccc", "aaa", "bbb"]) await read(key);

  expect(load.mock.calls.flat()).toEqual(["aaa", "bbb", "ccc", "bbb"]);
});
