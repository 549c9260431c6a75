import type { Outcome } from "@brierly/shared/outcomes";

export interface Example {
  /** The side features and then the draw features, as they stood before the match. */
  features: number[];
  outcome: Outcome;
}

/** The latest examples in one ring of numbers, which is quick to refit on and small to store. */
export interface ExampleWindow {
  /** Each row is an example's features, and then its entry in `homeLeads`. */
  rows: Float64Array;
  width: number;
  capacity: number;
  added: number;
}

const homeLeads: Record<Outcome, number> = { home: 1, draw: 0, away: -1 };

export function startWindow(featureCount: number, capacity: number): ExampleWindow {
  const width = featureCount + 1;
  return { rows: new Float64Array(width), width, capacity, added: 0 };
}

/** Once the window is full, each example takes the place of the oldest. */
export function addExample(window: ExampleWindow, { features, outcome }: Example): void {
  const offset = (window.added % window.capacity) * window.width;
  if (offset === window.rows.length) {
    const grown = new Float64Array(Math.min(2 * offset, window.capacity * window.width));
    grown.set(window.rows);
    window.rows = grown;
  }
  window.rows.set(features, offset);
  window.rows[offset + features.length] = homeLeads[outcome];
  window.added += 1;
}

export function filledRows({ rows, width, capacity, added }: ExampleWindow): Float64Array {
  return rows.subarray(0, Math.min(added, capacity) * width);
}
