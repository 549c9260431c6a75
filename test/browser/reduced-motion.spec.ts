import type { Locator } from "@playwright/test";

import { nextAnalysedEvent, openAnalysis } from "./support/analyses";
import { expect, test } from "./support/fixtures";

test.use({ contextOptions: { reducedMotion: "reduce" } });

/** Each value that a style takes over thirty frames. */
function valuesOf(element: Locator, property: string) {
  return element.evaluate(async (node, name) => {
    const values = new Set<number>();
    for (let frame = 0; frame < 30; frame += 1) {
      values.add(Number.parseFloat(getComputedStyle(node).getPropertyValue(name)));
      await new Promise(requestAnimationFrame);
    }
    return [...values];
  }, property);
}

test("with reduced motion, the dial starts full and a skeleton does not pulse", async ({
  page,
  server,
}) => {
  const { id } = await nextAnalysedEvent(server, "football");
  const { analysis } = await openAnalysis(page, server, id, { tier: "free" });

  const arc = page
    .getByRole("img", { name: /reliability: \d+/ })
    .locator("circle")
    .last();
  const undrawn = await valuesOf(arc, "stroke-dashoffset");
  const [circumference] = await valuesOf(arc, "stroke-dasharray");
  expect(undrawn).toHaveLength(1);
  expect(1 - undrawn[0] / circumference).toBeCloseTo((0.75 * analysis.reliability) / 100);

  await page.route(`${server.url}/competitions/**`, () => {});
  await page.getByRole("link", { name: analysis.event.competition }).click();
  expect(await valuesOf(page.getByRole("progressbar"), "opacity")).toEqual([1]);
});
