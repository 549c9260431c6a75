import type { BlockKey } from "../block-catalogue";
import type { Outcome } from "../outcomes";

export interface Sport {
  name: string;
  outcomes: readonly Outcome[];
  playedBy: "teams" | "players";
  /** Regulation play. `minutes` is one period's length, or null when no clock runs. */
  periods: {
    kind: "half" | "quarter" | "period" | "set" | "inning";
    count: number;
    minutes: number | null;
  };
  settlesOn: "regulation" | "final";
  scoreAlerts: "each-score" | "period-end";
  /** Table points unless a competition sets its own; null ranks by share of wins. */
  tablePoints: TablePoints | null;
  /** Real minutes from the start after which a result is overdue. */
  overdueAfterMinutes: number;
  /** The blocks this sport has beyond those that every sport shares. */
  metricKeys: readonly BlockKey[];
}

export interface TablePoints {
  win: number;
  draw: number;
  loss: number;
  /** For a loss after regulation time, where that earns more than a plain loss. */
  overtimeLoss?: number;
}

/** How results count in a table that ranks by share of wins. */
export const WINS_ONLY: TablePoints = { win: 1, draw: 0.5, loss: 0 };
