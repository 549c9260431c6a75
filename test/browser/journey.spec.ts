import { card } from "./support/analyses";
import { press } from "./support/console";
import { chooseTomorrow, goBack, signInAsNewMember } from "./support/event-list";
import { expect, test } from "./support/fixtures";
import { untilStill } from "./support/screens";

const tabsByTier = {
  Free: ["Events", "Tracking", "Profile"],
  Starter: ["Events", "Tracking", "Profile"],
  Pro: ["Events", "Tracking", "Accuracy", "Profile"],
  Elite: ["Events", "Picks", "Tracking", "Accuracy", "Profile"],
};

for (const [tier, tabs] of Object.entries(tabsByTier)) {
  test(`a new member goes from Welcome to deletion on ${tier}`, async ({ page }) => {
    await page.goto("/");
    await signInAsNewMember(page);
    if (tier !== "Free") {
      await press(page, "Upgrade");
      await press(page, `Buy ${tier}`);
    }
    await expect(page.getByRole("tab")).toHaveText(tabs);

    await chooseTomorrow(page);
    await page
      .getByRole("button", { name: / v .*, \d\d:\d\d/ })
      .first()
      .click();
    await expect(card(page, "How likely")).toBeVisible();
    await goBack(page);

    for (const name of tabs) {
      await page.getByRole("tab", { name }).click();
      await untilStill(page);
    }

    await press(page, "Delete account");
    await page.getByRole("textbox").fill("DELETE");
    await press(page, "Delete my account");
    await expect(page.getByRole("button", { name: "Continue with Apple" })).toBeVisible();

    const logged = await page.consoleMessages();
    expect(
      logged.filter((message) => message.type() === "error").map((message) => message.text()),
    ).toEqual([]);
    expect(await page.pageErrors()).toEqual([]);
  });
}
