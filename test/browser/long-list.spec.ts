import { addEvent } from "../support/events";
import { chooseTomorrow, readAndReturn } from "./support/event-list";
import { expect, test } from "./support/fixtures";

const EVENTS = 80;

test("a long day keeps its place, and draws only a few rows, across a visit to an analysis", async ({
  page,
  server,
  openAs,
}) => {
  const startsAt = new Date("2027-03-11T18:00:00Z");
  for (let number = 100; number < 100 + EVENTS; number += 1) {
    await addEvent(server, { startsAt, competition: `A${number}`, homeName: `Hosts ${number}` });
  }
  await openAs({ tier: "pro" });
  await chooseTomorrow(page);
  await page.getByRole("button", { name: "Hosts 100 v" }).hover();

  const row = page.getByRole("button", { name: "Hosts 115 v" });
  await expect(async () => {
    await page.mouse.wheel(0, 200);
    await expect(row).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });
  await readAndReturn(page, row);

  await expect(row).toBeInViewport();
  expect(await page.getByRole("button", { name: / v / }).count()).toBeLessThan(EVENTS / 2);
});
