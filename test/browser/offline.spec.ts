import { authRoutes } from "@brierly/shared/routes/auth";
import { meRoutes } from "@brierly/shared/routes/me";
import { MINUTE_MS } from "@brierly/shared/rules/days";
import type { Page } from "@playwright/test";

import type { TestServer } from "../support/test-server";
import { card } from "./support/analyses";
import {
  chooseTomorrow,
  eventRows,
  goBack,
  readAndReturn,
  signInAsNewMember,
} from "./support/event-list";
import { expect, test } from "./support/fixtures";

const SLOW_CALL_MS = 10_000;

function stamp(page: Page) {
  return page.getByText(/^Offline · last updated 12:0\d$/).filter({ visible: true });
}

/** Unlike airplane mode, this lets the browser load the app again, as a restart does. */
function cutOffServer(page: Page, server: TestServer) {
  return page.route(`${server.url}/**`, (route) => route.abort());
}

/** In a browser, SQLite writes to the origin's private files, in the background. */
function holdsAnAnalysis(page: Page) {
  return page.evaluate(async () => {
    const entries = [await navigator.storage.getDirectory()];
    for (const entry of entries) {
      if (entry.kind === "directory") {
        entries.push(...(await Array.fromAsync(entry.values())));
        continue;
      }
      const file = await entry.getFile();
      const content = await file.text().catch(() => "");
      if (content.includes("/analyses/{id}")) return true;
    }
    return false;
  });
}

test("acceptance check 11: offline, an opened analysis shows its stamp and no new one unlocks", async ({
  page,
  context,
  server,
  openAs,
}) => {
  const member = await openAs({ tier: "free" });
  await chooseTomorrow(page);
  await readAndReturn(page, eventRows(page, "Locked").first());
  await expect.poll(() => holdsAnAnalysis(page)).toBe(true);

  async function expectOnlyWhatWasSaved() {
    await expect(stamp(page)).toBeVisible();
    await eventRows(page, "Open").click();
    await expect(card(page, "How likely")).toBeVisible();
    await expect(stamp(page)).toBeVisible();
    await goBack(page);

    await eventRows(page, "Offline").first().click();
    await expect(page.getByRole("button", { name: "Unlock analysis" })).toBeDisabled();
    await expect(page.getByText("Offline. Reconnect to continue.")).toBeVisible();
  }

  await test.step("in airplane mode", async () => {
    await context.setOffline(true);
    await expectOnlyWhatWasSaved();
  });

  await test.step("after a restart", async () => {
    await cutOffServer(page, server);
    await context.setOffline(false);
    await page.goto("/");
    await chooseTomorrow(page);
    await expectOnlyWhatWasSaved();
  });

  await test.step("recovering by itself, with nothing spent", async () => {
    await page.unrouteAll();
    await expect(page.getByRole("button", { name: "Unlock analysis" })).toBeEnabled();
    await goBack(page);
    await expect(page.getByText("2 of 3 left")).toBeVisible();
    expect(await member.call(meRoutes.quota)).toMatchObject({ used: 1 });
  });
});

test("a server that does not answer in ten seconds leaves the saved analysis on show, stamped", async ({
  page,
  server,
  openAs,
}) => {
  await page.clock.install();
  await openAs({ tier: "free" });
  await chooseTomorrow(page);
  await readAndReturn(page, eventRows(page, "Locked").first());

  server.clock.set(new Date(server.clock.now().getTime() + MINUTE_MS));
  await page.clock.fastForward(MINUTE_MS);
  await page.route(`${server.url}/**`, () => {});
  const unanswered = page.waitForRequest(/\/analyses\//);
  await eventRows(page, "Open").click();
  await expect(card(page, "How likely")).toBeVisible();

  await unanswered;
  await page.clock.fastForward(SLOW_CALL_MS);
  await expect(stamp(page)).toBeVisible();
  await expect(card(page, "How likely")).toBeVisible();
});

test("a second account on the same device sees nothing of the first", async ({
  page,
  server,
  openAs,
}) => {
  await openAs({ tier: "starter" });
  await chooseTomorrow(page);
  await eventRows(page, "Locked").first().click();
  await expect(card(page, "How likely")).toBeVisible();
  const firstMembersAnalysis = page.url();
  await expect.poll(() => holdsAnAnalysis(page)).toBe(true);
  await goBack(page);

  await page.getByRole("tab", { name: "Profile" }).click();
  await page.getByRole("button", { name: "Sign out" }).click();
  await signInAsNewMember(page);

  await expect(page.getByText("3 of 3 left")).toBeVisible();
  await chooseTomorrow(page);
  await expect(eventRows(page, "Locked").first()).toBeVisible();
  await expect(eventRows(page, "Open")).toHaveCount(0);
  await expect.poll(() => holdsAnAnalysis(page)).toBe(false);

  await cutOffServer(page, server);
  await page.goto(firstMembersAnalysis);
  await expect(page.getByText(/Offline\. Reconnect|You are offline/).last()).toBeVisible();
  await expect(card(page, "How likely")).toHaveCount(0);
});

test("a sign-out made offline ends the session and its pushes after a restart", async ({
  page,
  server,
  openAs,
}) => {
  await page.addInitScript(() => localStorage.setItem("brierly.push-permission", "granted"));
  const member = await openAs({ tier: "pro" }, "/profile");
  const devices = () =>
    server.db.selectFrom("devices").select("id").where("memberId", "=", member.id).execute();
  await expect.poll(devices).toHaveLength(1);

  await cutOffServer(page, server);
  await page.getByRole("button", { name: "Sign out" }).click();
  await expect(page.getByRole("button", { name: "Continue with Apple" })).toBeVisible();
  expect(await page.evaluate(() => localStorage.getItem("brierly.push-token"))).toBeNull();
  await page.goto("about:blank");

  await page.unrouteAll();
  await page.goto("/");
  await expect.poll(devices).toHaveLength(0);
  await expect(member.call(meRoutes.read)).rejects.toMatchObject({ code: "unauthenticated" });
});

test("a session that the server has ended leads to Welcome", async ({ page, openAs }) => {
  const member = await openAs({ tier: "free" });
  await chooseTomorrow(page);
  await expect(eventRows(page, "Locked").first()).toBeVisible();

  await member.call(authRoutes.signOut);
  await page.reload();

  await expect(page.getByRole("button", { name: "Continue with Apple" })).toBeVisible();
  expect(await page.evaluate(() => localStorage.getItem("brierly.session"))).toBeNull();
});

test("a second tab runs without the cache", async ({ page, context, openAs }) => {
  await openAs({ tier: "free" });
  await expect(page.getByText("3 of 3 left")).toBeVisible();

  const secondTab = await context.newPage();
  await secondTab.goto("/");
  await expect(secondTab.getByText("3 of 3 left")).toBeVisible();
});
