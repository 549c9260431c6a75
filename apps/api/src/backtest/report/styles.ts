import { tokenStyles } from "@brierly/shared/design/tokens";

import { fontStyles } from "../../pages/fonts";

const RULES = `
${tokenStyles()}
:root { color-scheme: dark; }
* { box-sizing: border-box; margin: 0; }
body {
  max-width: 1120px; margin: auto; padding: 32px 16px;
  background: var(--background); color: var(--text);
  font: 500 14px/20px Montserrat, system-ui, sans-serif; font-variant-numeric: tabular-nums;
}
header { display: grid; gap: 4px; margin-bottom: 24px; }
.brand { display: flex; align-items: center; gap: 8px; margin-bottom: 20px; font-size: 20px; font-weight: 700; }
h1 { font-size: 28px; line-height: 32px; }
h2 { font-size: 16px; }
p { color: var(--text-muted); }
main, .charts { display: grid; grid-template-columns: minmax(0, 1fr); gap: 12px; }
@media (min-width: 1000px) { .charts { grid-template-columns: minmax(0, 400fr) minmax(0, 676fr); } }
.card { padding: 16px; border: 1px solid var(--border); border-radius: 16px; background: var(--card); }
.card p { margin: 4px 0 16px; font-size: 12px; line-height: 16px; }
.scrolls { overflow-x: auto; }

table { width: 100%; border-collapse: collapse; }
th, td { padding: 10px 12px; font-weight: 500; text-align: right; white-space: nowrap; }
th:first-child { width: 35%; min-width: 110px; text-align: left; white-space: normal; }
thead th { color: var(--text-muted); font-size: 12px; }
tbody tr { border-top: 1px solid var(--border); }
.featured > * { background: var(--accent-tint); color: var(--home); font-weight: 700; }

.chart { display: block; width: 100%; max-height: 440px; }
.chart text { fill: var(--text-muted); font-size: 12px; text-anchor: middle; dominant-baseline: middle; }
.chart .side { text-anchor: end; }
.rule { stroke: var(--border); }
.ideal { stroke: var(--border); stroke-width: 6; }
.series path { fill: none; stroke: currentColor; stroke-width: 1.25; stroke-linejoin: round; }
.solid { fill: currentColor; }
.hollow { fill: var(--card); stroke: currentColor; stroke-dasharray: none; }
.poisson { color: var(--draw); stroke-dasharray: 2 3; }
.dixon_coles { color: var(--away); stroke-dasharray: 6 3; }
.elo { color: var(--warning); stroke-dasharray: 9 3 2 3; }
.ml { color: var(--home); }
.series.ml path { stroke-width: 2.25; }
.legend { display: flex; flex-wrap: wrap; gap: 4px 16px; margin-top: 12px; padding: 0; font-size: 12px; }
.legend li { display: flex; align-items: center; gap: 8px; }
`;

export function reportStyles(): string {
  return RULES + fontStyles();
}
