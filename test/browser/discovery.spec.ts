import { subjectId } from "../support/subjects";
import { card, nextAnalysedEvent, openAnalysis } from "./support/analyses";
import { eventRows, goBack } from "./support/event-list";
import { expect, test } from "./support/fixtures";

test("a team found despite a typo, once starred, leads the event list", async ({
  page,
  openAs,
}) => {
  await openAs({ tier: "free" });
  await expect(eventRows(page, "Locked").first()).not.toContainText("Thornmere");

  await page.getByRole("button", { name: "Search" }).click();
  await page.getByRole("searchbox").fill("thronmere");
  await page.getByRole("button", { name: "Add Thornmere to favourites" }).click();
  await goBack(page);
  await expect(page.getByRole("heading", { name: "Favourites" })).toBeVisible();

  await page.reload();
  await expect(page.getByRole("heading", { name: "Favourites" })).toBeVisible();
  const top = await page.getByRole("heading", { name: "Favourites" }).boundingBox();
  const row = eventRows(page, "Locked").filter({ hasText: "Thornmere" });
  await expect.poll(async () => (await row.boundingBox()).y - top.y).toBeLessThan(50);
});

test("a name in an analysis leads Pro to the team, its league and every finishing place", async ({
  page,
  server,
}) => {
  const event = await nextAnalysedEvent(server, "football");
  await openAnalysis(page, server, event.id, { tier: "pro" });

  await page.getByRole("link", { name: event.homeName }).first().click();
  await expect(page.getByRole("heading", { name: event.homeName, level: 1 })).toBeVisible();
  await expect(page.getByRole("img", { name: /^Elo rating: from \d+/ })).toBeVisible();

  await page.getByRole("link", { name: event.competition }).first().click();
  await expect(card(page, "Season outlook")).toContainText("10,000 simulations");
  await page.getByRole("button", { name: `${event.homeName}: First` }).click();
  await expect(page.getByRole("img", { name: /^\d+\w\w: [<>]?\d+%$/ })).toHaveCount(16);
});

test("Free reads each season's table, also offline, and is offered the outlook", async ({
  page,
  server,
  openAs,
}) => {
  await openAs({ tier: "free" }, `/competition/${await subjectId(server, "Crown League")}`);
  await page.getByRole("button", { name: "Earlier season" }).click();
  await expect(page.getByRole("link", { name: /Played 30/ })).toHaveCount(16);

  await page.context().setOffline(true);
  await page.getByRole("button", { name: "Add Crown League to favourites" }).click();
  await expect(page.getByText("We could not reach Brierly").first()).toBeVisible();
  await expect(page.getByRole("button", { name: "Add Crown League to favourites" })).toBeVisible();
  await expect(page.getByText(/^Offline · last updated/)).toBeVisible();
  await page.context().setOffline(false);

  await page.getByRole("radio", { name: "Outlook" }).click();
  await expect(card(page, "Season outlook")).not.toContainText("%");
  await page.getByRole("button", { name: "Upgrade to Pro" }).click();
  await expect(page).toHaveURL(/paywall/);
});
