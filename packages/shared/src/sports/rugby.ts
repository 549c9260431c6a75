import type { Sport } from "./sport";

export const rugby: Sport = {
  name: "Rugby",
  outcomes: ["home", "draw", "away"],
  playedBy: "teams",
  periods: { kind: "half", count: 2, minutes: 40 },
  settlesOn: "final",
  scoreAlerts: "each-score",
  tablePoints: { win: 4, draw: 2, loss: 0 },
  overdueAfterMinutes: 140,
  metricKeys: ["advancedStats"],
};
