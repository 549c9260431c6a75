import { selectListings } from "@brierly/api/repositories/event-listings";
import type { Page } from "@playwright/test";

import { expect, pickName, press, test } from "./support/console";

const MARKUP_TEAM = "<i>Quarry</i> Lane";

async function upload(desk: Page, name: string, matches: string[]) {
  const lines = [
    "sportId,competition,startsAt,homeName,awayName,scoreHome,scoreAway",
    ...matches.map((match) => `football,Fen League,${match}`),
  ];
  await desk
    .getByLabel("Files to import")
    .setInputFiles({ name, mimeType: "text/csv", buffer: Buffer.from(lines.join("\n")) });
  return desk.getByRole("region", { name });
}

function openSection(desk: Page, name: string) {
  return desk.getByRole("navigation").getByRole("link", { name }).click();
}

test("an operator uploads a season and merges two spellings, and the head-to-head joins up", async ({
  page,
  server,
  openAs,
  openConsole,
}) => {
  const desk = await openConsole("operator", "/data");
  const empty = { mimeType: "text/csv", buffer: Buffer.alloc(0) };
  await desk
    .getByLabel("Files to import")
    .setInputFiles(["a.csv", "b.csv"].map((name) => ({ ...empty, name })));
  await expect(desk.getByRole("alert")).toContainText(/a\.csv.*empty.*b\.csv.*empty/s);

  const season = await upload(desk, "season.csv", [
    "2026-09-05,Gorsemoor,Pinfold Albion,5,4",
    `2026-09-12,${MARKUP_TEAM},Gorsemoor,1,1`,
    "2026-09-31,Gorsemoor,Pinfold Albion,0,0",
    "2026-11-07,Gorsemoor,The Pinners,7,3",
  ]);
  await expect(season.getByRole("row").nth(1)).toContainText(/2026-09-31.*Gorsemoor.*0–0/);
  await expect(season.getByRole("cell", { name: MARKUP_TEAM })).toBeVisible();
  await press(season, "Import 3 rows");
  await expect(season).toContainText("Imported: 3 events added");

  const fixtures = await upload(desk, "fixtures.csv", [
    "2027-03-12T19:00:00Z,Gorsemoor FC,Pinfold Albion,,",
  ]);
  await expect(fixtures.getByRole("combobox", { name: "May be" })).toHaveValue("Gorsemoor");
  await press(fixtures, "Merge");
  await press(fixtures, "Continue");
  await press(fixtures, "Import 1 row");
  await expect(fixtures).toContainText("Imported: 1 event added");
  await server.settle();

  const { id } = await selectListings(server.db)
    .where("home.name", "=", "Gorsemoor")
    .where("status", "=", "scheduled")
    .executeTakeFirstOrThrow();
  await page.bringToFront();
  await openAs({ tier: "pro" }, `/event/${id}`);
  await page.getByRole("button", { name: "analysis" }).click();
  const headToHead = page.getByRole("group", { name: /^Head.to.head/ });
  await expect(headToHead).toContainText(/5\s*–\s*4/);
  await expect(headToHead).not.toContainText(/7\s*–\s*3/);

  await desk.bringToFront();
  await openSection(desk, "Teams");
  const merge = desk.getByRole("region", { name: "Merge two teams" });
  await pickName(merge, "Duplicate", "The Pinners");
  await pickName(merge, "Team to keep", "Pinfold Albion");
  await press(merge, "Merge");
  await press(desk.getByRole("dialog"), "Merge");
  await expect(merge).toContainText("1 event moved");
  await server.settle();

  await page.bringToFront();
  await openAs({ tier: "pro" }, `/event/${id}`);
  await page.getByRole("button", { name: "analysis" }).click();
  await expect(headToHead).toContainText(/7\s*–\s*3.*5\s*–\s*4/);
});

test("an operator runs a match by hand", async ({ openConsole }) => {
  const desk = await openConsole("operator", "/data/events");
  await press(desk, "Add a fixture");
  const dialog = desk.getByRole("dialog");
  await pickName(dialog, "Competition", "Fen League");
  await pickName(dialog, "Home", MARKUP_TEAM);
  await pickName(dialog, "Away", "Wexcombe");
  await dialog.getByLabel("Season").fill("2027");
  await dialog.getByLabel("Time (optional)").fill("11:00");
  await press(dialog, "Add fixture");
  await expect(dialog.getByRole("alert")).toContainText('may be "Wexcombe City"');
  await press(dialog, "Add as new");
  const row = desk.getByRole("link", { name: `${MARKUP_TEAM} v Wexcombe` });
  await press(desk, "Postpone");
  await press(dialog, "Postpone");
  await expect(row).toContainText("Postponed");
  await press(desk, "Schedule again");
  await expect(row).toContainText("Scheduled");

  await press(desk, "One more for Wexcombe");
  await desk.getByLabel("Minute").fill("44");
  await desk.getByLabel("Home red cards").fill("1");
  await press(desk, "Publish score");
  await expect(row).toContainText("0–1Live");
  await desk.getByLabel("Status").selectOption("Finished");
  await press(desk, "Publish score");
  await expect(desk.getByRole("heading", { name: "Correct the result" })).toBeVisible();
  await desk.getByLabel("Score of Wexcombe").fill("2");
  await press(desk, "Publish correction");
  await expect(row).toContainText("0–2Finished");
  await expect(desk.getByLabel("Home red cards")).toHaveValue("1");

  await openSection(desk, "Teams");
  const injuries = desk.getByRole("region", { name: "Injuries" });
  await pickName(injuries, "Team", "Wexcombe");
  await pickName(injuries, "Player", "Ada Quillfeather");
  await press(injuries, "Add injury");
  await press(injuries.getByRole("listitem", { name: "Ada Quillfeather" }), "Clear");
  await expect(injuries).toContainText("No current injuries.");

  await openSection(desk, "Competitions");
  await desk.getByRole("searchbox").fill("fen l");
  await desk.getByRole("link", { name: "Fen League" }).click();
  await desk.getByLabel("Name").fill("Fen Premier");
  await desk.getByLabel("Points rule").selectOption("own");
  await desk.getByLabel("Win", { exact: true }).fill("2");
  await press(desk, "Save settings");
  await expect(desk.getByRole("link", { name: "Fen Premier" })).toBeVisible();
  await desk.getByLabel("Points", { exact: true }).fill("6");
  await press(desk, "Deduct points");
  await expect(desk.getByText("2027 · loses 6 points")).toBeVisible();

  await openSection(desk, "Audit log");
  await expect(desk.getByRole("row").nth(2)).toContainText(
    /Ivo Marsh.*Changed a competition.*win 2/,
  );
});
