import type { Sport } from "./sport";

export const football: Sport = {
  name: "Football",
  outcomes: ["home", "draw", "away"],
  playedBy: "teams",
  periods: { kind: "half", count: 2, minutes: 45 },
  settlesOn: "regulation",
  scoreAlerts: "each-score",
  tablePoints: { win: 3, draw: 1, loss: 0 },
  overdueAfterMinutes: 150,
  metricKeys: ["playerForm", "advancedStats", "liveXg", "xg", "dixonColes", "likelyScores"],
};
