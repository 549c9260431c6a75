import { expect, it } from "vitest";

import { cutDatabase, killEachProcess, stallOutsideServices } from "./disruptions";
import { runUnderLoad } from "./scenario";

it("keeps every promise through kills, cuts and stalls", { timeout: 300_000 }, async () => {
  const { breaches, promised, calls, pushes } = await runUnderLoad(async (cluster) => {
    await Promise.all([stallOutsideServices(cluster), killEachProcess(cluster)]);
    await cutDatabase(cluster);
  });

  expect(breaches).toEqual([]);
  expect(pushes.distinct).toBe(promised.messages.length);
  expect(calls.unanswered).toBeGreaterThan(0);
  for (const facts of Object.values(promised)) expect(facts.length).toBeGreaterThan(0);
});
