import en from "@brierly/locales/en/metrics.json" with { type: "json" };
import es from "@brierly/locales/es/metrics.json" with { type: "json" };
import type { BlockKey } from "@brierly/shared/block-catalogue";
import { meRoutes } from "@brierly/shared/routes/me";
import { sportIds } from "@brierly/shared/sports";

import { addEvent } from "../support/events";
import { card, nextAnalysedEvent, openAnalysis } from "./support/analyses";
import { expect, test } from "./support/fixtures";

const words = { en, es };
const RAW_TEXT =
  /NaN|undefined|\bnull\b|Infinity|\{\{|\[object|\b[a-z]+\.[a-z]{2,}|\b[a-z]{2,}[A-Z][a-z]/;

test.use({ contextOptions: { reducedMotion: "no-preference" } });

test("acceptance check 4: Starter reads advanced stats, and Pro's blocks are blurred", async ({
  page,
  server,
}) => {
  const event = await nextAnalysedEvent(server, "football");
  await openAnalysis(page, server, event.id, { tier: "starter" });

  await expect(
    card(page, "Advanced stats").getByRole("img", { name: /^Shots: .*\d/ }),
  ).toBeVisible();
  for (const title of ["Expected goals (xG)", "Elo rating", "Dixon-Coles"]) {
    await expect(card(page, title)).toHaveText(`${title}Upgrade to Pro`);
  }
  const cards = await page.getByRole("group").allTextContents();
  const areLocked = cards.map((text) => text.endsWith("Upgrade to Pro"));
  expect(areLocked.indexOf(true)).toBeGreaterThan(areLocked.lastIndexOf(false));

  await card(page, "Elo rating").getByRole("button", { name: "Upgrade to Pro" }).click();
  await expect(page).toHaveURL("/paywall?reason=pro");
  await page.goBack();
  await expect(card(page, "Elo rating")).toBeVisible();
});

for (const [index, sportId] of sportIds.entries()) {
  const locale = index % 2 === 0 ? "en" : "es";

  test(`Pro reads every block of ${sportId}, in ${locale}, with no raw text`, async ({
    page,
    server,
  }) => {
    const complaints: string[] = [];
    page.on("console", (message) => message.type() === "error" && complaints.push(message.text()));
    const event = await nextAnalysedEvent(server, sportId);
    const { analysis } = await openAnalysis(page, server, event.id, { tier: "pro", locale });

    const keys = Object.keys({ ...analysis.basicStats, ...analysis.metrics }) as BlockKey[];
    expect(keys.length).toBeGreaterThanOrEqual(4);
    for (const key of keys) {
      await expect(card(page, words[locale].blocks[key].title)).toContainText(/\d/);
    }
    await expect(page.getByText(/are estimates|son estimaciones/)).toBeVisible();
    expect(await page.locator("body").innerText()).not.toMatch(RAW_TEXT);
    expect(await page.locator("body").ariaSnapshot()).not.toMatch(RAW_TEXT);
    expect(complaints).toEqual([]);
  });
}

test("a link spends nothing until Unlock is tapped, and Free sees three meetings", async ({
  page,
  server,
  openAs,
}) => {
  const nextWeek = new Date("2027-03-16T18:00:00Z");
  const member = await openAs({}, `/event/${await addEvent(server, { startsAt: nextWeek })}`);

  await expect(page.getByText("Uses 1 of the 3 analyses you have left this week")).toBeVisible();
  await expect(page.getByText("This unlock ends on Sunday night")).toBeVisible();
  expect(await member.call(meRoutes.quota)).toMatchObject({ used: 0 });

  const unlock = page.getByRole("button", { name: "Unlock analysis" });
  await page.context().setOffline(true);
  await expect(unlock).toBeDisabled();
  await expect(page.getByText("Offline. Reconnect to continue.")).toBeVisible();
  await page.context().setOffline(false);
  await unlock.click();

  await expect(card(page, "Head-to-head").getByText(/^\d–\d$/)).toHaveText(["2–1", "1–1", "2–0"]);
  await expect(page.getByRole("button", { name: "Full history with Starter" })).toBeVisible();
  await expect(page.getByText("This unlock ends on Sunday night")).toBeVisible();
  expect(await member.call(meRoutes.quota)).toMatchObject({ used: 1 });
});
