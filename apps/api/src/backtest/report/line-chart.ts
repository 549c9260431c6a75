import type { ModelName } from "@brierly/shared/model-names";
import { html } from "hono/html";

import { modelTitle } from "../wording";
import type { Markup } from "./markup";

export interface Axis {
  title: string;
  lowest: number;
  highest: number;
  ticks: readonly { value: number; label: string }[];
}

export interface Point {
  x: number;
  y: number;
  /** Marks a figure that rests on few forecasts. */
  hollow: boolean;
  description: string;
}

export interface Series {
  model: ModelName;
  /** A null leaves a gap in the line. */
  points: readonly (Point | null)[];
}

export interface Chart {
  description: string;
  width: number;
  x: Axis;
  y: Axis;
  series: readonly Series[];
  hasDiagonal?: boolean;
}

const HEIGHT = 340;
const LEFT = 60;
const RIGHT_MARGIN = 28;
const TOP = 12;
const BOTTOM = HEIGHT - 48;

function place({ lowest, highest }: Axis, value: number, from: number, to: number): string {
  return (from + ((to - from) * (value - lowest)) / (highest - lowest)).toFixed(1);
}

function across(chart: Chart, value: number): string {
  return place(chart.x, value, LEFT, chart.width - RIGHT_MARGIN);
}

function down(chart: Chart, value: number): string {
  return place(chart.y, value, BOTTOM, TOP);
}

function frame(chart: Chart): Markup {
  const right = chart.width - RIGHT_MARGIN;
  const rules = chart.y.ticks.map(
    ({ value, label }) =>
      html`<path class="rule" d="M${LEFT} ${down(chart, value)} H${right}" />
        <text class="side" x="${LEFT - 8}" y="${down(chart, value)}">${label}</text>`,
  );
  const labels = chart.x.ticks.map(
    ({ value, label }) =>
      html`<text x="${across(chart, value)}" y="${BOTTOM + 16}">${label}</text>`,
  );
  const diagonal = html`<path class="ideal" d="M${LEFT} ${BOTTOM} L${right} ${TOP}" />`;

  return html`${rules} ${labels} ${chart.hasDiagonal && diagonal}
    <text x="${(LEFT + right) / 2}" y="${HEIGHT - 8}">${chart.x.title}</text>
    <text transform="translate(8 ${(TOP + BOTTOM) / 2}) rotate(-90)">${chart.y.title}</text>`;
}

function dot(chart: Chart, { x, y, hollow, description }: Point): Markup {
  const kind = hollow ? "hollow" : "solid";
  return html`<circle class="${kind}" cx="${across(chart, x)}" cy="${down(chart, y)}" r="2.5">
    <title>${description}</title>
  </circle>`;
}

function line(chart: Chart, { model, points }: Series): Markup {
  const strokes = points.map((point, index) => {
    if (!point) return "";
    const command = points[index - 1] ? "L" : "M";
    return `${command}${across(chart, point.x)} ${down(chart, point.y)}`;
  });
  return html`<g class="series ${model}">
    <path d="${strokes.join("")}" />
    ${points.map((point) => point && dot(chart, point))}
  </g>`;
}

function legendEntry({ model }: Series): Markup {
  return html`<li>
    <svg class="series ${model}" width="24" height="8" aria-hidden="true">
      <path d="M0 4 H24" />
    </svg>
    ${modelTitle(model)}
  </li>`;
}

export function lineChart(chart: Chart): Markup {
  return html`<div class="scrolls" tabindex="0">
      <svg
        class="chart"
        style="min-width: ${chart.width * 0.85}px"
        viewBox="0 0 ${chart.width} ${HEIGHT}"
        role="img"
        aria-label="${chart.description}"
      >
        ${frame(chart)} ${chart.series.map((series) => line(chart, series))}
      </svg>
    </div>
    <ul class="legend">
      ${chart.series.map(legendEntry)}
    </ul>`;
}
