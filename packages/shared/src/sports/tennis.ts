import type { Sport } from "./sport";

export const tennis: Sport = {
  name: "Tennis",
  outcomes: ["home", "away"],
  playedBy: "players",
  periods: { kind: "set", count: 3, minutes: null },
  settlesOn: "final",
  scoreAlerts: "period-end",
  tablePoints: null,
  overdueAfterMinutes: 300,
  metricKeys: ["surfaceRecords", "serveAndReturn", "surfaceRatings"],
};
