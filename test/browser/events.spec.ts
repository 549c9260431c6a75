import { limits } from "@brierly/shared/limits";
import { meRoutes } from "@brierly/shared/routes/me";
import { MINUTE_MS } from "@brierly/shared/rules/days";

import { addEvent, addEvents } from "../support/events";
import { card } from "./support/analyses";
import { chooseTomorrow, eventRows, goBack, signInAsNewMember } from "./support/event-list";
import { expect, test } from "./support/fixtures";

const POLL_MS = 30_000;
/** A Tuesday after the last sample event, so that a test sees only its own. */
const QUIET_DAY = new Date("2030-01-08T12:00:00Z");

test("a guest browses, taps an event, signs in and lands on its preview", async ({ page }) => {
  await page.goto("/");
  await expect(page.getByText("Brierly offers no wagering")).toBeVisible();
  await page.getByRole("button", { name: "Browse" }).click();
  await expect(page.getByText("Sign in to open your first")).toBeVisible();

  await chooseTomorrow(page);
  const row = eventRows(page, "Locked").first();
  const wanted = await row.getAttribute("aria-label");
  await row.click();
  await signInAsNewMember(page);

  await page.getByRole("button", { name: "Unlock analysis" }).click();
  await expect(card(page, "How likely")).toBeVisible();
  await goBack(page);
  await expect(page.getByText("2 of 3 left")).toBeVisible();
  await expect(eventRows(page, "Open")).toHaveAccessibleName(wanted.replace("Locked", "Open"));
});

test("a tablet shows list and analysis side by side, and keeps both when turned", async ({
  page,
  openAs,
}) => {
  await page.setViewportSize({ width: 1194, height: 834 });
  const member = await openAs({ tier: "free" });
  const detail = page.getByRole("region", { name: "Analysis" });
  await expect(page.locator("[aria-current=true]")).toBeVisible();
  await expect(detail.getByRole("heading").first()).toBeVisible();
  expect(await member.call(meRoutes.quota)).toMatchObject({ used: 0 });

  await chooseTomorrow(page);
  await eventRows(page, "Locked").nth(1).click();

  for (const display of [
    { width: 834, height: 1194 },
    { width: 1194, height: 834 },
  ]) {
    await page.setViewportSize(display);
    await expect(card(page, "How likely")).toBeVisible();
    await expect(eventRows(page, "Open")).toHaveAttribute("aria-current", "true");
    await expect(page.getByRole("radio", { name: "Thursday 11 March" })).toBeChecked();

    const rail = await page.getByRole("tablist").boundingBox();
    const row = await eventRows(page, "Open").boundingBox();
    const pane = await detail.boundingBox();
    expect(rail.x + rail.width).toBeLessThan(row.x);
    expect(row.x + row.width).toBeLessThan(pane.x);
  }
});

test("on a tablet, a guest comes back from signing in to the list and its pane", async ({
  page,
}) => {
  await page.setViewportSize({ width: 1194, height: 834 });
  await page.goto("/");
  await page.getByRole("button", { name: "Browse" }).click();
  await chooseTomorrow(page);
  await eventRows(page, "Locked").nth(1).click();
  await signInAsNewMember(page);

  const detail = page.getByRole("region", { name: "Analysis" });
  await expect(detail.getByRole("button", { name: "Unlock analysis" })).toBeVisible();
  await expect(eventRows(page, "Locked").nth(1)).toHaveAttribute("aria-current", "true");
  await expect(page.getByRole("main")).toHaveCount(1);
  await expect(page.getByRole("navigation").getByRole("tab")).toHaveCount(3);
});

test("a phone shows all eight days, and a toast leaves the header free", async ({
  page,
  openAs,
}) => {
  await openAs({ tier: "free" });
  await expect(page.getByRole("radio", { name: "Wednesday 17 March" })).toBeInViewport({
    ratio: 1,
  });

  await chooseTomorrow(page);
  await page.route("**/unlock", (route) => route.abort());
  await eventRows(page, "Locked").first().click();
  const toast = page.getByText("We could not reach Brierly").first();
  const search = await page.getByRole("button", { name: "Search" }).boundingBox();
  await expect
    .poll(async () => (await toast.boundingBox()).y)
    .toBeGreaterThan(search.y + search.height);
});

test("the list follows a change of time zone that is made while it is covered", async ({
  page,
  openAs,
}) => {
  await openAs({ tier: "free" });
  await expect(page.getByRole("button", { name: /, 20:00, Locked$/ }).first()).toBeVisible();

  await page.getByRole("tab", { name: "Profile" }).click();
  await page.getByRole("button", { name: "Time zone" }).click();
  await page.getByRole("radio", { name: "Africa/Algiers" }).click();
  await expect(page.getByRole("dialog")).toBeHidden();

  await page.getByRole("tab", { name: "Events" }).click();
  await expect(page.getByRole("button", { name: /, 21:00, Locked$/ }).first()).toBeVisible();
});

test("a live row follows the score, and is polled only while it is on show", async ({
  page,
  server,
  openAs,
}) => {
  server.clock.set(QUIET_DAY);
  const id = await addEvent(server, {
    status: "live",
    startsAt: QUIET_DAY,
    reportedAt: QUIET_DAY,
    scoreHome: 0,
    scoreAway: 0,
    clock: { minute: 12 },
  });
  await page.clock.install();
  await openAs({ tier: "free" });
  await expect(eventRows(page, "Locked")).toHaveAccessibleName(/Live 12', 0–0/);

  await server.db.updateTable("events").set({ scoreHome: 1 }).where("id", "=", id).execute();
  server.clock.set(new Date(QUIET_DAY.getTime() + POLL_MS));
  await page.clock.fastForward(POLL_MS);
  await expect(eventRows(page, "Locked")).toHaveAccessibleName(/Live 12', 1–0/);

  await page.getByRole("link", { name: "Results" }).click();
  await expect(page.getByText("No events on Monday")).toBeVisible();
  const requests: string[] = [];
  page.on("request", (request) => requests.push(request.url()));
  server.clock.set(new Date(QUIET_DAY.getTime() + 3 * MINUTE_MS));
  await page.clock.fastForward(3 * MINUTE_MS);
  await page.getByRole("radio", { name: "Sunday 6 January" }).click();
  await expect(page.getByText("No events on Sunday")).toBeVisible();
  expect(requests.filter((url) => url.includes("/events?date=2030-01-08"))).toEqual([]);

  await goBack(page);
  await expect(eventRows(page, "Locked")).toHaveAccessibleName(/Delayed 12'/);
});

test("an empty day leads to the next with events, which pages to its last row", async ({
  page,
  server,
  openAs,
}) => {
  server.clock.set(QUIET_DAY);
  const thursday = { startsAt: new Date("2030-01-10T15:00:00Z") };
  const firstId = await addEvent(server, thursday);
  const { competitionId } = await server.db
    .selectFrom("events")
    .select("competitionId")
    .where("id", "=", firstId)
    .executeTakeFirstOrThrow();
  await addEvents(server, limits.pageRows, { ...thursday, competitionId });
  await addEvent(server, {
    ...thursday,
    competitionId,
    homeName: "Stonereach",
    startsAt: new Date("2030-01-10T20:00:00Z"),
  });

  await openAs({ tier: "free" });
  await expect(page.getByText("Crown League is back on Thursday 10 January.")).toBeVisible();
  await page.getByRole("button", { name: "Go to Thursday" }).click();
  await page
    .getByRole("button", { name: /, 15:00/ })
    .first()
    .hover();

  const lastRow = page.getByRole("button", { name: "Stonereach v Marrow Vale, 20:00" });
  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    await expect(lastRow).toBeInViewport({ timeout: 300 });
  }).toPass();
});
