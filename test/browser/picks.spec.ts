import { editEvent } from "@brierly/api/services/sports-data/event-edits";
import { HOUR_MS } from "@brierly/shared/rules/days";

import { addPick, reviewOffers } from "../support/picks";
import { startTestServer, TEST_NOW } from "../support/test-server";
import { expect, test as withSamples } from "./support/fixtures";

/** Without the sample leagues, so that the test's own events are the likeliest. */
const test = withSamples.extend({
  async server({}, use) {
    const server = await startTestServer();
    await use(server);
    await server.stop();
  },
});

const afterHours = (hours: number) => new Date(Date.parse(TEST_NOW) + hours * HOUR_MS);

test.beforeEach(async ({ server }) => {
  await addPick(server, 0.6, { startsAt: afterHours(1) });
  await addPick(server, 0.5, {
    startsAt: afterHours(2),
    homeName: "Fennick Rovers",
    awayName: "Calder Bay",
  });
  await addPick(server, 0.8, {
    startsAt: afterHours(3),
    sportId: "tennis",
    homeName: "Lena Valcourt",
    awayName: "Ines Torvald",
  });
  await reviewOffers(server);
});

test("acceptance check 7: legs of 0.6, 0.5 and 0.8 combine to 24%, with no field to fill in", async ({
  page,
  openAs,
}) => {
  await openAs({ tier: "elite" }, "/picks");
  await expect(page.getByRole("button", { name: /^High reliability/ })).toHaveText([
    /Lena Valcourt wins.*80%/,
    /Alderwick win.*60%/,
    /Fennick Rovers win.*50%/,
  ]);
  await expect(page.getByText("Chosen by the model, never by hand.")).toBeVisible();

  await page.getByRole("button", { name: "Today's three" }).click();
  await expect(page).toHaveURL(/\/selections\//);
  const selection = page.getByRole("group", { name: "Today's three" });
  await expect(selection.getByText("60% × 50% × 80%")).toBeVisible();
  await expect(selection.getByText("24%")).toBeVisible();
  await expect(page.getByText("Information only.").filter({ visible: true })).toHaveCount(1);
  await expect(page.locator("input, textarea, select, a[href^='http']")).toHaveCount(0);

  await selection.getByRole("button", { name: "Alderwick win" }).click();
  await expect(page.getByRole("group", { name: "How likely" })).toContainText("60%");
});

test("a selection goes on record with its result", async ({ page, openAs, server }) => {
  await server.travelTo(afterHours(6));
  for (const { id, sportId } of await server.db.selectFrom("events").selectAll().execute()) {
    const scoreAway = sportId === "tennis" ? 2 : 0;
    await editEvent(server.dependencies, id, { status: "finished", scoreHome: 1, scoreAway });
  }
  await server.settle();

  await openAs({ tier: "elite" }, "/picks");
  await expect(page.getByText("No picks just now")).toBeVisible();
  await expect(
    page.getByRole("img", { name: "3 legs: 1 settled, 0.2 expected to come true, 0 did" }),
  ).toBeVisible();

  await page.getByRole("button", { name: "See past selections" }).click();
  await page.getByRole("button", { name: /^3 legs · All sports.*24% Wrong/ }).click();
  await expect(page.getByText("It did not come true")).toBeVisible();
  await expect(
    page.getByRole("button", { name: /^Lena Valcourt wins.*1–2 80% Wrong/ }),
  ).toBeVisible();
});
