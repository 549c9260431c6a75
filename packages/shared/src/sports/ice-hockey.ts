import type { Sport } from "./sport";

export const iceHockey: Sport = {
  name: "Ice hockey",
  outcomes: ["home", "away"],
  playedBy: "teams",
  periods: { kind: "period", count: 3, minutes: 20 },
  settlesOn: "final",
  scoreAlerts: "each-score",
  tablePoints: { win: 2, draw: 1, loss: 0, overtimeLoss: 1 },
  overdueAfterMinutes: 180,
  metricKeys: ["advancedStats"],
};
