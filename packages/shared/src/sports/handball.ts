import type { Sport } from "./sport";

export const handball: Sport = {
  name: "Handball",
  outcomes: ["home", "draw", "away"],
  playedBy: "teams",
  periods: { kind: "half", count: 2, minutes: 30 },
  settlesOn: "final",
  scoreAlerts: "period-end",
  tablePoints: { win: 2, draw: 1, loss: 0 },
  overdueAfterMinutes: 120,
  metricKeys: ["advancedStats"],
};
