import type { Sport } from "./sport";

export const americanFootball: Sport = {
  name: "American football",
  outcomes: ["home", "away"],
  playedBy: "teams",
  periods: { kind: "quarter", count: 4, minutes: 15 },
  settlesOn: "final",
  scoreAlerts: "each-score",
  tablePoints: null,
  overdueAfterMinutes: 240,
  metricKeys: ["advancedStats"],
};
