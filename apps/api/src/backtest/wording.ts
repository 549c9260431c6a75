import metrics from "@brierly/locales/en/metrics.json" with { type: "json" };
import type { ModelName } from "@brierly/shared/model-names";
import { counted } from "@brierly/shared/text";

/** The first column names each row, and the others are figures. */
export interface Table {
  headings: readonly string[];
  rows: readonly (readonly string[])[];
}

export function modelTitle(model: ModelName): string {
  return metrics.models[model];
}

export function formatMatches(count: number): string {
  return counted(count, "match", "matches");
}

export function formatPercent(share: number): string {
  return `${(share * 100).toFixed(1)}%`;
}

export function plainTable({ headings, rows }: Table): string {
  const lines = [headings, ...rows];
  const widths = headings.map((_, column) =>
    lines.reduce((widest, line) => Math.max(widest, line[column]?.length ?? 0), 0),
  );

  function pad(cell: string, column: number): string {
    const width = widths[column] ?? 0;
    return column === 0 ? cell.padEnd(width) : cell.padStart(width);
  }
  return lines.map((line) => line.map(pad).join("   ")).join("\n");
}
