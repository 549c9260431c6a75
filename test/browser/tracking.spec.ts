import type { Page } from "@playwright/test";

import { addFan, addMatch } from "../support/match-day";
import { openAnalysis } from "./support/analyses";
import { expect, startSignedIn, test } from "./support/fixtures";

const button = (page: Page, name: string | RegExp) =>
  page.getByRole("button", { name, exact: true });
const hitRate = (page: Page) => page.getByRole("img", { name: /^Your hit rate/ });

test("8. a follow of the home win is correct at 2–1, and the hit rate follows", async ({
  page,
  server,
}) => {
  const match = await addMatch(server);
  await openAnalysis(page, server, match.id, { tier: "starter" });

  await test.step("a choice that cannot be saved goes back", async () => {
    const error = { code: "internal", message: "Broken." };
    await page.route("**/follows", (route) => route.fulfill({ status: 500, json: { error } }), {
      times: 1,
    });
    await button(page, "Follow").click();
    await page.getByRole("radio", { name: /^Draw/ }).click();
    await button(page, "Follow the draw").click();
    await expect(page.getByText("Something went wrong on our side").first()).toBeVisible();
    await expect(page.getByRole("radiogroup", { name: "Choose your outcome" })).toBeHidden();
  });

  await button(page, "Follow").click();
  await expect(page.getByRole("radio", { name: /Model's most likely/ })).toBeChecked();
  await Promise.all([
    page.waitForResponse("**/follows"),
    button(page, `Follow ${match.home} win`).click(),
  ]);
  await expect(button(page, "Following")).toBeVisible();

  await button(page, "Back").click();
  await page.getByRole("tab", { name: "Tracking" }).click();
  await expect(button(page, /You: Hosts \d+, Pending$/)).toBeVisible();
  await expect(hitRate(page)).toHaveText(/^–/);

  await button(page, "Inbox").click();
  await expect(page.getByText("No messages yet")).toBeVisible();
  await match.finish(2, 1);
  await button(page, "Back").click();

  await expect(button(page, /^Hosts \d+ 2–1 .*Correct$/)).toBeVisible();
  await expect(hitRate(page)).toHaveAccessibleName("Your hit rate: 100%");
  await expect(button(page, "Inbox, 1 unread")).toBeVisible();
});

test("9. a postponed event's follow is void, and is left out of the hit rate", async ({
  page,
  server,
  context,
}) => {
  const [played, postponed] = [await addMatch(server), await addMatch(server)];
  const fan = await addFan(server, { tier: "starter" });
  await fan.follow(played, "away");
  await fan.follow(postponed, "home");
  await postponed.report({ status: "postponed" });
  await played.finish(0, 1);

  await startSignedIn(page, fan.token);
  await page.goto("/tracking");
  await expect(button(page, /Postponed, .*Void$/)).toBeVisible();
  await expect(hitRate(page)).toHaveAccessibleName("Your hit rate: 100%");
  await expect(page.getByRole("img", { name: "Model: 0%, 0 of 1" })).toBeVisible();

  await button(page, "Hit rate by sport").click();
  await expect(page.getByRole("img", { name: "Football: 100%, 1 of 1" })).toBeVisible();

  await test.step("offline, the saved copy can still be filtered", async () => {
    await context.setOffline(true);
    await page.getByRole("radio", { name: "Pending 0" }).click();
    await expect(page.getByText("Nothing pending")).toBeVisible();
    await expect(page.getByText(/^Offline · last updated/).last()).toBeVisible();
  });
});
