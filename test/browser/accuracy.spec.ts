import { readFile } from "node:fs/promises";

import type { Page } from "@playwright/test";

import { figuresByKind, readCsv, type CsvRow } from "../support/csv-figures";
import { expect, test } from "./support/fixtures";

type Figures = ReturnType<typeof figuresByKind>[number];

const number = (value: number, digits = 0) =>
  value.toLocaleString("en-GB", { minimumFractionDigits: digits, maximumFractionDigits: digits });
const percent = (share: number, digits = 0) => `${number(share * 100, digits)}%`;
const monthName = (month: string) =>
  new Date(month).toLocaleString("en-GB", { month: "long", year: "numeric", timeZone: "UTC" });
const kindName = ({ backTested }: Figures) => (backTested ? "Back-tested" : "Published");
const hitRate = ({ hits, predictions }: Figures) => percent(hits / predictions);
const hitShare = ({ hits, predictions }: Figures) => `${number(hits)} of ${number(predictions)}`;
const gap = ({ calibrationGap }: Figures) => number(calibrationGap * 100, 1);

const card = (page: Page, name: string) => page.getByRole("group", { name, exact: true });
const readingOf = (page: Page, name: string) =>
  card(page, name).getByRole("img").first().getAttribute("aria-label");

async function exportCsv(page: Page, button: string) {
  const downloading = page.waitForEvent("download");
  await page.getByRole("button", { name: button }).click();
  const download = await downloading;
  return {
    name: download.suggestedFilename(),
    rows: readCsv(await readFile(await download.path(), "utf8")),
  };
}

function expectTiles(page: Page, figures: Figures) {
  const { predictions, brierScore } = figures;
  return expect(card(page, kindName(figures))).toHaveText(
    `${hitRate(figures)}Hit rate${number(predictions)}Predictions${number(brierScore, 2)}Brier score`,
  );
}

async function expectYear(page: Page, total: Figures) {
  await expectTiles(page, total);
  await expect(page.getByText(`${hitShare(total)} finished events`)).toBeVisible();
  await expect(page.getByText(`would score ${number(total.baseRateBrierScore, 2)}`)).toBeVisible();
  await expect(card(page, "Calibration by month")).toContainText(`: ${gap(total)} over the whole`);

  const skill = card(page, "Against the base rates");
  await expect(skill).toContainText(
    total.predictions < 100 ? "Too few results" : `${percent(total.skill!, 1)} less error`,
  );
  await expect(skill).toContainText(
    `${number(total.brierScore, 3)}Base rates${number(total.baseRateBrierScore, 3)}`,
  );

  const plot = await readingOf(page, "Calibration");
  for (const { said, happened, count } of total.calibration) {
    expect(plot).toContain(
      `We said ${percent(said)}. Happened ${percent(happened)} · ${number(count)} case`,
    );
  }
}

async function expectMonths(page: Page, rows: CsvRow[]) {
  const months = new Set(rows.map((row) => row.date!.slice(0, 7)));
  const hitRates = await readingOf(page, "Hit rate by month");
  const gaps = await readingOf(page, "Calibration by month");
  const listed = await page.getByRole("button", { name: /^\w+ 202\d/ }).allTextContents();
  expect(months.size).toBe(12);

  for (const month of months) {
    const name = monthName(month);
    const lines = (write: (figures: Figures) => string) =>
      figuresByKind(rows, month).map(write).join("\n");
    expect(hitRates).toContain(
      `${name}. ${lines((own) => `${kindName(own)}: ${hitRate(own)}, ${hitShare(own)}`)}.`,
    );
    expect(gaps).toContain(`${name}. ${lines((own) => `${kindName(own)}: ${gap(own)} points`)}.`);
    expect(listed).toContain(
      name + lines((own) => `${hitRate(own)} · ${hitShare(own)} · ${kindName(own)}`),
    );
  }
}

test("every figure on Accuracy follows from its CSV, and a month opens to its forecasts", async ({
  page,
  openAs,
}) => {
  await openAs({ tier: "pro" }, "/accuracy");
  const year = await exportCsv(page, "Export 12 months as CSV");
  await expect(page.getByRole("radio", { name: "Back-tested" })).toBeChecked();
  await expectMonths(page, year.rows);
  for (const total of figuresByKind(year.rows)) {
    await page.getByRole("radio", { name: kindName(total) }).click();
    await expectYear(page, total);
  }

  await page.getByRole("radio", { name: "Football", exact: true }).click();
  await page.getByRole("button", { name: /^March 2027/ }).click();
  const march = await exportCsv(page, "Export this month as CSV");
  expect(march).toEqual({
    name: "brierly-football-forecasts-2027-03.csv",
    rows: year.rows.filter(
      ({ sport, date }) => sport === "football" && date!.startsWith("2027-03"),
    ),
  });
  for (const figures of figuresByKind(march.rows)) await expectTiles(page, figures);

  const { home, away, score_home, score_away, p_draw } = march.rows[0]!;
  const latest = page.getByRole("button", { name: `${home} ${score_home}–${score_away} ${away}` });
  await expect(latest).toContainText(`Draw ${percent(Number(p_draw))}`);
  await expect(latest).toContainText("Frozen");
});

test("a tap past a chart's last point reads that point", async ({ page, server, openAs }) => {
  await server.db.deleteFrom("accuracyMonths").where("month", ">", "2027-01").execute();
  await openAs({ tier: "pro" }, "/accuracy");
  const hitRates = card(page, "Hit rate by month");
  const chart = hitRates.getByRole("img").first();
  const { width } = (await chart.boundingBox())!;
  await chart.click({ position: { x: width - 30, y: 80 } });
  await expect(hitRates.getByRole("status")).toContainText("January 2027");
});
