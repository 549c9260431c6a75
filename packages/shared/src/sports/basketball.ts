import type { Sport } from "./sport";

export const basketball: Sport = {
  name: "Basketball",
  outcomes: ["home", "away"],
  playedBy: "teams",
  periods: { kind: "quarter", count: 4, minutes: 12 },
  settlesOn: "final",
  scoreAlerts: "period-end",
  tablePoints: null,
  overdueAfterMinutes: 180,
  metricKeys: ["playerForm", "efficiency", "raptor", "estimatedRaptor"],
};
