import { analysisRoutes } from "@brierly/shared/routes/analyses";
import { meRoutes } from "@brierly/shared/routes/me";

import { addEvents } from "../support/events";
import { chooseTomorrow, eventRows, readAndReturn } from "./support/event-list";
import { expect, startSignedIn, test } from "./support/fixtures";

test("acceptance checks 1 and 2: Free opens three analyses, reopens them free, and meets the Paywall on a fourth", async ({
  page,
  openAs,
}) => {
  const member = await openAs({ tier: "free" });
  await chooseTomorrow(page);
  await expect(page.getByText("3 of 3 left")).toBeVisible();

  for (const left of [2, 1, 0]) {
    await readAndReturn(page, eventRows(page, "Locked").first());
    await expect(page.getByText(`${left} of 3 left`)).toBeVisible();

    await readAndReturn(page, eventRows(page, "Open").first());
    await expect(page.getByText(`${left} of 3 left`)).toBeVisible();
    expect(await member.call(meRoutes.quota)).toMatchObject({ remaining: left });
  }

  await eventRows(page, "Locked").first().click();
  await expect(page.getByRole("heading", { name: "See the full picture" })).toBeVisible();
  await expect(page).toHaveURL(/paywall\?reason=quota&next=%2Fevent/);
  expect(await member.call(meRoutes.quota)).toMatchObject({ used: 3 });
});

test("acceptance check 3: Starter has ten again at midnight on Monday, local time", async ({
  page,
  server,
}) => {
  server.clock.set(new Date("2027-03-14T23:59:00+09:00"));
  const member = await server.signIn({ tier: "starter", timezone: "Asia/Tokyo" });
  for (const id of await addEvents(server, 10)) {
    await member.call(analysisRoutes.unlock, { params: { id } });
  }
  await startSignedIn(page, member.token);
  await page.goto("/");
  await expect(page.getByRole("radio", { name: "Today, Sunday 14 March" })).toBeChecked();
  await expect(page.getByText("0 of 10 left", { exact: true })).toBeVisible();

  server.clock.set(new Date("2027-03-15T00:00:00+09:00"));
  await page.getByRole("radio", { name: "Football", exact: true }).click();

  await expect(page.getByText("10 of 10 left")).toBeVisible();
  await expect(page.getByRole("radio", { name: "Today, Monday 15 March" })).toBeChecked();
});
