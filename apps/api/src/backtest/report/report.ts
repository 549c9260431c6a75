import { html, raw } from "hono/html";

import type { Backtest } from "../run-backtest";
import {
  breakdownTable,
  competitionTable,
  describeScores,
  describeWindow,
  modelTable,
} from "../summary";
import { modelTitle } from "../wording";
import { calibrationChart, FEW_FORECASTS, monthlyChart, monthsOf } from "./charts";
import { lineChart } from "./line-chart";
import { card, table, type Markup } from "./markup";
import { reportStyles } from "./styles";

const logo = html`<svg width="24" height="24" aria-hidden="true">
  <rect x="1" y="1" width="6" height="22" rx="3" fill="var(--home)" />
  <rect x="9" y="13" width="6" height="10" rx="3" fill="var(--draw)" />
  <rect x="17" y="8" width="6" height="15" rx="3" fill="var(--away)" />
</svg>`;

function sections(backtest: Backtest): Markup[] {
  const months = monthsOf(backtest.rows);
  const featured = modelTitle(backtest.model);
  const sideBySide = card(
    "The models side by side",
    `Every match was forecast from earlier results only. ${describeScores(backtest)}`,
    table(modelTable(backtest), featured),
  );
  const calibration = card(
    "Calibration",
    "On the diagonal, outcomes happen as often as forecast.",
    lineChart(calibrationChart(backtest)),
  );
  const accuracy = card(
    "Accuracy by month",
    `How often the likeliest outcome happened. A hollow point has under ${FEW_FORECASTS} forecasts.`,
    lineChart(monthlyChart(backtest, months)),
  );

  return [
    sideBySide,
    html`<div class="charts">${calibration} ${accuracy}</div>`,
    card("Scores by competition", featured, table(competitionTable(backtest))),
    card("Scores by month", featured, table(breakdownTable(backtest, "Month", months))),
  ];
}

/** One HTML page with no script, which opens without a network. */
export async function reportPage(backtest: Backtest): Promise<string> {
  const styles = raw(`<style>${reportStyles()}</style>`);
  const page = await html`<!doctype html>
    <html lang="en-GB">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Brierly back-test</title>
        ${styles}
      </head>
      <body>
        <header>
          <div class="brand">${logo} Brierly</div>
          <h1>Back-test</h1>
          <p>${describeWindow(backtest)}</p>
        </header>
        <main>${sections(backtest)}</main>
      </body>
    </html>`;
  return page.toString();
}
