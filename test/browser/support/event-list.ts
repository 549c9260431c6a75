import type { Locator, Page } from "@playwright/test";

import { card } from "./analyses";
import { expect } from "./fixtures";

/** The day after the test server's, when no sample event has started. */
export function chooseTomorrow(page: Page) {
  return page.getByRole("radio", { name: "Thursday 11 March" }).click();
}

export function eventRows(page: Page, access: "Locked" | "Open" | "Offline") {
  return page.getByRole("button", { name: new RegExp(` v .*, ${access}$`) });
}

export function goBack(page: Page) {
  return page.getByRole("button", { name: "Back", exact: true }).click();
}

export async function readAndReturn(page: Page, row: Locator) {
  await row.click();
  await expect(card(page, "How likely")).toBeVisible();
  await goBack(page);
}

export async function signInAsNewMember(page: Page) {
  await page.getByRole("button", { name: "Continue with Google" }).click();
  await page.getByRole("button", { name: "New member" }).click();
}
