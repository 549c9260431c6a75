import { groupBy } from "@brierly/shared/collections";
import { html, raw } from "hono/html";

import { settledBy, type Backtest, type BacktestRow } from "../run-backtest";
import { describeScores, describeWindow, modelTable, scoreTable } from "../summary";
import { modelTitle } from "../wording";
import { calibrationChart, FEW_FORECASTS, monthlyChart, monthsOf } from "./charts";
import { lineChart } from "./line-chart";
import { card, table, type Markup } from "./markup";
import { reportStyles } from "./styles";

interface NamedRows {
  name: string;
  rows: readonly BacktestRow[];
}

const logo = html`<svg width="24" height="24" aria-hidden="true">
  <rect x="1" y="1" width="6" height="22" rx="3" fill="var(--home)" />
  <rect x="9" y="13" width="6" height="10" rx="3" fill="var(--draw)" />
  <rect x="17" y="8" width="6" height="15" rx="3" fill="var(--away)" />
</svg>`;

/** Largest first. A tennis tour counts as one competition. */
function competitionsOf({ history, rows }: Backtest): NamedRows[] {
  const groups = groupBy(rows, ({ match }) => match.tour ?? match.competitionId);
  return [...groups]
    .map(([id, ownRows]) => ({ name: history.names.get(id) ?? id, rows: ownRows }))
    .sort((first, second) => second.rows.length - first.rows.length);
}

function breakdown({ model }: Backtest, heading: string, groups: readonly NamedRows[]): Markup {
  const settled = groups.map(({ name, rows }) => ({ name, forecasts: settledBy(model, rows) }));
  const title = `Scores by ${heading.toLowerCase()}`;
  return card(title, modelTitle(model), table(scoreTable(heading, settled)));
}

function sections(backtest: Backtest): Markup[] {
  const months = monthsOf(backtest.rows);
  const sideBySide = card(
    "The models side by side",
    `Every match was forecast from earlier results only. ${describeScores(backtest)}`,
    table(modelTable(backtest), modelTitle(backtest.model)),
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
    breakdown(backtest, "Competition", competitionsOf(backtest)),
    breakdown(backtest, "Month", months),
  ];
}

/** One HTML page with no script, which opens without a network. */
export async function reportPage(backtest: Backtest): Promise<string> {
  const styles = raw(`<style>${await reportStyles()}</style>`);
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
