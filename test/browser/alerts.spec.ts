import { alertRoutes } from "@brierly/shared/routes/alerts";

import { addMatch } from "../support/match-day";
import type { TestMember } from "../support/members";
import { openAnalysis } from "./support/analyses";
import { expect, test } from "./support/fixtures";

const savedRules = (member: TestMember) =>
  expect.poll(async () => (await member.call(alertRoutes.read, { query: {} })).rules);

test("10. with notifications refused, Alerts shows a banner and still saves a rule", async ({
  page,
  context,
  openAs,
}) => {
  await page.addInitScript(() => localStorage.setItem("brierly.push-permission", "denied"));
  const member = await openAs({ tier: "pro" }, "/alerts");
  await expect(page.getByText("Notifications are turned off")).toBeVisible();
  await expect(page.getByRole("button", { name: "Open system settings" })).toBeVisible();

  for (const name of ["Kickoff", "Probability shift", "Quiet hours"]) {
    await page.getByRole("switch", { name }).click();
  }
  await page.getByRole("button", { name: "Until 07:00" }).click();
  await page.getByRole("radio", { name: "06:30" }).click();
  await savedRules(member).toEqual([
    { eventId: null, kinds: ["kickoff", "shift"], quietStart: "23:00", quietEnd: "06:30" },
  ]);

  await context.setOffline(true);
  await expect(page.getByRole("switch", { name: "Kickoff" })).toBeDisabled();
  await expect(page.getByRole("switch", { name: "Kickoff" })).toBeChecked();
});

test("an alert set on an analysis brings its goal to the device and the inbox", async ({
  page,
  server,
}) => {
  const match = await addMatch(server);
  const { member } = await openAnalysis(page, server, match.id, { tier: "pro" });
  const goBack = () => page.getByRole("button", { name: "Back", exact: true }).click();

  await page.getByRole("button", { name: "Alert me" }).click();
  const eventSwitches = page.getByRole("group", { name: `${match.home} v ${match.away}` });
  await Promise.all([
    page.waitForResponse("**/push-token"),
    eventSwitches.getByRole("switch", { name: "Goals and score changes" }).click(),
  ]);
  await savedRules(member).toMatchObject([{ eventId: match.id, kinds: ["score"] }]);
  await goBack();
  await expect(page).toHaveURL(`/event/${match.id}`);
  await goBack();

  await match.play(12, 1, 0);
  await page.getByRole("button", { name: "Inbox, 1 unread" }).click();
  await page.getByRole("button", { name: /^Unread, Goal for Hosts \d+, 1–0/ }).click();
  await expect(page).toHaveURL(`/event/${match.id}`);

  await goBack();
  await expect(page.getByRole("button", { name: /^Goal for Hosts/ })).toBeVisible();
  await expect(page.getByRole("button", { name: "Mark all as read" })).toBeDisabled();
});
