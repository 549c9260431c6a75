import { fileURLToPath } from "node:url";

import { testLoginSubject } from "@brierly/dev/test-logins";
import type { Page } from "@playwright/test";

import { card, nextAnalysedEvent, openAnalysis } from "../browser/support/analyses";
import { expect, test } from "../browser/support/console";
import { playLiveMatch } from "../browser/support/crowded-world";
import { untilStill } from "../browser/support/screens";
import { addFavourite } from "../support/match-day";

const elite = { subject: testLoginSubject("elite") };

function save(page: Page, name: string) {
  return page.screenshot({
    path: fileURLToPath(new URL(`../../docs/screenshots/${name}.png`, import.meta.url)),
  });
}

async function saveApp(page: Page, name: string) {
  await page.addStyleTag({ content: '[aria-label="Developer panel"] { visibility: hidden }' });
  await untilStill(page);
  await save(page, name);
}

test.describe("on a phone", () => {
  test.use({ deviceScaleFactor: 1.5 });

  test("events", async ({ page, server, openAs }) => {
    const { homeId } = await playLiveMatch(server);
    await addFavourite(server, await server.signIn({ subject: "fan" }), { participantId: homeId });
    await openAs({ subject: "fan" });
    await page.getByRole("radio", { name: "Football", exact: true }).click();
    await expect(page.getByRole("heading", { name: "Favourites" })).toBeVisible();
    await saveApp(page, "events");
  });

  test("analysis", async ({ page, server }) => {
    const { id } = await nextAnalysedEvent(server, "football");
    await openAnalysis(page, server, id, { tier: "pro" });
    await expect(card(page, "How likely")).toBeVisible();
    await saveApp(page, "analysis");
  });

  test("live", async ({ page, server }) => {
    const { id } = await playLiveMatch(server);
    await openAnalysis(page, server, id, { tier: "pro" });
    await expect(card(page, "Probability timeline")).toBeVisible();
    await saveApp(page, "live");
  });

  test("accuracy", async ({ page, openAs }) => {
    await openAs(elite, "/accuracy");
    await expect(card(page, "Calibration")).toBeVisible();
    await saveApp(page, "accuracy");
  });
});

test("tablet", async ({ page, server, openAs }) => {
  const { homeName, awayName } = await nextAnalysedEvent(server, "football");
  await page.setViewportSize({ width: 1194, height: 834 });
  await openAs(elite);
  await page.getByRole("button", { name: `${homeName} v ${awayName}` }).click();
  await expect(card(page, "How likely")).toBeVisible();
  await saveApp(page, "tablet");
});

test("console", async ({ openConsole }) => {
  const desk = await openConsole("operator");
  await desk.locator('a[href*="/tickets/"]').first().click();
  await expect(desk.getByRole("textbox", { name: /reply/i })).toBeVisible();
  await save(desk, "console");
});
