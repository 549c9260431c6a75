import type { Sport } from "./sport";

export const baseball: Sport = {
  name: "Baseball",
  outcomes: ["home", "away"],
  playedBy: "teams",
  periods: { kind: "inning", count: 9, minutes: null },
  settlesOn: "final",
  scoreAlerts: "each-score",
  tablePoints: null,
  overdueAfterMinutes: 240,
  metricKeys: ["advancedStats"],
};
