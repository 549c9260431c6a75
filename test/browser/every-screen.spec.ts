import type { Page } from "@playwright/test";
import axe from "axe-core";

import { expect } from "./support/fixtures";
import { findScreenFaults } from "./support/screen-faults";
import { goTo, startTour, test, textOf, tours, untilStill } from "./support/screens";

const displays = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
  { width: 834, height: 1194 },
  { width: 1194, height: 834 },
];

/** Axe is slow, so the two languages share a phone and a tablet between them. */
const languages = [
  { language: "en", locale: "en-GB", axeWidth: 390 },
  { language: "es", locale: "es-ES", axeWidth: 1194 },
];

async function seriousAxeFindings(page: Page) {
  if (!(await page.evaluate(() => "axe" in globalThis))) await page.evaluate(axe.source);
  const violations: axe.Result[] = await page.evaluate(async () => {
    const results = await globalThis.axe.run({ resultTypes: ["violations"] });
    return results.violations;
  });
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .map(({ id, nodes }) => `axe ${id}: ${nodes[0].html}`);
}

for (const { language, locale, axeWidth } of languages) {
  test.describe(`in ${locale}`, () => {
    test.use({ locale });

    for (const [title, tour] of Object.entries(tours)) {
      test(`${title}: whole and accessible at every width`, async ({ page, world }) => {
        test.slow();
        const faults: string[] = [];
        page.on("pageerror", (error) => faults.push(`${page.url()}: ${error.message}`));
        page.on("console", (message) => {
          if (message.type() === "error") faults.push(`${page.url()}: ${message.text()}`);
        });

        for (const stop of await startTour(page, world, tour, locale)) {
          await goTo(page, stop, language);
          await expect(page.getByText(textOf(language, "common:errors.title"))).toHaveCount(0);

          for (const display of displays) {
            await page.setViewportSize(display);
            await untilStill(page);
            const found = await page.evaluate(findScreenFaults);
            if (display.width === axeWidth) found.push(...(await seriousAxeFindings(page)));
            faults.push(...found.map((fault) => `${stop.name} at ${display.width}: ${fault}`));
          }
        }
        expect(faults).toEqual([]);
      });
    }
  });
}
