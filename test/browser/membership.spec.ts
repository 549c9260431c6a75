import { readFile } from "node:fs/promises";

import { subscribe } from "@brierly/dev/backend/subscribe";
import { testLoginSubject } from "@brierly/dev/test-logins";
import { analysisRoutes } from "@brierly/shared/routes/analyses";
import type { Page } from "@playwright/test";

import { addEvents } from "../support/events";
import type { TestServer } from "../support/test-server";
import { card } from "./support/analyses";
import { chooseTomorrow, eventRows, goBack } from "./support/event-list";
import { expect, test } from "./support/fixtures";

const button = (page: Page, name: string) => page.getByRole("button", { name, exact: true });
const tab = (page: Page, name: string) => page.getByRole("tab", { name });
const heading = (page: Page, name: string) => page.getByRole("heading", { name, exact: true });

async function simulate(page: Page, choice: string) {
  const panel = page.getByRole("dialog");
  await button(page, "Developer panel").click();
  await panel.getByLabel(choice, { exact: true }).click();
  await expect(panel.getByText("Working…")).toBeHidden();
  await panel.getByRole("button", { name: "Close" }).click();
  await expect(panel).toBeHidden();
}

async function payForElite(server: TestServer) {
  const { user } = await server.signIn({ subject: testLoginSubject("elite") });
  await subscribe(server, user, "brierly.elite.year");
}

async function signInAsElite(page: Page) {
  await button(page, "Continue with Apple").click();
  await button(page, "Elite").click();
  await tab(page, "Profile").click();
}

test("acceptance check 5: monthly Pro opens the wanted analysis, ends the quota and adds Accuracy", async ({
  page,
  openAs,
  server,
}) => {
  const member = await openAs({ provider: "google" });
  for (const id of await addEvents(server, 3, { startsAt: new Date("2027-03-13T15:00:00Z") })) {
    await member.call(analysisRoutes.unlock, { params: { id } });
  }
  await chooseTomorrow(page);
  await expect(page.getByText(/of 3 left/)).toBeVisible();
  await expect(tab(page, "Accuracy")).toBeHidden();

  await eventRows(page, "Locked").first().click();
  await expect(page.getByText("You have used this week's 3 analyses.")).toBeVisible();
  await page.getByRole("radio", { name: "Monthly" }).click();
  await expect(page.getByText("Pro · €9.99")).toBeVisible();
  await button(page, "Buy Pro").click();
  await expect(card(page, "How likely")).toBeVisible();

  await goBack(page);
  await expect(tab(page, "Accuracy")).toBeVisible();
  await expect(page.getByText(/of 3 left/)).toBeHidden();
  await tab(page, "Profile").click();
  await expect(heading(page, "Pro")).toBeVisible();
  await expect(page.getByText("10 April 2027")).toBeVisible();

  await simulate(page, "Refund");
  await expect(heading(page, "Free")).toBeVisible();
  await expect(tab(page, "Accuracy")).toBeHidden();
});

test("acceptance check 6: after a reinstall, Restore gives Elite and its picks", async ({
  page,
  server,
}) => {
  await payForElite(server);
  await page.goto("/");
  await signInAsElite(page);
  await button(page, "Restore purchases").click();

  await expect(page.getByText("Purchases restored. You are on Elite.")).toBeVisible();
  await expect(heading(page, "Elite")).toBeVisible();

  await tab(page, "Picks").click();
  await expect(heading(page, "Expert picks")).toBeVisible();
  await expect(page.getByRole("button", { name: /^High reliability.* wins? / })).toHaveCount(5);
  await expect(page.getByText("Combined probability")).toHaveCount(4);
});

test("acceptance check 12: deletion signs out, and the next account is Free until it restores", async ({
  page,
  openAs,
  server,
}) => {
  await payForElite(server);
  const member = await openAs({ subject: testLoginSubject("elite") }, "/profile");
  await button(page, "Delete account").click();

  const download = page.waitForEvent("download");
  await button(page, "Export my data first").click();
  const exported = JSON.parse(await readFile(await (await download).path(), "utf8"));
  expect(exported.user).toMatchObject({ id: member.id, tier: "elite" });

  const confirmation = page.getByRole("textbox", { name: "Type DELETE to confirm" });
  await confirmation.fill("delete");
  await expect(button(page, "Delete my account")).toBeDisabled();
  await confirmation.fill("DELETE");
  await button(page, "Delete my account").click();

  await signInAsElite(page);
  await expect(heading(page, "Free")).toBeVisible();
  await expect(page.getByText("3 of 3 analyses left this week")).toBeVisible();
  await button(page, "Restore purchases").click();
  await expect(heading(page, "Elite")).toBeVisible();
});

test("a purchase that is paid but not verified survives a restart, and completes by itself", async ({
  page,
  openAs,
  server,
}) => {
  await openAs({}, "/paywall");
  await simulate(page, "Are paid but not verified");
  await button(page, "Buy Pro").click();
  await expect(page.getByText("Paid, and waiting for the store")).toBeVisible();
  await expect(button(page, "Buy Pro")).toBeDisabled();

  await page.goto("about:blank");
  server.standIns.stores.interfere(null);
  await page.goto("/profile");
  await expect(heading(page, "Pro")).toBeVisible();
  await expect(page.getByText("Paid, and waiting for the store")).toBeHidden();
});
